import {screen} from '@testing-library/react-native';
import {NETWORK_FAILURE} from '../../../../dev/fakeServer/fakeRouter';
import {
  ADMIN,
  DRIVER,
  renderProfile,
} from '../../../../dev/jest/accountScenarios';
import {
  pressControl,
  pressText,
  replaceText,
} from '../../../../dev/jest/interactions';
import {darkColors} from '../../../theme/tokens';

async function requestDeletion() {
  await pressText('Request data deletion');
  await pressControl('Yes, delete my data');
}

test('shows an edited name as typed', async () => {
  await renderProfile();
  await pressControl('Edit profile');
  await replaceText('Name', "<b>Åsa</b> O'Brien 🚕");

  await pressControl('Save');

  expect(screen.getByText("<b>Åsa</b> O'Brien 🚕")).toBeOnTheScreen();
});

test('saves the language to the account and switches to it', async () => {
  const {server} = await renderProfile();
  await pressText('Language');

  await pressControl('Suomi', 'radio');

  expect(server.account.me.language).toBe('fi');
  expect(screen.getByText('Asetukset')).toBeOnTheScreen();
});

test('keeps the language when saving it fails', async () => {
  const {server} = await renderProfile();
  server.failNext('patch', '/me', NETWORK_FAILURE);
  await pressText('Language');

  await pressControl('Suomi', 'radio');

  expect(screen.getByText(/^Check your connection/)).toBeOnTheScreen();
});

test('switches to the dark theme', async () => {
  await renderProfile();
  await pressText('Theme');

  await pressText('Dark');

  expect(screen.getByText('Aino Virtanen')).toHaveStyle({
    color: darkColors.text,
  });
});

test("opens the phone's settings for blocked notifications", async () => {
  const {device} = await renderProfile({
    deviceState: {notificationPermission: 'blocked'},
  });

  await pressText('Notifications');

  expect(device.log.settingsOpenCount).toBe(1);
});

test("shares the user's data as a file", async () => {
  const {device} = await renderProfile();

  await pressText('Export my data');

  expect(device.log.shared).toEqual(['kyytitori-data.json']);
});

test("lists the server's data credits", async () => {
  await renderProfile();

  await pressText('Data credits');

  expect(screen.getByText('CC BY 4.0')).toBeOnTheScreen();
});

test('shows "New" for a driver with no ratings', async () => {
  await renderProfile({
    me: DRIVER,
    prepareServer: server =>
      Object.assign(server.driver.settings, {ratingAvg: null, ratingCount: 0}),
  });

  expect(screen.getByText('New')).toBeOnTheScreen();
});

test("gives an admin who drives the company's fees", async () => {
  await renderProfile({me: {...ADMIN, isDriver: true}});

  await pressText('Company');
  await pressText('Fees');

  expect(screen.getByText('January 2027: fees so far')).toBeOnTheScreen();
});

describe('data deletion', () => {
  test('shows as pending, with its deadline', async () => {
    await renderProfile();

    await requestDeletion();

    expect(screen.getByText('Pending')).toBeOnTheScreen();
    expect(screen.getByText(/^Done by 14 Feb 2027/)).toBeOnTheScreen();
  });

  test('can be withdrawn', async () => {
    const {server} = await renderProfile();
    await requestDeletion();

    await pressControl('Withdraw the request');

    expect(server.account.me.deletion).toBeNull();
    expect(screen.getByText('Request data deletion')).toBeOnTheScreen();
  });

  test('shows a failure in its dialog', async () => {
    const {server} = await renderProfile();
    server.failNext('post', '/me/deletion', NETWORK_FAILURE);

    await requestDeletion();

    expect(screen.getByText(/^Check your connection/)).toBeOnTheScreen();
  });

  test('tells an admin that the company will be suspended', async () => {
    await renderProfile({me: ADMIN});

    await pressText('Request data deletion');

    expect(screen.getByText(/company is then suspended/)).toBeOnTheScreen();
  });
});
