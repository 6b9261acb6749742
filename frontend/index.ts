import { registerApp, registerSettingsError } from './registerApp';
import { createServices } from './services/createServices';
import { createFirebaseClient } from './services/firebase/client';
import { createPlatformServices } from './services/platform';
import { findMissingSettings, getFirebaseOptions, readSettings } from './services/settings';

const settings = readSettings();
const missingSettings = findMissingSettings(settings);

if (missingSettings.length > 0) {
  registerSettingsError(missingSettings);
} else {
  const platform = createPlatformServices();
  const firebase = createFirebaseClient(getFirebaseOptions(settings), platform.authPersistence);
  registerApp(createServices(firebase, platform));
}
