import './doubles/nativeModules';
import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { nativeFiles } from '../../src/device/native/files';
import { DIRECTORIES } from './doubles/fileSystemModule';

const { CachesDirectoryPath, TemporaryDirectoryPath } = DIRECTORIES;
const UUID = '3F2504E0-4F89-41D3-9A0C-0305E82C3301';

let path;

function createFile(filePath) {
  fs.mkdirSync(dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, '');
  return filePath;
}

beforeEach(async () => {
  path = await nativeFiles.createTemporaryPath('export.zip');
});

test('a temporary path is in the cache, from which Android can share', () => {
  expect(dirname(dirname(path))).toBe(CachesDirectoryPath);
});

test('two temporary files of one name get different paths', async () => {
  expect(await nativeFiles.createTemporaryPath('export.zip')).not.toBe(path);
});

test('every byte value survives appends that need base64 padding', async () => {
  const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);

  await nativeFiles.appendBytes(path, bytes.subarray(0, 100));
  await nativeFiles.appendBytes(path, bytes.subarray(100));

  expect(await nativeFiles.readBytes(path)).toEqual(bytes);
});

test.each([
  ['a longer file', [1, 2, 3], [1, 2]],
  ['a shorter file', [1], [1]],
  ['an empty file', [], []],
])('readHeader reads the start of %s', async (_, bytes, expected) => {
  fs.writeFileSync(path, Uint8Array.from(bytes));

  expect([...(await nativeFiles.readHeader(path, 2))]).toEqual(expected);
});

test('reading a missing file rejects', async () => {
  await expect(nativeFiles.readBytes(path)).rejects.toThrow('ENOENT');
});

test('removing a missing file resolves', async () => {
  await expect(nativeFiles.remove(path)).resolves.toBeUndefined();
});

test.each([
  ['its own file', () => path],
  ['a picked document', () => join(CachesDirectoryPath, UUID, 'document')],
  [
    'an iOS inbox file',
    () => join(TemporaryDirectoryPath, 'org.tuskline.app-Inbox/backup.db'),
  ],
  ['an iOS photo', () => join(TemporaryDirectoryPath, `${UUID}.jpg`)],
  [
    'an Android photo',
    () => join(TemporaryDirectoryPath, `rn_image_picker_lib_temp_${UUID}.jpg`),
  ],
])('clearTemporaryFiles removes %s', async (_, getPath) => {
  const filePath = createFile(getPath());

  await nativeFiles.clearTemporaryFiles();

  expect(fs.existsSync(filePath)).toBe(false);
});

test("clearTemporaryFiles keeps the system's cache entries", async () => {
  const filePath = createFile(join(CachesDirectoryPath, 'com.apple.dyld/app'));

  await nativeFiles.clearTemporaryFiles();

  expect(fs.existsSync(filePath)).toBe(true);
});
