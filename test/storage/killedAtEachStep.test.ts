import fs from 'node:fs';
import { join } from 'node:path';
import { createBackup } from '../../src/services/storage/createBackup';
import { VERIFIED_MANAGER } from '../../src/types/staff';
import { interceptSteps } from './support/interceptSteps';
import { NEXT_MIGRATIONS } from './support/nextRelease';
import { PASSPHRASE, TestPhone } from './support/TestPhone';

let phone;
let backup;

beforeAll(async () => {
  const otherPhone = await TestPhone.createWithElephants('Kibo', 'Lulu');
  backup = await otherPhone.saveBackup(PASSPHRASE);
});

beforeEach(async () => {
  phone = await TestPhone.createWithElephants('Tembeli');
  await phone.stopApp();
});

/**
 * Runs `job`, and resolves to a copy of the phone for each state that its files
 * passed through.
 */
async function listKilledPhones(job) {
  const copies = [];
  let previousHashes;
  function copyIfChanged() {
    const hashes = phone.listFileHashes().join();
    if (hashes !== previousHashes) {
      previousHashes = hashes;
      copies.push(phone.copyPhone());
    }
  }
  const runningPhone = new TestPhone(
    phone.directory,
    interceptSteps(phone.device, copyIfChanged),
  );
  await job(runningPhone);
  await runningPhone.stopApp();
  copyIfChanged();
  expect(copies.length).toBeGreaterThan(2);
  return copies;
}

async function readAfterStart(copy) {
  const state = await copy.startApp().catch(() => 'recovery');
  await copy.stopApp();
  return {
    state,
    tables: state === 'recovery' ? null : await copy.readTables(),
  };
}

/**
 * Starts each phone, and resolves to the outcomes in order, without adjacent
 * repeats.
 */
async function listOutcomes(copies) {
  const outcomes = [];
  for (const copy of copies) {
    const outcome = await readAfterStart(copy);
    if (JSON.stringify(outcome) !== JSON.stringify(outcomes.at(-1))) {
      outcomes.push(outcome);
    }
  }
  return outcomes.map(({ state, tables }) => [
    state,
    ...(tables?.elephant.map(({ name }) => name) ?? []),
  ]);
}

async function runBackup(runningPhone) {
  await runningPhone.startApp();
  await createBackup(runningPhone.services, VERIFIED_MANAGER, '');
}

async function runRestore(runningPhone) {
  await runningPhone.startApp();
  await runningPhone.restoreBackup(backup);
}

test('a killed backup leaves the data as it was', async () => {
  const copies = await listKilledPhones(runBackup);

  expect(await listOutcomes(copies)).toEqual([['ready', 'Tembeli']]);
});

test('the next start removes the file of a killed backup', async () => {
  for (const copy of await listKilledPhones(runBackup)) {
    await readAfterStart(copy);

    expect(fs.existsSync(join(copy.directory, 'cache'))).toBe(false);
  }
});

test('a killed restore leaves all the old data or all the new', async () => {
  const copies = await listKilledPhones(runRestore);

  expect(await listOutcomes(copies)).toEqual([
    ['ready', 'Tembeli'],
    ['ready', 'Kibo', 'Lulu'],
  ]);
});

test('a killed restore on a new phone leaves first run or all the new data', async () => {
  phone = new TestPhone();

  const copies = await listKilledPhones(runRestore);

  expect(await listOutcomes(copies)).toEqual([
    ['firstRun'],
    ['pinSetup', 'Kibo', 'Lulu'],
  ]);
});

describe('a killed restore from recovery', () => {
  async function runRecovery(runningPhone) {
    const failStartup = () => Promise.reject(new Error('disk I/O error'));
    await expect(
      runningPhone.services.storage.open(failStartup),
    ).rejects.toBeDefined();
    await runningPhone.restoreBackup(backup);
  }

  describe.each([
    ['a missing key', () => phone.device.keystore.removeKey(), ['recovery']],
    [
      'a damaged file',
      () => fs.writeFileSync(phone.databasePath, 'damaged'.repeat(4096)),
      ['recovery'],
    ],
    ['a transient failure', () => {}, ['ready', 'Tembeli']],
  ])('after %s', (_, causeFailure, oldOutcome) => {
    beforeEach(causeFailure);

    test('leaves the old state or all the new data', async () => {
      const copies = await listKilledPhones(runRecovery);

      expect(await listOutcomes(copies)).toEqual([
        oldOutcome,
        ['pinSetup', 'Kibo', 'Lulu'],
      ]);
    });

    test('keeps exactly one copy of the old file', async () => {
      const oldBytes = fs.readFileSync(phone.databasePath);

      for (const copy of await listKilledPhones(runRecovery)) {
        await readAfterStart(copy);

        expect(
          copy.readFiles().filter(({ bytes }) => bytes.equals(oldBytes)),
        ).toHaveLength(1);
      }
    });
  });
});

describe('a killed migration', () => {
  let copies;

  beforeEach(async () => {
    copies = await listKilledPhones(async (runningPhone) => {
      await runningPhone.installRelease(NEXT_MIGRATIONS);
      await runningPhone.startApp();
    });
  });

  test('leaves all the old schema or all the new', async () => {
    const states = new Set();
    for (const copy of copies) {
      states.add(JSON.stringify(await copy.readTables()));
    }

    expect(states.size).toBe(2);
  });

  test('is completed by the next start', async () => {
    const migratedTables = await phone.readTables();

    for (const copy of copies) {
      await copy.installRelease(NEXT_MIGRATIONS);

      expect(await readAfterStart(copy)).toEqual({
        state: 'ready',
        tables: migratedTables,
      });
    }
  });
});

test('a killed erase leaves all the data or none', async () => {
  const copies = await listKilledPhones(async (runningPhone) => {
    await runningPhone.startApp();
    await runningPhone.eraseAllData();
  });

  expect(await listOutcomes(copies)).toEqual([
    ['ready', 'Tembeli'],
    ['firstRun'],
  ]);
});
