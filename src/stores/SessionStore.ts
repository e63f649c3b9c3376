import { computedStruct, makeAutoObservable, runInAction } from 'mobx';
import type { Services } from '../services/createServices';
import { type Actor, BUILT_IN_MANAGER_ID, type Staff } from '../types/staff';
import { MINUTE_MS } from '../utils/dates';

const SETTINGS_KEY = 'activeStaffId';
const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

/**
 * Who is on, and whether a manager is unlocked. Only the former is persisted.
 */
export class SessionStore {
  /** Null for the built-in manager. */
  staff: Staff | null = null;
  private isUnlocked = false;
  private lastActivity = { wallClockMs: 0, uptimeMs: 0 };

  constructor(private readonly services: Services) {
    makeAutoObservable<this, 'services' | 'lastActivity'>(this, {
      actor: computedStruct,
      services: false,
      lastActivity: false,
    });
  }

  get actor(): Actor {
    return {
      id: this.staff?.id ?? BUILT_IN_MANAGER_ID,
      role: this.staff?.role ?? 'manager',
      pinState: this.isUnlocked ? 'unlocked' : 'locked',
    };
  }

  /**
   * Falls back to the built-in manager if the stored person is gone or
   * inactive.
   */
  async loadActiveStaff(): Promise<void> {
    const { device, database } = this.services;
    const staffId =
      (await device.settings.getItem(SETTINGS_KEY)) ?? BUILT_IN_MANAGER_ID;
    const { value: staff } = await database.read((repo) =>
      repo.staff.find(staffId),
    );
    runInAction(() => {
      this.staff = staff?.active && !staff.deleted ? staff : null;
    });
  }

  /** The caller has checked the PIN if the new user is a manager. */
  async switchUser(staff: Staff | null): Promise<void> {
    await this.services.device.settings.setItem(
      SETTINGS_KEY,
      staff?.id ?? BUILT_IN_MANAGER_ID,
    );
    runInAction(() => {
      this.staff = staff;
      this.setUnlocked(this.actor.role === 'manager');
    });
  }

  setUnlocked(isUnlocked: boolean): void {
    this.recordActivity();
    this.isUnlocked = isUnlocked;
  }

  recordActivity(): void {
    this.lockIfIdle();
    this.lastActivity = this.readClocks();
  }

  /**
   * Uptime can pause in deep sleep and the wall clock can be changed, so either
   * locks.
   */
  lockIfIdle(): void {
    const { wallClockMs, uptimeMs } = this.readClocks();
    const idleMs = Math.max(
      Math.abs(wallClockMs - this.lastActivity.wallClockMs),
      uptimeMs - this.lastActivity.uptimeMs,
    );
    if (idleMs >= IDLE_TIMEOUT_MS) {
      this.isUnlocked = false;
    }
  }

  private readClocks(): SessionStore['lastActivity'] {
    const { clock } = this.services.device;
    return {
      wallClockMs: Date.parse(clock.getNow()),
      uptimeMs: clock.getUptimeMs(),
    };
  }
}
