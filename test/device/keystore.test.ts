import './doubles/nativeModules';
import { NativeModules } from 'react-native';
import { nativeKeystore } from '../../src/device/native/keystore';

const {
  getGenericPasswordForOptions: getPassword,
  setGenericPasswordForOptions: setPassword,
  resetGenericPasswordForOptions: resetPassword,
} = NativeModules.RNKeychainManager;

test('a stored key is read', async () => {
  getPassword.mockResolvedValueOnce({ username: 'database', password: 'ab' });

  expect(await nativeKeystore.readKey()).toBe('ab');
});

test('a missing key reads as null', async () => {
  getPassword.mockResolvedValueOnce(false);

  expect(await nativeKeystore.readKey()).toBeNull();
});

test('a failing keystore is not mistaken for a missing key', async () => {
  getPassword.mockRejectedValueOnce(new Error('Keystore operation failed'));

  await expect(nativeKeystore.readKey()).rejects.toThrow('operation failed');
});

test('the key is bound to this device and needs no biometrics', async () => {
  setPassword.mockResolvedValueOnce({});

  await nativeKeystore.writeKey('ab');

  expect(setPassword).toHaveBeenCalledWith(
    expect.objectContaining({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    }),
    'database',
    'ab',
  );
});

test.each([
  ['readKey', getPassword],
  ['writeKey', setPassword],
  ['removeKey', resetPassword],
])('%s uses the released service name', async (method, nativeMethod) => {
  nativeMethod.mockResolvedValueOnce({});

  await nativeKeystore[method]('ab');

  expect(nativeMethod.mock.calls[0][0].service).toBe(
    'org.tuskline.app.database',
  );
});

test.each([
  ['writeKey', setPassword],
  ['removeKey', resetPassword],
])('%s rejects if the keystore refuses', async (method, nativeMethod) => {
  nativeMethod.mockResolvedValueOnce(false);

  await expect(nativeKeystore[method]('ab')).rejects.toThrow('refused');
});
