import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useCurrentTrips} from '../../../api/trips';
import {isUnfinished} from '../../../lib/trips';

/**
 * Shows the outcome of a trip that ends while the rider is on a tab. It compares lists instead of
 * listening to events, so that it also finds a trip that ended while the app was offline or closed.
 */
export function useOpenEndedTrip(): void {
  const navigation = useNavigation();
  const trips = useCurrentTrips().data;
  const previousIds = useRef<string[]>([]);

  useEffect(() => {
    const unfinishedIds = (trips ?? [])
      .filter(isUnfinished)
      .map(trip => trip.id);
    const tripId = previousIds.current.find(id => !unfinishedIds.includes(id));
    previousIds.current = unfinishedIds;
    if (tripId && navigation.isFocused()) {
      navigation.navigate('ActiveTrip', {tripId});
    }
  }, [trips, navigation]);
}
