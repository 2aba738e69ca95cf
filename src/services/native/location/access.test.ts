import '../../../../dev/jest/nativeLibraries';
import {Linking} from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
} from 'react-native-permissions';
import {
  failPositionReads,
  POSITION_UNAVAILABLE,
  setPermission,
} from '../../../../dev/jest/nativeLocation';
import {describeOnPlatform} from '../../../../dev/jest/platformTests';
import {createLocationAccess} from './access';

test.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('reports the status %s as %s', async (status, expectedAccess) => {
  setPermission(status);

  expect(await createLocationAccess().checkAccess()).toBe(expectedAccess);
});

test('reports access without precise location as approximate', async () => {
  setPermission('granted', {isPrecise: false});

  expect(await createLocationAccess().checkAccess()).toBe('approximate');
});

test("opens the app's settings for blocked access", async () => {
  await createLocationAccess().openSettings('blocked');

  expect(openSettings).toHaveBeenCalledWith();
});

describeOnPlatform('ios', () => {
  test.each([
    ['rider', PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
    ['driver', PERMISSIONS.IOS.LOCATION_ALWAYS],
  ])('a %s is asked for %s', async (purpose, expectedPermission) => {
    await createLocationAccess().requestAccess(purpose);

    expect(request).toHaveBeenCalledWith(expectedPermission);
  });

  test('"While Using" is enough for a driver', async () => {
    request.mockResolvedValueOnce('blocked');

    expect(await createLocationAccess().requestAccess('driver')).toBe(
      'granted',
    );
  });
});

describeOnPlatform('android', () => {
  const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} = PERMISSIONS.ANDROID;

  async function createBlockedAccess() {
    setPermission('denied');
    requestMultiple.mockResolvedValueOnce({
      [ACCESS_COARSE_LOCATION]: 'blocked',
    });
    const access = createLocationAccess();
    await access.requestAccess('rider');
    return access;
  }

  test('requests precise and approximate location together', async () => {
    await createLocationAccess().requestAccess('driver');

    expect(requestMultiple).toHaveBeenCalledWith([
      ACCESS_FINE_LOCATION,
      ACCESS_COARSE_LOCATION,
    ]);
  });

  test('remembers a block that a check reports as denied', async () => {
    const access = await createBlockedAccess();

    expect(await access.checkAccess()).toBe('blocked');
  });

  test('offers the prompt again after a visit to Settings', async () => {
    const access = await createBlockedAccess();

    await access.openSettings('blocked');

    expect(await access.checkAccess()).toBe('requestable');
  });

  test('reports location that is switched off', async () => {
    failPositionReads(POSITION_UNAVAILABLE);

    expect(await createLocationAccess().checkAccess()).toBe('disabled');
  });

  test("opens the system's location switch when it is off", async () => {
    await createLocationAccess().openSettings('disabled');

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.LOCATION_SOURCE_SETTINGS',
    );
  });
});
