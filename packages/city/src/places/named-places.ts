import { streetAddress, type Entry } from './directory';
import { estimatedHouse, foundEntry, foundHouse, type Match } from './found-place';
import { estimateFromNeighbours, housesNumbered, interpolate, SAME_HOUSE_COST } from './house-numbers';
import type { Fit } from './label-fit';
import type { SearchContext } from './search-context';
import { typedWords } from './words';

/** Entries that become results, and how many of the best may get an estimated house. */
const SHORTLIST = 60;
const MOST_ESTIMATES = 8;
/** A street's name in full, give or take a short form and a town. */
const TYPED_STREET_COST = 1.3;
const COST = { otherStreet: 1.5, interpolated: 0.1, noNeighbours: 0.1, secondNumber: 0.5, notAHouse: 1 };

/** A number as it was typed, "12/3" or "41 с2", from its words. */
function asTyped(numberWords: readonly string[], folded: string): string {
  const source = numberWords.map((word) => [...word].join(' ?')).join('[ /–-]+');
  return new RegExp(`(?<!\\d)${source}`).exec(folded)?.[0].replace(/ (?=\p{L}$)/u, '') ?? numberWords[0];
}

/** Streets, houses and places by name, from folded text. */
export function findNamed(context: SearchContext, folded: string): Match[] {
  const { standing, numberFirst, budget } = context;
  if (budget.isSpent) return [];
  const shortlist = [...context.names.fits(typedWords(folded), context)]
    .filter(([entry]) => !context.hidden?.has(entry))
    .map(([entry, fit]) => ({ entry, fit, rank: fit.cost + standing(entry) }))
    .sort((a, b) => a.rank - b.rank)
    .slice(0, SHORTLIST);

  // The typed street wins even without the house, over one of a like name that has it.
  const [typedStreet] = shortlist
    .filter(({ fit }) => fit.numberWords.length > 0 && fit.isWhole && fit.cost <= TYPED_STREET_COST)
    .sort((a, b) => a.fit.cost - b.fit.cost);
  const isOtherStreet = (entry: Entry, { cost }: Fit): boolean =>
    typedStreet !== undefined &&
    cost > typedStreet.fit.cost + 0.1 &&
    entry.names[0].join('') !== typedStreet.entry.names[0].join('');

  // "Calle 15" is a street's whole name, and no house's address.
  const isName = shortlist.some(({ fit }) => fit.cost === 0 && fit.numberWords.length === 0);
  let estimates = 0;
  return shortlist.flatMap(({ entry, fit }): Match[] => {
    const { numberWords } = fit;
    const base = fit.cost + (numberWords.length > 0 && isOtherStreet(entry, fit) ? COST.otherStreet : 0);
    const match = (place: Match['place'], extra: number): Match => ({
      place,
      cost: base + extra,
      rank: base + extra + standing(entry, place),
    });
    if (numberWords.length === 0) return [match(foundEntry(entry), 0)];

    const houses = housesNumbered(entry, numberWords);
    const found = houses.map(({ house, cost }) => match(foundHouse(entry, house, numberFirst), cost));
    if (houses[0]?.cost <= SAME_HOUSE_COST) return found;
    // A longer number is a postcode, and an ordinal is part of some other street's name.
    const isHouseNumber = (numberFirst ? /^\d{1,5}\D?$/ : /^\d{1,4}(\D\d{0,2}|bis|ter)?$/).test(
      numberWords[0],
    );
    if (!isHouseNumber) return [...found, match(foundEntry(entry), COST.notAHouse * numberWords.length)];
    if (isName || ++estimates > MOST_ESTIMATES) return found;

    const number = parseInt(numberWords[0], 10);
    const onLine = interpolate(entry, number);
    const point = onLine ?? estimateFromNeighbours(entry, number);
    const name = streetAddress(entry.name, asTyped(numberWords, folded), numberFirst);
    const extra =
      (onLine ? COST.interpolated : context.estimateCost + (point ? 0 : COST.noNeighbours)) +
      COST.secondNumber * (numberWords.length - 1);
    return [match(estimatedHouse(entry, name, point ?? entry), extra), ...found];
  });
}
