import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { CityError } from '../city-error';
import type { RoadData } from '../roads';
import type { CitySettings } from '../settings/city-settings';
import { packCityFile, readCityFile } from './city-file';

export interface CityData {
  bounds: [number, number, number, number];
  roads: RoadData;
  places: Uint8Array;
  tiles: Uint8Array;
}

const DATA_FILE = 'city.bin';
export const SETTINGS_FILE = 'settings.json';

/** Both files are written in full before either is replaced, so a failure leaves the old city as it was. */
export async function writeCityFolder(dir: string, data: CityData, settings: CitySettings): Promise<void> {
  const draftSuffix = `.${randomUUID()}.tmp`;
  const files = [
    { path: join(dir, SETTINGS_FILE), contents: `${JSON.stringify(settings, null, 2)}\n` },
    { path: join(dir, DATA_FILE), contents: packCityFile(data) },
  ];
  try {
    await mkdir(dir, { recursive: true });
    for (const { path, contents } of files) await writeFile(path + draftSuffix, contents, { flush: true });
    for (const { path } of files) await rename(path + draftSuffix, path);
  } catch (cause) {
    await Promise.allSettled(files.map(({ path }) => rm(path + draftSuffix)));
    throw new CityError(`Can't write the city to ${dir}: ${(cause as Error).message}`, { cause });
  }
}

export function readCityData(dir: string): Promise<CityData> {
  return readCityFile<CityData>(join(dir, DATA_FILE));
}
