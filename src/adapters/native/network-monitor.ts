import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../network-monitor';

export function createNativeNetworkMonitor(): NetworkMonitor {
  // The default reachability test polls a Google address. The socket tests our own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(onChange) {
      let previousNetwork: string | undefined;
      // NetInfo also reports the initial state and changes of signal strength.
      NetInfo.addEventListener(({ isConnected, type }) => {
        const network = isConnected ? type : 'none';
        const hasChanged = previousNetwork !== undefined && network !== previousNetwork;
        previousNetwork = network;
        if (hasChanged) {
          onChange();
        }
      });
    },
  };
}
