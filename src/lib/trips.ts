import type {Schemas} from '../api/types';

export type RiderTrip = Schemas['RiderTrip'];
export type DriverTrip = Schemas['DriverTrip'];
export type Trip = RiderTrip | DriverTrip;
export type TripStatus = Schemas['TripStatus'];

const UNFINISHED_STATUSES: TripStatus[] = ['assigned', 'arrived', 'onboard'];

export function isUnfinished(trip: Pick<Trip, 'status'>): boolean {
  return UNFINISHED_STATUSES.includes(trip.status);
}

/** An assigned trip before its `activeFrom`. `now` is in epoch milliseconds. */
export function isBooking(trip: Trip, now: number): boolean {
  return trip.status === 'assigned' && now < Date.parse(trip.activeFrom);
}

export function isActive(trip: Trip, now: number): boolean {
  return isUnfinished(trip) && !isBooking(trip, now);
}
