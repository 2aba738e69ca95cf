import {useMemo} from 'react';
import {useCurrentTrips} from '../api/trips';
import {useStatusQueue} from '../context/StatusQueueContext';
import {getServerTime} from '../lib/serverClock';
import {applyPendingTaps} from '../lib/statusTaps';
import {isBooking, isUnfinished, type DriverTrip} from '../lib/trips';
import {useHasPassed} from './useServerTime';

function compareTrips(first: DriverTrip, second: DriverTrip): number {
  return (
    Number(first.status === 'assigned') -
      Number(second.status === 'assigned') ||
    Date.parse(first.promisedPickupAt) - Date.parse(second.promisedPickupAt)
  );
}

/** The driver's unfinished trips in driving order, with unsent status taps applied. */
export function useDriverSchedule(): {
  trips: DriverTrip[];
  activeTrip: DriverTrip | undefined;
} {
  const {data} = useCurrentTrips();
  const {taps} = useStatusQueue();
  const trips = useMemo(
    () =>
      (data ?? [])
        .filter(trip => trip.audience === 'driver')
        .map(trip => applyPendingTaps(trip, taps))
        .filter(isUnfinished)
        .sort(compareTrips),
    [data, taps],
  );
  const isBooked = useIsBooking(trips[0]);
  return {trips, activeTrip: isBooked ? undefined : trips[0]};
}

/** Re-renders when the booking becomes active. */
export function useIsBooking(trip: DriverTrip | undefined): boolean {
  useHasPassed(trip?.activeFrom);
  return trip !== undefined && isBooking(trip, getServerTime());
}
