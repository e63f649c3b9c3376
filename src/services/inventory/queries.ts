import {
  getItemOutlook,
  type ItemOutlook,
  RECENT_USE_DAYS,
} from '../../rules/stockOutlook';
import type { Page, PageRequest } from '../../types/common';
import type {
  InventoryItem,
  ItemFilter,
  StockMovementRow,
} from '../../types/inventory';
import { addMilliseconds, DAY_MS, toLocalDate } from '../../utils/dates';
import type { QueryContext } from '../command';

export interface EditableItem extends InventoryItem {
  isUnitLocked: boolean;
}

export function listItems(
  { repo }: QueryContext,
  request: PageRequest,
  filter: ItemFilter,
): Promise<Page<InventoryItem>> {
  return repo.items.listPage(filter, request);
}

export function findItem(
  { repo }: QueryContext,
  id: string,
): Promise<InventoryItem | null> {
  return repo.items.find(id);
}

export async function findEditableItem(
  { repo }: QueryContext,
  id: string,
): Promise<EditableItem | null> {
  const item = await repo.items.find(id);
  return (
    item && {
      ...item,
      isUnitLocked: (await repo.items.listUsedIds([id])).length > 0,
    }
  );
}

export function listStockMovements(
  { repo }: QueryContext,
  request: PageRequest,
  itemId: string,
): Promise<Page<StockMovementRow>> {
  return repo.stockMovements.listByItem(itemId, request);
}

export function listExpiringItems(
  { repo }: QueryContext,
  request: PageRequest,
): Promise<Page<InventoryItem>> {
  return repo.items.listByExpiry(request);
}

/** Every item, soonest to run out first. */
export async function listStockOutlook(
  { repo, now }: QueryContext,
  horizonDays: number,
): Promise<ItemOutlook[]> {
  const items = await repo.items.listDemand(
    toLocalDate(now),
    addMilliseconds(now, -RECENT_USE_DAYS * DAY_MS),
    now,
  );
  const getSortValue = ({ daysLeft }: ItemOutlook): number =>
    daysLeft ?? Number.MAX_SAFE_INTEGER;
  return items
    .map((item) => getItemOutlook(item, horizonDays, now))
    .sort((first, second) => getSortValue(first) - getSortValue(second));
}
