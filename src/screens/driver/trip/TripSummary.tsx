import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Column, Row} from '../../../components/Layout';
import {RouteTimeline} from '../../../components/RouteTimeline';
import {Text} from '../../../components/Text';
import {TripProgress} from '../../../components/TripStatusViews';
import {FeatureTags} from '../../../components/VehicleFeatures';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useFormatter} from '../../../hooks/useFormatter';
import type {DriverTrip} from '../../../lib/trips';

export function TripSummary({
  trip,
  isBooked,
}: {
  trip: DriverTrip;
  isBooked: boolean;
}) {
  const {t} = useTranslation();
  const {formatPrice, formatDayAndTime} = useFormatter();
  const {status, pickupTime, notes, requiredFeatures} = trip;
  const name = trip.riderFirstName;
  const isOnboard = status === 'onboard';
  const stageTitle = t(
    status === 'arrived' || isOnboard
      ? `driver.trip.title.${status}`
      : 'driver.trip.title.assigned',
    {name},
  );
  const title = isBooked ? formatDayAndTime(pickupTime) : stageTitle;
  const details = [
    isBooked ? name : pickupTime && !isOnboard && formatDayAndTime(pickupTime),
    t('common.passengers', {count: trip.passengers}),
    notes && t('driver.request.notes', {notes}),
  ];
  useAnnouncement(title);

  const dimLabel = (label: string) => <Text color="secondary">{label}</Text>;

  return (
    <>
      <Column>
        <Row gap="md" align="baseline">
          <Column fill>
            <Text variant="title" role="heading" maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
          </Column>
          <Text variant="title" maxFontSizeMultiplier={1.2}>
            {formatPrice(trip.priceCents)}
          </Text>
        </Row>
        <Text color="secondary">{details.filter(Boolean).join(' · ')}</Text>
      </Column>
      {requiredFeatures.length > 0 && (
        <Row wrap>
          <FeatureTags features={requiredFeatures} />
        </Row>
      )}
      {!isBooked && <TripProgress status={status} />}
      <Card variant="inset">
        <RouteTimeline
          pickup={isOnboard ? dimLabel(trip.pickup.label) : trip.pickup.label}
          drop={isOnboard ? trip.drop.label : dimLabel(trip.drop.label)}
        />
      </Card>
    </>
  );
}
