import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { City } from './city';
import { importCity } from './import-city';
import { openCity } from './open-city';
import { readSettings } from './settings/city-settings';
import { SETTINGS_FILE } from './store/city-folder';

// These paths hold in a checkout, where this file runs from its source.
const inCheckout = (path: string): string => fileURLToPath(new URL(`../../../${path}`, import.meta.url));
const SOURCE_DIR = inCheckout('cities/neubrandenburg');
const bundledCityDir = inCheckout('dist/city');
export const bundledMapFile = join(SOURCE_DIR, 'neubrandenburg.osm.pbf');

async function fingerprint(pbfFile: string, choices: object): Promise<string> {
  const codeDir = inCheckout('packages/city/src');
  const code = (await readdir(codeDir, { recursive: true })).filter((name) => name.endsWith('.ts')).sort();
  const paths = [pbfFile, ...code.map((name) => join(codeDir, name))];
  const hash = createHash('sha256').update(JSON.stringify(choices));
  for (const contents of await Promise.all(paths.map((path) => readFile(path)))) hash.update(contents);
  return hash.digest('hex');
}

/**
 * Imports a map unless the folder was made from the same map, settings and code. Processes may race to do
 * it: each file is replaced whole, by equal contents.
 */
export async function importCityIfStale(
  pbfFile: string,
  dir: string,
  choices: Parameters<typeof importCity>[2] = {},
): Promise<void> {
  const stampFile = join(dir, 'source.sha256');
  const stamp = await fingerprint(pbfFile, choices);
  if (stamp === (await readFile(stampFile, 'utf8').catch(() => undefined))) return;
  await importCity(pbfFile, dir, choices);
  await writeFile(stampFile, stamp);
}

/** Brings `bundledCityDir` up to date, and returns it. */
export async function prepareBundledCity(): Promise<string> {
  await importCityIfStale(
    bundledMapFile,
    bundledCityDir,
    await readSettings(join(SOURCE_DIR, SETTINGS_FILE)),
  );
  return bundledCityDir;
}

export async function openBundledCity(): Promise<City> {
  return openCity(await prepareBundledCity());
}
