import {act, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {Refusal} from '../../dev/fakeServer/fakeRouter';
import {buildRiderOffer} from '../../dev/fakeServer/records/requests';
import {DRIVER, renderAccount} from '../../dev/jest/accountScenarios';
import {setReachable} from '../../dev/jest/interactions';
import {advanceTime} from '../../dev/jest/renderApp';
import {renderOffers} from '../../dev/jest/riderScenarios';

const BANNER = 'You are offline. Reconnecting…';

async function returnToForeground() {
  act(() => {
    for (const [event, listener] of AppState.addEventListener.mock.calls) {
      if (event === 'change') {
        listener('active');
      }
    }
  });
  await advanceTime();
}

beforeEach(() => AppState.addEventListener.mockClear());

test('shows the banner when the phone loses its network', async () => {
  const {device} = await renderAccount();

  act(() => device.update({isConnected: false}));

  expect(screen.getByText(BANNER)).toBeOnTheScreen();
});

test('shows the banner when the socket drops', async () => {
  const {server} = await renderAccount();

  await setReachable(server, false);

  expect(screen.getByText(BANNER)).toBeOnTheScreen();
});

test('hides the banner on reconnection', async () => {
  const {server} = await renderAccount();
  await setReachable(server, false);

  await setReachable(server, true);

  expect(screen.queryByText(BANNER)).not.toBeOnTheScreen();
});

test('refetches on reconnection an offer whose event was lost', async () => {
  const {server} = await renderOffers();
  await setReachable(server, false);
  server.rider.offers.push(buildRiderOffer({priceCents: 4500}));

  await setReachable(server, true);

  expect(screen.getByText('€45')).toBeOnTheScreen();
});

test('shows on resume an offer that arrived while the socket was silently dead', async () => {
  const {server} = await renderOffers();
  server.rider.offers.push(buildRiderOffer({priceCents: 4500}));

  await returnToForeground();

  expect(screen.getByText('€45')).toBeOnTheScreen();
});

test('returns a driver to the role choice as soon as the company removes them', async () => {
  const {server} = await renderAccount({me: DRIVER});
  Object.assign(server.account.me, {role: null, isDriver: false});

  act(() => server.emit('company:changed', {companyId: DRIVER.companyId}));
  await advanceTime();

  expect(screen.getByText('How will you use Kyytitori?')).toBeOnTheScreen();
});

test('ends the session when the server closes the socket of a revoked token', async () => {
  const {server} = await renderAccount();
  server.failNext('get', '/me', new Refusal(401, 'unauthenticated'));

  act(() => server.transport.createSocket().disconnect('io server disconnect'));
  await advanceTime();

  expect(screen.getByText('Send me a code')).toBeOnTheScreen();
});

test('opens no socket while signed out', async () => {
  const {server} = await renderAccount({signedIn: false});

  await returnToForeground();

  expect(server.transport.createSocket().connected).toBe(false);
});
