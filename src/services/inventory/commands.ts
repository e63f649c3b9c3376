import { t } from '../../i18n';
import { formatList } from '../../i18n/format';
import { recordIdSchema } from '../../rules/fields';
import {
  getNextLowStockEpisode,
  type ItemFields,
  itemSchema,
  listAllowedDirections,
  stockAdjustmentSchema,
  stockCountSchema,
} from '../../rules/inventory';
import { assertAllowed } from '../../rules/permissions';
import type { NamedRecord } from '../../types/common';
import type { InventoryItem, StockChange } from '../../types/inventory';
import { listIds } from '../../utils/collections';
import { toLocalDate } from '../../utils/dates';
import { regenerateToday, requireCurrentOccurrences } from '../care/catchUp';
import {
  type CommandContext,
  defineCommand,
  rejectField,
  requireDeleteConfirmation,
} from '../command';
import { findUndeletedRecord, getUndeletedRecord } from '../records';
import { applyStockChanges } from './stock';

interface ItemWrite {
  fields: ItemFields;
  existing: InventoryItem | null;
}

function listQuantityChanges({
  fields: { id, qty, initialQty },
  existing,
}: ItemWrite): StockChange[] {
  if (!existing) {
    return [{ itemId: id, delta: qty, reason: 'restock', origin: 'opening' }];
  }
  return qty === initialQty
    ? []
    : [
        {
          itemId: id,
          delta: qty - existing.qty,
          reason: 'adjustment',
          origin: 'count',
        },
      ];
}

/** Inserts or updates items. Their quantities change only through movements. */
export async function writeItems(
  context: CommandContext,
  writes: readonly ItemWrite[],
): Promise<void> {
  const { items } = context.repo;
  await items.insertMany(
    writes.flatMap(({ fields, existing }) =>
      existing ? [] : { ...fields, qty: 0, lowStockEpisode: 0, deleted: false },
    ),
  );
  await applyStockChanges(context, writes.flatMap(listQuantityChanges));
  await items.updateMany(
    writes.flatMap(({ fields: { qty, initialQty, ...fields }, existing }) => {
      if (!existing) {
        return [];
      }
      const level = {
        qty: qty === initialQty ? existing.qty : qty,
        reorderLevel: fields.reorderLevel,
      };
      return {
        ...fields,
        lowStockEpisode: getNextLowStockEpisode(existing, level),
      };
    }),
  );
}

async function listActivePlans(
  { repo, now }: CommandContext,
  itemId: string,
): Promise<Record<'schedules' | 'courses', NamedRecord[]>> {
  return {
    schedules: await repo.feedingSchedules.listActiveByItem(itemId),
    courses: await repo.treatmentCourses.listActiveByItem(
      itemId,
      toLocalDate(now),
    ),
  };
}

export const saveItem = defineCommand({
  access: 'manager',
  schema: itemSchema,
  async execute(context, fields) {
    const { items } = context.repo;
    const existing = await findUndeletedRecord(items, fields.id);
    if (
      existing &&
      existing.unit !== fields.unit &&
      (await items.listUsedIds([fields.id])).length > 0
    ) {
      rejectField('unit', t('inventory.unitLocked'));
    }
    if (existing && existing.category !== fields.category) {
      const { schedules, courses } = await listActivePlans(context, fields.id);
      if (schedules.length + courses.length > 0) {
        rejectField('category', t('validation.categoryLocked'));
      }
    }
    await writeItems(context, [{ fields, existing }]);
  },
});

export const adjustStock = defineCommand({
  access: 'staff',
  schema: stockAdjustmentSchema,
  async execute(context, { itemId, direction, qty, reason, note }) {
    assertAllowed(listAllowedDirections(context.actor).includes(direction));
    await getUndeletedRecord(context.repo.items, itemId);
    await applyStockChanges(context, [
      { itemId, delta: direction === 'add' ? qty : -qty, reason, note },
    ]);
  },
});

/** Writes each difference as an adjustment, and returns how many there were. */
export const saveStockCount = defineCommand({
  access: 'manager',
  schema: stockCountSchema,
  async execute(context, { counts }) {
    const countedIds = Object.keys(counts).filter(
      (id) => typeof counts[id] === 'number',
    );
    if (countedIds.length === 0) {
      rejectField('root', t('inventory.nothingCounted'));
    }
    const items = await context.repo.items.listByIds(countedIds);
    const changes = items.map(({ id, qty }): StockChange => ({
      itemId: id,
      delta: (counts[id] ?? qty) - qty,
      reason: 'adjustment',
      origin: 'count',
    }));
    await applyStockChanges(context, changes);
    return changes.filter(({ delta }) => delta !== 0).length;
  },
});

function describeItemDeletion(plans: readonly NamedRecord[]): string {
  const message = t('inventory.deleteMessage');
  if (plans.length === 0) {
    return message;
  }
  return t('inventory.deleteWithPlans', {
    message,
    list: formatList(plans, ({ name }) => name),
  });
}

export const deleteItem = defineCommand({
  access: 'manager',
  schema: recordIdSchema,
  async execute(context, { id }) {
    const { repo } = context;
    const { name } = await getUndeletedRecord(repo.items, id);
    const { schedules, courses } = await listActivePlans(context, id);
    requireDeleteConfirmation(context, {
      title: t('common.deleteNamed', { name }),
      message: describeItemDeletion([...schedules, ...courses]),
    });
    await requireCurrentOccurrences(context);
    await repo.items.update(id, { deleted: true });
    await repo.feedingSchedules.updateByIds(listIds(schedules), {
      active: false,
    });
    await repo.treatmentCourses.updateByIds(listIds(courses), {
      active: false,
    });
    await regenerateToday(context, 'feeding', { planIds: listIds(schedules) });
    await regenerateToday(context, 'dose', { planIds: listIds(courses) });
  },
});
