import fs from 'node:fs';
import { join } from 'node:path';
import { Database } from '@signalapp/sqlcipher';
import { createTemporaryDirectory } from '../../support/createTestDevice';

export const PAGE_SIZE = 4096;

export function writeBackupFile(bytes, passphrase = '') {
  const path = join(createTemporaryDirectory(), 'backup.db');
  fs.writeFileSync(path, bytes);
  return { path, passphrase };
}

/** Returns a copy of an unencrypted backup on which `statements` have run. */
export function alterBackup({ path }, statements) {
  const copy = writeBackupFile(fs.readFileSync(path));
  const engine = new Database(copy.path);
  engine.exec(`PRAGMA foreign_keys = OFF; ${statements}`);
  engine.close();
  return copy;
}

/** Returns a copy of a backup in which the byte at `offset` is inverted. */
export function flipByte({ path, passphrase }, offset) {
  const bytes = fs.readFileSync(path);
  bytes[offset] = 255 - bytes[offset];
  return writeBackupFile(bytes, passphrase);
}
