import fs from 'node:fs';
import { Database } from '@signalapp/sqlcipher';
import { runStatement } from '../../../dev/node/sqlcipher';
import { getDriverPath } from './fileSystemModule';

/**
 * The native side of react-native-sqlite-storage, on real SQLCipher. It calls
 * back asynchronously.
 */
class SqliteModule {
  engines = new Map();
  /** False models a build without the patch, which ignores the key. */
  appliesKey = true;

  open({ name, key }, onSuccess, onError) {
    fs.mkdirSync(getDriverPath(), { recursive: true });
    const engine = new Database(getDriverPath(name));
    try {
      if (this.appliesKey) {
        engine.exec(`PRAGMA key = "${key}"`);
      }
      engine.exec('PRAGMA cipher_log_level = NONE; PRAGMA foreign_keys = OFF');
      engine.exec(`PRAGMA journal_mode = ${this.journalMode}`);
      engine.exec('SELECT count(*) FROM sqlite_master');
      this.engines.set(name, engine);
      setImmediate(onSuccess, 'Database opened');
    } catch (error) {
      engine.close();
      setImmediate(onError, error.message);
    }
  }

  close({ path }, onSuccess) {
    this.engines.get(path).close();
    this.engines.delete(path);
    setImmediate(onSuccess, 'Database closed');
  }

  backgroundExecuteSqlBatch({ dbargs, executes }, onSuccess) {
    const engine = this.engines.get(dbargs.dbname);
    const results = executes.map(({ qid, sql, params }) => {
      try {
        const result = this.executeStatement(engine, sql, params);
        return { qid, type: 'success', result };
      } catch ({ message }) {
        return { qid, type: 'error', result: { message } };
      }
    });
    setImmediate(onSuccess, JSON.parse(JSON.stringify(results)));
  }
}

/** Follows `SQLite.m`, which binds every number as a real. */
export class IosSqliteModule extends SqliteModule {
  journalMode = 'WAL';

  executeStatement(engine, sql, params) {
    return { rows: runStatement(engine, sql, params) };
  }
}

/**
 * Follows `SQLitePlugin.java`, which dispatches on the first word, and
 * SQLCipher's `SQLiteSession.java`.
 */
export class AndroidSqliteModule extends SqliteModule {
  journalMode = 'DELETE';
  /**
   * Android counts transactions itself, and does not see an automatic rollback.
   */
  transactionDepths = new WeakMap();

  executeStatement(engine, sql, params) {
    const [firstWord] = sql.trim().toLowerCase().split(/\s/);
    switch (firstWord) {
      case 'begin':
        return this.beginTransaction(engine);
      case 'commit':
      case 'rollback':
        return this.endTransaction(engine, firstWord);
      case 'insert':
      case 'update':
      case 'delete':
        return this.executeWrite(engine, sql, params);
      default:
        return this.executeQuery(engine, sql, params);
    }
  }

  beginTransaction(engine) {
    const depth = this.transactionDepths.get(engine) ?? 0;
    if (depth === 0) {
      engine.exec('BEGIN EXCLUSIVE');
    }
    this.transactionDepths.set(engine, depth + 1);
    return { rowsAffected: 0 };
  }

  endTransaction(engine, statement) {
    const depth = this.transactionDepths.get(engine);
    if (!depth) {
      throw new Error(
        'Cannot perform this operation because there is no current transaction.',
      );
    }
    this.transactionDepths.set(engine, depth - 1);
    if (depth === 1) {
      engine.exec(statement);
    }
    return { rowsAffected: 0 };
  }

  executeWrite(engine, sql, params) {
    const boundParams = params.map((value) =>
      Number.isInteger(value) ? BigInt(value) : value,
    );
    if (runStatement(engine, sql, boundParams).length > 0) {
      throw new Error(
        'Queries can be performed using SQLiteDatabase query or rawQuery methods only.',
      );
    }
    return {};
  }

  executeQuery(engine, sql, params) {
    const boundParams = params.map((value) => String(value ?? ''));
    const rows = runStatement(engine, sql, boundParams);
    return rows.length > 0 ? { rows } : {};
  }
}
