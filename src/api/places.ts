import {
  keepPreviousData,
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../context/ServicesContext';
import {useApi} from '../context/SessionContext';
import type {AddressSearch} from '../services/addressSearch';
import type {Coordinates} from '../services/map';
import type {Schemas} from './types';

export type Place = Schemas['Location'];
export type PlaceResult = Schemas['PlaceResult'];

function useAddressSearch(): AddressSearch {
  const api = useApi();
  const {createAddressSearch} = useServices();
  return useMemo(() => createAddressSearch(api), [createAddressSearch, api]);
}

/** A new `text` aborts the previous search, whose results stay until the new ones arrive. */
export function usePlaceResults(
  text: string,
  near: Coordinates | undefined,
): UseQueryResult<PlaceResult[]> {
  const addressSearch = useAddressSearch();
  const {i18n} = useTranslation();
  return useQuery({
    queryKey: ['places', 'search', i18n.language, text, near?.lat, near?.lng],
    queryFn: text
      ? ({signal}) => addressSearch.searchPlaces(text, {near, signal})
      : skipToken,
    placeholderData: keepPreviousData,
  });
}

/** Names `point` after the nearest known place. The coordinates stay those of `point`. */
export function useNamedPoint(
  point: Coordinates | undefined,
): UseQueryResult<Place> {
  const addressSearch = useAddressSearch();
  const {t, i18n} = useTranslation();

  async function namePoint({lat, lng}: Coordinates): Promise<Place> {
    const {label, approximate} = await addressSearch.findNearestPlace({
      lat,
      lng,
    });
    return {label: approximate ? t('places.near', {label}) : label, lat, lng};
  }

  return useQuery({
    queryKey: ['places', 'reverse', i18n.language, point?.lat, point?.lng],
    queryFn: point ? () => namePoint(point) : skipToken,
    placeholderData: keepPreviousData,
  });
}
