import BackgroundService from 'react-native-background-actions';
import type {TrackingOptions} from '../../location';
import {
  NOTIFICATION_COLOR,
  NOTIFICATION_ICON,
} from '../androidNotificationStyle';
import {createTaskQueue} from '../taskQueue';

// The library never runs the task when Android refuses the service.
const START_TIMEOUT_MS = 5_000;

// Android ends the app when a service is stopped before it reaches the foreground.
const enqueueTask = createTaskQueue();

/** Keeps JavaScript timers and location updates running on Android while the app is hidden. */
export function startForegroundService({
  title,
  body,
}: TrackingOptions['notification']): Promise<void> {
  return enqueueTask(
    () =>
      new Promise((resolve, reject) => {
        const timeout = setTimeout(
          () => reject(new Error('The foreground service did not start')),
          START_TIMEOUT_MS,
        );
        function runUntilStopped(): Promise<void> {
          clearTimeout(timeout);
          resolve();
          return new Promise(() => {});
        }
        BackgroundService.start(runUntilStopped, {
          taskName: 'DriverPosition',
          taskTitle: title,
          taskDesc: body,
          taskIcon: {name: NOTIFICATION_ICON, type: 'drawable'},
          color: NOTIFICATION_COLOR,
          foregroundServiceType: ['location'],
        }).catch(reject);
      }),
  );
}

export function stopForegroundService(): Promise<void> {
  return enqueueTask(() => BackgroundService.stop());
}
