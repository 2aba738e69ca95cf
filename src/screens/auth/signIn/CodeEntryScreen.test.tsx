import {fireEvent, screen} from '@testing-library/react-native';
import {NETWORK_FAILURE} from '../../../../dev/fakeServer/fakeRouter';
import {renderAccount} from '../../../../dev/jest/accountScenarios';
import {pressControl, replaceText} from '../../../../dev/jest/interactions';
import {advanceTime} from '../../../../dev/jest/renderApp';

async function renderCodeEntry(me = {}) {
  const app = await renderAccount({me, signedIn: false});
  await replaceText('Email', 'aino@example.com');
  await pressControl('Send me a code');
  return app;
}

// `user.paste` would blur the input, which a correct code has unmounted by then.
async function enterCode(text) {
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), text);
  await advanceTime();
}

test('signs in with a pasted code, keeping its leading zero', async () => {
  const {server} = await renderCodeEntry();

  await enterCode('012 345');

  expect(server.getRequests('post', '/auth/verify')).toMatchObject([
    {body: {email: 'aino@example.com', code: '012345'}},
  ]);
  expect(screen.getByRole('tab', {name: 'My trips'})).toBeOnTheScreen();
});

test('sends nothing before the sixth digit', async () => {
  const {server} = await renderCodeEntry();

  await enterCode('01234');

  expect(server.getRequests('post', '/auth/verify')).toEqual([]);
});

test('stays on the screen with empty boxes after a wrong code', async () => {
  await renderCodeEntry();

  await enterCode('999999');

  expect(screen.getByText(/^That code is not right/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

test('retries the same code after a network failure', async () => {
  const {server} = await renderCodeEntry();
  server.failNext('post', '/auth/verify', NETWORK_FAILURE);
  await enterCode('012345');

  await pressControl('Try again');

  expect(screen.getByRole('tab', {name: 'My trips'})).toBeOnTheScreen();
});

test('allows no resend for 30 seconds', async () => {
  await renderCodeEntry();

  await advanceTime(28_000);

  expect(screen.getByRole('button', {name: /^New code in/})).toBeDisabled();
});

test('restarts the countdown after a resend', async () => {
  const {server} = await renderCodeEntry();
  await advanceTime(31_000);

  await pressControl('Send a new code');

  expect(server.getRequests('post', '/auth/code')).toHaveLength(2);
  expect(screen.getByText('New code in 0:30')).toBeOnTheScreen();
});

test('returns to the typed address to change it', async () => {
  await renderCodeEntry();

  await pressControl('aino@example.com, change address');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('aino@example.com');
});

test("switches to the account's language at sign-in", async () => {
  await renderCodeEntry({language: 'sv'});

  await enterCode('012345');

  expect(screen.getByRole('tab', {name: 'Profil'})).toBeOnTheScreen();
});
