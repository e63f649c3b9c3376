import { t } from '../../i18n';
import { formatNumber } from '../../i18n/format';

export const MEGABYTE = 1024 * 1024;

const IMPORT_LIMITS = {
  fileMegabytes: 20,
  unpackedMegabytes: 200,
  rowCount: 50_000,
  /** Column ZZ. */
  columnCount: 702,
} as const;

/** The header is among this many non-empty rows at the top of a sheet. */
export const HEADER_SEARCH_ROW_COUNT = 50;

/** A file that cannot be imported. `message` is written for the user. */
export class ImportFileError extends Error {
  constructor(
    message: string,
    readonly sourceError?: unknown,
  ) {
    super(message);
  }
}

export function assertWithinLimit(
  name: keyof typeof IMPORT_LIMITS,
  value: number,
): void {
  if (value > IMPORT_LIMITS[name]) {
    throw new ImportFileError(
      t(`importing.limits.${name}`, {
        limit: formatNumber(IMPORT_LIMITS[name]),
      }),
    );
  }
}
