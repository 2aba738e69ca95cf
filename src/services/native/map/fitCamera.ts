import type {Coordinates, MapCamera} from '../../map';

const DEFAULT_ZOOM = 14.5;
const MIN_ZOOM = 2;
/** The width of the world in points at zoom 0. */
const WORLD_SIZE = 512;
/** Leaves room for the label of a pin at the edge. */
const MAX_MARGIN = 64;

export interface MapSize {
  width: number;
  height: number;
}

/** Longitude first, as in GeoJSON. */
export function convertToPosition({lat, lng}: Coordinates): [number, number] {
  return [lng, lat];
}

/** Web Mercator, as a fraction of the world's height. */
function projectLatitude(lat: number): number {
  return Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);
}

function unprojectLatitude(fraction: number): number {
  return (Math.atan(Math.sinh(fraction * 2 * Math.PI)) * 180) / Math.PI;
}

function measureRange(values: number[]): {middle: number; span: number} {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return {middle: (min + max) / 2, span: max - min};
}

function calculateZoomToFit(span: number, visibleLength: number): number {
  const margin = Math.min(MAX_MARGIN, visibleLength / 4);
  const length = Math.max(1, visibleLength - 2 * margin);
  return Math.log2(length / (span * WORLD_SIZE));
}

/** Mapbox's own fitting has no zoom limit, so it would fill the map with a taxi at its pickup. */
export function fitCamera(
  {points, zoom = DEFAULT_ZOOM, padding}: MapCamera,
  {width, height}: MapSize,
): {center: Coordinates; zoom: number} {
  const horizontal = measureRange(points.map(({lng}) => lng / 360));
  const vertical = measureRange(points.map(({lat}) => projectLatitude(lat)));
  const fittedZoom = Math.min(
    zoom,
    calculateZoomToFit(horizontal.span, width),
    calculateZoomToFit(vertical.span, height - padding.top - padding.bottom),
  );
  return {
    center: {
      lat: unprojectLatitude(vertical.middle),
      lng: horizontal.middle * 360,
    },
    zoom: Math.max(MIN_ZOOM, fittedZoom),
  };
}
