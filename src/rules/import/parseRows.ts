import { t } from '../../i18n';
import { type FieldErrors, MAX_LONG_TEXT_LENGTH } from '../fields';
import { CellParser, type CellResult } from './CellParser';
import { getExactText, getKnownText, hasContent, isGarbled } from './cells';
import { ConventionResolver } from './ConventionResolver';
import type { PlanContext } from './PlanContext';
import { getHeading } from './request';
import { extractTable, type Table, type TableRow } from './table';
import type {
  Cell,
  ImportRequest,
  ImportRow,
  MappedColumn,
  RowValues,
} from './types';

const UUID_PATTERN = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/;
const FORMULA_ERROR_PATTERN = /^#(?:REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|#+)$/;
/** A long number as a spreadsheet abbreviates it, such as 9.85E+14. */
const ABBREVIATED_NUMBER_PATTERN = /^\d(?:[.,]\d+)?E\+\d\d$/i;

interface ParsedRow extends TableRow {
  values: RowValues;
  errors: FieldErrors;
}

function parseUserCell(
  parser: CellParser,
  cell: Cell | undefined,
  column: MappedColumn,
  rowUnit: string | undefined,
): CellResult {
  const knownText = getKnownText(cell);
  const text =
    column.field.type === 'longText'
      ? knownText
      : knownText.replace(/\s+/g, ' ');
  if (text === '') {
    return { values: {} };
  }
  if (text.length > MAX_LONG_TEXT_LENGTH) {
    return {
      error: t('importing.reasons.tooLong', {
        maxLength: MAX_LONG_TEXT_LENGTH,
      }),
    };
  }
  if (FORMULA_ERROR_PATTERN.test(text)) {
    return { error: t('importing.reasons.formulaError', { text }) };
  }
  if (isGarbled(text)) {
    return { error: t('importing.reasons.garbled') };
  }
  if (column.fieldName === 'idTag' && ABBREVIATED_NUMBER_PATTERN.test(text)) {
    return { error: t('importing.reasons.abbreviatedTag', { text }) };
  }
  return parser.parseCell(
    typeof cell === 'number' ? cell : text,
    column,
    rowUnit,
  );
}

/**
 * In the app's own export, a name such as "NA" is a name and 1.125 has
 * decimals.
 */
function isVerbatim(text: string, { field: { type } }: MappedColumn): boolean {
  return type === 'number'
    ? /^\d+(?:\.\d*[1-9])?$/.test(text)
    : text !== '' && (type === 'text' || type === 'longText');
}

/**
 * True for an id that is not the app's own, and for an age beside a known
 * birth.
 */
function isIgnored(
  text: string,
  { fieldName }: MappedColumn,
  values: RowValues,
): boolean {
  return fieldName === 'id'
    ? !UUID_PATTERN.test(text)
    : fieldName === 'age' && Boolean(values.birthYear ?? values.birthDate);
}

function parseRow(
  parser: CellParser,
  columns: readonly MappedColumn[],
  row: TableRow,
): ParsedRow {
  const values: RowValues = {};
  const errors: FieldErrors = {};
  for (const column of columns) {
    const cell = row.cells[column.index];
    const text = getExactText(cell);
    if (isIgnored(text, column, values)) {
      continue;
    }
    const result: CellResult =
      values.id && isVerbatim(text, column)
        ? { values: { [column.fieldName]: text } }
        : parseUserCell(parser, cell, column, values.unit);
    if ('error' in result) {
      errors[column.fieldName] = result.error;
    } else {
      Object.assign(values, result.values);
    }
  }
  return { ...row, values, errors };
}

async function parseTable(
  context: PlanContext,
  { columns, rows }: Table,
  resolver: ConventionResolver,
): Promise<ParsedRow[]> {
  const parser = new CellParser(resolver, context.today);
  const parsedRows: ParsedRow[] = [];
  await context.forEach(rows, (row) =>
    parsedRows.push(parseRow(parser, columns, row)),
  );
  return parsedRows;
}

function joinSurname(values: RowValues): RowValues {
  const { name = '', surname } = values;
  return !surname || ` ${name} `.includes(` ${surname} `)
    ? values
    : { ...values, name: `${name} ${surname}`.trim() };
}

function listNoteLines(request: ImportRequest, cells: Cell[]): string[] {
  return cells.flatMap((cell, index) => {
    const text = request.mapping[index] ? '' : getKnownText(cell);
    return text === '' ? [] : `${getHeading(request, index)}: ${text}`;
  });
}

/**
 * Reads the sheet's rows as form text, and refuses those with an unreadable
 * cell.
 */
export async function parseRows(context: PlanContext): Promise<ImportRow[]> {
  const { request } = context;
  const table = await extractTable(context);
  const resolver = new ConventionResolver(request.answers);
  let parsedRows = await parseTable(context, table, resolver);
  if (resolver.hasAmbiguity) {
    // The resolver now has the evidence of the whole sheet.
    parsedRows = await parseTable(context, table, resolver);
  }
  context.questions = resolver.listQuestions();

  const rows: ImportRow[] = [];
  await context.forEach(parsedRows, ({ rowNumber, cells, values, errors }) => {
    if (cells.slice(request.mapping.length).some(hasContent)) {
      context.refuseRow(rowNumber, { root: t('importing.reasons.extraCells') });
    } else if (values.deleted === 'true') {
      context.deletedRowCount += 1;
    } else if (Object.keys(errors).length > 0) {
      context.refuseRow(rowNumber, errors);
    } else {
      const noteLines = request.keepsUnusedColumns
        ? listNoteLines(request, cells)
        : [];
      rows.push({ rowNumber, values: joinSurname(values), noteLines });
    }
  });
  return rows;
}
