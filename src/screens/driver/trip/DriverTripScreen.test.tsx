import {act, fireEvent, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  buildDriverTrip,
  formatTimeFromNow,
} from '../../../../dev/fakeServer/records/trips';
import {renderDriverApp} from '../../../../dev/jest/driverScenarios';
import {
  emitEvent,
  pressControl,
  replaceText,
  setReachable,
} from '../../../../dev/jest/interactions';
import {advanceTime, user} from '../../../../dev/jest/renderApp';

const PRICE_LABEL = 'Final price, VAT included';
const STATUS_PATH = '/trips/{trip_id}/status';

async function openTrip(overrides = {}) {
  const trip = buildDriverTrip(overrides);
  return {trip, ...(await renderDriverApp({trips: [trip]}))};
}

async function swipeThumb(translationX: number) {
  fireEvent(screen.getByRole('button', {name: 'Arrived'}), 'layout', {
    nativeEvent: {layout: {width: 356}},
  });
  await advanceTime();
  act(() => fireGestureHandler(getByGestureTestId('swipe'), [{translationX}]));
  await advanceTime();
}

test("a launch opens the active trip with the rider's name and address", async () => {
  await openTrip();

  expect(screen.getByText('Pick up Aino')).toBeOnTheScreen();
  expect(screen.getByText('Mannerheimintie 1, Helsinki')).toBeOnTheScreen();
});

test('the trip is one tap away from Home', async () => {
  await openTrip();
  await pressControl('Back');

  await pressControl(/Trip in progress/);

  expect(screen.getByText('Pick up Aino')).toBeOnTheScreen();
});

test('the taxi marker shows the minutes to the promised pickup', async () => {
  await openTrip({promisedPickupAt: formatTimeFromNow(3)});

  expect(screen.getByText('3 min')).toBeOnTheScreen();
});

test.each([
  ['assigned', '60.1686,24.9421'],
  ['onboard', '60.3172,24.9633'],
])('Navigate on an %s trip opens the maps app at %s', async (status, point) => {
  const {device} = await openTrip({status});

  await pressControl('Navigate');

  expect(device.log.openedUrls).toEqual([
    Platform.select({
      ios: `https://maps.apple.com/?daddr=${point}&dirflg=d`,
      android: `geo:0,0?q=${point}`,
    }),
  ]);
});

test('Call dials the relay number', async () => {
  const {device} = await openTrip();

  await pressControl('Call');

  expect(device.log.openedUrls).toEqual(['tel:+358912345678,,123456']);
});

describe('status', () => {
  test.each([
    ['assigned', 'Arrived', 'arrived'],
    ['arrived', 'Passenger on board', 'onboard'],
  ])('on an %s trip, a tap on %j sets %s', async (status, label, expected) => {
    const {trip} = await openTrip({status});

    await pressControl(label);

    expect(trip.status).toBe(expected);
  });

  test('a swipe past 75% confirms', async () => {
    const {trip} = await openTrip();

    await swipeThumb(230);

    expect(trip.status).toBe('arrived');
  });

  test('a shorter swipe does not confirm', async () => {
    const {trip} = await openTrip();

    await swipeThumb(220);

    expect(trip.status).toBe('assigned');
  });

  test('a double tap confirms one status only', async () => {
    const {trip} = await openTrip();
    const button = screen.getByRole('button', {name: 'Arrived'});

    await user.press(button);
    await user.press(button);
    await advanceTime(1000);

    expect(trip.status).toBe('arrived');
  });
});

describe('final price', () => {
  test.each([
    ['38', 3800],
    ['40', 4000],
    ['0,01', 1],
  ])('%j completes the trip at %i cents', async (text, finalPriceCents) => {
    const {trip} = await openTrip({status: 'onboard'});

    await pressControl('Completed');
    await replaceText(PRICE_LABEL, text);
    await pressControl('Complete trip');

    expect(trip).toMatchObject({status: 'completed', finalPriceCents});
  });

  test.each([
    ['41', 'The final price cannot exceed the offer.'],
    ['0', 'The lowest price is €0.01'],
  ])('%j is refused', async (text, message) => {
    const {trip} = await openTrip({status: 'onboard'});

    await pressControl('Completed');
    await replaceText(PRICE_LABEL, text);
    await pressControl('Complete trip');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(trip.status).toBe('onboard');
  });
});

describe('no-show', () => {
  test('is not offered during the wait', async () => {
    await openTrip({status: 'arrived', noShowAllowedAt: formatTimeFromNow(5)});

    expect(screen.getByText('No-show can be marked in 5:00')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'No-show'})).toBeNull();
  });

  test('after an offline arrival, says when the wait starts', async () => {
    const {server} = await openTrip();
    await setReachable(server, false);

    await pressControl('Arrived');

    expect(screen.getByText(/starts once your arrival/)).toBeOnTheScreen();
  });

  test('ends the trip after the wait', async () => {
    const {trip} = await openTrip({
      status: 'arrived',
      noShowAllowedAt: formatTimeFromNow(0.05),
    });
    await advanceTime(4000);

    await pressControl('No-show');
    await pressControl('Mark as no-show');

    expect(trip.status).toBe('noShow');
  });
});

describe('cancellation', () => {
  async function openCancellation() {
    await pressControl('Trip options');
    await pressControl(/Cancel trip/);
  }

  async function cancelTrip() {
    await openCancellation();
    await pressControl('Vehicle problem', 'radio');
    await pressControl('Yes, cancel trip');
  }

  test('sends the chosen reason', async () => {
    const {trip} = await openTrip();

    await cancelTrip();

    expect(trip).toMatchObject({
      status: 'cancelledByDriver',
      cancellationReason: 'Vehicle problem',
    });
  });

  test('sends a typed reason', async () => {
    const {trip} = await openTrip();
    await openCancellation();

    await pressControl('Another reason', 'radio');
    await replaceText('Tell us why', 'Road closed');
    await pressControl('Yes, cancel trip');

    expect(trip.cancellationReason).toBe('Road closed');
  });

  test('needs a reason', async () => {
    const {trip} = await openTrip();
    await openCancellation();

    await pressControl('Yes, cancel trip');

    expect(screen.getByText('Choose a reason.')).toBeOnTheScreen();
    expect(trip.status).toBe('assigned');
  });

  test('while offline, says that the rider does not know yet', async () => {
    const {server} = await openTrip();
    await setReachable(server, false);

    await cancelTrip();

    expect(screen.getByText(/^The rider does not know/)).toBeOnTheScreen();
  });

  test('is sent after a pending arrival when the connection returns', async () => {
    const {server} = await openTrip();
    await setReachable(server, false);
    await pressControl('Arrived');
    await cancelTrip();

    await setReachable(server, true);

    expect(server.getRequests('post', STATUS_PATH)).toMatchObject([
      {body: {status: 'arrived', expectedStatus: 'assigned'}},
      {body: {status: 'cancelledByDriver', expectedStatus: 'arrived'}},
    ]);
  });

  test('is not offered once the rider is on board', async () => {
    await openTrip({status: 'onboard'});

    await pressControl('Trip options');

    expect(screen.queryByText('Cancel trip')).toBeNull();
  });
});

describe('ended trip', () => {
  async function endTrip(changes) {
    const app = await openTrip();
    Object.assign(
      app.trip,
      {version: 2, endedAt: formatTimeFromNow(0)},
      changes,
    );
    await emitEvent(app.server, 'trip:status', {...app.trip});
    return app;
  }

  const COMPLETED = {status: 'completed', finalPriceCents: 3800, feeCents: 190};
  const returnSuggestion = {label: 'Kluuvi, Helsinki', lat: 60.17, lng: 24.94};

  test('a completion shows the fee and the remainder', async () => {
    await endTrip(COMPLETED);

    expect(screen.getByText('€1.90')).toBeOnTheScreen();
    expect(screen.getByText('€36.10')).toBeOnTheScreen();
  });

  test("the rider's cancellation is shown with its reason", async () => {
    await endTrip({status: 'cancelledByRider', cancellationReason: 'Too late'});

    expect(screen.getByText('The rider cancelled')).toBeOnTheScreen();
    expect(screen.getByText('“Too late”')).toBeOnTheScreen();
  });

  test("a listed reason is shown in the driver's language", async () => {
    await endTrip({
      status: 'cancelledByRider',
      cancellationReason: 'Kuljettaja on myöhässä',
    });

    expect(screen.getByText('“The driver is late”')).toBeOnTheScreen();
  });

  test('one tap sets the suggested return-to point', async () => {
    const {server} = await endTrip({...COMPLETED, returnSuggestion});

    await pressControl('Return to Kluuvi, Helsinki');

    expect(server.driver.settings).toMatchObject({
      returnToLat: 60.17,
      returnToLng: 24.94,
    });
  });

  test("yesterday's trip suggests no return", async () => {
    const endedAt = formatTimeFromNow(-24 * 60);

    await endTrip({...COMPLETED, returnSuggestion, endedAt});

    expect(screen.queryByText('Return to Kluuvi, Helsinki')).toBeNull();
  });
});
