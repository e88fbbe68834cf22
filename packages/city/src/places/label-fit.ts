import type { Label } from './labels';
import type { Readings } from './vocabulary';

export interface TypedWord {
  text: string;
  isNumber: boolean;
  /** Only announces a house number, as in "Nr. 5". */
  isNumberSign: boolean;
  /** May go on a house number, as in "41 с2" or "12 bis". */
  isHousePart: boolean;
  alone: Readings;
  /** Read together with the next word: "Einstein Str." for Einsteinstraße. */
  withNext?: Readings;
}

export interface Fit {
  /** Zero for the main name, typed in full and in order. */
  cost: number;
  /** Whether every word of the name was typed. */
  isWhole: boolean;
  /** The typed numbers that the name doesn't account for. */
  numberWords: string[];
}

export const STRAY_WORD_COST = 2.6;
/** A name that is typed exactly and in full may come with words of any language around it. */
const MOST_STRAYS_BESIDE_NAME = 3;
const COST = {
  kindWord: 0.2,
  areaWord: 0.5,
  outOfOrder: 0.15,
  /** "Calle 15 20" is not number 15 of Calle 20. */
  numberInsideName: 1,
  untypedWords: 0.7,
};

const NO_SPAN = { cost: Infinity, mask: 0, isJoined: false };

function cheapest(terms: readonly number[], readings: Readings): number {
  let best = Infinity;
  for (const term of terms) best = Math.min(best, readings.costOf(term));
  return best;
}

/** How well the typed words describe one name of an entry, or undefined if they don't. */
export function fitLabel(label: Label, typed: readonly TypedWord[]): Fit | undefined {
  const { entry, spans } = label;
  const numberWords: string[] = [];
  const fewStrays = typed.length / 3 + 0.4;
  const mostStrays = Math.max(fewStrays, Math.min(MOST_STRAYS_BESIDE_NAME, typed.length - label.wordCount));
  let { cost } = label;
  let used = 0;
  let namedByKind = false;
  let numberAfterName = false;
  let strays = 0;

  for (let i = 0; i < typed.length; i++) {
    const { text, isNumber, isNumberSign, isHousePart, alone, withNext } = typed[i];
    let best = NO_SPAN;
    for (const { term, mask, lastWordStart } of spans) {
      if (mask & used) continue;
      const order = mask < used ? COST.outOfOrder : 0;
      const single = text.length > lastWordStart ? alone.costOf(term) + order : Infinity;
      if (single < best.cost) best = { cost: single, mask, isJoined: false };
      // Joining accounts for two typed words, so it wins against a like reading of one.
      const joined = withNext && lastWordStart === 0 ? withNext.costOf(term) + order - 0.3 : Infinity;
      if (joined < best.cost) best = { cost: joined, mask, isJoined: true };
    }
    const asKind = text.length > 2 ? cheapest(label.kindTerms, alone) * 1.5 + COST.kindWord : Infinity;
    const inArea = cheapest(label.areaTerms, alone);
    // A house number is not the start of a postcode.
    const asArea = isNumber && text.length < 5 && inArea > 0 ? Infinity : inArea + COST.areaWord;

    if (best.cost < Infinity && best.cost <= Math.min(asKind + 0.3, asArea + 0.7)) {
      cost += best.cost + (best.isJoined ? 0.35 : 0) + (numberAfterName ? COST.numberInsideName : 0);
      used |= best.mask;
      numberAfterName = false;
      if (best.isJoined) i++;
    } else if (
      entry.houses &&
      (isNumber || (isHousePart && numberWords.length > 0)) &&
      (text.length < 4 || asArea === Infinity)
    ) {
      numberWords.push(text);
      numberAfterName = used !== 0;
    } else if (asKind < Infinity && asKind <= asArea) {
      cost += asKind;
      namedByKind = true;
    } else if (asArea < Infinity) {
      cost += asArea;
    } else if (!isNumberSign) {
      cost += STRAY_WORD_COST;
      if (++strays > mostStrays) return undefined;
    }
  }

  if (used === 0)
    return namedByKind && strays <= fewStrays ? { cost: cost + 0.1, isWhole: false, numberWords } : undefined;
  let covered = 0;
  for (let bits = used; bits; bits >>= 1) covered += bits & 1;
  const isWhole = covered === label.wordCount;
  const isBeyondDoubt =
    isWhole &&
    cost - strays * STRAY_WORD_COST < COST.kindWord &&
    entry.name.length >= 8 &&
    entry.kind !== 'district';
  if (strays > fewStrays && !isBeyondDoubt) return undefined;
  const startsElsewhere = used & 1 ? 0 : COST.outOfOrder;
  const untyped = COST.untypedWords * (1 - covered / label.wordCount) + startsElsewhere;
  // "Hotel" describes the Hotel am Ring no worse than a hotel with any other name.
  const isKind = typed.length === 1 && entry.kindWords.includes(typed[0].text);
  return {
    cost: cost + (isKind ? Math.min(untyped, COST.kindWord) : untyped),
    isWhole,
    numberWords,
  };
}
