import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { bundledMapFile, importCityIfStale, openCity, prepareBundledCity, type City } from '@ride/city';
import { decodeLine, metresBetween, Refusal, type LatLng } from '@ride/contract';

export interface BenchCity {
  name: string;
  pbfFile: string;
  /** The imported folder, as `serve --city` takes it. */
  dir: string;
  city: City;
}

export interface Pair {
  from: LatLng;
  to: LatLng;
}

export const BUNDLED_CITY = 'neubrandenburg';
export const CACHE_DIR = resolve(import.meta.dirname, '../../../.cache/bench');

/** The files with an ending anywhere under `CITY_DATA`, by the city's name. */
export function cityDataFiles(ending: string): Map<string, string> {
  const root = process.env.CITY_DATA;
  if (!root) return new Map();
  if (!existsSync(root)) throw new Error(`CITY_DATA names ${root}, which does not exist.`);
  const files = readdirSync(root, { recursive: true, encoding: 'utf8' }).filter((file) =>
    file.endsWith(ending),
  );
  return new Map(files.sort().map((file) => [basename(file, ending), resolve(root, file)]));
}

/** The bundled city, then every extract under `CITY_DATA`. */
export function cityNames(): string[] {
  return [...new Set([BUNDLED_CITY, ...cityDataFiles('.osm.pbf').keys()])];
}

/** Imports a city into the cache, unless it is there already. */
export async function importedCity(name: string): Promise<BenchCity> {
  if (name === BUNDLED_CITY) {
    const dir = await prepareBundledCity();
    return { name, pbfFile: bundledMapFile, dir, city: await openCity(dir) };
  }
  const pbfFile = cityDataFiles('.osm.pbf').get(name);
  if (!pbfFile) throw new Error(`There is no ${name}.osm.pbf under CITY_DATA.`);
  const dir = join(CACHE_DIR, 'cities', name);
  // In euros, so that every city can be booked at the starting fares.
  await importCityIfStale(pbfFile, dir, { currency: 'EUR' });
  return { name, pbfFile, dir, city: await openCity(dir) };
}

/** The lines of `<name>.<kind>.jsonl` under `CITY_DATA`; none if there is no such file. */
export function references<Line>(name: string, kind: 'routes' | 'searches' | 'typed' | 'trips'): Line[] {
  const file = cityDataFiles(`.${kind}.jsonl`).get(name);
  const lines = file ? readFileSync(file, 'utf8').split('\n') : [];
  return lines.filter((line) => line.trim() !== '').map((line) => JSON.parse(line) as Line);
}

/** Undefined where the city refuses. */
export function unlessRefused<Result>(ask: () => Result): Result | undefined {
  try {
    return ask();
  } catch (error) {
    if (error instanceof Refusal) return undefined;
    throw error;
  }
}

/** The same trips in every run: between random points on a city's streets, with a route for both vehicles. */
export function samplePairs(city: City, count: number): Pair[] {
  let state = 1;
  const random = (): number => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const [west, south, east, north] = city.info.bounds;
  const streetPoint = (): LatLng => {
    for (;;) {
      const point = { lat: south + random() * (north - south), lng: west + random() * (east - west) };
      const line = unlessRefused(() => city.route('car', point, point).polyline());
      // Keeping only points that fall by a street makes dense districts as likely as they are large.
      if (line && metresBetween(point, decodeLine(line)[0]) < 15) return decodeLine(line)[0];
    }
  };
  const pairs: Pair[] = [];
  while (pairs.length < count) {
    const [from, to] = [streetPoint(), streetPoint()];
    if (city.table('car', [from], to)[0] && city.table('bike', [from], to)[0]) pairs.push({ from, to });
  }
  return pairs;
}

/** A city's reference pairs where it has them, so that rates compare with those published for peers. */
export function timingPairs({ name, city }: BenchCity): Pair[] {
  const pairs = references<Pair>(name, 'routes').filter(({ from, to }) => city.table('car', [from], to)[0]);
  return pairs.length > 0 ? pairs : samplePairs(city, 150);
}
