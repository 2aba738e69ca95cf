import {useHasPassed} from '../../../hooks/useServerTime';
import type {DriverTrip} from '../../../lib/trips';

/** True from `canConfirmFrom` until the driver confirms. An immediate trip has no such time. */
export function useNeedsConfirmation(trip: DriverTrip): boolean {
  return useHasPassed(trip.canConfirmFrom) && !trip.confirmedAt;
}
