import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {NotificationTarget} from '../../notifications';

type PressListener = (target: NotificationTarget) => void;

/** Listens from launch on, and keeps the last press until the app can navigate. */
export function listenForPresses() {
  const listeners = new Set<PressListener>();
  let pendingTarget: NotificationTarget | undefined;
  // On iOS, the press that launched the app also arrives as an event.
  let shouldReadLaunchPress = Platform.OS === 'android';

  function deliverPress(notification: Notification | undefined): void {
    const target = notification?.data as NotificationTarget | undefined;
    if (!target?.type) {
      return;
    }
    shouldReadLaunchPress = false;
    pendingTarget = listeners.size === 0 ? target : undefined;
    listeners.forEach(listener => listener(target));
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      deliverPress(detail.notification);
    }
  }

  async function readLaunchPress(): Promise<void> {
    shouldReadLaunchPress = false;
    deliverPress((await notifee.getInitialNotification())?.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    subscribeToPresses(listener: PressListener): () => void {
      listeners.add(listener);
      if (pendingTarget) {
        listener(pendingTarget);
        pendingTarget = undefined;
      } else if (shouldReadLaunchPress) {
        void readLaunchPress();
      }
      return () => listeners.delete(listener);
    },
    discardPendingPress(): void {
      pendingTarget = undefined;
      shouldReadLaunchPress = false;
    },
  };
}
