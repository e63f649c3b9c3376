import { t } from '../../i18n';
import { normalizeIdTag, normalizeText } from '../../utils/text';
import { formatFieldText } from './describe';
import { fillIdentity, getRecordKey, hasNameOnly } from './identity';
import type { PlanContext } from './PlanContext';
import { RecordIndex } from './RecordIndex';
import type { ImportRow } from './types';

/**
 * Fills the blanks of `first` from `repeat`. Where both have a value, `first`
 * wins.
 */
function mergeRow(
  context: PlanContext,
  first: ImportRow,
  repeat: ImportRow,
): void {
  for (const [fieldName, text = ''] of Object.entries(repeat.values)) {
    const keptText = first.values[fieldName] ?? text;
    first.values[fieldName] = keptText;
    if (
      keptText !== text &&
      normalizeIdTag(keptText) !== normalizeIdTag(text)
    ) {
      const field = context.list.fields[fieldName];
      const message = t('importing.warnings.disagreement', {
        name: fillIdentity(context.list, first.values).name ?? '',
        text: formatFieldText(field, text),
        keptText: formatFieldText(field, keptText),
        rowNumber: first.rowNumber,
      });
      context.addWarning(repeat.rowNumber, fieldName, message);
    }
  }
  first.noteLines.push(...repeat.noteLines);
  context.mergedRowCount += 1;
}

/** Makes one row of the rows that repeat a record. */
export async function mergeRows(
  context: PlanContext,
  rows: readonly ImportRow[],
): Promise<ImportRow[]> {
  const { list } = context;
  const getRowKey = ({ values }: ImportRow): string =>
    values.id ?? getRecordKey(list, fillIdentity(list, values));

  const keysByName = new RecordIndex<string>();
  await context.forEach(rows, (row) => {
    if (row.values.name && !hasNameOnly(list, row.values)) {
      keysByName.add(normalizeText(row.values.name), getRowKey(row));
    }
  });

  const rowsByKey = new Map<string, ImportRow>();
  await context.forEach(rows, (row) => {
    const { name } = fillIdentity(list, row.values);
    if (!name) {
      const fieldName = context.request.mapping.includes('name')
        ? 'name'
        : list.aliasField;
      context.refuseRow(row.rowNumber, {
        [fieldName ?? 'name']: t('importing.reasons.blank'),
      });
      return;
    }
    const nameKey = hasNameOnly(list, row.values) ? normalizeText(name) : null;
    if (nameKey && keysByName.countMatches(nameKey) > 1) {
      context.refuseRow(row.rowNumber, {
        name: t('importing.reasons.ambiguousName', { name }),
      });
      return;
    }
    const key = (nameKey && keysByName.findUnique(nameKey)) || getRowKey(row);
    const first = rowsByKey.get(key);
    if (first) {
      mergeRow(context, first, row);
    } else {
      rowsByKey.set(key, row);
    }
  });
  return [...rowsByKey.values()];
}
