import type { ReactElement } from 'react';
import { FormPage } from '../../components/form/FormPage';
import { TextField } from '../../components/form/TextField';
import { Columns } from '../../components/layout';
import { OptionalRecordLoader } from '../../components/page/RecordLoader';
import { useCommandForm } from '../../hooks/useAppForm';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import { toFenceValues } from '../../rules/fences';
import { saveFence } from '../../services/fences/commands';
import { findFence } from '../../services/fences/queries';
import type { FenceSection } from '../../types/fences';

function FenceForm({ fence }: { fence: FenceSection | null }): ReactElement {
  const form = useCommandForm(saveFence, toFenceValues(fence));
  const { control } = form;
  return (
    <FormPage
      form={form}
      title={fence ? t('fences.edit') : t('fences.new')}
      saveLabel={t('fences.save')}
    >
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        hint={t('fences.nameHint')}
        placeholder={t('fences.nameExample')}
        isRequired
      />
      <TextField
        control={control}
        name="lengthKm"
        label={t('common.length')}
        isRequired
        inputMode="decimal"
        suffix={t('units.km')}
      />
      <TextField
        control={control}
        name="notes"
        label={t('common.notes')}
        multiline
      />
      <Columns>
        <TextField
          control={control}
          name="minVoltageKv"
          label={t('fences.minVoltage')}
          inputMode="decimal"
          suffix={t('units.kv')}
        />
        <TextField
          control={control}
          name="inspectionIntervalDays"
          label={t('fences.interval')}
          inputMode="numeric"
          suffix={t('units.days')}
        />
      </Columns>
    </FormPage>
  );
}

export function FenceFormScreen({
  route,
}: ScreenProps<'FenceForm'>): ReactElement {
  return (
    <OptionalRecordLoader query={findFence} id={route.params.id}>
      {(fence) => <FenceForm fence={fence} />}
    </OptionalRecordLoader>
  );
}
