import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {CompanyScreen} from '../screens/company/CompanyScreen';
import {CompanyTripsScreen} from '../screens/company/CompanyTripsScreen';
import {FeesScreen} from '../screens/company/FeesScreen';
import {ProfileScreen} from '../screens/profile/ProfileScreen';
import {TabBar} from './TabBar';
import {Stack, STACK_OPTIONS, TAB_OPTIONS, Tabs} from './navigators';
import {renderSharedScreens} from './sharedScreens';

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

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
