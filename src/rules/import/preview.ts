import { t } from '../../i18n';
import type { NamedRecord } from '../../types/common';
import { describeFields, formatFieldText, listChangedFields } from './describe';
import { getFieldLabel } from './lists';
import type { PlanContext } from './PlanContext';
import type { AnyCandidate, ImportPreview, RowMessage } from './types';

const SAMPLE_COUNT = 3;

function sortByRow(messages: RowMessage[]): RowMessage[] {
  return messages.sort((first, second) => first.rowNumber - second.rowNumber);
}

/** What the import fills in, merges or leaves out. */
function listNotices(
  { list, mergedRowCount, deletedRowCount }: PlanContext,
  newRows: readonly AnyCandidate[],
): string[] {
  const notices: string[] = [];
  function addBlankNotice(
    key: 'filled' | 'defaulted',
    fieldName: string,
    value: string,
  ): void {
    const count = newRows.filter(({ values }) => !values[fieldName]).length;
    const field = getFieldLabel(list, fieldName);
    if (count > 0) {
      notices.push(t(`importing.notices.${key}`, { count, field, value }));
    }
  }

  const { aliasField, isAliasUnique, defaults = {} } = list;
  if (aliasField) {
    addBlankNotice('filled', 'name', getFieldLabel(list, aliasField));
  }
  if (aliasField && isAliasUnique) {
    addBlankNotice('filled', aliasField, getFieldLabel(list, 'name'));
  }
  for (const [fieldName, text = ''] of Object.entries(defaults)) {
    addBlankNotice(
      'defaulted',
      fieldName,
      formatFieldText(list.fields[fieldName], text),
    );
  }
  if (mergedRowCount > 0) {
    notices.push(t('importing.notices.merged', { count: mergedRowCount }));
  }
  if (deletedRowCount > 0) {
    notices.push(t('importing.notices.deleted', { count: deletedRowCount }));
  }
  return notices;
}

/**
 * Sorts the valid rows into new, updated and unchanged. `writes` holds the
 * first two.
 */
export async function buildPreview<Row extends AnyCandidate>(
  context: PlanContext,
  candidates: readonly Row[],
  records: readonly NamedRecord[],
): Promise<{ preview: ImportPreview; writes: Row[] }> {
  const { list, refusals, warnings, questions } = context;
  const newRows = candidates.filter(({ existing }) => !existing);
  const namesById = new Map(
    [...records, ...newRows.map(({ fields }) => fields)].map(({ id, name }) => [
      id,
      name,
    ]),
  );
  const writes = [...newRows];
  const differences: RowMessage[] = [];
  await context.forEach(candidates, (candidate) => {
    const fieldNames = candidate.existing
      ? listChangedFields(list, candidate)
      : [];
    if (fieldNames.length > 0) {
      differences.push(describeFields(list, candidate, fieldNames, namesById));
      if (context.isWritable(candidate)) {
        writes.push(candidate);
      }
    }
  });
  const samples = newRows.slice(0, SAMPLE_COUNT).map((row) => {
    const fieldNames = listChangedFields(list, row).filter(
      (name) => name !== 'name',
    );
    return describeFields(list, row, fieldNames, namesById);
  });
  const preview = {
    newCount: newRows.length,
    updatedCount: writes.length - newRows.length,
    unchangedCount: candidates.length - writes.length,
    refusedCount: new Set(refusals.map(({ rowNumber }) => rowNumber)).size,
    questions,
    notices: listNotices(context, newRows),
    refusals: sortByRow(refusals),
    warnings: sortByRow(warnings),
    differences,
    samples,
  };
  return { preview, writes };
}
