import type { CityData } from './city-folder';
import { type Format1Roads, migrateRoads } from './format-1-roads';

/** What releases 0.1.0 and 0.2.0 stored. They kept no extract, so their folders can't be rebuilt. */
type Format1 = Omit<CityData, 'roads'> & { roads: Format1Roads };

/** What such a folder lacks, in the operator's words. The server lists these at its start. */
export const NEEDS_FRESH_IMPORT = [
  'stops that keep off motorways and tunnels, and the rules of gates and hours',
  'the entrances of large places, and houses that the map gives by interpolation lines or street relations',
  'a copy of the map, from which later releases rebuild the city themselves',
];

/** Fills in what the format lacks, so that the rest of the code sees one format. The folder is not changed. */
export function migrateFormat1(data: Format1): CityData {
  return { ...data, roads: migrateRoads(data.roads) };
}
