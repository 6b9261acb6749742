import {
  browserLocalPersistence,
  getReactNativePersistence,
  type Persistence,
} from 'firebase/auth';
import { Platform } from 'react-native';
import { browserNetworkMonitor } from './browser/networkMonitor';
import { createDeviceNetworkMonitor } from './device/networkMonitor';
import { secureSessionStorage } from './device/secureSessionStorage';
import type { NetworkMonitor } from './networkMonitor';

export interface PlatformServices {
  authPersistence: Persistence;
  network: NetworkMonitor;
}

/** The one function that chooses between the browser's implementations and the device's. */
export function createPlatformServices(): PlatformServices {
  if (Platform.OS === 'web') {
    return { authPersistence: browserLocalPersistence, network: browserNetworkMonitor };
  }
  return {
    authPersistence: getReactNativePersistence(secureSessionStorage),
    network: createDeviceNetworkMonitor(),
  };
}
