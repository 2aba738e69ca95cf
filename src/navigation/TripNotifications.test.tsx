import {act, screen} from '@testing-library/react-native';
import {NETWORK_FAILURE} from '../../dev/fakeServer/fakeRouter';
import {buildRiderOffer} from '../../dev/fakeServer/records/requests';
import {
  buildCompletedTrip,
  buildDriverTrip,
  buildRiderTrip,
  formatTimeFromNow,
} from '../../dev/fakeServer/records/trips';
import {DRIVER, renderAccount} from '../../dev/jest/accountScenarios';
import {
  emitEvent,
  pressControl,
  setReachable,
} from '../../dev/jest/interactions';
import {advanceTime} from '../../dev/jest/renderApp';
import {renderOffers} from '../../dev/jest/riderScenarios';

const NEW_OFFER = {
  id: 'notification-1',
  type: 'newOffer',
  requestId: 'request-1',
  tripId: null,
  createdAt: '2027-01-15T10:00:00Z',
};

function buildBookingTimes() {
  return {
    pickupTime: formatTimeFromNow(120),
    promisedPickupAt: formatTimeFromNow(120),
    activeFrom: formatTimeFromNow(90),
  };
}

function renderWithTrip(trip, scenario = {}) {
  return renderAccount({
    prepareServer: server => server.trips.items.push(trip),
    ...scenario,
  });
}

async function reconnect(server) {
  await setReachable(server, false);
  await setReachable(server, true);
}

async function pressNotification(device, target) {
  act(() => device.pressNotification(target));
  await advanceTime();
}

describe('delivery', () => {
  test("registers the phone's token", async () => {
    const {server, device} = await renderAccount();

    expect(server.getRequests('post', '/me/device-tokens')).toMatchObject([
      {body: await device.services.push.getDeviceToken()},
    ]);
  });

  test("displays an event in the user's language", async () => {
    const {server, device} = await renderAccount({me: {language: 'fi'}});

    await emitEvent(server, 'notification:new', NEW_OFFER);

    expect(device.log.displayed).toMatchObject([{title: 'Uusi tarjous'}]);
  });

  test('acknowledges a displayed notification', async () => {
    const {server} = await renderAccount();
    server.account.notifications = [NEW_OFFER];

    await emitEvent(server, 'notification:new', NEW_OFFER);

    expect(server.account.notifications).toEqual([]);
  });

  test('displays on reconnection what was sent meanwhile', async () => {
    const {server, device} = await renderAccount();
    server.account.notifications = [NEW_OFFER];

    await reconnect(server);

    expect(device.log.displayed).toMatchObject([{title: 'New offer'}]);
  });

  test('repeats a failed acknowledgement but not the display', async () => {
    const {server, device} = await renderAccount();
    server.account.notifications = [NEW_OFFER];
    server.failNext('post', '/me/notifications/acknowledge', NETWORK_FAILURE);
    await emitEvent(server, 'notification:new', NEW_OFFER);

    await reconnect(server);

    expect(device.log.displayed).toHaveLength(1);
    expect(server.account.notifications).toEqual([]);
  });

  test('reaches a driver whom the company has removed', async () => {
    const {server, device} = await renderAccount({me: {role: null}});

    await emitEvent(server, 'notification:new', {
      ...NEW_OFFER,
      type: 'tripCancelled',
      tripId: 'trip-1',
    });

    expect(device.log.displayed).toMatchObject([{title: 'Trip cancelled'}]);
  });

  test('leaves the list of offers live when permission is denied', async () => {
    const {server} = await renderOffers({
      deviceState: {notificationPermission: 'blocked'},
    });

    await emitEvent(server, 'notification:new', NEW_OFFER);
    await emitEvent(server, 'offer:new', buildRiderOffer({priceCents: 4500}));

    expect(screen.getByText('€45')).toBeOnTheScreen();
  });
});

describe('a press', () => {
  test('on a new offer opens the offers', async () => {
    const {device} = await renderOffers();
    await pressControl('Back');

    await pressNotification(device, {type: 'newOffer', requestId: 'request-1'});

    expect(screen.getByText('Cancel request')).toBeOnTheScreen();
  });

  test('on a rating prompt opens Rate', async () => {
    const {server, device} = await renderAccount();
    server.trips.items = [buildCompletedTrip()];

    await pressNotification(device, {type: 'ratingPrompt', tripId: 'trip-1'});

    expect(screen.getByText('How was your ride with Mikko?')).toBeOnTheScreen();
  });

  test("on an accepted offer opens the driver's trip", async () => {
    const {device} = await renderWithTrip(
      buildDriverTrip(buildBookingTimes()),
      {
        me: DRIVER,
      },
    );

    await pressNotification(device, {type: 'offerAccepted', tripId: 'trip-1'});

    expect(screen.getByText(/Aino/)).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
  });

  test('that launched the app opens its trip', async () => {
    await renderWithTrip(buildRiderTrip(buildBookingTimes()), {
      deviceState: {
        initialNotification: {type: 'confirmationMissing', tripId: 'trip-1'},
      },
    });

    expect(screen.getByText('Cancel trip')).toBeOnTheScreen();
  });
});

describe('a pickup reminder', () => {
  test('is due when the booking becomes active', async () => {
    const trip = buildRiderTrip(buildBookingTimes());

    const {device} = await renderWithTrip(trip);

    expect([...device.log.scheduled.values()]).toMatchObject([
      {title: 'Pickup at 14:00', displayAt: Date.parse(trip.activeFrom)},
    ]);
  });

  test('is removed when the booking is cancelled', async () => {
    const trip = buildRiderTrip(buildBookingTimes());
    const {server, device} = await renderWithTrip(trip);

    await emitEvent(server, 'trip:status', {
      ...trip,
      status: 'cancelledByDriver',
      version: 2,
    });

    expect(device.log.scheduled.size).toBe(0);
  });

  test('is not scheduled for an immediate trip', async () => {
    const {device} = await renderWithTrip(buildRiderTrip());

    expect(device.log.scheduled.size).toBe(0);
  });
});

test('the prompt asks for permission and then disappears', async () => {
  const {device} = await renderOffers({
    deviceState: {notificationPermission: 'requestable'},
  });

  await pressControl('Turn on notifications');

  expect(device.state.notificationPermission).toBe('granted');
  expect(screen.queryByText('Turn on notifications')).not.toBeOnTheScreen();
});
