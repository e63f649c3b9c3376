import fs from 'node:fs';
import { JobCancelledError } from '../../src/services/ProgressReporter';
import {
  changePin,
  createRecoveryCode,
  setInitialPin,
} from '../../src/services/reserve/commands';
import { searchRecords } from '../../src/services/reserve/queries';
import { createBackup } from '../../src/services/storage/createBackup';
import { deliverFile } from '../../src/services/temporaryFiles';
import { VERIFIED_MANAGER } from '../../src/types/staff';
import { createSampleReserve } from '../repo/createSampleReserve';
import { addElephant, addIncident } from '../support/records';
import { addPhoto } from './support/addPhoto';
import { PASSPHRASE, TestPhone } from './support/TestPhone';

const NEW_PIN = { pin: '9876', repeatedPin: '9876' };

describe('after the phone is lost', () => {
  let lostPhone;
  let backup;
  let newPhone;

  beforeAll(async () => {
    lostPhone = new TestPhone();
    const { reserve } = await createSampleReserve({ device: lostPhone.device });
    await reserve.services.database.close();
    await lostPhone.startApp();
    for (let index = 0; index < 25; index += 1) {
      await addElephant(lostPhone, { photoUris: [await addPhoto(lostPhone)] });
      await addIncident(lostPhone, {
        description: 'Quagmire 🐘',
        photoUris: [await addPhoto(lostPhone)],
      });
    }
    backup = await lostPhone.saveBackup(PASSPHRASE);
  });

  beforeEach(async () => {
    newPhone = new TestPhone();
    await newPhone.startApp();
  });

  test('a new phone gets every row and photo, and no secret or draft', async () => {
    const tables = await lostPhone.readTables();

    await newPhone.restoreBackup(backup);

    expect(tables.photo.length).toBeGreaterThanOrEqual(50);
    expect(await newPhone.readTables()).toEqual({
      ...tables,
      draft: [],
      reserve: [
        {
          ...tables.reserve[0],
          pinHash: '',
          pinSalt: '',
          recoveryHash: '',
          recoverySalt: '',
        },
      ],
      metadata: [
        {
          ...tables.metadata[0],
          lastBackupAt: lostPhone.clock.getNow(),
          changesSinceBackup: 0,
        },
      ],
    });
  });

  test('the preview gives the name, the date and the counts', async () => {
    const tables = await lostPhone.readTables();

    const { summary } = await newPhone.stageBackup(backup);

    expect(summary).toMatchObject({
      reserveName: tables.reserve[0].name,
      createdAt: lostPhone.clock.getNow(),
      elephantCount: tables.elephant.length,
      feedingCount: tables.feedingLog.length,
      photoCount: tables.photo.length,
    });
  });

  test('the new phone asks for a PIN until one is set', async () => {
    expect(await newPhone.restoreBackup(backup)).toBe('pinSetup');

    await newPhone.saveCommand(setInitialPin, NEW_PIN);

    expect(await newPhone.startApp()).toBe('ready');
  });

  test('search finds both restored and later records', async () => {
    await newPhone.restoreBackup(backup);
    await addIncident(newPhone, { description: 'Quagmire' });

    expect(
      await newPhone.runQuery(searchRecords, 'quagmire', 'incident'),
    ).toHaveLength(26);
  });
});

describe('on the same phone', () => {
  let phone;

  beforeEach(async () => {
    phone = await TestPhone.createWithElephants('Tembeli');
  });

  test('a restore keeps the current PIN and recovery code', async () => {
    const backup = await phone.saveBackup();
    await phone.saveCommand(changePin, NEW_PIN, { actor: VERIFIED_MANAGER });
    const code = await phone.saveCommand(
      createRecoveryCode,
      {},
      { actor: VERIFIED_MANAGER },
    );

    await phone.restoreBackup(backup);

    const { pinGate } = phone.services;
    expect(await pinGate.checkPin(NEW_PIN.pin)).toEqual({ status: 'accepted' });
    expect(await pinGate.checkRecoveryCode(code)).toEqual({
      status: 'accepted',
    });
  });

  test('a backup that is previewed but not confirmed changes nothing', async () => {
    const backup = await phone.saveBackup();
    await addElephant(phone, { name: 'Kibo' });
    const hashes = phone.listFileHashes();

    await phone.stageBackup(backup);
    await phone.startApp();

    expect(phone.listFileHashes()).toEqual(hashes);
  });

  test('a confirmed restore takes on no side file of an earlier, killed one', async () => {
    const sideFilePath = phone.databasePath.replace(
      'reserve.db',
      'replacement.db-wal',
    );
    fs.writeFileSync(sideFilePath, 'stale');

    await phone.stageBackup(await phone.saveBackup());
    await phone.services.storage.commitRestore();

    expect(fs.existsSync(sideFilePath)).toBe(false);
  });

  test('a passphrase opens its backup however its accents were composed', async () => {
    const { path } = await phone.saveBackup("l'éléphant".normalize('NFC'));

    const inspection = await phone.stageBackup({
      path,
      passphrase: "l'éléphant".normalize('NFD'),
    });

    expect(inspection.status).toBe('valid');
  });

  test.each(['share', 'save'])(
    'a dismissed %s dialog leaves no backup',
    async (method) => {
      const hashes = phone.listFileHashes();
      const file = await createBackup(phone.services, VERIFIED_MANAGER, '');

      await expect(deliverFile(phone.device, file, method)).rejects.toThrow(
        JobCancelledError,
      );

      expect(phone.listFileHashes()).toEqual(hashes);
    },
  );

  test('a restore cancelled after its copy leaves no staged file', async () => {
    const backup = await phone.saveBackup();
    const hashes = phone.listFileHashes();
    const signal = { aborted: false };
    const onProgress = (fraction) => (signal.aborted = fraction > 0.5);

    await expect(
      phone.services.storage.stageRestore(VERIFIED_MANAGER, backup, {
        signal,
        onProgress,
      }),
    ).rejects.toThrow(JobCancelledError);

    expect(phone.listFileHashes()).toEqual(hashes);
  });
});
