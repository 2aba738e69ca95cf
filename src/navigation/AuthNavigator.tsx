import {CodeEntryScreen} from '../screens/auth/CodeEntryScreen';
import {WelcomeScreen} from '../screens/auth/WelcomeScreen';
import {LegalScreen} from '../screens/profile/LegalScreen';
import {Stack, STACK_OPTIONS} from './navigators';

export function AuthNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
    </Stack.Navigator>
  );
}
