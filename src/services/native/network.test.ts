import '../../../dev/jest/nativeLibraries';
import NetInfo from '@react-native-community/netinfo';
import {createNetworkMonitor} from './network';

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected=%p as %p', (isConnected, expected) => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({isConnected});

  expect(listener).toHaveBeenCalledWith(expected);
});

test('turns off the reachability requests of NetInfo', () => {
  createNetworkMonitor();

  const [{reachabilityShouldRun}] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});
