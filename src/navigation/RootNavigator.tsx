import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {StatusBar} from 'react-native';
import {useMeQuery} from '../api/me';
import {QueryView} from '../components/QueryView';
import {useServices} from '../context/ServicesContext';
import {useSession} from '../context/SessionContext';
import {useTheme} from '../theme/ThemeContext';
import {AuthNavigator} from './AuthNavigator';
import {DriverNavigator} from './DriverNavigator';
import {RiderNavigator} from './RiderNavigator';

function SignedInNavigator() {
  return (
    <QueryView query={useMeQuery()}>
      {me => (me.isDriver ? <DriverNavigator /> : <RiderNavigator />)}
    </QueryView>
  );
}

export function RootNavigator() {
  const {system} = useServices();
  const {isSignedIn} = useSession();
  const {colors, isDark} = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: {...baseTheme.colors, background: colors.background},
  };

  return (
    <NavigationContainer theme={theme} onReady={system.hideSplashScreen}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {isSignedIn ? <SignedInNavigator /> : <AuthNavigator />}
    </NavigationContainer>
  );
}
