import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useApi} from '../context/SessionContext';
import {useCompanyPath} from './companies';
import type {Schemas} from './types';
import {useWrite} from './useWrite';

export type Invite = Schemas['Invite'];

const INVITES_KEY = ['company', 'invites'];

export function useInvites(): UseQueryResult<Invite[]> {
  const api = useApi();
  const path = useCompanyPath();
  return useQuery({
    queryKey: INVITES_KEY,
    queryFn: async () =>
      (await api.get('/companies/{company_id}/invite-codes', {path})).items,
    // A code is used without an event to the admin.
    staleTime: 0,
  });
}

export function useCreateInvite() {
  const queryClient = useQueryClient();
  const path = useCompanyPath();
  return useWrite(
    api => api.post('/companies/{company_id}/invite-codes', {path}),
    {onSuccess: () => queryClient.invalidateQueries({queryKey: INVITES_KEY})},
  );
}

export function useRevokeInvite(code: string) {
  const queryClient = useQueryClient();
  const path = {...useCompanyPath(), code};
  return useWrite(
    api => api.delete('/companies/{company_id}/invite-codes/{code}', {path}),
    {onSuccess: () => queryClient.invalidateQueries({queryKey: INVITES_KEY})},
  );
}
