import {useTranslation} from 'react-i18next';
import {Card, Divider} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {ValueRow} from '../../../components/ValueRow';
import {useFormatter} from '../../../hooks/useFormatter';
import {translateReason} from '../../../lib/cancellations';
import type {RiderTrip} from '../../../lib/trips';

export function Receipt({trip}: {trip: RiderTrip}) {
  const {t} = useTranslation();
  const {formatAmount, formatTime} = useFormatter();
  const {finalPriceCents, onboardAt, completedAt} = trip;
  return (
    <Card>
      <ValueRow
        label={t('rider.receipt.company')}
        value={trip.driver.companyName}
      />
      {onboardAt && completedAt && (
        <ValueRow
          label={t('rider.receipt.time')}
          value={`${formatTime(onboardAt)}–${formatTime(completedAt)}`}
        />
      )}
      <ValueRow
        label={t('rider.receipt.distance')}
        value={t('common.aboutKm', {km: trip.distanceKm})}
      />
      <ValueRow
        label={t('rider.passengers.title')}
        value={String(trip.passengers)}
      />
      <ValueRow
        label={t('rider.receipt.offer')}
        value={formatAmount(trip.priceCents)}
      />
      {!!trip.cancellationReason && (
        <ValueRow
          label={t('rider.receipt.reason')}
          value={translateReason(trip.cancellationReason, t)}
        />
      )}
      <Divider />
      {finalPriceCents !== null && (
        <ValueRow
          isTotal
          label={t('rider.receipt.finalPrice')}
          value={formatAmount(finalPriceCents)}
        />
      )}
      <Text variant="caption" color="secondary">
        {t(
          finalPriceCents === null
            ? 'rider.receipt.noCharge'
            : 'rider.receipt.paidInCar',
        )}
      </Text>
    </Card>
  );
}
