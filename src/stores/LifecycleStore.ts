import { makeAutoObservable } from 'mobx';
import { describeError } from '../services/describeError';
import type { ReserveState } from '../services/storage/ReserveStorage';
import type { AppStores } from './createAppStores';

type AppPhase = ReserveState | 'starting' | 'recovery';

type Dependencies = Pick<
  AppStores,
  'services' | 'session' | 'preferences' | 'changes'
>;

/** Decides whether the app shows first run, recovery or the reserve. */
export class LifecycleStore {
  phase: AppPhase = 'starting';
  /** Why the database did not open. */
  startupError = '';

  constructor(private readonly stores: Dependencies) {
    makeAutoObservable<this, 'stores'>(this, { stores: false });
  }

  /**
   * Opens the database: at launch, on a retry, and after a restore or an erase.
   */
  async start(): Promise<void> {
    const { services, session, preferences } = this.stores;
    this.enterPhase('starting');
    try {
      const state = await services.storage
        .open(() => session.loadActiveStaff())
        .finally(() => preferences.load());
      if (state === 'ready') {
        await services.runner.runAlertPass();
      }
      this.enterPhase(state);
    } catch (error) {
      this.enterPhase('recovery', describeError(error));
    }
  }

  /**
   * Whoever has just chosen the PIN starts as the unlocked built-in manager.
   */
  async finishSetup(): Promise<void> {
    const { services, session } = this.stores;
    await session.switchUser(null);
    await services.runner.runAlertPass();
    this.enterPhase(await services.storage.readState());
  }

  /** Runs each minute in the foreground, and on return to it. */
  async handleClockTick(): Promise<void> {
    const { services, session, changes } = this.stores;
    session.lockIfIdle();
    await services.runner.runAlertPass();
    changes.onClockTick();
  }

  private enterPhase(phase: AppPhase, startupError = ''): void {
    this.phase = phase;
    this.startupError = startupError;
  }
}
