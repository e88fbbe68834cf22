import type { OperatorPlace } from '@ride/contract';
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
      return (search ??= new PlaceSearch(directory)).search(pasted.text, {
        ...options,
        own: indexOf(operatorPlaces),
      });
    },
    reverse,
  };
}
