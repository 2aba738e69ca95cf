import type {Map as MapLibreMap} from 'maplibre-gl';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {createPortal} from 'react-dom';
import type {
  Coordinates,
  MapCamera,
  MapMarker,
  MapViewProps,
} from '../../../src/services/map';
import {useTheme} from '../../../src/theme/ThemeContext';
import {fonts} from '../../../src/theme/tokens';
import {buildMapStyle} from './mapStyle';

const DEFAULT_ZOOM = 14.5;
const FIT_MARGIN = 56;
// Headless Chromium crops the top of a canvas whose bottom is covered. A blur disables that culling.
const MAP_STYLE = {
  position: 'absolute',
  inset: 0,
  filter: 'blur(0.01px)',
} as const;

function convertToLngLat({lat, lng}: Coordinates): [number, number] {
  return [lng, lat];
}

/** Screenshots wait for this attribute. */
function setMapState(map: MapLibreMap, state: 'drawing' | 'idle'): void {
  map.getContainer().setAttribute('data-map', state);
}

function applyCamera(
  map: MapLibreMap,
  {points, zoom = DEFAULT_ZOOM, padding}: MapCamera,
): void {
  const [first, ...others] = points.map(convertToLngLat);
  setMapState(map, 'drawing');
  map.resize().setPadding(padding);
  if (first && others.length === 0) {
    map.jumpTo({center: first, zoom});
  } else if (first) {
    const bounds = others.reduce(
      (box, point) => box.extend(point),
      new window.maplibre.LngLatBounds(first, first),
    );
    const visibleHeight =
      map.getContainer().clientHeight - padding.top - padding.bottom;
    map.fitBounds(bounds, {
      padding: Math.min(FIT_MARGIN, visibleHeight / 4),
      maxZoom: DEFAULT_ZOOM,
      animate: false,
    });
  }
}

function MarkerView({map, position, content}: MapMarker & {map: MapLibreMap}) {
  const [marker] = useState(() =>
    new window.maplibre.Marker({
      element: document.createElement('div'),
    }).setLngLat(convertToLngLat(position)),
  );
  useEffect(() => {
    marker.addTo(map);
    return () => {
      marker.remove();
    };
  }, [marker, map]);
  useEffect(() => {
    marker.setLngLat(convertToLngLat(position));
  }, [marker, position]);
  return createPortal(content, marker.getElement());
}

/** Draws bundled geography with MapLibre, in place of the phone's Mapbox view. */
export function BrowserMapView({
  camera,
  markers = [],
  route,
  isInteractive = true,
  onCenterChange,
}: MapViewProps) {
  const {isDark, colors} = useTheme();
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap>();
  const reportCenter = useEffectEvent((center: Coordinates) =>
    onCenterChange?.(center),
  );
  const routeJson = JSON.stringify(route?.map(convertToLngLat) ?? []);

  useEffect(() => {
    const instance = new window.maplibre.Map({
      container: containerRef.current as HTMLDivElement,
      interactive: isInteractive,
      attributionControl: false,
      fadeDuration: 0,
    });
    instance.on('moveend', event => {
      if (event.originalEvent) {
        const {lat, lng} = instance.getCenter();
        reportCenter({lat, lng});
      }
    });
    instance.on('dataloading', () => setMapState(instance, 'drawing'));
    instance.on('render', () => setMapState(instance, 'drawing'));
    instance.on('idle', () => setMapState(instance, 'idle'));
    setMap(instance);
    return () => instance.remove();
  }, [isInteractive]);

  useEffect(() => {
    map?.setStyle(buildMapStyle(isDark, JSON.parse(routeJson)));
  }, [map, isDark, routeJson]);

  useEffect(() => {
    if (!map) {
      return;
    }
    const observer = new ResizeObserver(() => applyCamera(map, camera));
    observer.observe(map.getContainer());
    return () => observer.disconnect();
  }, [map, camera]);

  const creditStyle = {
    position: 'absolute',
    left: 12,
    bottom: camera.padding.bottom + 4,
    font: `9px ${fonts.medium}`,
    color: colors.secondary,
  } as const;
  return (
    <>
      <div ref={containerRef} data-map="drawing" style={MAP_STYLE} />
      <span style={creditStyle}>© OpenStreetMap contributors</span>
      {map &&
        markers.map(marker => (
          <MarkerView key={marker.id} map={map} {...marker} />
        ))}
    </>
  );
}
