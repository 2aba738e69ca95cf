import {
  StackActions,
  useFocusEffect,
  useNavigation,
} from '@react-navigation/native';
import {useCallback} from 'react';

interface TripRedirectProps {
  routeName: 'Rate' | 'TripDetail';
  tripId: string;
}

/** Replaces its screen with another one of the same trip. */
export function TripRedirect({routeName, tripId}: TripRedirectProps) {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(
      () => navigation.dispatch(StackActions.replace(routeName, {tripId})),
      [navigation, routeName, tripId],
    ),
  );
  return null;
}
