import type { Gazetteer } from '../city';
import type { OsmExtract } from '../osm/extract';
import { buildDirectory } from './build-directory';
import type { Directory } from './directory';
import { PlaceSearch } from './place-search';
import { ReverseGeocoder } from './reverse-geocoder';

export function buildGazetteer(extract: OsmExtract): Uint8Array {
  const json = JSON.stringify(buildDirectory(extract), (_key, value: unknown) =>
    typeof value === 'number' ? Number(value.toFixed(6)) : value,
  );
  return new TextEncoder().encode(json);
}

/** Each index is built when first asked, so that a command that only routes pays for neither. */
export function openGazetteer(bytes: Uint8Array): Gazetteer {
  const directory = JSON.parse(new TextDecoder().decode(bytes)) as Directory;
  let search: PlaceSearch | undefined;
  let geocoder: ReverseGeocoder | undefined;
  return {
    search: (query, options) => (search ??= new PlaceSearch(directory)).search(query, options),
    reverse: (point) => (geocoder ??= new ReverseGeocoder(directory)).reverse(point),
  };
}
