import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useApi} from '../context/SessionContext';
import type {Schemas} from './types';
import {usePagedQuery, type PagedQuery} from './usePagedQuery';

export type EarningsPeriod = 'day' | 'week' | 'month';
type EarningsEntry = Schemas['EarningsEntry'];
export type EarningsSummary = Schemas['EarningsSummary'];

export const EARNINGS_KEY = ['earnings'];

export function useEarningsSummary(
  period: EarningsPeriod,
): UseQueryResult<EarningsSummary> {
  const api = useApi();
  return useQuery({
    queryKey: [...EARNINGS_KEY, 'summary', period],
    queryFn: () => api.get('/me/driver/earnings/summary', {query: {period}}),
  });
}

export function useEarningsEntries(
  period: EarningsPeriod,
): PagedQuery<EarningsEntry> {
  return usePagedQuery([...EARNINGS_KEY, 'entries', period], (api, cursor) =>
    api.get('/me/driver/earnings', {query: {period, cursor}}),
  );
}
