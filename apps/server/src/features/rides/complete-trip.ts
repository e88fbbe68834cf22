import { afterComplete, timing } from '@ride/contract';
import type { Handler } from '../../core/feature';
import type { RideRow } from '../../database/tables/rides';
import type { Tx } from '../../database/transact';
import { routeIfAny } from '../../shared/routing';
import { endRide, type RideEvent } from './change-ride';
import type { RidesDeps } from './deps';
import { reviewFare } from './fare-review';
import { raiseFlag } from './flags';
import { drivenTrip, measureAhead, type MeasuredAhead } from './measure-ahead';
import { actualColumns, type DrivenTrip, isRecent, positionAt, startOf, TRANSIT_MS } from './measure-trip';
import { plannedOf } from './planned-trip';
import { assertSide, dropoffOf } from './ride-rows';
import { applyTap, checkAtStop, timeOfTap } from './taps';
import { withUnseenEnd } from './unseen-end';

/** For a trip whose driver has gone silent: the route to the drop-off, and no more time than that route takes. */
function assumedTrip(ctx: RidesDeps, ride: RideRow, seen: DrivenTrip): DrivenTrip {
  const route = routeIfAny(ctx.city, ride.vehicleType, startOf(ride), dropoffOf(ride)) ?? plannedOf(ride);
  return {
    ...route,
    durationS: Math.min(seen.durationS, route.durationS),
    trusted: false,
    end: seen.end,
    stoodS: 0,
    hasGaps: true,
  };
}

async function complete(
  ctx: RidesDeps,
  tx: Tx,
  ride: RideRow,
  { trip, change }: { trip: DrivenTrip; change: ReturnType<typeof afterComplete> },
  by: Omit<RideEvent, 'event'>,
): Promise<RideRow> {
  const { fare, heldFare, flags } = reviewFare(ride, trip);
  for (const flag of flags) await raiseFlag(ctx, tx, ride.id, flag);
  const patch = { ...change, finalFare: fare, heldFare, ...actualColumns(trip) };
  const outcome = { kind: 'completed', fare, at: change.completedAt } as const;
  return endRide(ctx, tx, ride, outcome, patch, { event: change.status, ...by });
}

export const completeTrip: Handler<'completeTrip', RidesDeps> = async (ctx, tap, user) => {
  const tappedAt = timeOfTap(tap, ctx.clock.now());
  const measured = await measureAhead(ctx, tap.rideId, tappedAt, user.id);
  return applyTap(ctx, { ...tap, asks: ['complete'] }, user.id, async (scope) => {
    const { tx, ride, side, by } = scope;
    assertSide(side, 'driver');
    const change = afterComplete(ride, tappedAt);
    const at = change.completedAt;
    const position = await positionAt(ctx, tx.db, ride, at);
    await checkAtStop(ctx, scope, 'dropoff', { position, stop: dropoffOf(ride), confirmed: tap.confirmed });
    const seen = await drivenTrip(ctx, tx.db, ride, at, measured);
    return complete(ctx, tx, ride, { trip: withUnseenEnd(ctx, ride, seen, at), change }, by);
  });
};

/** Ends a trip for a driver who can't. */
export async function completeAsOperator(
  ctx: RidesDeps,
  tx: Tx,
  ride: RideRow,
  operatorId: string,
  measured: MeasuredAhead,
): Promise<RideRow> {
  const at = ctx.clock.now();
  const change = afterComplete(ride, at);
  const seen = await drivenTrip(ctx, tx.db, ride, at, measured);
  // The vehicle may have gone further since, and the flag lets the fare be corrected.
  if (at - seen.end.at > timing.tripPingMs + TRANSIT_MS) await raiseFlag(ctx, tx, ride.id, 'poor_track');
  const trip = isRecent(seen.end, at) ? seen : assumedTrip(ctx, ride, seen);
  return complete(ctx, tx, ride, { trip, change }, { actorId: operatorId, detail: 'by an operator' });
}
