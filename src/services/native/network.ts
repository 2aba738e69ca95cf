import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from '../types';

export function createNetworkMonitor(): NetworkMonitor {
  // NetInfo would poll a Google address. The socket shows whether the server is reachable.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    subscribe: listener =>
      // null means unknown, which must not show the offline banner.
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
