import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useDriverSchedule} from '../../../hooks/useDriverSchedule';

/** Opens each trip once: at launch, on acceptance, or when a booking becomes active. */
export function useOpenActiveTrip(): void {
  const navigation = useNavigation();
  const tripId = useDriverSchedule().activeTrip?.id;
  const openedTripIds = useRef(new Set<string>()).current;

  useEffect(() => {
    if (!tripId || openedTripIds.has(tripId)) {
      return;
    }
    openedTripIds.add(tripId);
    if (navigation.getState()?.routes.at(-1)?.name === 'MakeOffer') {
      navigation.dispatch(StackActions.popToTop());
    }
    navigation.navigate('DriverTrip', {tripId});
  }, [tripId, navigation, openedTripIds]);
}
