import { joinTrips, metresBetween, timing } from '@ride/contract';
import type { RideRow } from '../../database/tables/rides';
import { routeIfAny } from '../../shared/routing';
import type { RidesDeps } from './deps';
import { type DrivenTrip, isRecent } from './measure-trip';
import { dropoffOf } from './ride-rows';

/** A drive on empty roads may take a third of its usual time. One that claims less did not happen. */
const LEAST_SHARE_OF_USUAL_TIME = 1 / 3;
const SAME_PLACE_M = 50;

/** Where the GPS stopped before Complete, adds the route on to the drop-off, if there was time to drive it. */
export function withUnseenEnd(
  ctx: RidesDeps,
  ride: RideRow,
  seen: DrivenTrip,
  completedAt: number,
): DrivenTrip {
  const unseenMs = completedAt - seen.end.at;
  if (unseenMs <= timing.tripPingMs || metresBetween(seen.end, dropoffOf(ride)) <= SAME_PLACE_M) return seen;
  const trusted = seen.trusted && isRecent(seen.end, completedAt);
  const rest = routeIfAny(ctx.city, ride.vehicleType, seen.end, dropoffOf(ride));
  const wasDriven = rest && unseenMs >= rest.durationS * 1000 * LEAST_SHARE_OF_USUAL_TIME;
  return { ...seen, ...(wasDriven && { ...joinTrips(seen, { ...rest, durationS: 0 }), stoodS: 0 }), trusted };
}
