import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from './networkMonitor';

export function createNetworkMonitor(): NetworkMonitor {
  // By default, the library polls a Google URL to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while unknown, and a request is then worth an attempt.
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected ?? true)),
  };
}
