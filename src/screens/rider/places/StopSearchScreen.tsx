import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Header} from '../../../components/Header';
import {IconButton} from '../../../components/IconButton';
import {Column, Row} from '../../../components/Layout';
import {ListRow} from '../../../components/ListRow';
import {LocationAccessDialog} from '../../../components/LocationAccessDialog';
import {PlaceResults} from '../../../components/PlaceResults';
import {PlaceSearchField} from '../../../components/PlaceSearch';
import {RouteTimeline} from '../../../components/RouteTimeline';
import {Screen} from '../../../components/Screen';
import type {StopName} from '../../../navigation/routes/rider';
import type {ScreenProps} from '../../../navigation/types';
import {spacing} from '../../../theme/tokens';
import {useDraftForm} from '../RequestDraftContext';
import {STOP_TITLE_KEYS, StopButton} from '../components/StopButton';
import {useCurrentPlace, useStops} from '../hooks/useCurrentPlace';
import {SavePlaceButton} from './SavePlaceButton';
import {ShortcutSections} from './ShortcutSections';
import {useSelectStop} from './useSelectStop';

interface StopSearchProps {
  stop: StopName;
  onEditStop: (stop: StopName) => void;
}

function StopSearch({stop, onEditStop}: StopSearchProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const form = useDraftForm();
  const currentPlace = useCurrentPlace();
  const stops = useStops(currentPlace);
  const selectStop = useSelectStop(stop);
  const [query, setQuery] = useState('');

  function swapStops(): void {
    form.setValue('pickup', stops.drop);
    form.setValue('drop', stops.pickup);
    if (stops.pickup && stops.drop) {
      navigation.goBack();
    } else {
      onEditStop(stops.drop ? 'drop' : 'pickup');
    }
  }

  function renderStop(name: StopName) {
    const label = stops[name]?.label;
    return name === stop ? (
      <PlaceSearchField
        label={t(STOP_TITLE_KEYS[name])}
        isLabelHidden
        maxFontSizeMultiplier={1.4}
        placeholder={label ?? t('places.placeholder')}
        value={query}
        onChangeText={setQuery}
      />
    ) : (
      <Column style={styles.idleStop}>
        <StopButton
          isCompact
          stop={name}
          label={label}
          onPress={() => onEditStop(name)}
        />
      </Column>
    );
  }

  const mapRow = (
    <ListRow
      icon="map-outline"
      title={t('places.chooseOnMap')}
      onPress={() => navigation.navigate('StopOnMap', {stop})}
    />
  );

  return (
    <Screen
      header={
        <>
          <Header title={t(`places.title.${stop}`)} />
          <Row style={styles.route}>
            <Column fill>
              <RouteTimeline
                pickup={renderStop('pickup')}
                drop={renderStop('drop')}
              />
            </Column>
            <IconButton
              icon="swap-vertical"
              label={t('places.swap')}
              disabled={!stops.pickup && !stops.drop}
              onPress={swapStops}
            />
          </Row>
        </>
      }>
      <PlaceResults
        query={query}
        near={stops.pickupPoint}
        onSelect={selectStop}
        renderAction={place => <SavePlaceButton place={place} />}>
        <Column>
          {stop === 'pickup' && (
            <ListRow
              icon="locate-outline"
              title={t('places.currentLocation')}
              subtitle={currentPlace.place?.label}
              onPress={() => currentPlace.ensureAccess(() => selectStop(null))}
            />
          )}
          {mapRow}
          <ShortcutSections onSelect={selectStop} />
        </Column>
      </PlaceResults>
      {query.trim() !== '' && mapRow}
      <LocationAccessDialog {...currentPlace.dialogProps} />
    </Screen>
  );
}

export function StopSearchScreen({
  route,
  navigation,
}: ScreenProps<'StopSearch'>) {
  const {stop} = route.params;
  // The key gives each stop an empty query.
  return (
    <StopSearch
      key={stop}
      stop={stop}
      onEditStop={name => navigation.setParams({stop: name})}
    />
  );
}

const styles = StyleSheet.create({
  route: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  idleStop: {paddingLeft: spacing.lg},
});
