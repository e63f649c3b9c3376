import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';
import { SqliteDatabase } from '../../../src/repo/sqlite/SqliteDatabase';
import { createServices } from '../../../src/services/createServices';
import { createBackup } from '../../../src/services/storage/createBackup';
import { LIVE_DATABASE } from '../../../src/services/storage/prepareLiveDatabase';
import { VERIFIED_MANAGER } from '../../../src/types/staff';
import {
  createFileDevice,
  createTemporaryDirectory,
} from '../../support/createTestDevice';
import { addElephant } from '../../support/records';
import { TestReserve } from '../../support/TestReserve';

export const PASSPHRASE = 'acacia river crossing';

/** The app on a device whose every file is in `directory`. */
export class TestPhone extends TestReserve {
  constructor(
    directory = createTemporaryDirectory(),
    device = createFileDevice(directory),
  ) {
    super(device);
    this.directory = directory;
    this.databasePath = join(directory, 'databases', LIVE_DATABASE);
  }

  /** Completes first run, and adds one elephant for each name. */
  static async createWithElephants(...names) {
    const phone = new TestPhone();
    const { services } = await TestReserve.create(phone.device);
    await services.database.close();
    await phone.startApp();
    for (const name of names) {
      await addElephant(phone, { name });
    }
    return phone;
  }

  /** Replaces the app with a release that has `migrations`. */
  async installRelease(migrations) {
    await this.stopApp();
    this.services = createServices(
      this.device,
      { onTablesChanged: () => {}, onAlertPass: () => {} },
      new SqliteDatabase(this.device.databases, migrations),
    );
  }

  startApp() {
    return this.services.storage.open();
  }

  stopApp() {
    return this.services.database.close();
  }

  /** Resolves to a backup file outside the phone. */
  async saveBackup(passphrase = '') {
    const backup = await createBackup(
      this.services,
      VERIFIED_MANAGER,
      passphrase,
    );
    const path = join(createTemporaryDirectory(), backup.name);
    fs.renameSync(backup.path, path);
    return { path, passphrase };
  }

  stageBackup(file) {
    return this.services.storage.stageRestore(VERIFIED_MANAGER, file);
  }

  /** Resolves to the state in which the app then opens. */
  async restoreBackup(file) {
    await this.stageBackup(file);
    await this.services.storage.commitRestore();
    return this.startApp();
  }

  async eraseAllData() {
    await this.services.storage.commitErase(VERIFIED_MANAGER);
    return this.startApp();
  }

  /** Every committed row by table name, read through a second connection. */
  async readTables(databaseName = LIVE_DATABASE) {
    const { databases, keystore } = createFileDevice(this.directory);
    const connection = await databases.open(
      databaseName,
      await keystore.readKey(),
    );
    const tables = {};
    for (const { name } of await connection.execute(
      "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
    )) {
      tables[name] = await connection.execute(`SELECT * FROM ${name}`);
    }
    await connection.close();
    return tables;
  }

  async listElephantNames(databaseName) {
    const { elephant } = await this.readTables(databaseName);
    return elephant.map(({ name }) => name);
  }

  /** The contents of every file, by path relative to `directory`. */
  readFiles() {
    return fs
      .readdirSync(this.directory, { recursive: true })
      .filter((path) => fs.statSync(join(this.directory, path)).isFile())
      .sort()
      .map((path) => ({
        path,
        bytes: fs.readFileSync(join(this.directory, path)),
      }));
  }

  listFileHashes() {
    return this.readFiles().map(
      ({ path, bytes }) =>
        `${path} ${createHash('sha256').update(bytes).digest('hex')}`,
    );
  }

  /**
   * A phone with this one's files as they are now, which is what a kill leaves.
   */
  copyPhone() {
    const directory = createTemporaryDirectory();
    fs.cpSync(this.directory, directory, { recursive: true });
    return new TestPhone(directory);
  }
}
