import fs from 'node:fs';
import { MIGRATIONS } from '../../src/repo/sqlite/migrations';
import { addItem } from '../support/records';
import {
  alterBackup,
  flipByte,
  PAGE_SIZE,
  writeBackupFile,
} from './support/backupFiles';
import { PASSPHRASE, TestPhone } from './support/TestPhone';

/** SQLCipher's raw key form, which spares a loop the key derivation. */
const RAW_PASSPHRASE = `x'${'ab'.repeat(32)}'`;

let source;
let plain;
let encrypted;
let phone;

beforeAll(async () => {
  source = await TestPhone.createWithElephants('Kibo');
  await addItem(source);
  plain = await source.saveBackup();
  encrypted = await source.saveBackup(PASSPHRASE);
  phone = await TestPhone.createWithElephants('Tembeli');
});

function truncateBackup({ path, passphrase }, byteCount) {
  return writeBackupFile(
    fs.readFileSync(path).subarray(0, -byteCount),
    passphrase,
  );
}

function writePhoto(size) {
  return writeBackupFile(
    Buffer.alloc(size, 'ffd8ffe000104a464946', 'hex'),
    PASSPHRASE,
  );
}

test.each([
  ['an empty file', 'notDatabase', () => writeBackupFile('')],
  [
    'a file cut inside a page',
    'notDatabase',
    () => truncateBackup(encrypted, 100),
  ],
  [
    'an encrypted file cut at a page',
    'wrongPassphrase',
    () => truncateBackup(encrypted, PAGE_SIZE),
  ],
  [
    'an unencrypted file cut at a page',
    'damaged',
    () => truncateBackup(plain, PAGE_SIZE),
  ],
  ['a photo', 'notDatabase', () => writePhoto(50_001)],
  [
    'a photo of whole pages',
    'wrongPassphrase',
    () => writePhoto(8 * PAGE_SIZE),
  ],
  [
    "another app's database",
    'otherApp',
    () =>
      alterBackup(
        writeBackupFile(''),
        'CREATE TABLE note (body); PRAGMA user_version = 1',
      ),
  ],
  [
    'a newer schema',
    'newerSchema',
    () => alterBackup(plain, `PRAGMA user_version = ${MIGRATIONS.length + 1}`),
  ],
  ['a missing table', 'altered', () => alterBackup(plain, 'DROP TABLE shift')],
  [
    'a missing index',
    'altered',
    () => alterBackup(plain, 'DROP INDEX alert_by_ref'),
  ],
  [
    'an added trigger',
    'altered',
    () =>
      alterBackup(
        plain,
        'CREATE TRIGGER extra AFTER UPDATE ON reserve BEGIN DELETE FROM elephant; END',
      ),
  ],
  [
    'an added view',
    'altered',
    () => alterBackup(plain, 'CREATE VIEW extra AS SELECT 1'),
  ],
  [
    'a broken foreign key',
    'damaged',
    () => alterBackup(plain, 'DELETE FROM inventoryItem'),
  ],
  [
    'a violated constraint',
    'damaged',
    () =>
      alterBackup(
        plain,
        'PRAGMA ignore_check_constraints = ON; UPDATE inventoryItem SET qty = -1',
      ),
  ],
  [
    'a file without a reserve',
    'damaged',
    () => alterBackup(plain, 'DELETE FROM reserve'),
  ],
  [
    'a wrong passphrase',
    'wrongPassphrase',
    () => ({ ...encrypted, passphrase: 'another passphrase' }),
  ],
  [
    'no passphrase',
    'wrongPassphrase',
    () => ({ ...encrypted, passphrase: '' }),
  ],
  [
    "a copy of a phone's own file",
    'wrongPassphrase',
    () => writeBackupFile(fs.readFileSync(source.databasePath), PASSPHRASE),
  ],
])(
  '%s is refused as %s and changes nothing',
  async (_, problem, createFile) => {
    const hashes = phone.listFileHashes();

    const inspection = await phone.stageBackup(createFile());

    expect(inspection).toEqual({ status: 'invalid', problem });
    expect(phone.listFileHashes()).toEqual(hashes);
  },
);

/**
 * Flips one byte of each page in turn, and resolves to the offsets that were
 * not refused.
 */
async function listAcceptedOffsets(file, getOffsetInPage) {
  const pageCount = fs.statSync(file.path).size / PAGE_SIZE;
  const acceptedOffsets = [];
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const offset = pageIndex * PAGE_SIZE + getOffsetInPage(pageIndex);
    const { status } = await phone.stageBackup(flipByte(file, offset));
    if (status !== 'invalid') {
      acceptedOffsets.push(offset);
    }
  }
  return acceptedOffsets;
}

test('a flipped byte in any page of an encrypted backup is refused', async () => {
  const file = await source.saveBackup(RAW_PASSPHRASE);
  expect((await phone.stageBackup(file)).status).toBe('valid');

  expect(
    await listAcceptedOffsets(
      file,
      (pageIndex) => (pageIndex * 397) % PAGE_SIZE,
    ),
  ).toEqual([]);
});

test('a flipped byte in any page header of an unencrypted backup is refused', async () => {
  expect(await listAcceptedOffsets(plain, () => 0)).toEqual([]);
});

test.each([
  'fts5(',
  'unicode61',
  'NOCASE',
  'STRICT',
  'REFERENCES',
  'content_rowid',
  'AFTER INSERT',
])(
  'a flipped byte in the schema text %s of an unencrypted backup is refused',
  async (text) => {
    const offset = fs.readFileSync(plain.path).lastIndexOf(text);

    const { status } = await phone.stageBackup(flipByte(plain, offset));

    expect(status).toBe('invalid');
  },
);

test('a refused file withdraws the valid one before it', async () => {
  await phone.stageBackup(plain);
  await phone.stageBackup(writeBackupFile(''));

  await expect(phone.services.storage.commitRestore()).rejects.toThrow(
    'no valid staged backup',
  );
});
