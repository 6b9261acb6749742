import { router } from 'expo-router';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { registerApp } from '../frontend/registerApp';
import { createServices } from '../frontend/services/createServices';
import { createFirebaseClient } from '../frontend/services/firebase/client';
import { createPlatformServices } from '../frontend/services/platform';
import { createDeviceMediaStore } from './fakes/deviceMediaStore';
import { getPorts, LOOPBACK_HOST, PROJECT_ID } from './stack/addresses';

const host = process.env.EXPO_PUBLIC_EMULATOR_HOST ?? LOOPBACK_HOST;
const ports = getPorts(Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0));

const platform = createPlatformServices();
const firebase = createFirebaseClient(
  { projectId: PROJECT_ID, apiKey: 'emulator' },
  platform.authPersistence,
);
connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
connectFunctionsEmulator(firebase.functions, host, ports.functions);

const services = createServices(firebase, platform);
const media = process.env.EXPO_PUBLIC_DEVICE_MEDIA
  ? createDeviceMediaStore(services.localFiles, services.storage)
  : services.media;

registerApp({ ...services, media });

// The benchmarks navigate through this, as a tap does. A URL change would remount every screen.
Object.assign(globalThis, { appRouter: router });
