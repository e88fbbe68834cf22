import { createHash } from 'node:crypto';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { prepareBundledCity } from '@ride/city';
import { compressAssets } from './compress-assets';
import { runCommand } from './run-command';
import { writeServiceWorker } from './write-service-worker';

const NOT_SOURCE = /^(node_modules|dist|tests|ios|android|\..*|.*\.tsbuildinfo|expo-env\.d\.ts)$/;
const SHARED_SOURCES = ['package-lock.json', 'packages/contract', 'packages/client', 'packages/locales'];

function filesUnder(entry: string): string[] {
  if (!statSync(entry).isDirectory()) return [entry];
  const names = readdirSync(entry).filter((name) => !NOT_SOURCE.test(name));
  return names.sort().flatMap((name) => filesUnder(path.join(entry, name)));
}

async function buildIfChanged(
  title: string,
  source: string,
  outDir: string,
  build: () => unknown,
): Promise<void> {
  const hash = createHash('sha256').update(process.env.SENTRY_DSN ?? '');
  for (const file of [source, ...SHARED_SOURCES].flatMap(filesUnder))
    hash.update(file).update(readFileSync(file));
  const digest = hash.digest('hex');
  const stamp = `${outDir}.stamp`;
  if (existsSync(outDir) && existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) {
    return console.log(`${title}: up to date`);
  }
  console.log(`${title}: building`);
  rmSync(stamp, { force: true });
  await build();
  compressAssets(outDir);
  writeFileSync(stamp, digest);
}

console.log('[1/3] The city');
await prepareBundledCity();

await buildIfChanged('[2/3] The console', 'apps/console', 'dist/console', () =>
  runCommand('npx vite build --logLevel warn', { cwd: 'apps/console' }),
);

await buildIfChanged("[3/3] The app's web build", 'apps/mobile', 'dist/app', async () => {
  // Expo exports only into its own project's folder.
  runCommand('npx expo export --platform web --output-dir dist', { cwd: 'apps/mobile' });
  rmSync('dist/app', { recursive: true, force: true });
  cpSync('apps/mobile/dist', 'dist/app', { recursive: true });
  await writeServiceWorker('dist/app');
});
