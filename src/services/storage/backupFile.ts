import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { FilePort } from '../../device/ports';

const PAGE_SIZE = 4096;
const SQLITE_HEADER = utf8ToBytes('SQLite format 3\0');

type BackupFileKind = 'plain' | 'encrypted' | 'notDatabase';

/**
 * Judges a file by size and header alone, to decide whether to ask for a
 * passphrase.
 */
export async function classifyBackupFile(
  files: FilePort,
  path: string,
): Promise<BackupFileKind> {
  const size = await files.getSize(path);
  if (size === 0 || size % PAGE_SIZE !== 0) {
    return 'notDatabase';
  }
  const header = await files.readHeader(path, SQLITE_HEADER.length);
  return bytesToHex(header) === bytesToHex(SQLITE_HEADER)
    ? 'plain'
    : 'encrypted';
}
