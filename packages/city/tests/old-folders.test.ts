import { copyFile, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { bundledMapFile, openCity } from '../src';
import { OLD_TOWN_TRIP, oldCityFolder } from './support/old-city-folder';

test('a folder of 0.2.0 routes, finds places and draws its map as it did', async () => {
  const city = await openCity(await oldCityFolder());
  expect(city.route('car', ...OLD_TOWN_TRIP)).toMatchObject({ distanceM: 848, freeFlowS: 134 });
  expect(city.route('bike', ...OLD_TOWN_TRIP).distanceM).toBe(848);
  expect(city.search('Marienkirche')[0]).toMatchObject({ name: 'Konzertkirche (Marienkirche)' });
  expect(city.reverse(OLD_TOWN_TRIP[1]).name).toBe('Stargarder Straße 18');
  expect(city.tile(14, 8795, 5294)).toHaveLength(21_077);
});

test('it says what only an import can add, and is left as 0.2.0 can read it', async () => {
  const dir = await oldCityFolder();
  const before = await readFile(join(dir, 'city.bin'), 'base64');
  expect((await openCity(dir)).notices).toEqual([expect.stringMatching(/"city import" again to add: .*map/)]);
  expect(await readdir(dir)).toEqual(['city.bin', 'settings.json']);
  expect(await readFile(join(dir, 'city.bin'), 'base64')).toBe(before);
});

test('a folder of an earlier format that holds its map is rebuilt, once', async () => {
  const dir = await oldCityFolder();
  await copyFile(bundledMapFile, join(dir, 'map.osm.pbf'));
  const city = await openCity(dir);
  expect(city.notices).toEqual([expect.stringContaining('was rebuilt')]);
  expect(city.search('Lindetalcenter')[0].lng).toBeCloseTo(13.295, 2);
  expect((await openCity(dir)).notices).toEqual([]);
}, 120_000);
