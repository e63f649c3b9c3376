import type { ReactElement } from 'react';
import { Disclosure } from '../../components/Disclosure';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateTimeField } from '../../components/form/DateTimeField';
import { FormPage } from '../../components/form/FormPage';
import { TextField } from '../../components/form/TextField';
import { Heading } from '../../components/Heading';
import {
  OptionalRecordLoader,
  RecordLoader,
} from '../../components/page/RecordLoader';
import { listStatusOptions } from '../../components/statusOptions';
import { useCommandForm } from '../../hooks/useAppForm';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { listEnumOptions } from '../../i18n/enumLabels';
import { toNumberText, toQuantityText } from '../../rules/fields';
import type { MedicalRecordValues } from '../../rules/medical';
import { findElephant } from '../../services/elephants/queries';
import { saveMedicalRecord } from '../../services/medical/commands';
import { findMedicalRecord } from '../../services/medical/queries';
import type { Instant } from '../../types/common';
import { type Elephant, HEALTH_STATUSES } from '../../types/elephants';
import {
  MEDICAL_RECORD_TYPES,
  type MedicalRecordDetail,
} from '../../types/medical';
import { createId } from '../../utils/ids';
import { joinDetails } from '../../utils/text';
import { MedicineFields } from './MedicineFields';

const BODY_CONDITION_OPTIONS = [
  { value: null, label: t('common.none') },
  ...[1, 2, 3, 4, 5].map((score) => ({ value: score, label: String(score) })),
];

function toFormValues(
  record: MedicalRecordDetail | null,
  elephant: Elephant,
  now: Instant,
): MedicalRecordValues {
  return {
    id: record?.id ?? createId(),
    elephantId: elephant.id,
    date: record?.date ?? now,
    type: record?.type ?? 'checkup',
    statusAfter: record?.statusAfter ?? elephant.healthStatus,
    weightKg: toNumberText(record?.weightKg),
    bodyCondition: record?.bodyCondition ?? null,
    findings: record?.findings ?? '',
    treatment: record?.treatment ?? '',
    vetName: record?.vetName ?? '',
    medicines: (record?.medicines ?? []).map(({ itemId, qty }) => ({
      itemId,
      qty: toQuantityText(qty),
    })),
  };
}

function MedicalRecordForm({
  record,
  elephant,
}: {
  record: MedicalRecordDetail | null;
  elephant: Elephant;
}): ReactElement {
  const form = useCommandForm(
    saveMedicalRecord,
    toFormValues(record, elephant, useNow()),
  );
  const { control } = form;
  return (
    <FormPage
      form={form}
      title={record ? t('medical.edit') : t('medical.new')}
      saveLabel={t('medical.save')}
    >
      <Heading title={joinDetails(elephant.name, elephant.idTag)} />
      <DateTimeField control={control} name="date" label={t('common.date')} />
      <ChoiceField
        control={control}
        name="type"
        label={t('common.type')}
        options={listEnumOptions('medicalType', MEDICAL_RECORD_TYPES)}
        columnCount={3}
      />
      <ChoiceField
        control={control}
        name="statusAfter"
        label={t('medical.statusAfter')}
        options={listStatusOptions('health', HEALTH_STATUSES)}
        columnCount={5}
      />
      <TextField
        control={control}
        name="weightKg"
        label={t('medical.weight')}
        inputMode="decimal"
        suffix={t('units.kg')}
      />
      <TextField
        control={control}
        name="findings"
        label={t('medical.findings')}
        multiline
      />
      <TextField
        control={control}
        name="treatment"
        label={t('medical.treatment')}
        multiline
      />
      <TextField
        control={control}
        name="vetName"
        label={t('medical.vetName')}
        autoCapitalize="words"
      />
      <MedicineFields control={control} />
      <Disclosure title={t('common.more')}>
        <ChoiceField
          control={control}
          name="bodyCondition"
          label={t('medical.bodyCondition')}
          hint={t('medical.conditionHint')}
          options={BODY_CONDITION_OPTIONS}
        />
      </Disclosure>
    </FormPage>
  );
}

export function MedicalRecordFormScreen({
  route,
}: ScreenProps<'MedicalRecordForm'>): ReactElement {
  const { id, elephantId } = route.params;
  return (
    <RecordLoader query={findElephant} id={elephantId}>
      {(elephant) => (
        <OptionalRecordLoader query={findMedicalRecord} id={id}>
          {(record) => (
            <MedicalRecordForm record={record} elephant={elephant} />
          )}
        </OptionalRecordLoader>
      )}
    </RecordLoader>
  );
}
