import Papa from 'papaparse';
import { t } from '../../i18n';
import { hasContent } from '../../rules/import/cells';
import { findHeaderRow } from '../../rules/import/headings';
import {
  assertWithinLimit,
  HEADER_SEARCH_ROW_COUNT,
  ImportFileError,
} from '../../rules/import/limits';
import type { ProgressReporter } from '../ProgressReporter';

declare const TextDecoder: new (
  encoding: 'utf-8',
  options: { fatal: true },
) => { decode(bytes: Uint8Array): string };

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_LENGTH = 64 * 1024;
/** Shared by all empty rows, of which a spreadsheet can save a million. */
const EMPTY_ROW: string[] = [];

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new ImportFileError(t('importing.problems.notUtf8'), error);
  }
}

/**
 * The delimiter that gives the best header. papaparse's own guess compares row
 * widths, which a title row or decimal commas mislead.
 */
function chooseDelimiter(text: string): string {
  const sample = text.slice(0, CHUNK_LENGTH / 4);
  const headers = DELIMITERS.filter((delimiter) =>
    sample.includes(delimiter),
  ).map((delimiter) => ({
    delimiter,
    ...findHeaderRow(Papa.parse<string[]>(sample, { delimiter }).data),
  }));
  headers.sort(
    (first, second) =>
      second.matchCount - first.matchCount ||
      second.cellCount - first.cellCount,
  );
  return headers[0]?.delimiter ?? ',';
}

/** Awaits `onChunk` after each chunk of `text`. */
function parseInChunks(
  text: string,
  delimiter: string,
  onChunk: (result: Papa.ParseResult<string[]>) => Promise<void>,
): Promise<void> {
  return new Promise((resolve, reject) => {
    // papaparse chunks a string as it does a file, but its types omit that.
    Papa.parse<string[]>(text as unknown as Papa.LocalFile, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk(result, parser) {
        parser.pause();
        onChunk(result)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(),
    });
  });
}

/** Reads CSV or TSV. */
export async function parseCsv(
  bytes: Uint8Array,
  progress: ProgressReporter,
): Promise<string[][]> {
  const decodedText = decodeText(bytes).replace(/\r\n?/g, '\n');
  const delimiter = chooseDelimiter(decodedText);
  // papaparse honours an opening quote only directly after the delimiter.
  const text = decodedText.replace(
    new RegExp(`[${delimiter}] +"(?!")`, 'g'),
    `${delimiter}"`,
  );
  const rows: string[][] = [];
  let contentRowCount = 0;
  await parseInChunks(text, delimiter, async ({ data, errors, meta }) => {
    // An error past `data` is in a partial row, which the next chunk reads
    // again.
    const errorIndex = errors[0]?.row ?? Infinity;
    if (errorIndex < data.length) {
      throw new ImportFileError(
        t('importing.problems.unclosedQuote', {
          rowNumber: rows.length + errorIndex + 1,
        }),
      );
    }
    for (const row of data) {
      const isEmpty = !row.some(hasContent);
      assertWithinLimit('columnCount', row.length);
      rows.push(isEmpty ? EMPTY_ROW : row);
      contentRowCount += isEmpty ? 0 : 1;
    }
    assertWithinLimit('rowCount', contentRowCount - HEADER_SEARCH_ROW_COUNT);
    await progress.reportProgress(meta.cursor / Math.max(text.length, 1));
  });
  return rows;
}
