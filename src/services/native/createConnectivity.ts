import { addEventListener, configure } from '@react-native-community/netinfo';
import type { Connectivity } from '../AppServices';

export function createConnectivity(): Connectivity {
  // NetInfo's reachability check polls a Google URL by default; the app contacts no third party.
  configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while unknown. That counts as online, so that requests are attempted.
    subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
