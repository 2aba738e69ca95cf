import {useTranslation} from 'react-i18next';
import type {Place} from '../../../api/places';
import {useSavePlace, type SavedPlaceKind} from '../../../api/savedPlaces';
import {Column} from '../../../components/Layout';
import {ListRow} from '../../../components/ListRow';
import {ErrorNotice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useToast} from '../../../context/ToastContext';
import {KIND_ICONS, SAVED_PLACE_KINDS} from './savedPlaceKinds';

interface SavePlaceSheetProps {
  place: Place;
  onClose: () => void;
}

export function SavePlaceSheet({place, onClose}: SavePlaceSheetProps) {
  const {t} = useTranslation();
  const showToast = useToast();
  const saving = useSavePlace();

  function savePlace(kind: SavedPlaceKind): void {
    saving.mutate(
      {...place, kind},
      {
        onSuccess: () => {
          showToast(t('places.saved.done'), 'success');
          onClose();
        },
      },
    );
  }

  return (
    <Sheet isVisible title={t('places.saved.saveAs')} onClose={onClose}>
      <Text color="secondary">{place.label}</Text>
      <Column>
        {SAVED_PLACE_KINDS.map(kind => (
          <ListRow
            key={kind}
            icon={KIND_ICONS[kind]}
            title={t(`places.kind.${kind}`)}
            disabled={saving.isPending}
            onPress={() => savePlace(kind)}
          />
        ))}
      </Column>
      <ErrorNotice error={saving.error} />
    </Sheet>
  );
}
