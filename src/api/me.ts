import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useSession} from '../context/SessionContext';
import {PERSISTED} from './queryClient';
import type {Schemas} from './types';
import {useWrite} from './useWrite';

export type Me = Schemas['Me'];

export const ME_KEY = ['me'];

export function useMeQuery(): UseQueryResult<Me> {
  const {api, isSignedIn} = useSession();
  return useQuery({
    queryKey: ME_KEY,
    queryFn: () => api.get('/me'),
    enabled: isSignedIn,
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

/** Stores a user whose role has changed, and drops the records of the previous role. */
export function storeNewRole(queryClient: QueryClient, me: Me): void {
  const meQuery = queryClient.getQueryCache().find({queryKey: ME_KEY});
  queryClient.removeQueries({predicate: query => query !== meQuery});
  queryClient.setQueryData(ME_KEY, me);
}

export function useUpdateMe() {
  const queryClient = useQueryClient();
  return useWrite(
    (api, body: Schemas['UpdateMeBody']) => api.patch('/me', {body}),
    {onSuccess: me => queryClient.setQueryData(ME_KEY, me)},
  );
}

export function useBecomeRider() {
  const queryClient = useQueryClient();
  return useWrite(api => api.patch('/me', {body: {role: 'rider'}}), {
    onSuccess: me => storeNewRole(queryClient, me),
  });
}

/** A company admin omits `inviteCode`. */
export function useBecomeDriver() {
  const queryClient = useQueryClient();
  return useWrite(
    (api, body: Schemas['JoinCompanyBody']) => api.post('/me/driver', {body}),
    {onSuccess: me => storeNewRole(queryClient, me)},
  );
}

function storeDeletion(
  queryClient: QueryClient,
  deletion: Me['deletion'],
): void {
  queryClient.setQueryData<Me>(ME_KEY, me => me && {...me, deletion});
}

export function useRequestDeletion() {
  const queryClient = useQueryClient();
  return useWrite(api => api.post('/me/deletion'), {
    onSuccess: deletion => storeDeletion(queryClient, deletion),
  });
}

export function useWithdrawDeletion() {
  const queryClient = useQueryClient();
  return useWrite(api => api.delete('/me/deletion'), {
    onSuccess: () => storeDeletion(queryClient, null),
  });
}
