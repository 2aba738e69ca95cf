import type {MapState} from '@rnmapbox/maps';
import {useEffect, useRef} from 'react';
import type {Coordinates} from '../../map';

const DEBOUNCE_MS = 200;

/**
 * Returns a handler for `onCameraChanged` that reports the centre once a gesture and its
 * momentum have ended. `onMapIdle` would also wait for tiles, which may never load.
 */
export function useGestureEnd(
  onGestureEnd: ((center: Coordinates) => void) | undefined,
): ((state: MapState) => void) | undefined {
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  function handleCameraChange({properties, gestures}: MapState): void {
    if (!gestures.isGestureActive && timerRef.current === undefined) {
      return;
    }
    const [lng, lat] = properties.center as [number, number];
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => {
      timerRef.current = undefined;
      onGestureEnd?.({lat, lng});
    }, DEBOUNCE_MS);
  }

  return onGestureEnd && handleCameraChange;
}
