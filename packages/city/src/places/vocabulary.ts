import { distance } from 'fastest-levenshtein';
import { Numerals } from './numerals';
import { isNumber, longFormsOf } from './words';

/** A term is a word, words of a name typed as one, or a name's initials, which count only when exact. */
export const TERM = { initials: 0, joined: 1, word: 2 } as const;
export type TermKind = (typeof TERM)[keyof typeof TERM];

export interface ReadOptions {
  /** The last word may be unfinished. So may any other but a number, as in "Str." or "Av.". */
  isLast: boolean;
  typos: boolean;
  /** Whether plain digits may be a number that a name spells out, and not a house's. */
  digitsInName: boolean;
}

const COST = {
  longForm: 0.1,
  lastPrefix: 0.3,
  prefix: 0.5,
  digitsForWord: 0.8,
  typo: 1.1,
  typoInPrefix: 1.5,
  twoTypos: 2,
};
const LONGEST_TYPO_WORD = 40;

/** The terms that a typed word may stand for, each with the cost of reading it so. */
export class Readings {
  /** Terms are numbered in order, so those that the word starts are a run, however many they are. */
  run = { from: 0, to: 0, cost: 0, leastKind: TERM.word as TermKind };
  private readonly listed = new Map<number, number>();
  private readonly maybeListed: number[] = Array<number>(32).fill(0);

  constructor(
    readonly word: string,
    private readonly vocabulary: Vocabulary,
  ) {}

  costOf(term: number): number {
    const { run, vocabulary } = this;
    // Nearly every term asked about is not listed, and one bit says so sooner than the map.
    const listed =
      this.maybeListed[(term >> 5) & 31] & (1 << term) ? (this.listed.get(term) ?? Infinity) : Infinity;
    if (term < run.from || term >= run.to || vocabulary.kinds[term] < run.leastKind) return listed;
    return Math.min(listed, run.cost + 0.2 * (1 - this.word.length / vocabulary.terms[term].length));
  }

  terms(): number[] {
    const { from, to, leastKind } = this.run;
    const terms = [...this.listed.keys()];
    for (let term = from; term < to; term++) if (this.vocabulary.kinds[term] >= leastKind) terms.push(term);
    return terms;
  }

  offer(term: number | undefined, cost: number): void {
    if (term === undefined || cost >= (this.listed.get(term) ?? Infinity)) return;
    this.listed.set(term, cost);
    this.maybeListed[(term >> 5) & 31] |= 1 << term;
  }
}

/** A bit for each letter in a word. One edit sets or clears at most one each way. */
function lettersOf(word: string): number {
  let bits = 0;
  for (let i = 0; i < word.length; i++) bits |= 1 << (word.charCodeAt(i) % 31);
  return bits;
}

/** For `most` of 1 or 2. */
function hasAtMostBits(bits: number, most: number): boolean {
  const rest = bits & (bits - 1);
  return (most === 1 ? rest : rest & (rest - 1)) === 0;
}

/** The word with two neighbouring letters swapped, in every way. */
function swapsOf(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, i) => word.slice(0, i) + word[i + 1] + word[i] + word.slice(i + 2),
  );
}

function startsNearly(term: string, typed: string): boolean {
  let at = 0;
  while (at < typed.length && term[at] === typed[at]) at++;
  const rest = typed.slice(at + 1);
  return (
    term.startsWith(rest, at + 1) ||
    term.startsWith(rest, at) ||
    term.startsWith(typed.slice(at), at + 1) ||
    term.startsWith(rest.slice(0, 1) + typed[at] + rest.slice(1), at)
  );
}

let numerals: Numerals | undefined;

/** Every term of a city, numbered in alphabetical order. */
export class Vocabulary {
  readonly terms: string[];
  readonly kinds: Uint8Array;
  readonly numerals = (numerals ??= new Numerals());
  private readonly letters: Int32Array;
  /** The terms of one kind and length, as pairs of id and letters, side by side in memory. */
  private readonly byLength: Record<'word' | 'joined', Int32Array[]>;

  constructor(kinds: ReadonlyMap<string, TermKind>) {
    this.terms = [...kinds.keys()].sort();
    this.kinds = Uint8Array.from(this.terms, (term) => kinds.get(term) ?? TERM.word);
    this.letters = Int32Array.from(this.terms, lettersOf);
    const byLength = (kind: TermKind): Int32Array[] => {
      const lists: number[][] = [];
      this.terms.forEach(({ length }, id) => {
        if (this.kinds[id] === kind) (lists[length] ??= []).push(id, this.letters[id]);
      });
      return lists.map((list) => Int32Array.from(list));
    };
    this.byLength = { word: byLength(TERM.word), joined: byLength(TERM.joined) };
  }

  idOf(term: string): number | undefined {
    const id = this.firstFrom(term);
    return this.terms[id] === term ? id : undefined;
  }

  read(word: string, { isLast, typos, digitsInName }: ReadOptions): Readings {
    const readings = new Readings(word, this);
    const offer = (terms: readonly string[], cost: number): void =>
      terms.forEach((term) => readings.offer(this.idOf(term), cost));
    const isDigits = /^\d+$/.test(word);

    offer([word], 0);
    offer(longFormsOf(word), COST.longForm);
    const number = isDigits && !digitsInName ? undefined : this.numerals.valueOf(word);
    if (number !== undefined) {
      const cost = isDigits ? COST.digitsForWord : COST.longForm;
      offer(this.numerals.inDigits(number), cost);
      if (isNumber(word)) offer(this.numerals.inWords(number), cost);
    }
    if (isLast || !isDigits) {
      const isKnown = this.kinds[this.idOf(word) ?? -1] === TERM.word;
      const leastKind = typos && !isKnown && word.length > 2 ? TERM.joined : TERM.word;
      readings.run = { ...this.startingWith(word), cost: isLast ? COST.lastPrefix : COST.prefix, leastKind };
    }
    if (typos && word.length >= (isNumber(word) ? 6 : 2) && word.length <= LONGEST_TYPO_WORD)
      this.offerTypos(readings);
    return readings;
  }

  private offerWithin(readings: Readings, byLength: readonly Int32Array[], mostEdits: number): void {
    const { word } = readings;
    const typed = lettersOf(word);
    for (const pairs of byLength
      .slice(word.length - mostEdits, word.length + mostEdits + 1)
      .filter(Boolean)) {
      for (let at = 0; at < pairs.length; at += 2) {
        // Comparing the letters rules out nearly every term, at a fraction of the cost of counting edits.
        const known = pairs[at + 1];
        if (!hasAtMostBits(typed & ~known, mostEdits) || !hasAtMostBits(known & ~typed, mostEdits)) continue;
        const edits = distance(word, this.terms[pairs[at]]);
        if (edits <= mostEdits) readings.offer(pairs[at], edits === 1 ? COST.typo : COST.twoTypos);
      }
    }
  }

  private offerTypos(readings: Readings): void {
    const { word } = readings;
    this.offerWithin(readings, this.byLength.word, word.length >= 6 ? 2 : 1);
    this.offerWithin(readings, this.byLength.joined, 1);
    for (const swap of swapsOf(word)) {
      const id = this.idOf(swap);
      if (this.kinds[id ?? -1] !== TERM.initials) readings.offer(id, COST.typo);
    }
    if (word.length < 5) return;
    // A typo in a word that is not finished: some known word starts with nearly these letters.
    const { from, to } = this.startingWith(word.slice(0, 2));
    const typed = lettersOf(word);
    for (let id = from; id < to; id++)
      if (
        this.kinds[id] === TERM.word &&
        hasAtMostBits(typed & ~this.letters[id], 1) &&
        startsNearly(this.terms[id], word)
      )
        readings.offer(id, COST.typoInPrefix);
  }

  private startingWith(start: string): { from: number; to: number } {
    return { from: this.firstFrom(start), to: this.firstFrom(`${start}\uffff`) };
  }

  private firstFrom(text: string): number {
    let [low, high] = [0, this.terms.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.terms[middle] < text) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
