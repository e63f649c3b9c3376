import type { DatabaseFile, Device } from '../../device/ports';
import type { RepoDatabase } from '../../repo/Repo';
import { assertAccess } from '../../rules/permissions';
import type { BackupInspection } from '../../types/backup';
import type { Reserve } from '../../types/reserve';
import type { Actor } from '../../types/staff';
import { type JobControl, ProgressReporter } from '../ProgressReporter';
import { createRandomHex } from '../reserve/secrets';
import { classifyBackupFile } from './backupFile';
import {
  ERASE_PENDING_KEY,
  HAS_RESERVE_KEY,
  LIVE_DATABASE,
  prepareLiveDatabase,
  RECOVERY_DATABASE,
  REPLACEMENT_DATABASE,
  storeKey,
} from './prepareLiveDatabase';

/** A backup under inspection. It is discarded at the next start. */
const STAGED_DATABASE = 'staged.db';

export type ReserveState = 'firstRun' | 'pinSetup' | 'ready';

/** Opens, replaces and erases the database files. Each step survives a kill. */
export class ReserveStorage {
  private isOpen = false;
  private stagedKey: string | null = null;

  constructor(
    private readonly database: RepoDatabase,
    private readonly device: Device,
  ) {}

  /**
   * Rejects if existing data cannot be opened, and then changes none of it. A
   * failure of `loadStartupData` counts the same: a restore sets the file
   * aside.
   */
  async open(loadStartupData?: () => Promise<void>): Promise<ReserveState> {
    this.isOpen = false;
    await this.database.reopen(LIVE_DATABASE, async () => {
      await this.device.files.clearTemporaryFiles();
      await this.discardStagedRestore();
      return prepareLiveDatabase(this.device);
    });
    const state = await this.readState();
    await loadStartupData?.();
    this.isOpen = true;
    return state;
  }

  async readState(): Promise<ReserveState> {
    const { settings } = this.device;
    const reserve = await this.findReserve();
    const hadReserve = (await settings.getItem(HAS_RESERVE_KEY)) !== null;
    if (!reserve) {
      if (hadReserve) {
        throw new Error(`${LIVE_DATABASE} holds no reserve`);
      }
      return 'firstRun';
    }
    if (!hadReserve) {
      await settings.setItem(HAS_RESERVE_KEY, 'true');
    }
    return reserve.pinHash === '' ? 'pinSetup' : 'ready';
  }

  /**
   * Copies and validates a backup. The live data is untouched until
   * `commitRestore`.
   */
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
    if ((await keystore.readKey()) === null) {
      await storeKey(keystore, this.stagedKey);
    }
    const name = this.isOpen ? REPLACEMENT_DATABASE : RECOVERY_DATABASE;
    // An earlier rename that was killed may have left side files under this
    // name.
    await databases.remove(name);
    await databases.rename(STAGED_DATABASE, name);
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
}
