import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { CityError } from '../city-error';
import { buildCityData } from '../import-city';
import { readExtract } from '../osm/read-extract';
import { readSettings } from '../settings/city-settings';
import { FORMAT_VERSION, packCityFile } from './city-file';
import {
  type CityData,
  DATA_FILE,
  EXTRACT_FILE,
  readCityData,
  SETTINGS_FILE,
  writeCityFolder,
} from './city-folder';
import { migrateFormat1, NEEDS_FRESH_IMPORT } from './migrate-format-1';

interface LoadedCity {
  data: CityData;
  notices: string[];
}

async function rebuild(dir: string): Promise<LoadedCity> {
  const extract = await readExtract(join(dir, EXTRACT_FILE));
  const data = buildCityData(extract, await readSettings(join(dir, SETTINGS_FILE)));
  // A folder that is mounted read-only still opens.
  const notice = await writeCityFolder(dir, { [DATA_FILE]: packCityFile(data) }).then(
    () => `The city in ${dir} was rebuilt from its map for this release.`,
    ({ message }: CityError) => `${message}. Until that is possible, it is rebuilt at every start.`,
  );
  return { data, notices: [notice] };
}

/** A folder's data in the current format, whichever release wrote it. */
export async function loadCityData(dir: string): Promise<LoadedCity> {
  const { format, ...data } = await readCityData(dir);
  if (format === FORMAT_VERSION) return { data, notices: [] };
  if (format > 1 || existsSync(join(dir, EXTRACT_FILE))) return rebuild(dir);
  const notice = `The city in ${dir} is from an earlier release. Run "city import" again to add: ${NEEDS_FRESH_IMPORT.join('; ')}.`;
  return { data: migrateFormat1(data), notices: [notice] };
}
