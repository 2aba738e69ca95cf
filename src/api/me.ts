import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useApi} from '../context/SessionContext';
import {PERSISTED} from './queryClient';
import type {Schemas} from './types';

export type Me = Schemas['Me'];

export const ME_KEY = ['me'];

export function useMeQuery(): UseQueryResult<Me> {
  const api = useApi();
  return useQuery({
    queryKey: ME_KEY,
    queryFn: () => api.get('/me'),
    ...PERSISTED,
  });
}

/** The signed-in user. The navigator mounts its screens only after the user is known. */
export function useMe(): Me {
  const {data} = useMeQuery();
  if (!data) {
    throw new Error('useMe was called before the user was loaded');
  }
  return data;
}
