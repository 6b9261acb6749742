import { addEventListener, configure } from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../networkMonitor';

export function createDeviceNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google address on iOS.
  configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
  };
}
