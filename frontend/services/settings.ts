import type { FirebaseOptions } from 'firebase/app';

type Settings = Record<
  | 'EXPO_PUBLIC_FIREBASE_API_KEY'
  | 'EXPO_PUBLIC_FIREBASE_PROJECT_ID'
  | 'EXPO_PUBLIC_FIREBASE_APP_ID',
  string | undefined
>;

/** Expo inlines a variable only where it is read as `process.env.NAME`. */
export function readSettings(): Settings {
  return {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
}

export function findMissingSettings(settings: Settings): string[] {
  return Object.entries(settings)
    .filter(([, value]) => !value?.trim())
    .map(([name]) => name);
}

export function getFirebaseOptions(settings: Settings): FirebaseOptions {
  return {
    apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
}
