import './nativeLibraries';
import Geolocation from '@react-native-community/geolocation';
import {
  check,
  checkLocationAccuracy,
  PERMISSIONS,
} from 'react-native-permissions';

export const HELSINKI = {lat: 60.17, lng: 24.94};
export const POSITION_UNAVAILABLE = 2;
const TIMEOUT = 3;

export function buildFix({lat, lng}) {
  return {coords: {latitude: lat, longitude: lng}};
}

/** Sets what the permissions library reports, in the terms of both platforms. */
export function setPermission(status, {isPrecise = true} = {}) {
  check.mockImplementation(async permission =>
    permission === PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION && !isPrecise
      ? 'denied'
      : status,
  );
  checkLocationAccuracy.mockResolvedValue(isPrecise ? 'full' : 'reduced');
}

export function failPositionReads(code) {
  Geolocation.getCurrentPosition.mockImplementation((_, onError) =>
    onError({code, message: `error ${code}`}),
  );
}

beforeEach(() => {
  setPermission('granted');
  failPositionReads(TIMEOUT);
});
