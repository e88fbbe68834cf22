import { metresBetween, type FoundPlace, type LatLng } from '@ride/contract';
import { findCrossings } from './crossings';
import type { Directory, Entry } from './directory';
import { phrasingsOf, type Phrasing } from './extra-words';
import { foundHouse, type Match } from './found-place';
import { findGridAddresses, isNumberedStreet, parseGridAddress } from './grid-addresses';
import { Junctions } from './junctions';
import { Budget, NameIndex } from './name-index';
import { findNamed } from './named-places';
import type { OperatorPlaces } from './operator-places';
import { groupBy } from './point-index';
import type { SearchContext } from './search-context';
import { fold, keyOf, typedWords } from './words';

const MOST_CHARACTERS = 200;
const DEFAULT_LIMIT = 8;
/** Far-fetched readings are shown only while there is nothing much better. */
const MOST_EXTRA_COST = 1.45;
/** The operator's places come first unless the map has a clearly better fit. */
const OPERATOR_EXTRA_COST = 0.9;
const SAME_PLACE_M = 150;

interface Options {
  near?: LatLng;
  limit?: number;
  own?: OperatorPlaces;
}

/** Searches by text: names, addresses and crossings. */
export class PlaceSearch {
  private readonly names: NameIndex;
  private readonly junctions: Junctions;
  private readonly streetsByKey: Map<string, Entry[]>;

  constructor(private readonly directory: Directory) {
    const nameKey = ({ names }: Entry): string => names[0]?.join('') ?? '';
    const streets = directory.entries.filter(({ houses }) => houses?.length);
    this.streetsByKey = new Map(groupBy(streets, nameKey).map((same) => [nameKey(same[0]), same]));
    this.names = new NameIndex(directory.entries);
    this.junctions = new Junctions(directory.entries);
  }

  search(query: string, { near, limit = DEFAULT_LIMIT, own }: Options = {}): FoundPlace[] {
    const context = this.contextFor(near, own);
    const folded = fold(query.slice(0, MOST_CHARACTERS))
      .slice(0, MOST_CHARACTERS)
      .replace(/\s+/g, ' ')
      .trim();
    const phrasings = phrasingsOf(folded);
    const operators = own
      ? overPhrasings(phrasings, (text) =>
          findNamed({ ...context, names: own.names, budget: new Budget() }, text),
        )
      : [];
    const grid = phrasings.map(({ text }) => parseGridAddress(text)).findLast(Boolean);
    const onGrid = grid ? findGridAddresses(context, grid) : [];
    // Read as plain words, a grid address's numbers would name other streets.
    const isGridOnly = grid !== undefined && (onGrid.length > 0 || isNumberedStreet(grid));
    const crossingContext = { ...context, budget: new Budget() };
    const byName = (text: string): Match[] => {
      const named = findNamed(context, text);
      return isGridOnly
        ? named.filter(({ place }) => place.kind !== 'address' && place.kind !== 'street')
        : [...named, ...findCrossings(crossingContext, text, named)];
    };
    const onMap = [
      ...onGrid,
      ...overPhrasings(phrasings, (text) => [...this.exactAddresses(context, text), ...byName(text)]),
    ];

    const leastCost = [...operators, ...onMap].reduce((least, { cost }) => Math.min(least, cost), Infinity);
    const best = (matches: Match[], extraCost: number): Match[] =>
      matches.filter(({ cost }) => cost <= leastCost + extraCost).sort((a, b) => a.rank - b.rank);
    return distinct(
      [...best(operators, OPERATOR_EXTRA_COST), ...best([...onMap, ...operators], MOST_EXTRA_COST)],
      limit,
    );
  }

  private contextFor(near: LatLng | undefined, own: OperatorPlaces | undefined): SearchContext {
    const from = near ?? this.directory.centre;
    const pull = near ? 0.3 : 0.1;
    return {
      names: this.names,
      junctions: this.junctions,
      numberFirst: this.directory.numberFirst,
      // Only a rider's own position is reason enough to prefer an estimate to a namesake street's real house.
      estimateCost: near ? 0.35 : 0.65,
      budget: new Budget(),
      hidden: own?.replaced,
      standing: (entry, point = entry) =>
        pull * Math.log1p(Math.min(metresBetween(point, from), 30_000) / 1000) - 0.7 * entry.fame,
    };
  }

  /** A street's whole name beside a whole house number, however odd: "16-78, Carrera 16". */
  private exactAddresses({ standing, numberFirst }: SearchContext, text: string): Match[] {
    const words = typedWords(text);
    return words.slice(1).flatMap((_, i) => {
      const [head, tail] = [words.slice(0, i + 1), words.slice(i + 1)];
      return [
        [head, tail],
        [tail, head],
      ].flatMap(([street, number]) =>
        (this.streetsByKey.get(street.join('')) ?? []).flatMap((entry) =>
          (entry.houses ?? [])
            .filter(({ key }) => key === number.join(' '))
            .map((house) => ({
              place: foundHouse(entry, house, numberFirst),
              cost: 0,
              rank: standing(entry, house),
            })),
        ),
      );
    });
  }
}

/** Goes on to a shorter phrasing unless a longer one has clearly found something better. */
function overPhrasings(phrasings: readonly Phrasing[], find: (text: string) => Match[]): Match[] {
  const matches: Match[] = [];
  for (const { text, cost } of phrasings) {
    if (matches.some((match) => match.cost <= cost - 0.2)) break;
    for (const match of find(text))
      matches.push({ place: match.place, cost: match.cost + cost, rank: match.rank + cost });
  }
  return matches;
}

function distinct(matches: readonly Match[], limit: number): FoundPlace[] {
  const places: FoundPlace[] = [];
  for (const { place } of matches) {
    if (places.length >= limit) break;
    const repeats = (other: FoundPlace): boolean =>
      metresBetween(other, place) < SAME_PLACE_M && keyOf(other.name) === keyOf(place.name);
    if (!places.some(repeats)) places.push(place);
  }
  return places;
}
