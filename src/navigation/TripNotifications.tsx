import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useMe} from '../api/me';
import {useServices} from '../context/ServicesContext';
import {useNotificationDelivery} from '../hooks/useNotificationDelivery';
import {usePickupReminders} from '../hooks/usePickupReminders';
import type {NotificationTarget} from '../services/notifications';

/** The notifications of a rider or a driver. Mount it only when navigation is ready. */
export function TripNotifications(): null {
  const navigation = useNavigation();
  const {notifications} = useServices();
  const {isDriver} = useMe();
  useNotificationDelivery();
  usePickupReminders();

  const openTarget = useEffectEvent(
    ({type, tripId, requestId}: NotificationTarget) => {
      if (tripId) {
        const riderRoute = type === 'ratingPrompt' ? 'Rate' : 'ActiveTrip';
        const route = isDriver ? 'DriverTrip' : riderRoute;
        navigation.navigate(route, {tripId}, {pop: true});
      } else if (requestId && !isDriver) {
        navigation.navigate('Offers', {requestId}, {pop: true});
      }
    },
  );
  useEffect(
    () => notifications.subscribeToPresses(target => openTarget(target)),
    [notifications],
  );

  return null;
}
