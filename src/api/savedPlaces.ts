import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useApi} from '../context/SessionContext';
import type {Place} from './places';
import {PERSISTED} from './queryClient';
import type {Schemas} from './types';
import {useWrite} from './useWrite';

export type SavedPlace = Schemas['SavedLocation'];
export type SavedPlaceKind = Schemas['SavedPlaceKind'];

const SAVED_PLACES_KEY = ['savedPlaces'];
export const RECENT_DESTINATIONS_KEY = ['recentDestinations'];

export function useSavedPlaces(): UseQueryResult<SavedPlace[]> {
  const api = useApi();
  return useQuery({
    queryKey: SAVED_PLACES_KEY,
    queryFn: async () => (await api.get('/me/places')).items,
    ...PERSISTED,
  });
}

export function useRecentDestinations(): UseQueryResult<Place[]> {
  const api = useApi();
  return useQuery({
    queryKey: RECENT_DESTINATIONS_KEY,
    queryFn: async () => (await api.get('/me/recent-destinations')).items,
    ...PERSISTED,
  });
}

export function useSavePlace() {
  const queryClient = useQueryClient();
  return useWrite(
    (api, body: Schemas['CreateSavedPlaceBody']) =>
      api.post('/me/places', {body}),
    {
      onSuccess: () =>
        queryClient.invalidateQueries({queryKey: SAVED_PLACES_KEY}),
    },
  );
}

export function useDeleteSavedPlace() {
  const queryClient = useQueryClient();
  return useWrite(
    (api, placeId: string) =>
      api.delete('/me/places/{place_id}', {path: {place_id: placeId}}),
    {
      onSuccess: () =>
        queryClient.invalidateQueries({queryKey: SAVED_PLACES_KEY}),
    },
  );
}
