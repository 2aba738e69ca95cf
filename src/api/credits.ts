import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useApi} from '../context/SessionContext';
import type {Schemas} from './types';

export function useDataCredits(): UseQueryResult<Schemas['DataCredit'][]> {
  const api = useApi();
  return useQuery({
    queryKey: ['dataCredits'],
    queryFn: async () => (await api.get('/places/credits')).items,
  });
}
