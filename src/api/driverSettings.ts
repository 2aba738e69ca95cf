import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useApi} from '../context/SessionContext';
import {DRIVER_REQUESTS_KEY} from './driverRequests';
import {PERSISTED} from './queryClient';
import type {Schemas} from './types';
import {useWrite} from './useWrite';

export type DriverSettings = Schemas['DriverSettings'];

export const DRIVER_SETTINGS_KEY = ['driver', 'settings'];

export function useDriverSettings(): UseQueryResult<DriverSettings> {
  const api = useApi();
  return useQuery({
    queryKey: DRIVER_SETTINGS_KEY,
    queryFn: () => api.get('/me/driver'),
    ...PERSISTED,
  });
}

export function useUpdateDriverSettings() {
  const queryClient = useQueryClient();
  return useWrite(
    (api, body: Schemas['UpdateDriverBody']) => api.patch('/me/driver', {body}),
    {
      onSuccess: async settings => {
        // A read in flight may predate this write.
        await queryClient.cancelQueries({queryKey: DRIVER_SETTINGS_KEY});
        queryClient.setQueryData(DRIVER_SETTINGS_KEY, settings);
        void queryClient.resetQueries({queryKey: DRIVER_REQUESTS_KEY});
      },
    },
  );
}

/** Sets the return-to point, or clears it for null. */
export function buildReturnToBody(
  place: Schemas['Location'] | null,
): Schemas['UpdateDriverBody'] {
  return {
    returnToLat: place?.lat ?? null,
    returnToLng: place?.lng ?? null,
    returnToLabel: place?.label ?? null,
  };
}

/** The chosen vehicle, or the company's first one until the driver chooses. */
export function getCurrentVehicle({
  vehicles,
  vehicleId,
}: DriverSettings): Schemas['CompanyVehicle'] | undefined {
  return vehicles.find(vehicle => vehicle.id === vehicleId) ?? vehicles[0];
}
