import type { Label, Readings } from './vocabulary';
import { isNumber, NUMBER_SIGNS } from './words';

export interface TypedWord {
  text: string;
  alone: Readings;
  /** Read together with the next word: "Einstein Str." for Einsteinstraße. */
  withNext?: Readings;
}

export interface Fit {
  /** Zero for the main name, typed in full and in order. */
  cost: number;
  /** The typed numbers that the name doesn't account for. */
  numberWords: string[];
}

const COST = {
  kindWord: 0.2,
  areaWord: 0.5,
  strayWord: 2.6,
  outOfOrder: 0.15,
  untypedWords: 0.7,
  otherName: 0.15,
};

function cheapest(words: readonly string[], readings: Readings, typed: string): number {
  let best = Infinity;
  for (const word of words) {
    // A house number is not the start of a postcode.
    if (typed !== word && isNumber(word) && typed.length < 4) continue;
    best = Math.min(best, readings.get(word) ?? Infinity);
  }
  return best;
}

/** How well the typed words describe one name of an entry, or undefined if they don't. */
export function fitLabel(label: Label, typed: readonly TypedWord[]): Fit | undefined {
  const { entry, spans } = label;
  const numberWords: string[] = [];
  let cost = label.isMainName ? 0 : COST.otherName;
  let used = 0;
  let namedByKind = false;
  let strays = 0;

  for (let i = 0; i < typed.length; i++) {
    const { text, alone, withNext } = typed[i];
    let best = { cost: Infinity, mask: 0, joined: false };
    for (const { text: term, mask, lastWordStart } of spans) {
      if (mask & used) continue;
      const order = mask < used ? COST.outOfOrder : 0;
      const single = text.length > lastWordStart ? (alone.get(term) ?? Infinity) + order : Infinity;
      if (single < best.cost) best = { cost: single, mask, joined: false };
      const joined = lastWordStart === 0 ? (withNext?.get(term) ?? Infinity) + order : Infinity;
      // Joining accounts for two typed words, so it wins against a like reading of one.
      if (joined - 0.3 < best.cost) best = { cost: joined - 0.3, mask, joined: true };
    }
    const asKind = text.length > 2 ? cheapest(entry.kindWords, alone, text) * 1.5 + COST.kindWord : Infinity;
    const asArea = cheapest(entry.areaWords, alone, text) + COST.areaWord;

    if (best.cost < Infinity && best.cost <= Math.min(asKind + 0.3, asArea + 0.7)) {
      cost += best.cost + (best.joined ? 0.35 : 0);
      used |= best.mask;
      if (best.joined) i++;
    } else if (entry.houses && isNumber(text) && (text.length < 4 || asArea === Infinity)) {
      numberWords.push(text);
    } else if (asKind < Infinity && asKind <= asArea) {
      cost += asKind;
      namedByKind = true;
    } else if (asArea < Infinity) {
      cost += asArea;
    } else if (!NUMBER_SIGNS.has(text)) {
      cost += COST.strayWord;
      if (++strays > typed.length / 3 + 0.4) return undefined;
    }
  }

  if (used === 0) return namedByKind ? { cost: cost + 0.1, numberWords } : undefined;
  let covered = 0;
  for (let bits = used; bits; bits >>= 1) covered += bits & 1;
  const startsElsewhere = used & 1 ? 0 : COST.outOfOrder;
  const untyped = COST.untypedWords * (1 - covered / label.wordCount) + startsElsewhere;
  // "Hotel" describes the Hotel am Ring no worse than a hotel with any other name.
  const isKind = typed.length === 1 && entry.kindWords.includes(typed[0].text);
  return { cost: cost + (isKind ? Math.min(untyped, COST.kindWord) : untyped), numberWords };
}
