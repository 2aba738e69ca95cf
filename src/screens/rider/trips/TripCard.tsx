import {useNavigation} from '@react-navigation/native';
import {Card, Divider} from '../../../components/Card';
import {Row} from '../../../components/Layout';
import {RouteTimeline} from '../../../components/RouteTimeline';
import {Text} from '../../../components/Text';
import {TripStatusTag} from '../../../components/TripStatusViews';
import {useFormatter} from '../../../hooks/useFormatter';
import {isUnfinished, type RiderTrip} from '../../../lib/trips';

export function TripCard({trip}: {trip: RiderTrip}) {
  const navigation = useNavigation();
  const {formatTime, formatPrice} = useFormatter();
  const routeName = isUnfinished(trip) ? 'ActiveTrip' : 'TripDetail';
  const priceCents = isUnfinished(trip)
    ? trip.priceCents
    : trip.finalPriceCents;
  return (
    <Card onPress={() => navigation.navigate(routeName, {tripId: trip.id})}>
      <Row justify="space-between" wrap>
        <Text variant="heading" isTabular>
          {formatTime(trip.promisedPickupAt)}
        </Text>
        <TripStatusTag trip={trip} />
      </Row>
      <RouteTimeline pickup={trip.pickup.label} drop={trip.drop.label} />
      <Divider />
      <Row justify="space-between" wrap>
        <Text variant="caption" color="secondary">
          {`${trip.driver.firstName} · ${trip.driver.companyName}`}
        </Text>
        {priceCents !== null && (
          <Text variant="header">{formatPrice(priceCents)}</Text>
        )}
      </Row>
    </Card>
  );
}
