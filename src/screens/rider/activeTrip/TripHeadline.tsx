import {useTranslation} from 'react-i18next';
import {useTaxiPosition} from '../../../api/taxiPositions';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {useFormatter} from '../../../hooks/useFormatter';
import {useServerTime} from '../../../hooks/useServerTime';
import type {RiderTrip} from '../../../lib/trips';

const MINUTE_MS = 60_000;
const REFRESH_INTERVAL_MS = 5000;

function useHeadline(trip: RiderTrip): string {
  const {t} = useTranslation();
  const {formatDuration, formatTime} = useFormatter();
  const position = useTaxiPosition(trip);
  const now = useServerTime(REFRESH_INTERVAL_MS);
  const name = trip.driver.firstName;

  if (trip.status === 'arrived') {
    return t('rider.trip.arrived', {name});
  }
  if (trip.status === 'onboard') {
    return position
      ? t('rider.trip.minutesToGo', {duration: formatDuration(position.etaMin)})
      : t('rider.trip.onboard');
  }
  const promisedMinutes = Math.ceil(
    (Date.parse(trip.promisedPickupAt) - now) / MINUTE_MS,
  );
  const etaMin = position?.etaMin ?? promisedMinutes;
  if (trip.pickupTime && etaMin <= promisedMinutes && promisedMinutes > 0) {
    return t('rider.trip.arrivesAt', {name, time: formatTime(trip.pickupTime)});
  }
  return etaMin > 0
    ? t('rider.trip.arrivesIn', {name, duration: formatDuration(etaMin)})
    : t('rider.trip.onTheWay', {name});
}

export function TripHeadline({trip}: {trip: RiderTrip}) {
  return (
    <Text variant="title" role="heading" maxFontSizeMultiplier={1.4}>
      {useHeadline(trip)}
    </Text>
  );
}

/** Renders nothing until the taxi's position is more than a minute old. */
export function PositionAge({trip}: {trip: RiderTrip}) {
  const {t} = useTranslation();
  const {formatDuration} = useFormatter();
  const position = useTaxiPosition(trip);
  const now = useServerTime(REFRESH_INTERVAL_MS);
  const ageMs = position ? now - Date.parse(position.recordedAt) : 0;
  if (ageMs <= MINUTE_MS) {
    return null;
  }
  return (
    <Row gap="xs">
      <Icon name="warning-outline" size={14} color="warning" />
      <Text variant="caption" color="warning">
        {t('rider.trip.positionAge', {
          duration: formatDuration(Math.floor(ageMs / MINUTE_MS)),
        })}
      </Text>
    </Row>
  );
}
