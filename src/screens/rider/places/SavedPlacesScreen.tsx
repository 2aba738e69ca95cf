import {useTranslation} from 'react-i18next';
import {useDeleteSavedPlace, useSavedPlaces} from '../../../api/savedPlaces';
import {EmptyState} from '../../../components/EmptyState';
import {Header} from '../../../components/Header';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {ListSection} from '../../../components/ListSection';
import {ErrorNotice} from '../../../components/Notice';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {Skeleton} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import type {ScreenProps} from '../../../navigation/types';
import {KIND_ICONS, SAVED_PLACE_KINDS} from './savedPlaceKinds';
import {usePlaceShortcuts} from './usePlaceShortcuts';

export function SavedPlacesScreen({navigation}: ScreenProps<'SavedPlaces'>) {
  const {t} = useTranslation();
  const query = useSavedPlaces();
  const {saved} = usePlaceShortcuts();
  const deletion = useDeleteSavedPlace();
  const addableKinds = SAVED_PLACE_KINDS.filter(
    kind => kind === 'other' || !query.data?.some(place => place.kind === kind),
  );

  return (
    <Screen
      header={<Header title={t('places.saved.title')} />}
      onRefresh={query.refetch}>
      <ErrorNotice error={deletion.error} />
      <QueryView query={query} skeleton={<Skeleton shape="row" />}>
        {() => (
          <>
            {saved.length === 0 ? (
              <EmptyState
                icon="bookmark-outline"
                title={t('places.saved.empty')}
                body={t('places.saved.intro')}
              />
            ) : (
              <Text color="secondary">{t('places.saved.intro')}</Text>
            )}
            <ListSection>
              {saved.map(({key, title, subtitle, icon}) => (
                <ListRow
                  key={key}
                  icon={icon}
                  title={title}
                  subtitle={subtitle}
                  trailing={
                    <IconButton
                      variant="plain"
                      icon="trash-outline"
                      color="secondary"
                      label={t('places.saved.remove', {place: title})}
                      disabled={deletion.isPending}
                      onPress={() => deletion.mutate(key)}
                    />
                  }
                />
              ))}
              {addableKinds.map(kind => (
                <ListRow
                  key={kind}
                  icon={kind === 'other' ? 'add' : KIND_ICONS[kind]}
                  tone="neutral"
                  title={t(`places.saved.add.${kind}`)}
                  onPress={() => navigation.navigate('AddSavedPlace', {kind})}
                />
              ))}
            </ListSection>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
