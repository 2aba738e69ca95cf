import {useOpenRequests} from '../../../api/requests';
import {useCurrentTrips} from '../../../api/trips';
import {
  findRiderActivity,
  type RiderActivity,
} from '../../../lib/riderActivity';

export function useRiderActivity(
  now: number,
): RiderActivity & {isSettled: boolean} {
  const trips = useCurrentTrips();
  const requests = useOpenRequests();
  return {
    ...findRiderActivity(trips.data ?? [], requests.data ?? [], now),
    /** True once the server has answered both reads, or both have failed. */
    isSettled: trips.isFetchedAfterMount && requests.isFetchedAfterMount,
  };
}
