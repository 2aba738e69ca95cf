import type {RiderTrip} from '../lib/trips';
import type {Page, RouteParameters} from './types';
import {usePagedQuery, type PagedQuery} from './usePagedQuery';

type TripGroup = NonNullable<
  RouteParameters<'get', '/trips'>['query']
>['group'];

/** The key extends that of `useTripHistory`, so a stored trip refreshes every group. */
export function useRiderTrips(group: TripGroup): PagedQuery<RiderTrip> {
  return usePagedQuery(
    ['trips', 'history', {group}],
    (api, cursor) =>
      api.get('/trips', {query: {cursor, group}}) as Promise<Page<RiderTrip>>,
  );
}
