import type { ReactElement } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { useTimePicker } from '../../components/dialog/TimePicker';
import { DateField } from '../../components/form/DateField';
import { FieldFrame } from '../../components/form/FieldFrame';
import { FormPage } from '../../components/form/FormPage';
import { PickerButton } from '../../components/form/PickerButton';
import { MultiRecordField } from '../../components/form/RecordField';
import { TextField } from '../../components/form/TextField';
import { type FieldProps, useField } from '../../components/form/useField';
import { WeekdaysField } from '../../components/form/WeekdaysField';
import { Columns } from '../../components/layout';
import { useCommandForm } from '../../hooks/useAppForm';
import { closeScreen } from '../../hooks/useAppNavigation';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { DEFAULT_SHIFT_TIMES } from '../../rules/shifts';
import { STAFF_OPTIONS } from '../../services/optionSources';
import { repeatShift } from '../../services/shifts/commands';
import type { LocalTime } from '../../types/common';

function TimeField<Values extends FieldValues>(
  props: FieldProps<Values, LocalTime>,
): ReactElement {
  const { value, setValue, frame } = useField<Values, LocalTime>(props);
  const pickTime = useTimePicker();
  return (
    <FieldFrame {...frame}>
      <PickerButton
        label={props.label}
        text={value}
        icon="clock-outline"
        onPress={async () =>
          setValue((await pickTime(props.label, value)) ?? value)
        }
      />
    </FieldFrame>
  );
}

export function ShiftPatternFormScreen({
  route,
  navigation,
}: ScreenProps<'ShiftPatternForm'>): ReactElement {
  const { notices } = useAppStores();
  const form = useCommandForm(
    repeatShift,
    {
      staffIds: [],
      days: [1, 2, 3, 4, 5],
      ...DEFAULT_SHIFT_TIMES,
      firstDate: route.params.firstDate,
      weekCount: '1',
      area: '',
    },
    (_, count) => {
      notices.show(t('schedule.added', { count }));
      closeScreen(navigation);
    },
  );
  const { control } = form;
  const [startTime, endTime] = useWatch({
    control,
    name: ['startTime', 'endTime'],
  });
  return (
    <FormPage
      form={form}
      title={t('schedule.repeat')}
      saveLabel={t('schedule.saveShifts')}
    >
      <MultiRecordField
        control={control}
        name="staffIds"
        label={t('schedule.rangers')}
        isRequired
        source={STAFF_OPTIONS}
      />
      <WeekdaysField
        control={control}
        name="days"
        label={t('common.weekdays')}
        isRequired
      />
      <Columns>
        <TimeField
          control={control}
          name="startTime"
          label={t('schedule.start')}
        />
        <TimeField
          control={control}
          name="endTime"
          label={t('schedule.end')}
          hint={endTime <= startTime ? t('schedule.nextDay') : undefined}
        />
      </Columns>
      <Columns>
        <DateField
          control={control}
          name="firstDate"
          label={t('dates.from')}
          isRequired
        />
        <TextField
          control={control}
          name="weekCount"
          label={t('schedule.weekCount')}
          isRequired
          inputMode="numeric"
        />
      </Columns>
      <TextField control={control} name="area" label={t('schedule.area')} />
    </FormPage>
  );
}
