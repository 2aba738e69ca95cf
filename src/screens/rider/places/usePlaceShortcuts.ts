import {useTranslation} from 'react-i18next';
import type {Place} from '../../../api/places';
import {useRecentDestinations, useSavedPlaces} from '../../../api/savedPlaces';
import type {IconName} from '../../../components/Icon';
import {shortenLabel} from '../../../lib/stops';
import {KIND_ICONS} from './savedPlaceKinds';

export interface PlaceShortcut {
  key: string;
  title: string;
  icon: IconName;
  place: Place;
}

/** The saved places, and the recent destinations that are not among them. */
export function usePlaceShortcuts(): Record<
  'saved' | 'recent',
  PlaceShortcut[]
> {
  const {t} = useTranslation();
  const savedPlaces = useSavedPlaces().data ?? [];
  const recentPlaces = useRecentDestinations().data ?? [];
  return {
    saved: savedPlaces.map(({id, kind, ...place}) => ({
      key: id,
      title:
        kind === 'other' ? shortenLabel(place.label) : t(`places.kind.${kind}`),
      icon: KIND_ICONS[kind],
      place,
    })),
    recent: recentPlaces
      .filter(place => !savedPlaces.some(saved => saved.label === place.label))
      .map(place => ({
        key: `${place.label} ${place.lat} ${place.lng}`,
        title: shortenLabel(place.label),
        icon: 'time-outline',
        place,
      })),
  };
}
