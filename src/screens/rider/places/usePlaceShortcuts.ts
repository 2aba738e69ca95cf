import {useTranslation} from 'react-i18next';
import type {Place} from '../../../api/places';
import {useRecentDestinations, useSavedPlaces} from '../../../api/savedPlaces';
import type {IconName} from '../../../components/Icon';
import {shortenLabel} from '../../../lib/stops';
import {KIND_ICONS} from './savedPlaceKinds';

interface PlaceShortcut {
  key: string;
  title: string;
  subtitle: string;
  icon: IconName;
  place: Place;
}

/** "Kluuvi" and "Helsinki" for "Kluuvi, Helsinki". */
function splitLabel(label: string): Pick<PlaceShortcut, 'title' | 'subtitle'> {
  const title = shortenLabel(label);
  return {title, subtitle: label.slice(title.length + 1).trim()};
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
      ...(kind === 'other'
        ? splitLabel(place.label)
        : {title: t(`places.kind.${kind}`), subtitle: place.label}),
      icon: KIND_ICONS[kind],
      place,
    })),
    recent: recentPlaces
      .filter(place => !savedPlaces.some(saved => saved.label === place.label))
      .map(place => ({
        key: `${place.label} ${place.lat} ${place.lng}`,
        ...splitLabel(place.label),
        icon: 'time-outline',
        place,
      })),
  };
}
