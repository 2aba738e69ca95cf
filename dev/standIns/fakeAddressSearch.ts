import type {Schemas} from '../../src/api/types';
import type {AddressSearch} from '../../src/services/addressSearch';

type Place = Schemas['PlaceResult'];

function buildPlace(
  name: string,
  municipality: string,
  lat: number,
  lng: number,
  category: Place['category'] = 'address',
): Place {
  const label = `${name}, ${municipality}`;
  return {
    label,
    name,
    municipality,
    lat,
    lng,
    category,
    approximate: false,
    distanceKm: 2.4,
  };
}

export const CURRENT_PLACE = buildPlace(
  'Mannerheimintie 1',
  'Helsinki',
  60.1686,
  24.9421,
);
const PLACES = [
  CURRENT_PLACE,
  buildPlace('Hämeenkatu 1', 'Tampere', 61.4983, 23.7715),
  buildPlace('Helsinki Airport', 'Vantaa', 60.3172, 24.9633, 'airport'),
];

export function createFakeAddressSearch(): AddressSearch {
  return {
    searchPlaces: async query =>
      PLACES.filter(place =>
        place.label.toLowerCase().includes(query.toLowerCase()),
      ),
    findNearestPlace: async () => CURRENT_PLACE,
  };
}
