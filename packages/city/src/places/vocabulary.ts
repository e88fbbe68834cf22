import SearchableMap from 'minisearch/SearchableMap';
import type { Entry } from './directory';
import { isNumber, longFormsOf } from './words';

/** Words of a name that may be typed as one: "Rats-Apotheke" as "ratsapotheke". */
export interface Span {
  text: string;
  /** A bit for each of the name's words that it covers. */
  mask: number;
  /** Typing no more than this is typing a shorter span. */
  lastWordStart: number;
}

/** One name of an entry. */
export interface Label {
  entry: Entry;
  isMainName: boolean;
  wordCount: number;
  spans: Span[];
}

/** The known words that a typed word may stand for, each with the cost of reading it so. */
export type Readings = Map<string, number>;

const MOST_WORDS = 30;
const COST = { longForm: 0.1, lastPrefix: 0.3, prefix: 0.5, typo: 1.1, typoInPrefix: 1.5, twoTypos: 2 };

function spansOf(words: readonly string[]): Span[] {
  const spans: Span[] = [];
  for (let first = 0; first < words.length; first++) {
    let span: Span = { text: '', mask: 0, lastWordStart: 0 };
    for (let last = first; last < Math.min(words.length, first + 3); last++) {
      span = {
        text: span.text + words[last],
        mask: span.mask | (1 << last),
        lastWordStart: span.text.length,
      };
      spans.push(span);
    }
  }
  return spans;
}

/** The word with two neighbouring letters swapped, in every way. */
function swapsOf(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, i) => word.slice(0, i) + word[i + 1] + word[i] + word.slice(i + 2),
  );
}

function listIn(lists: Map<string, Label[]>, term: string): Label[] {
  const labels = lists.get(term) ?? [];
  if (labels.length === 0) lists.set(term, labels);
  return labels;
}

export class Vocabulary {
  private readonly labelsByTerm = new Map<string, Label[]>();
  private readonly words = new SearchableMap<true>();
  /** Kept apart, as there are many: every street in Milan starts with "via". */
  private readonly joinedWords = new SearchableMap<true>();

  constructor(entries: readonly Entry[]) {
    const single = new Set<string>();
    for (const entry of entries) {
      entry.names.forEach((allWords, index) => {
        const words = allWords.slice(0, MOST_WORDS);
        const label = { entry, isMainName: index === 0, wordCount: words.length, spans: spansOf(words) };
        for (const { text } of label.spans) listIn(this.labelsByTerm, text).push(label);
        if (label.isMainName) for (const word of entry.kindWords) listIn(this.labelsByTerm, word).push(label);
      });
      for (const word of [...entry.names.flat(), ...entry.kindWords, ...entry.areaWords]) single.add(word);
    }
    for (const word of single) this.words.set(word, true);
    for (const term of this.labelsByTerm.keys()) if (!single.has(term)) this.joinedWords.set(term, true);
  }

  labelsOf(term: string): readonly Label[] {
    return this.labelsByTerm.get(term) ?? [];
  }

  /** The last word may be unfinished. So may any other but a number, as in "Str." or "Av.". */
  read(word: string, { isLast, typos }: { isLast: boolean; typos: boolean }): Readings {
    const readings: Readings = new Map([[word, 0]]);
    const offer = (term: string, cost: number): void => {
      if (cost < (readings.get(term) ?? Infinity)) readings.set(term, cost);
    };

    for (const term of longFormsOf(word)) offer(term, COST.longForm);
    if (isLast || !/^\d+$/.test(word)) {
      const joined =
        typos && !this.words.has(word) && word.length > 2 ? this.joinedWords.atPrefix(word).keys() : [];
      for (const term of [...this.words.atPrefix(word).keys(), ...joined])
        offer(term, (isLast ? COST.lastPrefix : COST.prefix) + 0.2 * (1 - word.length / term.length));
    }
    if (!typos || word.length < 2 || (isNumber(word) && word.length < 6)) return readings;

    const near = [
      ...this.words.fuzzyGet(word, word.length >= 6 ? 2 : 1),
      ...this.joinedWords.fuzzyGet(word, 1),
    ];
    for (const [term, [, edits]] of near) offer(term, edits === 1 ? COST.typo : COST.twoTypos);
    for (const swap of swapsOf(word)) offer(swap, COST.typo);
    if (word.length >= 5) {
      // A typo in a word that is not finished: some known word starts with nearly these letters.
      for (const term of this.words.atPrefix(word.slice(0, 2)).keys())
        if (startsNearly(term, word)) offer(term, COST.typoInPrefix);
    }
    return readings;
  }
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
