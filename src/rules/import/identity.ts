import { normalizeIdTag, normalizeText } from '../../utils/text';
import type { ImportList, RowValues } from './types';

/** A field of a row or of a stored record as text. Null and absent give ''. */
export function getFieldText(record: object, fieldName: string): string {
  return String((record as Record<string, unknown>)[fieldName] ?? '');
}

/**
 * Fills a missing name from the alias, and a missing unique alias from the
 * name.
 */
export function fillIdentity(
  { aliasField, isAliasUnique }: ImportList,
  values: RowValues,
): RowValues {
  if (aliasField && values[aliasField] && !values.name) {
    return { ...values, name: values[aliasField] };
  }
  if (aliasField && isAliasUnique && values.name && !values[aliasField]) {
    return { ...values, [aliasField]: values.name };
  }
  return values;
}

/** Rows and stored records that have the same key are the same record. */
export function getRecordKey(list: ImportList, record: object): string {
  const name = list.isAliasUnique ? '' : getFieldText(record, 'name');
  const keyValues = list.keyFields.map((fieldName) =>
    normalizeIdTag(getFieldText(record, fieldName)),
  );
  return [normalizeText(name), ...keyValues].join('\n');
}

/** True if the row has nothing to distinguish it from another with its name. */
export function hasNameOnly(list: ImportList, values: RowValues): boolean {
  return !values.id && list.keyFields.every((fieldName) => !values[fieldName]);
}
