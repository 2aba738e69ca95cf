export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

/** What a press on the notification opens. */
export interface NotificationTarget {
  type: string;
  requestId?: string;
  tripId?: string;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The Android channel, with its translated name. */
  channel: {id: 'offers' | 'trips' | 'reminders'; name: string};
  target: NotificationTarget;
}

export interface NotificationService {
  checkPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  /** Does nothing without permission. */
  display(notification: LocalNotification): Promise<void>;
  /** Makes `reminders` the only scheduled notifications. `displayAt` is in epoch milliseconds. */
  replaceScheduled(
    reminders: (LocalNotification & {displayAt: number})[],
  ): Promise<void>;
  cancelAll(): Promise<void>;
  /** Also reports, once, the press that launched the app. */
  subscribeToPresses(
    listener: (target: NotificationTarget) => void,
  ): () => void;
}
