import { openEngine, runStatement } from '../../dev/node/sqlcipher';
import { createFileTransfers } from '../../src/device/sqlcipherFiles';

/**
 * Real SQLCipher in memory. The app's own `Repo` on top of it is the in-memory
 * `Repo`.
 */
export class InMemoryDatabases {
  /**
   * The switch that makes a statement throw: return the error, or undefined.
   */
  getFailure = (_text) => undefined;
  /** The text of every statement run so far. */
  statements = [];
  engines = new Map();

  constructor() {
    Object.assign(this, createFileTransfers(this));
  }

  async listNames() {
    return [...this.engines.keys()];
  }

  /** `close` keeps the data, so that a test can restart the app. */
  async open(name, key) {
    const engine = this.engines.get(name) ?? openEngine(':memory:', key);
    this.engines.set(name, engine);
    const execute = async (text, params = []) => {
      this.statements.push(text);
      const failure = this.getFailure(text);
      if (failure) {
        throw failure;
      }
      // Android's driver binds a query's numbers as text and its nulls as ''.
      return runStatement(
        engine,
        text,
        params.map((value) => String(value ?? '')),
      );
    };
    return { execute, close: async () => {} };
  }

  async remove(name) {
    this.engines.get(name)?.close();
    this.engines.delete(name);
  }

  async rename(name, newName) {
    this.engines.set(newName, this.engines.get(name));
    this.engines.delete(name);
  }
}
