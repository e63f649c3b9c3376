import { concatBytes } from '@noble/hashes/utils.js';
import {
  strFromU8,
  Unzip,
  UnzipInflate,
  unzipSync,
  Zip,
  ZipPassThrough,
} from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { t } from '../../i18n';
import {
  assertWithinLimit,
  HEADER_SEARCH_ROW_COUNT,
  ImportFileError,
  MEGABYTE,
} from '../../rules/import/limits';
import { roundToDisplayPrecision } from '../../rules/import/numbers';
import type { Cell, Sheet } from '../../rules/import/types';
import { yieldToEventLoop } from '../../utils/async';
import { JobCancelledError, type ProgressReporter } from '../ProgressReporter';

const CHUNK_BYTES = 8 * 1024;
/** The share of the progress bar that inflating takes. */
const INFLATE_FRACTION = 0.5;
/** The opening tag of a non-empty cell. */
const CELL_PATTERN = /<(?:\w+:)?c r="([A-Z]+)(\d+)"[^>/]*>/g;

/** Reads only the archive's directory. */
function assertWorkbook(bytes: Uint8Array): void {
  const names: string[] = [];
  let unpackedBytes = 0;
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      names.push(name);
      unpackedBytes += originalSize;
      return false;
    },
  });
  assertWithinLimit('unpackedMegabytes', unpackedBytes / MEGABYTE);
  if (!names.includes('xl/workbook.xml')) {
    throw new ImportFileError(t('importing.problems.notWorkbook'));
  }
}

/**
 * read-excel-file allocates every cell up to the last one, so check before it
 * runs.
 */
function assertCellsWithinLimits(xmlChunk: Uint8Array): void {
  for (const [, letters = '', rowNumber] of strFromU8(xmlChunk, true).matchAll(
    CELL_PATTERN,
  )) {
    const columnNumber = [...letters].reduce(
      (sum, letter) => sum * 26 + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1,
      0,
    );
    assertWithinLimit('columnCount', columnNumber);
    assertWithinLimit('rowCount', Number(rowNumber) - HEADER_SEARCH_ROW_COUNT);
  }
}

/**
 * Copies the XML entries into an uncompressed archive. read-excel-file would
 * inflate any entry over 512 KB in a Worker, which Hermes does not have.
 */
async function inflateArchive(
  bytes: Uint8Array,
  progress: ProgressReporter,
): Promise<Uint8Array> {
  const outputChunks: Uint8Array[] = [];
  let unpackedBytes = 0;
  const output = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    outputChunks.push(chunk);
  });
  const input = new Unzip((entry) => {
    if (/\.(?:xml|rels)$/.test(entry.name)) {
      const copy = new ZipPassThrough(entry.name);
      output.add(copy);
      entry.ondata = (error, chunk, isFinal) => {
        if (error) {
          throw error;
        }
        // The sizes in the directory may be wrong.
        unpackedBytes += chunk.length;
        assertWithinLimit('unpackedMegabytes', unpackedBytes / MEGABYTE);
        if (entry.name.includes('worksheets/')) {
          assertCellsWithinLimits(chunk);
        }
        copy.push(chunk, isFinal);
      };
      entry.start();
    }
  });
  input.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    const end = Math.min(start + CHUNK_BYTES, bytes.length);
    input.push(bytes.subarray(start, end), end === bytes.length);
    await progress.reportProgress((INFLATE_FRACTION * end) / bytes.length);
  }
  output.end();
  return concatBytes(...outputChunks);
}

function toCell(value: unknown): Cell {
  if (value instanceof Date) {
    // The library gives a date cell in UTC.
    return value.toISOString().slice(0, 10);
  }
  return typeof value === 'number'
    ? roundToDisplayPrecision(value)
    : String(value ?? '');
}

export async function parseXlsx(
  bytes: Uint8Array,
  progress: ProgressReporter,
): Promise<Sheet[]> {
  try {
    assertWorkbook(bytes);
    const archive = await inflateArchive(bytes, progress);
    await yieldToEventLoop();
    const sheets = await readXlsxFile(archive);
    await progress.reportProgress(1);
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => row.map(toCell)),
    }));
  } catch (error) {
    throw error instanceof ImportFileError || error instanceof JobCancelledError
      ? error
      : new ImportFileError(t('importing.problems.damaged'), error);
  }
}
