import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../dependencies';

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google URL on iOS to compute `isInternetReachable`, which is unused.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // An unknown state (null) counts as connected, so that the request itself decides.
    onChange: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
