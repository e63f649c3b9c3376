import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createNodeDevice } from '../../dev/node/createNodeDevice';
import { ManualClock } from '../../dev/node/ManualClock';
import { toInstant } from '../../src/utils/dates';
import { InMemoryDatabases } from './InMemoryDatabases';

/** A Monday. Tests start at 06:00 local time on it. */
export const START_DATE = '2027-01-04';

const directories = [];

afterAll(() =>
  directories.forEach((path) =>
    fs.rmSync(path, { recursive: true, force: true }),
  ),
);

export function createTemporaryDirectory() {
  const path = fs.mkdtempSync(join(tmpdir(), 'tuskline-'));
  directories.push(path);
  return path;
}

/** A device whose databases are encrypted files in `directory`. */
export function createFileDevice(directory = createTemporaryDirectory()) {
  return createNodeDevice(
    directory,
    new ManualClock(toInstant(START_DATE, '06:00')),
  );
}

export function createInMemoryDevice() {
  return { ...createFileDevice(), databases: new InMemoryDatabases() };
}
