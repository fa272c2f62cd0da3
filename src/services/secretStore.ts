import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { SECRET_NAMES, SecretStore } from '../types/services/storage';

/** Each secret has its own keychain service, so an interrupted write cannot lose another one. */
export const secretStore: SecretStore = {
  async get(name) {
    const credentials = await getGenericPassword({ service: name });
    return credentials ? credentials.password : null;
  },

  async set(name, value) {
    const result = await setGenericPassword(name, value, {
      service: name,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword returned false for secret ${name}`);
    }
  },

  async clear() {
    for (const name of SECRET_NAMES) {
      await resetGenericPassword({ service: name });
    }
  },
};
