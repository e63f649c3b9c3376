import type {
  DatabaseFile,
  DatabasePort,
  SqlConnection,
} from '../../device/ports';
import type { BackupInspection } from '../../types/backup';
import type { Instant } from '../../types/common';
import { SerialQueue } from '../../utils/async';
import type { Repo, RepoDatabase, RepoJob, TrackedResult } from '../Repo';
import {
  buildReferenceSchema,
  findBackupProblem,
  listBackupStatements,
} from './backupFormat';
import { createRepo } from './createRepo';
import { type Migration, MIGRATIONS } from './migrations';
import { initializeDatabase, openMigratedDatabase } from './schema';
import { SqlExecutor } from './SqlExecutor';
import { listReadTables, listWrittenTables } from './tableAccess';
import { runTransaction } from './transaction';

interface OpenDatabase {
  connection: SqlConnection;
  executor: SqlExecutor;
  repo: Repo;
}

export class SqliteDatabase implements RepoDatabase {
  private readonly queue = new SerialQueue();
  private current: OpenDatabase | null = null;

  constructor(
    private readonly databases: DatabasePort,
    private readonly migrations: readonly Migration[] = MIGRATIONS,
  ) {}

  reopen(name: string, prepareFiles: () => Promise<string>): Promise<void> {
    return this.queue.enqueue(async () => {
      await this.closeConnection();
      const key = await prepareFiles();
      const connection = await openMigratedDatabase(
        this.databases,
        name,
        key,
        this.migrations,
      );
      const executor = new SqlExecutor(connection);
      this.current = { connection, executor, repo: createRepo(executor) };
    });
  }

  close(): Promise<void> {
    return this.queue.enqueue(() => this.closeConnection());
  }

  read<Value>(job: RepoJob<Value>): Promise<TrackedResult<Value>> {
    return this.runTracked(({ repo }) => job(repo), listReadTables);
  }

  write<Value>(job: RepoJob<Value>): Promise<TrackedResult<Value>> {
    return this.runTracked(
      ({ connection, repo }) => runTransaction(connection, () => job(repo)),
      listWrittenTables,
    );
  }

  writeBackup(file: DatabaseFile, createdAt: Instant): Promise<void> {
    return this.queue.enqueue(() =>
      this.databases.exportToFile(
        this.getOpenDatabase().connection,
        file,
        listBackupStatements(createdAt),
      ),
    );
  }

  inspectBackup(
    name: string,
    key: string,
    prepare: RepoJob<void>,
  ): Promise<BackupInspection> {
    const { databases, migrations } = this;
    return this.queue.enqueue(async () => {
      const connection = await databases.open(name, key);
      try {
        const problem = await findBackupProblem(
          connection,
          migrations.length,
          (version) =>
            buildReferenceSchema(databases, key, migrations.slice(0, version)),
        );
        if (problem) {
          return { status: 'invalid', problem };
        }
        await initializeDatabase(connection, migrations);
        const repo = createRepo(new SqlExecutor(connection));
        await prepare(repo);
        return { status: 'valid', summary: await repo.reserve.getSummary() };
      } finally {
        await connection.close();
      }
    });
  }

  private runTracked<Value>(
    job: (database: OpenDatabase) => Promise<Value>,
    listTables: (statement: string) => string[],
  ): Promise<TrackedResult<Value>> {
    return this.queue.enqueue(async () => {
      const database = this.getOpenDatabase();
      database.executor.drainStatementLog();
      const value = await job(database);
      return {
        value,
        tables: database.executor.drainStatementLog().flatMap(listTables),
      };
    });
  }

  /** The driver would hold a query on a closed handle for the next database. */
  private getOpenDatabase(): OpenDatabase {
    if (!this.current) {
      throw new Error('The database is not open');
    }
    return this.current;
  }

  private async closeConnection(): Promise<void> {
    const connection = this.current?.connection;
    this.current = null;
    await connection?.close();
  }
}
