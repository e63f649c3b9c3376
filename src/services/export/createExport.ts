import { concatBytes } from '@noble/hashes/utils.js';
import type { OutgoingFile } from '../../device/ports';
import type { Repo } from '../../repo/Repo';
import { assertAccess } from '../../rules/permissions';
import type { Period } from '../../types/common';
import type { Actor } from '../../types/staff';
import { sumBy } from '../../utils/collections';
import { toLocalDate } from '../../utils/dates';
import type { Services } from '../createServices';
import { type JobControl, ProgressReporter } from '../ProgressReporter';
import { writeTemporaryFile } from '../temporaryFiles';
import { encodeCsvHeader, encodeCsvRows } from './csv';
import { ZipWriter } from './ZipWriter';

export const EXPORT_PERMISSION = { access: 'pin' } as const;

const ROWS_PER_READ = 250;

async function writeArchive(
  repo: Repo,
  period: Period | null,
  appendBytes: (bytes: Uint8Array) => Promise<void>,
  progress: ProgressReporter,
): Promise<void> {
  const sources = await repo.exports.listSources(period);
  const zip = new ZipWriter(
    sources.map(({ fileName }) => fileName),
    (chunks) => appendBytes(concatBytes(...chunks)),
  );
  const totalReadCount = sumBy(sources, ({ firstRowId, lastRowId }) =>
    Math.ceil((lastRowId - firstRowId + 1) / ROWS_PER_READ),
  );
  let readCount = 0;
  for (const source of sources) {
    await zip.appendToEntry(encodeCsvHeader(source.headers));
    for (
      let rowId = source.firstRowId;
      rowId <= source.lastRowId;
      rowId += ROWS_PER_READ
    ) {
      const rows = await source.readRows(rowId, rowId + ROWS_PER_READ - 1);
      if (rows.length > 0) {
        await zip.appendToEntry(encodeCsvRows(rows));
      }
      readCount += 1;
      await progress.reportProgress(readCount / totalReadCount);
    }
    await zip.closeEntry();
  }
}

/** Writes a ZIP of one CSV per entity. A null period exports all dates. */
export async function createExport(
  { device, database }: Services,
  actor: Actor,
  period: Period | null,
  control: JobControl = {},
): Promise<OutgoingFile> {
  assertAccess(actor, EXPORT_PERMISSION.access);
  const suffix = period
    ? `${period.from}-to-${period.to}`
    : `all-${toLocalDate(device.clock.getNow())}`;
  return writeTemporaryFile(
    device.files,
    { name: `tuskline-export-${suffix}.zip`, mimeType: 'application/zip' },
    (path) =>
      // One queued read, so that the files agree with each other.
      database.read((repo) =>
        writeArchive(
          repo,
          period,
          (bytes) => device.files.appendBytes(path, bytes),
          new ProgressReporter(control),
        ),
      ),
  );
}
