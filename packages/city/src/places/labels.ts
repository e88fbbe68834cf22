import type { Entry } from './directory';
import { TERM, Vocabulary, type TermKind } from './vocabulary';
import { isNumber, wordsOf } from './words';

/** Words of a name that may be typed as one: "Rats-Apotheke" as "ratsapotheke". */
export interface Span {
  term: number;
  /** A bit for each of the name's words that it covers. */
  mask: number;
  /** Typing no more than this is typing a shorter span. */
  lastWordStart: number;
}

/** One name of an entry, in the vocabulary's terms. */
export interface Label {
  entry: Entry;
  /** What it costs to go by this name: nothing for the main one. */
  cost: number;
  wordCount: number;
  spans: Span[];
  kindTerms: number[];
  areaTerms: number[];
}

const MOST_WORDS = 30;
const COST = { otherName: 0.15, initials: 0.5 };
const LEFT_OUT_OF_INITIALS = new Set(
  wordsOf(
    'of the and for at in und für der die das am im von de del la las los el y e di della delle dei degli du des le et d l da do dos и им имени',
  ),
);

function spansOf(words: readonly string[]): (Omit<Span, 'term'> & { text: string })[] {
  const spans = [];
  for (let first = 0; first < words.length; first++) {
    let span = { text: '', mask: 0, lastWordStart: 0 };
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

/** UPTC for the Universidad Pedagógica y Tecnológica de Colombia, also where its name goes on after a dash. */
function initialsOf({ name, kind, names }: Entry): string[] {
  if (kind === 'street' || kind === 'bus_stop') return [];
  const initials = [...names.slice(0, 3), wordsOf(name.split(/ [-–] |[,(]/)[0])].map((words) =>
    words.filter((word) => !LEFT_OUT_OF_INITIALS.has(word) && !isNumber(word)).map(([letter]) => letter),
  );
  initials.push(name.match(/(?<!\S)\p{Lu}/gu)?.flatMap(wordsOf) ?? []);
  return [...new Set(initials.filter(({ length }) => length >= 3).map((letters) => letters.join('')))];
}

export function labelsOf(entries: readonly Entry[]): { vocabulary: Vocabulary; labels: Label[] } {
  const kinds = new Map<string, TermKind>();
  const note = (term: string, kind: TermKind): void => {
    if (kind >= (kinds.get(term) ?? kind)) kinds.set(term, kind);
  };
  const namesByEntry = entries.map((entry) => {
    const names = entry.names.map((allWords, index) => {
      const words = allWords.slice(0, MOST_WORDS);
      const spans = spansOf(words);
      for (const { text, lastWordStart } of spans) note(text, lastWordStart ? TERM.joined : TERM.word);
      return { spans, wordCount: words.length, cost: index === 0 ? 0 : COST.otherName };
    });
    for (const initials of initialsOf(entry)) {
      note(initials, TERM.initials);
      names.push({ spans: spansOf([initials]), wordCount: 1, cost: COST.initials });
    }
    for (const word of [...entry.kindWords, ...entry.areaWords]) note(word, TERM.word);
    return names;
  });

  const vocabulary = new Vocabulary(kinds);
  const ids = new Map(vocabulary.terms.map((term, id) => [term, id]));
  const idOf = (term: string): number => ids.get(term) ?? -1;
  const labels = entries.flatMap((entry, index) => {
    const [kindTerms, areaTerms] = [entry.kindWords.map(idOf), entry.areaWords.map(idOf)];
    return namesByEntry[index].map(({ spans, wordCount, cost }) => ({
      entry,
      cost,
      wordCount,
      spans: spans.map(({ text, mask, lastWordStart }) => ({ term: idOf(text), mask, lastWordStart })),
      kindTerms,
      areaTerms,
    }));
  });
  return { vocabulary, labels };
}
