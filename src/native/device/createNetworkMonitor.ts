import type { NetInfoConfiguration } from '@react-native-community/netinfo';

import type { NetworkMonitor, Unsubscribe } from '@domain/services/deviceServices';

interface NetworkLibrary {
  configure(configuration: Partial<NetInfoConfiguration>): void;
  /** `isConnected` is null until the platform has reported it. */
  addEventListener(listener: (state: { isConnected: boolean | null }) => void): Unsubscribe;
}

/** Reports whether the device has a network. `Connectivity` probes the server. */
export function createNetworkMonitor(library: NetworkLibrary): NetworkMonitor {
  // Disables NetInfo's own probe, whose default `reachabilityUrl` is Google's.
  library.configure({ reachabilityShouldRun: () => false });

  return {
    onStatusChange(listener) {
      // NetInfo also emits when only a detail changes, such as the signal strength.
      let wasConnected: boolean | undefined;
      return library.addEventListener(state => {
        const isConnected = state.isConnected !== false;
        if (isConnected === wasConnected) return;
        wasConnected = isConnected;
        listener(isConnected);
      });
    },
  };
}
