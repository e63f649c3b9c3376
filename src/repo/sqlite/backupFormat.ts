import type { DatabasePort, SqlConnection } from '../../device/ports';
import type { BackupProblem } from '../../types/backup';
import type { Instant } from '../../types/common';
import type { Migration } from './migrations';
import {
  APPLICATION_ID,
  hasForeignKeyViolations,
  openMigratedDatabase,
  readPragma,
} from './schema';

const REFERENCE_DATABASE = 'schema-reference.db';

/** Turn a copy of the live database, attached as `backup`, into a backup. */
export function listBackupStatements(createdAt: Instant): string[] {
  return [
    // Zeroes the replaced values, so that no free page keeps a secret.
    'PRAGMA backup.secure_delete = ON',
    `UPDATE backup.reserve
      SET pinHash = '', pinSalt = '', recoveryHash = '', recoverySalt = ''`,
    'DELETE FROM backup.draft',
    `UPDATE backup.metadata
      SET lastBackupAt = '${createdAt}', changesSinceBackup = 0`,
  ];
}

/** Tables that SQLite and the Android driver add by themselves are ignored. */
async function readSchema(connection: SqlConnection): Promise<string> {
  const rows = await connection.execute(
    `SELECT sql FROM sqlite_master
      WHERE sql IS NOT NULL
        AND NOT (type = 'table' AND (name GLOB 'sqlite_*' OR name = 'android_metadata'))
      ORDER BY name`,
  );
  return rows
    .map((row) => row.sql)
    .join(';')
    .replace(/\s+/g, ' ');
}

/** Builds an empty database with `migrations` and returns its schema. */
export async function buildReferenceSchema(
  databases: DatabasePort,
  key: string,
  migrations: readonly Migration[],
): Promise<string> {
  await databases.remove(REFERENCE_DATABASE);
  const connection = await openMigratedDatabase(
    databases,
    REFERENCE_DATABASE,
    key,
    migrations,
  );
  try {
    return await readSchema(connection);
  } finally {
    await connection.close();
    await databases.remove(REFERENCE_DATABASE);
  }
}

export async function findBackupProblem(
  connection: SqlConnection,
  latestVersion: number,
  getExpectedSchema: (version: number) => Promise<string>,
): Promise<BackupProblem | null> {
  const version = await readPragma(connection, 'user_version');
  const applicationId = await readPragma(connection, 'application_id');
  if (applicationId !== APPLICATION_ID || version < 1) {
    return 'otherApp';
  }
  if (version > latestVersion) {
    return 'newerSchema';
  }
  if ((await readSchema(connection)) !== (await getExpectedSchema(version))) {
    return 'altered';
  }
  const singletonRows = await connection.execute(
    'SELECT reserve.id FROM reserve, metadata',
  );
  return singletonRows.length !== 1 ||
    (await hasForeignKeyViolations(connection))
    ? 'damaged'
    : null;
}
