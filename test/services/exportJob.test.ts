import fs from 'node:fs';
import { createExport } from '../../src/services/export/createExport';
import { JobCancelledError } from '../../src/services/ProgressReporter';
import { deliverFile } from '../../src/services/temporaryFiles';
import { VERIFIED_MANAGER } from '../../src/types/staff';
import { addFedElephant } from '../support/care';
import { TestReserve } from '../support/TestReserve';

let reserve;
let createTemporaryPath;

beforeEach(async () => {
  reserve = await TestReserve.create();
  await addFedElephant(reserve);
  createTemporaryPath = jest.spyOn(reserve.device.files, 'createTemporaryPath');
});

function runExport(control) {
  return createExport(reserve.services, VERIFIED_MANAGER, null, control);
}

async function hasTemporaryFile() {
  return fs.existsSync(await createTemporaryPath.mock.results[0].value);
}

test('reports progress that rises to 1', async () => {
  const fractions = [];

  await runExport({
    onProgress: (fraction) => fractions.push(fraction),
  });

  expect(fractions).toEqual(
    [...fractions].sort((first, second) => first - second),
  );
  expect(fractions.at(-1)).toBe(1);
});

test('leaves no file when cancelled halfway', async () => {
  const controller = new AbortController();
  const onProgress = (fraction) => fraction > 0.5 && controller.abort();

  await expect(
    runExport({ onProgress, signal: controller.signal }),
  ).rejects.toThrow(JobCancelledError);

  expect(await hasTemporaryFile()).toBe(false);
});

test('leaves no file when the storage fills up', async () => {
  reserve.device.files.appendBytes = async (path, bytes) => {
    fs.appendFileSync(path, bytes);
    throw new Error('ENOSPC');
  };

  await expect(runExport()).rejects.toThrow('ENOSPC');

  expect(await hasTemporaryFile()).toBe(false);
});

test('leaves no file when a read fails', async () => {
  const onProgress = () => {
    reserve.device.databases.getFailure = () => new Error('disk I/O error');
  };

  await expect(runExport({ onProgress })).rejects.toThrow('disk I/O error');

  expect(await hasTemporaryFile()).toBe(false);
});

test.each(['share', 'save'])(
  'leaves no file when the %s dialog is dismissed',
  async (method) => {
    await expect(
      deliverFile(reserve.device, await runExport(), method),
    ).rejects.toThrow(JobCancelledError);

    expect(await hasTemporaryFile()).toBe(false);
  },
);
