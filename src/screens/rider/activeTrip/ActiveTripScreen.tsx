import {
  StackActions,
  useFocusEffect,
  useNavigation,
} from '@react-navigation/native';
import {useCallback} from 'react';
import {canRate} from '../../../lib/riderActivity';
import {getServerTime} from '../../../lib/serverClock';
import {isUnfinished, type RiderTrip} from '../../../lib/trips';
import type {ScreenProps} from '../../../navigation/types';
import {TripLoader} from '../components/TripLoader';
import {DriverCancelled} from './DriverCancelled';
import {UnfinishedTrip} from './UnfinishedTrip';

function EndedTripRedirect({trip}: {trip: RiderTrip}) {
  const navigation = useNavigation();
  const routeName = canRate(trip, getServerTime()) ? 'Rate' : 'TripDetail';
  useFocusEffect(
    useCallback(
      () =>
        navigation.dispatch(StackActions.replace(routeName, {tripId: trip.id})),
      [navigation, routeName, trip.id],
    ),
  );
  return null;
}

function renderTrip(trip: RiderTrip) {
  if (isUnfinished(trip)) {
    return <UnfinishedTrip trip={trip} />;
  }
  return trip.status === 'cancelledByDriver' ? (
    <DriverCancelled trip={trip} />
  ) : (
    <EndedTripRedirect trip={trip} />
  );
}

export function ActiveTripScreen({route}: ScreenProps<'ActiveTrip'>) {
  return <TripLoader tripId={route.params.tripId}>{renderTrip}</TripLoader>;
}
