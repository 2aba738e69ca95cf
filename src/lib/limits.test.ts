import openApi from '../../server/openapi.json';
import {LIMITS} from './limits';

/** The fields of the API that each limit applies to, as `Schema.property`. */
const FIELDS = {
  nameLength: ['UpdateMeBody.name'],
  companyNameLength: ['CreateCompanyBody.name', 'UpdateCompanyBody.name'],
  addressLength: ['CreateCompanyBody.address', 'UpdateCompanyBody.address'],
  licenseNumberLength: ['CreateCompanyBody.licenseNumber'],
  vehicleModelLength: ['CreateVehicleBody.model'],
  notesLength: ['CreateRequestBody.notes'],
  reasonLength: ['ChangeTripStatusBody.reason'],
  commentLength: ['CreateRatingBody.comment'],
  reportLength: ['CreateReportBody.description'],
  passengers: ['CreateRequestBody.passengers'],
  seats: ['CreateVehicleBody.seats'],
  radiusKm: ['UpdateDriverBody.radiusKm'],
  priceCents: ['CreateOfferBody.priceCents'],
  tariffCents: ['Tariff.baseCents', 'Tariff.perKmCents'],
  etaMin: ['CreateOfferBody.etaMin'],
};

function getServerLimit(field) {
  const [schemaName, propertyName] = field.split('.');
  const property =
    openApi.components.schemas[schemaName].properties[propertyName];
  const {maxLength, minimum, maximum} = property.anyOf?.[0] ?? property;
  return maxLength ?? {min: minimum, max: maximum};
}

test.each(Object.entries(LIMITS))("%s is the server's limit", (name, limit) => {
  expect(FIELDS[name].map(getServerLimit)).toEqual(
    FIELDS[name].map(() => limit),
  );
});
