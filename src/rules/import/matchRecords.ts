import { t } from '../../i18n';
import type { NamedRecord } from '../../types/common';
import { normalizeText } from '../../utils/text';
import {
  fillIdentity,
  getFieldText,
  getRecordKey,
  hasNameOnly,
} from './identity';
import type { PlanContext } from './PlanContext';
import { RecordIndex } from './RecordIndex';
import type { ImportList, ImportRow, RowValues } from './types';

export interface MatchedRow<Stored> extends ImportRow {
  existing: Stored | null;
}

interface MatchRule {
  appliesTo(values: RowValues): boolean;
  /** Without it, the rule considers every stored record. */
  acceptsRecord?(record: NamedRecord): boolean;
  getKey(record: object): string;
}

function getNameKey(record: object): string {
  return normalizeText(getFieldText(record, 'name'));
}

/** From the most certain match to the least. */
function listMatchRules(list: ImportList): MatchRule[] {
  const { aliasField = 'name', isAliasUnique } = list;
  return [
    {
      appliesTo: ({ id }) => id !== undefined,
      getKey: (record) => getFieldText(record, 'id'),
    },
    { appliesTo: () => true, getKey: (record) => getRecordKey(list, record) },
    {
      // An elephant with another tag is another elephant, whatever its name.
      appliesTo: (values) => !isAliasUnique || hasNameOnly(list, values),
      getKey: getNameKey,
    },
    {
      // A tag that was filled in from the name is no evidence of another
      // elephant.
      appliesTo: () => Boolean(isAliasUnique),
      acceptsRecord: (record) =>
        record.name === getFieldText(record, aliasField),
      getKey: getNameKey,
    },
    {
      appliesTo: ({ name }) => !isAliasUnique && name === undefined,
      getKey: (record) => normalizeText(getFieldText(record, aliasField)),
    },
  ];
}

/**
 * Pairs rows with stored records, one to one, and refuses a row that fits
 * several.
 */
export async function matchRecords<Stored extends NamedRecord>(
  context: PlanContext,
  rows: readonly ImportRow[],
  records: readonly Stored[],
): Promise<MatchedRow<Stored>[]> {
  const matchedRows = new Set(
    rows.map((row): MatchedRow<Stored> => ({ ...row, existing: null })),
  );
  const unmatchedRecords = new Set(records);
  for (const {
    appliesTo,
    acceptsRecord = (): boolean => true,
    getKey,
  } of listMatchRules(context.list)) {
    const pendingRows = [...matchedRows].filter(
      ({ existing, values }) => !existing && appliesTo(values),
    );
    if (pendingRows.length === 0 || unmatchedRecords.size === 0) {
      continue;
    }
    const index = new RecordIndex<Stored>();
    await context.forEach(
      [...unmatchedRecords].filter(acceptsRecord),
      (record) => index.add(getKey(record), record),
    );
    await context.forEach(pendingRows, (row) => {
      const values = fillIdentity(context.list, row.values);
      const key = getKey(values);
      const record = index.findUnique(key);
      if (record && unmatchedRecords.has(record)) {
        row.existing = record;
        unmatchedRecords.delete(record);
      } else if (index.countMatches(key) > 1) {
        matchedRows.delete(row);
        context.refuseRow(row.rowNumber, {
          name: t('importing.reasons.ambiguousName', {
            name: values.name ?? '',
          }),
        });
      }
    });
  }
  return [...matchedRows];
}
