import type {ReactElement} from 'react';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface MapMarker {
  id: string;
  /** The centre of `content` is drawn at this position. */
  position: Coordinates;
  content: ReactElement;
  /** Animates between positions. */
  isMoving?: boolean;
}

export interface MapCamera {
  /** One point is centred at `zoom`; several are fitted. */
  points: Coordinates[];
  zoom?: number;
  /** The parts of the map that other views cover. */
  padding: {top: number; bottom: number};
}

/** The map fills its parent. */
export interface MapViewProps {
  /** Applied whenever the object's identity changes, so memoize it. */
  camera: MapCamera;
  markers?: MapMarker[];
  /** A straight dotted line. */
  route?: [Coordinates, Coordinates];
  isInteractive?: boolean;
  /** Called with the centre of the padded area when a gesture ends. */
  onCenterChange?: (center: Coordinates) => void;
}
