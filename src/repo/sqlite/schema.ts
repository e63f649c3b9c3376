import type { DatabasePort, SqlConnection } from '../../device/ports';
import { NewerSchemaError } from '../errors';
import type { Migration } from './migrations';
import { runTransaction } from './transaction';

/** "TUSK" in ASCII. */
export const APPLICATION_ID = 0x5455534b;

const CONNECTION_PRAGMAS = [
  // With enforcement on, a migration that rebuilds a table would cascade its
  // DROP.
  'PRAGMA foreign_keys = OFF',
  'PRAGMA synchronous = FULL',
  'PRAGMA secure_delete = ON',
  // 16 MB of decrypted pages.
  'PRAGMA cache_size = -16000',
];

export async function readPragma(
  connection: SqlConnection,
  name: 'user_version' | 'application_id',
): Promise<number> {
  const [row] = await connection.execute(`PRAGMA ${name}`);
  return Number(row?.[name]);
}

export async function hasForeignKeyViolations(
  connection: SqlConnection,
): Promise<boolean> {
  return (await connection.execute('PRAGMA foreign_key_check')).length > 0;
}

/** Each migration commits together with its version number. */
async function applyMigrations(
  connection: SqlConnection,
  migrations: readonly Migration[],
): Promise<void> {
  const version = await readPragma(connection, 'user_version');
  if (version > migrations.length) {
    throw new NewerSchemaError(
      `user_version=${version} exceeds the supported ${migrations.length}`,
    );
  }
  for (const [offset, statements] of migrations.slice(version).entries()) {
    const nextVersion = version + offset + 1;
    await runTransaction(connection, async () => {
      for (const statement of statements) {
        await connection.execute(statement);
      }
      if (await hasForeignKeyViolations(connection)) {
        throw new Error(
          `The migration to user_version=${nextVersion} violates a foreign key`,
        );
      }
      await connection.execute(`PRAGMA application_id = ${APPLICATION_ID}`);
      await connection.execute(`PRAGMA user_version = ${nextVersion}`);
    });
  }
}

/** Configures a new connection and migrates its database. */
export async function initializeDatabase(
  connection: SqlConnection,
  migrations: readonly Migration[],
): Promise<void> {
  for (const pragma of CONNECTION_PRAGMAS) {
    await connection.execute(pragma);
  }
  await applyMigrations(connection, migrations);
  await connection.execute('PRAGMA foreign_keys = ON');
}

export async function openMigratedDatabase(
  databases: DatabasePort,
  name: string,
  key: string,
  migrations: readonly Migration[],
): Promise<SqlConnection> {
  const connection = await databases.open(name, key);
  try {
    await initializeDatabase(connection, migrations);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
