import {LineLayer, MapView, ShapeSource} from '@rnmapbox/maps';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../../theme/ThemeContext';
import {spacing} from '../../../theme/tokens';
import type {Coordinates, MapViewProps} from '../../map';
import {FittedCamera} from './FittedCamera';
import {Marker} from './Marker';
import {convertToPosition, type MapSize} from './fitCamera';
import {useGestureEnd} from './useGestureEnd';

const LIGHT_STYLE_URL = 'mapbox://styles/mapbox/light-v11';
const DARK_STYLE_URL = 'mapbox://styles/mapbox/dark-v11';
const MAPBOX_LOGO_WIDTH = 88;

function RouteLine({route}: {route: Coordinates[]}) {
  const {colors} = useTheme();
  const lineStyle = {
    lineColor: colors.accent,
    lineWidth: 5,
    // A round cap turns a dash of length zero into a dot.
    lineCap: 'round' as const,
    lineDasharray: [0, 2],
  };
  return (
    <ShapeSource
      id="route"
      shape={{type: 'LineString', coordinates: route.map(convertToPosition)}}>
      <LineLayer id="routeLine" style={lineStyle} />
    </ShapeSource>
  );
}

export function MapboxMapView({
  camera,
  markers = [],
  route,
  isInteractive = true,
  onCenterChange,
}: MapViewProps) {
  const {isDark} = useTheme();
  const [size, setSize] = useState<MapSize>();
  const handleCameraChange = useGestureEnd(onCenterChange);
  // Mapbox's terms require the logo and the attribution to stay visible.
  const bottom = camera.padding.bottom + spacing.sm;

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={event => setSize(event.nativeEvent.layout)}>
      <MapView
        style={StyleSheet.absoluteFill}
        styleURL={isDark ? DARK_STYLE_URL : LIGHT_STYLE_URL}
        projection="mercator"
        // A SurfaceView ignores rounded corners and screen transitions on Android.
        surfaceView={false}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        scaleBarEnabled={false}
        logoPosition={{bottom, left: spacing.sm}}
        attributionPosition={{bottom, left: spacing.sm + MAPBOX_LOGO_WIDTH}}
        onCameraChanged={handleCameraChange}>
        {size && camera.points.length > 0 && (
          <FittedCamera camera={camera} size={size} />
        )}
        {route && <RouteLine route={route} />}
        {markers.map(marker => (
          <Marker key={marker.id} {...marker} />
        ))}
      </MapView>
    </View>
  );
}
