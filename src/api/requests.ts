import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useApi} from '../context/SessionContext';
import {selectNewer, upsertRecord} from '../lib/versions';
import {getErrorCode} from './ApiError';
import type {ApiClient} from './client';
import {PERSISTED, restartPendingRead} from './queryClient';
import {RECENT_DESTINATIONS_KEY} from './savedPlaces';
import type {Schemas} from './types';
import {useWrite} from './useWrite';

export type RiderRequest = Schemas['RiderRequest'];

const OPEN_REQUESTS_KEY = ['requests', 'open'];

function getRequestKey(requestId: string) {
  return ['requests', 'detail', requestId];
}

function findCachedRequest(
  queryClient: QueryClient,
  requestId: string,
): RiderRequest | undefined {
  return (
    queryClient.getQueryData<RiderRequest>(getRequestKey(requestId)) ??
    queryClient
      .getQueryData<RiderRequest[]>(OPEN_REQUESTS_KEY)
      ?.find(request => request.id === requestId)
  );
}

function storeRequest(queryClient: QueryClient, request: RiderRequest): void {
  queryClient.setQueryData<RiderRequest>(getRequestKey(request.id), cached =>
    selectNewer(cached, request),
  );
  queryClient.setQueryData<RiderRequest[]>(OPEN_REQUESTS_KEY, (requests = []) =>
    upsertRecord(requests, request).filter(({status}) => status === 'open'),
  );
  restartPendingRead(queryClient, OPEN_REQUESTS_KEY);
}

export function storeClosedRequest(
  queryClient: QueryClient,
  {requestId, version, status}: Schemas['RequestClosed'],
): void {
  const request = findCachedRequest(queryClient, requestId);
  if (request) {
    storeRequest(queryClient, {...request, version, status});
  }
}

/** A trip proves that its request is accepted, which is a later version than any open one. */
export function storeAcceptedRequest(
  queryClient: QueryClient,
  trip: {id: string; requestId: string},
): void {
  const request = findCachedRequest(queryClient, trip.requestId);
  if (request && !request.tripId) {
    storeRequest(queryClient, {
      ...request,
      version: request.version + 1,
      status: 'accepted',
      tripId: trip.id,
    });
  }
}

export function invalidateRequest(
  queryClient: QueryClient,
  requestId: string,
): void {
  void queryClient.invalidateQueries({queryKey: getRequestKey(requestId)});
}

/** Holds one request at most. */
export function useOpenRequests(): UseQueryResult<RiderRequest[]> {
  const api = useApi();
  return useQuery({
    queryKey: OPEN_REQUESTS_KEY,
    queryFn: async () => (await api.get('/requests')).items,
    ...PERSISTED,
  });
}

export function useRequest(requestId: string): UseQueryResult<RiderRequest> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getRequestKey(requestId),
    queryFn: async () => {
      const request = await api.get('/requests/{request_id}', {
        path: {request_id: requestId},
      });
      return selectNewer(findCachedRequest(queryClient, requestId), request);
    },
    initialData: () => findCachedRequest(queryClient, requestId),
    initialDataUpdatedAt: 0,
  });
}

export function usePriceContext(
  requestId: string,
): UseQueryResult<Schemas['PriceContext']> {
  const api = useApi();
  return useQuery({
    queryKey: ['requests', 'priceContext', requestId],
    queryFn: () =>
      api.get('/requests/{request_id}/price-context', {
        path: {request_id: requestId},
      }),
  });
}

export interface OpenedRequest {
  request: RiderRequest;
  /** False when the server refused because `request` was already open. */
  isNew: boolean;
}

function useOpenRequestWrite<Variables>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<RiderRequest>,
) {
  const queryClient = useQueryClient();
  return useWrite<OpenedRequest, Variables>(
    async (api, variables) => {
      try {
        return {request: await sendRequest(api, variables), isNew: true};
      } catch (error) {
        if (getErrorCode(error) === 'open_request_exists') {
          const [request] = (await api.get('/requests')).items;
          if (request) {
            return {request, isNew: false};
          }
        }
        throw error;
      }
    },
    {
      onSuccess: ({request}) => {
        storeRequest(queryClient, request);
        void queryClient.invalidateQueries({queryKey: RECENT_DESTINATIONS_KEY});
      },
    },
  );
}

export function useCreateRequest() {
  return useOpenRequestWrite((api, body: Schemas['CreateRequestBody']) =>
    api.post('/requests', {body}),
  );
}

export function useRepeatRequest() {
  return useOpenRequestWrite((api, tripId: string) =>
    api.post('/trips/{trip_id}/repeat', {path: {trip_id: tripId}}),
  );
}

export function useCancelRequest(requestId: string) {
  const queryClient = useQueryClient();
  return useWrite(
    api =>
      api.post('/requests/{request_id}/cancel', {
        path: {request_id: requestId},
      }),
    {
      onSuccess: request => storeRequest(queryClient, request),
      onError: () => invalidateRequest(queryClient, requestId),
    },
  );
}
