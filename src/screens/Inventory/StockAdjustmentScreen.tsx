import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormPage } from '../../components/form/FormPage';
import { TextField } from '../../components/form/TextField';
import { ListRow } from '../../components/ListRow';
import { RecordLoader } from '../../components/page/RecordLoader';
import { Segments } from '../../components/Segments';
import { useCommandForm } from '../../hooks/useAppForm';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useActor } from '../../hooks/useAppStores';
import { t } from '../../i18n';
import { listEnumOptions } from '../../i18n/enumLabels';
import { formatQuantity } from '../../i18n/format';
import {
  listAllowedDirections,
  REASONS_BY_DIRECTION,
  type StockDirection,
} from '../../rules/inventory';
import { adjustStock } from '../../services/inventory/commands';
import { findItem } from '../../services/inventory/queries';
import type {
  InventoryItem,
  ItemCategory,
  MovementReason,
} from '../../types/inventory';

const USAGE_REASONS: Record<ItemCategory, MovementReason> = {
  food: 'feeding',
  medical: 'treatment',
  supplies: 'adjustment',
};

function StockAdjustmentForm({ item }: { item: InventoryItem }): ReactElement {
  const directions = listAllowedDirections(useActor());
  const getUsualReason = (direction: StockDirection): MovementReason =>
    direction === 'add' ? 'restock' : USAGE_REASONS[item.category];
  const [initialDirection = 'remove'] = directions;
  const form = useCommandForm(adjustStock, {
    itemId: item.id,
    direction: initialDirection,
    qty: '',
    reason: getUsualReason(initialDirection),
    note: '',
  });
  const { control, setValue } = form;
  const direction = useWatch({ control, name: 'direction' });

  function changeDirection(nextDirection: StockDirection): void {
    setValue('direction', nextDirection);
    setValue('reason', getUsualReason(nextDirection));
  }

  return (
    <FormPage
      form={form}
      title={t('inventory.adjust')}
      saveLabel={t('inventory.saveAdjustment')}
    >
      <ListRow
        title={item.name}
        subtitle={t('inventory.inStock', {
          quantity: formatQuantity(item.qty, item.unit),
        })}
      />
      <Segments
        label={t('inventory.direction')}
        options={listEnumOptions('direction', directions)}
        value={direction}
        onChange={changeDirection}
      />
      <TextField
        control={control}
        name="qty"
        label={t('common.quantity')}
        isRequired
        inputMode="decimal"
        suffix={item.unit}
      />
      <ChoiceField
        control={control}
        name="reason"
        label={t('inventory.reason')}
        options={listEnumOptions('reason', REASONS_BY_DIRECTION[direction])}
        columnCount={2}
      />
      <TextField control={control} name="note" label={t('common.note')} />
    </FormPage>
  );
}

export function StockAdjustmentScreen({
  route,
}: ScreenProps<'StockAdjustment'>): ReactElement {
  return (
    <RecordLoader query={findItem} id={route.params.itemId}>
      {(item) => <StockAdjustmentForm item={item} />}
    </RecordLoader>
  );
}
