import {Screen} from '../components/Screen';
import {Stack, STACK_OPTIONS} from './navigators';

export function AuthNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs">{() => <Screen />}</Stack.Screen>
    </Stack.Navigator>
  );
}
