import {
  browserLocalPersistence,
  getReactNativePersistence,
  type Persistence,
} from 'firebase/auth';
import { Platform } from 'react-native';
import { browserFiles } from './browser/files';
import { browserNetworkMonitor } from './browser/networkMonitor';
import { deviceFiles } from './device/files';
import { createDeviceNetworkMonitor } from './device/networkMonitor';
import { secureSessionStorage } from './device/secureSessionStorage';
import type { FileService } from './files';
import type { NetworkMonitor } from './networkMonitor';

export interface PlatformServices {
  authPersistence: Persistence;
  network: NetworkMonitor;
  files: FileService;
}

/** The one function that chooses between the browser's implementations and the device's. */
export function createPlatformServices(): PlatformServices {
  if (Platform.OS === 'web') {
    return {
      authPersistence: browserLocalPersistence,
      network: browserNetworkMonitor,
      files: browserFiles,
    };
  }
  return {
    authPersistence: getReactNativePersistence(secureSessionStorage),
    network: createDeviceNetworkMonitor(),
    files: deviceFiles,
  };
}
