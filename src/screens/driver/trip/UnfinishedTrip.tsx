import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {MapScreen} from '../../../components/MapScreen';
import {useIsBooking} from '../../../hooks/useDriverSchedule';
import type {DriverTrip} from '../../../lib/trips';
import {BookingConfirmation} from '../components/BookingConfirmation';
import {LocationNotice} from '../components/LocationNotice';
import {QueueNotice} from '../components/QueueNotice';
import {useNeedsConfirmation} from '../hooks/useNeedsConfirmation';
import {NoShowButton} from './NoShowButton';
import {StatusControls} from './StatusControls';
import {TripActions} from './TripActions';
import {TripMap} from './TripMap';
import {TripSummary} from './TripSummary';

export function UnfinishedTrip({trip}: {trip: DriverTrip}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isBooked = useIsBooking(trip);
  const isConfirmationMainAction = useNeedsConfirmation(trip) && isBooked;
  return (
    <MapScreen
      hasBackButton={navigation.canGoBack()}
      renderMap={padding => (
        <TripMap trip={trip} isBooked={isBooked} padding={padding} />
      )}
      footer={
        isBooked ? (
          isConfirmationMainAction && <BookingConfirmation trip={trip} />
        ) : (
          <StatusControls trip={trip} />
        )
      }>
      <TripSummary trip={trip} isBooked={isBooked} />
      {!isBooked && (
        <LocationNotice message={t('driver.tracking.stoppedOnTrip')} />
      )}
      <QueueNotice tripId={trip.id} />
      <TripActions trip={trip} />
      {!isConfirmationMainAction && <BookingConfirmation trip={trip} />}
      {trip.status === 'arrived' && <NoShowButton trip={trip} />}
    </MapScreen>
  );
}
