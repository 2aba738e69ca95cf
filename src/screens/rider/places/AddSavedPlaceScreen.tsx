import {useTranslation} from 'react-i18next';
import type {Place} from '../../../api/places';
import {useSavePlace} from '../../../api/savedPlaces';
import {Header} from '../../../components/Header';
import {ListRow} from '../../../components/ListRow';
import {ErrorNotice} from '../../../components/Notice';
import {PlaceSearch} from '../../../components/PlaceSearch';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import type {ScreenProps} from '../../../navigation/types';
import {useCurrentPlace} from '../hooks/useCurrentPlace';

export function AddSavedPlaceScreen({
  route,
  navigation,
}: ScreenProps<'AddSavedPlace'>) {
  const {t} = useTranslation();
  const {kind} = route.params;
  const {position, place: currentPlace} = useCurrentPlace();
  const saving = useSavePlace();

  function savePlace(place: Place): void {
    if (!saving.isPending) {
      saving.mutate({...place, kind}, {onSuccess: () => navigation.goBack()});
    }
  }

  return (
    <Screen header={<Header title={t(`places.saved.add.${kind}`)} />}>
      <ErrorNotice error={saving.error} />
      <PlaceSearch
        label={t('places.saved.address')}
        near={position}
        onSelect={savePlace}>
        {currentPlace && (
          <ListRow
            icon="locate-outline"
            title={t('places.currentLocation')}
            subtitle={currentPlace.label}
            onPress={() => savePlace(currentPlace)}
          />
        )}
        <Text variant="caption" color="secondary">
          {t('places.saved.privacy')}
        </Text>
      </PlaceSearch>
    </Screen>
  );
}
