import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {KeyValueStorage, TokenStore} from '../types';

const KEYCHAIN_SERVICE = 'fi.kyytitori.app.session';
const KEYCHAIN_USERNAME = 'session';

// Unlike createAsyncStorage(), the default instance is excluded from iCloud backups.
export const storage: KeyValueStorage = AsyncStorage;

export const tokenStore: TokenStore = {
  async getToken() {
    const credentials = await getGenericPassword({service: KEYCHAIN_SERVICE});
    return credentials ? credentials.password : null;
  },
  async setToken(token) {
    const result = await setGenericPassword(KEYCHAIN_USERNAME, token, {
      service: KEYCHAIN_SERVICE,
      // Readable while a driver's phone is locked, and never restored to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error('The keychain did not store the session token');
    }
  },
  async clearToken() {
    await resetGenericPassword({service: KEYCHAIN_SERVICE});
  },
};
