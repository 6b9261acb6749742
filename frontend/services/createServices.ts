import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Database } from './database';
import { createAuthService, type AuthService } from './firebase/auth';
import type { FirebaseClient } from './firebase/client';
import { createCommandClient, type CommandClient } from './firebase/commands';
import { createDatabase } from './firebase/database';
import { createMediaStore, type MediaStore } from './media/mediaStore';
import type { PlatformServices } from './platform';
import type { KeyValueStorage } from './storage';

/** Everything outside the app that it talks to. Entry points and tests pass it in. */
export interface Services extends Omit<PlatformServices, 'authPersistence'> {
  auth: AuthService;
  commands: CommandClient;
  database: Database;
  media: MediaStore;
  storage: KeyValueStorage;
}

export function createServices(firebase: FirebaseClient, platform: PlatformServices): Services {
  const commands = createCommandClient(firebase);
  return {
    ...platform,
    auth: createAuthService(firebase.auth),
    commands,
    database: createDatabase(firebase.firestore),
    media: createMediaStore(commands),
    storage: AsyncStorage,
  };
}
