import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Services } from '../services';

export function createConnectivitySubscriber(apiUrl: string): Services['subscribeToConnectivity'] {
  // By default netinfo probes a Google address and expects status 204.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.ok,
  });
  return (listener) => {
    // Reachability is null until the first probe ends, which does not mean offline.
    const unsubscribe = NetInfo.addEventListener((state) =>
      listener(state.isConnected !== false && state.isInternetReachable !== false),
    );
    // In the background iOS sends no network events, and a probe that is suspended fails.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void NetInfo.refresh();
    });
    return () => {
      unsubscribe();
      subscription.remove();
    };
  };
}
