import fs from 'node:fs';
import { COMMAND_SAMPLES } from '../../dev/samples/commandSamples';
import { SAMPLE_ANSWERS } from '../../dev/samples/SampleReserve';
import { describeError } from '../../src/services/describeError';
import { VERIFIED_MANAGER } from '../../src/types/staff';
import { createSampleReserve } from '../repo/createSampleReserve';
import { addElephant } from '../support/records';
import { interceptSteps } from './support/interceptSteps';
import { TestPhone } from './support/TestPhone';

const IO_ERROR = new Error('disk I/O error');

let onStep = () => {};

afterEach(() => {
  onStep = () => {};
});

function interceptDevice({ device }) {
  return interceptSteps(device, (...args) => onStep(...args));
}

describe('a failure of each statement in turn', () => {
  let phone;
  let reserve;
  let samples;

  beforeAll(async () => {
    phone = new TestPhone();
    ({ reserve, samples } = await createSampleReserve({
      device: interceptDevice(phone),
    }));
  });

  /**
   * Resolves to the result, and to the statements before the one that failed.
   */
  async function runWithFailure(command, input, failureIndex) {
    const statements = [];
    onStep = (text) => {
      statements.push(text);
      if (statements.length === failureIndex + 1) {
        throw IO_ERROR;
      }
    };
    const result = await reserve.runCommand(command, input, {
      actor: VERIFIED_MANAGER,
      answers: SAMPLE_ANSWERS,
    });
    return { result, statements: statements.slice(0, failureIndex) };
  }

  test.each(Object.entries(COMMAND_SAMPLES))(
    'is reported by %s and changes nothing, up to its commit',
    async (_, { command, prepareInput }) => {
      const input = await prepareInput(samples);
      const bytes = fs.readFileSync(phone.databasePath);

      let attempt = await runWithFailure(command, input, 0);
      for (let index = 1; !attempt.statements.includes('COMMIT'); index += 1) {
        expect(attempt.result).toEqual({ status: 'failed', error: IO_ERROR });
        expect(fs.readFileSync(phone.databasePath).equals(bytes)).toBe(true);
        expect(fs.existsSync(`${phone.databasePath}-journal`)).toBe(false);
        attempt = await runWithFailure(command, input, index);
      }

      expect(attempt.result.status).toBe('saved');
    },
  );
});

describe('on a full disk', () => {
  let phone;
  let backup;

  const saveLongRecord = () =>
    addElephant(phone, { name: 'Kibo', notes: 'x'.repeat(10_000) });

  /** SQLite raises a `pageCount` below the file's size to that size. */
  function limitPageCount(statementPattern, schema, pageCount) {
    onStep = (text, connection) => {
      if (statementPattern.test(text)) {
        connection.engine.exec(
          `PRAGMA ${schema}.max_page_count = ${pageCount}`,
        );
      }
    };
  }

  beforeEach(async () => {
    const original = await TestPhone.createWithElephants('Tembeli');
    backup = await original.saveBackup();
    await original.stopApp();
    phone = new TestPhone(original.directory, interceptDevice(original));
    await phone.startApp();
  });

  describe.each([
    ['a save', /^BEGIN/, 'main', saveLongRecord],
    ['a backup', /sqlcipher_export/, 'backup', () => phone.saveBackup()],
    [
      'a restore',
      /sqlcipher_export/,
      'main',
      () => phone.restoreBackup(backup),
    ],
  ])('%s', (_, statementPattern, schema, runAction) => {
    beforeEach(() => limitPageCount(statementPattern, schema, 20));

    test('tells the user and changes no file', async () => {
      const hashes = phone.listFileHashes();

      const message = await runAction().catch(describeError);

      expect(message).toMatch('storage is full');
      expect(phone.listFileHashes()).toEqual(hashes);
    });

    test('succeeds once there is space', async () => {
      await expect(runAction()).rejects.toBeDefined();

      limitPageCount(statementPattern, schema, 100_000);

      await expect(runAction()).resolves.toBeDefined();
    });
  });
});
