import type { NetInfoConfiguration } from '@react-native-community/netinfo';

import type { NetworkMonitor, Unsubscribe } from '@domain/services/deviceServices';

/** `null` means that the value is not known yet. */
interface NetworkState {
  isConnected: boolean | null;
  isInternetReachable: boolean | null;
}

interface NetworkLibrary {
  configure(configuration: Partial<NetInfoConfiguration>): void;
  addEventListener(listener: (state: NetworkState) => void): Unsubscribe;
}

export function createNetworkMonitor(library: NetworkLibrary, apiBaseUrl: string): NetworkMonitor {
  // By default NetInfo probes Google, which says nothing about the app's own server.
  library.configure({ reachabilityUrl: `${apiBaseUrl}/health`, useNativeReachability: false });

  return {
    onStatusChange: listener =>
      library.addEventListener(state =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}
