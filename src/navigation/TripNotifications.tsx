import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useMe} from '../api/me';
import {useServices} from '../context/ServicesContext';
import type {NotificationTarget} from '../services/notifications';
import {useNotificationDelivery} from './hooks/useNotificationDelivery';
import {usePickupReminders} from './hooks/usePickupReminders';

/** The signed-in user's notifications. Mount it only when navigation is ready. */
export function TripNotifications(): null {
  const navigation = useNavigation();
  const {notifications} = useServices();
  const {role, isDriver} = useMe();
  const isRider = role === 'rider';
  useNotificationDelivery();
  usePickupReminders();

  const openTarget = useEffectEvent(
    ({type, tripId, requestId}: NotificationTarget) => {
      if (isDriver && tripId) {
        navigation.navigate('DriverTrip', {tripId}, {pop: true});
      } else if (isRider && tripId) {
        const route = type === 'ratingPrompt' ? 'Rate' : 'ActiveTrip';
        navigation.navigate(route, {tripId}, {pop: true});
      } else if (isRider && requestId) {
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
