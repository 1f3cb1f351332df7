import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenStorage } from '../AppServices';

const KEYCHAIN_SERVICE = 'app.tomoni.session';

export const keychainTokenStorage: TokenStorage = {
  async getToken() {
    const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    await setGenericPassword('session', token, {
      service: KEYCHAIN_SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async removeToken() {
    await resetGenericPassword({ service: KEYCHAIN_SERVICE });
  },
};
