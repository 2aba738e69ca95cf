import {screen} from '@testing-library/react-native';
import {Refusal} from '../../../../dev/fakeServer/fakeRouter';
import {buildTaxiPosition} from '../../../../dev/fakeServer/records/requests';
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
import {renderWithTrips} from '../../../../dev/jest/riderScenarios';
import type {RiderTrip} from '../../../lib/trips';

function renderActiveTrip(overrides: Partial<RiderTrip> = {}) {
  return renderWithTrips(buildRiderTrip(overrides));
}

describe('taxi', () => {
  test('moves with each position, and the ETA follows', async () => {
    const {server} = await renderActiveTrip();
    const position = buildTaxiPosition({etaMin: 3});

    await emitEvent(server, 'driver:position', position);

    expect(screen.getByTestId('map').props.markers).toContainEqual(
      expect.objectContaining({id: 'taxi', position}),
    );
    expect(screen.getByText('Mikko arrives in 3 min')).toBeOnTheScreen();
  });

  test('ignores a position older than the known one', async () => {
    const {server} = await renderActiveTrip({
      position: buildTaxiPosition({etaMin: 3}),
    });

    await emitEvent(
      server,
      'driver:position',
      buildTaxiPosition({etaMin: 9, recordedAt: formatTimeFromNow(-1)}),
    );

    expect(screen.getByText('Mikko arrives in 3 min')).toBeOnTheScreen();
  });

  test('shows no age for a position under 60 seconds old', async () => {
    await renderActiveTrip({position: buildTaxiPosition()});

    await skipMinutes(0.9);

    expect(screen.queryByText(/position is/)).not.toBeOnTheScreen();
  });

  test('shows the age of an older position', async () => {
    await renderActiveTrip({position: buildTaxiPosition()});

    await skipMinutes(2.2);

    expect(
      screen.getByText("The taxi's position is 2 min old"),
    ).toBeOnTheScreen();
  });

  test('has no ETA once it is late without a position', async () => {
    await renderActiveTrip({promisedPickupAt: formatTimeFromNow(-2)});

    expect(screen.getByText('Mikko is on the way')).toBeOnTheScreen();
  });

  test('is shown as arrived on the event', async () => {
    const {server} = await renderActiveTrip();

    await emitEvent(
      server,
      'trip:status',
      buildRiderTrip({version: 2, status: 'arrived'}),
    );

    expect(screen.getByText('Mikko has arrived')).toBeOnTheScreen();
  });

  test('heads for the destination with the rider on board', async () => {
    await renderActiveTrip({status: 'onboard', position: buildTaxiPosition()});

    const {lat, lng} = buildRiderTrip().drop;
    expect(screen.getByTestId('map').props.route[1]).toEqual({lat, lng});
  });
});

describe('Call', () => {
  test('dials the relay number with the access code', async () => {
    const {device} = await renderActiveTrip();

    await pressControl('Call');

    expect(device.log.openedUrls).toEqual(['tel:+358912345678,,123456']);
  });

  test('dials nothing when there is no relay', async () => {
    const {server, device} = await renderActiveTrip();
    server.failNext(
      'post',
      '/trips/{trip_id}/call',
      new Refusal(409, 'calling_unavailable'),
    );

    await pressControl('Call');

    expect(screen.getByText('Calling is unavailable.')).toBeOnTheScreen();
    expect(device.log.openedUrls).toEqual([]);
  });
});

describe('cancellation by the rider', () => {
  test('ends on the details of a trip that cost nothing', async () => {
    await renderActiveTrip();

    await pressControl('Cancel trip');
    await pressControl('My plans changed', 'radio');
    await pressControl('Yes, cancel trip');

    expect(
      screen.getByText('Nothing was charged for this trip.'),
    ).toBeOnTheScreen();
  });

  test('warns after the arrival', async () => {
    await renderActiveTrip({status: 'arrived'});

    await pressControl('Cancel trip');

    expect(
      screen.getByText('Your driver has already arrived'),
    ).toBeOnTheScreen();
  });

  test('gives way to a report on board', async () => {
    await renderActiveTrip({status: 'onboard'});

    expect(
      screen.queryByRole('button', {name: 'Cancel trip'}),
    ).not.toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Report a problem'}),
    ).toBeOnTheScreen();
  });
});

describe('cancellation by the driver', () => {
  const CANCELLATION = {version: 2, status: 'cancelledByDriver'} as const;

  test('is repeated with one tap', async () => {
    const {server} = await renderActiveTrip();
    await emitEvent(server, 'trip:status', buildRiderTrip(CANCELLATION));

    await pressControl('Request new offers');

    expect(server.getRequests('post', '/trips/{trip_id}/repeat')).toHaveLength(
      1,
    );
    expect(screen.getByText('Waiting for offers…')).toBeOnTheScreen();
  });

  test('is not repeated with one tap an hour past the pickup', async () => {
    const {server} = await renderActiveTrip();

    await emitEvent(
      server,
      'trip:status',
      buildRiderTrip({
        ...CANCELLATION,
        promisedPickupAt: formatTimeFromNow(-61),
      }),
    );

    expect(screen.getByRole('button', {name: 'Book again'})).toBeOnTheScreen();
  });

  test('is shown on reconnection', async () => {
    const {server} = await renderActiveTrip();
    await setReachable(server, false);
    server.trips.items = [buildRiderTrip(CANCELLATION)];

    await setReachable(server, true);

    expect(screen.getByText('Mikko had to cancel')).toBeOnTheScreen();
  });
});

describe('booking', () => {
  async function renderBooking(overrides: Partial<RiderTrip> = {}) {
    await renderActiveTrip({
      pickupTime: formatTimeFromNow(120),
      promisedPickupAt: formatTimeFromNow(120),
      activeFrom: formatTimeFromNow(90),
      confirmationDueAt: formatTimeFromNow(90),
      ...overrides,
    });
    await pressControl(/Booked: /);
  }

  test('shows the confirmation of the driver', async () => {
    await renderBooking({confirmedAt: formatTimeFromNow(0)});

    expect(
      screen.getByText('Mikko has confirmed the pickup.'),
    ).toBeOnTheScreen();
  });

  test('does not warn before the confirmation is due', async () => {
    await renderBooking();

    expect(screen.getByText(/Mikko will confirm the pickup/)).toBeOnTheScreen();
  });

  test('warns when the confirmation is missing 30 minutes before', async () => {
    await renderBooking();

    await skipMinutes(91);

    expect(
      screen.getByText(/Mikko has not confirmed the pickup/),
    ).toBeOnTheScreen();
  });

  test('turns into the active trip', async () => {
    await renderBooking();

    await skipMinutes(91);

    expect(screen.getByText('Mikko arrives at 14:00')).toBeOnTheScreen();
  });
});
