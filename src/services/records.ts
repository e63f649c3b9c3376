import { t } from '../i18n';
import { RecordNotFoundError } from '../repo/errors';
import { assertAccess } from '../rules/permissions';
import type { InventoryItem, ItemCategory } from '../types/inventory';
import type { Staff } from '../types/staff';
import { type CommandContext, rejectField } from './command';

interface RecordSource<Row> {
  find(id: string): Promise<Row | null>;
}

/** For records that any staff member adds and only a manager edits. Null means new. */
export async function findRecordToEdit<Row>(
  { actor }: CommandContext,
  source: RecordSource<Row>,
  id: string,
): Promise<Row | null> {
  const existing = await source.find(id);
  if (existing) {
    assertAccess(actor, 'manager');
  }
  return existing;
}

/** For tables whose deleted rows stay, to keep their names in history. */
export async function getUndeletedRecord<Row extends { deleted: boolean }>(
  source: RecordSource<Row>,
  id: string,
): Promise<Row> {
  const row = await source.find(id);
  if (!row || row.deleted) {
    throw new RecordNotFoundError(
      `The row with id=${id} is missing or deleted`,
    );
  }
  return row;
}

export async function requireActiveStaff(
  { repo }: CommandContext,
  field: string,
  staffId: string,
): Promise<Staff> {
  const staff = await repo.staff.find(staffId);
  if (!staff?.active || staff.deleted) {
    rejectField(field, t('staff.notActive'));
  }
  return staff;
}

export async function requireItem(
  { repo }: CommandContext,
  field: string,
  itemId: string,
  category: ItemCategory,
): Promise<InventoryItem> {
  const item = await repo.items.find(itemId);
  if (item?.category !== category || item.deleted) {
    rejectField(
      field,
      t('inventory.wrongCategory', {
        category: t(`enums.category.${category}`),
      }),
    );
  }
  return item;
}
