import type { NamedRecord } from '../../types/common';
import { listUnique } from '../../utils/collections';
import { normalizeIdTag } from '../../utils/text';
import { toFieldErrors } from '../fields';
import { fillIdentity, getFieldText } from './identity';
import type { MatchedRow } from './matchRecords';
import type { PlanContext } from './PlanContext';
import type { Candidate, ImportForm, ImportList, RowValues } from './types';

function includesLines(text: string, lines: string): boolean {
  return `\n${text}\n`.includes(`\n${lines}\n`);
}

/**
 * Stored notes that already include the row's notes stay, and no line is added
 * twice.
 */
function buildNotes({
  values,
  noteLines,
  existing,
}: MatchedRow<NamedRecord>): string {
  const storedNotes = existing ? getFieldText(existing, 'notes') : '';
  const notes =
    values.notes && (values.id || !includesLines(storedNotes, values.notes))
      ? values.notes
      : storedNotes;
  const newLines = listUnique(noteLines).filter(
    (line) => !includesLines(notes, line),
  );
  return [notes, ...newLines].join('\n').trim();
}

/**
 * Defaults and substitutes apply to a new record only, so they replace no
 * stored value.
 */
function completeValues(
  list: ImportList,
  row: MatchedRow<NamedRecord>,
): RowValues {
  const values: RowValues = row.existing
    ? { ...row.values, id: row.existing.id }
    : { ...list.defaults, ...fillIdentity(list, row.values) };
  for (const fieldName of list.keyFields) {
    // "KG" is no change from "kg", nor "e 01" from "E01".
    const storedText = getFieldText(row.existing ?? {}, fieldName);
    if (
      storedText &&
      normalizeIdTag(storedText) === normalizeIdTag(values[fieldName] ?? '')
    ) {
      values[fieldName] = storedText;
    }
  }
  if (list.fields.notes) {
    values.notes = buildNotes(row);
  }
  return values;
}

/**
 * Passes each row through its form's schema, on top of the form's initial
 * values.
 */
export async function buildCandidates<Stored extends NamedRecord, Fields>(
  context: PlanContext,
  form: ImportForm<Stored, Fields>,
  rows: readonly MatchedRow<Stored>[],
): Promise<Candidate<Stored, Fields>[]> {
  const candidates: Candidate<Stored, Fields>[] = [];
  await context.forEach(rows, (row) => {
    const result = form.schema.safeParse(
      form.toFormValues(completeValues(form, row), row.existing),
    );
    if (result.success) {
      candidates.push({ ...row, fields: result.data });
    } else {
      context.refuseRow(row.rowNumber, toFieldErrors(result.error));
    }
  });
  return candidates;
}
