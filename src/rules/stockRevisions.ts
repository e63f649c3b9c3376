import type { Thousandths } from '../types/common';
import type { StockChange } from '../types/inventory';
import { listUnique, sumBy } from '../utils/collections';

function sumDeductedQty(changes: readonly StockChange[]): Thousandths {
  return sumBy(changes, ({ delta }) => Math.max(0, -delta));
}

/**
 * Refunds come before shortfall reversals, to keep the balance at 0 or more.
 */
export function listReversals(
  netChanges: readonly StockChange[],
): StockChange[] {
  return netChanges
    .map((change): StockChange => ({
      ...change,
      delta: -change.delta,
      origin: 'undo',
    }))
    .sort((first, second) => second.delta - first.delta);
}

function listItemRevisions(
  netChanges: readonly StockChange[],
  deductions: readonly StockChange[],
): StockChange[] {
  const [deduction] = deductions;
  if (!deduction) {
    return listReversals(netChanges);
  }
  const addedQty = sumDeductedQty(deductions) - sumDeductedQty(netChanges);
  if (addedQty === 0 && netChanges.every(({ at }) => at === deduction.at)) {
    return [];
  }
  // A shortfall never left the stock, so it carries over, and a smaller
  // quantity reduces it before anything is refunded.
  const shortfallQty = sumBy(netChanges, ({ delta }) => Math.max(0, delta));
  const carriedShortfall: StockChange = {
    ...deduction,
    delta: Math.max(0, shortfallQty + Math.min(0, addedQty)),
    reason: 'adjustment',
    origin: 'shortfall',
  };
  return [...listReversals(netChanges), carriedShortfall, ...deductions];
}

/**
 * The changes that replace a record's `netChanges` with `deductions`, which
 * share one date. Each item's stock moves only by the difference in quantity.
 */
export function listRevisions(
  netChanges: readonly StockChange[],
  deductions: readonly StockChange[],
): StockChange[] {
  const itemIds = [...netChanges, ...deductions].map(({ itemId }) => itemId);
  return listUnique(itemIds).flatMap((id) =>
    listItemRevisions(
      netChanges.filter(({ itemId }) => itemId === id),
      deductions.filter(({ itemId }) => itemId === id),
    ),
  );
}
