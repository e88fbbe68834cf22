import { metresBetween, type FoundPlace, type LatLng } from '@ride/contract';
import type { Directory, Entry, House } from './directory';
import { foundEntry, foundHouse } from './found-place';
import { housesNumbered } from './house-numbers';
import { fitLabel, type Fit, type TypedWord } from './label-fit';
import { groupBy } from './point-index';
import { Vocabulary, type Label } from './vocabulary';
import { isNumber, keyOf, wordsOf } from './words';

const MOST_CHARACTERS = 200;
const MOST_WORDS = 14;
const COMMON_WORD_NAMES = 600;
const DEFAULT_LIMIT = 8;
/** Entries whose house numbers are looked through. */
const SHORTLIST = 150;
const UNKNOWN_NUMBER_COST = 1;
/** Far-fetched readings are shown only while there is nothing much better. */
const MOST_EXTRA_COST = 1.45;
const SAME_PLACE_M = 150;

interface Ranked {
  place: FoundPlace;
  cost: number;
  rank: number;
}

export class PlaceSearch {
  private readonly vocabulary: Vocabulary;

  private readonly streetsByKey: Map<string, Entry[]>;

  constructor(private readonly directory: Directory) {
    const nameKey = ({ names }: Entry): string => names[0]?.join('') ?? '';
    const streets = directory.entries.filter(({ houses }) => houses?.length);
    this.streetsByKey = new Map(groupBy(streets, nameKey).map((same) => [nameKey(same[0]), same]));
    this.vocabulary = new Vocabulary(directory.entries);
  }

  search(
    query: string,
    { near, limit = DEFAULT_LIMIT }: { near?: LatLng; limit?: number } = {},
  ): FoundPlace[] {
    const from = near ?? this.directory.centre;
    const pull = near ? 0.3 : 0.1;
    const standing = (entry: Entry): number =>
      pull * Math.log1p(Math.min(metresBetween(entry, from), 30_000) / 1000) - 0.7 * entry.fame;

    const words = wordsOf(query.slice(0, MOST_CHARACTERS)).slice(0, MOST_WORDS);
    const exact = this.exactAddresses(words).map(({ entry, house }) => ({
      place: foundHouse(entry, house, this.directory.numberFirst),
      cost: 0,
      rank: standing(entry),
    }));
    const ranked = [...this.fits(this.read(words))]
      .map(([entry, fit]) => ({ entry, fit, rank: fit.cost + standing(entry) }))
      .sort((a, b) => a.rank - b.rank)
      .slice(0, SHORTLIST)
      .flatMap(({ entry, fit, rank }) => this.placesFor(entry, fit, rank))
      .concat(exact)
      .sort((a, b) => a.rank - b.rank);

    const mostCost = Math.min(...ranked.map(({ cost }) => cost)) + MOST_EXTRA_COST;
    const places: FoundPlace[] = [];
    for (const { place, cost } of ranked) {
      if (places.length >= limit) break;
      const repeats = (other: FoundPlace): boolean =>
        metresBetween(other, place) < SAME_PLACE_M && keyOf(other.name) === keyOf(place.name);
      if (cost <= mostCost && !places.some(repeats)) places.push(place);
    }
    return places;
  }

  private read(words: readonly string[]): TypedWord[] {
    const last = words.length - 1;
    return words.map((text, i) => ({
      text,
      alone: this.vocabulary.read(text, { isLast: i === last, typos: true }),
      // Two numbers in a row stay two numbers.
      withNext:
        i < last && !/\d \d/.test(`${text} ${words[i + 1]}`)
          ? this.vocabulary.read(text + words[i + 1], { isLast: i + 1 === last, typos: false })
          : undefined,
    }));
  }

  /** Words as common as "via" bring in no names, unless nothing rarer was typed. */
  private candidates(typed: readonly TypedWord[]): Set<Label> {
    const byWord = typed.map(({ text, alone, withNext }) => {
      const lists = [...alone.keys(), ...(withNext?.keys() ?? [])].map((term) =>
        this.vocabulary.labelsOf(term),
      );
      return { text, lists, count: lists.reduce((sum, labels) => sum + labels.length, 0) };
    });
    const rarest = Math.min(
      ...byWord.filter(({ text, count }) => count > 0 && !isNumber(text)).map(({ count }) => count),
    );
    const candidates = new Set<Label>();
    for (const { lists, count } of byWord)
      if (count <= Math.max(rarest, COMMON_WORD_NAMES))
        for (const labels of lists) for (const label of labels) candidates.add(label);
    return candidates;
  }

  /** A street's whole name beside a whole house number, however odd: "16-78, Carrera 16". */
  private exactAddresses(words: readonly string[]): { entry: Entry; house: House }[] {
    return words.slice(1).flatMap((_, i) => {
      const [head, tail] = [words.slice(0, i + 1), words.slice(i + 1)];
      return [
        [head, tail],
        [tail, head],
      ].flatMap(([street, number]) =>
        (this.streetsByKey.get(street.join('')) ?? []).flatMap((entry) =>
          (entry.houses ?? [])
            .filter(({ key }) => key === number.join(' '))
            .map((house) => ({ entry, house })),
        ),
      );
    });
  }

  private fits(typed: readonly TypedWord[]): Map<Entry, Fit> {
    const fits = new Map<Entry, Fit>();
    for (const label of this.candidates(typed)) {
      const fit = fitLabel(label, typed);
      if (fit && fit.cost < (fits.get(label.entry)?.cost ?? Infinity)) fits.set(label.entry, fit);
    }
    return fits;
  }

  /** An entry itself, or the houses on it that were asked for. */
  private placesFor(entry: Entry, { cost, numberWords }: Fit, rank: number): Ranked[] {
    const priced = (place: FoundPlace, extra: number): Ranked => ({
      place,
      cost: cost + extra,
      rank: rank + extra,
    });
    if (numberWords.length === 0) return [priced(foundEntry(entry), 0)];
    const houses = housesNumbered(entry.houses ?? [], numberWords);
    const found = houses.map((match) =>
      priced(foundHouse(entry, match.house, this.directory.numberFirst), match.cost),
    );
    return houses[0]?.cost === 0
      ? found
      : [...found, priced(foundEntry(entry), UNKNOWN_NUMBER_COST * numberWords.length)];
  }
}
