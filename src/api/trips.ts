import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useApi} from '../context/SessionContext';
import type {Trip} from '../lib/trips';
import {selectNewer, upsertRecord} from '../lib/versions';
import {PERSISTED, restartPendingRead} from './queryClient';
import type {Page, RouteParameters, Schemas} from './types';
import {usePagedQuery, type PagedQuery} from './usePagedQuery';
import {useWrite} from './useWrite';

type TripGroup = NonNullable<
  RouteParameters<'get', '/trips'>['query']
>['group'];

const TRIP_HISTORY_KEY = ['trips', 'history'];
const CURRENT_TRIPS_KEY = ['trips', 'current'];

function getTripKey(tripId: string) {
  return ['trips', 'detail', tripId];
}

/** Writes a trip from a response or an event into every query that shows it. */
export function storeTrip(queryClient: QueryClient, trip: Trip): void {
  queryClient.setQueryData<Trip>(getTripKey(trip.id), cached =>
    selectNewer(cached, trip),
  );
  queryClient.setQueryData<Trip[]>(
    CURRENT_TRIPS_KEY,
    trips => trips && upsertRecord(trips, trip),
  );
  restartPendingRead(queryClient, CURRENT_TRIPS_KEY);
  void queryClient.invalidateQueries({queryKey: TRIP_HISTORY_KEY});
}

/** Unfinished trips, and a rider's completed trips that can still be rated. */
export function useCurrentTrips(): UseQueryResult<Trip[]> {
  const api = useApi();
  return useQuery({
    queryKey: CURRENT_TRIPS_KEY,
    queryFn: async () => (await api.get('/me/current-trips')).items,
    ...PERSISTED,
  });
}

export function useTripHistory<T extends Trip = Trip>(
  group?: TripGroup,
): PagedQuery<T> {
  return usePagedQuery(
    [...TRIP_HISTORY_KEY, {group}],
    (api, cursor) =>
      api.get('/trips', {query: {cursor, group}}) as Promise<Page<T>>,
  );
}

export function useTrip<T extends Trip = Trip>(
  tripId: string,
): UseQueryResult<T> {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = getTripKey(tripId);
  return useQuery({
    queryKey,
    queryFn: async () => {
      const trip = await api.get('/trips/{trip_id}', {path: {trip_id: tripId}});
      return selectNewer(queryClient.getQueryData<Trip>(queryKey), trip) as T;
    },
    // The persisted list keeps an active trip readable after an offline restart.
    initialData: () =>
      queryClient
        .getQueryData<T[]>(CURRENT_TRIPS_KEY)
        ?.find(trip => trip.id === tripId),
    initialDataUpdatedAt: 0,
  });
}

export function useChangeTripStatus(tripId: string) {
  const queryClient = useQueryClient();
  return useWrite(
    (api, body: Schemas['ChangeTripStatusBody']) =>
      api.post('/trips/{trip_id}/status', {path: {trip_id: tripId}, body}),
    {
      onSuccess: trip => storeTrip(queryClient, trip),
      onError: () => {
        void queryClient.invalidateQueries({queryKey: getTripKey(tripId)});
      },
    },
  );
}

export function useStartCall(tripId: string) {
  return useWrite(api =>
    api.post('/trips/{trip_id}/call', {path: {trip_id: tripId}}),
  );
}

export function useConfirmBooking(tripId: string) {
  const queryClient = useQueryClient();
  return useWrite(
    api => api.post('/trips/{trip_id}/confirm', {path: {trip_id: tripId}}),
    {onSuccess: trip => storeTrip(queryClient, trip)},
  );
}

export function useEmailTripSummary(tripId: string) {
  return useWrite(api =>
    api.post('/trips/{trip_id}/summary-email', {path: {trip_id: tripId}}),
  );
}
