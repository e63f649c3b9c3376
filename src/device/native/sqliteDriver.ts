import SQLite, {
  type ResultSet,
  type SQLiteDatabase,
} from 'react-native-sqlite-storage';
import type { SqlConnection } from '../ports';
import { toRawKey } from '../sqlcipherFiles';

// The published types give these callbacks a transaction argument that they do
// not receive.
declare module 'react-native-sqlite-storage' {
  interface SQLiteDatabase {
    executeSql(
      statement: string,
      params: readonly string[],
      onSuccess: (result: ResultSet) => void,
      onError: (error: SQLError) => void,
    ): void;
  }
}

function toConnection(database: SQLiteDatabase): SqlConnection {
  let isClosed = false;
  return {
    execute: (text, params = []) =>
      new Promise((resolve, reject) => {
        // The driver would queue the statement for the next database of this
        // name.
        if (isClosed) {
          throw new Error(`The connection to ${database.dbname} is closed`);
        }
        database.executeSql(
          text,
          params,
          ({ rows }: ResultSet) => resolve(rows.raw()),
          // The driver's errors are plain objects.
          ({ message }) => reject(new Error(message)),
        );
      }),
    close: () =>
      new Promise((resolve, reject) => {
        isClosed = true;
        database.close(resolve, () =>
          reject(new Error(`Could not close ${database.dbname}`)),
        );
      }),
  };
}

/**
 * Uses the driver's callbacks. In its promise mode `openDatabase` resolves
 * before the file is open, and after a failed open the first statement never
 * settles.
 */
export function openConnection(
  name: string,
  key: string,
): Promise<SqlConnection> {
  return new Promise((resolve, reject) => {
    const database: SQLiteDatabase = SQLite.openDatabase(
      { name, key: toRawKey(key), location: 'default' },
      () => resolve(toConnection(database)),
      reject,
    );
  });
}
