import {fireEvent, screen} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {NETWORK_FAILURE} from '../../../../dev/fakeServer/fakeRouter';
import {
  buildCompletedTrip,
  buildRiderTrip,
  formatTimeFromNow,
} from '../../../../dev/fakeServer/records/trips';
import {pressControl} from '../../../../dev/jest/interactions';
import {advanceTime} from '../../../../dev/jest/renderApp';
import {renderWithTrips} from '../../../../dev/jest/riderScenarios';
import type {RiderTrip} from '../../../lib/trips';

function buildPastTrip(overrides: Partial<RiderTrip> = {}) {
  return buildCompletedTrip({canRateUntil: null, ...overrides});
}

async function renderMyTrips(...trips: RiderTrip[]) {
  const app = await renderWithTrips(...trips);
  await pressControl('My trips', 'tab');
  return app;
}

function getCards() {
  return screen.getAllByRole('button', {name: /Kallion Taksi Oy/});
}

test('leads to Home while there are no trips', async () => {
  await renderMyTrips();

  await pressControl('Get a ride');

  expect(screen.getByRole('tab', {name: 'Home'})).toBeSelected();
});

test('shows the status and the final price of a trip', async () => {
  await renderMyTrips(buildPastTrip());

  expect(getCards()[0]).toHaveTextContent(/Completed.*€38/);
});

test('groups trips under their Helsinki dates', async () => {
  await renderMyTrips(
    buildPastTrip({id: 'noon'}),
    buildPastTrip({id: 'night', promisedPickupAt: '2027-01-14T22:30:00Z'}),
    buildPastTrip({id: 'earlier', promisedPickupAt: '2027-01-08T12:00:00Z'}),
  );

  const headers = screen
    .getAllByRole('heading')
    .map(header => header.props.children);
  expect(headers).toEqual(['My trips', 'Today', 'Fri 8 Jan']);
});

test('filters by status group', async () => {
  await renderMyTrips(
    buildPastTrip(),
    buildRiderTrip({id: 'trip-2', status: 'noShow'}),
  );

  await pressControl('Cancelled');

  expect(getCards()).toHaveLength(1);
  expect(getCards()[0]).toHaveTextContent(/No-show/);
});

test('opens a booking on its trip screen', async () => {
  await renderMyTrips(
    buildRiderTrip({
      pickupTime: formatTimeFromNow(120),
      activeFrom: formatTimeFromNow(90),
    }),
  );

  await pressControl(/Kallion Taksi Oy/);

  expect(screen.getByText('Your ride is booked')).toBeOnTheScreen();
});

test('can be retried after a failed read', async () => {
  const {server} = await renderWithTrips(buildPastTrip());
  server.failNext(
    'get',
    '/trips',
    NETWORK_FAILURE,
    NETWORK_FAILURE,
    NETWORK_FAILURE,
  );
  await pressControl('My trips', 'tab');
  await advanceTime(5000);

  await pressControl('Try again');

  expect(getCards()).toHaveLength(1);
});

describe('with 500 trips', () => {
  function renderLongHistory() {
    return renderMyTrips(
      ...Array.from({length: 500}, (_, index) =>
        buildPastTrip({id: `trip-${index}`}),
      ),
    );
  }

  function getList() {
    return screen.UNSAFE_getByType(FlatList);
  }

  async function reachEnd() {
    fireEvent(getList(), 'endReached');
    await advanceTime();
  }

  test('reads one more page at the end of the list', async () => {
    await renderLongHistory();
    expect(getList().props.data).toHaveLength(30);

    await reachEnd();

    expect(getList().props.data).toHaveLength(60);
  });

  test('mounts only the first rows when all are loaded', async () => {
    await renderLongHistory();

    for (let page = 1; page < 17; page += 1) {
      await reachEnd();
    }

    expect(getList().props.data).toHaveLength(500);
    expect(getCards().length).toBeLessThan(30);
  });
});
