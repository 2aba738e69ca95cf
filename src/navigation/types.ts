import type {NavigatorScreenParams} from '@react-navigation/native';
import type {StackScreenProps} from '@react-navigation/stack';
import type {AccountRoutes} from './routes/account';
import type {CompanyRoutes} from './routes/company';
import type {DriverRoutes} from './routes/driver';
import type {RiderRoutes} from './routes/rider';

export type TabName =
  | 'RiderHome'
  | 'RiderTrips'
  | 'DriverHome'
  | 'DriverTrips'
  | 'Earnings'
  | 'CompanyHome'
  | 'CompanyTripsTab'
  | 'FeesTab'
  | 'Profile';

export type TabRoutes = Record<TabName, undefined>;

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & AccountRoutes &
  CompanyRoutes &
  DriverRoutes &
  RiderRoutes;

export type ScreenProps<Name extends keyof StackRoutes> = StackScreenProps<
  StackRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
