import {nanoid} from 'nanoid/non-secure';
import {Platform} from 'react-native';
import type {KeyValueStorage, PushService} from '../types';

const INSTALLATION_ID_KEY = 'installationId';

/** Pushes arrive over the socket, so the device token is a random installation ID. */
export function createPushService(storage: KeyValueStorage): PushService {
  const newInstallationId = nanoid();
  return {
    async getDeviceToken() {
      const storedId = await storage.getItem(INSTALLATION_ID_KEY);
      if (!storedId) {
        await storage.setItem(INSTALLATION_ID_KEY, newInstallationId);
      }
      return {
        token: storedId ?? newInstallationId,
        platform: Platform.OS === 'ios' ? 'ios' : 'android',
      };
    },
  };
}
