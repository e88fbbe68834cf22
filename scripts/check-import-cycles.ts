// Fails if modules import each other at run time. ESLint's import/no-cycle doubles the time of the whole lint.
import { readdirSync } from 'node:fs';
import { build, type Metafile } from 'esbuild';

const workspaces = ['apps', 'packages'].flatMap((group) =>
  readdirSync(group, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => `${group}/${name}/src`),
);
// Without their endings, so that each platform picks its own twin.
const sources = [...workspaces, 'bench', 'scripts'].flatMap((folder) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!\.d|\.web)\.tsx?$/.test(file))
    .map((file) => `./${folder}/${file.replace(/\.tsx?$/, '')}`),
);

/** Between workspaces the lint's layers already rule out a cycle, so packages are not followed. */
async function readImports(resolveExtensions: string[]): Promise<Metafile['inputs']> {
  const { metafile } = await build({
    stdin: { contents: sources.map((file) => `import ${JSON.stringify(file)};`).join('\n'), resolveDir: '.' },
    bundle: true,
    format: 'esm',
    packages: 'external',
    loader: { '.css': 'empty', '.ttf': 'empty', '.wav': 'empty' },
    resolveExtensions,
    ignoreAnnotations: true,
    metafile: true,
    write: false,
    logLevel: 'error',
  });
  return metafile.inputs;
}

function findCycles(modules: Metafile['inputs']): string[] {
  const seen = new Set<string>();
  function visit(file: string, trail: string[]): string[] {
    if (trail.includes(file)) return [[...trail.slice(trail.indexOf(file)), file].join('\n  → ')];
    if (seen.has(file)) return [];
    seen.add(file);
    return modules[file].imports
      .filter(({ kind, external }) => kind === 'import-statement' && !external)
      .flatMap(({ path }) => visit(path, [...trail, file]));
  }
  return Object.keys(modules).flatMap((file) => visit(file, []));
}

const platforms = [
  ['.tsx', '.ts'],
  ['.web.tsx', '.web.ts', '.tsx', '.ts'],
];
const cycles = new Set((await Promise.all(platforms.map(readImports))).flatMap(findCycles));
for (const cycle of cycles) console.error(`Import cycle: ${cycle}\n`);
if (cycles.size > 0) process.exitCode = 1;
