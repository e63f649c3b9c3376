import type { DatabaseFile, DatabasePort, SqlConnection } from './ports';

const SCRATCH_DATABASE = 'scratch.db';
/** The scratch database stays empty, so its key protects nothing. */
const SCRATCH_KEY = '0'.repeat(64);

/**
 * Failures that say nothing about the file. A damaged file can raise any other.
 */
const DEVICE_FAILURE_PATTERN =
  /disk I\/O|disk is full|out of memory|unable to open database file|is locked|readonly/i;

type FileTransfers = Pick<
  DatabasePort,
  'exportToFile' | 'checkFileIntegrity' | 'importFromFile'
>;

/** SQLCipher's raw key form, which skips key derivation. */
export function toRawKey(hexKey: string): string {
  return `x'${hexKey}'`;
}

/**
 * Turns "this file cannot be read" into false. Device failures, such as a full
 * disk, are rethrown.
 */
export function rejectUnlessUnreadable(error: unknown): false {
  if (DEVICE_FAILURE_PATTERN.test(String(error))) {
    throw error;
  }
  return false;
}

async function runWithAttachedFile<Value>(
  connection: SqlConnection,
  { path, passphrase }: DatabaseFile,
  job: () => Promise<Value>,
): Promise<Value> {
  await connection.execute('ATTACH DATABASE ? AS backup KEY ?', [
    path,
    passphrase,
  ]);
  try {
    return await job();
  } finally {
    await connection.execute('DETACH DATABASE backup');
  }
}

/** `sqlcipher_export` leaves the two header fields at 0. */
async function copySchema(
  connection: SqlConnection,
  source: string,
  target: string,
): Promise<void> {
  await connection.execute('SELECT sqlcipher_export(?, ?)', [target, source]);
  for (const pragma of ['user_version', 'application_id']) {
    const [row] = await connection.execute(`PRAGMA ${source}.${pragma}`);
    await connection.execute(
      `PRAGMA ${target}.${pragma} = ${Number(row?.[pragma])}`,
    );
  }
}

/**
 * Copies databases inside SQLCipher, so no file passes through JavaScript
 * memory.
 */
export function createFileTransfers(
  databases: Pick<DatabasePort, 'open' | 'remove'>,
): FileTransfers {
  async function runOnNewDatabase<Value>(
    name: string,
    key: string,
    file: DatabaseFile,
    job: (connection: SqlConnection) => Promise<Value>,
  ): Promise<Value> {
    await databases.remove(name);
    const connection = await databases.open(name, key);
    try {
      return await runWithAttachedFile(connection, file, () => job(connection));
    } finally {
      await connection.close();
    }
  }

  return {
    exportToFile: (source, file, finalStatements) =>
      runWithAttachedFile(source, file, async () => {
        await copySchema(source, 'main', 'backup');
        for (const statement of finalStatements) {
          await source.execute(statement);
        }
      }),

    async checkFileIntegrity(file) {
      try {
        const [row] = await runOnNewDatabase(
          SCRATCH_DATABASE,
          SCRATCH_KEY,
          file,
          (connection) =>
            connection.execute('PRAGMA backup.integrity_check(1)'),
        );
        return row?.integrity_check === 'ok';
      } catch (error) {
        return rejectUnlessUnreadable(error);
      } finally {
        await databases.remove(SCRATCH_DATABASE);
      }
    },

    importFromFile: (file, name, key) =>
      runOnNewDatabase(name, key, file, (connection) =>
        copySchema(connection, 'backup', 'main'),
      ),
  };
}
