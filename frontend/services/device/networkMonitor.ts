import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { NetworkMonitor } from '../networkMonitor';

export function createDeviceNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google address on iOS.
  configure({ reachabilityShouldRun: () => false });
  // iOS sends no network events to a suspended app.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void refresh();
  });
  return {
    subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
  };
}
