import type {Schemas} from '../../../src/api/types';
import {buildDriverSummary, buildItinerary, formatTimeFromNow} from './trips';

export function buildRiderRequest(
  overrides: Partial<Schemas['RiderRequest']> = {},
): Schemas['RiderRequest'] {
  return {
    id: 'request-1',
    version: 1,
    status: 'open',
    pickupLabel: 'Mannerheimintie 1, Helsinki',
    pickupLat: 60.1686,
    pickupLng: 24.9421,
    dropLabel: 'Helsinki Airport, Vantaa',
    dropLat: 60.3172,
    dropLng: 24.9633,
    ...buildItinerary(),
    reachedDriverCount: 14,
    tripId: null,
    expiresAt: formatTimeFromNow(10),
    createdAt: formatTimeFromNow(0),
    ...overrides,
  };
}

export function buildRiderOffer(
  overrides: Partial<Schemas['RiderOffer']> = {},
): Schemas['RiderOffer'] {
  return {
    id: 'offer-1',
    version: 1,
    audience: 'rider',
    requestId: 'request-1',
    status: 'sent',
    priceCents: 4000,
    etaMin: 12,
    driver: buildDriverSummary(),
    vehicle: {model: 'Škoda Superb', seats: 4, features: []},
    isReturnRide: false,
    requiresPriceAgreement: false,
    createdAt: formatTimeFromNow(0),
    ...overrides,
  };
}

export function buildDriverProfile(
  overrides: Partial<Schemas['DriverProfile']> = {},
): Schemas['DriverProfile'] {
  return {
    ...buildDriverSummary(),
    starCounts: [0, 1, 4, 14, 107],
    reviews: [
      {
        id: 'review-1',
        stars: 4,
        comment: 'Clean car and a calm drive.',
        createdOn: '2027-01-03',
      },
    ],
    ...overrides,
  };
}

export function buildTaxiPosition(
  overrides: Partial<Schemas['TaxiPosition']> = {},
): Schemas['TaxiPosition'] {
  return {
    tripId: 'trip-1',
    lat: 60.179,
    lng: 24.951,
    etaMin: 3,
    recordedAt: formatTimeFromNow(0),
    ...overrides,
  };
}
