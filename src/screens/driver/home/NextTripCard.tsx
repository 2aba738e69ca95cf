import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {useIsBooking} from '../../../hooks/useDriverSchedule';
import {useFormatter} from '../../../hooks/useFormatter';
import {formatRoute} from '../../../lib/stops';
import type {DriverTrip} from '../../../lib/trips';
import {useNeedsConfirmation} from '../hooks/useNeedsConfirmation';

/** Keeps the active trip, or the next booking, one tap away. */
export function NextTripCard({trip}: {trip: DriverTrip}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDayAndTime} = useFormatter();
  const isBooked = useIsBooking(trip);
  const needsConfirmation = useNeedsConfirmation(trip);
  const bookingTitle = t(
    needsConfirmation
      ? 'driver.home.confirmBooking'
      : 'driver.home.nextBooking',
    {time: formatDayAndTime(trip.promisedPickupAt)},
  );
  const bookingTone = needsConfirmation ? 'warning' : 'accent';

  return (
    <Card style={styles.card}>
      <ListRow
        icon={isBooked ? 'calendar' : 'navigate'}
        tone={isBooked ? bookingTone : 'success'}
        title={isBooked ? bookingTitle : t('driver.home.activeTrip')}
        subtitle={formatRoute(trip.pickup.label, trip.drop.label)}
        onPress={() => navigation.navigate('DriverTrip', {tripId: trip.id})}
      />
    </Card>
  );
}

const styles = StyleSheet.create({card: {paddingVertical: 2}});
