import initSqlite, {
  type Database,
  type SAHPoolUtil,
  type Sqlite3Static,
} from '@evolu/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlRow } from '../../src/device/ports';

const TRANSFER_PATH = '/transfer';
const LOCK_TIMEOUT_MS = 5000;

let sqlite: Sqlite3Static;
let pool: SAHPoolUtil;
const connections = new Map<string, Database>();

/**
 * OPFS allows one owner, and after a reload the previous worker may still be
 * it.
 */
function acquireLock(name: string): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(
        name,
        { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) },
        () => new Promise(() => resolve()),
      )
      .catch(() =>
        reject(new Error(`Another tab holds the database "${name}"`)),
      );
  });
}

function setKey(
  database: Database,
  pragma: 'key' | 'rekey',
  key: string,
): void {
  database.exec(
    `PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4; PRAGMA ${pragma} = '${key.replaceAll("'", "''")}'`,
  );
}

function openInPool(path: string, key: string): Database {
  const database = new sqlite.oo1.DB(
    `file:${path}?vfs=multipleciphers-opfs-sahpool`,
    'c',
  );
  setKey(database, 'key', key);
  return database;
}

function runAndClose<Value>(
  database: Database,
  job: (database: Database) => Value,
): Value {
  try {
    return job(database);
  } finally {
    database.close();
  }
}

/**
 * The pool imports only plaintext, so foreign bytes open on the in-memory file
 * system.
 */
function openBytes(bytes: Uint8Array, passphrase: string): Database {
  sqlite.capi.sqlite3_js_posix_create_file(TRANSFER_PATH, bytes);
  const database = new sqlite.oo1.DB(TRANSFER_PATH, 'w');
  setKey(database, 'key', passphrase);
  return database;
}

/** `statements` run on the copy, which is attached as `backup`. */
function decryptBytes(
  bytes: Uint8Array,
  key: string,
  statements: readonly string[] = [],
): Uint8Array {
  runAndClose(openBytes(bytes, key), (database) =>
    setKey(database, 'rekey', ''),
  );
  return runAndClose(new sqlite.oo1.DB(':memory:'), (database) => {
    database.exec(
      [
        `ATTACH '${TRANSFER_PATH}' AS backup`,
        ...statements,
        'VACUUM backup',
      ].join(';'),
    );
    return sqlite.capi.sqlite3_js_db_export(database, 'backup');
  });
}

/**
 * One write, because a private window's OPFS copies a whole file each time it
 * grows.
 */
async function storeInPool(
  plainBytes: Uint8Array,
  path: string,
  key: string,
): Promise<void> {
  await pool.importDb(path, plainBytes);
  runAndClose(openInPool(path, ''), (database) => {
    database.exec('PRAGMA journal_mode = MEMORY');
    setKey(database, 'rekey', key);
  });
}

function getConnection(name: string): Database {
  const connection = connections.get(name);
  if (!connection) {
    throw new Error(`Database name=${name} is not open`);
  }
  return connection;
}

const api = {
  async initialize(namespace: string): Promise<void> {
    await acquireLock(namespace);
    // The plain OPFS file system warns that it needs cross-origin isolation. It
    // is not used.
    Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });
    sqlite = await initSqlite();
    pool = await sqlite.installOpfsSAHPoolVfs({
      directory: `.${namespace}`,
      initialCapacity: 16,
    });
    const cipherApi = sqlite.capi as unknown as {
      sqlite3mc_vfs_create(vfs: string, isDefault: number): void;
    };
    cipherApi.sqlite3mc_vfs_create('opfs-sahpool', 0);
  },

  open(path: string, key: string): void {
    connections.set(path, openInPool(path, key));
  },

  /** Opens an empty database that lives in memory until `persist`. */
  openInMemory(path: string): void {
    connections.set(path, new sqlite.oo1.DB(':memory:'));
  },

  async persist(path: string, key: string): Promise<void> {
    await storeInPool(
      sqlite.capi.sqlite3_js_db_export(getConnection(path)),
      path,
      key,
    );
    api.close(path);
  },

  execute(path: string, text: string, params: readonly string[]): SqlRow[] {
    return getConnection(path).selectObjects(
      text,
      params.length > 0 ? [...params] : undefined,
    );
  },

  close(path: string): void {
    getConnection(path).close();
    connections.delete(path);
  },

  remove(path: string): void {
    pool.unlink(path);
    pool.unlink(`${path}-journal`);
  },

  async exportBytes(
    path: string,
    key: string,
    passphrase: string,
    finalStatements: readonly string[],
  ): Promise<Uint8Array> {
    try {
      const plainBytes = decryptBytes(
        await pool.exportFile(path),
        key,
        finalStatements,
      );
      await storeInPool(plainBytes, TRANSFER_PATH, passphrase);
      return await pool.exportFile(TRANSFER_PATH);
    } finally {
      api.remove(TRANSFER_PATH);
    }
  },

  checkBytes(bytes: Uint8Array, passphrase: string): boolean {
    return runAndClose(
      openBytes(bytes, passphrase),
      (database) => database.selectValue('PRAGMA integrity_check(1)') === 'ok',
    );
  },

  async importBytes(
    bytes: Uint8Array,
    passphrase: string,
    path: string,
    key: string,
  ): Promise<void> {
    await storeInPool(decryptBytes(bytes, passphrase), path, key);
  },
};

export type DatabaseWorkerApi = typeof api;

expose(api);
