import {screen} from '@testing-library/react-native';
import {
  buildDriverTrip,
  buildRiderTrip,
  formatTimeFromNow,
} from '../../dev/fakeServer/records/trips';
import {DRIVER, renderProfile} from '../../dev/jest/accountScenarios';
import {pressControl, setReachable} from '../../dev/jest/interactions';
import {advanceTime, renderApp, restartApp} from '../../dev/jest/renderApp';
import {QUERY_CACHE_KEY} from '../context/QueryProvider';

const QUEUE_KEY = 'statusQueue:user-1';
const RETRY_DELAY_MS = 10_000;

async function signOut() {
  await pressControl('Sign out');
  await pressControl('Yes, sign out');
}

async function renderWithUnsentTap() {
  const app = await renderProfile({me: DRIVER});
  const tap = {
    tripId: buildDriverTrip().id,
    idempotencyKey: 'key-1',
    body: {status: 'arrived', expectedStatus: 'assigned'},
  };
  await restartApp(app, () => {
    app.server.setReachable(false);
    void app.device.services.storage.setItem(QUEUE_KEY, JSON.stringify([tap]));
  });
  await pressControl('Profile', 'tab');
  return app;
}

test('revokes the session on the server and opens Welcome', async () => {
  const {server} = await renderProfile();

  await signOut();

  expect(server.getRequests('post', '/auth/logout')).toHaveLength(1);
  expect(screen.getByText('Send me a code')).toBeOnTheScreen();
});

test('removes the token from the keychain', async () => {
  const {device} = await renderProfile();

  await signOut();

  expect(await device.services.tokenStore.getToken()).toBeNull();
});

describe('while the server is unreachable', () => {
  async function renderOfflineSignOut() {
    const app = await renderProfile();
    await setReachable(app.server, false);
    await signOut();
    return app;
  }

  test('stays signed out after a restart', async () => {
    const {server, device, unmount} = await renderOfflineSignOut();
    unmount();

    await renderApp({server, device, signedIn: false});

    expect(screen.getByText('Send me a code')).toBeOnTheScreen();
  });

  test('revokes the session when the connection returns', async () => {
    const {server} = await renderOfflineSignOut();

    await setReachable(server, true);
    await advanceTime(3 * RETRY_DELAY_MS);

    expect(server.getRequests('post', '/auth/logout')).toHaveLength(1);
  });

  test('revokes the session at the next launch', async () => {
    const {server, device, unmount} = await renderOfflineSignOut();
    unmount();
    server.setReachable(true);

    await renderApp({server, device, signedIn: false});

    expect(server.getRequests('post', '/auth/logout')).toHaveLength(1);
  });

  test('a late revocation keeps the token of a new sign-in', async () => {
    const {server, device} = await renderOfflineSignOut();
    await device.services.tokenStore.setToken('new-token');

    await setReachable(server, true);
    await advanceTime(RETRY_DELAY_MS);

    expect(await device.services.tokenStore.getToken()).toBe('new-token');
  });
});

test("leaves none of the user's data in the stored cache", async () => {
  const {device} = await renderProfile();
  const readCache = () => device.services.storage.getItem(QUERY_CACHE_KEY);
  await advanceTime(2000);
  expect(await readCache()).toContain('Aino');

  await signOut();
  await advanceTime(2000);

  expect(await readCache()).not.toContain('Aino');
});

test('cancels scheduled reminders', async () => {
  const {device} = await renderProfile({
    prepareServer: server => {
      server.trips.items = [
        buildRiderTrip({activeFrom: formatTimeFromNow(90)}),
      ];
    },
  });
  expect(device.log.scheduled.size).toBe(1);

  await signOut();

  expect(device.log.scheduled.size).toBe(0);
});

test('warns about unsent status taps', async () => {
  await renderWithUnsentTap();

  await pressControl('Sign out');

  expect(
    screen.getByText(/^1 trip update has not been sent/),
  ).toBeOnTheScreen();
});

test('drops unsent status taps after the warning', async () => {
  const {device} = await renderWithUnsentTap();

  await signOut();

  expect(
    JSON.parse((await device.services.storage.getItem(QUEUE_KEY)) ?? '[]'),
  ).toEqual([]);
});
