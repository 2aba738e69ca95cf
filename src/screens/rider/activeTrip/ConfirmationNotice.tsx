import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/Notice';
import {useHasPassed} from '../../../hooks/useServerTime';
import type {RiderTrip} from '../../../lib/trips';

const LOOKS = {
  confirmed: {tone: 'success', icon: 'checkmark-circle-outline'},
  missing: {tone: 'warning', icon: 'warning-outline'},
  pending: {tone: 'accent', icon: 'hourglass-outline'},
} as const;

/** Whether the driver has confirmed a scheduled pickup. */
export function ConfirmationNotice({trip}: {trip: RiderTrip}) {
  const {t} = useTranslation();
  const unconfirmedState = useHasPassed(trip.confirmationDueAt)
    ? 'missing'
    : 'pending';
  const state = trip.confirmedAt ? 'confirmed' : unconfirmedState;
  return (
    <Notice
      {...LOOKS[state]}
      message={t(`rider.trip.confirmation.${state}`, {
        name: trip.driver.firstName,
      })}
    />
  );
}
