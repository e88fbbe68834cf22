import type { CityData } from './city-folder';

/** What releases 0.1.0 and 0.2.0 stored. They kept no extract, so their folders can't be rebuilt. */
type Format1 = CityData;

/** What such a folder lacks, in the operator's words. The server lists these at its start. */
export const NEEDS_FRESH_IMPORT = [
  'a copy of the map, from which later releases rebuild the city themselves',
];

/** Fills in what the format lacks, so that the rest of the code sees one format. The folder is not changed. */
export function migrateFormat1(data: Format1): CityData {
  return data;
}
