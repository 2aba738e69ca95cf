/** Form limits. A test compares them with the server's OpenAPI file. */
export const LIMITS = {
  nameLength: 100,
  companyNameLength: 100,
  addressLength: 200,
  licenseNumberLength: 40,
  vehicleModelLength: 60,
  notesLength: 200,
  reasonLength: 200,
  commentLength: 500,
  reportLength: 1000,
  passengers: {min: 1, max: 8},
  seats: {min: 1, max: 8},
  radiusKm: {min: 5, max: 100},
  priceCents: {min: 500, max: 100_000},
  tariffCents: {min: 0, max: 100_000},
  etaMin: {min: 1, max: 180},
} as const;
