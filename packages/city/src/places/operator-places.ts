import { metresBetween, type OperatorPlace } from '@ride/contract';
import type { Entry } from './directory';
import { NameIndex } from './name-index';
import { namesOf } from './sites';
import { keyOf, wordsOf } from './words';

/** An airport's middle may be this far from its terminal. */
const REPLACES_WITHIN_M = { airport: 4000, other: 500 };

/** The operator's own places. One with a name of a place on the map nearby takes that place's part. */
export class OperatorPlaces {
  readonly entries: Entry[];
  readonly replaced = new Set<Entry>();
  readonly names: NameIndex;

  constructor(
    places: readonly OperatorPlace[],
    mapEntries: readonly Entry[],
    addressAt: (place: OperatorPlace) => string,
  ) {
    const keys = new Set(places.flatMap(({ name, otherNames }) => [name, ...otherNames].map(keyOf)));
    const isNamed = ({ names }: Entry, among: Set<string>): boolean =>
      names.some((words) => among.has(words.join('')));
    const namesakes = mapEntries.filter(
      (entry) => entry.kind !== 'street' && entry.kind !== 'district' && isNamed(entry, keys),
    );

    this.entries = places.map((place) => {
      const { name, otherNames, lat, lng } = place;
      const ownKeys = new Set([name, ...otherNames].map(keyOf));
      const twins = namesakes
        .filter((entry) => isNamed(entry, ownKeys))
        .filter(
          (entry) =>
            metresBetween(entry, place) < REPLACES_WITHIN_M[entry.kind === 'airport' ? 'airport' : 'other'],
        )
        .sort((a, b) => b.fame - a.fame);
      for (const twin of twins) this.replaced.add(twin);
      const twin = twins.at(0);
      const address = addressAt(place);
      return {
        name,
        kind: twin?.kind ?? 'place',
        address,
        lat,
        lng,
        fame: 1,
        names: [
          ...namesOf(
            name,
            otherNames.map((other) => ({ name: other })),
          ),
          ...(twin?.names ?? []),
        ],
        kindWords: twin?.kindWords ?? [],
        areaWords: [...wordsOf(address), ...(twin?.areaWords ?? [])],
      };
    });
    this.names = new NameIndex(this.entries);
  }
}
