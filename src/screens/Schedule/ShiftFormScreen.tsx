import type { ReactElement } from 'react';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormPage } from '../../components/form/FormPage';
import { RecordField } from '../../components/form/RecordField';
import { TextField } from '../../components/form/TextField';
import { OptionalRecordLoader } from '../../components/page/RecordLoader';
import { RecordActions } from '../../components/RecordActions';
import { useCommandForm } from '../../hooks/useAppForm';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { DEFAULT_SHIFT_TIMES } from '../../rules/shifts';
import { STAFF_OPTIONS } from '../../services/optionSources';
import { deleteShift, saveShift } from '../../services/shifts/commands';
import { findShift } from '../../services/shifts/queries';
import type { Instant } from '../../types/common';
import type { RouteParams } from '../../types/routes';
import type { Shift } from '../../types/staff';
import {
  addDays,
  countDaysBetween,
  toInstant,
  toLocalDate,
  toLocalTime,
} from '../../utils/dates';
import { createId } from '../../utils/ids';

function ShiftForm({
  shift,
  params,
}: {
  shift: Shift | null;
  params: RouteParams['ShiftForm'];
}): ReactElement {
  const today = useToday();
  const { staffId = null, date = today } = params;
  const form = useCommandForm(
    saveShift,
    shift ?? {
      id: createId(),
      staffId,
      start: toInstant(date, DEFAULT_SHIFT_TIMES.startTime),
      end: toInstant(date, DEFAULT_SHIFT_TIMES.endTime),
      area: '',
    },
  );
  const { control, getValues, setValue } = form;

  /** Moving the start to another day takes the end along, as a drag does. */
  function moveEndWithStart(start: Instant, previousStart: Instant): void {
    const end = getValues('end');
    const dayCount = countDaysBetween(
      toLocalDate(previousStart),
      toLocalDate(start),
    );
    setValue(
      'end',
      toInstant(addDays(toLocalDate(end), dayCount), toLocalTime(end)),
    );
  }

  return (
    <FormPage
      form={form}
      title={shift ? t('schedule.edit') : t('schedule.new')}
      saveLabel={t('schedule.save')}
    >
      <RecordField
        control={control}
        name="staffId"
        label={t('enums.role.ranger')}
        isRequired
        source={STAFF_OPTIONS}
        creationForm={['StaffForm', {}]}
      />
      <DateTimeField
        control={control}
        name="start"
        label={t('schedule.start')}
        isRequired
        onChanged={moveEndWithStart}
      />
      <DateTimeField
        control={control}
        name="end"
        label={t('schedule.end')}
        isRequired
      />
      <TextField control={control} name="area" label={t('schedule.area')} />
      {shift && (
        <RecordActions
          id={shift.id}
          deleteCommand={deleteShift}
          onDeleted={form.markSaved}
        />
      )}
    </FormPage>
  );
}

export function ShiftFormScreen({
  route: { params },
}: ScreenProps<'ShiftForm'>): ReactElement {
  return (
    <OptionalRecordLoader query={findShift} id={params.id}>
      {(shift) => <ShiftForm shift={shift} params={params} />}
    </OptionalRecordLoader>
  );
}
