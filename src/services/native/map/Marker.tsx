import {MarkerView} from '@rnmapbox/maps';
import {useEffect, useEffectEvent, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import type {Coordinates, MapMarker} from '../../map';
import {convertToPosition} from './fitCamera';

const ANIMATION_DURATION_MS = 1_000;

function interpolate(start: number, end: number, progress: number): number {
  return start + (end - start) * progress;
}

/** Moves from the displayed position to `target`. MarkerView cannot animate its coordinate. */
function useAnimatedPosition({lat, lng}: Coordinates): Coordinates {
  const [position, setPosition] = useState({lat, lng});
  const getDisplayedPosition = useEffectEvent(() => position);

  useEffect(() => {
    const start = getDisplayedPosition();
    if (start.lat === lat && start.lng === lng) {
      return;
    }
    const startTime = Date.now();
    let frameId = requestAnimationFrame(function drawFrame() {
      const elapsedMs = Date.now() - startTime;
      const progress = Math.min(1, elapsedMs / ANIMATION_DURATION_MS);
      setPosition({
        lat: interpolate(start.lat, lat, progress),
        lng: interpolate(start.lng, lng, progress),
      });
      if (progress < 1) {
        frameId = requestAnimationFrame(drawFrame);
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [lat, lng]);

  return position;
}

function StaticMarker({position, content}: MapMarker) {
  return (
    <MarkerView
      coordinate={convertToPosition(position)}
      allowOverlap
      pointerEvents="none">
      {content}
    </MarkerView>
  );
}

function MovingMarker(marker: MapMarker) {
  const position = useAnimatedPosition(marker.position);
  return <StaticMarker {...marker} position={position} />;
}

export function Marker(marker: MapMarker) {
  const isMotionReduced = useReducedMotion();
  return marker.isMoving && !isMotionReduced ? (
    <MovingMarker {...marker} />
  ) : (
    <StaticMarker {...marker} />
  );
}
