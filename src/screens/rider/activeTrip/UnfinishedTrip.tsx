import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/Layout';
import {MapScreen} from '../../../components/MapScreen';
import {TripRouteMap} from '../../../components/RouteMap';
import {RouteTimeline} from '../../../components/RouteTimeline';
import {Text} from '../../../components/Text';
import {TripProgress} from '../../../components/TripStatusViews';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useFormatter} from '../../../hooks/useFormatter';
import {useIsNarrowScreen} from '../../../hooks/useScreenSize';
import {useHasPassed} from '../../../hooks/useServerTime';
import {shortenLabel} from '../../../lib/stops';
import type {RiderTrip} from '../../../lib/trips';
import {DriverIdentity} from '../components/DriverIdentity';
import {ActiveTripMap} from './ActiveTripMap';
import {ConfirmationNotice} from './ConfirmationNotice';
import {Plate} from './Plate';
import {TripActions} from './TripActions';
import {PositionAge, TripHeadline} from './TripHeadline';

function BookingHeading({trip}: {trip: RiderTrip}) {
  const {t} = useTranslation();
  const {formatPickupTime} = useFormatter();
  return (
    <>
      <Column>
        <Text color="secondary">{t('rider.trip.booked')}</Text>
        <Text variant="title" role="heading" maxFontSizeMultiplier={1.4}>
          {formatPickupTime(trip.pickupTime)}
        </Text>
      </Column>
      <RouteTimeline pickup={trip.pickup.label} drop={trip.drop.label} />
    </>
  );
}

function ActiveHeading({trip}: {trip: RiderTrip}) {
  const {t} = useTranslation();
  return (
    <>
      <Column>
        <TripHeadline trip={trip} />
        <Text color="secondary">
          {trip.status === 'onboard'
            ? t('rider.trip.headingTo', {place: shortenLabel(trip.drop.label)})
            : t('rider.trip.meetAt', {place: shortenLabel(trip.pickup.label)})}
        </Text>
        <PositionAge trip={trip} />
      </Column>
      <TripProgress status={trip.status} />
    </>
  );
}

/** A booking or an active trip, over its map. */
export function UnfinishedTrip({trip}: {trip: RiderTrip}) {
  const {t} = useTranslation();
  const {formatPrice} = useFormatter();
  const isNarrowScreen = useIsNarrowScreen();
  const isActive = useHasPassed(trip.activeFrom) || trip.status !== 'assigned';
  useAnnouncement(t(`common.tripStatus.${isActive ? trip.status : 'booked'}`));

  return (
    <MapScreen
      hasBackButton
      renderMap={padding =>
        isActive ? (
          <ActiveTripMap trip={trip} padding={padding} />
        ) : (
          <TripRouteMap trip={trip} padding={padding} />
        )
      }>
      {isActive ? (
        <ActiveHeading trip={trip} />
      ) : (
        <BookingHeading trip={trip} />
      )}
      {trip.pickupTime && trip.status === 'assigned' && (
        <ConfirmationNotice trip={trip} />
      )}
      <DriverIdentity
        driver={trip.driver}
        subtitle={trip.vehicle.model}
        trailing={<Plate plate={trip.vehicle.plate} />}
      />
      <Card variant="inset">
        <Row gap="md">
          {!isNarrowScreen && <Icon name="wallet-outline" color="accent" />}
          <Column fill>
            <Text>{t('rider.trip.payInCar')}</Text>
          </Column>
          <Text variant="heading">{formatPrice(trip.priceCents)}</Text>
        </Row>
      </Card>
      <TripActions trip={trip} />
    </MapScreen>
  );
}
