import type { FilePort } from '../../device/ports';
import { t } from '../../i18n';
import { hasContent } from '../../rules/import/cells';
import { findHeaderRow } from '../../rules/import/headings';
import {
  assertWithinLimit,
  ImportFileError,
  MEGABYTE,
} from '../../rules/import/limits';
import type { Sheet } from '../../rules/import/types';
import { type JobControl, ProgressReporter } from '../ProgressReporter';
import { parseCsv } from './parseCsv';
import { parseXlsx } from './parseXlsx';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

/**
 * Returns the non-empty sheets of a CSV, TSV or XLSX file: at least one. Throws
 * `ImportFileError` if the file is empty, unreadable or past a limit.
 */
export async function readSpreadsheet(
  files: FilePort,
  path: string,
  control: JobControl = {},
): Promise<Sheet[]> {
  assertWithinLimit('fileMegabytes', (await files.getSize(path)) / MEGABYTE);
  const bytes = await files.readBytes(path);
  const progress = new ProgressReporter(control);
  const allSheets = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)
    ? await parseXlsx(bytes, progress)
    : [{ name: '', rows: await parseCsv(bytes, progress) }];
  const sheets = allSheets.filter(({ rows }) =>
    rows.some((row) => row.some(hasContent)),
  );
  if (sheets.length === 0) {
    throw new ImportFileError(t('importing.problems.empty'));
  }
  for (const { rows } of sheets) {
    const dataRows = rows
      .slice(findHeaderRow(rows).index + 1)
      .filter((row) => row.some(hasContent));
    assertWithinLimit('rowCount', dataRows.length);
  }
  return sheets;
}
