import fs from 'node:fs';
import JSZip from 'jszip';
import { createExport } from '../../src/services/export/createExport';
import {
  changePin,
  createRecoveryCode,
} from '../../src/services/reserve/commands';
import { createBackup } from '../../src/services/storage/createBackup';
import { VERIFIED_MANAGER } from '../../src/types/staff';
import { addElephant } from '../support/records';
import { addPhoto } from './support/addPhoto';
import { interceptSteps } from './support/interceptSteps';
import { PASSPHRASE, TestPhone } from './support/TestPhone';

const NAME_PATTERN = /tembeli|marula bend/i;

let phone;

beforeEach(async () => {
  phone = await TestPhone.createWithElephants('Tembeli');
});

test.each([
  ['DELETE', 'databases/reserve.db-journal'],
  ['WAL', 'databases/reserve.db-wal'],
])(
  'with journal_mode=%s no file holds a name at any step of a save, backup or restore',
  async (journalMode, sideFilePath) => {
    const scannedPaths = new Set();
    const readablePaths = new Set();
    let liveConnection;
    function scanFiles(_, connection) {
      liveConnection ??= connection;
      for (const { path, bytes } of phone.readFiles()) {
        scannedPaths.add(path);
        if (NAME_PATTERN.test(path + bytes.toString('latin1'))) {
          readablePaths.add(path);
        }
      }
    }
    await phone.stopApp();
    phone = new TestPhone(
      phone.directory,
      interceptSteps(phone.device, scanFiles),
    );
    await phone.startApp();
    await liveConnection.execute(`PRAGMA journal_mode = ${journalMode}`);

    await addElephant(phone, { name: 'Tembeli II' });
    const { path } = await createBackup(
      phone.services,
      VERIFIED_MANAGER,
      PASSPHRASE,
    );
    await phone.restoreBackup({ path, passphrase: PASSPHRASE });

    expect([...scannedPaths]).toEqual(
      expect.arrayContaining([
        sideFilePath,
        'settings.json',
        'databases/staged.db',
        expect.stringContaining('tuskline-backup'),
      ]),
    );
    expect([...readablePaths]).toEqual([]);
  },
);

test('a backup without a passphrase is readable', async () => {
  const { path } = await phone.saveBackup();

  expect(NAME_PATTERN.test(fs.readFileSync(path, 'latin1'))).toBe(true);
});

test('no byte of a backup holds a draft or its photo', async () => {
  await addPhoto(phone);
  const { draft, photo } = await phone.readTables();

  const bytes = fs.readFileSync((await phone.saveBackup()).path);

  const fragments = [draft[0].title, ...photo[0].dataUri.match(/.{500}/g)];
  expect(fragments.filter((fragment) => bytes.includes(fragment))).toEqual([]);
});

describe('the key and the current and earlier PIN secrets', () => {
  let secrets;

  beforeEach(async () => {
    const options = { actor: VERIFIED_MANAGER };
    secrets = [await phone.device.keystore.readKey()];
    for (const pin of ['1357', '246801']) {
      await phone.saveCommand(changePin, { pin, repeatedPin: pin }, options);
      const code = await phone.saveCommand(createRecoveryCode, {}, options);
      const [{ pinHash, pinSalt, recoveryHash, recoverySalt }] = (
        await phone.readTables()
      ).reserve;
      secrets.push(code, pinHash, pinSalt, recoveryHash, recoverySalt);
    }
  });

  test('are in no byte of an unencrypted backup, free space included', async () => {
    const bytes = fs.readFileSync((await phone.saveBackup()).path);

    expect(secrets.filter((secret) => bytes.includes(secret))).toEqual([]);
  });

  test('are in no file of an export', async () => {
    const { path } = await createExport(phone.services, VERIFIED_MANAGER, null);

    const { files } = await JSZip.loadAsync(fs.readFileSync(path));
    const text = (
      await Promise.all(
        Object.values(files).map((file) => file.async('string')),
      )
    ).join();
    expect(text).toContain('Marula Bend');
    expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
  });
});
