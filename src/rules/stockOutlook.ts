import type { Instant, Thousandths } from '../types/common';
import type { ItemDemand } from '../types/inventory';
import { DAY_MS, getElapsedMs } from '../utils/dates';

export const RECENT_USE_DAYS = 30;
/** One use on a new item's first day is not a daily rate. */
const MIN_OBSERVED_DAYS = 7;
/** Keeps a quotient such as 6.999999999999999 from losing a whole day. */
const ROUNDING_TOLERANCE = 1e-9;

export interface ItemOutlook {
  id: string;
  item: ItemDemand;
  basis: 'schedules' | 'recentUse';
  dailyQty: Thousandths;
  /** Null if the stock does not run out at the current rate. */
  daysLeft: number | null;
  /** What covers the horizon and leaves the reorder level in stock. */
  orderQty: Thousandths;
}

/** Use that continues indefinitely, as opposed to a treatment course's. */
function getOngoingDailyQty(item: ItemDemand, now: Instant): Thousandths {
  if (
    item.weeklyScheduledQty > 0 ||
    item.courseDailyQty > 0 ||
    !item.firstMovementAt
  ) {
    return item.weeklyScheduledQty / 7;
  }
  const ageDays = getElapsedMs(item.firstMovementAt, now) / DAY_MS;
  return (
    item.recentlyUsedQty /
    Math.min(RECENT_USE_DAYS, Math.max(MIN_OBSERVED_DAYS, ageDays))
  );
}

export function getItemOutlook(
  item: ItemDemand,
  horizonDays: number,
  now: Instant,
): ItemOutlook {
  const { qty, courseDailyQty, courseRemainingQty } = item;
  const ongoingDailyQty = getOngoingDailyQty(item, now);
  const dailyQty = ongoingDailyQty + courseDailyQty;
  const runsOut = ongoingDailyQty > 0 || courseRemainingQty > qty;
  const neededQty =
    ongoingDailyQty * horizonDays +
    Math.min(courseRemainingQty, courseDailyQty * horizonDays);
  return {
    id: item.id,
    item,
    basis:
      item.weeklyScheduledQty > 0 || courseDailyQty > 0
        ? 'schedules'
        : 'recentUse',
    dailyQty,
    daysLeft: runsOut ? Math.floor(qty / dailyQty + ROUNDING_TOLERANCE) : null,
    // Rounded up to whole units.
    orderQty: Math.max(
      0,
      Math.ceil(Math.round(neededQty + item.reorderLevel - qty) / 1000) * 1000,
    ),
  };
}
