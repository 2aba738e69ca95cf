import {Platform} from 'react-native';
import type {Coordinates} from '../services/map';

/** Opens Apple Maps on iOS, and the maps app of the user's choice on Android. */
export function buildDirectionsUrl({lat, lng}: Coordinates): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`
    : `geo:0,0?q=${lat},${lng}`;
}
