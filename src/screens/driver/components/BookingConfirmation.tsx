import {useTranslation} from 'react-i18next';
import {useConfirmBooking} from '../../../api/trips';
import {Button} from '../../../components/Button';
import {ErrorNotice, Notice} from '../../../components/Notice';
import {useServices} from '../../../context/ServicesContext';
import {useFormatter} from '../../../hooks/useFormatter';
import type {DriverTrip} from '../../../lib/trips';
import {useNeedsConfirmation} from '../hooks/useNeedsConfirmation';

/** Renders nothing for an immediate trip, which needs no confirmation. */
export function BookingConfirmation({trip}: {trip: DriverTrip}) {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const {formatDayAndTime} = useFormatter();
  const confirmation = useConfirmBooking(trip.id);
  const needsConfirmation = useNeedsConfirmation(trip);
  const confirmBooking = () =>
    confirmation.mutate(undefined, {
      onSuccess: () => haptics.trigger('success'),
    });

  if (trip.status !== 'assigned' || trip.pickupTime === null) {
    return null;
  }
  if (trip.confirmedAt) {
    return (
      <Notice
        tone="success"
        icon="checkmark-circle"
        message={t('driver.booking.confirmed')}
      />
    );
  }
  if (!needsConfirmation) {
    return (
      <Notice
        icon="alarm-outline"
        message={t('driver.booking.confirmLater', {
          time: formatDayAndTime(trip.canConfirmFrom),
        })}
      />
    );
  }
  return (
    <>
      <ErrorNotice error={confirmation.error} onRetry={confirmBooking} />
      <Button
        label={t('driver.booking.confirm')}
        isLoading={confirmation.isPending}
        onPress={confirmBooking}
      />
    </>
  );
}
