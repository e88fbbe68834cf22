import type { Match } from './found-place';
import { STRAY_WORD_COST } from './label-fit';
import { streetsNamed, type SearchContext } from './search-context';
import { anyOf, wordsOf } from './words';

const CORNER =
  anyOf(`corner, corner of, cnr, intersection of, junction of, crossing, ecke, kreuzung, esquina, esquina de,
  esquina con, esquina com, esq, cruce, cruce de, cruce con, angolo, angolo con, angolo tra, ang, incrocio, incrocio con,
  incrocio tra, angle, coin, croisement, cruzamento, cruzamento com, угол, на углу, перекрёсток, пересечение`);
const AND = anyOf('and, at, und, con, y, x, por, e, ed, et, com, и, с, х');
const STARTS_NAME = anyOf(
  'calle, cl, cll, carrera, cra, kr, diagonal, transversal, avenida, via, viale, corso, rua, rue, triq',
);
const ENDS_NAME = `(?:${anyOf('street, st, road, rd, avenue, ave')}|strasse|str\\.?|weg)`;

const LEADING_CORNER = new RegExp(
  `^(?:${anyOf('at the, on the, the, an der, en la, la, na, au')} )?${CORNER}\\.? `,
  'u',
);
/** The surest first. The last finds two names with nothing between them: "Calle 15 Carrera 20". */
const JOINS: [RegExp, cost: number][] = [
  [new RegExp(`[&/\\\\@×+]| ${CORNER}\\.? `, 'gu'), 0],
  [new RegExp(` ${AND}(?= )`, 'gu'), 0],
  [new RegExp(`,| [-–] | (?=${STARTS_NAME})|(?<=${ENDS_NAME}) (?=\\p{L})`, 'gu'), 0.6],
];
/** Any space, as in "Meierei Dorfstraße". Only for text that is no one place's name. */
const BARE_JOIN: (typeof JOINS)[number] = [/ /gu, 0.8];
const MOST_SPLITS = 3;
const MOST_NAME_WORDS = 8;
/** A place that is called "Smith & Jones" comes before the corner of two such streets. */
const COST = { crossing: 0.1, nearMiss: 0.5 };
const CROSSING_FAME = 0.3;
/** Each name is loosely typed, and that they meet bears both out. */
const NAME_WEIGHT = 0.7;

interface Split {
  sides: string[][];
  cost: number;
}

/** Each way to cut folded text in two names. A name may hold a joining word itself. */
function splitsOf(folded: string, isOneName: boolean): Split[] {
  const text = folded.replace(LEADING_CORNER, '');
  return (isOneName ? JOINS : [...JOINS, BARE_JOIN])
    .flatMap(([join, cost]) =>
      [...text.matchAll(join)].slice(0, MOST_SPLITS).map(({ index, 0: { length } }) => ({
        sides: [text.slice(0, index), text.slice(index + length)].map(wordsOf),
        cost,
      })),
    )
    .filter(({ sides }) => sides.every(({ length }) => length > 0 && length <= MOST_NAME_WORDS))
    .filter(
      ({ cost, sides }) => cost === 0 || !sides.some((words) => words.every((word) => /^\d/.test(word))),
    )
    .slice(0, MOST_SPLITS);
}

function crossingsOf(context: SearchContext, { sides, cost: joinCost }: Split): Match[] {
  const firsts = streetsNamed(context, sides[0], false);
  if (firsts.size === 0) return [];
  const seconds = streetsNamed(context, sides[1], true);
  return [...firsts].flatMap(([street, firstCost]) =>
    context.junctions.of(street).flatMap(({ other, touches, lat, lng }): Match[] => {
      const secondCost = seconds.get(other);
      if (secondCost === undefined) return [];
      const cost =
        (touches ? COST.crossing : COST.nearMiss) + joinCost + NAME_WEIGHT * (firstCost + secondCost);
      const name = `${street.name} & ${other.name}`;
      const rank = cost + context.standing({ lat, lng, fame: CROSSING_FAME });
      return [{ place: { name, address: street.address, kind: 'street', lat, lng }, cost, rank }];
    }),
  );
}

/** `named` is what the same text finds as one name. */
export function findCrossings(context: SearchContext, folded: string, named: readonly Match[]): Match[] {
  const isOneName = named.some(({ cost }) => cost < STRAY_WORD_COST);
  const matches: Match[] = [];
  for (const split of splitsOf(folded, isOneName)) {
    if (context.budget.isSpent || matches.some(({ cost }) => cost <= split.cost + COST.nearMiss)) break;
    matches.push(...crossingsOf(context, split));
  }
  return matches;
}
