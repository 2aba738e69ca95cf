import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import {
  checkNotifications,
  openSettings,
  requestNotifications,
} from 'react-native-permissions';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationService,
} from '../../notifications';
import {
  NOTIFICATION_COLOR,
  NOTIFICATION_ICON,
} from '../androidNotificationStyle';
import {createPermissionResolver} from '../permissionResolver';
import {createTaskQueue} from '../taskQueue';
import {listenForPresses} from './presses';

/** Also creates the Android channel, or renames it after a change of language. */
async function prepareNotification({
  id,
  title,
  body,
  channel,
  target,
}: LocalNotification): Promise<Notification> {
  await notifee.createChannel({
    ...channel,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title,
    body,
    // Notifee throws on an undefined value.
    data: Object.fromEntries(
      Object.entries(target).filter(([, value]) => value !== undefined),
    ),
    android: {
      channelId: channel.id,
      smallIcon: NOTIFICATION_ICON,
      color: NOTIFICATION_COLOR,
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  };
}

/** Android drops an exact alarm unless the user has allowed "Alarms & reminders". */
async function selectAlarmType(): Promise<AlarmType> {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.ENABLED
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

async function scheduleReminder(
  reminder: LocalNotification & {displayAt: number},
): Promise<void> {
  const notification = await prepareNotification(reminder);
  const alarmType = await selectAlarmType();
  // Notifee throws on a time in the past.
  if (reminder.displayAt > Date.now()) {
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      timestamp: reminder.displayAt,
      alarmManager: {type: alarmType},
    });
  }
}

export function createNotificationService(): NotificationService {
  const {resolveStatus, clearBlock} = createPermissionResolver();
  const {subscribeToPresses, discardPendingPress} = listenForPresses();
  // Overlapping calls would leave the reminder of a cancelled booking scheduled.
  const enqueueTask = createTaskQueue();

  async function checkPermission(): Promise<NotificationPermission> {
    return resolveStatus((await checkNotifications()).status);
  }

  return {
    checkPermission,
    subscribeToPresses,
    async requestPermission() {
      const {status} = await requestNotifications(['alert', 'sound']);
      return resolveStatus(status);
    },
    openSettings() {
      clearBlock();
      return openSettings('notifications');
    },
    async display(notification) {
      if ((await checkPermission()) === 'granted') {
        await notifee.displayNotification(
          await prepareNotification(notification),
        );
      }
    },
    replaceScheduled: reminders =>
      enqueueTask(async () => {
        await notifee.cancelTriggerNotifications();
        await Promise.all(reminders.map(scheduleReminder));
      }),
    cancelAll() {
      discardPendingPress();
      return enqueueTask(() => notifee.cancelAllNotifications());
    },
  };
}
