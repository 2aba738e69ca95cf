import {keepPreviousData, useQuery} from '@tanstack/react-query';
import type {Path, RouteParameters} from '../../../src/api/types';
import {useSession} from '../context/SessionContext';

const REFETCH_INTERVAL_MS = 60_000;

/** Reads a route. When `parameters` change, the previous data stays until the new arrives. */
export function useApiQuery<P extends Path<'get'>>(
  path: P,
  parameters?: RouteParameters<'get', P>,
) {
  const {api} = useSession();
  return useQuery({
    queryKey: [path, parameters],
    queryFn: () =>
      api.get(path, parameters as Parameters<typeof api.get<P>>[1]),
    placeholderData: keepPreviousData,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
