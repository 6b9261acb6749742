import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import { dependencies } from '../../package.json';

const APP_DIRECTORY = path.join(__dirname, '../..');
const MODULES_DIRECTORY = path.join(APP_DIRECTORY, '../node_modules');

/** Gradle merges these into the app's manifest. */
function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => path.join(MODULES_DIRECTORY, name, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap(
      (manifestPath) => readFileSync(manifestPath, 'utf8').match(/android\.permission\.\w+/g) ?? [],
    );
}

describe('the native configuration', () => {
  let nativeConfig;

  beforeAll(() => {
    const output = execFileSync(
      process.execPath,
      [path.join(MODULES_DIRECTORY, 'expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
      {
        cwd: APP_DIRECTORY,
        encoding: 'utf8',
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      },
    );
    nativeConfig = JSON.parse(output)._internal.modResults;
  }, 60_000);

  it('has its own purpose string for each iOS permission that the app uses, and no other', () => {
    const purposes = Object.entries(nativeConfig.ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    const ownPurpose = expect.stringMatching(/^Tonnebook uses /);

    expect(Object.fromEntries(purposes)).toEqual({
      NSCameraUsageDescription: ownPurpose,
      NSFaceIDUsageDescription: ownPurpose,
      NSLocationWhenInUseUsageDescription: ownPurpose,
      NSPhotoLibraryUsageDescription: ownPurpose,
    });
  });

  it('requests only the Android permissions that the app uses', () => {
    const permissions = new Set(listLibraryPermissions());
    for (const { $: attributes } of nativeConfig.android.manifest.manifest['uses-permission']) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.add(attributes['android:name']);
    }

    expect([...permissions].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      // expo-image-picker needs it to open the camera before Android 10.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('does not mirror the English layout on a right-to-left phone', () => {
    expect(nativeConfig.android.strings.resources.string).toContainEqual({
      $: expect.objectContaining({ name: 'ExpoLocalization_supportsRTL' }),
      _: 'false',
    });
  });
});
