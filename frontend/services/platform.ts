import {
  browserLocalPersistence,
  getReactNativePersistence,
  type Persistence,
} from 'firebase/auth';
import { Platform } from 'react-native';
import { browserFiles } from './browser/files';
import { browserLocalFiles } from './browser/localFiles';
import { browserNetworkMonitor } from './browser/networkMonitor';
import { createBrowserNotifications } from './browser/notifications';
import { deviceFiles } from './device/files';
import { deviceLocalFiles } from './device/localFiles';
import { createDeviceNetworkMonitor } from './device/networkMonitor';
import { createDeviceNotifications } from './device/notifications';
import { secureSessionStorage } from './device/secureSessionStorage';
import type { FileService } from './files';
import type { LocalFileStore } from './media/localFiles';
import type { NetworkMonitor } from './networkMonitor';
import type { NotificationService } from './notifications/notificationService';

export interface PlatformServices {
  authPersistence: Persistence;
  network: NetworkMonitor;
  files: FileService;
  localFiles: LocalFileStore;
  notifications: NotificationService;
}

/** The one function that chooses between the browser's implementations and the device's. */
export function createPlatformServices(): PlatformServices {
  if (Platform.OS === 'web') {
    return {
      authPersistence: browserLocalPersistence,
      network: browserNetworkMonitor,
      files: browserFiles,
      localFiles: browserLocalFiles,
      notifications: createBrowserNotifications(),
    };
  }
  return {
    authPersistence: getReactNativePersistence(secureSessionStorage),
    network: createDeviceNetworkMonitor(),
    files: deviceFiles,
    localFiles: deviceLocalFiles,
    notifications: createDeviceNotifications(),
  };
}
