import type { KeystorePort, SettingsPort } from '../src/device/ports';

/** A keystore stand-in that keeps the key in plain storage. */
export function toKeystore(storage: SettingsPort): KeystorePort {
  return {
    readKey: () => storage.getItem('key'),
    writeKey: (key) => storage.setItem('key', key),
    removeKey: () => storage.clear(),
  };
}
