import type {Schemas} from '../api/types';

type Offer = Schemas['RiderOffer'];

export const OFFER_SORTS = ['price', 'arrival', 'rating'] as const;
export type OfferSort = (typeof OFFER_SORTS)[number];

/** A lower value ranks first. A driver with no ratings ranks below one star. */
const SORT_VALUES: Record<OfferSort, (offer: Offer) => number> = {
  price: offer => offer.priceCents,
  arrival: offer => offer.etaMin,
  rating: offer => -(offer.driver.ratingAvg ?? 0),
};

/** Ties keep creation order. */
export function sortOffers(offers: Offer[], sort: OfferSort): Offer[] {
  const getValue = SORT_VALUES[sort];
  return [...offers].sort(
    (first, second) =>
      getValue(first) - getValue(second) ||
      Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
}

/** Undefined for a single offer, which has nothing to be compared with. */
export function findBestOffer(
  offers: Offer[],
  sort: OfferSort,
): Offer | undefined {
  return offers.length > 1 ? sortOffers(offers, sort)[0] : undefined;
}
