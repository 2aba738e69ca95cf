import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useApi} from '../context/SessionContext';
import type {Schemas} from './types';
import {useWrite} from './useWrite';

const BLOCKS_KEY = ['blocks'];

export function useBlockedDrivers(): UseQueryResult<
  Schemas['BlockedDriver'][]
> {
  const api = useApi();
  return useQuery({
    queryKey: BLOCKS_KEY,
    queryFn: async () => (await api.get('/me/blocks')).items,
  });
}

export function useSetDriverBlocked(driverId: string) {
  const queryClient = useQueryClient();
  const options = {path: {driver_id: driverId}};
  return useWrite(
    (api, isBlocked: boolean) =>
      isBlocked
        ? api.put('/me/blocks/{driver_id}', options)
        : api.delete('/me/blocks/{driver_id}', options),
    {onSuccess: () => queryClient.invalidateQueries({queryKey: BLOCKS_KEY})},
  );
}
