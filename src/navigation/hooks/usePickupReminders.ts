import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useCurrentTrips} from '../../api/trips';
import {useServices} from '../../context/ServicesContext';
import {useFormatter} from '../../hooks/useFormatter';
import {useNotificationPermission} from '../../hooks/useNotificationPermission';
import {buildPickupReminders} from '../../lib/notifications';

/** Keeps the phone's scheduled reminders equal to the user's bookings. */
export function usePickupReminders(): void {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {notifications, crashReports} = useServices();
  const {permission} = useNotificationPermission();
  const {data: trips} = useCurrentTrips();

  useEffect(() => {
    if (trips && permission === 'granted') {
      notifications
        .replaceScheduled(buildPickupReminders(trips, t, formatter))
        .catch(crashReports.recordError);
    }
  }, [trips, permission, t, formatter, notifications, crashReports]);
}
