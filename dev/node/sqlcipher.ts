import { Database } from '@signalapp/sqlcipher';
import type { SqlConnection, SqlRow } from '../../src/device/ports';
import { toRawKey } from '../../src/device/sqlcipherFiles';

/** Prepares each statement anew, as the phone's driver does. */
export function runStatement(
  engine: Database,
  text: string,
  params: readonly string[] = [],
): SqlRow[] {
  const statement = engine.prepare(text);
  try {
    return statement.all(params);
  } finally {
    statement.close();
  }
}

export function openEngine(path: string, key: string): Database {
  const engine = new Database(path);
  engine.exec(`PRAGMA key = "${toRawKey(key)}"`);
  // This build's defaults differ from the phone's.
  engine.exec('PRAGMA foreign_keys = OFF; PRAGMA cipher_log_level = NONE');
  return engine;
}

interface EngineConnection extends SqlConnection {
  engine: Database;
}

export function toConnection(engine: Database): EngineConnection {
  return {
    engine,
    execute: async (text, params) => runStatement(engine, text, params),
    close: async () => engine.close(),
  };
}
