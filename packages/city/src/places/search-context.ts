import type { LatLng } from '@ride/contract';
import type { Entry } from './directory';
import type { Junctions } from './junctions';
import type { Budget, NameIndex } from './name-index';

/** What every way of reading a query works with. */
export interface SearchContext {
  names: NameIndex;
  budget: Budget;
  junctions: Junctions;
  numberFirst: boolean;
  /** What it costs that a house is an estimate and not on the map. */
  estimateCost: number;
  /** The map's places that the operator's own replace. */
  hidden?: ReadonlySet<Entry>;
  /** What fame and distance from the rider add to a cost, for a place or a point on it. */
  standing: (place: LatLng & { fame: number }, point?: LatLng) => number;
}

/** The streets that some words name, with nothing left over, and how well. */
export function streetsNamed(
  { names, standing, budget }: SearchContext,
  words: readonly string[],
  mayBeUnfinished: boolean,
): Map<Entry, number> {
  const streets = new Map<Entry, number>();
  for (const [street, { cost, numberWords }] of names.fits(words, {
    standing,
    budget,
    mayBeUnfinished,
    streetsOnly: true,
  }))
    if (numberWords.length === 0) streets.set(street, cost);
  return streets;
}
