import './doubles/nativeModules';
import fs from 'node:fs';
import { NativeModules } from 'react-native';
import { runStatement } from '../../dev/node/sqlcipher';
import { saveSample } from '../../dev/samples/CommandSample';
import { COMMAND_SAMPLES } from '../../dev/samples/commandSamples';
import { PAGED_QUERY_SAMPLES } from '../../dev/samples/pagedQuerySamples';
import { QUERY_SAMPLES } from '../../dev/samples/querySamples';
import { createNativeDatabases } from '../../src/device/native/databases';
import { nativeFiles } from '../../src/device/native/files';
import { createRepo } from '../../src/repo/sqlite/createRepo';
import { SqlExecutor } from '../../src/repo/sqlite/SqlExecutor';
import { createBackup } from '../../src/services/storage/createBackup';
import { LIVE_DATABASE } from '../../src/services/storage/prepareLiveDatabase';
import { VERIFIED_MANAGER } from '../../src/types/staff';
import { createSampleReserve } from '../repo/createSampleReserve';
import { listChangedTables, readTableContents } from '../repo/tableContents';
import { createFileDevice } from '../support/createTestDevice';
import { TestReserve } from '../support/TestReserve';
import { resetSandbox } from './doubles/fileSystemModule';
import { PLATFORMS, selectPlatform } from './doubles/selectPlatform';

const PASSPHRASE = "the herd's 🐘 passphrase";

let reserve;
let samples;

function createDriverDevice() {
  return {
    ...createFileDevice(),
    databases: createNativeDatabases(),
    files: nativeFiles,
  };
}

/** Runs on the engine itself, bypassing the driver. */
function selectRows(text, ...params) {
  const engine = NativeModules.SQLite.engines.get(LIVE_DATABASE);
  return runStatement(engine, text, params);
}

async function createBackupBytes(passphrase) {
  const { path } = await createBackup(
    reserve.services,
    VERIFIED_MANAGER,
    passphrase,
  );
  return fs.readFileSync(path);
}

async function stageBackupBytes(bytes, passphrase) {
  const path = await nativeFiles.createTemporaryPath('backup.db');
  fs.writeFileSync(path, bytes);
  return reserve.services.storage.stageRestore(VERIFIED_MANAGER, {
    path,
    passphrase,
  });
}

async function switchToFreshInstall(platform) {
  await reserve.services.database.close();
  resetSandbox();
  selectPlatform(platform);
  reserve = new TestReserve(createDriverDevice());
  await reserve.services.storage.open();
}

describe.each(PLATFORMS)('through the %s driver', (platform) => {
  beforeEach(async () => {
    selectPlatform(platform);
    ({ reserve, samples } = await createSampleReserve({
      device: createDriverDevice(),
    }));
  });
  afterEach(() => reserve.services.database.close());

  test('every command saves and its alert pass succeeds', async () => {
    for (const sample of Object.values(COMMAND_SAMPLES)) {
      await expect(saveSample(samples, sample)).resolves.toBeDefined();
    }

    expect(reserve.alertPassOutcomes).not.toContainEqual(
      expect.objectContaining({ status: 'failed' }),
    );
  });

  test('every query returns what it returns on the bare engine', async () => {
    const engineRepo = createRepo(
      new SqlExecutor({
        execute: async (text, params) => selectRows(text, ...params),
      }),
    );
    const querySamples = { ...QUERY_SAMPLES, ...PAGED_QUERY_SAMPLES };

    for (const [name, { prepareRead }] of Object.entries(querySamples)) {
      const read = await prepareRead(samples);
      const [actual, expected] = await reserve.runQuery(async (context) => [
        await read(context, { limit: 5 }),
        await read({ ...context, repo: engineRepo }, { limit: 5 }),
      ]);

      expect({ [name]: actual }).toEqual({ [name]: expected });
    }
  });

  test.each([PASSPHRASE, ''])(
    'a backup with the passphrase %j restores on the other platform',
    async (passphrase) => {
      const expectedContents = readTableContents({ selectRows });
      const bytes = await createBackupBytes(passphrase);
      await switchToFreshInstall(platform === 'ios' ? 'android' : 'ios');

      await stageBackupBytes(bytes, passphrase);
      await reserve.services.storage.commitRestore();
      await reserve.services.storage.open();

      // These two tables hold the PIN secrets and the date of the last backup.
      expect(
        listChangedTables(expectedContents, readTableContents({ selectRows })),
      ).toEqual(['reserve', 'metadata']);
    },
  );

  test('a wrong passphrase is refused', async () => {
    const bytes = await createBackupBytes(PASSPHRASE);

    expect(await stageBackupBytes(bytes, 'wrong')).toEqual({
      status: 'invalid',
      problem: 'wrongPassphrase',
    });
  });

  test('an erase leads to first run', async () => {
    await reserve.services.storage.commitErase(VERIFIED_MANAGER);

    expect(await reserve.services.storage.open()).toBe('firstRun');
  });
});
