import type { OutgoingFile } from '../../device/ports';
import { assertAccess } from '../../rules/permissions';
import type { Instant } from '../../types/common';
import type { Actor } from '../../types/staff';
import { toLocalDate, toLocalTime } from '../../utils/dates';
import type { Services } from '../createServices';
import { type JobControl, ProgressReporter } from '../ProgressReporter';
import { writeTemporaryFile } from '../temporaryFiles';

export interface Backup extends OutgoingFile {
  createdAt: Instant;
}

/** Writes a backup and checks it. An empty passphrase leaves it unencrypted. */
export async function createBackup(
  { device, database }: Services,
  actor: Actor,
  passphrase: string,
  control: JobControl = {},
): Promise<Backup> {
  assertAccess(actor, 'pin');
  const progress = new ProgressReporter(control);
  const createdAt = device.clock.getNow();
  // The file name leaves out the reserve's name, which would say where the
  // animals are.
  const name = `tuskline-backup-${toLocalDate(createdAt)}-${toLocalTime(createdAt).replace(':', '')}.db`;
  const file = await writeTemporaryFile(
    device.files,
    { name, mimeType: 'application/octet-stream' },
    async (path) => {
      const databaseFile = { path, passphrase: passphrase.normalize() };
      await progress.reportProgress(0.1);
      await database.writeBackup(databaseFile, createdAt);
      await progress.reportProgress(0.6);
      if (!(await device.databases.checkFileIntegrity(databaseFile))) {
        throw new Error('The new backup failed its integrity check');
      }
      await progress.reportProgress(1);
    },
  );
  return { ...file, createdAt };
}
