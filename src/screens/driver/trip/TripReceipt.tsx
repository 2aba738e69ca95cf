import {useTranslation} from 'react-i18next';
import {Card, Divider} from '../../../components/Card';
import {Column} from '../../../components/Layout';
import {RouteTimeline} from '../../../components/RouteTimeline';
import {ValueRow} from '../../../components/ValueRow';
import {useFormatter} from '../../../hooks/useFormatter';
import type {DriverTrip} from '../../../lib/trips';
import {formatVehicle} from '../components/VehicleSheet';

export function TripReceipt({trip}: {trip: DriverTrip}) {
  const {t} = useTranslation();
  const {formatAmount, formatDayAndTime} = useFormatter();
  const {finalPriceCents, feeCents} = trip;
  return (
    <Card>
      <RouteTimeline pickup={trip.pickup.label} drop={trip.drop.label} />
      <Divider />
      <Column gap="sm">
        <ValueRow
          label={t('common.pickup')}
          value={formatDayAndTime(trip.onboardAt ?? trip.promisedPickupAt)}
        />
        <ValueRow
          label={t('driver.vehicle.label')}
          value={formatVehicle(trip.vehicle)}
        />
        <ValueRow
          label={t('driver.offer.yourOffer')}
          value={formatAmount(trip.priceCents)}
        />
      </Column>
      {finalPriceCents !== null && feeCents !== null && (
        <>
          <Divider />
          <Column gap="sm">
            <ValueRow
              label={t('driver.finalPrice.title')}
              value={formatAmount(finalPriceCents)}
            />
            <ValueRow
              label={t('driver.fee.charged')}
              value={formatAmount(feeCents)}
            />
            <ValueRow
              label={t('driver.fee.net')}
              value={formatAmount(finalPriceCents - feeCents)}
              valueColor="success"
              isTotal
            />
          </Column>
        </>
      )}
    </Card>
  );
}
