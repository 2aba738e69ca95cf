import {
  skipToken,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useApi} from '../context/SessionContext';
import {sortRequests} from '../lib/requestOrder';
import {upsertRecord} from '../lib/versions';
import type {Schemas} from './types';

export type DriverRequest = Schemas['DriverRequest'];

export const DRIVER_REQUESTS_KEY = ['driver', 'requests'];

/** Marks a closed request, so that a late event or response cannot list it again. */
function getClosedKey(requestId: string) {
  return ['driver', 'closedRequest', requestId];
}

function omitClosed(
  queryClient: QueryClient,
  requests: DriverRequest[],
): DriverRequest[] {
  return requests.filter(({id}) => !queryClient.getQueryData(getClosedKey(id)));
}

export function storeDriverRequest(
  queryClient: QueryClient,
  request: DriverRequest,
): void {
  queryClient.setQueryData<DriverRequest[]>(
    DRIVER_REQUESTS_KEY,
    (requests = []) => omitClosed(queryClient, upsertRecord(requests, request)),
  );
}

export function closeDriverRequest(
  queryClient: QueryClient,
  requestId: string,
): void {
  queryClient.setQueryData(getClosedKey(requestId), true);
  queryClient.setQueryData<DriverRequest[]>(
    DRIVER_REQUESTS_KEY,
    requests => requests && omitClosed(queryClient, requests),
  );
}

export function useIsRequestClosed(requestId: string): boolean {
  return (
    useQuery({
      queryKey: getClosedKey(requestId),
      queryFn: skipToken,
      initialData: false,
    }).data === true
  );
}

export function useDriverRequests(
  isAvailable: boolean,
): UseQueryResult<DriverRequest[]> {
  const api = useApi();
  const queryClient = useQueryClient();
  const getCachedRequests = () =>
    queryClient.getQueryData<DriverRequest[]>(DRIVER_REQUESTS_KEY) ?? [];

  async function fetchRequests(): Promise<DriverRequest[]> {
    const earlierIds = new Set(getCachedRequests().map(({id}) => id));
    const {items} = await api.get('/me/driver/requests');
    // The response may predate the events that arrived while it was in flight.
    const newRequests = getCachedRequests().filter(
      ({id}) => !earlierIds.has(id),
    );
    return omitClosed(queryClient, newRequests.reduce(upsertRecord, items));
  }

  return useQuery({
    queryKey: DRIVER_REQUESTS_KEY,
    queryFn: fetchRequests,
    select: sortRequests,
    enabled: isAvailable,
    staleTime: 0,
  });
}
