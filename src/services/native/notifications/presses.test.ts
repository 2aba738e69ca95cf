import '../../../../dev/jest/nativeLibraries';
import notifee, {EventType} from '@notifee/react-native';
import {NativeModules} from 'react-native';
import {describeOnPlatform} from '../../../../dev/jest/platformTests';
import {listenForPresses} from './presses';

const TARGET = {type: 'driverArrived', tripId: '1'};
const {getInitialNotification} = NativeModules.NotifeeApiModule;
const onForegroundEvent = jest.spyOn(notifee, 'onForegroundEvent');
const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');
const listener = jest.fn();

let presses;

function emitEvent(registration, type = EventType.PRESS, data = TARGET) {
  return registration.mock.lastCall[0]({type, detail: {notification: {data}}});
}

async function subscribeAndSettle() {
  const unsubscribe = presses.subscribeToPresses(listener);
  await jest.advanceTimersByTimeAsync(0);
  return unsubscribe;
}

beforeEach(() => {
  getInitialNotification.mockResolvedValue(null);
  presses = listenForPresses();
});

test.each([
  ['foreground', onForegroundEvent],
  ['background', onBackgroundEvent],
])('reports a press in the %s', async (_, registration) => {
  await subscribeAndSettle();

  await emitEvent(registration);

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

test('ignores a dismissal', async () => {
  await subscribeAndSettle();

  await emitEvent(onForegroundEvent, EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('ignores a notification without a target', async () => {
  await subscribeAndSettle();

  await emitEvent(onForegroundEvent, EventType.PRESS, {});

  expect(listener).not.toHaveBeenCalled();
});

test('reports the press that launched the app once', async () => {
  getInitialNotification.mockResolvedValue({notification: {data: TARGET}});
  await emitEvent(onBackgroundEvent);

  const unsubscribe = await subscribeAndSettle();
  unsubscribe();
  await subscribeAndSettle();

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

test('does not report a discarded press to the next user', async () => {
  await emitEvent(onBackgroundEvent);

  presses.discardPendingPress();
  await subscribeAndSettle();

  expect(listener).not.toHaveBeenCalled();
});

describeOnPlatform('android', () => {
  test('reports a launch that sent no event', async () => {
    getInitialNotification.mockResolvedValue({notification: {data: TARGET}});

    await subscribeAndSettle();

    expect(listener.mock.calls).toEqual([[TARGET]]);
  });
});
