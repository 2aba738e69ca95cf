import type {InitialState} from '@react-navigation/native';
import type {Me} from '../api/me';

export type AccountState =
  | 'signedOut'
  | 'loading'
  | 'onboarding'
  | 'rider'
  | 'driver'
  | 'admin'
  | 'drivingAdmin';

export function hasContactDetails(me: Me): boolean {
  return me.name !== '' && me.phone !== '';
}

export function getAccountState(
  isSignedIn: boolean,
  me: Me | undefined,
): AccountState {
  if (!isSignedIn) {
    return 'signedOut';
  }
  if (!me) {
    return 'loading';
  }
  if (me.role === null || !hasContactDetails(me)) {
    return 'onboarding';
  }
  if (me.role === 'companyAdmin') {
    return me.isDriver ? 'drivingAdmin' : 'admin';
  }
  return me.role;
}

/** An owner who drives and has just registered the company goes on to add a vehicle. */
export function getInitialNavigationState(
  previous: AccountState,
  current: AccountState,
): InitialState | undefined {
  const hasJustRegistered =
    current === 'drivingAdmin' && ['onboarding', 'rider'].includes(previous);
  return hasJustRegistered
    ? {
        index: 2,
        routes: [{name: 'Tabs'}, {name: 'Company'}, {name: 'AddVehicle'}],
      }
    : undefined;
}
