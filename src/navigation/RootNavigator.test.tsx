import {screen} from '@testing-library/react-native';
import {Refusal} from '../../dev/fakeServer/fakeRouter';
import {
  ADMIN,
  DRIVER,
  renderAccount,
  renderProfile,
} from '../../dev/jest/accountScenarios';
import {pressControl, setReachable} from '../../dev/jest/interactions';
import {advanceTime, renderApp, restartApp} from '../../dev/jest/renderApp';
import {createFakeDevice} from '../../dev/standIns/fakeDevice';

const READ_RETRIES_DURATION_MS = 5000;

function getTabNames() {
  return screen.getAllByRole('tab').map(tab => tab.props.accessibilityLabel);
}

async function renderFailedFirstLoad() {
  const app = await renderAccount({
    prepareServer: server => server.setReachable(false),
  });
  await advanceTime(READ_RETRIES_DURATION_MS);
  return app;
}

test.each([
  ['a rider', {}, ['Home', 'My trips', 'Profile']],
  ['a driver', DRIVER, ['Home', 'Trips', 'Earnings', 'Profile']],
  ['an admin', ADMIN, ['Company', 'Trips', 'Fees', 'Profile']],
  [
    'an admin who drives',
    {...ADMIN, isDriver: true},
    ['Home', 'Trips', 'Earnings', 'Profile'],
  ],
])('opens the tabs of %s', async (_, me, expectedTabs) => {
  await renderAccount({me});

  expect(getTabNames()).toEqual(expectedTabs);
});

test('returns a removed driver to the role choice', async () => {
  const {server} = await renderAccount({me: DRIVER});
  Object.assign(server.account.me, {role: null, isDriver: false});
  server.failNext('get', '/me/driver/earnings', new Refusal(403, 'wrong_role'));

  await pressControl('Earnings', 'tab');

  expect(screen.getByText('How will you use Kyytitori?')).toBeOnTheScreen();
});

test('opens Welcome after a 401', async () => {
  const {server} = await renderAccount();
  server.failNext('get', '/trips', new Refusal(401, 'unauthenticated'));

  await pressControl('My trips', 'tab');

  expect(screen.getByText('Send me a code')).toBeOnTheScreen();
});

test('ignores a token that the keychain kept through a reinstall', async () => {
  const device = createFakeDevice();
  await device.services.tokenStore.setToken('old-token');

  await renderApp({device, signedIn: false});

  expect(screen.getByText('Send me a code')).toBeOnTheScreen();
});

test('shows Home at an offline launch', async () => {
  const app = await renderAccount();

  await restartApp(app, () => app.server.setReachable(false));

  expect(screen.getByRole('tab', {name: 'My trips'})).toBeOnTheScreen();
});

describe('the token', () => {
  test('is renewed at launch', async () => {
    const {device} = await renderAccount();

    expect(await device.services.tokenStore.getToken()).toBe('renewed-token');
  });

  test('stays removed when its renewal ends after sign-out', async () => {
    let finishRenewal;
    const {server, device} = await renderProfile({
      prepareServer: ({handle}) =>
        handle(
          'post',
          '/auth/renew',
          () => new Promise(resolve => (finishRenewal = resolve)),
        ),
    });
    await pressControl('Sign out');
    await pressControl('Yes, sign out');

    finishRenewal({token: 'late-token', user: server.account.me});
    await advanceTime();

    expect(await device.services.tokenStore.getToken()).toBeNull();
  });
});

describe('a failed first load', () => {
  test('hides the splash screen', async () => {
    const {device} = await renderFailedFirstLoad();

    expect(device.log.isSplashHidden).toBe(true);
  });

  test('names the cause and offers sign-out', async () => {
    await renderFailedFirstLoad();

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Sign out'})).toBeOnTheScreen();
  });

  test('recovers when the connection returns', async () => {
    const {server} = await renderFailedFirstLoad();

    await setReachable(server, true);

    expect(screen.getByRole('tab', {name: 'My trips'})).toBeOnTheScreen();
  });
});
