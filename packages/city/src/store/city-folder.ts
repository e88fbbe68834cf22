import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { CityError } from '../city-error';
import type { RoadData } from '../roads';
import { readCityFile } from './city-file';

export interface CityData {
  bounds: [number, number, number, number];
  roads: RoadData;
  places: Uint8Array;
  tiles: Uint8Array;
}

export const DATA_FILE = 'city.bin';
export const SETTINGS_FILE = 'settings.json';
/** The map that the city was built from, kept so that a later format can be built without the operator. */
export const EXTRACT_FILE = 'map.osm.pbf';

/** Every file is written in full before any is replaced, so a failure leaves the old city as it was. */
export async function writeCityFolder(
  dir: string,
  files: Record<string, string | Uint8Array>,
): Promise<void> {
  const draftSuffix = `.${randomUUID()}.tmp`;
  const drafts = Object.entries(files).map(([name, contents]) => ({ path: join(dir, name), contents }));
  try {
    await mkdir(dir, { recursive: true });
    for (const { path, contents } of drafts) await writeFile(path + draftSuffix, contents, { flush: true });
    for (const { path } of drafts) await rename(path + draftSuffix, path);
  } catch (cause) {
    await Promise.allSettled(drafts.map(({ path }) => rm(path + draftSuffix)));
    throw new CityError(`Can't write the city to ${dir}: ${(cause as Error).message}`, { cause });
  }
}

/** The data as it is stored. Unless `format` is the current one, it must go through `loadCityData`. */
export function readCityData(dir: string): Promise<CityData & { format: number }> {
  return readCityFile<CityData>(join(dir, DATA_FILE));
}
