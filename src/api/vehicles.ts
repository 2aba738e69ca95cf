import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useApi} from '../context/SessionContext';
import {useCompanyPath} from './companies';
import {DRIVER_SETTINGS_KEY} from './driverSettings';
import type {Schemas} from './types';
import {useWrite} from './useWrite';

export type Vehicle = Schemas['CompanyVehicle'];

const VEHICLES_KEY = ['company', 'vehicles'];

export function useVehicles(): UseQueryResult<Vehicle[]> {
  const api = useApi();
  const path = useCompanyPath();
  return useQuery({
    queryKey: VEHICLES_KEY,
    queryFn: async () =>
      (await api.get('/companies/{company_id}/vehicles', {path})).items,
  });
}

function useVehiclesRefetch(): {onSuccess: () => Promise<void>} {
  const queryClient = useQueryClient();
  return {
    onSuccess: () => {
      // An admin who drives chooses among the same vehicles.
      void queryClient.invalidateQueries({queryKey: DRIVER_SETTINGS_KEY});
      return queryClient.invalidateQueries({queryKey: VEHICLES_KEY});
    },
  };
}

export function useCreateVehicle() {
  const path = useCompanyPath();
  return useWrite(
    (api, body: Schemas['CreateVehicleBody']) =>
      api.post('/companies/{company_id}/vehicles', {path, body}),
    useVehiclesRefetch(),
  );
}

export function useUpdateVehicle(vehicleId: string) {
  const path = {...useCompanyPath(), vehicle_id: vehicleId};
  return useWrite(
    (api, body: Schemas['UpdateVehicleBody']) =>
      api.patch('/companies/{company_id}/vehicles/{vehicle_id}', {path, body}),
    useVehiclesRefetch(),
  );
}

export function useRemoveVehicle(vehicleId: string) {
  const path = {...useCompanyPath(), vehicle_id: vehicleId};
  return useWrite(
    api => api.delete('/companies/{company_id}/vehicles/{vehicle_id}', {path}),
    useVehiclesRefetch(),
  );
}
