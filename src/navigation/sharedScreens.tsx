import {ProfileScreen} from '../screens/profile/ProfileScreen';
import {Stack} from './navigators';

export function renderSharedScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="EditProfile" component={ProfileScreen} />
    </Stack.Group>
  );
}
