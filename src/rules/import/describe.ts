import { formatDate, formatNumber } from '../../i18n/format';
import { getFieldText } from './identity';
import type {
  AnyCandidate,
  ImportField,
  ImportList,
  RowMessage,
} from './types';

/** Form text in the user's words. */
export function formatFieldText(
  field: ImportField | undefined,
  text: string,
): string {
  return field?.choices?.find(({ value }) => value === text)?.label ?? text;
}

/**
 * The fields that the row sets on a new record, or changes on an existing one.
 */
export function listChangedFields(
  list: ImportList,
  { fields, existing }: AnyCandidate,
): string[] {
  return Object.keys(list.fields).filter(
    (name) =>
      name !== 'id' &&
      name in fields &&
      getFieldText(fields, name) !== getFieldText(existing ?? {}, name),
  );
}

/** Lists the values of `fieldNames`. `namesById` names the mothers. */
export function describeFields(
  list: ImportList,
  { rowNumber, fields, existing }: AnyCandidate,
  fieldNames: readonly string[],
  namesById: ReadonlyMap<string, string>,
): RowMessage {
  function formatValue(record: object, fieldName: string): string {
    const field = list.fields[fieldName];
    const text = getFieldText(record, fieldName);
    if (field?.isQuantity) {
      return formatNumber(Number(text) / 1000);
    }
    if (field?.type !== 'text' && /^\d{4}-\d\d-\d\d$/.test(text)) {
      return formatDate(text);
    }
    return namesById.get(text) ?? (formatFieldText(field, text) || '—');
  }

  const lines = fieldNames.map((fieldName) => {
    const values = (existing ? [existing, fields] : [fields]).map((record) =>
      formatValue(record, fieldName),
    );
    return `${list.fields[fieldName]?.label}: ${values.join(' → ')}`;
  });
  return {
    rowNumber,
    subject: (existing ?? fields).name,
    message: lines.join(existing ? '\n' : ' · '),
  };
}
