/** Replaces the libraries that need a phone. Import it first in a test of src/services/native. */
import {NativeModules} from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () => {
  const items = new Map();
  return {
    getItem: jest.fn(async key => items.get(key) ?? null),
    setItem: jest.fn(async (key, value) => items.set(key, value)),
    removeItem: jest.fn(async key => items.delete(key)),
  };
});
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn()},
}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
}));
jest.mock('@react-native-firebase/app', () => ({getApps: jest.fn(() => [])}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));
jest.mock('@rnmapbox/maps', () => {
  const {useImperativeHandle} = require('react');
  const setCamera = jest.fn();
  function Camera({ref}) {
    useImperativeHandle(ref, () => ({setCamera}));
    return null;
  }
  return {
    Camera: Object.assign(Camera, {setCamera}),
    LineLayer: 'LineLayer',
    MapView: 'MapView',
    MarkerView: 'MarkerView',
    ShapeSource: 'ShapeSource',
    setAccessToken: jest.fn(async token => token),
    setTelemetryEnabled: jest.fn(),
  };
});
jest.mock('react-native-background-actions', () => ({
  start: jest.fn(async task => {
    void task();
  }),
  stop: jest.fn(async () => {}),
}));
jest.mock('react-native-bootsplash', () => ({hide: jest.fn(async () => {})}));
jest.mock('react-native-config', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('react-native-in-app-review', () => ({
  RequestInAppReview: jest.fn(async () => true),
}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{languageCode: 'fi'}, {languageCode: 'en'}],
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-share', () => ({open: jest.fn(async () => ({}))}));

// Only the native halves of these two are replaced, so their own validation runs.
NativeModules.RNKeychainManager = {
  getGenericPasswordForOptions: jest.fn(async () => false),
  setGenericPasswordForOptions: jest.fn(async ({service}) => ({service})),
  resetGenericPasswordForOptions: jest.fn(async () => true),
};
NativeModules.NotifeeApiModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  cancelAllNotifications: jest.fn(async () => {}),
  cancelNotification: jest.fn(async () => {}),
  cancelTriggerNotifications: jest.fn(async () => {}),
  createChannel: jest.fn(async () => {}),
  createTriggerNotification: jest.fn(async () => {}),
  displayNotification: jest.fn(async () => {}),
  getInitialNotification: jest.fn(async () => null),
  getNotificationSettings: jest.fn(async () => ({android: {alarm: 1}})),
};

NativeModules.DevSettings = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());
