import { rmSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';
import { buildBundleOptions } from './bundleOptions';

const functionsDirectory = path.join(__dirname, '../functions');
rmSync(path.join(functionsDirectory, 'lib'), { recursive: true, force: true });
buildSync(buildBundleOptions(functionsDirectory));
