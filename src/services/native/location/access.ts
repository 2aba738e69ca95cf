import {Linking, Platform} from 'react-native';
import {
  check,
  checkLocationAccuracy,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
} from 'react-native-permissions';
import type {LocationAccess, LocationService} from '../../location';
import {createPermissionResolver} from '../permissionResolver';
import {isLocationSwitchedOn} from './geolocation';

const ANDROID_LOCATION_SETTINGS = 'android.settings.LOCATION_SOURCE_SETTINGS';

type AccessMethods = Pick<
  LocationService,
  'checkAccess' | 'requestAccess' | 'openSettings'
>;

/** iOS reports switched-off location services as a refusal, so `disabled` never occurs. */
function createIosAccess(): AccessMethods {
  const {LOCATION_ALWAYS, LOCATION_WHEN_IN_USE} = PERMISSIONS.IOS;

  async function checkAccess(): Promise<LocationAccess> {
    const status = await check(LOCATION_WHEN_IN_USE);
    if (status !== 'granted') {
      return status === 'denied' ? 'requestable' : 'blocked';
    }
    const accuracy = await checkLocationAccuracy();
    return accuracy === 'full' ? 'granted' : 'approximate';
  }

  return {
    checkAccess,
    async requestAccess(purpose) {
      // A driver who allows only "While Using" is still tracked, so the answer is checked anew.
      await request(
        purpose === 'driver' ? LOCATION_ALWAYS : LOCATION_WHEN_IN_USE,
      );
      return checkAccess();
    },
    openSettings: () => openSettings(),
  };
}

/** A foreground service tracks drivers, so nobody needs ACCESS_BACKGROUND_LOCATION. */
function createAndroidAccess(): AccessMethods {
  const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} = PERMISSIONS.ANDROID;
  const {resolveStatus, clearBlock} = createPermissionResolver();

  async function checkAccess(): Promise<LocationAccess> {
    const permission = resolveStatus(await check(ACCESS_COARSE_LOCATION));
    if (permission !== 'granted') {
      return permission;
    }
    if ((await check(ACCESS_FINE_LOCATION)) !== 'granted') {
      return 'approximate';
    }
    return (await isLocationSwitchedOn()) ? 'granted' : 'disabled';
  }

  return {
    checkAccess,
    async requestAccess() {
      // Android 12 ignores a request for precise location alone.
      const statuses = await requestMultiple([
        ACCESS_FINE_LOCATION,
        ACCESS_COARSE_LOCATION,
      ]);
      const permission = resolveStatus(statuses[ACCESS_COARSE_LOCATION]);
      return permission === 'granted' ? checkAccess() : permission;
    },
    openSettings(access) {
      clearBlock();
      return access === 'disabled'
        ? Linking.sendIntent(ANDROID_LOCATION_SETTINGS)
        : openSettings();
    },
  };
}

export function createLocationAccess(): AccessMethods {
  return Platform.OS === 'ios' ? createIosAccess() : createAndroidAccess();
}
