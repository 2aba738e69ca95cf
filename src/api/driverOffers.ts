import {
  keepPreviousData,
  skipToken,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useApi} from '../context/SessionContext';
import {selectNewer} from '../lib/versions';
import {getErrorCode} from './ApiError';
import {closeDriverRequest, type DriverRequest} from './driverRequests';
import {restartPendingRead} from './queryClient';
import type {Page, Schemas} from './types';
import {usePagedQuery, type PagedQuery} from './usePagedQuery';
import {useWrite} from './useWrite';

export type DriverOffer = Schemas['DriverOffer'];
export type OfferForm = Schemas['OfferForm'];
type OfferPages = InfiniteData<Page<DriverOffer>>;

const DRIVER_OFFERS_KEY = ['driver', 'offers'];

function getOfferFormKey(requestId: string) {
  return ['driver', 'offerForm', requestId];
}

function upsertOffer(data: OfferPages, offer: DriverOffer): OfferPages {
  const isListed = data.pages.some(page =>
    page.items.some(({id}) => id === offer.id),
  );
  const pages = data.pages.map((page, index) => {
    const items = page.items.map(item =>
      item.id === offer.id ? selectNewer(item, offer) : item,
    );
    return {
      ...page,
      items: index === 0 && !isListed ? [offer, ...items] : items,
    };
  });
  return {...data, pages};
}

/** A late update of a withdrawn offer must not replace the offer sent after it. */
function selectLatestOffer(
  cached: DriverOffer | null,
  incoming: DriverOffer,
): DriverOffer {
  if (cached?.id === incoming.id) {
    return selectNewer(cached, incoming);
  }
  return cached && incoming.status === 'withdrawn' ? cached : incoming;
}

/** Writes an offer from a response or an event into every query that shows it. */
export function storeDriverOffer(
  queryClient: QueryClient,
  offer: DriverOffer,
): void {
  queryClient.setQueryData<OfferPages>(
    DRIVER_OFFERS_KEY,
    data => data && upsertOffer(data, offer),
  );
  queryClient.setQueryData<OfferForm>(
    getOfferFormKey(offer.requestId),
    form =>
      form && {...form, sentOffer: selectLatestOffer(form.sentOffer, offer)},
  );
  restartPendingRead(queryClient, DRIVER_OFFERS_KEY);
  restartPendingRead(queryClient, getOfferFormKey(offer.requestId));
  if (offer.requestStatus !== 'open') {
    closeDriverRequest(queryClient, offer.requestId);
  }
}

export function isRequestClosedError(error: unknown): boolean {
  return ['request_closed', 'not_found'].includes(getErrorCode(error));
}

export function useDriverOffers(): PagedQuery<DriverOffer> {
  return usePagedQuery(DRIVER_OFFERS_KEY, (api, cursor) =>
    api.get('/me/driver/offers', {query: {cursor}}),
  );
}

/** The driver's sent offers. Pages are read back to the oldest of `requests`, which no offer on them predates. */
export function useSentOffers(requests: DriverRequest[]): DriverOffer[] {
  const {
    data: offers = [],
    hasNextPage,
    isFetching,
    isError,
    fetchNextPage,
  } = useDriverOffers();
  const oldestOffer = offers.at(-1);
  const mayMissOffers =
    oldestOffer !== undefined &&
    requests.some(
      ({createdAt}) =>
        Date.parse(createdAt) <= Date.parse(oldestOffer.createdAt),
    );
  const shouldFetch = mayMissOffers && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (shouldFetch) {
      void fetchNextPage();
    }
  }, [shouldFetch, oldestOffer, fetchNextPage]);

  return offers.filter(offer => offer.status === 'sent');
}

export function useOfferForm(requestId: string): UseQueryResult<OfferForm> {
  const api = useApi();
  return useQuery({
    queryKey: getOfferFormKey(requestId),
    queryFn: () =>
      api.get('/me/driver/requests/{request_id}', {
        path: {request_id: requestId},
      }),
    // The suggested ETA depends on the driver's position, so each visit reads it again.
    gcTime: 0,
  });
}

export function useFeeEstimate(
  priceCents: number | undefined,
): UseQueryResult<Schemas['FeeEstimate']> {
  const api = useApi();
  return useQuery({
    queryKey: ['feeEstimate', priceCents],
    queryFn:
      priceCents === undefined
        ? skipToken
        : () => api.get('/fee-estimate', {query: {priceCents}}),
    placeholderData: priceCents === undefined ? undefined : keepPreviousData,
  });
}

function useOfferWriteOptions(requestId: string) {
  const queryClient = useQueryClient();
  return {
    onSuccess: (offer: DriverOffer) => storeDriverOffer(queryClient, offer),
    onError: (error: Error) => {
      if (isRequestClosedError(error)) {
        closeDriverRequest(queryClient, requestId);
      }
      void queryClient.invalidateQueries({
        queryKey: getOfferFormKey(requestId),
      });
    },
  };
}

export function useSendOffer(requestId: string) {
  return useWrite(
    (api, body: Schemas['CreateOfferBody']) =>
      api.post('/requests/{request_id}/offers', {
        path: {request_id: requestId},
        body,
      }),
    useOfferWriteOptions(requestId),
  );
}

export function useWithdrawOffer(offer: DriverOffer) {
  return useWrite(
    api =>
      api.post('/offers/{offer_id}/withdraw', {path: {offer_id: offer.id}}),
    useOfferWriteOptions(offer.requestId),
  );
}
