import {canRate, canRepeat} from '../../../lib/riderActivity';
import {getServerTime} from '../../../lib/serverClock';
import {isUnfinished, type RiderTrip} from '../../../lib/trips';
import type {ScreenProps} from '../../../navigation/types';
import {TripLoader} from '../components/TripLoader';
import {TripRedirect} from '../components/TripRedirect';
import {DriverCancelled} from './DriverCancelled';
import {UnfinishedTrip} from './UnfinishedTrip';

function renderTrip(trip: RiderTrip) {
  if (isUnfinished(trip)) {
    return <UnfinishedTrip trip={trip} />;
  }
  const now = getServerTime();
  if (canRepeat(trip, now)) {
    return <DriverCancelled trip={trip} />;
  }
  const routeName = canRate(trip, now) ? 'Rate' : 'TripDetail';
  return <TripRedirect routeName={routeName} tripId={trip.id} />;
}

export function ActiveTripScreen({route}: ScreenProps<'ActiveTrip'>) {
  return <TripLoader tripId={route.params.tripId}>{renderTrip}</TripLoader>;
}
