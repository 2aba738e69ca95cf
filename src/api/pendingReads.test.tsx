import {screen} from '@testing-library/react-native';
import {buildPage} from '../../dev/fakeServer/fakeRouter';
import {
  buildDriverOffer,
  buildDriverRequest,
} from '../../dev/fakeServer/records/driver';
import {renderDriverApp} from '../../dev/jest/driverScenarios';
import {
  emitEvent,
  pressControl,
  setReachable,
} from '../../dev/jest/interactions';
import {advanceTime} from '../../dev/jest/renderApp';
import {renderOffers} from '../../dev/jest/riderScenarios';

const LATENCY_MS = 2000;

/** Starts a read of `path` whose response shows the records as they were at its start. */
async function startSlowRead(server, path, getItems) {
  server.handle('get', path, () => {
    const page = buildPage([...getItems()]);
    return new Promise(resolve => setTimeout(resolve, LATENCY_MS, page));
  });
  await setReachable(server, false);
  await setReachable(server, true);
}

test('a slow read does not reopen a request that closed meanwhile', async () => {
  const {server} = await renderOffers();
  await pressControl('Back');
  const getOpenRequestCard = () => screen.queryByText('Your request is open');
  expect(getOpenRequestCard()).toBeOnTheScreen();
  await startSlowRead(server, '/requests', () => server.rider.requests);

  server.rider.requests = [];
  await emitEvent(server, 'request:closed', {
    requestId: 'request-1',
    version: 2,
    status: 'cancelled',
  });
  await advanceTime(LATENCY_MS);

  expect(getOpenRequestCard()).toBeNull();
});

test('a slow read does not restore an offer that was withdrawn meanwhile', async () => {
  const {server} = await renderDriverApp({
    requests: [buildDriverRequest()],
    offers: [buildDriverOffer()],
  });
  await startSlowRead(server, '/me/driver/offers', () => server.driver.offers);

  const offer = buildDriverOffer({status: 'withdrawn', version: 2});
  server.driver.offers = [offer];
  await emitEvent(server, 'offer:update', offer);
  await advanceTime(LATENCY_MS);

  expect(screen.queryByText('Offered €40')).toBeNull();
});
