import { decodeLine, type LatLng, metresBetween } from '@ride/contract';

/** Between the place that a rider asked for and where the vehicle stops. */
export interface Walk {
  end: 'pickup' | 'dropoff';
  place: LatLng;
  stopPoint: LatLng;
  distanceM: number;
}

/** Less is the step from a door to the middle of its street. */
const SHORTEST_WALK_M = 15;

/** One walk, or none if it is too short to mention. */
export function walkBetween(end: Walk['end'], place: LatLng, stopPoint: LatLng): Walk[] {
  const distanceM = metresBetween(place, stopPoint);
  return distanceM < SHORTEST_WALK_M ? [] : [{ end, place, stopPoint, distanceM }];
}

type Ends<Point> = Record<Walk['end'], Point>;

/** A quoted route starts and ends where the vehicle stops, which is where its pins belong. */
export function stopsOfRoute(
  { pickup, dropoff }: Ends<LatLng | null>,
  polyline: string | undefined,
): Ends<LatLng | null> & { walks: Walk[] } {
  if (!pickup || !dropoff || !polyline) return { pickup, dropoff, walks: [] };
  const line = decodeLine(polyline);
  const [start, end] = [line[0], line[line.length - 1]];
  const walks = [...walkBetween('pickup', pickup, start), ...walkBetween('dropoff', dropoff, end)];
  return { pickup: start, dropoff: end, walks };
}
