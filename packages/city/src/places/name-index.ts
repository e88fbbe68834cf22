import type { LatLng } from '@ride/contract';
import type { Entry } from './directory';
import { fitLabel, STRAY_WORD_COST, type Fit, type TypedWord } from './label-fit';
import { labelsOf, type Label } from './labels';
import type { Readings, ReadOptions, Vocabulary } from './vocabulary';
import { isNumber, NUMBER_SIGNS } from './words';

/**
 * The work left to one way of reading a query, in steps of about a microsecond. It is counted
 * and not timed, so that a query has the same answer on a busy server.
 */
export class Budget {
  /** What has been worked out for the query already, and costs nothing more. */
  readonly readings = new Map<string, Readings>();
  private left = 1200;

  get isSpent(): boolean {
    return this.left <= 0;
  }

  spend(steps: number): void {
    this.left -= steps;
  }
}

export interface FitOptions {
  budget: Budget;
  /** What fame and distance add to an entry's cost. It decides among more names than can be tried. */
  standing: (place: LatLng & { fame: number }) => number;
  /** False for words that more text follows. */
  mayBeUnfinished?: boolean;
  streetsOnly?: boolean;
}

const COMMON_WORD_NAMES = 600;
/** A word that so many names have does not say which street is meant. */
const NAMES_NO_STREET = 2000;
const FEW_WORDS = 3;
/** Names tried, times words typed. */
const MOST_COMPARISONS = 1500;
const STEPS = { word: 50, term: 0.05, comparison: 0.25, posting: 0.02, ranking: 0.15 };

const mostTried = (wordCount: number): number => Math.ceil(MOST_COMPARISONS / (wordCount + 2));

/** Finds the entries whose names some typed words describe. */
export class NameIndex {
  private readonly vocabulary: Vocabulary;
  private readonly labels: Label[];
  /** The labels that have each term, one term's after another's. */
  private readonly postings: Int32Array;
  private readonly firstPosting: Int32Array;
  /** For each label, side by side in memory: latitude, longitude, fame and what its length may cost. */
  private readonly places: Float32Array;
  private readonly isStreet: Uint8Array;
  /** For each label, how much less the typed words cost for it than strays would. Every search overwrites these. */
  private readonly saved: Float32Array;
  private readonly savedByWord: Float32Array;

  constructor(entries: readonly Entry[]) {
    ({ vocabulary: this.vocabulary, labels: this.labels } = labelsOf(entries));
    const lists = this.vocabulary.terms.map((): number[] => []);
    this.labels.forEach(({ spans, kindTerms, cost }, id) => {
      for (const { term } of spans) lists[term].push(id);
      if (cost === 0) for (const term of kindTerms) lists[term].push(id);
    });
    this.places = Float32Array.from(
      this.labels.flatMap(({ entry, cost, wordCount }) => [
        entry.lat,
        entry.lng,
        entry.fame,
        cost + 0.1 * wordCount,
      ]),
    );
    this.isStreet = Uint8Array.from(this.labels, ({ entry }) => Number(entry.kind === 'street'));
    this.saved = new Float32Array(this.labels.length);
    this.savedByWord = new Float32Array(this.labels.length);
    this.postings = Int32Array.from(lists.flat());
    this.firstPosting = new Int32Array(lists.length + 1);
    lists.forEach(({ length }, term) => (this.firstPosting[term + 1] = this.firstPosting[term] + length));
  }

  fits(words: readonly string[], options: FitOptions): Map<Entry, Fit> {
    const fits = new Map<Entry, Fit>();
    const typed = this.read(words, options);
    const candidates = this.likeliest(this.candidates(typed, options), words.length, options);
    options.budget.spend(STEPS.comparison * words.length * candidates.length);
    for (const label of candidates) {
      const fit = fitLabel(label, typed);
      if (fit && fit.cost < (fits.get(label.entry)?.cost ?? Infinity)) fits.set(label.entry, fit);
    }
    return fits;
  }

  private read(words: readonly string[], { budget, mayBeUnfinished = true }: FitOptions): TypedWord[] {
    const { vocabulary } = this;
    const read = (word: string, how: ReadOptions): Readings => {
      const key = [word, how.isLast, how.typos, how.digitsInName].join();
      const known = budget.readings.get(key);
      if (known) return known;
      if (how.typos) budget.spend(STEPS.word);
      const readings = vocabulary.read(word, how);
      budget.readings.set(key, readings);
      return readings;
    };
    const last = mayBeUnfinished ? words.length - 1 : -1;
    const values = words.map((word) => vocabulary.numerals.valueOf(word));
    return words.map((text, i) => {
      const next = words.at(i + 1);
      // Digits at the end are a house's, and so are those in "4 Fourth Avenue".
      const digitsInName = i !== last && values.indexOf(values[i]) === values.lastIndexOf(values[i]);
      return {
        text,
        isNumber: isNumber(text),
        isNumberSign: NUMBER_SIGNS.has(text),
        isHousePart: /^(\D\d{1,2}|bis|ter)$/.test(text),
        alone: read(text, { isLast: i === last, typos: true, digitsInName }),
        // Two numbers in a row stay two numbers.
        withNext:
          next !== undefined && !/\d \d/.test(`${text} ${next}`)
            ? read(text + next, { isLast: i + 1 === last, typos: false, digitsInName })
            : undefined,
      };
    });
  }

  /** The names that have some of the typed words. Words as common as "via" bring in none, unless nothing rarer was typed. */
  private candidates(typed: readonly TypedWord[], { budget, streetsOnly }: FitOptions): number[] {
    const { postings, firstPosting } = this;
    const byWord = typed.map((word) => {
      const readings = word.withNext ? [word.alone, word.withNext] : [word.alone];
      const terms = readings.map((each) => each.terms());
      let count = 0;
      for (const some of terms) for (const term of some) count += firstPosting[term + 1] - firstPosting[term];
      budget.spend(STEPS.term * (terms[0].length + 100));
      return { word, readings, terms, count };
    });
    // Unless only a street's name was typed, a number may be a house's and in no name.
    const rarest = Math.min(
      ...byWord
        .filter(({ word, count }) => count > 0 && (streetsOnly || !word.isNumber))
        .map(({ count }) => count),
    );
    if (streetsOnly && rarest > NAMES_NO_STREET) return [];

    const found: number[] = [];
    const { saved, savedByWord, isStreet } = this;
    saved.fill(0);
    for (const { readings, terms, count } of byWord.sort((a, b) => a.count - b.count)) {
      const bringsNames = count <= Math.max(rarest, COMMON_WORD_NAMES);
      // Among several rarer words, a common one hardly tells names apart.
      if (!bringsNames && (found.length <= mostTried(typed.length) || typed.length > FEW_WORDS)) break;
      if (budget.isSpent && count > COMMON_WORD_NAMES && found.length > 0) break;
      budget.spend(STEPS.posting * count);
      savedByWord.fill(0);
      for (const [i, reading] of readings.entries()) {
        for (const term of terms[i]) {
          const saving = STRAY_WORD_COST - reading.costOf(term);
          for (let at = firstPosting[term]; at < firstPosting[term + 1]; at++) {
            const id = postings[at];
            if (saving <= savedByWord[id]) continue;
            if (saved[id] === 0) {
              if (!bringsNames || (streetsOnly && !isStreet[id])) continue;
              found.push(id);
            }
            saved[id] += saving - savedByWord[id];
            savedByWord[id] = saving;
          }
        }
      }
    }
    return found;
  }

  /** As many of the candidates as there is time to try: those with most of the words, then by standing. */
  private likeliest(ids: number[], wordCount: number, { standing, budget }: FitOptions): Label[] {
    const { labels, saved, places } = this;
    const most = mostTried(wordCount);
    if (ids.length <= most) return ids.map((id) => labels[id]);
    budget.spend(STEPS.ranking * ids.length);
    // Sorted into bins, since the order within one hardly matters and there may be thousands.
    const bins: number[][] = [];
    const place = { lat: 0, lng: 0, fame: 0 };
    for (const id of ids) {
      place.lat = places[4 * id];
      place.lng = places[4 * id + 1];
      place.fame = places[4 * id + 2];
      const rank = standing(place) + places[4 * id + 3] + STRAY_WORD_COST * wordCount - saved[id];
      (bins[Math.max(0, Math.round(20 * (rank + 1)))] ??= []).push(id);
    }
    const kept: Label[] = [];
    for (const bin of bins) for (const id of bin ?? []) if (kept.push(labels[id]) === most) return kept;
    return kept;
  }
}
