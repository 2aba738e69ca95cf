import {screen} from '@testing-library/react-native';
import {
  buildCompletedTrip,
  formatTimeFromNow,
} from '../../../../dev/fakeServer/records/trips';
import {pressControl} from '../../../../dev/jest/interactions';
import {user} from '../../../../dev/jest/renderApp';
import {
  getLastBody,
  renderWithTrips,
} from '../../../../dev/jest/riderScenarios';
import type {RiderTrip} from '../../../lib/trips';

const DRIVER_CANCELLATION = {
  status: 'cancelledByDriver',
  finalPriceCents: null,
} as const;

async function openFirstTrip() {
  await pressControl('My trips', 'tab');
  await pressControl(/Kallion Taksi Oy/);
}

async function renderTripDetail(overrides: Partial<RiderTrip> = {}) {
  const app = await renderWithTrips(
    buildCompletedTrip({canRateUntil: null, ...overrides}),
  );
  await openFirstTrip();
  return app;
}

async function blockDriver() {
  await pressControl('Block this driver');
  await pressControl('Block');
}

test('shows the offer and the final price, paid in the car', async () => {
  await renderTripDetail();

  expect(screen.getByText('€40.00')).toBeOnTheScreen();
  expect(screen.getByText('€38.00')).toBeOnTheScreen();
  expect(screen.getByText(/Paid in the car/)).toBeOnTheScreen();
});

test('shows the rating that the rider gave', async () => {
  await renderTripDetail({ratingStars: 4});

  expect(screen.getByLabelText('4 stars')).toBeOnTheScreen();
});

test('leads to Rate after a skip', async () => {
  await renderWithTrips(buildCompletedTrip());
  await pressControl('Skip');
  await openFirstTrip();

  await pressControl('Rate this trip');

  expect(screen.getByText('How was your ride with Mikko?')).toBeOnTheScreen();
});

test('emails the summary', async () => {
  const {server} = await renderTripDetail();

  await pressControl(/Email me a summary/);

  expect(
    server.getRequests('post', '/trips/{trip_id}/summary-email'),
  ).toHaveLength(1);
  expect(screen.getByText('The summary is on its way')).toBeOnTheScreen();
});

test('offers no summary of a cancelled trip', async () => {
  await renderTripDetail(DRIVER_CANCELLATION);

  expect(screen.queryByText('Email me a summary')).not.toBeOnTheScreen();
});

test('books the same route and needs again, for now and without the old note', async () => {
  const {server} = await renderTripDetail({
    pickup: {label: 'Pasila, Helsinki', lat: 60.199, lng: 24.933},
    pickupTime: formatTimeFromNow(-30),
    notes: 'Flight AY1331',
    requiredFeatures: ['pet'],
  });

  await pressControl('Book again');
  await pressControl('Request offers');

  expect(getLastBody(server, '/requests')).toMatchObject({
    pickupLabel: 'Pasila, Helsinki',
    dropLabel: 'Helsinki Airport, Vantaa',
    passengers: 2,
    requiredFeatures: ['pet'],
    pickupTime: null,
    notes: '',
  });
});

test.each([
  [30, 'Request new offers'],
  [90, 'Book again'],
])(
  '%i minutes after a pickup that the driver cancelled offers "%s"',
  async (minutes, name) => {
    await renderTripDetail({
      ...DRIVER_CANCELLATION,
      promisedPickupAt: formatTimeFromNow(-minutes),
    });

    expect(screen.getByRole('button', {name})).toBeOnTheScreen();
  },
);

test('reports the trip', async () => {
  const {server} = await renderTripDetail();

  await pressControl('Report a problem');
  await user.paste(screen.getByDisplayValue(''), 'The driver charged more');
  await pressControl(/^Send/);

  expect(server.getRequests('post', '/trips/{trip_id}/report')).toHaveLength(1);
});

describe('blocking', () => {
  async function openBlockedDrivers() {
    await pressControl('Back');
    await pressControl('Profile', 'tab');
    await pressControl('Blocked drivers');
  }

  test('adds the driver to Blocked drivers', async () => {
    await renderTripDetail();

    await blockDriver();
    await openBlockedDrivers();

    expect(screen.getByText('Mikko')).toBeOnTheScreen();
  });

  test('is undone on the same screen', async () => {
    const {server} = await renderTripDetail();
    await blockDriver();

    await pressControl(/Unblock this driver/);

    expect(server.rider.blockedDrivers).toEqual([]);
  });

  test('is undone from Blocked drivers', async () => {
    await renderTripDetail();
    await blockDriver();
    await openBlockedDrivers();

    await pressControl('Unblock');

    expect(screen.getByText('No blocked drivers')).toBeOnTheScreen();
  });
});
