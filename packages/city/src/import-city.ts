import { existsSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { withinBounds } from '@ride/contract';
import { CityError } from './city-error';
import type { OsmExtract } from './osm/extract';
import { readExtract } from './osm/read-extract';
import { buildGazetteer } from './places';
import { buildRoads } from './roads';
import { checkChoices, readSettings, type CitySettings } from './settings/city-settings';
import { drivesOnLeft } from './settings/country-facts';
import { inferSettings } from './settings/infer-settings';
import { packCityFile } from './store/city-file';
import { type CityData, DATA_FILE, EXTRACT_FILE, SETTINGS_FILE, writeCityFolder } from './store/city-folder';
import { SPEEDS_FILE } from './store/learned-speeds';
import { buildTiles } from './tiles';

export interface ImportReport {
  settings: CitySettings;
  /** The settings that were worked out from the map, which the operator should check. */
  inferred: (keyof CitySettings)[];
  roadCount: number;
}

/** A newer map of the same city keeps the operator's settings. */
async function earlierSettings(dir: string, { bounds }: OsmExtract): Promise<Partial<CitySettings>> {
  const path = join(dir, SETTINGS_FILE);
  if (!existsSync(path)) return {};
  const settings = await readSettings(path);
  return withinBounds(settings.centre, bounds) ? settings : {};
}

export function buildCityData(
  extract: OsmExtract,
  settings: CitySettings,
  onProgress: (step: string) => void = () => {},
): CityData {
  const roads = buildRoads(extract, drivesOnLeft(settings.country), (vehicle) =>
    onProgress(`Preparing ${vehicle} routes`),
  );
  onProgress('Indexing places');
  const places = buildGazetteer(extract);
  onProgress('Drawing the map');
  const tiles = buildTiles(extract);
  return { bounds: [...extract.bounds], roads, places, tiles };
}

/** Builds a city folder from an `.osm.pbf` file. After a `CityError`, the folder is as it was. */
export async function importCity(
  pbfFile: string,
  outDir: string,
  choices: Partial<CitySettings> = {},
  onProgress: (step: string) => void = () => {},
): Promise<ImportReport> {
  const given = checkChoices(choices);
  onProgress('Reading the map');
  const extract = await readExtract(pbfFile);
  if (given.centre && !withinBounds(given.centre, extract.bounds)) {
    throw new CityError('The centre is outside the map. Give it as latitude, then longitude.');
  }
  const earlier = await earlierSettings(outDir, extract);
  const isAnotherCity = existsSync(join(outDir, SETTINGS_FILE)) && !earlier.centre;
  const chosen = { ...earlier, ...given };
  const settings = inferSettings(extract, pbfFile, chosen);

  const data = buildCityData(extract, settings, onProgress);
  onProgress('Saving');
  await writeCityFolder(outDir, {
    [EXTRACT_FILE]: await readFile(pbfFile),
    [SETTINGS_FILE]: `${JSON.stringify(settings, null, 2)}\n`,
    [DATA_FILE]: packCityFile(data),
  });
  if (isAnotherCity) await rm(join(outDir, SPEEDS_FILE), { force: true });

  const inferred = (Object.keys(settings) as (keyof CitySettings)[]).filter((key) => !(key in chosen));
  return { settings, inferred, roadCount: data.roads.network.firstPoint.length - 1 };
}
