import { copyFileSync, existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { context as createBuildContext } from 'esbuild';
import { buildBundleOptions } from '../../backend/scripts/bundleOptions';
import { LOOPBACK_HOST, PROJECT_ID } from './addresses';
import {
  buildBackendSecrets,
  buildBackendSettings,
  getCurrentPorts,
  REPOSITORY_DIRECTORY,
} from './environment';
import { LaunchError } from './prerequisites';
import { startService, waitUntilReady } from './processes';

export interface StackOptions {
  /** Holds the generated configuration, the functions bundle and the logs. */
  stackDirectory: string;
  /** The address that the app-facing emulators bind to. */
  listenHost: string;
  /** The address at which clients reach the emulators. */
  publicHost: string;
  /** Imports `stackDirectory/data` at start and exports it on exit. */
  shouldPersistData: boolean;
}

function writeTextFile(filePath: string, text: string): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, text);
}

function formatDotenv(settings: Record<string, string>): string {
  return Object.entries(settings)
    .map(([name, value]) => `${name}=${value}\n`)
    .join('');
}

/** Bundles the backend beside its local settings, and again whenever a source file changes. */
async function watchFunctions({ stackDirectory, publicHost }: StackOptions): Promise<void> {
  const functionsDirectory = path.join(stackDirectory, 'functions');
  rmSync(functionsDirectory, { recursive: true, force: true });
  writeTextFile(
    path.join(functionsDirectory, '.env.local'),
    formatDotenv(buildBackendSettings(publicHost)),
  );
  writeTextFile(
    path.join(functionsDirectory, '.secret.local'),
    formatDotenv(buildBackendSecrets()),
  );
  copyFileSync(
    path.join(REPOSITORY_DIRECTORY, 'backend/functions/package.json'),
    path.join(functionsDirectory, 'package.json'),
  );
  const buildContext = await createBuildContext(buildBundleOptions(functionsDirectory));
  await buildContext.rebuild();
  await buildContext.watch();
}

function writeCliConfiguration({ stackDirectory, listenHost }: StackOptions): void {
  const ports = getCurrentPorts();
  const configuration = {
    firestore: { rules: path.join(REPOSITORY_DIRECTORY, 'backend/firestore.rules') },
    functions: { source: 'functions' },
    emulators: {
      auth: { host: listenHost, port: ports.auth },
      firestore: {
        host: listenHost,
        port: ports.firestore,
        websocketPort: ports.firestoreWebSocket,
      },
      functions: { host: listenHost, port: ports.functions },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  writeTextFile(path.join(stackDirectory, 'firebase.json'), JSON.stringify(configuration));
  // The CLI downloads a daily message unless its configuration store holds a recent one.
  writeTextFile(
    path.join(stackDirectory, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
}

export async function startEmulators(options: StackOptions): Promise<void> {
  const { stackDirectory, shouldPersistData } = options;
  await watchFunctions(options);
  writeCliConfiguration(options);

  const args = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  if (shouldPersistData) args.push('--export-on-exit', 'data');
  if (shouldPersistData && existsSync(path.join(stackDirectory, 'data')))
    args.push('--import', 'data');
  const logPath = path.join(stackDirectory, 'emulators.log');
  startService({
    name: 'The Firebase emulator suite',
    command: 'firebase',
    args,
    workingDirectory: stackDirectory,
    environment: {
      XDG_CONFIG_HOME: stackDirectory,
      // The CLI locates a project's suite through a file in TMPDIR, which two suites must not share.
      TMPDIR: mkdtempSync(path.join(tmpdir(), 'tonnebook-')),
      FUNCTIONS_EMULATOR_PARALLEL: process.env.FUNCTIONS_EMULATOR_PARALLEL ?? '4',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    },
    logPath,
  });
  await waitUntilReady('The Firebase emulator suite', async () =>
    (await readFile(logPath, 'utf8')).includes('All emulators ready'),
  );
  if ((await readFile(logPath, 'utf8')).includes('Failed to load function definition')) {
    throw new LaunchError(`The Functions emulator could not load the backend. See ${logPath}.`);
  }
}
