import './doubles/nativeModules';
import { randomBytes } from 'node:crypto';
import { render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';
import { selectPlatform } from './doubles/selectPlatform';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

NativeModules.RNBootSplash = { hide: jest.fn(async () => {}) };
// Without this hook the polyfill assumes a remote debugger and uses
// `Math.random`.
global.nativeCallSyncHook = jest.fn();
NativeModules.RNGetRandomValues = {
  getRandomBase64: (byteCount) => randomBytes(byteCount).toString('base64'),
};

let credentials = false;
Object.assign(NativeModules.RNKeychainManager, {
  getGenericPasswordForOptions: async () => credentials,
  setGenericPasswordForOptions: async (_, username, password) =>
    (credentials = { username, password }),
});

let PhoneApp;

beforeAll(() => {
  // Hermes has none of these.
  delete global.crypto;
  delete global.structuredClone;
  delete global.TextDecoder;
  delete Intl.PluralRules;
  const registerSpy = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [[, getComponent]] = registerSpy.mock.calls;
  PhoneApp = getComponent();
});

test('a fresh install hides the splash screen and shows first run', async () => {
  const { t } = require('../../src/i18n');
  selectPlatform('android');

  render(<PhoneApp />);
  await waitFor(
    () => expect(NativeModules.RNBootSplash.hide).toHaveBeenCalled(),
    { timeout: 60_000 },
  );

  expect(await screen.findByLabelText(t('pin.repeat'))).toBeOnTheScreen();
});

test('crypto.getRandomValues is polyfilled', () => {
  expect(crypto.getRandomValues(new Uint8Array(32))).not.toEqual(
    new Uint8Array(32),
  );
});

test('Intl.PluralRules is polyfilled', () => {
  expect(new Intl.PluralRules('en').select(1)).toBe('one');
});

test('the TextDecoder polyfill decodes UTF-8 and drops a byte order mark', () => {
  const bytes = new TextEncoder().encode('\ufeffNdovu 🐘');

  expect(new TextDecoder().decode(bytes)).toBe('Ndovu 🐘');
});

test('the TextDecoder polyfill throws on invalid UTF-8 when fatal', () => {
  const decoder = new TextDecoder('utf-8', { fatal: true });

  expect(() => decoder.decode(Uint8Array.of(0xe9))).toThrow(TypeError);
});
