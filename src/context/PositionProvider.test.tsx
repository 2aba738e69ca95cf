import {act, screen} from '@testing-library/react-native';
import {Refusal} from '../../dev/fakeServer/fakeRouter';
import {
  buildDriverTrip,
  formatTimeFromNow,
} from '../../dev/fakeServer/records/trips';
import {renderDriverApp} from '../../dev/jest/driverScenarios';
import {pressControl, setReachable} from '../../dev/jest/interactions';
import {advanceTime} from '../../dev/jest/renderApp';

const settings = {available: false};

test('an available driver reports a position every 15 seconds', async () => {
  const {server} = await renderDriverApp();
  server.receivedEvents.length = 0;

  await advanceTime(45_000);

  expect(server.receivedEvents).toEqual(
    Array(3).fill({
      name: 'driver:position',
      payload: {lat: 60.1686, lng: 24.9421},
    }),
  );
});

test('a reconnection reports only the latest position, at once', async () => {
  const {server, device} = await renderDriverApp();
  await setReachable(server, false);
  server.receivedEvents.length = 0;
  act(() => device.update({position: {lat: 60.2, lng: 24.9}}));
  act(() => device.update({position: {lat: 60.3, lng: 24.9}}));

  await setReachable(server, true);

  expect(server.receivedEvents).toMatchObject([{payload: {lat: 60.3}}]);
});

test('going offline stops tracking', async () => {
  const {device} = await renderDriverApp();

  await pressControl('Go offline');

  expect(device.isTracking()).toBe(false);
});

test('an active trip tracks an unavailable driver', async () => {
  const {device} = await renderDriverApp({
    settings,
    trips: [buildDriverTrip()],
  });

  expect(device.isTracking()).toBe(true);
});

test('a booking does not track an unavailable driver', async () => {
  const booking = buildDriverTrip({activeFrom: formatTimeFromNow(60)});

  const {device} = await renderDriverApp({settings, trips: [booking]});

  expect(device.isTracking()).toBe(false);
});

test('the end of the session stops tracking', async () => {
  const {server, device} = await renderDriverApp();
  server.failNext('patch', '/me/driver', new Refusal(401, 'unauthenticated'));

  await pressControl('Go offline');

  expect(device.isTracking()).toBe(false);
});

describe('access revoked during a trip', () => {
  async function revokeAccess() {
    const {device} = await renderDriverApp({trips: [buildDriverTrip()]});
    act(() => device.update({locationAccess: 'requestable'}));
    await advanceTime();
    return device;
  }

  test('the driver is told', async () => {
    await revokeAccess();

    expect(screen.getByText(/cannot follow your taxi/)).toBeOnTheScreen();
  });

  test('granting it again resumes tracking', async () => {
    const device = await revokeAccess();

    await pressControl('Share location');
    await pressControl('Continue');

    expect(device.isTracking()).toBe(true);
  });
});
