import type { LatLng, OperatorPlace } from '@ride/contract';
import type { Gazetteer } from '../city';
import type { OsmExtract } from '../osm/extract';
import { buildDirectory } from './build-directory';
import type { Directory } from './directory';
import { OperatorPlaces } from './operator-places';
import { readPasted } from './pasted';
import { PlaceSearch } from './place-search';
import { ReverseGeocoder } from './reverse-geocoder';

export function buildGazetteer(extract: OsmExtract): Uint8Array {
  const json = JSON.stringify(buildDirectory(extract), (_key, value: unknown) =>
    typeof value === 'number' ? Number(value.toFixed(6)) : value,
  );
  return new TextEncoder().encode(json);
}

// One of each kind, and one that is not Latin-1, for which patterns are compiled apart.
const SAMPLE_QUERIES = [
  'near the Main Street 12, flat 3 entrance',
  'Calle 1 # 2-3',
  'a & s',
  'N 1°2\'3" E 4°5\'6"',
  'https://example.org/?q=Main+Street',
].flatMap((query) => [query, `${query} ж`]);
let isWarm = false;

/** Patterns are compiled on first use, which would hold up some rider's search for tens of milliseconds. */
function warmedUp(search: PlaceSearch, centre: LatLng): PlaceSearch {
  for (const query of isWarm ? [] : [...SAMPLE_QUERIES, ...SAMPLE_QUERIES]) {
    readPasted(query, centre);
    search.search(query);
  }
  isWarm = true;
  return search;
}

/** Each index is built when first asked, so that a command that only routes pays for neither. */
export function openGazetteer(bytes: Uint8Array): Gazetteer {
  const directory = JSON.parse(new TextDecoder().decode(bytes)) as Directory;
  let search: PlaceSearch | undefined;
  let geocoder: ReverseGeocoder | undefined;
  const onMap = (): ReverseGeocoder => (geocoder ??= new ReverseGeocoder(directory));

  const indexes = new WeakMap<readonly OperatorPlace[], OperatorPlaces>();
  function indexOf(places: readonly OperatorPlace[] = []): OperatorPlaces | undefined {
    if (places.length > 0 && !indexes.has(places))
      indexes.set(places, new OperatorPlaces(places, directory.entries, (place) => onMap().addressAt(place)));
    return indexes.get(places);
  }

  const reverse: Gazetteer['reverse'] = (point, operatorPlaces) =>
    onMap().reverse(point, indexOf(operatorPlaces)?.entries);
  return {
    search(query, { operatorPlaces, ...options } = {}) {
      const pasted = readPasted(query, directory.centre);
      if ('point' in pasted) return [reverse(pasted.point, operatorPlaces)];
      return (search ??= warmedUp(new PlaceSearch(directory), directory.centre)).search(pasted.text, {
        ...options,
        own: indexOf(operatorPlaces),
      });
    },
    reverse,
  };
}
