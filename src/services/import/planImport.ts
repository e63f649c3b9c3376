import { t } from '../../i18n';
import type { FieldErrors } from '../../rules/fields';
import { buildCandidates } from '../../rules/import/candidates';
import { type MatchedRow, matchRecords } from '../../rules/import/matchRecords';
import { mergeRows } from '../../rules/import/mergeRows';
import { parseRows } from '../../rules/import/parseRows';
import { PlanContext } from '../../rules/import/PlanContext';
import { buildPreview } from '../../rules/import/preview';
import type { ImportPreview, ImportRequest } from '../../rules/import/types';
import type { NamedRecord } from '../../types/common';
import type { ImportListName } from '../../types/routes';
import { listIds } from '../../utils/collections';
import { toLocalDate } from '../../utils/dates';
import type { CommandContext, QueryContext } from '../command';
import {
  elephantImporter,
  fenceImporter,
  type Importer,
  itemImporter,
  staffImporter,
} from './importers';
import type { ImportProgress } from './ImportProgress';

type AnyImporter = Importer<NamedRecord, NamedRecord>;

const IMPORTERS: Record<ImportListName, AnyImporter> = {
  elephants: elephantImporter,
  staff: staffImporter,
  items: itemImporter,
  fences: fenceImporter,
};

interface ImportPlan {
  preview: ImportPreview;
  writeRows(context: CommandContext): Promise<void>;
}

/**
 * An older export may hold a record that was deleted since. Its id is still in
 * use.
 */
async function refuseDeletedRecords(
  context: PlanContext,
  table: ReturnType<AnyImporter['getTable']>,
  rows: MatchedRow<NamedRecord>[],
): Promise<MatchedRow<NamedRecord>[]> {
  const newIds = rows.flatMap(({ values, existing }) =>
    existing ? [] : (values.id ?? []),
  );
  if (newIds.length === 0) {
    return rows;
  }
  const deletedIds = new Set(listIds(await table.listByIds(newIds)));
  return context.filterValidRows(rows, ({ values }): FieldErrors =>
    deletedIds.has(values.id ?? '')
      ? { id: t('importing.reasons.deletedSince') }
      : {},
  );
}

/** Works out what importing `request` would change. It writes nothing. */
export async function planImport(
  { repo, now }: QueryContext,
  request: ImportRequest,
  progress: ImportProgress,
): Promise<ImportPlan> {
  const importer = IMPORTERS[request.listName];
  const table = importer.getTable(repo);
  const context = new PlanContext(request, toLocalDate(now), progress.forEach);

  const rows = await mergeRows(context, await parseRows(context));
  const records = await table.listAll();
  const matchedRows = await refuseDeletedRecords(
    context,
    table,
    await matchRecords(context, rows, records),
  );
  const candidates = await buildCandidates(context, importer.form, matchedRows);
  const validCandidates =
    (await importer.validateRows?.(context, candidates, records, repo)) ??
    candidates;
  const { preview, writes } = await buildPreview(
    context,
    validCandidates,
    records,
  );
  return {
    preview,
    writeRows: (commandContext) =>
      importer.writeRows(commandContext, writes, progress),
  };
}
