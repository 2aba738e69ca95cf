import {screen} from '@testing-library/react-native';
import {AxiosError} from 'axios';
import {
  buildFieldRefusal,
  NETWORK_FAILURE,
  Refusal,
} from '../../../../dev/fakeServer/fakeRouter';
import {renderAccount} from '../../../../dev/jest/accountScenarios';
import {
  pressControl,
  pressText,
  replaceText,
} from '../../../../dev/jest/interactions';
import {renderApp} from '../../../../dev/jest/renderApp';
import {en} from '../../../i18n/en';

async function submitEmail(email = 'aino@example.com') {
  await replaceText('Email', email);
  await pressControl('Send me a code');
}

function refuseWithRetryAfter(server, seconds) {
  server.handle('post', '/auth/code', () => {
    throw new AxiosError('rate_limited', undefined, undefined, undefined, {
      status: 429,
      data: JSON.stringify({code: 'rate_limited'}),
      headers: {'retry-after': String(seconds)},
    });
  });
}

test('requests a code for the trimmed, lower-case address', async () => {
  const {server} = await renderAccount({signedIn: false});

  await submitEmail(' Aino@Example.COM ');

  expect(server.getRequests('post', '/auth/code')).toMatchObject([
    {body: {email: 'aino@example.com', language: 'en'}},
  ]);
});

test('refuses a malformed address without a call', async () => {
  const {server} = await renderAccount({signedIn: false});

  await submitEmail('aino@example');

  expect(screen.getByText(/^Enter an email address/)).toBeOnTheScreen();
  expect(server.getRequests('post', '/auth/code')).toEqual([]);
});

test("shows the server's refusal of the address beside the field", async () => {
  const {server} = await renderAccount({signedIn: false});
  server.failNext(
    'post',
    '/auth/code',
    buildFieldRefusal('email', 'email_invalid'),
  );

  await submitEmail();

  expect(screen.getByHintText(/^Enter an email address/)).toBeOnTheScreen();
});

test('shows a rejected mailbox beside the field', async () => {
  const {server} = await renderAccount({signedIn: false});
  server.failNext('post', '/auth/code', new Refusal(422, 'mailbox_rejected'));

  await submitEmail();

  expect(screen.getByHintText(en.errors.mailbox_rejected)).toBeOnTheScreen();
});

test('keeps the address after a network failure', async () => {
  const {server} = await renderAccount({signedIn: false});
  server.failNext('post', '/auth/code', NETWORK_FAILURE);

  await submitEmail();

  expect(screen.getByText(/^Check your connection/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('aino@example.com')).toBeOnTheScreen();
});

test('opens code entry when a code was sent moments ago', async () => {
  const {server} = await renderAccount({signedIn: false});
  refuseWithRetryAfter(server, 12);

  await submitEmail();

  expect(screen.getByText('New code in 0:12')).toBeOnTheScreen();
});

test('reports the hourly limit of codes', async () => {
  const {server} = await renderAccount({signedIn: false});
  refuseWithRetryAfter(server, 1800);

  await submitEmail();

  expect(screen.getByText(/^Too many attempts/)).toBeOnTheScreen();
});

test("starts in the phone's language", async () => {
  await renderAccount({signedIn: false, deviceState: {languageCode: 'fi'}});

  expect(screen.getByText('Lähetä koodi')).toBeOnTheScreen();
});

test('keeps the chosen language after a restart', async () => {
  const {device, unmount} = await renderAccount({signedIn: false});
  await pressControl('Language: English');
  await pressControl('Svenska', 'radio');

  unmount();
  await renderApp({device, signedIn: false});

  expect(screen.getByText('Skicka en kod')).toBeOnTheScreen();
});

test.each([
  ['terms', 'Prices and payment'],
  ['privacy notice', 'Who sees what'],
])('opens the %s before sign-in', async (link, heading) => {
  await renderAccount({signedIn: false});

  await pressText(link);

  expect(screen.getByText(heading)).toBeOnTheScreen();
});
