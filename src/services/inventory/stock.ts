import { t } from '../../i18n';
import { formatDate, formatList, formatQuantity } from '../../i18n/format';
import { getExpiryWarning } from '../../rules/inventory';
import { type LedgerUpdate, planLedgerUpdate } from '../../rules/stockLedger';
import { listReversals } from '../../rules/stockRevisions';
import type { InventoryItem, StockChange } from '../../types/inventory';
import { groupBy } from '../../utils/collections';
import { toLocalDate } from '../../utils/dates';
import { type CommandContext, requireConfirmation } from '../command';

export function confirmExpiredUse(
  context: CommandContext,
  medicines: readonly InventoryItem[],
): void {
  const expired = medicines.filter(
    (item) => getExpiryWarning(item, toLocalDate(context.now)) === 'expired',
  );
  if (expired.length > 0) {
    requireConfirmation(context, 'expired', {
      title: t('inventory.expiredTitle'),
      message: formatList(expired, ({ name, expiry }) =>
        t('inventory.expiredLine', { name, date: formatDate(expiry ?? '') }),
      ),
      confirmLabel: t('inventory.saveAnyway'),
    });
  }
}

/** Goes by the date of use, which a record entered later puts in the past. */
function isGivenAfterExpiry({ item, movements }: LedgerUpdate): boolean {
  return movements.some(
    ({ reason, delta, at }) =>
      reason === 'treatment' &&
      delta < 0 &&
      getExpiryWarning(item, toLocalDate(at)) === 'expired',
  );
}

function confirmShortages(
  context: CommandContext,
  updates: readonly LedgerUpdate[],
): void {
  const shortages = updates.filter(({ shortfallQty }) => shortfallQty > 0);
  if (shortages.length > 0) {
    const list = formatList(
      shortages,
      ({ item: { name, qty, unit }, shortfallQty }) =>
        t('inventory.shortageLine', {
          name,
          needed: formatQuantity(qty + shortfallQty, unit),
          available: formatQuantity(qty, unit),
        }),
    );
    requireConfirmation(context, 'shortage', {
      title: t('inventory.shortageTitle'),
      message: t('inventory.shortageMessage', { list }),
      confirmLabel: t('inventory.recordAnyway'),
    });
  }
}

/**
 * The only writer of stock levels: three statements for any number of changes.
 */
export async function applyStockChanges(
  context: CommandContext,
  changes: readonly StockChange[],
): Promise<void> {
  const { repo, actor, now } = context;
  const changesByItem = groupBy(
    changes.filter(({ delta }) => delta !== 0),
    ({ itemId }) => itemId,
  );
  if (changesByItem.size === 0) {
    return;
  }
  const items = await repo.items.listByIds([...changesByItem.keys()]);
  const updates = items.map((item) =>
    planLedgerUpdate(item, changesByItem.get(item.id) ?? [], actor.id, now),
  );
  confirmExpiredUse(
    context,
    updates.filter(isGivenAfterExpiry).map(({ item }) => item),
  );
  confirmShortages(context, updates);
  await repo.stockMovements.insertMany(
    updates.flatMap(({ movements }) => movements),
  );
  await repo.items.updateMany(updates.map(({ level }) => level));
}

/**
 * Gives back exactly what the records in `refIds` took. Each reversal carries
 * its original's date, so that reports net it out in the same period.
 */
export async function reverseStockChanges(
  context: CommandContext,
  refIds: readonly string[],
): Promise<void> {
  const netChanges = await context.repo.stockMovements.listNetChanges(refIds);
  await applyStockChanges(context, listReversals(netChanges));
}
