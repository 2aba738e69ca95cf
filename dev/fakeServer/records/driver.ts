import type {Schemas} from '../../../src/api/types';
import {buildItinerary, buildVehicle, formatTimeFromNow} from './trips';

export function buildDriverSettings(): Schemas['DriverSettings'] {
  return {
    companyId: 'company-1',
    companyName: 'Kallion Taksi Oy',
    companyStatus: 'approved',
    available: true,
    radiusKm: 20,
    vehicleId: 'vehicle-1',
    vehicles: [buildVehicle()],
    lastLat: 60.1686,
    lastLng: 24.9421,
    lastSeenAt: formatTimeFromNow(0),
    returnToLat: null,
    returnToLng: null,
    returnToLabel: null,
    ratingAvg: 4.8,
    ratingCount: 126,
  };
}

export function buildDriverRequest(
  overrides: Partial<Schemas['DriverRequest']> = {},
): Schemas['DriverRequest'] {
  return {
    id: 'request-1',
    version: 1,
    pickup: {label: 'Kluuvi, Helsinki', lat: 60.17, lng: 24.94},
    drop: {label: 'Helsinki Airport, Vantaa', lat: 60.32, lng: 24.96},
    ...buildItinerary(),
    distanceToPickupKm: 3,
    returnRide: null,
    previousPriceCents: null,
    expiresAt: formatTimeFromNow(10),
    createdAt: formatTimeFromNow(0),
    ...overrides,
  };
}

export function buildDriverOffer(
  overrides: Partial<Schemas['DriverOffer']> = {},
): Schemas['DriverOffer'] {
  return {
    audience: 'driver',
    id: 'offer-1',
    version: 1,
    requestId: 'request-1',
    requestStatus: 'open',
    status: 'sent',
    vehicleId: 'vehicle-1',
    priceCents: 4000,
    etaMin: 8,
    pickupArea: 'Kluuvi, Helsinki',
    dropArea: 'Helsinki Airport, Vantaa',
    pickupTime: null,
    tripId: null,
    expiresAt: formatTimeFromNow(10),
    createdAt: formatTimeFromNow(0),
    ...overrides,
  };
}

export function buildEarningsEntry(
  overrides: Partial<Schemas['EarningsEntry']> = {},
): Schemas['EarningsEntry'] {
  return {
    tripId: 'trip-1',
    completedAt: formatTimeFromNow(-60),
    pickupArea: 'Kluuvi, Helsinki',
    dropArea: 'Helsinki Airport, Vantaa',
    finalPriceCents: 3800,
    feeCents: 190,
    ...overrides,
  };
}

export function buildEarningsSummary(
  overrides: Partial<Schemas['EarningsSummary']> = {},
): Schemas['EarningsSummary'] {
  return {
    firstDate: '2027-01-11',
    lastDate: '2027-01-17',
    tripCount: 0,
    fareTotalCents: 0,
    feeTotalCents: 0,
    emptyKmSaved: 0,
    buckets: [],
    ...overrides,
  };
}
