import {setAccessToken, setTelemetryEnabled} from '@rnmapbox/maps';
import type {ComponentType} from 'react';
import type {MapViewProps} from '../../map';
import {MapboxMapView} from './MapboxMapView';

function BlankMapView(): null {
  return null;
}

/** Without `accessToken` the map is blank: Mapbox would throw when it creates a view. */
export function setUpMapView(
  accessToken: string | undefined,
): ComponentType<MapViewProps> {
  if (!accessToken) {
    return BlankMapView;
  }
  // On Android, the telemetry switch creates a map view, which needs the token.
  void setAccessToken(accessToken).then(() => setTelemetryEnabled(false));
  return MapboxMapView;
}
