import type {Account, DriverAccount} from './accounts';
import {createTrip} from './rides';
import type {TestServer} from './testServer';

const BOOKING_LEAD_MINUTES = 120;

/** Books a trip and moves the clock to 29 minutes before its pickup, with no confirmation. */
export async function createUnconfirmedBooking(
  server: TestServer,
  rider: Account,
  driver: DriverAccount,
) {
  const pickupTime = new Date(
    Date.now() + BOOKING_LEAD_MINUTES * 60_000,
  ).toISOString();
  const trip = await createTrip(rider, driver, 'assigned', {pickupTime});
  await server.advanceClock(BOOKING_LEAD_MINUTES - 29);
  return trip;
}

export function cancelAsDriver(
  driver: Account,
  tripId: string,
  reason = 'Flat tyre',
) {
  return driver.api.post('/trips/{trip_id}/status', {
    path: {trip_id: tripId},
    body: {status: 'cancelledByDriver', expectedStatus: 'assigned', reason},
  });
}
