import { utf8ToBytes } from '@noble/hashes/utils.js';
import Papa from 'papaparse';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/**
 * papaparse's own pattern misses text that has a line break. Text that looks
 * escaped already is escaped again, so that an import can restore it.
 */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

type Cell = string | number | null;

/**
 * Text that a spreadsheet would run gets a leading apostrophe. Numbers do not.
 */
function formatRows(rows: Cell[][]): string {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

export function encodeCsvHeader(headers: string[]): Uint8Array {
  return utf8ToBytes(BYTE_ORDER_MARK + formatRows([headers]));
}

export function encodeCsvRows(rows: Cell[][]): Uint8Array {
  return utf8ToBytes(formatRows(rows));
}
