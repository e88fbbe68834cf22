import type { House } from './directory';

const MOST_HOUSES = 4;
const IN_NUMBER_ORDER = new Intl.Collator('en', { numeric: true });

function costOf(house: House, typedWords: readonly string[]): number {
  const [number, typed] = [house.key, typedWords.join(' ')];
  if (number === typed) return 0;
  const wanted = parseInt(typed, 10);
  if (parseInt(number, 10) === wanted) return 0.6;
  // "12-16" takes in 14 and 16.
  const [low, high] = number.split(' ').map(Number);
  if (typedWords.length === 1 && low < wanted && wanted <= high && (wanted - low) % 2 === 0) return 0.7;
  return number.startsWith(typed) ? 0.9 : Infinity;
}

/** The houses that a typed number may mean: itself, its lettered neighbours, and numbers that start so. */
export function housesNumbered(
  houses: readonly House[],
  typedWords: readonly string[],
): { house: House; cost: number }[] {
  return houses
    .map((house) => ({ house, cost: costOf(house, typedWords) }))
    .filter(({ cost }) => cost < Infinity)
    .sort((a, b) => a.cost - b.cost || IN_NUMBER_ORDER.compare(a.house.key, b.house.key))
    .slice(0, MOST_HOUSES);
}
