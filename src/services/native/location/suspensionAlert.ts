import notifee, {TriggerType} from '@notifee/react-native';
import type {TrackingOptions} from '../../location';
import {createTaskQueue} from '../taskQueue';

const ALERT_ID = 'trackingSuspended';
const ALERT_DELAY_MS = 2 * 60_000;

// A cancellation must not overtake the scheduling before it.
const enqueueTask = createTaskQueue();

/**
 * Schedules the alert, or moves it later. A running app keeps postponing it, so iOS
 * displays it only after it has suspended the app.
 */
export function postponeSuspensionAlert(
  text: TrackingOptions['suspensionAlert'],
): Promise<void> {
  return enqueueTask(async () => {
    await notifee.createTriggerNotification(
      {id: ALERT_ID, ...text, ios: {sound: 'default'}},
      {type: TriggerType.TIMESTAMP, timestamp: Date.now() + ALERT_DELAY_MS},
    );
  });
}

export function cancelSuspensionAlert(): Promise<void> {
  return enqueueTask(() => notifee.cancelNotification(ALERT_ID));
}
