import {Platform} from 'react-native';
import {check, PERMISSIONS} from 'react-native-permissions';
import type {LocationAccess, TrackingOptions} from '../../location';
import type {Coordinates} from '../../map';
import {readPosition, watchPosition} from './geolocation';
import {postponeSuspensionAlert} from './suspensionAlert';

const WATCH_RENEWAL_INTERVAL_MS = 5 * 60_000;

export interface Tracker {
  getLatestPosition(): Coordinates | undefined;
  stop(): void;
}

/** Reports the latest fix on a timer, because a parked phone may deliver no new ones. */
export function startTracker(
  {intervalMs, suspensionAlert, onPosition, onAccessLost}: TrackingOptions,
  checkAccess: () => Promise<LocationAccess>,
): Tracker {
  let latestPosition: Coordinates | undefined;
  let isStopped = false;

  function storeFix(position: Coordinates): void {
    const isFirstFix = !latestPosition;
    latestPosition = position;
    if (isFirstFix && !isStopped) {
      onPosition(position);
    }
  }

  /** Android sends no event when location is switched off, so each report checks first. */
  async function verifyAccess(): Promise<boolean> {
    const access = await checkAccess();
    if (access !== 'granted' && !isStopped) {
      onAccessLost(access);
    }
    return access === 'granted';
  }

  async function reportPosition(): Promise<void> {
    if ((await verifyAccess()) && latestPosition && !isStopped) {
      onPosition(latestPosition);
    }
  }

  /**
   * iOS pauses a watch that has not moved for a while and then suspends the app, and the
   * library cannot turn that off. Only `always` permits a new watch in the background.
   */
  async function renewWatch(): Promise<void> {
    const status = await check(PERMISSIONS.IOS.LOCATION_ALWAYS);
    if (status === 'granted' && !isStopped) {
      stopWatch();
      stopWatch = watchPosition(storeFix, verifyAccess);
    }
  }

  function postponeAlert(): void {
    // iOS refuses the alert without permission for notifications.
    postponeSuspensionAlert(suspensionAlert).catch(() => {});
  }

  let stopWatch = watchPosition(storeFix, verifyAccess);
  const timers = [setInterval(reportPosition, intervalMs)];
  if (Platform.OS === 'ios') {
    timers.push(
      setInterval(renewWatch, WATCH_RENEWAL_INTERVAL_MS),
      setInterval(postponeAlert, intervalMs),
    );
  } else {
    // The watch listens to satellites only. If this read fails too, their first fix is awaited.
    readPosition().then(
      position => storeFix(latestPosition ?? position),
      () => {},
    );
  }

  return {
    getLatestPosition: () => latestPosition,
    stop() {
      isStopped = true;
      timers.forEach(clearInterval);
      stopWatch();
    },
  };
}
