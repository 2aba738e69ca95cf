import '../../../../dev/jest/nativeLibraries';
import Geolocation from '@react-native-community/geolocation';
import {AppState, NativeModules} from 'react-native';
import BackgroundService from 'react-native-background-actions';
import {check, PERMISSIONS} from 'react-native-permissions';
import {
  buildFix,
  failPositionReads,
  HELSINKI,
  POSITION_UNAVAILABLE,
  setPermission,
} from '../../../../dev/jest/nativeLocation';
import {describeOnPlatform} from '../../../../dev/jest/platformTests';
import {createLocationService} from './createLocationService';

const INTERVAL_MS = 15_000;
const ESPOO = {lat: 60.2, lng: 24.65};

let location;
let options;

function emitFix(position) {
  Geolocation.watchPosition.mock.lastCall[0](buildFix(position));
}

function provideNetworkFixOnly() {
  Geolocation.getCurrentPosition.mockImplementation(
    (onFix, onError, {enableHighAccuracy}) =>
      enableHighAccuracy ? onError({code: 3}) : onFix(buildFix(HELSINKI)),
  );
}

beforeEach(() => {
  AppState.currentState = 'active';
  location = createLocationService();
  options = {
    intervalMs: INTERVAL_MS,
    notification: {title: 'Sharing', body: 'While available'},
    suspensionAlert: {title: 'Stopped', body: 'Open the app'},
    onPosition: jest.fn(),
    onAccessLost: jest.fn(),
  };
});

afterEach(() => location.stopTracking());

test('falls back to a network fix without satellites', async () => {
  provideNetworkFixOnly();

  expect(await location.getCurrentPosition()).toEqual(HELSINKI);
});

test('a read rejects without any fix', async () => {
  await expect(location.getCurrentPosition()).rejects.toMatchObject({code: 3});
});

test('a read never shows a permission prompt', async () => {
  provideNetworkFixOnly();

  await location.getCurrentPosition();

  expect(Geolocation.setRNConfiguration.mock.lastCall[0]).toMatchObject({
    skipPermissionRequests: true,
  });
});

test("a read during tracking returns the watch's fix", async () => {
  await location.startTracking(options);
  emitFix(ESPOO);

  expect(await location.getCurrentPosition()).toEqual(ESPOO);
});

test('reports the first fix at once and the latest one at each interval', async () => {
  await location.startTracking(options);

  [HELSINKI, {lat: 60.18, lng: 24.8}, ESPOO].forEach(emitFix);
  await jest.advanceTimersByTimeAsync(INTERVAL_MS);

  expect(options.onPosition.mock.calls).toEqual([[HELSINKI], [ESPOO]]);
});

test('keeps reporting while parked', async () => {
  await location.startTracking(options);
  emitFix(HELSINKI);

  await jest.advanceTimersByTimeAsync(4 * INTERVAL_MS);

  expect(options.onPosition).toHaveBeenCalledTimes(5);
});

test('reports nothing after it is stopped', async () => {
  await location.startTracking(options);
  emitFix(HELSINKI);

  await location.stopTracking();
  await jest.advanceTimersByTimeAsync(INTERVAL_MS);

  expect(options.onPosition).toHaveBeenCalledTimes(1);
  expect(Geolocation.clearWatch).toHaveBeenCalledTimes(1);
});

test('a stop cancels a start that is in progress', async () => {
  await Promise.all([location.startTracking(options), location.stopTracking()]);

  expect(Geolocation.watchPosition).not.toHaveBeenCalled();
});

test('does not start without access', async () => {
  setPermission('blocked');

  await location.startTracking(options);

  expect(options.onAccessLost).toHaveBeenCalledWith('blocked');
  expect(Geolocation.watchPosition).not.toHaveBeenCalled();
  expect(BackgroundService.start).not.toHaveBeenCalled();
});

test('reports revoked access in place of the old position', async () => {
  await location.startTracking(options);
  emitFix(HELSINKI);

  setPermission('blocked');
  await jest.advanceTimersByTimeAsync(INTERVAL_MS);

  expect(options.onAccessLost).toHaveBeenCalledWith('blocked');
  expect(options.onPosition).toHaveBeenCalledTimes(1);
});

test('a lost signal is not lost access', async () => {
  await location.startTracking(options);

  await Geolocation.watchPosition.mock.lastCall[1]({code: 2});

  expect(options.onAccessLost).not.toHaveBeenCalled();
});

test('waits for the foreground before it starts', async () => {
  AppState.currentState = 'background';
  const started = location.startTracking(options);
  await jest.advanceTimersByTimeAsync(INTERVAL_MS);
  expect(Geolocation.watchPosition).not.toHaveBeenCalled();

  AppState.addEventListener.mock.lastCall[1]('active');
  await started;

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
});

describeOnPlatform('ios', () => {
  const {createTriggerNotification, cancelNotification} =
    NativeModules.NotifeeApiModule;

  test('keeps the suspension alert two minutes ahead', async () => {
    await location.startTracking(options);

    await jest.advanceTimersByTimeAsync(20 * INTERVAL_MS);

    expect(createTriggerNotification).toHaveBeenLastCalledWith(
      expect.objectContaining({id: 'trackingSuspended', title: 'Stopped'}),
      expect.objectContaining({timestamp: Date.now() + 2 * 60_000}),
    );
  });

  test('cancels the suspension alert when it is stopped', async () => {
    await location.startTracking(options);

    await location.stopTracking();

    expect(cancelNotification).toHaveBeenCalledWith('trackingSuspended');
  });

  test('configures the watch for the background', async () => {
    await location.startTracking(options);

    expect(Geolocation.setRNConfiguration).toHaveBeenLastCalledWith({
      authorizationLevel: 'always',
      skipPermissionRequests: false,
    });
  });

  test.each([
    ['granted', 2],
    ['blocked', 1],
  ])(
    'with "Always" %s, five minutes start %i watches',
    async (status, count) => {
      check.mockImplementation(async permission =>
        permission === PERMISSIONS.IOS.LOCATION_ALWAYS ? status : 'granted',
      );
      await location.startTracking(options);

      await jest.advanceTimersByTimeAsync(5 * 60_000);

      expect(Geolocation.watchPosition).toHaveBeenCalledTimes(count);
    },
  );
});

describeOnPlatform('android', () => {
  test('runs a foreground service of type location', async () => {
    await location.startTracking(options);

    expect(BackgroundService.start.mock.lastCall[1]).toMatchObject({
      foregroundServiceType: ['location'],
      taskTitle: 'Sharing',
      taskDesc: 'While available',
    });
  });

  test('stops the service only after its task has started', async () => {
    BackgroundService.start.mockResolvedValueOnce();
    const started = location.startTracking(options);
    await jest.advanceTimersByTimeAsync(100);
    const stopped = location.stopTracking();
    await jest.advanceTimersByTimeAsync(100);
    expect(BackgroundService.stop).not.toHaveBeenCalled();

    BackgroundService.start.mock.lastCall[0]();
    await Promise.all([started, stopped]);

    expect(BackgroundService.stop).toHaveBeenCalledTimes(1);
  });

  test('rejects when Android refuses the service', async () => {
    BackgroundService.start.mockRejectedValueOnce(new Error('not allowed'));

    await expect(location.startTracking(options)).rejects.toThrow(
      'not allowed',
    );
  });

  test('reports a network fix while the watch has no satellites', async () => {
    provideNetworkFixOnly();

    await location.startTracking(options);
    await jest.advanceTimersByTimeAsync(100);

    expect(options.onPosition).toHaveBeenCalledWith(HELSINKI);
  });

  test('notices that location was switched off', async () => {
    await location.startTracking(options);

    failPositionReads(POSITION_UNAVAILABLE);
    await jest.advanceTimersByTimeAsync(INTERVAL_MS);

    expect(options.onAccessLost).toHaveBeenCalledWith('disabled');
  });
});
