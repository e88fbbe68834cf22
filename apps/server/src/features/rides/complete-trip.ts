import { fareCap, limits, priceTrip, statusAfter } from '@ride/contract';
import type { Handler } from '../../core/feature';
import type { RideRow } from '../../database/tables/rides';
import type { Tx } from '../../database/transact';
import { routeIfAny } from '../../shared/routing';
import { endRide, type RideEvent } from './change-ride';
import type { RidesDeps } from './deps';
import { raiseFlag } from './flags';
import { actualColumns, type DrivenTrip, isRecent, measureTrip, positionAt, startOf } from './measure-trip';
import { plannedOf } from './planned-trip';
import { assertSide, dropoffOf } from './ride-rows';
import { applyTap, checkAtStop, type StopCheck } from './taps';

const atDropoff: StopCheck = {
  withinM: limits.farFromDropoffM,
  refusal: 'far_from_dropoff',
  flag: 'far_completion',
};

/** For a trip whose end nobody saw: the route to the drop-off, and no more time than that route takes. */
function assumedTrip(ctx: RidesDeps, ride: RideRow, seen: DrivenTrip): DrivenTrip {
  const route = routeIfAny(ctx.city, ride.vehicleType, startOf(ride), dropoffOf(ride)) ?? plannedOf(ride);
  return { ...route, durationS: Math.min(seen.durationS, route.durationS), trusted: false, end: seen.end };
}

async function complete(
  ctx: RidesDeps,
  tx: Tx,
  ride: RideRow,
  { trip, at }: { trip: DrivenTrip; at: number },
  by: Omit<RideEvent, 'event'>,
): Promise<RideRow> {
  const status = 'completed';
  const fare = priceTrip(ride, trip, ride.surgeBp, ride.maxFare).total;
  if (!trip.trusted) await raiseFlag(ctx, tx, ride.id, 'poor_track');
  if (fare > fareCap(ride.estFare)) await raiseFlag(ctx, tx, ride.id, 'over_new_estimate');
  const patch = { status, finalFare: fare, completedAt: at, ...actualColumns(trip) } as const;
  return endRide(ctx, tx, ride, { kind: status, fare, at }, patch, { event: status, ...by });
}

export const completeTrip: Handler<'completeTrip', RidesDeps> = async (ctx, tap, user) => {
  const tappedAt = ctx.clock.now() - tap.tapAgeMs;
  return applyTap(ctx, tap, user.id, async (scope) => {
    const { tx, ride, side, by } = scope;
    assertSide(side, 'driver');
    statusAfter(ride.status, 'complete');
    const at = Math.max(tappedAt, ride.startedAt ?? tappedAt);
    const position = await positionAt(ctx, tx.db, ride, at);
    await checkAtStop(ctx, scope, atDropoff, { position, stop: dropoffOf(ride), confirmed: tap.confirmed });
    const seen = await measureTrip(ctx, tx.db, ride, at);
    const hasNoTrack = seen.end.at === ride.startedAt && !isRecent(seen.end, at);
    return complete(ctx, tx, ride, { trip: hasNoTrack ? assumedTrip(ctx, ride, seen) : seen, at }, by);
  });
};

/** Ends a trip for a driver who can't. */
export async function completeAsOperator(
  ctx: RidesDeps,
  tx: Tx,
  ride: RideRow,
  operatorId: string,
): Promise<RideRow> {
  statusAfter(ride.status, 'complete');
  const at = ctx.clock.now();
  const seen = await measureTrip(ctx, tx.db, ride, at);
  const trip = isRecent(seen.end, at) ? seen : assumedTrip(ctx, ride, seen);
  return complete(ctx, tx, ride, { trip, at }, { actorId: operatorId, detail: 'by an operator' });
}
