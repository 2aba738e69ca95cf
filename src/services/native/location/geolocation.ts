import Geolocation, {
  type GeolocationError,
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import type {Coordinates} from '../../map';

const POSITION_UNAVAILABLE = 2;
const SATELLITE_FIX = {
  enableHighAccuracy: true,
  timeout: 5_000,
  maximumAge: 30_000,
};
const NETWORK_FIX = {timeout: 10_000, maximumAge: 120_000};

class PositionError extends Error {
  readonly code: number;

  constructor({code, message}: GeolocationError) {
    super(message);
    this.code = code;
  }
}

function convertToCoordinates({coords}: GeolocationResponse): Coordinates {
  return {lat: coords.latitude, lng: coords.longitude};
}

function requestFix(options: GeolocationOptions): Promise<Coordinates> {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
  });
  return new Promise((resolve, reject) =>
    Geolocation.getCurrentPosition(
      fix => resolve(convertToCoordinates(fix)),
      error => reject(new PositionError(error)),
      options,
    ),
  );
}

/** On Android a precise fix comes from satellites only, and times out indoors. */
export function readPosition(): Promise<Coordinates> {
  return requestFix(SATELLITE_FIX).catch(() => requestFix(NETWORK_FIX));
}

/** Android only. With location switched off, a read fails before it can time out. */
export function isLocationSwitchedOn(): Promise<boolean> {
  return requestFix({timeout: 1}).then(
    () => true,
    (error: PositionError) => error.code !== POSITION_UNAVAILABLE,
  );
}

/** Keeps delivering fixes in the background. Returns the function that stops it. */
export function watchPosition(
  onFix: (position: Coordinates) => void,
  onError: () => void,
): () => void {
  // The iOS module enables background updates only while it requests `always` by itself.
  Geolocation.setRNConfiguration({
    skipPermissionRequests: Platform.OS !== 'ios',
    authorizationLevel: 'always',
  });
  const watchId = Geolocation.watchPosition(
    fix => onFix(convertToCoordinates(fix)),
    onError,
    {enableHighAccuracy: true, distanceFilter: 0},
  );
  return () => Geolocation.clearWatch(watchId);
}
