import { join } from 'node:path';
import type { City, Gazetteer, Tiles } from './city';
import { openGazetteer } from './places';
import { openRoads } from './roads';
import { readSettings } from './settings/city-settings';
import { SETTINGS_FILE } from './store/city-folder';
import { readSpeeds } from './store/learned-speeds';
import { loadCityData } from './store/load-city-data';
import { openTiles } from './tiles';

const CREDIT = '© OpenStreetMap contributors';

/** Loads a folder that `importCity` wrote. Throws a `CityError` if it is missing, damaged or too new. */
export async function openCity(dir: string): Promise<City> {
  const { data, notices } = await loadCityData(dir);
  const { trafficFactor, ...settings } = await readSettings(join(dir, SETTINGS_FILE));
  if (trafficFactor !== 1) {
    notices.push(
      `trafficFactor in ${SETTINGS_FILE} is ${trafficFactor}, so times are that multiple of free flow until trips ` +
        'teach better ones. Set it to 1 to start from times that allow for junctions and busy hours.',
    );
  }
  // Opened on first use: a process that only routes never pays for them.
  let gazetteer: Gazetteer | undefined;
  let tiles: Tiles | undefined;
  const places = (): Gazetteer => (gazetteer ??= openGazetteer(data.places));
  const roads = openRoads(data.roads, data.bounds, { ...settings, trafficFactor }, await readSpeeds(dir));
  return {
    info: { ...settings, bounds: data.bounds, credit: CREDIT },
    notices,
    ...roads,
    search: (query, options) => places().search(query, options).filter(roads.contains),
    reverse: (point, operatorPlaces) => places().reverse(point, operatorPlaces),
    tile: (z, x, y) => (tiles ??= openTiles(data.tiles)).tile(z, x, y),
  };
}
