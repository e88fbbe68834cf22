import { metresBetween, pointBetween, type LatLng } from '@ride/contract';
import { nearestOf } from '../osm/shapes';
import type { Entry } from './directory';
import { estimatedHouse, foundHouse, type Match } from './found-place';
import { streetsNamed, type SearchContext } from './search-context';
import { ontoStreet } from './street-lines';
import { wordsOf } from './words';

/** "Calle 15 # 20-30" is on Calle 15, 30 m from Carrera 20 towards Carrera 21. */
export interface GridAddress {
  streetWords: string[];
  /** "20A-30", to show. */
  number: string;
  cross: number;
  metres: number;
  /** The initial of Sur, Este and so on, which count the other way from the grid's origin. */
  quarter?: string;
}

// With the slips that maps have: Calee, Carrea, K28.
const CALLE = /^(?:(?:av\w* )?c[al]*l[le]*|ac|diag\w*|dg) ?(?=\d)/;
const CARRERA = /^(?:(?:av\w* )?(?:ca?r[rea]*|k[ra]*)|ak|trans\w*|tv|tr) ?(?=\d)/;
// Folding makes "oste" of "oeste".
const QUARTER = '((?:sur|este|norte|oste|[nsow])(?![a-z]))';
const NUMBER = '(\\d{1,3}) ?([a-m](?![a-z]))? ?(bis(?: [a-h](?![a-z]))?)?';
const PLATE = `${NUMBER} ?${QUARTER}?`;
const SIGN = '(?:#|(?<![a-z])(?:numero|num|nro|no|nr|n)[.°:]*)';
const WITH_SIGN = new RegExp(
  `^(.{2,60}?)[ ,.]*${SIGN} ?${PLATE}(?: ?[-–— ] ?(\\d{1,3}))?(?!\\d) ?${QUARTER}?`,
);
const WITHOUT_SIGN = new RegExp(
  `^(\\D{1,20}\\d{1,3}\\D{0,12}?)[ ,]+${PLATE} ?[-–— ] ?(\\d{1,3})(?!\\d) ?${QUARTER}?`,
);
const STREET_NUMBER = new RegExp(`^\\D*${NUMBER} ?${QUARTER}?`);
const ENDS_IN_NUMBER = new RegExp(`\\d\\w*(?: (?:bis|\\w|${QUARTER}))*$`);

const BLOCK_M = 90;
const MOST_STREETS = 12;
const COST = { estimate: 0.3, nearMiss: 0.3, missingCross: 0.5, perBlock: 0.05 };

/** 20 < 20 bis < 20A < 20B < 21. */
function ordinalOf(digits: string, letter = '', bis = ''): number {
  return Number(digits) + (letter ? 0.4 + (letter.charCodeAt(0) - 97) * 0.04 : 0) + (bis ? 0.03 : 0);
}

/** Oeste is also written O and W. */
function initialOf(quarter: string | undefined): string | undefined {
  return quarter?.[0].replace('w', 'o');
}

function axisOf(words: readonly string[]): RegExp | undefined {
  return [CALLE, CARRERA].find((axis) => axis.test(words.join(' ')));
}

export function parseGridAddress(typed: string): GridAddress | undefined {
  const folded = typed.replace(/^#? ?(\d{1,3}[a-h]?-\d{1,3}),? ((?:calle|carrera) [^,]+)/, '$2 # $1');
  const match = WITH_SIGN.exec(folded) ?? WITHOUT_SIGN.exec(folded);
  if (!match) return undefined;
  const [, street, digits, letter, bis, quarterBefore, metres, quarterAfter] = match as (
    string | undefined
  )[];
  const streetWords = wordsOf((street ?? '').replace(/^(\p{L}+)(\d)/u, '$1 $2'));
  // "Mühlenstraße Nr. 12" is an ordinary address.
  if (!digits || (!axisOf(streetWords) && (metres === undefined || !WITH_SIGN.test(folded))))
    return undefined;
  const cross = [digits + (letter ?? ''), bis, quarterBefore].filter(Boolean).join(' ');
  return {
    streetWords,
    number: [[cross, metres].filter(Boolean).join('-'), quarterAfter]
      .filter(Boolean)
      .join(' ')
      .replace('oste', 'oeste')
      .toUpperCase(),
    cross: ordinalOf(digits, letter, bis),
    metres: Number(metres ?? 0),
    quarter: initialOf(quarterBefore ?? quarterAfter),
  };
}

/** Whether the text can be nothing but a grid address, so that no other street may stand in for it. */
export function isNumberedStreet({ streetWords }: GridAddress): boolean {
  return axisOf(streetWords) !== undefined && ENDS_IN_NUMBER.test(streetWords.join(' '));
}

type Corner = LatLng & { ordinal: number; touches: boolean };

/** Where the numbered streets of the other direction meet a street. */
function cornersOf(context: SearchContext, street: Entry, quarter?: string): Corner[] {
  const axis = axisOf(street.names[0]);
  const corners = context.junctions.of(street).flatMap(({ other, touches, lat, lng }) => {
    const otherAxis = axisOf(other.names[0]);
    const match = otherAxis && otherAxis !== axis && STREET_NUMBER.exec(other.names[0].join(' '));
    if (!match) return [];
    const [, digits, letter, bis, quarter] = match;
    return [{ lat, lng, touches, ordinal: ordinalOf(digits, letter, bis), quarter: initialOf(quarter) }];
  });
  const inQuarter = corners.filter((corner) => corner.quarter === quarter);
  return inQuarter.length > 0 ? inQuarter : corners;
}

function stepFrom(from: LatLng, towards: LatLng, metres: number): LatLng {
  return pointBetween(from, towards, metres / (metresBetween(from, towards) || Infinity));
}

function locate(corners: readonly Corner[], { cross, metres }: GridAddress): { point: LatLng; cost: number } {
  const gap = ({ ordinal }: Corner): number => Math.abs(ordinal - cross);
  const start = corners.reduce((best, corner) => (gap(corner) < gap(best) ? corner : best));
  const [higher, lower] = [1, -1].map((sign) => {
    const beyond = corners.filter(({ ordinal }) => (ordinal - start.ordinal) * sign > 0);
    return beyond.length > 0 ? nearestOf(beyond, start) : undefined;
  });
  const next = cross >= start.ordinal ? higher : lower;
  const blockM = next ? metresBetween(start, next) / Math.abs(next.ordinal - start.ordinal) : BLOCK_M;
  const upM = (cross - start.ordinal) * blockM + metres;
  const cost =
    gap(start) === 0 ? (start.touches ? 0 : COST.nearMiss) : COST.missingCross + COST.perBlock * gap(start);
  if (higher && (upM >= 0 || !lower)) return { point: stepFrom(start, higher, upM), cost };
  return { point: lower ? stepFrom(start, lower, -upM) : start, cost };
}

/** The house on each street of that name: the map's own, or else an estimate from the street's corners. */
export function findGridAddresses(context: SearchContext, address: GridAddress): Match[] {
  const named = [...streetsNamed(context, address.streetWords, false)];
  const bestCost = Math.min(...named.map(([, cost]) => cost));
  const key = wordsOf(address.number).join(' ');
  return named
    .filter(([, cost]) => cost <= bestCost + 0.05 && cost < 2.5)
    .flatMap(([street, nameCost]) => {
      const house = street.houses?.find((each) => each.key === key);
      const corners = cornersOf(context, street, address.quarter);
      if (!house && corners.length === 0 && !isNumberedStreet(address)) return [];
      const estimate =
        corners.length > 0 ? locate(corners, address) : { point: street, cost: 3 * COST.missingCross };
      const cost = nameCost + (house ? 0 : COST.estimate + estimate.cost);
      const point = house ?? estimate.point;
      return [{ street, house, point, cost, rank: cost + context.standing(street, point) }];
    })
    .sort((a, b) => a.rank - b.rank)
    .slice(0, MOST_STREETS)
    .filter(({ cost }, index, [best]) => index === 0 || cost < best.cost + COST.estimate)
    .map(({ street, house, point, cost, rank }) => {
      const name = `${street.name} # ${address.number}`;
      const place = house
        ? foundHouse(street, house, false)
        : estimatedHouse(street, name, ontoStreet(street, point));
      return { place, cost, rank };
    });
}
