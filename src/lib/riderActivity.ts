import type {Schemas} from '../api/types';
import {isActive, isBooking, type RiderTrip, type Trip} from './trips';

type RiderRequest = Schemas['RiderRequest'];

const REPEAT_PERIOD_MS = 60 * 60_000;

export interface RiderActivity {
  activeTrip?: RiderTrip;
  openRequest?: RiderRequest;
  nextBooking?: RiderTrip;
  /** The latest completed trip that can still be rated. */
  unratedTrip?: RiderTrip;
}

export function isRiderTrip(trip: Trip): trip is RiderTrip {
  return trip.audience === 'rider';
}

export function canRate(trip: RiderTrip, now: number): boolean {
  return trip.canRateUntil !== null && now < Date.parse(trip.canRateUntil);
}

/** A trip that its driver cancelled is worth repeating as it was until an hour past its pickup. */
export function canRepeat(trip: RiderTrip, now: number): boolean {
  return (
    trip.status === 'cancelledByDriver' &&
    now < Date.parse(trip.promisedPickupAt) + REPEAT_PERIOD_MS
  );
}

/** Cached records can be days old, so every deadline is checked against `now`. */
export function findRiderActivity(
  trips: Trip[],
  requests: RiderRequest[],
  now: number,
): RiderActivity {
  const tripsByPickup = trips
    .filter(isRiderTrip)
    .sort(
      (first, second) =>
        Date.parse(first.promisedPickupAt) -
        Date.parse(second.promisedPickupAt),
    );
  return {
    activeTrip: tripsByPickup.find(trip => isActive(trip, now)),
    openRequest: requests.find(request => now < Date.parse(request.expiresAt)),
    nextBooking: tripsByPickup.find(trip => isBooking(trip, now)),
    unratedTrip: tripsByPickup.filter(trip => canRate(trip, now)).pop(),
  };
}
