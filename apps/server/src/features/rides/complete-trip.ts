import { afterComplete, fareCap, meteredFare } from '@ride/contract';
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
import { applyTap, checkAtStop } from './taps';

/** For a trip whose end nobody saw: the route to the drop-off, and no more time than that route takes. */
function assumedTrip(ctx: RidesDeps, ride: RideRow, seen: DrivenTrip): DrivenTrip {
  const route = routeIfAny(ctx.city, ride.vehicleType, startOf(ride), dropoffOf(ride)) ?? plannedOf(ride);
  return { ...route, durationS: Math.min(seen.durationS, route.durationS), trusted: false, end: seen.end };
}

async function complete(
  ctx: RidesDeps,
  tx: Tx,
  ride: RideRow,
  { trip, change }: { trip: DrivenTrip; change: ReturnType<typeof afterComplete> },
  by: Omit<RideEvent, 'event'>,
): Promise<RideRow> {
  const fare = meteredFare(ride, trip);
  if (!trip.trusted) await raiseFlag(ctx, tx, ride.id, 'poor_track');
  if (fare > fareCap(ride.estFare, ride.fareStep)) await raiseFlag(ctx, tx, ride.id, 'over_new_estimate');
  const patch = { ...change, finalFare: fare, ...actualColumns(trip) };
  const outcome = { kind: 'completed', fare, at: change.completedAt } as const;
  return endRide(ctx, tx, ride, outcome, patch, { event: change.status, ...by });
}

export const completeTrip: Handler<'completeTrip', RidesDeps> = async (ctx, tap, user) => {
  const tappedAt = ctx.clock.now() - tap.tapAgeMs;
  return applyTap(ctx, tap, user.id, async (scope) => {
    const { tx, ride, side, by } = scope;
    assertSide(side, 'driver');
    const change = afterComplete(ride, tappedAt);
    const at = change.completedAt;
    const position = await positionAt(ctx, tx.db, ride, at);
    await checkAtStop(ctx, scope, 'dropoff', { position, stop: dropoffOf(ride), confirmed: tap.confirmed });
    const seen = await measureTrip(ctx, tx.db, ride, at);
    const hasNoTrack = seen.end.at === ride.startedAt && !isRecent(seen.end, at);
    return complete(ctx, tx, ride, { trip: hasNoTrack ? assumedTrip(ctx, ride, seen) : seen, change }, by);
  });
};

/** Ends a trip for a driver who can't. */
export async function completeAsOperator(
  ctx: RidesDeps,
  tx: Tx,
  ride: RideRow,
  operatorId: string,
): Promise<RideRow> {
  const at = ctx.clock.now();
  const change = afterComplete(ride, at);
  const seen = await measureTrip(ctx, tx.db, ride, at);
  const trip = isRecent(seen.end, at) ? seen : assumedTrip(ctx, ride, seen);
  return complete(ctx, tx, ride, { trip, change }, { actorId: operatorId, detail: 'by an operator' });
}
