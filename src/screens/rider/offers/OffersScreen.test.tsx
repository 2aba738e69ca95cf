import {screen} from '@testing-library/react-native';
import {createFakeServer} from '../../../../dev/fakeServer/createFakeServer';
import {
  buildPage,
  NETWORK_FAILURE,
} from '../../../../dev/fakeServer/fakeRouter';
import {
  buildRiderOffer,
  buildRiderRequest,
} from '../../../../dev/fakeServer/records/requests';
import {
  buildRiderTrip,
  formatTimeFromNow,
} from '../../../../dev/fakeServer/records/trips';
import {
  emitEvent,
  pressControl,
  setReachable,
  skipMinutes,
} from '../../../../dev/jest/interactions';
import {advanceTime, renderApp} from '../../../../dev/jest/renderApp';
import {getLastBody, renderOffers} from '../../../../dev/jest/riderScenarios';
import type {RiderRequest} from '../../../api/requests';

describe('while waiting', () => {
  test('shows a 10:00 countdown', async () => {
    await renderOffers();

    expect(screen.getByRole('timer')).toHaveTextContent(/10:00/);
  });

  test('counts by the server clock across a locked screen', async () => {
    const server = createFakeServer();
    server.clock.offsetMs = -10 * 60_000;
    server.rider.requests = [
      buildRiderRequest({expiresAt: formatTimeFromNow(0)}),
    ];
    await renderApp({server});

    await skipMinutes(5);

    expect(screen.getByRole('timer')).toHaveTextContent(/5:0[01]/);
  });

  test('says how many drivers the request reached', async () => {
    await renderOffers();

    expect(
      screen.getByText(/Your request reached 14 drivers nearby/),
    ).toBeOnTheScreen();
  });

  test('keeps waiting when nobody is near', async () => {
    await renderOffers({request: {reachedDriverCount: 0}});

    expect(screen.getByText('Waiting for offers…')).toBeOnTheScreen();
    expect(screen.getByText(/No driver is nearby right now/)).toBeOnTheScreen();
  });

  test('says that the app can be closed for a scheduled request', async () => {
    await renderOffers({request: {pickupTime: formatTimeFromNow(120)}});

    expect(screen.getByText(/You can close the app/)).toBeOnTheScreen();
  });

  test('explains notifications while they have not been asked for', async () => {
    await renderOffers({deviceState: {notificationPermission: 'requestable'}});

    expect(
      screen.getByRole('button', {name: /notifications/i}),
    ).toBeOnTheScreen();
  });
});

describe('the later time proposed when nobody is near', () => {
  const PROPOSAL = 'Request for 13:15 instead';

  function renderNobodyNear(request: Partial<RiderRequest> = {}) {
    return renderOffers({request: {reachedDriverCount: 0, ...request}});
  }

  test('replaces the request with one tap', async () => {
    const {server} = await renderNobodyNear();

    await pressControl(PROPOSAL);

    expect(server.rider.requests).toMatchObject([
      {status: 'cancelled'},
      {status: 'open', pickupTime: '2027-01-15T11:15:00.000Z'},
    ]);
    expect(screen.getByText(/Today 13:15/)).toBeOnTheScreen();
  });

  test('does not show the cancellation while the new request is pending', async () => {
    const {server} = await renderNobodyNear();
    server.handle('post', '/requests', () => new Promise(() => {}));

    await pressControl(PROPOSAL);

    expect(screen.queryByText('Request cancelled')).not.toBeOnTheScreen();
  });

  test('sends no new request when the cancellation fails', async () => {
    const {server} = await renderNobodyNear();
    server.failNext('post', '/requests/{request_id}/cancel', NETWORK_FAILURE);

    await pressControl(PROPOSAL);

    expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
    expect(server.getRequests('post', '/requests')).toEqual([]);
  });

  test('is left in the request form when the new request fails', async () => {
    const {server} = await renderNobodyNear();
    server.failNext('post', '/requests', NETWORK_FAILURE);

    await pressControl(PROPOSAL);

    expect(
      screen.getByRole('button', {name: /^Pickup time: Today 13:15/}),
    ).toBeOnTheScreen();
  });

  test('is an hour after a pickup five days ahead', async () => {
    await renderNobodyNear({
      pickupTime: '2027-01-20T02:30:00Z',
      expiresAt: '2027-01-20T02:00:00Z',
    });

    expect(screen.getByText(/^Request for 05:30/)).toBeOnTheScreen();
  });

  test('is absent when it would be over seven days ahead', async () => {
    await renderNobodyNear({
      pickupTime: '2027-01-22T09:30:00Z',
      expiresAt: '2027-01-22T09:00:00Z',
    });

    expect(screen.queryByText(/^Request for /)).not.toBeOnTheScreen();
  });
});

describe('live list', () => {
  test('adds a new offer without a read, also when notifications are denied', async () => {
    const {server} = await renderOffers({
      deviceState: {notificationPermission: 'blocked'},
    });
    const countReads = () =>
      server.getRequests('get', '/requests/{request_id}/offers').length;
    const earlierReadCount = countReads();

    await emitEvent(server, 'offer:new', buildRiderOffer());

    expect(screen.getByText('1 offer')).toBeOnTheScreen();
    expect(countReads()).toBe(earlierReadCount);
  });

  test('removes a withdrawn offer', async () => {
    const {server} = await renderOffers({offers: [{}]});

    await emitEvent(
      server,
      'offer:update',
      buildRiderOffer({version: 2, status: 'withdrawn'}),
    );

    expect(screen.getByText('Waiting for offers…')).toBeOnTheScreen();
  });

  test('ignores an event older than the cached offer', async () => {
    const {server} = await renderOffers({
      offers: [{version: 2, status: 'withdrawn'}],
    });

    await emitEvent(server, 'offer:new', buildRiderOffer({version: 1}));

    expect(screen.queryByText('€40')).not.toBeOnTheScreen();
  });

  test('keeps an offer that arrives during a slower read', async () => {
    const server = createFakeServer();
    server.rider.requests = [buildRiderRequest()];
    server.handle(
      'get',
      '/requests/{request_id}/offers',
      () =>
        new Promise(resolve => setTimeout(() => resolve(buildPage([])), 1000)),
    );
    await renderApp({server});

    await emitEvent(server, 'offer:new', buildRiderOffer());
    await advanceTime(2000);

    expect(screen.getByText('€40')).toBeOnTheScreen();
  });

  test('shows what changed while disconnected', async () => {
    const {server} = await renderOffers({offers: [{priceCents: 4000}]});
    await setReachable(server, false);
    server.rider.offers = [buildRiderOffer({id: 'offer-2', priceCents: 4500})];

    await setReachable(server, true);

    expect(screen.getByText('€45')).toBeOnTheScreen();
    expect(screen.queryByText('€40')).not.toBeOnTheScreen();
  });

  test('gives way to the trip that another device accepted', async () => {
    const {server} = await renderOffers({offers: [{}]});
    server.trips.items = [buildRiderTrip()];

    await emitEvent(server, 'trip:status', buildRiderTrip());

    expect(screen.getByText('KTX-482')).toBeOnTheScreen();
  });
});

describe('at expiry', () => {
  const EXPIRY = {
    requestId: 'request-1',
    version: 2,
    status: 'expired',
  } as const;

  test('shows "No offers, try again" on the event', async () => {
    const {server} = await renderOffers();

    await emitEvent(server, 'request:expired', EXPIRY);

    expect(screen.getByText('No offers, try again')).toBeOnTheScreen();
  });

  test('does not wait for a late event', async () => {
    await renderOffers();

    await skipMinutes(10.1);

    expect(screen.getByText('No offers, try again')).toBeOnTheScreen();
  });

  test('says that unaccepted offers have expired', async () => {
    const {server} = await renderOffers({offers: [{}]});

    await emitEvent(server, 'request:expired', EXPIRY);

    expect(screen.getByText('The offers have expired')).toBeOnTheScreen();
  });

  test('does not say "No offers" before the offers are known', async () => {
    const server = createFakeServer();
    server.rider.requests = [buildRiderRequest()];
    server.handle(
      'get',
      '/requests/{request_id}/offers',
      () => new Promise(() => {}),
    );
    await renderApp({server});

    await emitEvent(server, 'request:expired', EXPIRY);

    expect(screen.queryByText('No offers, try again')).not.toBeOnTheScreen();
  });

  test('refills the form for another try', async () => {
    const details = {
      dropLabel: 'Pasila, Helsinki',
      passengers: 3,
      notes: 'Skis',
    };
    const {server} = await renderOffers({request: details});
    await emitEvent(server, 'request:expired', EXPIRY);

    await pressControl('Try again');
    await pressControl('Request offers');

    expect(getLastBody(server, '/requests')).toMatchObject(details);
  });

  test('does not refill a pickup time that is now too soon', async () => {
    const {server} = await renderOffers({
      request: {pickupTime: formatTimeFromNow(30)},
    });
    await emitEvent(server, 'request:expired', EXPIRY);

    await pressControl('Try again');

    expect(
      screen.getByRole('button', {name: 'Pickup time: Now'}),
    ).toBeOnTheScreen();
  });
});

describe('Cancel request', () => {
  test('returns to Home after a confirmation', async () => {
    const {server} = await renderOffers();

    await pressControl('Cancel request');
    await pressControl('Yes, cancel');

    expect(server.rider.requests[0]?.status).toBe('cancelled');
    expect(screen.getByText('Where to, Aino?')).toBeOnTheScreen();
  });

  test('shows a failure and stays', async () => {
    const {server} = await renderOffers();
    server.failNext('post', '/requests/{request_id}/cancel', NETWORK_FAILURE);

    await pressControl('Cancel request');
    await pressControl('Yes, cancel');

    expect(
      screen.getByText('Check your connection and try again.'),
    ).toBeOnTheScreen();
  });
});
