import {
  DocumentDirectoryPath,
  LibraryDirectoryPath,
  moveFile,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type { DatabasePort, SqlConnection } from '../ports';
import { createFileTransfers } from '../sqlcipherFiles';
import { listDirectory, nativeFiles } from './files';
import { openConnection } from './sqliteDriver';

/**
 * The main file comes last, so an interrupted removal leaves no orphaned
 * journal.
 */
const FILE_SUFFIXES = ['-journal', '-wal', '-shm', ''];
const PROBE_DATABASE = 'cipher-probe.db';
/** The probe database holds no data, so its key protects nothing. */
const PROBE_KEY = '1'.repeat(64);
const PLAINTEXT_HEADER = 'SQLite format 3';

/** The driver's `default` location, which it excludes from backups on iOS. */
function getDatabaseDirectory(): string {
  return Platform.OS === 'ios'
    ? `${LibraryDirectoryPath}/LocalDatabase`
    : DocumentDirectoryPath.replace(/files$/, 'databases');
}

function getDatabasePath(fileName: string): string {
  return `${getDatabaseDirectory()}/${fileName}`;
}

async function listDatabaseNames(): Promise<string[]> {
  const fileNames = await listDirectory(getDatabaseDirectory());
  // Android keeps AsyncStorage's `RKStorage` in the same directory.
  return fileNames.filter((fileName) => fileName.endsWith('.db'));
}

/** The driver's `deleteDatabase` leaves the WAL files on iOS. */
async function removeDatabase(name: string): Promise<void> {
  for (const suffix of FILE_SUFFIXES) {
    await nativeFiles.remove(getDatabasePath(name + suffix));
  }
}

async function renameDatabase(name: string, newName: string): Promise<void> {
  const fileNames = await listDirectory(getDatabaseDirectory());
  // Android's `moveFile` would replace the existing file.
  if (fileNames.includes(newName)) {
    throw new Error(`Cannot rename ${name}: newName=${newName} is in use`);
  }
  for (const suffix of FILE_SUFFIXES) {
    if (suffix === '' || fileNames.includes(name + suffix)) {
      await moveFile(
        getDatabasePath(name + suffix),
        getDatabasePath(newName + suffix),
      );
    }
  }
}

/**
 * An unpatched driver ignores the key, and Android then deletes an encrypted
 * file as corrupt.
 */
async function assertDriverEncrypts(): Promise<void> {
  await removeDatabase(PROBE_DATABASE);
  const connection = await openConnection(PROBE_DATABASE, PROBE_KEY);
  try {
    const versionRows = await connection.execute('PRAGMA cipher_version');
    // Writes the first page.
    await connection.execute('PRAGMA user_version = 1');
    const header = await nativeFiles.readHeader(
      getDatabasePath(PROBE_DATABASE),
      PLAINTEXT_HEADER.length,
    );
    if (
      versionRows.length === 0 ||
      String.fromCharCode(...header) === PLAINTEXT_HEADER
    ) {
      throw new Error('The SQLite driver was built without SQLCipher');
    }
  } finally {
    await connection.close();
    await removeDatabase(PROBE_DATABASE);
  }
}

export function createNativeDatabases(): DatabasePort {
  let isDriverVerified = false;

  async function openDatabase(
    name: string,
    key: string,
  ): Promise<SqlConnection> {
    if (!isDriverVerified) {
      await assertDriverEncrypts();
      isDriverVerified = true;
    }
    return openConnection(name, key);
  }

  return {
    listNames: listDatabaseNames,
    open: openDatabase,
    remove: removeDatabase,
    rename: renameDatabase,
    ...createFileTransfers({ open: openDatabase, remove: removeDatabase }),
  };
}
