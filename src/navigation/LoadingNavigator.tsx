import {AccountLoadingScreen} from '../screens/auth/signIn/AccountLoadingScreen';
import {Stack, STACK_OPTIONS} from './navigators';

export function LoadingNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="AccountLoading" component={AccountLoadingScreen} />
    </Stack.Navigator>
  );
}
