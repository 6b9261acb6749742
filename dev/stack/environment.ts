import path from 'node:path';
import { getPorts, LOOPBACK_HOST, PROJECT_ID, type Ports } from './addresses';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev');
/** The Functions emulator does not watch a path that contains a hidden directory. */
export const RUNTIME_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'tmp');

type Environment = Record<string, string>;

export function getPortOffset(): number {
  return Number(process.env.TONNEBOOK_PORT_OFFSET ?? 0);
}

export function getCurrentPorts(): Ports {
  return getPorts(getPortOffset());
}

/** Stops the Firebase CLI, Google's auth library and Expo from contacting outside addresses. */
export const OFFLINE_ENVIRONMENT: Environment = {
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${LOOPBACK_HOST}:9`,
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

/** `publicHost` is the address at which a browser or phone opens emailed and shared links. */
export function buildBackendSettings(publicHost: string): Environment {
  const ports = getCurrentPorts();
  return {
    MAIL_FROM_ADDRESS: 'mail@tonnebook.example',
    PUBLIC_BASE_URL: `http://${publicHost}:${ports.functions}/${PROJECT_ID}/us-central1/pages`,
    WEB_APP_URL: `http://${publicHost}:${ports.app}`,
    EXPO_BASE_URL: `http://${LOOPBACK_HOST}:${ports.push}`,
  };
}

export function buildBackendSecrets(): Environment {
  return {
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${getCurrentPorts().smtp}`,
    MEDIA_SIGNING_KEY: 'local-media-signing-key',
  };
}

/** The environment in which backend modules run outside the Functions emulator. */
export function buildBackendEnvironment(
  projectId: string = PROJECT_ID,
  publicHost: string = LOOPBACK_HOST,
): Environment {
  const ports = getCurrentPorts();
  return {
    ...OFFLINE_ENVIRONMENT,
    ...buildBackendSettings(publicHost),
    ...buildBackendSecrets(),
    GCLOUD_PROJECT: projectId,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
  };
}

/** The settings that the dev entry reads. */
export function buildAppEnvironment(emulatorHost: string): Environment {
  return {
    EXPO_PUBLIC_EMULATOR_HOST: emulatorHost,
    EXPO_PUBLIC_PORT_OFFSET: String(getPortOffset()),
  };
}
