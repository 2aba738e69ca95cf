import type {Schemas} from '../../../src/api/types';
import type {DriverTrip, RiderTrip} from '../../../src/lib/trips';

const MINUTES_PER_WEEK = 7 * 24 * 60;

export function formatTimeFromNow(minutes: number): string {
  return new Date(Date.now() + minutes * 60_000).toISOString();
}

export function buildDriverSummary(
  overrides: Partial<Schemas['DriverSummary']> = {},
): Schemas['DriverSummary'] {
  return {
    id: 'driver-1',
    firstName: 'Mikko',
    companyName: 'Kallion Taksi Oy',
    ratingAvg: 4.8,
    ratingCount: 126,
    onTimePercent: null,
    cancelledPercent: null,
    ...overrides,
  };
}

export function buildVehicle(
  overrides: Partial<Schemas['CompanyVehicle']> = {},
): Schemas['CompanyVehicle'] {
  return {
    id: 'vehicle-1',
    plate: 'KTX-482',
    model: 'Škoda Superb',
    seats: 4,
    features: [],
    ...overrides,
  };
}

/** The fields that a trip shares with both views of its request. */
export function buildItinerary() {
  return {
    pickupTime: null,
    passengers: 2,
    notes: '',
    requiredFeatures: [],
    distanceKm: 21,
    durationMin: 26,
  };
}

function buildTripBase() {
  return {
    id: 'trip-1',
    version: 1,
    requestId: 'request-1',
    offerId: 'offer-1',
    status: 'assigned' as const,
    pickup: {label: 'Mannerheimintie 1, Helsinki', lat: 60.1686, lng: 24.9421},
    drop: {label: 'Helsinki Airport, Vantaa', lat: 60.3172, lng: 24.9633},
    ...buildItinerary(),
    vehicle: buildVehicle(),
    priceCents: 4000,
    finalPriceCents: null,
    promisedPickupAt: formatTimeFromNow(8),
    activeFrom: formatTimeFromNow(-1),
    confirmedAt: null,
    arrivedAt: null,
    onboardAt: null,
    completedAt: null,
    endedAt: null,
    cancellationReason: null,
    createdAt: formatTimeFromNow(-1),
  };
}

export function buildRiderTrip(overrides: Partial<RiderTrip> = {}): RiderTrip {
  return {
    ...buildTripBase(),
    audience: 'rider',
    driver: buildDriverSummary(),
    position: null,
    isReturnRide: false,
    confirmationDueAt: null,
    ratingStars: null,
    canRateUntil: null,
    ...overrides,
  };
}

export function buildDriverTrip(
  overrides: Partial<DriverTrip> = {},
): DriverTrip {
  return {
    ...buildTripBase(),
    audience: 'driver',
    riderFirstName: 'Aino',
    feeCents: null,
    canConfirmFrom: null,
    noShowAllowedAt: null,
    returnSuggestion: null,
    ...overrides,
  };
}

export function buildCompletedTrip(
  overrides: Partial<RiderTrip> = {},
): RiderTrip {
  return buildRiderTrip({
    status: 'completed',
    finalPriceCents: 3800,
    promisedPickupAt: formatTimeFromNow(-30),
    onboardAt: formatTimeFromNow(-28),
    completedAt: formatTimeFromNow(-1),
    canRateUntil: formatTimeFromNow(MINUTES_PER_WEEK - 1),
    ...overrides,
  });
}
