import NetInfo from '@react-native-community/netinfo';
import type { Services } from '../services';

export function createConnectivitySubscriber(apiUrl: string): Services['subscribeToConnectivity'] {
  // By default netinfo probes a Google address and expects status 204.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.ok,
  });
  // Reachability is null until the first probe ends, which does not mean offline.
  return (listener) =>
    NetInfo.addEventListener((state) =>
      listener(state.isConnected !== false && state.isInternetReachable !== false),
    );
}
