import {nanoid} from 'nanoid/non-secure';
import type {
  LocationAccess,
  TrackingOptions,
} from '../../src/services/location';
import type {Coordinates} from '../../src/services/map';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationTarget,
} from '../../src/services/notifications';
import type {DeviceServices, PickedFile} from '../../src/services/types';

interface DeviceState {
  isConnected: boolean;
  position: Coordinates;
  locationAccess: LocationAccess;
  /** What the user answers to the location prompt. */
  locationAnswer: LocationAccess;
  notificationPermission: NotificationPermission;
  notificationAnswer: NotificationPermission;
  languageCode: string;
  pickedFile: PickedFile | null;
  initialNotification: NotificationTarget | null;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** An in-memory phone. `update` changes it, and `log` records what the app asked of it. */
export function createFakeDevice(initialState: Partial<DeviceState> = {}) {
  const state: DeviceState = {
    isConnected: true,
    position: {lat: 60.1686, lng: 24.9421},
    locationAccess: 'granted',
    locationAnswer: 'granted',
    notificationPermission: 'granted',
    notificationAnswer: 'granted',
    languageCode: 'en',
    pickedFile: null,
    initialNotification: null,
    ...initialState,
  };
  const log = {
    displayed: [] as LocalNotification[],
    scheduled: new Map<string, LocalNotification & {displayAt: number}>(),
    openedUrls: [] as string[],
    shared: [] as string[],
    copied: [] as string[],
    errors: [] as Error[],
    reviewRequestCount: 0,
    settingsOpenCount: 0,
    isSplashHidden: false,
  };
  const storedItems = new Map<string, string>();
  const networkListeners = new Set<(isConnected: boolean) => void>();
  const pressListeners = new Set<(target: NotificationTarget) => void>();
  const installationId = nanoid();
  let token: string | null = null;
  let tracking: TrackingOptions | null = null;
  let trackingTimer: ReturnType<typeof setInterval> | undefined;

  function hasLocationAccess(): boolean {
    return ['granted', 'approximate'].includes(state.locationAccess);
  }

  function reportPosition(): void {
    if (hasLocationAccess()) {
      tracking?.onPosition(state.position);
    } else {
      tracking?.onAccessLost(state.locationAccess);
    }
  }

  const services: DeviceServices = {
    storage: {
      getItem: async key => storedItems.get(key) ?? null,
      setItem: async (key, value) => {
        storedItems.set(key, value);
      },
      removeItem: async key => {
        storedItems.delete(key);
      },
    },
    tokenStore: {
      getToken: async () => token,
      setToken: async value => {
        token = value;
      },
      clearToken: async () => {
        token = null;
      },
    },
    network: {
      subscribe: listener => {
        networkListeners.add(listener);
        listener(state.isConnected);
        return () => networkListeners.delete(listener);
      },
    },
    location: {
      checkAccess: async () => state.locationAccess,
      requestAccess: async () => {
        if (state.locationAccess === 'requestable') {
          state.locationAccess = state.locationAnswer;
        }
        return state.locationAccess;
      },
      getCurrentPosition: async () => {
        if (!hasLocationAccess()) {
          throw new Error(`location access is ${state.locationAccess}`);
        }
        return state.position;
      },
      startTracking: async options => {
        clearInterval(trackingTimer);
        tracking = options;
        trackingTimer = setInterval(reportPosition, options.intervalMs);
        reportPosition();
      },
      stopTracking: async () => {
        clearInterval(trackingTimer);
        tracking = null;
      },
      openSettings: async () => {
        log.settingsOpenCount += 1;
      },
    },
    notifications: {
      checkPermission: async () => state.notificationPermission,
      requestPermission: async () => {
        state.notificationPermission = state.notificationAnswer;
        return state.notificationPermission;
      },
      openSettings: async () => {
        log.settingsOpenCount += 1;
      },
      display: async notification => {
        if (state.notificationPermission === 'granted') {
          log.displayed.push(notification);
        }
      },
      replaceScheduled: async reminders => {
        log.scheduled = new Map(reminders.map(item => [item.id, item]));
      },
      cancelAll: async () => log.scheduled.clear(),
      subscribeToPresses: listener => {
        pressListeners.add(listener);
        if (state.initialNotification) {
          listener(state.initialNotification);
          state.initialNotification = null;
        }
        return () => pressListeners.delete(listener);
      },
    },
    push: {
      getDeviceToken: async () => ({token: installationId, platform: 'ios'}),
    },
    crashReports: {recordError: error => log.errors.push(error)},
    haptics: {trigger: () => {}},
    files: {
      pickDocument: async () => state.pickedFile,
      shareFile: async file => {
        log.shared.push(file.fileName);
      },
    },
    system: {
      getLanguageCodes: () => [state.languageCode],
      hideSplashScreen: () => {
        log.isSplashHidden = true;
      },
      openUrl: async url => {
        log.openedUrls.push(url);
      },
      copyText: text => log.copied.push(text),
      shareText: async text => {
        log.shared.push(text);
      },
      requestStoreReview: async () => {
        log.reviewRequestCount += 1;
      },
    },
  };

  return {
    services,
    state,
    log,
    isTracking: () => tracking !== null,
    update(changes: Partial<DeviceState>): void {
      Object.assign(state, changes);
      networkListeners.forEach(listener => listener(state.isConnected));
      reportPosition();
    },
    pressNotification(target: NotificationTarget): void {
      pressListeners.forEach(listener => listener(target));
    },
  };
}
