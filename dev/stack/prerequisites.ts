import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import type { Ports } from './addresses';

/** A failure that the launcher reports in one line, without a stack trace. */
export class LaunchError extends Error {}

export function assertProgramRuns(command: string, versionFlag: string, displayName: string): void {
  if (spawnSync(command, [versionFlag], { stdio: 'ignore' }).status !== 0) {
    throw new LaunchError(`${displayName} is required: "${command} ${versionFlag}" did not run.`);
  }
}

function findExecutable(names: string[]): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return names
    .flatMap((name) => directories.map((directory: string) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
}

export function assertEmulatorPrerequisites(): void {
  assertProgramRuns('java', '-version', 'Java 17 or later');
  if (!findExecutable(['firebase']))
    throw new LaunchError('The Firebase CLI is required: "firebase" is not on PATH.');
}

export function getChromiumPath(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ?? findExecutable(['chromium', 'chromium-browser', 'google-chrome']);
  if (!chromiumPath)
    throw new LaunchError('Chromium is required: put "chromium" on PATH or set CHROMIUM_PATH.');
  return chromiumPath;
}

export async function assertPortsFree(host: string, ports: Partial<Ports>): Promise<void> {
  for (const [service, port] of Object.entries(ports)) {
    const server = createServer().listen(port, host);
    await once(server, 'listening').catch(() => {
      throw new LaunchError(
        `Port ${port} (${service}) is in use: free it, or set TONNEBOOK_PORT_OFFSET to shift all ports.`,
      );
    });
    await once(server.close(), 'close');
  }
}
