import { memo } from 'react';
import type { ReactElement } from 'react';
import { StatusChip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useAppStores';
import { formatQuantity } from '../../i18n/format';
import { getExpiryWarning, isLowStock } from '../../rules/inventory';
import type { LocalDate } from '../../types/common';
import type { InventoryItem } from '../../types/inventory';
import { QuantityText } from './QuantityText';

export function listItemChips(
  item: InventoryItem,
  today: LocalDate,
): ReactElement[] {
  const warnings = [
    isLowStock(item) ? ('low' as const) : null,
    getExpiryWarning(item, today),
  ];
  return warnings.flatMap((warning) =>
    warning ? (
      <StatusChip key={warning} of="stockWarning" value={warning} />
    ) : (
      []
    ),
  );
}

export const ItemListRow = memo(function Row({
  item,
  subtitle,
}: {
  item: InventoryItem;
  subtitle?: string;
}): ReactElement {
  const navigation = useAppNavigation();
  const chips = listItemChips(item, useToday());
  return (
    <ListRow
      title={item.name}
      subtitle={subtitle}
      badge={<QuantityText text={formatQuantity(item.qty, item.unit)} />}
      onPress={() => navigation.navigate('Item', { id: item.id })}
    >
      {chips.length > 0 && chips}
    </ListRow>
  );
});
