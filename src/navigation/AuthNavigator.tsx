import {CodeEntryScreen} from '../screens/auth/signIn/CodeEntryScreen';
import {WelcomeScreen} from '../screens/auth/signIn/WelcomeScreen';
import {LegalScreen} from '../screens/profile/legal/LegalScreen';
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
