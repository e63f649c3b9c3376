import type { Device } from '../../device/ports';
import type { RepoDatabase } from '../../repo/Repo';
import { normalizeRecoveryCode } from '../../rules/reserve';
import type { Reserve } from '../../types/reserve';
import { SerialQueue } from '../../utils/async';
import { hashSecret } from './secrets';

const MAX_WRONG_ENTRIES = 5;
const LOCKOUT_MS = 60_000;
const SETTINGS_KEY = 'pinAttempts';

export type PinCheck =
  | { status: 'accepted' }
  | { status: 'wrong'; remainingAttempts: number }
  | { status: 'lockedOut' };

interface Attempts {
  wrongCount: number;
  /** Device uptime, which neither an app restart nor a clock change resets. */
  lastAttemptUptimeMs: number;
}

const NO_ATTEMPTS: Attempts = { wrongCount: 0, lastAttemptUptimeMs: 0 };

/** Checks the PIN and the recovery code under one shared lockout. */
export class PinGate {
  private readonly queue = new SerialQueue();

  constructor(
    private readonly database: RepoDatabase,
    private readonly device: Pick<Device, 'settings' | 'clock'>,
  ) {}

  checkPin(pin: string): Promise<PinCheck> {
    return this.checkSecret(
      ({ pinHash, pinSalt }) => hashSecret(pin, pinSalt) === pinHash,
    );
  }

  checkRecoveryCode(code: string): Promise<PinCheck> {
    return this.checkSecret(
      ({ recoveryHash, recoverySalt }) =>
        hashSecret(normalizeRecoveryCode(code), recoverySalt) === recoveryHash,
    );
  }

  getRemainingLockoutMs(): Promise<number> {
    return this.queue.enqueue(async () =>
      this.computeRemainingMs(await this.refreshAttempts()),
    );
  }

  private checkSecret(
    isCorrect: (reserve: Reserve) => boolean,
  ): Promise<PinCheck> {
    return this.queue.enqueue(async () => {
      const attempts = await this.refreshAttempts();
      if (attempts.wrongCount >= MAX_WRONG_ENTRIES) {
        return { status: 'lockedOut' };
      }
      const { value: reserve } = await this.database.read((repo) =>
        repo.reserve.getCurrent(),
      );
      // Counted before the check, so killing the app cannot erase a wrong
      // entry.
      const wrongCount = attempts.wrongCount + 1;
      await this.writeAttempts({
        wrongCount,
        lastAttemptUptimeMs: this.device.clock.getUptimeMs(),
      });
      if (isCorrect(reserve)) {
        await this.writeAttempts(NO_ATTEMPTS);
        return { status: 'accepted' };
      }
      const remainingAttempts = MAX_WRONG_ENTRIES - wrongCount;
      return remainingAttempts > 0
        ? { status: 'wrong', remainingAttempts }
        : { status: 'lockedOut' };
    });
  }

  private computeRemainingMs({
    wrongCount,
    lastAttemptUptimeMs,
  }: Attempts): number {
    if (wrongCount < MAX_WRONG_ENTRIES) {
      return 0;
    }
    const elapsedMs = this.device.clock.getUptimeMs() - lastAttemptUptimeMs;
    return Math.max(0, LOCKOUT_MS - elapsedMs);
  }

  /**
   * A reboot restarts the uptime, so a lockout then counts from the boot, and a
   * finished one is cleared. Otherwise it would recur at the stored uptime.
   */
  private async refreshAttempts(): Promise<Attempts> {
    const stored = await this.readAttempts();
    if (stored.wrongCount < MAX_WRONG_ENTRIES) {
      return stored;
    }
    const hasRebooted =
      this.device.clock.getUptimeMs() < stored.lastAttemptUptimeMs;
    const lockout = hasRebooted
      ? { ...stored, lastAttemptUptimeMs: 0 }
      : stored;
    const attempts =
      this.computeRemainingMs(lockout) > 0 ? lockout : NO_ATTEMPTS;
    if (attempts !== stored) {
      await this.writeAttempts(attempts);
    }
    return attempts;
  }

  private async readAttempts(): Promise<Attempts> {
    const json = await this.device.settings.getItem(SETTINGS_KEY);
    return json ? (JSON.parse(json) as Attempts) : NO_ATTEMPTS;
  }

  private writeAttempts(attempts: Attempts): Promise<void> {
    return this.device.settings.setItem(SETTINGS_KEY, JSON.stringify(attempts));
  }
}
