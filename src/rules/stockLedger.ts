import type { Instant, Thousandths } from '../types/common';
import type {
  InventoryItem,
  StockChange,
  StockMovement,
} from '../types/inventory';
import { createId } from '../utils/ids';
import { getNextLowStockEpisode } from './inventory';

export interface LedgerUpdate {
  item: InventoryItem;
  level: Pick<InventoryItem, 'id' | 'qty' | 'lowStockEpisode'>;
  movements: StockMovement[];
  shortfallQty: Thousandths;
}

/**
 * Turns changes to one item into movements. A deduction beyond the stock is
 * written in full, after a shortfall adjustment that covers the difference, so
 * the quantity stays at 0 or more and equal to the sum of its movements.
 */
export function planLedgerUpdate(
  item: InventoryItem,
  changes: readonly StockChange[],
  byId: string,
  now: Instant,
): LedgerUpdate {
  const movements: StockMovement[] = [];
  let balance = item.qty;
  let shortfallQty = 0;
  for (const {
    delta,
    reason,
    origin = null,
    refId = null,
    elephantId = null,
    note = '',
    at = now,
  } of changes) {
    const missingQty = Math.max(0, -(balance + delta));
    balance += missingQty + delta;
    const movement = {
      id: createId(),
      itemId: item.id,
      delta,
      balance,
      reason,
      origin,
      refId,
      elephantId,
      note,
      at,
      byId,
    };
    if (missingQty > 0) {
      shortfallQty += missingQty;
      movements.push({
        ...movement,
        id: createId(),
        delta: missingQty,
        balance: -delta,
        reason: 'adjustment',
        origin: 'shortfall',
        refId: refId ?? movement.id,
        note: '',
      });
    }
    movements.push(movement);
  }
  const lowStockEpisode = getNextLowStockEpisode(item, {
    qty: balance,
    reorderLevel: item.reorderLevel,
  });
  return {
    item,
    level: { id: item.id, qty: balance, lowStockEpisode },
    movements,
    shortfallQty,
  };
}
