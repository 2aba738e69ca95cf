import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import {useEffect, useState, type ComponentType} from 'react';
import {StatusBar} from 'react-native';
import {useMeQuery} from '../api/me';
import {useServices} from '../context/ServicesContext';
import {useSession} from '../context/SessionContext';
import {useTheme} from '../theme/ThemeContext';
import {AdminNavigator} from './AdminNavigator';
import {AuthNavigator} from './AuthNavigator';
import {DriverNavigator} from './DriverNavigator';
import {LoadingNavigator} from './LoadingNavigator';
import {OnboardingNavigator} from './OnboardingNavigator';
import {RiderNavigator} from './RiderNavigator';
import {TripNotifications} from './TripNotifications';
import {
  getAccountState,
  getInitialNavigationState,
  type AccountState,
} from './accountState';
import {useAccountSync} from './hooks/useAccountSync';

const NAVIGATORS: Record<AccountState, ComponentType> = {
  signedOut: AuthNavigator,
  loading: LoadingNavigator,
  onboarding: OnboardingNavigator,
  rider: RiderNavigator,
  driver: DriverNavigator,
  admin: AdminNavigator,
  drivingAdmin: DriverNavigator,
};

const STATES_WITHOUT_USER: AccountState[] = ['signedOut', 'loading'];

interface AccountNavigatorProps {
  accountState: AccountState;
  initialState: InitialState | undefined;
}

function AccountNavigator({accountState, initialState}: AccountNavigatorProps) {
  const {colors, isDark} = useTheme();
  const [isReady, setIsReady] = useState(false);
  const Navigator = NAVIGATORS[accountState];
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: {...baseTheme.colors, background: colors.background},
  };

  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      onReady={() => setIsReady(true)}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <Navigator />
      {isReady && !STATES_WITHOUT_USER.includes(accountState) && (
        <TripNotifications />
      )}
    </NavigationContainer>
  );
}

export function RootNavigator() {
  const {system} = useServices();
  const {isSignedIn} = useSession();
  const current = getAccountState(isSignedIn, useMeQuery().data);
  const [transition, setTransition] = useState({from: current, to: current});
  if (transition.to !== current) {
    setTransition({from: transition.to, to: current});
  }
  useAccountSync();
  useEffect(() => system.hideSplashScreen(), [system]);

  // The navigators share route names, so without the key one would inherit another's history.
  return (
    <AccountNavigator
      key={current}
      accountState={current}
      initialState={getInitialNavigationState(transition.from, current)}
    />
  );
}
