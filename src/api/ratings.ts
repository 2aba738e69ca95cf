import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useApi} from '../context/SessionContext';
import {storeTrip} from './trips';
import type {Schemas} from './types';
import {useWrite} from './useWrite';

export type DriverProfile = Schemas['DriverProfile'];

function getProfileKey(driverId: string) {
  return ['driverProfiles', driverId];
}

export function useDriverProfile(
  driverId: string,
): UseQueryResult<DriverProfile> {
  const api = useApi();
  return useQuery({
    queryKey: getProfileKey(driverId),
    queryFn: () =>
      api.get('/drivers/{driver_id}', {path: {driver_id: driverId}}),
  });
}

export function useRateTrip(tripId: string) {
  const queryClient = useQueryClient();
  return useWrite(
    (api, body: Schemas['CreateRatingBody']) =>
      api.post('/trips/{trip_id}/rating', {path: {trip_id: tripId}, body}),
    {
      onSuccess: trip => {
        storeTrip(queryClient, trip);
        void queryClient.invalidateQueries({
          queryKey: getProfileKey(trip.driver.id),
        });
      },
    },
  );
}
