import {ProfileScreen} from '../screens/profile/home/ProfileScreen';
import {RequestDraftProvider} from '../screens/rider/RequestDraftContext';
import {ActiveTripScreen} from '../screens/rider/activeTrip/ActiveTripScreen';
import {DriverDetailScreen} from '../screens/rider/driverDetail/DriverDetailScreen';
import {RiderHomeScreen} from '../screens/rider/home/RiderHomeScreen';
import {useOpenEndedTrip} from '../screens/rider/hooks/useOpenEndedTrip';
import {useResumeAtLaunch} from '../screens/rider/hooks/useResumeAtLaunch';
import {useRiderEvents} from '../screens/rider/hooks/useRiderEvents';
import {OffersScreen} from '../screens/rider/offers/OffersScreen';
import {AddSavedPlaceScreen} from '../screens/rider/places/AddSavedPlaceScreen';
import {SavedPlacesScreen} from '../screens/rider/places/SavedPlacesScreen';
import {StopOnMapScreen} from '../screens/rider/places/StopOnMapScreen';
import {StopSearchScreen} from '../screens/rider/places/StopSearchScreen';
import {RateScreen} from '../screens/rider/rate/RateScreen';
import {BlockedDriversScreen} from '../screens/rider/trips/BlockedDriversScreen';
import {MyTripsScreen} from '../screens/rider/trips/MyTripsScreen';
import {TripDetailScreen} from '../screens/rider/trips/TripDetailScreen';
import {renderTabBar} from './TabBar';
import {Stack, STACK_OPTIONS, TAB_OPTIONS, Tabs} from './navigators';
import {renderSharedScreens} from './sharedScreens';

function RiderTabs() {
  useOpenEndedTrip();
  useResumeAtLaunch();
  return (
    <Tabs.Navigator screenOptions={TAB_OPTIONS} tabBar={renderTabBar}>
      <Tabs.Screen name="RiderHome" component={RiderHomeScreen} />
      <Tabs.Screen name="RiderTrips" component={MyTripsScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}

export function RiderNavigator() {
  useRiderEvents();
  return (
    <RequestDraftProvider>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={RiderTabs} />
        <Stack.Screen name="StopSearch" component={StopSearchScreen} />
        <Stack.Screen name="StopOnMap" component={StopOnMapScreen} />
        <Stack.Screen name="Offers" component={OffersScreen} />
        <Stack.Screen name="DriverDetail" component={DriverDetailScreen} />
        <Stack.Screen name="ActiveTrip" component={ActiveTripScreen} />
        <Stack.Screen name="Rate" component={RateScreen} />
        <Stack.Screen name="TripDetail" component={TripDetailScreen} />
        <Stack.Screen name="SavedPlaces" component={SavedPlacesScreen} />
        <Stack.Screen name="AddSavedPlace" component={AddSavedPlaceScreen} />
        <Stack.Screen name="BlockedDrivers" component={BlockedDriversScreen} />
        {renderSharedScreens()}
      </Stack.Navigator>
    </RequestDraftProvider>
  );
}
