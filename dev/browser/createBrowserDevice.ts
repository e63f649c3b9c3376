import type { Device, SettingsPort } from '../../src/device/ports';
import { toKeystore } from '../toKeystore';
import type { BrowserDatabases } from './createBrowserDatabases';
import { createBrowserDatabases } from './createBrowserDatabases';
import { createMemoryFiles } from './createMemoryFiles';
import { browserPhotos, createBrowserDocuments } from './pickers';

function createLocalSettings(prefix: string): SettingsPort {
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    clear: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .forEach((key) => localStorage.removeItem(key)),
  };
}

/** Each namespace has its own database, key and settings. */
export function createBrowserDevice(
  namespace: string,
): Device & { databases: BrowserDatabases } {
  const files = createMemoryFiles();
  return {
    databases: createBrowserDatabases(namespace, files),
    keystore: toKeystore(createLocalSettings(`${namespace}/keystore/`)),
    settings: createLocalSettings(`${namespace}/settings/`),
    files,
    documents: createBrowserDocuments(files),
    photos: browserPhotos,
    clock: {
      getNow: () => new Date().toISOString(),
      // Like a phone's uptime, this continues across a reload.
      getUptimeMs: () => performance.timeOrigin + performance.now(),
    },
    hideSplashScreen: async () => {},
  };
}
