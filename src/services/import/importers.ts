import { t } from '../../i18n';
import type { Repo } from '../../repo/Repo';
import { buildNewElephant } from '../../rules/elephants';
import { buildFenceSection, type FenceFields } from '../../rules/fences';
import type { FieldErrors } from '../../rules/fields';
import {
  ELEPHANT_LIST,
  type ImportedElephant,
} from '../../rules/import/lists/elephants';
import { FENCE_LIST } from '../../rules/import/lists/fences';
import { ITEM_LIST } from '../../rules/import/lists/items';
import { STAFF_LIST, type StaffFields } from '../../rules/import/lists/staff';
import type { PlanContext } from '../../rules/import/PlanContext';
import type { Candidate, ImportForm } from '../../rules/import/types';
import { validateElephants } from '../../rules/import/validateElephants';
import type { ItemFields } from '../../rules/inventory';
import type { Elephant } from '../../types/elephants';
import type { FenceSection } from '../../types/fences';
import type { InventoryItem } from '../../types/inventory';
import type { Staff } from '../../types/staff';
import type { CommandContext } from '../command';
import { changeLifeStatuses } from '../elephants/commands';
import { writeItems } from '../inventory/commands';
import { endShifts } from '../staff/commands';
import type { ImportProgress } from './ImportProgress';

/** What one list adds to the steps that all imports share. */
export interface Importer<Stored, Fields> {
  form: ImportForm<Stored, Fields>;
  getTable(repo: Repo): {
    listAll(): Promise<Stored[]>;
    listByIds(ids: readonly string[]): Promise<Stored[]>;
  };
  /**
   * Refuses the rows that conflict with other records, and returns the others.
   */
  validateRows?(
    context: PlanContext,
    rows: Candidate<Stored, Fields>[],
    records: Stored[],
    repo: Repo,
  ): Promise<Candidate<Stored, Fields>[]>;
  writeRows(
    context: CommandContext,
    rows: Candidate<Stored, Fields>[],
    progress: ImportProgress,
  ): Promise<void>;
}

function listNewFields<Fields>(rows: Candidate<unknown, Fields>[]): Fields[] {
  return rows.filter(({ existing }) => !existing).map(({ fields }) => fields);
}

function listUpdatedFields<Fields>(
  rows: Candidate<unknown, Fields>[],
): Fields[] {
  return rows.filter(({ existing }) => existing).map(({ fields }) => fields);
}

export const elephantImporter: Importer<Elephant, ImportedElephant> = {
  form: ELEPHANT_LIST,
  getTable: (repo) => repo.elephants,
  validateRows: validateElephants,
  async writeRows(context, rows, progress) {
    const { elephants } = context.repo;
    const statusChanges = rows.flatMap(
      ({ existing, fields: { id, lifeStatus, deceasedOn = null } }) =>
        existing && existing.lifeStatus !== lifeStatus
          ? { id, lifeStatus, deceasedOn }
          : [],
    );
    if (statusChanges.length > 0) {
      await changeLifeStatuses(context, statusChanges);
    }
    // A mother may be in a later batch than her calf, so links follow all
    // inserts.
    const newElephants = listNewFields(rows);
    await progress.writeInBatches(newElephants, (batch) =>
      elephants.insertMany(
        batch.map((fields) => ({
          ...buildNewElephant(fields, context.now),
          ...fields,
          motherId: null,
        })),
      ),
    );
    const links = newElephants.flatMap(({ id, motherId }) =>
      motherId ? { id, motherId } : [],
    );
    await progress.writeInBatches(links, (batch) =>
      elephants.updateMany(batch),
    );
    await progress.writeInBatches(listUpdatedFields(rows), (batch) =>
      elephants.updateMany(batch),
    );
  },
};

function isDeactivation({
  fields,
  existing,
}: Candidate<Staff, StaffFields>): boolean {
  return existing !== null && existing.active && !fields.active;
}

export const staffImporter: Importer<Staff, StaffFields> = {
  form: STAFF_LIST,
  getTable: (repo) => repo.staff,
  async validateRows(context, rows, _, repo) {
    if (!context.request.updatesExisting) {
      return rows;
    }
    const assigneeIds = new Set(await repo.tasks.listOpenAssigneeIds());
    return context.filterValidRows(rows, (row): FieldErrors =>
      isDeactivation(row) && assigneeIds.has(row.fields.id)
        ? { active: t('staff.reassignTitle') }
        : {},
    );
  },
  async writeRows(context, rows, progress) {
    const { staff } = context.repo;
    const deactivatedIds = rows
      .filter(isDeactivation)
      .map(({ fields }) => fields.id);
    if (deactivatedIds.length > 0) {
      await endShifts(context, deactivatedIds);
    }
    await progress.writeInBatches(rows, async (batch) => {
      await staff.insertMany(
        listNewFields(batch).map((fields) => ({ ...fields, deleted: false })),
      );
      await staff.updateMany(listUpdatedFields(batch));
    });
  },
};

export const itemImporter: Importer<InventoryItem, ItemFields> = {
  form: ITEM_LIST,
  getTable: (repo) => repo.items,
  async validateRows(context, rows, _, repo) {
    if (!context.request.updatesExisting) {
      return rows;
    }
    const listChangedIds = (fieldName: 'unit' | 'category'): string[] =>
      rows.flatMap(({ fields, existing }) =>
        existing && existing[fieldName] !== fields[fieldName] ? fields.id : [],
      );
    const lockedUnitIds = new Set(
      await repo.items.listUsedIds(listChangedIds('unit')),
    );
    const lockedCategoryIds = new Set(
      await repo.items.listIdsWithActivePlans(
        listChangedIds('category'),
        context.today,
      ),
    );
    return context.filterValidRows(rows, ({ fields: { id } }) => ({
      ...(lockedUnitIds.has(id) && { unit: t('inventory.unitLocked') }),
      ...(lockedCategoryIds.has(id) && {
        category: t('validation.categoryLocked'),
      }),
    }));
  },
  writeRows: (context, rows, progress) =>
    progress.writeInBatches(rows, (batch) => writeItems(context, batch)),
};

export const fenceImporter: Importer<FenceSection, FenceFields> = {
  form: FENCE_LIST,
  getTable: (repo) => repo.fences,
  writeRows: ({ repo, now }, rows, progress) =>
    progress.writeInBatches(rows, async (batch) => {
      const sections = batch.map((row) => ({
        ...row,
        fields: buildFenceSection(row.fields, row.existing, now),
      }));
      await repo.fences.insertMany(listNewFields(sections));
      await repo.fences.updateMany(listUpdatedFields(sections));
    }),
};
