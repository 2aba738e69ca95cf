import {act, screen} from '@testing-library/react-native';
import {renderApp} from '../dev/jest/renderApp';

test('shows the offline banner when the phone loses its network', async () => {
  const {device} = await renderApp();

  act(() => device.update({isConnected: false}));

  expect(screen.getByText('You are offline. Reconnecting…')).toBeOnTheScreen();
});
