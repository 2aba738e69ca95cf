import type {Schemas} from '../../../src/api/types';
import type {DriverTrip, RiderTrip} from '../../../src/lib/trips';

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

function buildTripBase() {
  return {
    id: 'trip-1',
    version: 1,
    requestId: 'request-1',
    offerId: 'offer-1',
    status: 'assigned' as const,
    pickup: {label: 'Mannerheimintie 1, Helsinki', lat: 60.1686, lng: 24.9421},
    drop: {label: 'Helsinki Airport, Vantaa', lat: 60.3172, lng: 24.9633},
    pickupTime: null,
    passengers: 2,
    notes: '',
    requiredFeatures: [],
    distanceKm: 21,
    durationMin: 26,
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
