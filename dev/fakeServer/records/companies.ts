import type {Schemas} from '../../../src/api/types';

export function buildCompany(
  overrides: Partial<Schemas['CompanyDetail']> = {},
): Schemas['CompanyDetail'] {
  return {
    id: 'company-1',
    name: 'Kallion Taksi Oy',
    businessId: '2077474-0',
    status: 'approved',
    statusReason: null,
    billingEmail: 'billing@example.com',
    address: 'Fleminginkatu 5, 00530 Helsinki',
    licenseNumber: 'TL-1234',
    hasLicenseFile: false,
    tariff: null,
    createdAt: '2026-11-02T10:00:00Z',
    ...overrides,
  };
}

export function buildCompanyDriver(
  overrides: Partial<Schemas['CompanyDriver']> = {},
): Schemas['CompanyDriver'] {
  return {
    id: 'driver-1',
    name: 'Mikko Laine',
    available: false,
    isAdmin: false,
    ratingAvg: 4.8,
    ratingCount: 126,
    ...overrides,
  };
}

export function buildStatement(
  overrides: Partial<Schemas['CompanyStatement']> = {},
): Schemas['CompanyStatement'] {
  return {
    month: '2026-12',
    status: 'issued',
    number: 17,
    tripCount: 50,
    fareTotalCents: 200_000,
    feeTotalCents: 10_000,
    vatPercent: 25.5,
    vatCents: 2550,
    totalCents: 12_550,
    dueDate: '2027-01-15',
    payment: {
      payeeName: 'Kyytitori Oy',
      iban: 'FI79 4405 2020 0360 82',
      bic: 'NDEAFIHH',
      reference: '1234561',
      rfReference: 'RF341234561',
      virtualBarcode: '479440520200360820001255000000000000000001234561270115',
    },
    ...overrides,
  };
}

export function buildOpenStatement(
  overrides: Partial<Schemas['CompanyStatement']> = {},
): Schemas['CompanyStatement'] {
  return buildStatement({
    month: '2027-01',
    status: 'open',
    number: null,
    tripCount: 0,
    fareTotalCents: 0,
    feeTotalCents: 0,
    vatCents: 0,
    totalCents: 0,
    dueDate: null,
    payment: null,
    ...overrides,
  });
}
