import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Place} from '../../../api/places';
import {useSavedPlaces} from '../../../api/savedPlaces';
import {IconButton} from '../../../components/IconButton';
import {SavePlaceSheet} from './SavePlaceSheet';

export function SavePlaceButton({place}: {place: Place}) {
  const {t} = useTranslation();
  const [isSaving, setIsSaving] = useState(false);
  const isSaved = useSavedPlaces().data?.some(
    saved => saved.label === place.label,
  );
  return (
    <>
      <IconButton
        variant="plain"
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        color={isSaved ? 'accent' : 'secondary'}
        label={t('places.saved.save')}
        accessibilityHint={place.label}
        aria-selected={isSaved}
        onPress={() => setIsSaving(true)}
      />
      {isSaving && (
        <SavePlaceSheet place={place} onClose={() => setIsSaving(false)} />
      )}
    </>
  );
}
