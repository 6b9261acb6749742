import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { openSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';
import { OFFLINE_ENVIRONMENT, REPOSITORY_DIRECTORY } from './environment';
import { LaunchError } from './prerequisites';

const STOP_TIMEOUT_MS = 30_000;
const START_TIMEOUT_MS = 180_000;

interface ProcessOptions {
  name: string;
  command: string;
  args: string[];
  workingDirectory?: string;
  environment?: Record<string, string>;
  /** Without it, the process shares the launcher's terminal. */
  logPath?: string;
}

const runningProcesses = new Set<ChildProcess>();
let isExiting = false;

function spawnProcess({
  command,
  args,
  workingDirectory,
  environment,
  logPath,
}: ProcessOptions): ChildProcess {
  const logDescriptor = logPath ? openSync(logPath, 'w') : undefined;
  const child = spawn(command, args, {
    cwd: workingDirectory ?? REPOSITORY_DIRECTORY,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio: logDescriptor ? ['ignore', logDescriptor, logDescriptor] : 'inherit',
    // In its own process group, a child gets one SIGINT on Ctrl-C; a second aborts the data export.
    detached: Boolean(logPath),
  });
  runningProcesses.add(child);
  child.once('close', () => runningProcesses.delete(child));
  return child;
}

async function stopProcess(child: ChildProcess): Promise<void> {
  child.kill('SIGINT');
  await once(child, 'close', { signal: AbortSignal.timeout(STOP_TIMEOUT_MS) }).catch(() =>
    child.kill('SIGKILL'),
  );
}

/** Stops every child process, then exits. */
export async function exitLauncher(exitCode: number): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  await Promise.all([...runningProcesses].map(stopProcess));
  process.exit(exitCode);
}

/** Starts a long-running process. The launcher exits if that process does. */
export function startService(options: ProcessOptions): void {
  spawnProcess(options).once('close', (exitCode) => {
    if (!isExiting && exitCode !== 0) {
      console.error(
        `${options.name} exited with code ${exitCode}. See ${options.logPath ?? 'the output above'}.`,
      );
    }
    void exitLauncher(exitCode ?? 1);
  });
}

/** Runs a process to completion and throws if it fails. */
export async function runProcess(options: ProcessOptions): Promise<void> {
  const [exitCode] = await once(spawnProcess(options), 'close');
  if (exitCode !== 0)
    throw new LaunchError(
      `${options.name} exited with code ${exitCode}. See ${options.logPath ?? 'the output above'}.`,
    );
}

export async function waitUntilReady(
  serviceName: string,
  isReady: () => Promise<boolean>,
): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isReady().catch(() => false))) {
    if (Date.now() > deadline)
      throw new LaunchError(`${serviceName} did not start within ${START_TIMEOUT_MS / 1000} s.`);
    await delay(250);
  }
}

/** Runs a launcher script, stopping its child processes on an error or a signal. */
export function runLauncher(main: () => Promise<void>): void {
  const handleError = (error: unknown): void => {
    if (!isExiting) console.error(error instanceof LaunchError ? error.message : error);
    void exitLauncher(1);
  };
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => void exitLauncher(130));
  process.on('uncaughtException', handleError);
  main().catch(handleError);
}
