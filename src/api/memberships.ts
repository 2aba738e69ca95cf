import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useApi} from '../context/SessionContext';
import {useCompanyPath} from './companies';
import {ME_KEY} from './me';
import type {Schemas} from './types';
import {useWrite} from './useWrite';

export type CompanyDriver = Schemas['CompanyDriver'];

const DRIVERS_KEY = ['company', 'drivers'];

export function useCompanyDrivers(): UseQueryResult<CompanyDriver[]> {
  const api = useApi();
  const path = useCompanyPath();
  return useQuery({
    queryKey: DRIVERS_KEY,
    queryFn: async () =>
      (await api.get('/companies/{company_id}/drivers', {path})).items,
    // Drivers join and go available without an event to the admin.
    staleTime: 0,
  });
}

export function useRemoveDriver(driverId: string) {
  const queryClient = useQueryClient();
  const path = {...useCompanyPath(), driver_id: driverId};
  return useWrite(
    api => api.delete('/companies/{company_id}/drivers/{driver_id}', {path}),
    {
      onSuccess: async () => {
        await queryClient.invalidateQueries({queryKey: DRIVERS_KEY});
        // The removed driver may be the admin.
        void queryClient.invalidateQueries({queryKey: ME_KEY});
      },
    },
  );
}
