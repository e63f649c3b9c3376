import { t } from '../i18n';
import { RecordNotFoundError } from '../repo/errors';
import { assertAccess } from '../rules/permissions';
import type { InventoryItem, ItemCategory } from '../types/inventory';
import type { Staff } from '../types/staff';
import { type CommandContext, rejectField } from './command';

interface RecordSource<Row> {
  find(id: string): Promise<Row | null>;
}

interface RecordLinks {
  elephantId: string | null;
  fenceId: string | null;
}

/**
 * For records that any staff member adds and only a manager edits. Null means
 * new.
 */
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
  const row = await findUndeletedRecord(source, id);
  if (!row) {
    throw new RecordNotFoundError(`No row has id=${id}`);
  }
  return row;
}

/**
 * Null means new. Throws for a deleted row, which a resumed draft can still
 * name.
 */
export async function findUndeletedRecord<Row extends { deleted: boolean }>(
  source: RecordSource<Row>,
  id: string,
): Promise<Row | null> {
  const row = await source.find(id);
  if (row?.deleted) {
    throw new RecordNotFoundError(`The row with id=${id} is deleted`);
  }
  return row;
}

/** Null ids, which mean that no elephant is chosen, are ignored. */
export async function assertElephantsExist(
  { repo }: CommandContext,
  field: string,
  elephantIds: readonly (string | null)[],
): Promise<void> {
  const ids = elephantIds.filter((id) => id !== null);
  if (ids.length === 0) {
    return;
  }
  const elephants = await repo.elephants.listByIds(ids);
  if (elephants.length < ids.length) {
    rejectField(field, t('validation.elephantDeleted'));
  }
}

/** A record keeps its link to a deleted fence section, but cannot gain one. */
export async function assertValidLinks(
  context: CommandContext,
  { elephantId, fenceId }: RecordLinks,
  existing: RecordLinks | null,
): Promise<void> {
  await assertElephantsExist(context, 'elephantId', [elephantId]);
  if (fenceId && fenceId !== existing?.fenceId) {
    const fence = await context.repo.fences.find(fenceId);
    if (!fence || fence.deleted) {
      rejectField('fenceId', t('validation.fenceDeleted'));
    }
  }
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
