import {FeesScreen} from '../screens/company/fees/FeesScreen';
import {CompanyScreen} from '../screens/company/home/CompanyScreen';
import {CompanyTripsScreen} from '../screens/company/trips/CompanyTripsScreen';
import {ProfileScreen} from '../screens/profile/home/ProfileScreen';
import {renderTabBar} from './TabBar';
import {Stack, STACK_OPTIONS, TAB_OPTIONS, Tabs} from './navigators';
import {renderSharedScreens} from './sharedScreens';

function AdminTabs() {
  return (
    <Tabs.Navigator screenOptions={TAB_OPTIONS} tabBar={renderTabBar}>
      <Tabs.Screen name="CompanyHome" component={CompanyScreen} />
      <Tabs.Screen name="CompanyTripsTab" component={CompanyTripsScreen} />
      <Tabs.Screen name="FeesTab" component={FeesScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
    </Tabs.Navigator>
  );
}

/** For a company admin who does not drive. */
export function AdminNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={AdminTabs} />
      {renderSharedScreens()}
    </Stack.Navigator>
  );
}
