import { MeasuredLine, metresBetween, pointBetween, type LatLng } from '@ride/contract';
import { nearestOf } from '../osm/shapes';
import type { Entry, House } from './directory';
import { ontoStreet } from './street-lines';

const MOST_HOUSES = 4;
const LONGEST_RANGE = 30;
const IN_NUMBER_ORDER = new Intl.Collator('en', { numeric: true });

/** Neighbours further apart than this may have a bend between them. */
const STRAIGHT_M = 100;
/** Up to this cost, a house is the one that was typed. Beyond it, its number only resembles that. */
export const SAME_HOUSE_COST = 1;

/** "7 к2" is "7к2". */
const compact = (key: string): string => key.replace(/ (?=\D)/g, '');

function costOf(key: string, typedWords: readonly string[], hasRanges: boolean): number {
  const typed = typedWords.join(' ');
  if (compact(key) === compact(typed)) return 0;
  // "12/3" is a flat in number 12.
  if (compact(typed).startsWith(`${key} `)) return SAME_HOUSE_COST;
  const [low, wanted] = [parseInt(key, 10), Number(typed)];
  // "12-16" takes in 12, 14 and 16.
  const high = hasRanges && key.includes(' ') ? Number(key.split(' ')[1]) : NaN;
  if (
    low < high &&
    high - low <= LONGEST_RANGE &&
    low <= wanted &&
    wanted <= high &&
    (wanted - low) % 2 === 0
  )
    return 0.3;
  if (low === parseInt(typedWords[0], 10)) return 1.2;
  return key.startsWith(typed) ? 1.4 : Infinity;
}

/** The houses that a typed number may mean: itself, its lettered neighbours, and numbers that start so. */
export function housesNumbered(
  { name, houses = [] }: Entry,
  typedWords: readonly string[],
): { house: House; cost: number }[] {
  // On Calle 15, "12-16" is one house's number.
  const hasRanges = !/ \d+\w?$/.test(name);
  return houses
    .map((house) => ({ house, cost: costOf(house.key, typedWords, hasRanges) }))
    .filter(({ cost }) => cost < Infinity)
    .sort((a, b) => a.cost - b.cost || IN_NUMBER_ORDER.compare(a.house.key, b.house.key))
    .slice(0, MOST_HOUSES);
}

/** Where the map's interpolation lines put a number. */
export function interpolate({ ranges = [] }: Entry, number: number): LatLng | undefined {
  const range = ranges.find(
    ({ first, last, step }) => (number - first) * (last - number) >= 0 && (number - first) % step === 0,
  );
  if (!range) return undefined;
  const line = MeasuredLine.fromPolyline(range.line);
  return line.pointAt((line.lengthM * (number - range.first)) / (range.last - range.first));
}

function between(street: Entry, houses: readonly House[], number: number): LatLng | undefined {
  const numberOf = ({ key }: House): number => parseInt(key, 10);
  const low = Math.max(...houses.map(numberOf).filter((each) => each <= number));
  const high = Math.min(...houses.map(numberOf).filter((each) => each >= number));
  const from = houses.find((house) => numberOf(house) === low);
  if (!from || high === Infinity) return undefined;
  const to = nearestOf(
    houses.filter((house) => numberOf(house) === high),
    from,
  );
  const point = pointBetween(from, to, (number - low) / (high - low || 1));
  return metresBetween(from, to) > STRAIGHT_M ? ontoStreet(street, point) : point;
}

/**
 * Where a number that the map lacks probably is: between its neighbours, on its own side of the street if
 * that has any, or else by the nearest number. Undefined on a street without numbers.
 */
export function estimateFromNeighbours(street: Entry, number: number): LatLng | undefined {
  const houses = (street.houses ?? []).filter(({ key }) => /^\d/.test(key));
  if (houses.length === 0) return undefined;
  const gap = ({ key }: House): number => Math.abs(parseInt(key, 10) - number);
  const sameSide = houses.filter((house) => gap(house) % 2 === 0);
  const nearness = (house: House): number => gap(house) + (gap(house) % 2) * 4;
  return (
    between(street, sameSide, number) ??
    between(street, houses, number) ??
    houses.reduce((best, house) => (nearness(house) < nearness(best) ? house : best))
  );
}
