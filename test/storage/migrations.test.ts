import { NewerSchemaError } from '../../src/repo/errors';
import { MIGRATIONS } from '../../src/repo/sqlite/migrations';
import { addMedicalRecord } from '../support/records';
import { NEXT_MIGRATIONS } from './support/nextRelease';
import { TestPhone } from './support/TestPhone';

const MIGRATED_TABLES = {
  elephant: [{ name: 'Tembeli', nickname: 'tembeli' }],
  collar: [],
};

let phone;

beforeEach(async () => {
  phone = await TestPhone.createWithElephants('Tembeli');
  const { elephant } = await phone.readTables();
  await addMedicalRecord(phone, { elephantId: elephant[0].id });
});

async function startRelease(migrations) {
  await phone.installRelease(migrations);
  return phone.startApp();
}

test('a later release migrates the database', async () => {
  await startRelease(NEXT_MIGRATIONS);

  expect(await phone.readTables()).toMatchObject(MIGRATED_TABLES);
});

test('a later release migrates a backup of an older schema', async () => {
  const backup = await phone.saveBackup();
  phone = new TestPhone();
  await startRelease(NEXT_MIGRATIONS);

  await phone.restoreBackup(backup);

  expect(await phone.readTables()).toMatchObject(MIGRATED_TABLES);
});

test('a database that was restored and then migrated makes a valid backup', async () => {
  await phone.restoreBackup(await phone.saveBackup());
  await startRelease(NEXT_MIGRATIONS);

  const { status } = await phone.stageBackup(await phone.saveBackup());

  expect(status).toBe('valid');
});

test('an earlier release refuses a newer database and leaves it unchanged', async () => {
  await startRelease(NEXT_MIGRATIONS);
  const hashes = phone.listFileHashes();

  await expect(startRelease(MIGRATIONS)).rejects.toThrow(NewerSchemaError);

  expect(phone.listFileHashes()).toEqual(hashes);
});

test.each([
  ['fails', 'DROP TABLE missing', 'no such table'],
  ['orphans a row', 'DELETE FROM elephant', 'violates a foreign key'],
])('a migration that %s changes nothing', async (_, statement, message) => {
  const tables = await phone.readTables();

  await expect(
    startRelease([...MIGRATIONS, [...NEXT_MIGRATIONS.at(-1), statement]]),
  ).rejects.toHaveProperty('message', expect.stringContaining(message));

  expect(await phone.readTables()).toEqual(tables);
});

test('a migration that rebuilds a table keeps the rows that reference it', async () => {
  await startRelease([
    ...MIGRATIONS,
    [
      'CREATE TABLE rebuilt (id TEXT PRIMARY KEY, name TEXT NOT NULL) STRICT',
      'INSERT INTO rebuilt SELECT id, name FROM elephant',
      'DROP TABLE elephant',
      'ALTER TABLE rebuilt RENAME TO elephant',
    ],
  ]);

  expect((await phone.readTables()).medicalRecord).toHaveLength(1);
});
