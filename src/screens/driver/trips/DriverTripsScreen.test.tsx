import {screen} from '@testing-library/react-native';
import {buildDriverOffer} from '../../../../dev/fakeServer/records/driver';
import {
  buildDriverTrip,
  formatTimeFromNow,
} from '../../../../dev/fakeServer/records/trips';
import {renderDriverApp} from '../../../../dev/jest/driverScenarios';
import {emitEvent, pressControl} from '../../../../dev/jest/interactions';
import {advanceTime} from '../../../../dev/jest/renderApp';

function buildBooking(overrides = {}) {
  return buildDriverTrip({
    pickupTime: formatTimeFromNow(90),
    promisedPickupAt: formatTimeFromNow(90),
    activeFrom: formatTimeFromNow(60),
    canConfirmFrom: formatTimeFromNow(-30),
    ...overrides,
  });
}

async function openTrips(options, filter: string) {
  const app = await renderDriverApp(options);
  await pressControl('Trips', 'tab');
  await pressControl(filter);
  return app;
}

test.each([
  ['Upcoming', 'No upcoming trips'],
  ['Offers', 'No offers yet'],
  ['History', 'No past trips'],
])('%s has an empty state', async (filter, title) => {
  await openTrips({}, filter);

  expect(screen.getByText(title)).toBeOnTheScreen();
});

describe('bookings', () => {
  test('Home asks for a confirmation that is due', async () => {
    await renderDriverApp({trips: [buildBooking()]});

    expect(screen.getByText(/Confirm your booking/)).toBeOnTheScreen();
  });

  test('a booking is confirmed from the list', async () => {
    await openTrips({trips: [buildBooking()]}, 'Upcoming');

    await pressControl('Confirm booking');

    expect(screen.getByText(/^Confirmed/)).toBeOnTheScreen();
  });

  test('a booking is confirmed from its own screen', async () => {
    await renderDriverApp({trips: [buildBooking()]});
    await pressControl(/Confirm your booking/);

    await pressControl('Confirm booking');

    expect(screen.getByText(/^Confirmed/)).toBeOnTheScreen();
  });

  test('a distant booking cannot be confirmed yet', async () => {
    const booking = buildBooking({canConfirmFrom: formatTimeFromNow(20)});

    await openTrips({trips: [booking]}, 'Upcoming');

    expect(screen.queryByText('Confirm booking')).toBeNull();
  });

  test('a booking has no status control', async () => {
    await openTrips({trips: [buildBooking()]}, 'Upcoming');

    await pressControl(/Mannerheimintie/);

    expect(screen.getByRole('button', {name: 'Navigate'})).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Arrived'})).toBeNull();
  });

  test('a booking opens when it becomes active', async () => {
    const booking = buildBooking({activeFrom: formatTimeFromNow(0.05)});
    await renderDriverApp({trips: [booking]});

    await advanceTime(5000);

    expect(screen.getByRole('button', {name: 'Arrived'})).toBeOnTheScreen();
  });
});

describe('offers', () => {
  test.each([
    ['sent', 'open', 'Waiting'],
    ['accepted', 'accepted', 'Accepted'],
    ['withdrawn', 'open', 'Withdrawn'],
    ['rejected', 'accepted', 'Not chosen'],
    ['rejected', 'expired', 'Request expired'],
    ['rejected', 'cancelled', 'Request cancelled'],
  ])(
    '%s on a request that is %s reads %j',
    async (status, requestStatus, tag) => {
      await openTrips(
        {offers: [buildDriverOffer({status, requestStatus})]},
        'Offers',
      );

      expect(screen.getByText(tag)).toBeOnTheScreen();
    },
  );

  test('an older event does not undo an outcome', async () => {
    const {server} = await openTrips({offers: [buildDriverOffer()]}, 'Offers');
    const withdrawn = buildDriverOffer({status: 'withdrawn', version: 2});

    await emitEvent(server, 'offer:update', withdrawn);
    await emitEvent(server, 'offer:update', buildDriverOffer());

    expect(screen.getByText('Withdrawn')).toBeOnTheScreen();
  });
});

describe('history', () => {
  test('leaves out bookings', async () => {
    await openTrips({trips: [buildBooking()]}, 'History');

    expect(screen.getByText('No past trips')).toBeOnTheScreen();
  });

  test('an ended trip opens its details, where it can be reported', async () => {
    await openTrips({trips: [buildDriverTrip({status: 'noShow'})]}, 'History');

    await pressControl(/Mannerheimintie/);

    expect(screen.getByText('The rider did not come')).toBeOnTheScreen();
    expect(screen.getByText('Report a problem')).toBeOnTheScreen();
  });
});
