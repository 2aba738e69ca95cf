import {useMe} from '../api/me';
import {ProfileSetupScreen} from '../screens/auth/onboarding/ProfileSetupScreen';
import {RoleChoiceScreen} from '../screens/auth/onboarding/RoleChoiceScreen';
import {RemovedDriverGate} from './RemovedDriverGate';
import {hasContactDetails} from './accountState';
import {Stack, STACK_OPTIONS} from './navigators';
import {renderSharedScreens} from './sharedScreens';

export function OnboardingNavigator() {
  const me = useMe();
  return (
    <RemovedDriverGate>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {hasContactDetails(me) ? (
          <Stack.Screen name="RoleChoice" component={RoleChoiceScreen} />
        ) : (
          <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
        )}
        {renderSharedScreens()}
      </Stack.Navigator>
    </RemovedDriverGate>
  );
}
