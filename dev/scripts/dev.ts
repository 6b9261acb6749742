import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import {
  ADMIN_LOGIN,
  MANAGER_LOGIN,
  SECOND_COMPANY_LOGIN,
  TEST_PASSWORD,
  TRADER_LOGINS,
} from '../seed/logins';
import { LOOPBACK_HOST, PROJECT_ID } from '../stack/addresses';
import {
  buildAppEnvironment,
  buildBackendEnvironment,
  DEV_DIRECTORY,
  getCurrentPorts,
  RUNTIME_DIRECTORY,
} from '../stack/environment';
import { LaunchError } from '../stack/prerequisites';
import { runLauncher, runProcess, startService } from '../stack/processes';
import { startStack } from '../stack/startStack';

function getLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  if (!address)
    throw new LaunchError(
      '--lan needs a network interface with an IPv4 address, and none was found.',
    );
  return address;
}

function printSummary(publicHost: string): void {
  const ports = getCurrentPorts();
  const demoLogins = [ADMIN_LOGIN, MANAGER_LOGIN, ...TRADER_LOGINS].map(
    ({ role, email }) => `  ${role.padEnd(9)}${email}`,
  );
  console.log(
    [
      `\nApp in a browser  http://${publicHost}:${ports.app}`,
      `Email inbox       http://${LOOPBACK_HOST}:${ports.inbox}`,
      `Sent pushes       http://${LOOPBACK_HOST}:${ports.push}`,
      `\nTest logins, with the password ${TEST_PASSWORD}`,
      ...demoLogins,
      `  Admin    ${SECOND_COMPANY_LOGIN.email} (second company)\n`,
    ].join('\n'),
  );
}

runLauncher(async () => {
  const { values: flags } = parseArgs({
    options: { lan: { type: 'boolean' }, 'device-media': { type: 'boolean' } },
  });
  const publicHost = flags.lan ? getLanAddress() : LOOPBACK_HOST;
  const stackDirectory = path.join(RUNTIME_DIRECTORY, 'dev');
  const environment = buildBackendEnvironment(PROJECT_ID, publicHost);

  console.log('Starting the emulators and the email inbox…');
  await startStack({
    stackDirectory,
    publicHost,
    listenHost: flags.lan ? '0.0.0.0' : LOOPBACK_HOST,
    shouldPersistData: true,
  });
  await runProcess({
    name: 'The seed',
    command: 'tsx',
    args: ['dev/scripts/seed.ts'],
    environment,
  });
  startService({
    name: 'The job timer',
    command: 'tsx',
    args: ['dev/scripts/jobTimer.ts'],
    environment,
    logPath: path.join(stackDirectory, 'jobs.log'),
  });
  printSummary(publicHost);
  startService({
    name: 'Expo',
    command: 'expo',
    args: ['start', flags.lan ? '--lan' : '--localhost', '--port', String(getCurrentPorts().app)],
    workingDirectory: DEV_DIRECTORY,
    environment: {
      ...buildAppEnvironment(publicHost),
      EXPO_PUBLIC_DEVICE_MEDIA: flags['device-media'] ? '1' : '',
      // Outside headless mode, Expo downloads its desktop debugger at start.
      EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
      NODE_OPTIONS: '--dns-result-order=ipv4first',
    },
  });
});
