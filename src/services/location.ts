import type {Coordinates} from './map';

/**
 * `requestable`: the system prompt can be shown. `blocked`: only Settings can grant access.
 * `approximate`: granted without precise location. `disabled`: location services are off.
 */
export type LocationAccess =
  'granted' | 'approximate' | 'requestable' | 'blocked' | 'disabled';

/** `driver` needs positions in the background; `rider` only in the foreground. */
export type LocationPurpose = 'rider' | 'driver';

export interface TrackingOptions {
  intervalMs: number;
  /** The text of Android's foreground service notification. */
  notification: {title: string; body: string};
  /** The text of the notification that iOS displays when it has suspended the tracking app. */
  suspensionAlert: {title: string; body: string};
  /** Called at the first fix and then every `intervalMs`, also while parked or locked. */
  onPosition: (position: Coordinates) => void;
  onAccessLost: (access: LocationAccess) => void;
}

export interface LocationService {
  checkAccess(): Promise<LocationAccess>;
  requestAccess(purpose: LocationPurpose): Promise<LocationAccess>;
  /** Rejects without access or without a fix. */
  getCurrentPosition(): Promise<Coordinates>;
  startTracking(options: TrackingOptions): Promise<void>;
  stopTracking(): Promise<void>;
  /** Opens the settings page that can change `access`. */
  openSettings(access: LocationAccess): Promise<void>;
}
