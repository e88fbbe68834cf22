import type { VehicleType } from '@ride/contract';
import type { Tags } from '../osm/extract';
import { metresIn, onewayDirection, type Direction } from './access';
import { bikeEffortPerMetre, bikeTurnEffort } from './bike-effort';
import { drivingSpeed } from './speeds';

/** `seconds` is what a ride takes. `effort`, in seconds too, adds what drivers avoid, and picks the route. */
export interface Cost {
  seconds: number;
  effort: number;
}

export interface Turn {
  from: Tags;
  to: Tags;
  /** Degrees from straight on. Positive turns cross the oncoming traffic. */
  angle: number;
  /** All that meet here. */
  roads: readonly Tags[];
  isUTurn: boolean;
}

export const SIGNAL_WAIT_S = 2;
const SHARPEST_TURN_S = 7.5;
export const U_TURN_S = 20;
const ONCOMING_BIAS = 1.075;
const MINOR_SERVICES = new Set(['alley', 'parking', 'parking_aisle', 'driveway', 'drive-through']);

function carReluctance(tags: Tags): number {
  if (tags.oneway === 'alternating') return 2.5;
  const narrow = metresIn(tags.width) <= 3 || (Number(tags.lanes) <= 1 && !onewayDirection(tags, 'car'));
  if (narrow || MINOR_SERVICES.has(tags.service ?? '')) return 2;
  return tags.side_road === 'yes' || tags.side_road === 'rotary' ? 1.25 : 1;
}

export function costPerMetre(tags: Tags, vehicle: VehicleType, direction: Direction): Cost {
  const seconds = 3.6 / drivingSpeed(tags, direction);
  return {
    seconds,
    effort: vehicle === 'car' ? seconds * carReluctance(tags) : bikeEffortPerMetre(tags, direction),
  };
}

function turnSeconds({ angle, roads, isUTurn }: Turn): number {
  if (roads.length <= 2 && !isUTurn) return 0;
  const bias = angle > 0 ? ONCOMING_BIAS : 1 / ONCOMING_BIAS;
  const sharpness = 1 / (1 + Math.exp(6.5 / bias - (13 * bias * Math.abs(angle)) / 180));
  return SHARPEST_TURN_S * sharpness + (isUTurn ? U_TURN_S : 0);
}

export function turnCost(turn: Turn, vehicle: VehicleType): Cost {
  const seconds = turnSeconds(turn);
  return { seconds, effort: vehicle === 'car' ? seconds : bikeTurnEffort(turn) };
}
