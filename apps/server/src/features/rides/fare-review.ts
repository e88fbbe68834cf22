import { fareCap, limits, meteredFare, metresBetween, type RideFlag, type TripSize } from '@ride/contract';
import type { RideRow } from '../../database/tables/rides';
import { routeIfAny } from '../../shared/routing';
import type { RidesDeps } from './deps';
import type { DrivenTrip } from './measure-trip';
import { dropoffOf } from './ride-rows';

/** Roadworks and a missed turn add a little. Past this share of the fare, an operator should look. */
const MOST_PADDING = 0.08;

type MeteredTrip = TripSize & Pick<DrivenTrip, 'stoodS'>;

/** What the fare owes to distance beyond the route, with its time, or to standing at the end. Slow traffic is neither. */
function paddingFlags(ride: RideRow, trip: MeteredTrip, fare: number): RideFlag[] {
  const shareOnRoute = Math.min(1, ride.plannedDistanceM / (trip.distanceM || 1));
  const onRoute = (durationS: number): TripSize => ({
    distanceM: Math.round(trip.distanceM * shareOnRoute),
    durationS: Math.round(durationS * shareOnRoute),
  });
  const movingS = Math.max(0, trip.durationS - trip.stoodS);
  if (fare <= meteredFare(ride, onRoute(movingS)) * (1 + MOST_PADDING)) return [];
  const uncapped = { ...ride, maxFare: null };
  const isMostlyDistance =
    meteredFare(uncapped, onRoute(trip.durationS)) < meteredFare(uncapped, { ...trip, durationS: movingS });
  return [isMostlyDistance ? 'long_detour' : 'meter_left_on'];
}

/** A gap is bridged the shortest way, which can cut off a loop of the route that the driver did drive. */
function mayFallShort(ride: RideRow, trip: DrivenTrip, fare: number): boolean {
  if (!trip.hasGaps || metresBetween(trip.end, dropoffOf(ride)) > limits.farFromDropoffM) return false;
  const onRoute = meteredFare(ride, { distanceM: ride.plannedDistanceM, durationS: trip.durationS });
  return fare < onRoute * (1 - MOST_PADDING);
}

/** A new drop-off's estimate takes in what has been driven, so that is judged first, against the old route. */
export function reviewBeforeNewDropoff(ctx: RidesDeps, ride: RideRow, driven: DrivenTrip): RideFlag[] {
  const rest = routeIfAny(ctx.city, ride.vehicleType, driven.end, dropoffOf(ride));
  const distanceM = driven.distanceM + (rest?.distanceM ?? 0);
  const isThere = metresBetween(driven.end, dropoffOf(ride)) <= limits.farFromDropoffM;
  const trip = { distanceM, durationS: driven.durationS, stoodS: isThere ? driven.stoodS : 0 };
  return paddingFlags(ride, trip, meteredFare(ride, trip));
}

/** What a completed trip is charged now, what waits for an operator, and why one should look. */
export function reviewFare(
  ride: RideRow,
  trip: DrivenTrip,
): { fare: number; heldFare: number; flags: RideFlag[] } {
  const metered = meteredFare(ride, trip);
  const fare = Math.min(metered, ride.maxFare ?? fareCap(ride.estFare, ride.fareStep));
  const flags = paddingFlags(ride, trip, fare);
  if (!trip.trusted || mayFallShort(ride, trip, metered)) flags.push('poor_track');
  if (metered > fare) flags.push('over_new_estimate');
  return { fare, heldFare: metered - fare, flags };
}
