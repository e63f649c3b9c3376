import './doubles/nativeModules';
import fs from 'node:fs';
import { NativeModules } from 'react-native';
import { createNativeDatabases } from '../../src/device/native/databases';
import { sql } from '../../src/repo/sqlite/sql';
import { runTransaction } from '../../src/repo/sqlite/transaction';
import { getDriverPath } from './doubles/fileSystemModule';
import { PLATFORMS, selectPlatform } from './doubles/selectPlatform';

const KEY = 'ab'.repeat(32);
const WRONG_KEY = 'cd'.repeat(32);

describe.each(PLATFORMS)('on %s', (platform) => {
  let databases;

  async function createNotesDatabase(name = 'notes.db') {
    const connection = await databases.open(name, KEY);
    await connection.execute('CREATE TABLE note (text TEXT NOT NULL)');
    await connection.execute('INSERT INTO note VALUES (?)', ['Tembeli']);
    await connection.close();
  }

  beforeEach(async () => {
    selectPlatform(platform);
    databases = createNativeDatabases();
  });

  test('a fresh install lists no database', async () => {
    expect(await databases.listNames()).toEqual([]);
  });

  describe('an open connection', () => {
    let connection;

    beforeEach(async () => {
      await createNotesDatabase();
      connection = await databases.open('notes.db', KEY);
    });
    afterEach(() => connection.close());

    function fillDiskInTransaction() {
      return runTransaction(connection, async () => {
        await connection.execute('PRAGMA max_page_count = 1');
        await connection.execute('INSERT INTO note VALUES (?)', [
          'x'.repeat(100_000),
        ]);
      });
    }

    test.each([7, -2.5, null, '', '0042', 'Ndovu 🐘'])(
      'keeps the type and value of the parameter %p',
      async (value) => {
        const { text, params } = sql`SELECT ${value} AS value`;

        expect(await connection.execute(text, params)).toEqual([{ value }]);
      },
    );

    test.each([
      '\n  UPDATE note SET text = ?',
      'WITH input AS (SELECT ? AS text) UPDATE note SET text = (SELECT text FROM input)',
    ])('writes with the statement %j', async (statement) => {
      await connection.execute(statement, ['Kibo']);

      expect(await connection.execute('SELECT text FROM note')).toEqual([
        { text: 'Kibo' },
      ]);
    });

    test('rejects a failed statement with an Error', async () => {
      const error = await connection
        .execute('INSERT INTO note VALUES (NULL)')
        .catch((reason) => reason);

      expect(String(error)).toMatch(/^Error: .*NOT NULL constraint failed/);
    });

    test('rolls back the earlier statements of a failed transaction', async () => {
      const transaction = runTransaction(connection, async () => {
        await connection.execute('DELETE FROM note');
        await connection.execute('INSERT INTO note VALUES (NULL)');
      });

      await expect(transaction).rejects.toThrow('NOT NULL');
      expect(await connection.execute('SELECT * FROM note')).toHaveLength(1);
    });

    test('reports a full disk, and not the redundant ROLLBACK after it', async () => {
      const { message } = await fillDiskInTransaction().catch((error) => error);

      expect(message).toMatch('disk is full');
      expect(message).not.toMatch(/rollback/i);
    });

    test('commits the transaction that follows an automatic rollback', async () => {
      await expect(fillDiskInTransaction()).rejects.toThrow();

      await runTransaction(connection, () =>
        connection.execute('DELETE FROM note'),
      );

      await connection.close();
      connection = await databases.open('notes.db', KEY);
      expect(await connection.execute('SELECT * FROM note')).toEqual([]);
    });
  });

  describe('a closed database', () => {
    const readDatabaseFile = () => fs.readFileSync(getDriverPath('notes.db'));

    beforeEach(() => createNotesDatabase());

    test('holds no readable text', () => {
      expect(readDatabaseFile().includes('Tembeli')).toBe(false);
    });

    test('rejects a statement', async () => {
      const connection = await databases.open('notes.db', KEY);
      await connection.close();

      await expect(connection.execute('SELECT 1')).rejects.toThrow('is closed');
    });

    test('rejects a wrong key and keeps its bytes', async () => {
      const expectedBytes = readDatabaseFile();

      await expect(databases.open('notes.db', WRONG_KEY)).rejects.toThrow(
        'Could not open database',
      );
      expect(readDatabaseFile().equals(expectedBytes)).toBe(true);
    });

    test('is never opened by a driver that ignores the key', async () => {
      NativeModules.SQLite.appliesKey = false;
      const openSpy = jest.spyOn(NativeModules.SQLite, 'open');

      await expect(
        createNativeDatabases().open('notes.db', KEY),
      ).rejects.toThrow('without SQLCipher');
      expect(openSpy.mock.calls.map(([{ name }]) => name)).toEqual([
        'cipher-probe.db',
      ]);
    });

    test('is listed without side files or the settings store', async () => {
      fs.writeFileSync(getDriverPath('notes.db-wal'), '');
      fs.writeFileSync(getDriverPath('RKStorage'), '');

      expect(await databases.listNames()).toEqual(['notes.db']);
    });

    test('is removed with its side files', async () => {
      for (const suffix of ['-journal', '-wal', '-shm']) {
        fs.writeFileSync(getDriverPath(`notes.db${suffix}`), '');
      }

      await databases.remove('notes.db');

      expect(fs.readdirSync(getDriverPath())).toEqual([]);
    });

    test('is renamed with its side files', async () => {
      fs.writeFileSync(getDriverPath('notes.db-wal'), '');

      await databases.rename('notes.db', 'old.db');

      expect(fs.readdirSync(getDriverPath())).toEqual(['old.db', 'old.db-wal']);
    });

    test('is not replaced by a rename', async () => {
      await createNotesDatabase('other.db');

      await expect(databases.rename('other.db', 'notes.db')).rejects.toThrow(
        'newName=notes.db is in use',
      );
    });
  });
});
