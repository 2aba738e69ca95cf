import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useMe} from '../../../api/me';
import {Card, Divider} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {LocationAccessDialog} from '../../../components/LocationAccessDialog';
import {MapScreen} from '../../../components/MapScreen';
import {RouteMap} from '../../../components/RouteMap';
import {RouteTimeline} from '../../../components/RouteTimeline';
import {Text} from '../../../components/Text';
import {getFirstName} from '../../../lib/text';
import {spacing} from '../../../theme/tokens';
import {useDraftForm} from '../RequestDraftContext';
import {StopButton} from '../components/StopButton';
import {useCurrentPlace, useStops} from '../hooks/useCurrentPlace';
import {ActivityCard} from './ActivityCard';
import {DestinationShortcuts} from './DestinationShortcuts';
import {PickupHelp} from './PickupHelp';
import {RequestButton} from './RequestButton';
import {RequestOptions} from './RequestOptions';

export function RiderHomeScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const form = useDraftForm();
  const currentPlace = useCurrentPlace();
  const {pickup, drop, pickupPoint} = useStops(currentPlace);
  const {refreshPosition, isLocating} = currentPlace;

  // The rider may have travelled since Home was last shown.
  useFocusEffect(refreshPosition);

  function selectCurrentLocation(): void {
    void currentPlace.ensureAccess(() => {
      form.setValue('pickup', null);
      refreshPosition();
    });
  }

  return (
    <MapScreen
      renderMap={padding => (
        <RouteMap
          pickup={pickupPoint}
          drop={drop}
          pickupLabel={pickup && !drop ? t('rider.home.pickupHere') : undefined}
          padding={padding}
        />
      )}
      footer={<RequestButton pickup={pickup} drop={drop} />}
      mapButton={
        <IconButton
          variant="floating"
          icon="locate-outline"
          color="accent"
          label={t('rider.home.locate')}
          onPress={selectCurrentLocation}
        />
      }>
      <ActivityCard />
      <Text variant="title" role="heading" maxFontSizeMultiplier={1.4}>
        {t('rider.home.title', {name: getFirstName(me.name)})}
      </Text>
      <Card style={styles.route}>
        <RouteTimeline
          pickup={
            <>
              <StopButton
                stop="pickup"
                label={pickup?.label}
                placeholder={isLocating ? t('rider.home.locating') : undefined}
                onPress={() =>
                  navigation.navigate('StopSearch', {stop: 'pickup'})
                }
              />
              <View style={styles.divider}>
                <Divider />
              </View>
            </>
          }
          drop={
            <StopButton
              stop="drop"
              label={drop?.label}
              onPress={() => navigation.navigate('StopSearch', {stop: 'drop'})}
            />
          }
        />
      </Card>
      {!pickup && (
        <PickupHelp
          currentPlace={currentPlace}
          onLocate={selectCurrentLocation}
        />
      )}
      {!drop && <DestinationShortcuts pickup={pickup} />}
      <RequestOptions />
      <LocationAccessDialog {...currentPlace.dialogProps} />
    </MapScreen>
  );
}

const styles = StyleSheet.create({
  route: {paddingVertical: spacing.sm},
  divider: {position: 'absolute', left: 0, right: 0, bottom: -6},
});
