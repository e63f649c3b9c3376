import fs from 'node:fs';
import { join } from 'node:path';
import type {
  ClockPort,
  DatabasePort,
  Device,
  FilePort,
  SettingsPort,
} from '../../src/device/ports';
import { createFileTransfers } from '../../src/device/sqlcipherFiles';
import { createId } from '../../src/utils/ids';
import { toKeystore } from '../toKeystore';
import { openEngine, toConnection } from './sqlcipher';

const SIDE_FILE_SUFFIXES = ['-journal', '-wal', '-shm'];

function createDirectory(path: string): string {
  fs.mkdirSync(path, { recursive: true });
  return path;
}

function createNodeDatabases(directory: string): DatabasePort {
  const listSuffixes = (name: string): string[] =>
    [...SIDE_FILE_SUFFIXES, ''].filter((suffix) =>
      fs.existsSync(join(directory, name + suffix)),
    );
  const databases: Pick<
    DatabasePort,
    'listNames' | 'open' | 'remove' | 'rename'
  > = {
    listNames: async () =>
      fs.readdirSync(directory).filter((name) => name.endsWith('.db')),
    open: async (name, key) =>
      toConnection(openEngine(join(directory, name), key)),
    remove: async (name) =>
      listSuffixes(name).forEach((suffix) =>
        fs.rmSync(join(directory, name + suffix)),
      ),
    rename: async (name, newName) =>
      listSuffixes(name).forEach((suffix) =>
        fs.renameSync(
          join(directory, name + suffix),
          join(directory, newName + suffix),
        ),
      ),
  };
  return { ...databases, ...createFileTransfers(databases) };
}

function createNodeSettings(path: string): SettingsPort {
  const readAll = (): Record<string, string> =>
    fs.existsSync(path) ? JSON.parse(fs.readFileSync(path, 'utf8')) : {};
  return {
    getItem: async (key) => readAll()[key] ?? null,
    async setItem(key, value) {
      fs.writeFileSync(
        `${path}.new`,
        JSON.stringify({ ...readAll(), [key]: value }),
      );
      fs.renameSync(`${path}.new`, path);
    },
    clear: async () => fs.rmSync(path, { force: true }),
  };
}

function createNodeFiles(directory: string): FilePort {
  return {
    createTemporaryPath: async (fileName) =>
      join(createDirectory(join(directory, createId())), fileName),
    appendBytes: async (path, bytes) => fs.appendFileSync(path, bytes),
    readBytes: async (path) => new Uint8Array(fs.readFileSync(path)),
    async readHeader(path, byteCount) {
      const header = new Uint8Array(byteCount);
      const descriptor = fs.openSync(path, 'r');
      const length = fs.readSync(descriptor, header);
      fs.closeSync(descriptor);
      return header.subarray(0, length);
    },
    getSize: async (path) => fs.statSync(path).size,
    remove: async (path) => fs.rmSync(path, { force: true }),
    clearTemporaryFiles: async () =>
      fs.rmSync(directory, { recursive: true, force: true }),
  };
}

/**
 * A device in `directory` on real SQLCipher, whose user cancels every system
 * dialog.
 */
export function createNodeDevice(directory: string, clock: ClockPort): Device {
  return {
    databases: createNodeDatabases(
      createDirectory(join(directory, 'databases')),
    ),
    keystore: toKeystore(createNodeSettings(join(directory, 'keystore.json'))),
    settings: createNodeSettings(join(directory, 'settings.json')),
    files: createNodeFiles(join(directory, 'cache')),
    documents: {
      pickFile: async () => null,
      saveFile: async () => false,
      shareFile: async () => false,
    },
    photos: { selectPhoto: async () => ({ status: 'cancelled' }) },
    clock,
    hideSplashScreen: async () => {},
  };
}
