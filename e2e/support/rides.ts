/** Steps of a ride through the public API, for the party that a test does not show. */
import {POSITIONS} from '../../dev/standIns/positions';
import type {Schemas} from '../../src/api/types';
import type {Account, DriverAccount} from './accounts';

const DRIVER_STEPS = ['assigned', 'arrived', 'onboard', 'completed'] as const;
type DriverStep = (typeof DRIVER_STEPS)[number];
type RequestFields = Partial<Schemas['CreateRequestBody']>;

export function createRequest(rider: Account, fields: RequestFields = {}) {
  const pickup = POSITIONS['Helsinki, Mannerheimintie'];
  const drop = POSITIONS['Helsinki Airport'];
  return rider.api.post('/requests', {
    body: {
      pickupLat: pickup.lat,
      pickupLng: pickup.lng,
      pickupLabel: 'Mannerheimintie 1, Helsinki',
      dropLat: drop.lat,
      dropLng: drop.lng,
      dropLabel: 'Helsinki Airport, Vantaa',
      passengers: 2,
      ...fields,
    },
  });
}

export function sendOffer(
  driver: DriverAccount,
  requestId: string,
  {priceCents = 4000, etaMin = 8} = {},
) {
  return driver.api.post('/requests/{request_id}/offers', {
    path: {request_id: requestId},
    body: {vehicleId: driver.vehicleId, priceCents, etaMin},
  });
}

/** Advances a trip from its current status to `target`. A completion is at 3800 cents. */
export async function advanceTrip(
  driver: Account,
  tripId: string,
  target: DriverStep,
) {
  const path = {trip_id: tripId};
  let trip = await driver.api.get('/trips/{trip_id}', {path});
  while (trip.status !== target) {
    const status =
      DRIVER_STEPS[DRIVER_STEPS.indexOf(trip.status as DriverStep) + 1];
    trip = await driver.api.post('/trips/{trip_id}/status', {
      path,
      body: {
        status,
        expectedStatus: trip.status,
        finalPriceCents: status === 'completed' ? 3800 : undefined,
      },
    });
  }
  return trip;
}

/** Requests a ride, accepts an offer of 4000 cents and advances the trip to `status`. */
export async function createTrip(
  rider: Account,
  driver: DriverAccount,
  status: DriverStep = 'assigned',
  fields: RequestFields = {},
) {
  const request = await createRequest(rider, fields);
  const offer = await sendOffer(driver, request.id);
  const trip = await rider.api.post('/offers/{offer_id}/accept', {
    path: {offer_id: offer.id},
  });
  return advanceTrip(driver, trip.id, status);
}

/** Cancels a trip whose status is `assigned`. */
export function cancelTripAsRider(
  rider: Account,
  tripId: string,
  reason: string,
) {
  return rider.api.post('/trips/{trip_id}/status', {
    path: {trip_id: tripId},
    body: {status: 'cancelledByRider', expectedStatus: 'assigned', reason},
  });
}
