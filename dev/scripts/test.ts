/** Usage: test.ts [backend] [e2e] [-- runner arguments] */
import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import {
  findMissingIndexes,
  formatIndex,
  readIndexFile,
  readUsedIndexes,
} from '../indexes/indexCheck';
import { INDEX_USAGE_DIRECTORY, recordIndexUsage } from '../indexes/indexUsage';
import { LOOPBACK_HOST, PROJECT_ID } from '../stack/addresses';
import { buildBackendEnvironment, RUNTIME_DIRECTORY } from '../stack/environment';
import { assertProgramRuns, getChromiumPath, LaunchError } from '../stack/prerequisites';
import { exitLauncher, runLauncher, runProcess } from '../stack/processes';
import { startStack } from '../stack/startStack';
import { exportWebApp, serveWebApp } from '../stack/webExport';

// Tests have their own ports, so that they can run beside `npm run dev`. An offset of 2000 would
// give Firestore port 10080, which `fetch` blocks.
process.env.TONNEBOOK_PORT_OFFSET ??= '2100';

runLauncher(async () => {
  const separatorIndex = process.argv.includes('--')
    ? process.argv.indexOf('--')
    : process.argv.length;
  const suiteNames = process.argv.slice(2, separatorIndex);
  const runnerArgs = process.argv.slice(separatorIndex + 1);
  const needsBrowser = suiteNames.includes('e2e');
  if (needsBrowser) {
    getChromiumPath();
    assertProgramRuns('pdftotext', '-v', 'poppler-utils');
  }

  const stackDirectory = path.join(RUNTIME_DIRECTORY, `test-${process.env.TONNEBOOK_PORT_OFFSET}`);
  mkdirSync(stackDirectory, { recursive: true });
  rmSync(INDEX_USAGE_DIRECTORY, { recursive: true, force: true });
  console.log('Starting the test emulators…');
  const [webDirectory] = await Promise.all([
    needsBrowser && exportWebApp(stackDirectory),
    startStack({
      stackDirectory,
      listenHost: LOOPBACK_HOST,
      publicHost: LOOPBACK_HOST,
      shouldPersistData: false,
    }),
  ]);

  if (suiteNames.includes('backend')) {
    await runProcess({
      name: 'Vitest',
      command: 'vitest',
      args: ['run', '--project', 'backend', ...runnerArgs],
    });
  }
  if (webDirectory) {
    await runProcess({
      name: 'The seed',
      command: 'tsx',
      args: ['dev/scripts/seed.ts'],
      environment: buildBackendEnvironment(),
    });
    await serveWebApp(webDirectory);
    await runProcess({ name: 'Playwright', command: 'playwright', args: ['test', ...runnerArgs] });
    await recordIndexUsage(PROJECT_ID);
  }
  const missingIndexes = findMissingIndexes(readUsedIndexes(), readIndexFile());
  if (missingIndexes.length > 0) {
    throw new LaunchError(
      `firestore.indexes.json lacks these indexes; "npm run indexes:update" adds them:\n${missingIndexes.map(formatIndex).join('\n')}`,
    );
  }
  await exitLauncher(0);
});
