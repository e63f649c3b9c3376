import { makeAutoObservable, runInAction } from 'mobx';
import type { SettingsPort } from '../device/ports';

export const COLOR_SCHEMES = ['system', 'light', 'dark'] as const;
export const TEXT_SIZES = ['normal', 'large', 'largest'] as const;

const SETTINGS_KEY = 'preferences';

interface Preferences {
  colorScheme: (typeof COLOR_SCHEMES)[number];
  textSize: (typeof TEXT_SIZES)[number];
}

const DEFAULT_PREFERENCES: Preferences = {
  colorScheme: 'system',
  textSize: 'normal',
};

export class PreferenceStore {
  values = DEFAULT_PREFERENCES;

  constructor(private readonly settings: SettingsPort) {
    makeAutoObservable<this, 'settings'>(this, { settings: false });
  }

  async load(): Promise<void> {
    const json = await this.settings.getItem(SETTINGS_KEY);
    runInAction(() => {
      this.values = json
        ? (JSON.parse(json) as Preferences)
        : DEFAULT_PREFERENCES;
    });
  }

  update(changes: Partial<Preferences>): Promise<void> {
    this.values = { ...this.values, ...changes };
    return this.settings.setItem(SETTINGS_KEY, JSON.stringify(this.values));
  }
}
