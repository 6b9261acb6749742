import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { startPushServer } from '../fakes/pushServer';
import { LOOPBACK_HOST } from './addresses';
import { startEmulators, type StackOptions } from './emulators';
import { getCurrentPorts } from './environment';
import { assertEmulatorPrerequisites, assertPortsFree } from './prerequisites';
import { startService, waitUntilReady } from './processes';

async function startMailServer(stackDirectory: string): Promise<void> {
  const { smtp, inbox } = getCurrentPorts();
  startService({
    name: 'The SMTP inbox',
    command: 'maildev',
    args: [
      `--smtp=${smtp}`,
      `--web=${inbox}`,
      `--ip=${LOOPBACK_HOST}`,
      `--web-ip=${LOOPBACK_HOST}`,
      '--hide-extensions=STARTTLS',
    ],
    logPath: path.join(stackDirectory, 'inbox.log'),
  });
  await waitUntilReady(
    'The SMTP inbox',
    async () => (await fetch(`http://${LOOPBACK_HOST}:${inbox}/api/healthz`)).ok,
  );
}

/** Starts the emulators and the backend's stand-ins, and resolves when they accept requests. */
export async function startStack(options: StackOptions): Promise<void> {
  assertEmulatorPrerequisites();
  await assertPortsFree(options.listenHost, getCurrentPorts());
  mkdirSync(options.stackDirectory, { recursive: true });
  await Promise.all([
    startEmulators(options),
    startMailServer(options.stackDirectory),
    startPushServer(getCurrentPorts().push),
  ]);
}
