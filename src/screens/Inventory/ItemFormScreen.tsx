import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { FormPage } from '../../components/form/FormPage';
import { TextField } from '../../components/form/TextField';
import { Columns } from '../../components/layout';
import { OptionalRecordLoader } from '../../components/page/RecordLoader';
import { useCommandForm } from '../../hooks/useAppForm';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import { listEnumOptions } from '../../i18n/enumLabels';
import { toItemValues } from '../../rules/inventory';
import { saveItem } from '../../services/inventory/commands';
import {
  type EditableItem,
  findEditableItem,
} from '../../services/inventory/queries';
import type { ItemCategory } from '../../types/inventory';
import { ITEM_CATEGORIES } from '../../types/inventory';

function ItemForm({
  item,
  category,
}: {
  item: EditableItem | null;
  category?: ItemCategory;
}): ReactElement {
  const form = useCommandForm(saveItem, {
    ...toItemValues(item),
    ...(category && { category }),
  });
  const { control } = form;
  const unit = useWatch({ control, name: 'unit' });
  return (
    <FormPage
      form={form}
      title={item ? t('inventory.edit') : t('inventory.new')}
      saveLabel={t('inventory.save')}
    >
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        isRequired
      />
      <ChoiceField
        control={control}
        name="category"
        label={t('inventory.category')}
        options={listEnumOptions('category', ITEM_CATEGORIES)}
      />
      <TextField
        control={control}
        name="unit"
        label={t('inventory.unit')}
        hint={item?.isUnitLocked ? t('inventory.unitLockedHint') : undefined}
        placeholder={t('inventory.unitHint')}
        isRequired
        readOnly={item?.isUnitLocked}
        autoCapitalize="none"
      />
      <Columns>
        <TextField
          control={control}
          name="qty"
          label={t('common.quantity')}
          inputMode="decimal"
          selectTextOnFocus
          suffix={unit}
        />
        <TextField
          control={control}
          name="reorderLevel"
          label={t('inventory.reorderLevel')}
          inputMode="decimal"
          selectTextOnFocus
          suffix={unit}
        />
      </Columns>
      <DateField
        control={control}
        name="expiry"
        label={t('inventory.expiry')}
      />
    </FormPage>
  );
}

export function ItemFormScreen({
  route,
}: ScreenProps<'ItemForm'>): ReactElement {
  return (
    <OptionalRecordLoader query={findEditableItem} id={route.params.id}>
      {(item) => <ItemForm item={item} category={route.params.category} />}
    </OptionalRecordLoader>
  );
}
