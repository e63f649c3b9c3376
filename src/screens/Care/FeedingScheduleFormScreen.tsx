import type { ReactElement } from 'react';
import { CheckboxField } from '../../components/form/CheckboxField';
import { FormPage } from '../../components/form/FormPage';
import { ItemQuantityField } from '../../components/form/ItemQuantityField';
import {
  MultiRecordField,
  RecordField,
} from '../../components/form/RecordField';
import { WeekdaysField } from '../../components/form/WeekdaysField';
import { OptionalRecordLoader } from '../../components/page/RecordLoader';
import { RecordActions } from '../../components/RecordActions';
import { useCommandForm } from '../../hooks/useAppForm';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import { toQuantityText } from '../../rules/fields';
import {
  deleteFeedingSchedule,
  saveFeedingSchedule,
} from '../../services/care/planCommands';
import { findFeedingSchedule } from '../../services/care/queries';
import {
  createElephantOptions,
  FOOD_OPTIONS,
} from '../../services/optionSources';
import type { FeedingSchedule } from '../../types/care';
import { WEEKDAYS } from '../../utils/dates';
import { createId } from '../../utils/ids';
import { TimesField } from './TimesField';

const ACTIVE_ELEPHANT_OPTIONS = createElephantOptions({ lifeStatus: 'active' });

function FeedingScheduleForm({
  schedule,
  elephantId,
}: {
  schedule: FeedingSchedule | null;
  elephantId: string | undefined;
}): ReactElement {
  const form = useCommandForm(saveFeedingSchedule, {
    id: schedule?.id ?? createId(),
    elephantIds: elephantId ? [elephantId] : [],
    itemId: schedule?.itemId ?? null,
    qty: toQuantityText(schedule?.qty),
    times: schedule?.times ?? [],
    days: schedule?.days ?? WEEKDAYS,
    active: schedule?.active ?? true,
  });
  const { control } = form;
  return (
    <FormPage
      form={form}
      title={t('care.scheduleTitle')}
      saveLabel={t('care.saveSchedule')}
    >
      {!schedule && (
        <MultiRecordField
          control={control}
          name="elephantIds"
          label={t('elephants.title')}
          hint={t('care.manyHint')}
          isRequired
          source={ACTIVE_ELEPHANT_OPTIONS}
        />
      )}
      <RecordField
        control={control}
        name="itemId"
        label={t('care.foodItem')}
        isRequired
        source={FOOD_OPTIONS}
        creationForm={['ItemForm', { category: 'food' }]}
      />
      <ItemQuantityField
        control={control}
        name="qty"
        itemField="itemId"
        label={t('common.quantity')}
        hint={t('care.perFeeding')}
      />
      <TimesField control={control} name="times" label={t('care.times')} />
      <WeekdaysField
        control={control}
        name="days"
        label={t('common.weekdays')}
        isRequired
      />
      {schedule && (
        <>
          <CheckboxField
            control={control}
            name="active"
            label={t('common.active')}
            hint={t('care.activeHint')}
          />
          <RecordActions
            id={schedule.id}
            deleteCommand={deleteFeedingSchedule}
            onDeleted={form.markSaved}
          />
        </>
      )}
    </FormPage>
  );
}

export function FeedingScheduleFormScreen({
  route: { params },
}: ScreenProps<'FeedingScheduleForm'>): ReactElement {
  return (
    <OptionalRecordLoader query={findFeedingSchedule} id={params.id}>
      {(schedule) => (
        <FeedingScheduleForm
          schedule={schedule}
          elephantId={schedule?.elephantId ?? params.elephantId}
        />
      )}
    </OptionalRecordLoader>
  );
}
