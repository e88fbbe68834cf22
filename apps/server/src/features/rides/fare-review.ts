import { fareCap, meteredFare, type RideFlag } from '@ride/contract';
import type { RideRow } from '../../database/tables/rides';
import type { DrivenTrip } from './measure-trip';

/** Roadworks and a missed turn add a little. Past this share of the fare, an operator should look. */
const MOST_PADDING = 0.1;
/** To pay and get out. */
const USUAL_STOP_S = 60;

/** What the fare owes to distance beyond the route, or to standing at the end. Slow traffic is neither. */
function paddingFlags(ride: RideRow, trip: DrivenTrip, fare: number): RideFlag[] {
  const distanceM = Math.min(trip.distanceM, ride.plannedDistanceM);
  const durationS = trip.durationS - (trip.stoodS > USUAL_STOP_S ? trip.stoodS : 0);
  if (fare <= meteredFare(ride, { distanceM, durationS }) * (1 + MOST_PADDING)) return [];
  const uncapped = { ...ride, maxFare: null };
  const isMostlyDistance =
    meteredFare(uncapped, { ...trip, distanceM }) < meteredFare(uncapped, { ...trip, durationS });
  return [isMostlyDistance ? 'long_detour' : 'meter_left_on'];
}

/** What a completed trip is charged now, what waits for an operator, and why one should look. */
export function reviewFare(
  ride: RideRow,
  trip: DrivenTrip,
): { fare: number; heldFare: number; flags: RideFlag[] } {
  const metered = meteredFare(ride, trip);
  const fare = Math.min(metered, ride.maxFare ?? fareCap(ride.estFare, ride.fareStep));
  const flags = paddingFlags(ride, trip, fare);
  if (!trip.trusted) flags.push('poor_track');
  if (metered > fare) flags.push('over_new_estimate');
  return { fare, heldFare: metered - fare, flags };
}
