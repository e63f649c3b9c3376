import type {
  Entity,
  Instant,
  LocalDate,
  NamedRecord,
  Thousandths,
} from './common';

export const ITEM_CATEGORIES = ['food', 'medical', 'supplies'] as const;
export type ItemCategory = (typeof ITEM_CATEGORIES)[number];

export const MOVEMENT_REASONS = [
  'restock',
  'feeding',
  'treatment',
  'adjustment',
  'loss',
] as const;
export type MovementReason = (typeof MOVEMENT_REASONS)[number];

/** Set on movements that the app derives, as opposed to those entered. */
type MovementOrigin = 'opening' | 'count' | 'shortfall' | 'undo';

export interface InventoryItem extends NamedRecord {
  category: ItemCategory;
  unit: string;
  qty: Thousandths;
  reorderLevel: Thousandths;
  expiry: LocalDate | null;
  /** Incremented each time the item becomes low, to key its alerts. */
  lowStockEpisode: number;
  deleted: boolean;
}

export interface ItemFilter {
  search?: string;
  category?: ItemCategory;
  isLow?: boolean;
}

export interface StockMovement extends Entity {
  itemId: string;
  delta: Thousandths;
  /** The item's quantity after this movement, in order of entry. */
  balance: Thousandths;
  reason: MovementReason;
  origin: MovementOrigin | null;
  /** The feeding, dose, medical record or movement that caused this one. */
  refId: string | null;
  elephantId: string | null;
  note: string;
  at: Instant;
  byId: string;
}

export interface StockMovementRow extends StockMovement {
  byName: string;
  elephantName: string | null;
}

/** A requested change of stock, from which movements are derived. */
export type StockChange = Pick<StockMovement, 'itemId' | 'delta' | 'reason'> &
  Partial<
    Pick<StockMovement, 'origin' | 'refId' | 'elephantId' | 'note' | 'at'>
  >;

export interface ItemDemand extends Pick<
  InventoryItem,
  'id' | 'name' | 'unit' | 'qty' | 'reorderLevel'
> {
  /** What running treatment courses take each day, and in all from today. */
  courseDailyQty: Thousandths;
  courseRemainingQty: Thousandths;
  /** The weekly total of running feeding schedules. */
  weeklyScheduledQty: Thousandths;
  /** Recent use. It is read only for items that no schedule uses. */
  recentlyUsedQty: Thousandths;
  firstMovementAt: Instant | null;
}
