import type {ApiClient} from '../api/client';
import type {Schemas} from '../api/types';
import type {Coordinates} from './map';

export interface AddressSearch {
  searchPlaces(
    query: string,
    options: {near?: Coordinates; signal?: AbortSignal},
  ): Promise<Schemas['PlaceResult'][]>;
  findNearestPlace(point: Coordinates): Promise<Schemas['PlaceResult']>;
}

export function createServerAddressSearch(api: ApiClient): AddressSearch {
  return {
    async searchPlaces(query, {near, signal}) {
      const page = await api.get('/places', {
        query: {q: query, lat: near?.lat, lng: near?.lng},
        signal,
      });
      return page.items;
    },
    findNearestPlace: ({lat, lng}) =>
      api.get('/places/reverse', {query: {lat, lng}}),
  };
}
