import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  read,
  readdir,
  readFile,
  stat,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import { createId } from '../../utils/ids';
import type { FilePort } from '../ports';

const UUID_PATTERN = '[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}';

/** The image picker's files on Android and on iOS. */
const PHOTO_FILE_PATTERN = new RegExp(
  `^(rn_image_picker_lib_temp_)?${UUID_PATTERN}\\.`,
  'i',
);

/**
 * This port's directories and the document picker's. Other cache entries are
 * the system's.
 */
const DOCUMENT_DIRECTORY_PATTERN = new RegExp(`^${UUID_PATTERN}$|-Inbox$`, 'i');

export async function listDirectory(directory: string): Promise<string[]> {
  return (await exists(directory)) ? readdir(directory) : [];
}

async function removePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

async function removeEntries(
  directory: string,
  namePattern: RegExp,
): Promise<void> {
  for (const name of await listDirectory(directory)) {
    if (namePattern.test(name)) {
      await removePath(`${directory}/${name}`);
    }
  }
}

/** On Android these include the full-size original, with its GPS position. */
export function removePhotoFiles(): Promise<void> {
  return removeEntries(TemporaryDirectoryPath, PHOTO_FILE_PATTERN);
}

export const nativeFiles: FilePort = {
  async createTemporaryPath(fileName) {
    // Android shares files from the cache directory only.
    const directory = `${CachesDirectoryPath}/${createId()}`;
    await mkdir(directory);
    return `${directory}/${fileName}`;
  },
  appendBytes: (path, bytes) =>
    appendFile(path, fromByteArray(bytes), 'base64'),
  readBytes: async (path) => toByteArray(await readFile(path, 'base64')),
  async readHeader(path, byteCount) {
    // Android's `read` rejects at the end of the file.
    const isEmpty = (await nativeFiles.getSize(path)) === 0;
    return toByteArray(isEmpty ? '' : await read(path, byteCount, 0, 'base64'));
  },
  getSize: async (path) => (await stat(path)).size,
  remove: removePath,
  async clearTemporaryFiles() {
    await removeEntries(CachesDirectoryPath, DOCUMENT_DIRECTORY_PATTERN);
    await removeEntries(TemporaryDirectoryPath, DOCUMENT_DIRECTORY_PATTERN);
    await removePhotoFiles();
  },
};
