import {AppState, Platform} from 'react-native';
import type {LocationService, TrackingOptions} from '../../location';
import {createLocationAccess} from './access';
import {
  startForegroundService,
  stopForegroundService,
} from './foregroundService';
import {readPosition} from './geolocation';
import {cancelSuspensionAlert} from './suspensionAlert';
import {startTracker, type Tracker} from './tracker';

function waitForForeground(): Promise<void> {
  if (AppState.currentState !== 'background') {
    return Promise.resolve();
  }
  return new Promise(resolve => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

export function createLocationService(): LocationService {
  const accessMethods = createLocationAccess();
  let requestedOptions: TrackingOptions | undefined;
  let tracker: Tracker | undefined;

  function stopTracker(): void {
    tracker?.stop();
    tracker = undefined;
  }

  return {
    ...accessMethods,

    async getCurrentPosition() {
      // On iOS, a single read would end the running watch.
      const position = tracker
        ? tracker.getLatestPosition()
        : await readPosition();
      if (!position) {
        throw new Error('The position watch has no fix yet');
      }
      return position;
    },

    async startTracking(options) {
      requestedOptions = options;
      stopTracker();
      // Android ends an app that starts a location service while hidden or without access.
      await waitForForeground();
      const access = await accessMethods.checkAccess();
      if (requestedOptions !== options) {
        return;
      }
      if (access !== 'granted') {
        options.onAccessLost(access);
        return;
      }
      tracker = startTracker(options, accessMethods.checkAccess);
      if (Platform.OS === 'android') {
        await startForegroundService(options.notification);
      }
    },

    async stopTracking() {
      requestedOptions = undefined;
      stopTracker();
      if (Platform.OS === 'android') {
        await stopForegroundService();
      } else {
        await cancelSuspensionAlert();
      }
    },
  };
}
