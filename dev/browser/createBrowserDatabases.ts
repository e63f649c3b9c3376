import { wrap } from 'comlink';
import type {
  DatabasePort,
  FilePort,
  SqlConnection,
} from '../../src/device/ports';
import { rejectUnlessUnreadable } from '../../src/device/sqlcipherFiles';
import { createId } from '../../src/utils/ids';
import type { DatabaseWorkerApi } from './databaseWorker';

interface BrowserConnection extends SqlConnection {
  path: string;
  rawKey: string;
}

/**
 * This engine would take SQLCipher's `x'…'` form for a passphrase, and derive a
 * key from it.
 */
function toRawKey(hexKey: string): string {
  return `raw:${hexKey}`;
}

export interface BrowserDatabases extends DatabasePort {
  /**
   * For bulk loading: a new database that is written to storage only when it
   * closes.
   */
  openBuffered: DatabasePort['open'];
}

/** SQLite in a worker on OPFS, in SQLCipher's file format. */
export function createBrowserDatabases(
  namespace: string,
  files: FilePort,
): BrowserDatabases {
  const worker = wrap<DatabaseWorkerApi>(
    new Worker(new URL('./databaseWorker.ts', import.meta.url), {
      type: 'module',
    }),
  );
  const initialized = worker.initialize(namespace);

  // The OPFS pool cannot rename, so names map to fixed paths in localStorage.
  const storageKey = `${namespace}/databases`;
  const readPaths = (): Record<string, string> =>
    JSON.parse(localStorage.getItem(storageKey) ?? '{}');

  function updatePaths(changes: Record<string, string | undefined>): void {
    localStorage.setItem(
      storageKey,
      JSON.stringify({ ...readPaths(), ...changes }),
    );
  }

  async function resolvePath(name: string): Promise<string> {
    await initialized;
    const path = readPaths()[name] ?? `/${createId()}`;
    updatePaths({ [name]: path });
    return path;
  }

  return {
    listNames: async () => Object.keys(readPaths()),

    async open(name, key): Promise<BrowserConnection> {
      const path = await resolvePath(name);
      const rawKey = toRawKey(key);
      await worker.open(path, rawKey);
      return {
        path,
        rawKey,
        execute: (text, params = []) => worker.execute(path, text, params),
        close: () => worker.close(path),
      };
    },

    async openBuffered(name, key) {
      const path = await resolvePath(name);
      await worker.openInMemory(path);
      // SQLCipher's page size.
      await worker.execute(path, 'PRAGMA page_size = 4096', []);
      return {
        execute: (text, params = []) => worker.execute(path, text, params),
        close: () => worker.persist(path, toRawKey(key)),
      };
    },

    async remove(name) {
      await worker.remove(await resolvePath(name));
      updatePaths({ [name]: undefined });
    },

    rename: async (name, newName) =>
      updatePaths({ [name]: undefined, [newName]: readPaths()[name] }),

    async exportToFile(source, file, finalStatements) {
      const { path, rawKey } = source as BrowserConnection;
      await files.appendBytes(
        file.path,
        await worker.exportBytes(
          path,
          rawKey,
          file.passphrase,
          finalStatements,
        ),
      );
    },

    checkFileIntegrity: async ({ path, passphrase }) =>
      worker
        .checkBytes(await files.readBytes(path), passphrase)
        .catch(rejectUnlessUnreadable),

    importFromFile: async ({ path, passphrase }, name, key) =>
      worker.importBytes(
        await files.readBytes(path),
        passphrase,
        await resolvePath(name),
        toRawKey(key),
      ),
  };
}
