import type { DatabaseFile, Device } from '../../device/ports';
import type { RepoDatabase } from '../../repo/Repo';
import { assertAccess } from '../../rules/permissions';
import type { BackupInspection } from '../../types/backup';
import type { Reserve } from '../../types/reserve';
import type { Actor } from '../../types/staff';
import { createId } from '../../utils/ids';
import { type JobControl, ProgressReporter } from '../ProgressReporter';
import { createRandomHex } from '../reserve/secrets';
import { classifyBackupFile } from './backupFile';

export const LIVE_DATABASE = 'reserve.db';
/** A backup under inspection. It is discarded at the next start. */
const STAGED_DATABASE = 'staged.db';
/** A confirmed restore. Once this file exists, the next start completes the swap. */
const CONFIRMED_DATABASE = 'confirmed.db';
const SET_ASIDE_PREFIX = 'set-aside-';

/** Once this setting is written, the next start completes the erase. */
const ERASE_PENDING_KEY = 'erasePending';
/** Tells a missing or emptied database from a fresh install. */
const HAS_RESERVE_KEY = 'hasReserve';

export type ReserveState = 'firstRun' | 'pinSetup' | 'ready';

/** Opens, replaces and erases the database files. Each step survives a kill. */
export class ReserveStorage {
  private isOpen = false;
  private stagedKey: string | null = null;

  constructor(
    private readonly database: RepoDatabase,
    private readonly device: Device,
  ) {}

  /** Rejects if existing data cannot be opened, and then changes none of it. */
  async open(): Promise<ReserveState> {
    this.isOpen = false;
    await this.database.reopen(LIVE_DATABASE, () => this.prepareFiles());
    const state = await this.readState();
    this.isOpen = true;
    return state;
  }

  async readState(): Promise<ReserveState> {
    const { settings } = this.device;
    const reserve = await this.findReserve();
    const hadReserve = (await settings.getItem(HAS_RESERVE_KEY)) !== null;
    if (!reserve) {
      if (hadReserve) {
        throw new Error(`${LIVE_DATABASE} is missing or holds no reserve`);
      }
      return 'firstRun';
    }
    if (!hadReserve) {
      await settings.setItem(HAS_RESERVE_KEY, 'true');
    }
    return reserve.pinHash === '' ? 'pinSetup' : 'ready';
  }

  /** Copies and validates a backup. The live data is untouched until `commitRestore`. */
  async stageRestore(
    actor: Actor,
    { path, passphrase }: DatabaseFile,
    control: JobControl = {},
  ): Promise<BackupInspection> {
    const { databases, files } = this.device;
    const current = this.isOpen ? await this.findReserve() : null;
    if (current?.pinHash) {
      assertAccess(actor, 'pin');
    }
    await this.discardStagedRestore();
    const progress = new ProgressReporter(control);
    const kind = await classifyBackupFile(files, path);
    if (kind === 'notDatabase') {
      return { status: 'invalid', problem: kind };
    }
    const file = {
      path,
      passphrase: kind === 'plain' ? '' : passphrase.normalize(),
    };
    await progress.reportProgress(0.1);
    if (!(await databases.checkFileIntegrity(file))) {
      return {
        status: 'invalid',
        problem: kind === 'plain' ? 'damaged' : 'wrongPassphrase',
      };
    }
    await progress.reportProgress(0.4);
    try {
      return await this.importAndInspect(file, current, progress);
    } finally {
      if (!this.stagedKey) {
        await this.discardStagedRestore();
      }
    }
  }

  async discardStagedRestore(): Promise<void> {
    this.stagedKey = null;
    await this.device.databases.remove(STAGED_DATABASE);
  }

  /** Confirms the staged backup. The next `open` swaps it in. */
  async commitRestore(): Promise<void> {
    const { databases, keystore } = this.device;
    if (!this.stagedKey) {
      throw new Error('commitRestore was called with no valid staged backup');
    }
    if (!this.isOpen) {
      await this.setLiveDatabaseAside();
    }
    if ((await keystore.readKey()) === null) {
      await this.storeKey(this.stagedKey);
    }
    await databases.rename(STAGED_DATABASE, CONFIRMED_DATABASE);
    this.stagedKey = null;
  }

  /** Confirms the erase. The next `open` carries it out. */
  async commitErase(actor: Actor): Promise<void> {
    assertAccess(actor, 'pin');
    await this.device.settings.setItem(ERASE_PENDING_KEY, 'true');
  }

  private async findReserve(): Promise<Reserve | null> {
    const { value } = await this.database.read((repo) =>
      repo.reserve.findCurrent(),
    );
    return value;
  }

  /** The staged copy takes this phone's secrets, or none if it has none. */
  private async importAndInspect(
    file: DatabaseFile,
    current: Reserve | null,
    progress: ProgressReporter,
  ): Promise<BackupInspection> {
    const key = (await this.device.keystore.readKey()) ?? createRandomHex(32);
    await this.device.databases.importFromFile(file, STAGED_DATABASE, key);
    await progress.reportProgress(0.8);
    const {
      pinHash = '',
      pinSalt = '',
      recoveryHash = '',
      recoverySalt = '',
    } = current ?? {};
    const inspection = await this.database.inspectBackup(
      STAGED_DATABASE,
      key,
      async (repo) => {
        const { id } = await repo.reserve.getCurrent();
        await repo.reserve.update(id, {
          pinHash,
          pinSalt,
          recoveryHash,
          recoverySalt,
        });
      },
    );
    this.stagedKey = inspection.status === 'valid' ? key : null;
    return inspection;
  }

  private async setLiveDatabaseAside(): Promise<void> {
    const { databases } = this.device;
    await this.database.close();
    if ((await databases.listNames()).includes(LIVE_DATABASE)) {
      await databases.rename(
        LIVE_DATABASE,
        `${SET_ASIDE_PREFIX}${createId()}.db`,
      );
    }
  }

  /** Completes an interrupted erase or restore, and returns the database key. */
  private async prepareFiles(): Promise<string> {
    const { databases, keystore, settings, files } = this.device;
    await files.clearTemporaryFiles();
    if (await settings.getItem(ERASE_PENDING_KEY)) {
      await this.removeAllData();
    }
    await this.discardStagedRestore();
    const names = await databases.listNames();
    const isRestorePending = names.includes(CONFIRMED_DATABASE);
    if (isRestorePending) {
      await databases.remove(LIVE_DATABASE);
      await databases.rename(CONFIRMED_DATABASE, LIVE_DATABASE);
    }
    const hasLiveDatabase = isRestorePending || names.includes(LIVE_DATABASE);
    if (
      !hasLiveDatabase &&
      names.some((name) => name.startsWith(SET_ASIDE_PREFIX))
    ) {
      throw new Error(
        `${LIVE_DATABASE} was set aside and no backup has replaced it`,
      );
    }
    const key = await keystore.readKey();
    if (key === null && hasLiveDatabase) {
      throw new Error(`The keystore has no key for ${LIVE_DATABASE}`);
    }
    return key ?? this.storeKey(createRandomHex(32));
  }

  /** Reads the key back before any data depends on it. */
  private async storeKey(key: string): Promise<string> {
    await this.device.keystore.writeKey(key);
    if ((await this.device.keystore.readKey()) !== key) {
      throw new Error('The keystore did not return the key that was written');
    }
    return key;
  }

  /** Settings go last, because they hold the marker that resumes this. */
  private async removeAllData(): Promise<void> {
    const { databases, keystore, settings } = this.device;
    for (const name of await databases.listNames()) {
      await databases.remove(name);
    }
    await keystore.removeKey();
    await settings.clear();
  }
}
