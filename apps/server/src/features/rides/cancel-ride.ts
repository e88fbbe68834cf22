import {
  afterCancel,
  assertCancelReason,
  cancelCost,
  type CancelReason,
  meteredFare,
  type RideFlag,
  stepForDriverCancel,
  timing,
} from '@ride/contract';
import type { Handler } from '../../core/feature';
import type { RideRow } from '../../database/tables/rides';
import type { Tx } from '../../database/transact';
import { isBlocked } from '../accounts/users';
import { endRide, type RideEvent } from './change-ride';
import type { RidesDeps } from './deps';
import { closeOffer } from './dispatch/end-offer';
import { raiseFlag } from './flags';
import { actualColumns, type DrivenTrip, measureTrip } from './measure-trip';
import { assertSide } from './ride-rows';
import { searchAgain } from './search-again';
import { applyTap, type TapScope } from './taps';

export interface Cancellation {
  by: NonNullable<RideRow['cancelledBy']>;
  reason: CancelReason | null;
  fee: number;
  source: Pick<RideEvent, 'actorId' | 'tapKey'>;
  /** When the driver first tapped, if the cancel waited offline. The trip is measured up to then. */
  tappedAt?: number;
}

/** Flags a trip that is cut short, and measures what was driven. Null before Start. */
async function cutShort(
  ctx: RidesDeps,
  tx: Tx,
  ride: RideRow,
  tappedAt = ctx.clock.now(),
): Promise<DrivenTrip | null> {
  if (ride.status !== 'in_progress') return null;
  await raiseFlag(ctx, tx, ride.id, 'cancelled_after_start');
  return measureTrip(ctx, tx.db, ride, Math.max(tappedAt, ride.startedAt ?? tappedAt));
}

export async function cancel(ctx: RidesDeps, tx: Tx, ride: RideRow, how: Cancellation): Promise<RideRow> {
  const { by, reason, fee, source } = how;
  const at = ctx.clock.now();
  const change = afterCancel(ride, how, at);
  await closeOffer(ctx, tx, ride, 'cancelled');
  const driven = await cutShort(ctx, tx, ride, how.tappedAt);
  const patch = {
    ...change,
    ...(driven && { ...actualColumns(driven), unbilledFare: Math.max(0, meteredFare(ride, driven) - fee) }),
  };
  const detail = reason ? `by the ${by}: ${reason}` : `by the ${by}`;
  return endRide(ctx, tx, ride, { kind: 'cancelled', fee, at }, patch, {
    event: change.status,
    detail,
    ...source,
  });
}

/** The driver leaves. The first time the ride searches again; the second time, or with a blocked rider, it ends, free. */
export async function dropDriver(
  ctx: RidesDeps,
  tx: Tx,
  ride: RideRow,
  how: Omit<Cancellation, 'fee'>,
): Promise<RideRow> {
  const step = stepForDriverCancel(ride.formerDriverId !== null);
  if (step === 'cancel' || (await isBlocked(tx.db, ride.riderId)))
    return cancel(ctx, tx, ride, { ...how, fee: 0 });
  return searchAgain(ctx, tx, ride, how, await cutShort(ctx, tx, ride, how.tappedAt));
}

interface RiderCancel {
  reason: CancelReason | null;
  tapAgeMs: number;
  receivedAt: number;
}

function refundFlagsFor(
  ctx: RidesDeps,
  ride: RideRow,
  { reason, tapAgeMs, receivedAt }: RiderCancel,
): RideFlag[] {
  const flags: RideFlag[] = [];
  // A driver who is still on the way is late by what they have yet to drive, too.
  const arrivesAt = ride.arrivedAt ?? receivedAt + (ctx.tracker.whereIs(ride.id).location?.etaS ?? 0) * 1000;
  // No tap is older than its ride, so such an age counts as the longest that a tap can wait.
  const ageMs = receivedAt - tapAgeMs < ride.requestedAt ? Math.min(tapAgeMs, timing.tapQueueMs) : tapAgeMs;
  const wasFreeWhenTapped = cancelCost(ride.acceptedAt, ride.cancelFee, receivedAt - ageMs) === 0;
  if (wasFreeWhenTapped) flags.push('cancelled_offline_in_time');
  if (arrivesAt - (ride.promisedPickupAt ?? arrivesAt) >= timing.latePickupMs) flags.push('driver_late');
  if (reason === 'driver_mismatch') flags.push('driver_mismatch');
  return flags;
}

async function cancelAsRider(
  ctx: RidesDeps,
  { tx, ride, by: source }: TapScope,
  tap: RiderCancel,
): Promise<RideRow> {
  const { reason, receivedAt } = tap;
  assertCancelReason('rider', reason);
  const fee = cancelCost(ride.acceptedAt, ride.cancelFee, receivedAt);
  const cancelled = await cancel(ctx, tx, ride, { by: 'rider', reason, fee, source });
  if (fee > 0) {
    for (const flag of refundFlagsFor(ctx, ride, tap)) await raiseFlag(ctx, tx, ride.id, flag);
  }
  if (reason === 'driver_mismatch' && ride.driverId) await ctx.onDriverMismatch(tx, ride.id, ride.riderId);
  return cancelled;
}

async function cancelAsDriver(
  ctx: RidesDeps,
  { tx, ride, side, by: source }: TapScope,
  reason: CancelReason | null,
  tappedAt: number,
): Promise<RideRow> {
  assertSide(side, 'driver');
  assertCancelReason('driver', reason);
  if (reason === 'rider_no_show') await raiseFlag(ctx, tx, ride.id, 'rider_no_show');
  return dropDriver(ctx, tx, ride, { by: 'driver', reason, source, tappedAt });
}

export const cancelRide: Handler<'cancelRide', RidesDeps> = async (ctx, tap, user) => {
  const receivedAt = ctx.clock.now();
  const reason = tap.reason ?? null;
  return applyTap(ctx, tap, user.id, (scope) =>
    scope.side === 'rider'
      ? cancelAsRider(ctx, scope, { reason, tapAgeMs: tap.tapAgeMs, receivedAt })
      : cancelAsDriver(ctx, scope, reason, receivedAt - tap.tapAgeMs),
  );
};

/** Free for the rider. */
export function cancelAsOperator(
  ctx: RidesDeps,
  tx: Tx,
  ride: RideRow,
  operatorId: string,
): Promise<RideRow> {
  return cancel(ctx, tx, ride, { by: 'operator', reason: null, fee: 0, source: { actorId: operatorId } });
}
