import {screen} from '@testing-library/react-native';
import {renderAccount} from '../dev/jest/accountScenarios';
import {pressControl} from '../dev/jest/interactions';

/** A role that this version of the app does not know has no navigator to render. */
function renderCrashingApp() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  return renderAccount({me: {role: 'dispatcher'}});
}

afterEach(() => jest.restoreAllMocks());

test('hides the splash screen when signed out', async () => {
  const {device} = await renderAccount({signedIn: false});

  expect(device.log.isSplashHidden).toBe(true);
});

test('reports an error thrown while rendering', async () => {
  const {device} = await renderCrashingApp();

  expect(device.log.errors).toEqual([expect.any(Error)]);
});

test('restarts from the error screen', async () => {
  const {server} = await renderCrashingApp();
  server.account.me.role = 'rider';

  await pressControl('Restart');

  expect(screen.getByRole('tab', {name: 'My trips'})).toBeOnTheScreen();
});
