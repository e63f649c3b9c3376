import fs from 'node:fs';
import { createExport } from '../../src/services/export/createExport';
import { VERIFIED_MANAGER } from '../../src/types/staff';
import { addPhoto } from './support/addPhoto';
import { PASSPHRASE, TestPhone } from './support/TestPhone';

let phone;

beforeEach(async () => {
  phone = await TestPhone.createWithElephants('Tembeli');
});

test('erase leaves the database of a fresh install', async () => {
  const newPhone = new TestPhone();
  await newPhone.startApp();
  await addPhoto(phone);

  expect(await phone.eraseAllData()).toBe('firstRun');

  expect(await phone.readTables()).toEqual(await newPhone.readTables());
});

test('erase removes set-aside and side files, exports and settings', async () => {
  for (const name of [
    'set-aside-1.db',
    'set-aside-1.db-wal',
    'reserve.db-shm',
  ]) {
    fs.writeFileSync(phone.databasePath.replace('reserve.db', name), 'data');
  }
  await phone.stageBackup(await phone.saveBackup());
  await createExport(phone.services, VERIFIED_MANAGER, null);
  await phone.services.pinGate.checkPin('1111');

  await phone.eraseAllData();

  expect(phone.readFiles().map(({ path }) => path)).toEqual([
    'databases/reserve.db',
    'keystore.json',
  ]);
});

test('erase replaces the key', async () => {
  const oldKey = await phone.device.keystore.readKey();

  await phone.eraseAllData();

  expect(await phone.device.keystore.readKey()).not.toBe(oldKey);
});

test('a backup from before an erase can be restored', async () => {
  const backup = await phone.saveBackup(PASSPHRASE);
  await phone.eraseAllData();

  await phone.restoreBackup(backup);

  expect(await phone.listElephantNames()).toEqual(['Tembeli']);
});
