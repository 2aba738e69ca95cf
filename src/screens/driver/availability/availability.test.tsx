import {act, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {Refusal} from '../../../../dev/fakeServer/fakeRouter';
import {renderDriverApp} from '../../../../dev/jest/driverScenarios';
import {pressControl, setReachable} from '../../../../dev/jest/interactions';
import {advanceTime} from '../../../../dev/jest/renderApp';

const UNAVAILABLE = {settings: {available: false}};

function getUpdates(server) {
  return server.getRequests('patch', '/me/driver').map(({body}) => body);
}

test('going available sends the position and the vehicle', async () => {
  const {server} = await renderDriverApp(UNAVAILABLE);

  await pressControl('Go available');

  expect(getUpdates(server)).toEqual([
    {
      available: true,
      lastLat: 60.1686,
      lastLng: 24.9421,
      vehicleId: 'vehicle-1',
    },
  ]);
  expect(screen.getByText('Available')).toBeOnTheScreen();
});

test('going offline takes one tap', async () => {
  await renderDriverApp();

  await pressControl('Go offline');

  expect(screen.getByText('Ready to drive?')).toBeOnTheScreen();
});

test('a failed change is reported and leaves the driver available', async () => {
  const {server} = await renderDriverApp();
  await setReachable(server, false);

  await pressControl('Go offline');

  expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByText('Available')).toBeOnTheScreen();
});

describe('location access', () => {
  test('an explanation precedes the system prompt', async () => {
    const {device} = await renderDriverApp(UNAVAILABLE, {
      locationAccess: 'requestable',
    });

    await pressControl('Go available');

    expect(screen.getByText(/also with the screen locked/)).toBeOnTheScreen();
    expect(device.state.locationAccess).toBe('requestable');
  });

  test('granting it makes the driver available', async () => {
    await renderDriverApp(UNAVAILABLE, {locationAccess: 'requestable'});
    await pressControl('Go available');

    await pressControl('Continue');

    expect(screen.getByText('Available')).toBeOnTheScreen();
  });

  test('denying it explains why the driver stays unavailable', async () => {
    const {server} = await renderDriverApp(UNAVAILABLE, {
      locationAccess: 'requestable',
      locationAnswer: 'requestable',
    });
    await pressControl('Go available');

    await pressControl('Continue');

    expect(screen.getByText('Location is needed')).toBeOnTheScreen();
    expect(getUpdates(server)).toEqual([]);
  });

  test.each([
    ['blocked', 'Location is not allowed'],
    ['approximate', 'Precise location is off'],
    ['disabled', 'Location services are off'],
  ])('%s access links to the settings', async (locationAccess, title) => {
    const {device} = await renderDriverApp(UNAVAILABLE, {locationAccess});
    await pressControl('Go available');

    await pressControl('Open settings');

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(device.log.settingsOpenCount).toBe(1);
  });

  test('granting it in the settings completes the change on return', async () => {
    AppState.addEventListener.mockClear();
    const {device} = await renderDriverApp(UNAVAILABLE, {
      locationAccess: 'blocked',
    });
    await pressControl('Go available');

    act(() => {
      device.update({locationAccess: 'granted'});
      AppState.addEventListener.mock.calls.forEach(([, listener]) =>
        listener('active'),
      );
    });
    await advanceTime();

    expect(screen.getByText('Available')).toBeOnTheScreen();
  });
});

describe('refusals', () => {
  test.each([
    [{companyStatus: 'pending'}, /once Kyytitori has approved/],
    [{companyStatus: 'suspended'}, /cannot go available for now/],
    [{vehicles: []}, /Ask your company's admin to add yours/],
  ])('%j is explained and nothing is sent', async (settings, explanation) => {
    const {server} = await renderDriverApp({
      settings: {available: false, ...settings},
    });

    await pressControl('Go available');

    expect(screen.getByRole('button', {name: 'Close'})).toBeOnTheScreen();
    expect(screen.getAllByText(explanation)).not.toHaveLength(0);
    expect(getUpdates(server)).toEqual([]);
  });

  test('a refusal by the server is explained', async () => {
    const {server} = await renderDriverApp(UNAVAILABLE);
    server.failNext(
      'patch',
      '/me/driver',
      new Refusal(409, 'company_suspended'),
    );

    await pressControl('Go available');

    expect(screen.getByText('Your company is suspended')).toBeOnTheScreen();
  });

  test('a company that has just been approved is not refused', async () => {
    const {server} = await renderDriverApp({
      settings: {available: false, companyStatus: 'pending'},
    });
    server.driver.settings.companyStatus = 'approved';

    await pressControl('Go available');

    expect(screen.getByText('Available')).toBeOnTheScreen();
  });

  test('an admin with no vehicle is taken to the vehicle form', async () => {
    await renderDriverApp({
      isAdmin: true,
      settings: {available: false, vehicles: []},
    });

    await pressControl('Add a vehicle');

    expect(screen.getByLabelText('Plate number')).toBeOnTheScreen();
  });
});
