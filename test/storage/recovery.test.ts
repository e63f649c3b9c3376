import fs from 'node:fs';
import { join } from 'node:path';
import { LOCKED_MANAGER } from '../support/TestReserve';
import { PAGE_SIZE } from './support/backupFiles';
import { TestPhone } from './support/TestPhone';

let phone;
let backup;

beforeAll(async () => {
  backup = await (await TestPhone.createWithElephants('Kibo')).saveBackup();
});

beforeEach(async () => {
  phone = await TestPhone.createWithElephants('Tembeli');
  await phone.stopApp();
});

function overwriteDatabase(text = 'damaged') {
  fs.writeFileSync(phone.databasePath, text.repeat(PAGE_SIZE));
}

function expectStartToFail() {
  return expect(phone.startApp()).rejects.toHaveProperty('message');
}

describe.each([
  ['a missing key', () => phone.device.keystore.removeKey()],
  ['a wrong key', () => phone.device.keystore.writeKey('f'.repeat(64))],
  ['an overwritten file', () => overwriteDatabase()],
  [
    'a truncated file',
    () => fs.truncateSync(phone.databasePath, 2 * PAGE_SIZE),
  ],
  ['a missing file', () => fs.rmSync(phone.databasePath)],
  [
    'a missing file and key',
    () => {
      fs.rmSync(phone.databasePath);
      return phone.device.keystore.removeKey();
    },
  ],
])('with %s', (_, causeFailure) => {
  beforeEach(causeFailure);

  test('a start and a retry both fail, and change no file or key', async () => {
    const hashes = phone.listFileHashes();

    await expectStartToFail();
    await expectStartToFail();

    expect(phone.listFileHashes()).toEqual(hashes);
  });

  test('a backup can be restored without the PIN', async () => {
    await expectStartToFail();

    await phone.services.storage.stageRestore(LOCKED_MANAGER, backup);
    await phone.services.storage.commitRestore();

    expect(await phone.startApp()).toBe('pinSetup');
    expect(await phone.listElephantNames()).toEqual(['Kibo']);
  });
});

test('an emptied file leads to first run neither at the start nor on a retry', async () => {
  fs.truncateSync(phone.databasePath);

  await expect(phone.startApp()).rejects.toThrow('holds no reserve');
  await expect(phone.startApp()).rejects.toThrow('holds no reserve');
});

test('a retry opens the data once a failing keystore answers', async () => {
  jest
    .spyOn(phone.device.keystore, 'readKey')
    .mockRejectedValueOnce(new Error('Keystore unavailable'));
  await expect(phone.startApp()).rejects.toThrow('Keystore unavailable');

  expect(await phone.startApp()).toBe('ready');
  expect(await phone.listElephantNames()).toEqual(['Tembeli']);
});

test('a keystore that drops the new key gets no database', async () => {
  const newPhone = new TestPhone();
  jest.spyOn(newPhone.device.keystore, 'writeKey').mockResolvedValue();

  await expect(newPhone.startApp()).rejects.toThrow('did not return the key');

  expect(await newPhone.device.databases.listNames()).toEqual([]);
});

test('a key that outlived an uninstall leads to first run', async () => {
  const newPhone = new TestPhone();
  await newPhone.device.keystore.writeKey('a'.repeat(64));

  expect(await newPhone.startApp()).toBe('firstRun');
});

test('lost settings do not hide the data', async () => {
  await phone.device.settings.clear();

  expect(await phone.startApp()).toBe('ready');
});

test('a file that was set aside still opens with the same key', async () => {
  const failStartup = () => Promise.reject(new Error('disk I/O error'));
  await expect(phone.services.storage.open(failStartup)).rejects.toThrow();

  await phone.restoreBackup(backup);

  expect(await phone.listElephantNames('set-aside-1.db')).toEqual(['Tembeli']);
});

test('a second recovery keeps the file of the first', async () => {
  for (const text of ['1', '2']) {
    await phone.stopApp();
    overwriteDatabase(text);
    await expectStartToFail();
    await phone.restoreBackup(backup);
  }

  const firstCharacters = ['set-aside-1.db', 'set-aside-2.db'].map(
    (name) =>
      fs.readFileSync(join(phone.directory, 'databases', name), 'utf8')[0],
  );
  expect(firstCharacters).toEqual(['1', '2']);
});
