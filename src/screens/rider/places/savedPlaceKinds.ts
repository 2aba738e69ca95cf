import type {SavedPlaceKind} from '../../../api/savedPlaces';
import type {IconName} from '../../../components/Icon';

export const KIND_ICONS: Record<SavedPlaceKind, IconName> = {
  home: 'home-outline',
  work: 'briefcase-outline',
  other: 'star-outline',
};

export const SAVED_PLACE_KINDS = Object.keys(KIND_ICONS) as SavedPlaceKind[];
