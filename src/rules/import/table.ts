import { t } from '../../i18n';
import { getExactText, getKnownText, hasContent } from './cells';
import { getUnitFactor } from './headings';
import type { PlanContext } from './PlanContext';
import { getHeader } from './request';
import type { Cell, MappedColumn } from './types';

const TOTAL_PATTERN =
  /^(?:(?:grand |sub[ -]?)?totals?(?: (?:elephants|animals|staff|items|length))?|sum)(?: ?:.*)?$/i;
const BRACKETED_PATTERN = /^[([].*[)\]]$/;

export interface TableRow {
  rowNumber: number;
  cells: Cell[];
}

export interface Table {
  /** In the order of the list's fields, whatever the order in the sheet. */
  columns: MappedColumn[];
  rows: TableRow[];
}

/** True for a row such as `, (m), [kV]`, which continues the header. */
function isUnitsRow({ request, list }: PlanContext, cells: Cell[]): boolean {
  return cells.every((cell, index) => {
    const text = getKnownText(cell);
    const field = list.fields[request.mapping[index] ?? ''];
    return (
      text === '' ||
      BRACKETED_PATTERN.test(text) ||
      field?.unitFactors?.has(text.toLowerCase())
    );
  });
}

function listMappedColumns(
  { request, list }: PlanContext,
  unitCells: Cell[],
): MappedColumn[] {
  return Object.entries(list.fields).flatMap(([fieldName, field]) => {
    const index = request.mapping.indexOf(fieldName);
    if (index < 0) {
      return [];
    }
    const heading = [getHeader(request)[index], unitCells[index]].join(' ');
    return {
      index,
      fieldName,
      field,
      unitFactor: getUnitFactor(heading, field),
    };
  });
}

/**
 * The rows under the header, without empty rows, repeated headers, units and
 * totals.
 */
export async function extractTable(context: PlanContext): Promise<Table> {
  const { request } = context;
  const headings = getHeader(request).map(getExactText);
  const rows: TableRow[] = [];
  let rowNumber = request.headerIndex + 1;
  await context.forEach(request.sheet.rows.slice(rowNumber), (cells) => {
    rowNumber += 1;
    const isHeader = headings.every(
      (heading, index) => heading === getExactText(cells[index]),
    );
    if (TOTAL_PATTERN.test(getExactText(cells.find(hasContent)))) {
      context.addWarning(rowNumber, 'root', t('importing.warnings.total'));
    } else if (!isHeader && cells.some((cell) => getKnownText(cell) !== '')) {
      rows.push({ rowNumber, cells });
    }
  });
  const unitsRow =
    rows[0] && isUnitsRow(context, rows[0].cells) ? rows.shift() : undefined;
  if (unitsRow) {
    context.addWarning(
      unitsRow.rowNumber,
      'root',
      t('importing.warnings.units'),
    );
  }
  return { columns: listMappedColumns(context, unitsRow?.cells ?? []), rows };
}
