import {DevSettings, NativeModules} from 'react-native';
import Config from 'react-native-config';
import type {LocationService} from '../src/services/location';
import {readApiUrl} from '../src/services/native/config';
import {createNativeServices} from '../src/services/native/createNativeServices';
import type {
  LocalNotification,
  NotificationService,
} from '../src/services/notifications';
import type {Services} from '../src/services/types';
import {createFakeDevice} from './standIns/fakeDevice';
import {POSITIONS} from './standIns/positions';

const DEV_SERVER_PORT = 8000;

/** The server runs beside Metro, so it is reached at the host that served this bundle. */
function getDevServerUrl(): string {
  const {scriptURL} = NativeModules.SourceCode.getConstants();
  const host = /^http:\/\/([^:/]+)/.exec(scriptURL)?.[1] ?? 'localhost';
  return `http://${host}:${DEV_SERVER_PORT}`;
}

/** Starts in Helsinki, and moves through the developer menu. */
function createPositionStandIn(): LocationService {
  const device = createFakeDevice();
  for (const [name, position] of Object.entries(POSITIONS)) {
    DevSettings.addMenuItem(`Move to ${name}`, () => device.update({position}));
  }
  return device.services.location;
}

/** Logs each push before displaying it, and repeats the last one from the developer menu. */
function createPushStandIn(
  notifications: NotificationService,
): NotificationService {
  let lastPush: LocalNotification | undefined;
  DevSettings.addMenuItem(
    'Repeat the last push',
    () => lastPush && notifications.display(lastPush),
  );
  return {
    ...notifications,
    display(notification) {
      console.info('Push', notification.target);
      lastPush = notification;
      return notifications.display(notification);
    },
  };
}

export function createDevServices(): Services {
  const services = {
    ...createNativeServices(Config.API_URL ? readApiUrl() : getDevServerUrl()),
    crashReports: {recordError: console.error},
  };
  if (Config.DEV_STAND_INS !== 'true') {
    return services;
  }
  return {
    ...services,
    location: createPositionStandIn(),
    notifications: createPushStandIn(services.notifications),
  };
}
