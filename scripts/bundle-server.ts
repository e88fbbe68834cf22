import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from '../package.json';

/**
 * Bundles a server program, libraries included, into `outDir/main.js`, and returns the files that went in.
 * The package's own dependencies hold native code and stay outside, so `outDir` must be able to reach them.
 */
export async function bundleServer(entry: string, outDir: string): Promise<string[]> {
  await rm(outDir, { recursive: true, force: true });
  const { metafile } = await build({
    entryPoints: { main: entry },
    outdir: outDir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20.19',
    external: Object.keys(manifest.dependencies),
    // Libraries written as CommonJS expect these, which an ES module lacks.
    banner: {
      js: [
        "import { createRequire as createBundleRequire } from 'node:module';",
        'const require = createBundleRequire(import.meta.url);',
        'const __dirname = import.meta.dirname;',
      ].join('\n'),
    },
    metafile: true,
    logLevel: 'warning',
  });
  return Object.keys(metafile.inputs);
}
