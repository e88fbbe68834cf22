import type { Db } from '../../database/open-database';
import type { RideRow } from '../../database/tables/rides';
import type { RidesDeps } from './deps';
import { type DrivenTrip, measureTrip } from './measure-trip';
import { findRide } from './ride-rows';

export type MeasuredAhead = (Pick<RideRow, 'driverId' | 'startedAt'> & { trip: DrivenTrip }) | null;

/** A ride's measurements take turns, so that one person's many requests count as one against everyone else's. */
const lastOfRide = new Map<string, Promise<unknown>>();

function inTurn<Result>(rideId: string, work: () => Promise<Result>): Promise<Result> {
  const result = (lastOfRide.get(rideId) ?? Promise.resolve()).then(work, work);
  lastOfRide.set(rideId, result);
  return result.finally(() => lastOfRide.get(rideId) === result && lastOfRide.delete(rideId));
}

/**
 * Measures a trip under way before its ride is locked, since on SQLite every other write would wait, an SOS too.
 * Null for any other ride, and for a user who is not on it. An operator names no user.
 */
export function measureAhead(
  ctx: RidesDeps,
  rideId: string,
  endAt: number,
  userId?: string,
): Promise<MeasuredAhead> {
  return inTurn(rideId, async () => {
    const ride = await findRide(ctx.db, rideId);
    const { driverId, riderId, startedAt, status } = ride;
    if (status !== 'in_progress' || (userId && userId !== driverId && userId !== riderId)) return null;
    const trip = await measureTrip(ctx, ctx.db, ride, Math.max(endAt, startedAt ?? endAt));
    return { driverId, startedAt, trip };
  });
}

/** For the ride as it is under its lock. Only a trip that has started in the meantime is measured here. */
export async function drivenTrip(
  ctx: RidesDeps,
  db: Db,
  ride: RideRow,
  endAt: number,
  measured: MeasuredAhead = null,
): Promise<DrivenTrip> {
  const isSameTrip = measured?.driverId === ride.driverId && measured.startedAt === ride.startedAt;
  return isSameTrip ? measured.trip : measureTrip(ctx, db, ride, endAt);
}
