import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useApi} from '../context/SessionContext';
import {convertToHelsinki} from '../lib/helsinkiTime';
import {getServerTime} from '../lib/serverClock';
import {useCompanyPath} from './companies';
import type {Schemas} from './types';

export type Statement = Schemas['CompanyStatement'];

export function useStatement(month: string): UseQueryResult<Statement> {
  const api = useApi();
  const path = {...useCompanyPath(), month};
  return useQuery({
    queryKey: ['company', 'statement', month],
    queryFn: () =>
      api.get('/companies/{company_id}/statements/{month}', {path}),
  });
}

/** The fees so far of the current month in Helsinki. */
export function useCurrentStatement(): UseQueryResult<Statement> {
  return useStatement(convertToHelsinki(getServerTime()).format('YYYY-MM'));
}

export function useIssuedStatements(): UseQueryResult<Statement[]> {
  const api = useApi();
  const path = useCompanyPath();
  return useQuery({
    queryKey: ['company', 'statements'],
    queryFn: async () => {
      const page = await api.get('/companies/{company_id}/statements', {path});
      return page.items.filter(statement => statement.status !== 'open');
    },
  });
}
