import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import deploymentManifest from '../functions/package.json';

/**
 * Deployment uploads the functions directory alone, so everything that its manifest does not
 * list, `shared/` included, is bundled. A dynamic `import()` becomes a lazily loaded chunk.
 */
export function buildBundleOptions(functionsDirectory: string): BuildOptions {
  return {
    entryPoints: [path.join(__dirname, '../src/index.ts')],
    outdir: path.join(functionsDirectory, 'lib'),
    external: Object.keys(deploymentManifest.dependencies),
    bundle: true,
    splitting: true,
    sourcemap: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    logLevel: 'warning',
  };
}
