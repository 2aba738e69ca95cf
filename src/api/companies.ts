import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useApi} from '../context/SessionContext';
import {getErrorCode} from './ApiError';
import {ME_KEY, storeNewRole, useMe} from './me';
import type {Schemas} from './types';
import {usePagedQuery, type PagedQuery} from './usePagedQuery';
import {useWrite} from './useWrite';

export type Company = Schemas['CompanyDetail'];

export const COMPANY_KEY = ['company', 'detail'];

/** The path parameter of the signed-in admin's company. */
export function useCompanyPath(): {company_id: string} {
  return {company_id: useMe().companyId ?? ''};
}

export function useCompany(): UseQueryResult<Company> {
  const api = useApi();
  const path = useCompanyPath();
  return useQuery({
    queryKey: COMPANY_KEY,
    queryFn: () => api.get('/companies/{company_id}', {path}),
  });
}

export function useRegisterCompany() {
  const queryClient = useQueryClient();
  return useWrite(
    async (
      api,
      {isDriver, ...body}: Schemas['CreateCompanyBody'] & {isDriver: boolean},
    ) => {
      await api.post('/companies', {body});
      return isDriver ? api.post('/me/driver', {body: {}}) : api.get('/me');
    },
    {
      onSuccess: me => storeNewRole(queryClient, me),
      onError: error => {
        // An earlier attempt whose response was lost may have registered the company.
        if (getErrorCode(error) === 'role_change_refused') {
          void queryClient.invalidateQueries({queryKey: ME_KEY});
        }
      },
    },
  );
}

export function useUpdateCompany() {
  const queryClient = useQueryClient();
  const path = useCompanyPath();
  return useWrite(
    (api, body: Schemas['UpdateCompanyBody']) =>
      api.patch('/companies/{company_id}', {path, body}),
    {onSuccess: company => queryClient.setQueryData(COMPANY_KEY, company)},
  );
}

export function useCompanyTrips(): PagedQuery<Schemas['CompanyTrip']> {
  const path = useCompanyPath();
  return usePagedQuery(['company', 'trips'], (api, cursor) =>
    api.get('/companies/{company_id}/trips', {path, query: {cursor}}),
  );
}
