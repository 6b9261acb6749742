import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import createStaticHandler from 'sirv';
import { LOOPBACK_HOST } from './addresses';
import { buildAppEnvironment, DEV_DIRECTORY, getCurrentPorts } from './environment';
import { runProcess } from './processes';

/** Exports the dev entry as an optimized web build. Returns its directory. */
export async function exportWebApp(stackDirectory: string): Promise<string> {
  const stackName = path.basename(stackDirectory);
  const outputDirectory = path.join(DEV_DIRECTORY, 'dist', stackName);
  // Metro's cache in TMPDIR keeps inlined settings, so stacks with different ports cannot share it.
  const cacheDirectory = path.join(tmpdir(), `tonnebook-${stackName}`);
  mkdirSync(cacheDirectory, { recursive: true });
  await runProcess({
    name: 'The web export',
    command: 'expo',
    args: ['export', '--max-workers', '4', '--platform', 'web', '--output-dir', outputDirectory],
    workingDirectory: DEV_DIRECTORY,
    environment: { ...buildAppEnvironment(LOOPBACK_HOST), TMPDIR: cacheDirectory },
    logPath: path.join(stackDirectory, 'export.log'),
  });
  return outputDirectory;
}

export async function serveWebApp(outputDirectory: string): Promise<void> {
  const server = createServer(
    createStaticHandler(outputDirectory, { single: true, dotfiles: true }),
  );
  await once(server.listen(getCurrentPorts().app, LOOPBACK_HOST), 'listening');
}
