import {createServerAddressSearch} from '../addressSearch';
import {createNetworkTransport} from '../transport';
import type {Services} from '../types';
import {TimePicker} from './TimePicker';
import {readMapboxToken} from './config';
import {createCrashReporter} from './crashReports';
import {files} from './files';
import {createLocationService} from './location/createLocationService';
import {setUpMapView} from './map/setUpMapView';
import {createNetworkMonitor} from './network';
import {createNotificationService} from './notifications/createNotificationService';
import {createPushService} from './push';
import {storage, tokenStore} from './storage';
import {haptics, system} from './system';

/** Call once, while the bundle loads: Notifee needs its handlers before the app renders. */
export function createNativeServices(apiUrl: string): Services {
  return {
    crashReports: createCrashReporter(),
    transport: createNetworkTransport(apiUrl),
    createAddressSearch: createServerAddressSearch,
    storage,
    tokenStore,
    network: createNetworkMonitor(),
    location: createLocationService(),
    notifications: createNotificationService(),
    push: createPushService(storage),
    haptics,
    files,
    system,
    MapView: setUpMapView(readMapboxToken()),
    TimePicker,
  };
}
