import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useDriverSettings} from '../api/driverSettings';
import {PositionProvider} from '../context/PositionProvider';
import {StatusQueueProvider} from '../context/StatusQueueProvider';
import {AvailabilityButton} from '../screens/driver/availability/AvailabilityButton';
import {DriverReviewsScreen} from '../screens/driver/earnings/DriverReviewsScreen';
import {EarningsScreen} from '../screens/driver/earnings/EarningsScreen';
import {DriverHomeScreen} from '../screens/driver/home/DriverHomeScreen';
import {ReturnToScreen} from '../screens/driver/home/ReturnToScreen';
import {useDriverUpdates} from '../screens/driver/hooks/useDriverUpdates';
import {useOpenActiveTrip} from '../screens/driver/hooks/useOpenActiveTrip';
import {MakeOfferScreen} from '../screens/driver/offer/MakeOfferScreen';
import {DriverTripScreen} from '../screens/driver/trip/DriverTripScreen';
import {DriverTripsScreen} from '../screens/driver/trips/DriverTripsScreen';
import {ProfileScreen} from '../screens/profile/home/ProfileScreen';
import {TabBar} from './TabBar';
import {Stack, STACK_OPTIONS, TAB_OPTIONS, Tabs} from './navigators';
import {renderSharedScreens} from './sharedScreens';

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} centerButton={<AvailabilityButton />} />;
}

function DriverTabs() {
  useOpenActiveTrip();
  return (
    <Tabs.Navigator screenOptions={TAB_OPTIONS} tabBar={renderTabBar}>
      <Tabs.Screen name="DriverHome" component={DriverHomeScreen} />
      <Tabs.Screen name="DriverTrips" component={DriverTripsScreen} />
      <Tabs.Screen name="Earnings" component={EarningsScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}

export function DriverNavigator() {
  const {data: settings} = useDriverSettings();
  useDriverUpdates();
  return (
    <StatusQueueProvider>
      <PositionProvider isAvailable={settings?.available ?? false}>
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
          <Stack.Screen name="Tabs" component={DriverTabs} />
          <Stack.Screen name="DriverReviews" component={DriverReviewsScreen} />
          <Stack.Screen name="ReturnTo" component={ReturnToScreen} />
          <Stack.Screen
            name="MakeOffer"
            component={MakeOfferScreen}
            getId={({params}) => params.requestId}
          />
          <Stack.Screen
            name="DriverTrip"
            component={DriverTripScreen}
            getId={({params}) => params.tripId}
            // The iOS back gesture starts where the swipe to confirm does.
            options={{gestureEnabled: false}}
          />
          {renderSharedScreens()}
        </Stack.Navigator>
      </PositionProvider>
    </StatusQueueProvider>
  );
}
