import {test as base, expect} from './support/fixtures';
import {openPhone as openPhoneAt} from './support/phone';
import {createRequest, sendOffer} from './support/rides';
import {choosePlace} from './support/steps';
import {startTcpProxy} from './support/tcpProxy';

const OFFLINE_BANNER = 'You are offline. Reconnecting…';
// Socket.IO waits up to 15 s between attempts.
const RECONNECTION_TIMEOUT_MS = 30_000;

const test = base.extend<{tcpProxy: Awaited<ReturnType<typeof startTcpProxy>>}>(
  {
    tcpProxy: async ({server}, provide) => {
      const tcpProxy = await startTcpProxy(server.url);
      await provide(tcpProxy);
      tcpProxy.stop();
    },
  },
);

test('the app shows an offer that arrived while the server was unreachable', async ({
  accounts,
  browser,
  tcpProxy,
  variant,
}) => {
  const driver = await accounts.createDriver();
  const rider = await accounts.createRider();
  const request = await createRequest(rider);
  const phone = await openPhoneAt(browser, tcpProxy.url, variant, {
    account: rider,
  });
  await expect(phone.getText('Waiting for offers…')).toBeVisible();

  tcpProxy.cut();
  await expect(phone.getText(OFFLINE_BANNER)).toBeVisible();
  await sendOffer(driver, request.id);
  // The outage lasts beyond a reconnection attempt.
  const socket = await phone.page.waitForEvent('websocket');
  await expect.poll(() => socket.isClosed()).toBe(true);
  tcpProxy.restore();

  await expect(phone.getButton(/Mikko.*€40/)).toBeVisible({
    timeout: RECONNECTION_TIMEOUT_MS,
  });
  await expect(phone.getText(OFFLINE_BANNER)).toBeHidden();
  expect(phone.errors).toEqual([]);
  await phone.page.context().close();
});

test('a retry after a dropped response returns the committed request', async ({
  accounts,
  openPhone,
}) => {
  const rider = await accounts.createRider();
  const phone = await openPhone({account: rider});
  await choosePlace(phone, 'Destination', 'Tampere');
  const returnedIds: string[] = [];
  await phone.page.route('**/requests', async route => {
    if (route.request().method() !== 'POST') {
      return route.fallback();
    }
    const response = await route.fetch();
    returnedIds.push((await response.json()).id);
    return returnedIds.length === 1
      ? route.abort('connectionreset')
      : route.fulfill({response});
  });

  await phone.getButton('Request offers').click();
  await phone.getButton('Try again').click();

  await expect(phone.getText('Waiting for offers…')).toBeVisible();
  const {items} = await rider.api.get('/requests');
  expect(items).toHaveLength(1);
  expect(returnedIds).toEqual([items[0].id, items[0].id]);
});
