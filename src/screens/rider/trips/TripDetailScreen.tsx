import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card, Divider} from '../../../components/Card';
import {Header} from '../../../components/Header';
import {Row} from '../../../components/Layout';
import {TripRouteMap} from '../../../components/RouteMap';
import {RouteTimeline} from '../../../components/RouteTimeline';
import {Screen} from '../../../components/Screen';
import {Stars} from '../../../components/Stars';
import {Text} from '../../../components/Text';
import {TripStatusTag} from '../../../components/TripStatusViews';
import {useFormatter} from '../../../hooks/useFormatter';
import {buildDraftFromTrip} from '../../../lib/requestDraft';
import {canRepeat} from '../../../lib/riderActivity';
import {getServerTime} from '../../../lib/serverClock';
import {isUnfinished, type RiderTrip} from '../../../lib/trips';
import type {ScreenProps} from '../../../navigation/types';
import {createStyleHook} from '../../../theme/ThemeContext';
import {radii} from '../../../theme/tokens';
import {useOpenDraft} from '../RequestDraftContext';
import {UnfinishedTrip} from '../activeTrip/UnfinishedTrip';
import {DriverIdentity} from '../components/DriverIdentity';
import {RepeatRequestButton} from '../components/RepeatRequestButton';
import {TripLoader} from '../components/TripLoader';
import {PastTripActions} from './PastTripActions';
import {Receipt} from './Receipt';

const MAP_PADDING = {top: 0, bottom: 0};

function PastTrip({trip}: {trip: RiderTrip}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatDayAndTime} = useFormatter();
  const openDraft = useOpenDraft();

  return (
    <Screen
      header={<Header title={t('rider.trips.detailTitle')} />}
      footer={
        canRepeat(trip, getServerTime()) ? (
          <RepeatRequestButton tripId={trip.id} />
        ) : (
          <Button
            icon="repeat"
            label={t('rider.trips.bookAgain')}
            onPress={() => openDraft(buildDraftFromTrip(trip))}
          />
        )
      }>
      <View aria-hidden style={styles.map}>
        <TripRouteMap trip={trip} padding={MAP_PADDING} isInteractive={false} />
      </View>
      <Row justify="space-between" wrap>
        <Text variant="title" maxFontSizeMultiplier={1.4}>
          {formatDayAndTime(trip.promisedPickupAt)}
        </Text>
        <TripStatusTag trip={trip} />
      </Row>
      <Card>
        <RouteTimeline pickup={trip.pickup.label} drop={trip.drop.label} />
        <Divider />
        <DriverIdentity
          driver={trip.driver}
          subtitle={`${trip.vehicle.model} · ${trip.vehicle.plate}`}
        />
        {trip.ratingStars !== null && (
          <Row justify="space-between" wrap>
            <Text color="secondary">{t('rider.trips.yourRating')}</Text>
            <Stars value={trip.ratingStars} />
          </Row>
        )}
      </Card>
      <Receipt trip={trip} />
      <PastTripActions trip={trip} />
    </Screen>
  );
}

export function TripDetailScreen({route}: ScreenProps<'TripDetail'>) {
  return (
    <TripLoader tripId={route.params.tripId}>
      {trip =>
        isUnfinished(trip) ? (
          <UnfinishedTrip trip={trip} />
        ) : (
          <PastTrip trip={trip} />
        )
      }
    </TripLoader>
  );
}

const useStyles = createStyleHook(colors => ({
  map: {
    height: 170,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.inset,
  },
}));
