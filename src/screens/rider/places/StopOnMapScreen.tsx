import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useNamedPoint} from '../../../api/places';
import {Button} from '../../../components/Button';
import {Header} from '../../../components/Header';
import {ListRow} from '../../../components/ListRow';
import {DestinationPin, PickupPin} from '../../../components/MapPins';
import {ErrorNotice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {useServices} from '../../../context/ServicesContext';
import {useMapCamera} from '../../../hooks/useMapCamera';
import {useIsNarrowScreen} from '../../../hooks/useScreenSize';
import type {ScreenProps} from '../../../navigation/types';
import type {Coordinates} from '../../../services/map';
import {STOP_TITLE_KEYS} from '../components/StopButton';
import {useCurrentPlace, useStops} from '../hooks/useCurrentPlace';
import {useSelectStop} from './useSelectStop';

const HELSINKI_CENTRE = {lat: 60.1699, lng: 24.9384};
const NO_PADDING = {top: 0, bottom: 0};
const PINS = {pickup: PickupPin, drop: DestinationPin};

/** The pin stays at the centre while the rider moves the map under it. */
export function StopOnMapScreen({route}: ScreenProps<'StopOnMap'>) {
  const {t} = useTranslation();
  const {MapView} = useServices();
  const {stop} = route.params;
  const stops = useStops(useCurrentPlace());
  const selectStop = useSelectStop(stop);
  const [start] = useState<Coordinates>(
    stops[stop] ?? stops.pickupPoint ?? stops.drop ?? HELSINKI_CENTRE,
  );
  const [center, setCenter] = useState(start);
  const camera = useMapCamera(start, undefined, NO_PADDING);
  const {data: place, error, isFetching, refetch} = useNamedPoint(center);
  const isNarrowScreen = useIsNarrowScreen();
  const Pin = PINS[stop];

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('places.chooseOnMap')} />}
      footer={
        <>
          {error ? (
            <ErrorNotice error={error} onRetry={refetch} />
          ) : (
            <ListRow
              icon="location-outline"
              title={place?.label ?? t('places.findingAddress')}
              subtitle={isNarrowScreen ? undefined : t('places.moveMap')}
            />
          )}
          <Button
            label={t(`places.confirm.${stop}`)}
            disabled={!!error}
            isLoading={isFetching}
            onPress={() => place && selectStop(place)}
          />
        </>
      }>
      <MapView camera={camera} onCenterChange={setCenter} />
      <View style={[StyleSheet.absoluteFill, styles.pinLayer]}>
        <Pin label={t(STOP_TITLE_KEYS[stop])} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinLayer: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
