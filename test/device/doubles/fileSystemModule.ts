import fs from 'node:fs';
import { join } from 'node:path';
import { Platform } from 'react-native';
import { createTemporaryDirectory } from '../../support/createTestDevice';

const sandboxDirectory = createTemporaryDirectory();

export const DIRECTORIES = {
  CachesDirectoryPath: join(sandboxDirectory, 'cache'),
  DocumentDirectoryPath: join(sandboxDirectory, 'files'),
  LibraryDirectoryPath: join(sandboxDirectory, 'Library'),
  TemporaryDirectoryPath: join(sandboxDirectory, 'tmp'),
};

/** Where the SQLite driver's native code keeps its files. */
export function getDriverPath(fileName = '') {
  return join(
    sandboxDirectory,
    Platform.OS === 'ios' ? 'Library/LocalDatabase' : 'databases',
    fileName,
  );
}

/** Leaves the sandbox as a fresh install has it. */
export function resetSandbox() {
  fs.rmSync(sandboxDirectory, { recursive: true });
  for (const directory of Object.values(DIRECTORIES)) {
    fs.mkdirSync(directory, { recursive: true });
  }
}

/** The native side of @dr.pogodin/react-native-fs, on real files. */
export const fileSystemModule = {
  getConstants: () => DIRECTORIES,
  addListener() {},
  removeListeners() {},
  exists: async (path) => fs.existsSync(path),
  mkdir: async (path) => fs.mkdirSync(path, { recursive: true }),
  readDir: async (path) => fs.readdirSync(path).map((name) => ({ name })),
  readFile: async (path) => fs.readFileSync(path, 'base64'),
  appendFile: async (path, base64) => fs.appendFileSync(path, base64, 'base64'),
  stat: async (path) => ({ size: fs.statSync(path).size }),
  unlink: async (path) => fs.rmSync(path, { recursive: true }),
  async read(path, length, position) {
    const bytes = fs.readFileSync(path).subarray(position, position + length);
    if (Platform.OS === 'android' && bytes.length === 0) {
      throw new Error('The read is at the end of the file');
    }
    return bytes.toString('base64');
  },
  async moveFile(path, newPath) {
    if (Platform.OS === 'ios' && fs.existsSync(newPath)) {
      throw new Error('An item with the same name already exists');
    }
    fs.renameSync(path, newPath);
  },
};
