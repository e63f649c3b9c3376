import { z } from 'zod';
import { t } from '../i18n';
import type { LocalDate } from '../types/common';
import {
  type InventoryItem,
  ITEM_CATEGORIES,
  MOVEMENT_REASONS,
  type MovementReason,
} from '../types/inventory';
import type { Actor } from '../types/staff';
import { countDaysBetween } from '../utils/dates';
import { createId } from '../utils/ids';
import {
  localDate,
  nonNegativeQuantity,
  optionalQuantity,
  positiveQuantity,
  recordId,
  requiredName,
  shortText,
  toQuantityText,
} from './fields';

export const EXPIRY_WARNING_DAYS = 30;

export type StockDirection = 'add' | 'remove';
type StockLevel = Pick<InventoryItem, 'qty' | 'reorderLevel'>;

export const REASONS_BY_DIRECTION: Record<
  StockDirection,
  readonly MovementReason[]
> = {
  add: ['restock', 'adjustment'],
  remove: ['feeding', 'treatment', 'adjustment', 'loss'],
};

export const itemSchema = z.object({
  id: recordId,
  name: requiredName,
  category: z.enum(ITEM_CATEGORIES),
  unit: shortText.min(1, t('inventory.unitRequired')),
  qty: nonNegativeQuantity,
  /** What the form showed. `qty` is written only if it differs from this. */
  initialQty: z.int(),
  reorderLevel: nonNegativeQuantity,
  expiry: localDate.nullable(),
});

type ItemValues = z.input<typeof itemSchema>;
export type ItemFields = z.output<typeof itemSchema>;

export const stockAdjustmentSchema = z
  .object({
    itemId: recordId,
    direction: z.enum(['add', 'remove']),
    qty: positiveQuantity,
    reason: z.enum(MOVEMENT_REASONS),
    note: shortText,
  })
  .refine(
    ({ direction, reason }) => REASONS_BY_DIRECTION[direction].includes(reason),
    { path: ['reason'], error: t('inventory.reasonRequired') },
  );

/** Counted quantities by item id. A blank one was not counted. */
export const stockCountSchema = z.object({
  counts: z.record(recordId, optionalQuantity.optional()),
});

export function toItemValues(item: InventoryItem | null): ItemValues {
  return {
    id: item?.id ?? createId(),
    name: item?.name ?? '',
    category: item?.category ?? 'food',
    unit: item?.unit ?? '',
    qty: toQuantityText(item?.qty ?? 0),
    initialQty: item?.qty ?? 0,
    reorderLevel: toQuantityText(item?.reorderLevel ?? 0),
    expiry: item?.expiry ?? null,
  };
}

/** Rangers record usage. Adding stock is the manager's. */
export function listAllowedDirections({ role }: Actor): StockDirection[] {
  return role === 'manager' ? ['add', 'remove'] : ['remove'];
}

export function isLowStock({ qty, reorderLevel }: StockLevel): boolean {
  return qty <= reorderLevel;
}

export function getNextLowStockEpisode(
  before: InventoryItem,
  after: StockLevel,
): number {
  return (
    before.lowStockEpisode + Number(!isLowStock(before) && isLowStock(after))
  );
}

export function getExpiryWarning(
  { expiry }: InventoryItem,
  today: LocalDate,
): 'expired' | 'expiring' | null {
  if (
    expiry === null ||
    countDaysBetween(today, expiry) > EXPIRY_WARNING_DAYS
  ) {
    return null;
  }
  return expiry < today ? 'expired' : 'expiring';
}
