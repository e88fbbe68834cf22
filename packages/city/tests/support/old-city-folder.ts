import { copyFile, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { onTestFinished } from 'vitest';

const fixture = (name: string) => new URL(`../fixtures/0.2.0/${name}`, import.meta.url);

/** A folder that release 0.2.0 wrote, of Neubrandenburg's old town (© OpenStreetMap contributors, ODbL). */
export async function oldCityFolder() {
  const dir = await mkdtemp(join(tmpdir(), 'city-0.2.0-'));
  onTestFinished(() => rm(dir, { recursive: true }));
  await writeFile(join(dir, 'city.bin'), gunzipSync(await readFile(fixture('city.bin.gz'))));
  await copyFile(fixture('settings.json'), join(dir, 'settings.json'));
  return dir;
}

/** Release 0.2.0 answered 848 m and 134 s. */
export const OLD_TOWN_TRIP = [
  { lat: 53.5612, lng: 13.2614 },
  { lat: 53.5545, lng: 13.2612 },
] as const;
