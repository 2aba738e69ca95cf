import {useOpenRequests} from '../../../api/requests';
import {useCurrentTrips} from '../../../api/trips';
import {useHasPassed} from '../../../hooks/useServerTime';
import {
  findRiderActivity,
  type RiderActivity,
} from '../../../lib/riderActivity';
import {getServerTime} from '../../../lib/serverClock';

export function useRiderActivity(): RiderActivity & {
  /** True once the server has answered both reads, or they have failed. */
  isSettled: boolean;
} {
  const trips = useCurrentTrips();
  const requests = useOpenRequests();
  const activity = findRiderActivity(
    trips.data ?? [],
    requests.data ?? [],
    getServerTime(),
  );
  // Each of these instants changes `activity`, so its passing must cause a render.
  useHasPassed(activity.openRequest?.expiresAt);
  useHasPassed(activity.nextBooking?.activeFrom);
  return {
    ...activity,
    isSettled: trips.isFetchedAfterMount && requests.isFetchedAfterMount,
  };
}
