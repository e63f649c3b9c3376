import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeystorePort } from '../ports';

const SERVICE = 'org.tuskline.app.database';
const ACCOUNT = 'database';

export const nativeKeystore: KeystorePort = {
  async readKey() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },
  async writeKey(key) {
    const result = await setGenericPassword(ACCOUNT, key, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keystore refused to write service=${SERVICE}`);
    }
  },
  async removeKey() {
    if (!(await resetGenericPassword({ service: SERVICE }))) {
      throw new Error(`The keystore refused to remove service=${SERVICE}`);
    }
  },
};
