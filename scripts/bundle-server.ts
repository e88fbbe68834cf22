import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from '../package.json';

/**
 * Bundles a server program, libraries included, into `outDir/main.js`.
 * The package's own dependencies hold native code and stay outside, so `outDir` must be able to reach them.
 */
export async function bundleServer(entry: string, outDir: string): Promise<void> {
  await rm(outDir, { recursive: true, force: true });
  await build({
    entryPoints: { main: entry },
    outdir: outDir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20.19',
    external: Object.keys(manifest.dependencies),
    // Libraries written as CommonJS load Node's own modules with `require`, which an ES module lacks.
    banner: {
      js: "import { createRequire as requireAt } from 'node:module'; const require = requireAt(import.meta.url);",
    },
    logLevel: 'warning',
  });
}
