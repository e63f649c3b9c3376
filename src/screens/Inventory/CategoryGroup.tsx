import type { PropsWithChildren, ReactElement } from 'react';
import { Heading } from '../../components/Heading';
import { Stack } from '../../components/layout';
import { getEnumLabel } from '../../i18n/enumLabels';
import type { InventoryItem } from '../../types/inventory';

/** Puts the category's heading above its first item. */
export function CategoryGroup({
  item,
  previousItem,
  children,
}: PropsWithChildren<{
  item: InventoryItem;
  previousItem: InventoryItem | undefined;
}>): ReactElement {
  return (
    <Stack gap="sm">
      {item.category !== previousItem?.category && (
        <Heading title={getEnumLabel('category', item.category)} />
      )}
      {children}
    </Stack>
  );
}
