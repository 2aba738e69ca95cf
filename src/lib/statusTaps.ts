import type {Schemas} from '../api/types';
import {isUnfinished, type DriverTrip} from './trips';

/** A driver's status change that the server has not acknowledged yet. */
export interface StatusTap {
  idempotencyKey: string;
  tripId: string;
  body: Schemas['ChangeTripStatusBody'];
}

/** The trip as it will be once `taps` are sent. A trip that has ended on the server stays as it is. */
export function applyPendingTaps(
  trip: DriverTrip,
  taps: StatusTap[],
): DriverTrip {
  const lastTap = taps.filter(tap => tap.tripId === trip.id).at(-1);
  if (!lastTap || !isUnfinished(trip)) {
    return trip;
  }
  const {status, finalPriceCents = null, reason = null} = lastTap.body;
  return {...trip, status, finalPriceCents, cancellationReason: reason};
}
