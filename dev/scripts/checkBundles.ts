/** Fails if a production bundle contains a module from `dev/` or a test directory. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { TEST_PASSWORD } from '../seed/logins';
import { PROJECT_ID } from '../stack/addresses';

const DEVELOPMENT_PATH = /(^|\/)(dev|tests)\//;

function listFiles(directory: string, namePattern: RegExp): string[] {
  const fileNames = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter((name) =>
    namePattern.test(name),
  );
  if (fileNames.length === 0)
    throw new Error(
      `${directory} has no file that matches ${namePattern}; run npm run build first`,
    );
  return fileNames.map((name) => path.join(directory, name));
}

const problems: string[] = [];
const appDirectories = ['android', 'ios', 'web'].map(
  (platform) => `frontend/dist/_expo/static/js/${platform}`,
);
for (const directory of [...appDirectories, 'backend/functions/lib']) {
  for (const mapPath of listFiles(directory, /\.map$/)) {
    const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };
    const developmentSources = sources.filter(
      (source) => !source.includes('node_modules') && DEVELOPMENT_PATH.test(source),
    );
    problems.push(...developmentSources.map((source) => `${mapPath} includes ${source}`));
  }
  for (const bundlePath of listFiles(directory, /\.(js|hbc)$/)) {
    const bundle = readFileSync(bundlePath);
    problems.push(
      ...[TEST_PASSWORD, PROJECT_ID]
        .filter((text) => bundle.includes(text))
        .map((text) => `${bundlePath} contains "${text}"`),
    );
  }
}

console.log(problems.join('\n') || 'No production bundle contains development code.');
process.exitCode = problems.length > 0 ? 1 : 0;
