import { sosPosition, type TimedPoint } from '@ride/contract';
import type { Db } from '../../database/open-database';
import type { RideRow } from '../../database/tables/rides';
import { positionAt, TRANSIT_MS } from '../rides/measure-trip';
import type { SafetyDeps } from './deps';

/** Until when the user was in the ride's vehicle. Null for a rider who has not been picked up by this driver. */
function inVehicleUntil(ride: RideRow, userId: string, now: number): number | null {
  const wasInside = ride.driverId === userId || (ride.riderId === userId && ride.startedAt !== null);
  return wasInside ? (ride.completedAt ?? ride.cancelledAt ?? now) : null;
}

/** Where the vehicle was when the user was last in it, and never where it went afterwards. */
async function vehiclePosition(
  ctx: SafetyDeps,
  db: Db,
  ride: RideRow,
  userId: string,
): Promise<TimedPoint | null> {
  const until = inVehicleUntil(ride, userId, ctx.clock.now());
  if (until === null) return null;
  const position = await positionAt(ctx, db, ride, until);
  return position && position.at <= until + TRANSIT_MS ? position : null;
}

/** The fresher of the position that the phone sent and the vehicle's. */
export async function locateSos(
  ctx: SafetyDeps,
  db: Db,
  ride: RideRow,
  userId: string,
  sent: TimedPoint | null,
): Promise<TimedPoint | null> {
  return sosPosition(sent, await vehiclePosition(ctx, db, ride, userId));
}
