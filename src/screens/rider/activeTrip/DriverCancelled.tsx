import {useTranslation} from 'react-i18next';
import {Card, Divider} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {Header} from '../../../components/Header';
import {RouteTimeline} from '../../../components/RouteTimeline';
import {Screen} from '../../../components/Screen';
import {ValueRow} from '../../../components/ValueRow';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useFormatter} from '../../../hooks/useFormatter';
import {translateReason} from '../../../lib/cancellations';
import type {RiderTrip} from '../../../lib/trips';
import {RepeatRequestButton} from '../components/RepeatRequestButton';

export function DriverCancelled({trip}: {trip: RiderTrip}) {
  const {t} = useTranslation();
  const {formatDayAndTime} = useFormatter();
  const title = t('rider.trip.driverCancelled.title', {
    name: trip.driver.firstName,
  });
  useAnnouncement(title);
  return (
    <Screen
      header={<Header title={t('rider.trip.title')} />}
      footer={<RepeatRequestButton tripId={trip.id} />}>
      <EmptyState
        icon="close-circle-outline"
        tone="error"
        title={title}
        body={t('rider.trip.driverCancelled.body')}
      />
      <Card variant="inset">
        <RouteTimeline pickup={trip.pickup.label} drop={trip.drop.label} />
        {!!(trip.pickupTime ?? trip.cancellationReason) && <Divider />}
        {trip.pickupTime && (
          <ValueRow
            label={t('rider.time.title')}
            value={formatDayAndTime(trip.pickupTime)}
          />
        )}
        {!!trip.cancellationReason && (
          <ValueRow
            label={t('rider.receipt.reason')}
            value={translateReason(trip.cancellationReason, t)}
          />
        )}
      </Card>
    </Screen>
  );
}
