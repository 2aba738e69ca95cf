import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useApi} from '../context/SessionContext';
import {upsertRecord} from '../lib/versions';
import {isTransient} from './ApiError';
import {invalidateRequest, storeAcceptedRequest} from './requests';
import {storeTrip} from './trips';
import type {Schemas} from './types';
import {useWrite} from './useWrite';

export type RiderOffer = Schemas['RiderOffer'];

function getOffersKey(requestId: string) {
  return ['requests', 'offers', requestId];
}

export function storeOffer(queryClient: QueryClient, offer: RiderOffer): void {
  queryClient.setQueryData<RiderOffer[]>(
    getOffersKey(offer.requestId),
    (offers = []) => upsertRecord(offers, offer),
  );
}

export function useOffers(requestId: string): UseQueryResult<RiderOffer[]> {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = getOffersKey(requestId);
  const getCachedOffers = () =>
    queryClient.getQueryData<RiderOffer[]>(queryKey) ?? [];

  return useQuery({
    queryKey,
    queryFn: async () => {
      const offersBeforeRead = getCachedOffers();
      const {items} = await api.get('/requests/{request_id}/offers', {
        path: {request_id: requestId},
      });
      // Events that arrived during the read may be newer than its response.
      return getCachedOffers()
        .filter(offer => !offersBeforeRead.includes(offer))
        .reduce(upsertRecord, items);
    },
    // Events alone can fill the cache with an incomplete list.
    staleTime: 0,
  });
}

/** `onRefused` runs even when the screen has already closed. */
export function useAcceptOffer(
  offer: RiderOffer,
  onRefused: (error: Error) => void,
) {
  const queryClient = useQueryClient();
  return useWrite(
    (api, body: Schemas['AcceptOfferBody']) =>
      api.post('/offers/{offer_id}/accept', {path: {offer_id: offer.id}, body}),
    {
      onSuccess: trip => {
        storeTrip(queryClient, trip);
        storeAcceptedRequest(queryClient, trip);
      },
      onError: error => {
        if (!isTransient(error)) {
          onRefused(error);
          invalidateRequest(queryClient, offer.requestId);
          void queryClient.invalidateQueries({
            queryKey: getOffersKey(offer.requestId),
          });
        }
      },
    },
  );
}
