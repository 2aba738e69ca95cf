import {useMemo} from 'react';
import type {Coordinates, MapCamera} from '../services/map';

const STREET_ZOOM = 15;
const FINLAND_CORNERS = [
  {lat: 59.8, lng: 20.5},
  {lat: 70.1, lng: 31.6},
];

/** Frames the given points, or all of Finland without any. */
export function useMapCamera(
  first: Coordinates | null | undefined,
  second: Coordinates | null | undefined,
  {top, bottom}: MapCamera['padding'],
): MapCamera {
  return useMemo(() => {
    const points = [first, second].filter(point => !!point);
    return {
      points: points.length > 0 ? points : FINLAND_CORNERS,
      zoom: STREET_ZOOM,
      padding: {top, bottom},
    };
  }, [first, second, top, bottom]);
}
