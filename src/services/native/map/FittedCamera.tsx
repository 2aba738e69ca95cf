import {Camera, type CameraStop} from '@rnmapbox/maps';
import {useEffect, useMemo, useRef, useState, type ComponentRef} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import type {MapCamera} from '../../map';
import {convertToPosition, fitCamera, type MapSize} from './fitCamera';

const ANIMATION_DURATION_MS = 500;

function buildCameraStop(camera: MapCamera, size: MapSize): CameraStop {
  const {center, zoom} = fitCamera(camera, size);
  return {
    centerCoordinate: convertToPosition(center),
    zoomLevel: zoom,
    padding: {
      paddingTop: camera.padding.top,
      paddingBottom: camera.padding.bottom,
      paddingLeft: 0,
      paddingRight: 0,
    },
  };
}

export function FittedCamera({
  camera,
  size,
}: {
  camera: MapCamera;
  size: MapSize;
}) {
  const cameraRef = useRef<ComponentRef<typeof Camera>>(null);
  const isMotionReduced = useReducedMotion();
  const stop = useMemo(() => buildCameraStop(camera, size), [camera, size]);
  const [initialStop] = useState(stop);

  // Props would not move the camera back to an unchanged target after a gesture.
  useEffect(() => {
    cameraRef.current?.setCamera({
      ...stop,
      animationMode: 'easeTo',
      animationDuration:
        isMotionReduced || stop === initialStop ? 0 : ANIMATION_DURATION_MS,
    });
  }, [stop, initialStop, isMotionReduced]);

  return <Camera ref={cameraRef} defaultSettings={initialStop} />;
}
