import { joinTrips, metresBetween, timing } from '@ride/contract';
import type { RideRow } from '../../database/tables/rides';
import { routeIfAny } from '../../shared/routing';
import type { RidesDeps } from './deps';
import { type DrivenTrip, isRecent } from './measure-trip';
import { dropoffOf } from './ride-rows';

/** 90 km/h. A drive that would have had to average more did not happen. */
const TOP_AVERAGE_MPS = 25;
/** What a vehicle covers while a ping or two are lost. A longer stretch is a guess, and is flagged. */
const LONGEST_TRUSTED_M = 200;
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
  const rest = routeIfAny(ctx.city, ride.vehicleType, seen.end, dropoffOf(ride));
  const trusted = seen.trusted && isRecent(seen.end, completedAt);
  if (!rest || rest.distanceM > (TOP_AVERAGE_MPS * unseenMs) / 1000) return { ...seen, trusted };
  const whole = joinTrips(seen, { ...rest, durationS: 0 });
  return { ...seen, ...whole, trusted: trusted && rest.distanceM <= LONGEST_TRUSTED_M };
}
