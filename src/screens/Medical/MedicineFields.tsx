import type { ReactElement } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldFrame } from '../../components/form/FieldFrame';
import { ItemQuantityField } from '../../components/form/ItemQuantityField';
import { RecordField } from '../../components/form/RecordField';
import { t } from '../../i18n';
import type { MedicalRecordValues } from '../../rules/medical';
import { MEDICINE_OPTIONS } from '../../services/optionSources';

export function MedicineFields({
  control,
}: {
  control: Control<MedicalRecordValues>;
}): ReactElement {
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'medicines',
  });
  return (
    <FieldFrame
      label={t('medical.medicines')}
      hint={t('medical.medicinesHint')}
    >
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <RecordField
            control={control}
            name={`medicines.${index}.itemId`}
            label={t('medical.medicine')}
            isRequired
            source={MEDICINE_OPTIONS}
            creationForm={['ItemForm', { category: 'medical' }]}
          />
          <ItemQuantityField
            control={control}
            name={`medicines.${index}.qty`}
            itemField={`medicines.${index}.itemId`}
            label={t('common.quantity')}
          />
          <Button
            icon="minus"
            label={t('medical.removeMedicine')}
            onPress={() => remove(index)}
          />
        </Card>
      ))}
      <Button
        icon="plus"
        label={t('medical.addMedicine')}
        onPress={() => append({ itemId: null, qty: '' })}
      />
    </FieldFrame>
  );
}
