import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {createStackNavigator} from '@react-navigation/stack';
import type {StackRoutes, TabRoutes} from './types';

export const Stack = createStackNavigator<StackRoutes>();
export const Tabs = createBottomTabNavigator<TabRoutes>();

export const STACK_OPTIONS = {headerShown: false, cardStyle: {flex: 1}};
export const TAB_OPTIONS = {headerShown: false};
