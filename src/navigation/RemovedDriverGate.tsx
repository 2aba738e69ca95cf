import {useState, type PropsWithChildren} from 'react';
import {useCurrentTrips} from '../api/trips';
import {PositionProvider} from '../context/PositionProvider';
import {StatusQueueProvider} from '../context/StatusQueueProvider';
import {isUnfinished} from '../lib/trips';
import {DriverTripView} from '../screens/driver/trip/DriverTripScreen';
import {Stack, STACK_OPTIONS} from './navigators';

/** Lets a driver whom the company removed in mid-trip finish that trip before choosing a role. */
export function RemovedDriverGate({children}: PropsWithChildren) {
  const {data: trips} = useCurrentTrips();
  const unfinishedTripId = trips?.find(
    trip => trip.audience === 'driver' && isUnfinished(trip),
  )?.id;
  // The state outlives the trip's end, so that the driver sees its result.
  const [tripId, setTripId] = useState(unfinishedTripId);
  if (unfinishedTripId && !tripId) {
    setTripId(unfinishedTripId);
  }
  if (!tripId) {
    return children;
  }

  return (
    <StatusQueueProvider>
      <PositionProvider isAvailable={false}>
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
          <Stack.Screen name="DriverTrip" initialParams={{tripId}}>
            {() => (
              <DriverTripView
                tripId={tripId}
                onDone={() => setTripId(undefined)}
              />
            )}
          </Stack.Screen>
        </Stack.Navigator>
      </PositionProvider>
    </StatusQueueProvider>
  );
}
