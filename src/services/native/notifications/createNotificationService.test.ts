import '../../../../dev/jest/nativeLibraries';
import {AlarmType, AndroidImportance} from '@notifee/react-native';
import {NativeModules} from 'react-native';
import {
  checkNotifications,
  openSettings,
  requestNotifications,
} from 'react-native-permissions';
import {describeOnPlatform} from '../../../../dev/jest/platformTests';
import {createNotificationService} from './createNotificationService';

const nativeNotifee = NativeModules.NotifeeApiModule;
const NOTIFICATION = {
  id: 'newOffer-1',
  title: 'New offer',
  body: 'Compare the offers.',
  channel: {id: 'offers', name: 'Tarjoukset'},
  target: {type: 'newOffer', requestId: '1', tripId: undefined},
};

let notifications;

function buildReminder(delayMs) {
  return {...NOTIFICATION, displayAt: Date.now() + delayMs};
}

beforeEach(() => {
  checkNotifications.mockResolvedValue({status: 'granted'});
  notifications = createNotificationService();
});

test.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
])('reports the status %s as %s', async (status, expectedPermission) => {
  checkNotifications.mockResolvedValue({status});

  expect(await notifications.checkPermission()).toBe(expectedPermission);
});

test('remembers a block that a check reports as denied', async () => {
  requestNotifications.mockResolvedValueOnce({status: 'blocked'});
  checkNotifications.mockResolvedValue({status: 'denied'});

  await notifications.requestPermission();

  expect(await notifications.checkPermission()).toBe('blocked');
});

test('opens the notification settings', async () => {
  await notifications.openSettings();

  expect(openSettings).toHaveBeenCalledWith('notifications');
});

test('displays a notification with its target as data', async () => {
  await notifications.display(NOTIFICATION);

  const [{title, data}] = nativeNotifee.displayNotification.mock.lastCall;
  expect(title).toBe('New offer');
  expect(data).toStrictEqual({type: 'newOffer', requestId: '1'});
});

test('displays nothing without permission', async () => {
  checkNotifications.mockResolvedValue({status: 'blocked'});

  await notifications.display(NOTIFICATION);

  expect(nativeNotifee.displayNotification).not.toHaveBeenCalled();
});

test('schedules a reminder at its time', async () => {
  const reminder = buildReminder(60_000);

  await notifications.replaceScheduled([reminder]);

  const [, trigger] = nativeNotifee.createTriggerNotification.mock.lastCall;
  expect(trigger.timestamp).toBe(reminder.displayAt);
});

test('omits a reminder in the past', async () => {
  await notifications.replaceScheduled([buildReminder(-1)]);

  expect(nativeNotifee.createTriggerNotification).not.toHaveBeenCalled();
});

test('the later of two overlapping replacements takes effect', async () => {
  await Promise.all([
    notifications.replaceScheduled([buildReminder(60_000)]),
    notifications.replaceScheduled([]),
  ]);

  const {createTriggerNotification, cancelTriggerNotifications} = nativeNotifee;
  expect(
    cancelTriggerNotifications.mock.invocationCallOrder[1],
  ).toBeGreaterThan(createTriggerNotification.mock.invocationCallOrder[0]);
});

test('cancels everything also after a failed replacement', async () => {
  nativeNotifee.cancelTriggerNotifications.mockRejectedValueOnce(
    new Error('failure'),
  );
  await expect(notifications.replaceScheduled([])).rejects.toThrow('failure');

  await notifications.cancelAll();

  expect(nativeNotifee.cancelAllNotifications).toHaveBeenCalled();
});

describeOnPlatform('android', () => {
  test('creates the channel with its translated name', async () => {
    await notifications.display(NOTIFICATION);

    expect(nativeNotifee.createChannel.mock.lastCall[0]).toMatchObject({
      id: 'offers',
      name: 'Tarjoukset',
      importance: AndroidImportance.HIGH,
    });
  });

  test('a press launches the app', async () => {
    await notifications.display(NOTIFICATION);

    const [{android}] = nativeNotifee.displayNotification.mock.lastCall;
    expect(android.pressAction.launchActivity).toBe('default');
  });

  test('uses an inexact alarm where exact alarms are not allowed', async () => {
    nativeNotifee.getNotificationSettings.mockResolvedValueOnce({
      android: {alarm: 0},
    });

    await notifications.replaceScheduled([buildReminder(60_000)]);

    const [, trigger] = nativeNotifee.createTriggerNotification.mock.lastCall;
    expect(trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
  });
});
