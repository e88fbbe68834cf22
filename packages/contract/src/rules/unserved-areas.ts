import { limits } from '../limits';
import { type LatLng, METRES_PER_DEGREE } from './geo';

/** The centre of a square of the map, and how many riders found no driver in it. */
export interface UnservedArea extends LatLng {
  riders: number;
}

/** With one, a square that holds a single house would name them. */
const FEWEST_RIDERS = 2;

const centreOn = (degrees: number, step: number): number => (Math.floor(degrees / step) + 0.5) * step;

/** The squares are fixed, so nothing in the result depends on where in its square a pickup lay. Busiest first. */
export function unservedAreas(pickups: readonly (LatLng & { riderId: string })[]): UnservedArea[] {
  const step = limits.unservedAreaM / METRES_PER_DEGREE;
  const squares = new Map<string, LatLng & { riderIds: Set<string> }>();
  for (const pickup of pickups) {
    const lat = centreOn(pickup.lat, step);
    const lng = centreOn(pickup.lng, step / Math.cos((lat * Math.PI) / 180));
    const square = squares.get(`${lat} ${lng}`) ?? { lat, lng, riderIds: new Set() };
    square.riderIds.add(pickup.riderId);
    squares.set(`${lat} ${lng}`, square);
  }
  return [...squares.values()]
    .map(({ lat, lng, riderIds }) => ({ lat, lng, riders: riderIds.size }))
    .filter(({ riders }) => riders >= FEWEST_RIDERS)
    .sort((a, b) => b.riders - a.riders)
    .slice(0, limits.unservedAreas);
}
