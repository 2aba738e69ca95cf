import {useNavigation} from '@react-navigation/native';
import {TripStatusTag} from '../../../components/TripStatusViews';
import {useFormatter} from '../../../hooks/useFormatter';
import type {Trip} from '../../../lib/trips';
import {RideCard} from '../components/RideCard';

export function TripCard({trip}: {trip: Trip}) {
  const navigation = useNavigation();
  const {formatDayAndTime} = useFormatter();
  return (
    <RideCard
      title={formatDayAndTime(trip.promisedPickupAt)}
      tag={<TripStatusTag trip={trip} />}
      priceCents={trip.finalPriceCents ?? trip.priceCents}
      pickup={trip.pickup.label}
      drop={trip.drop.label}
      onPress={() => navigation.navigate('DriverTrip', {tripId: trip.id})}
    />
  );
}
