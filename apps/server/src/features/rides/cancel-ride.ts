import {
  afterCancel,
  assertCancelReason,
  cancelCost,
  type CancelReason,
  isActive,
  meteredFare,
  stepForDriverCancel,
} from '@ride/contract';
import type { Handler } from '../../core/feature';
import type { RideRow } from '../../database/tables/rides';
import type { Tx } from '../../database/transact';
import { isBlocked } from '../accounts/users';
import { endRide, type RideEvent } from './change-ride';
import type { RidesDeps } from './deps';
import { closeOffer } from './dispatch/end-offer';
import { reviewFee, type RiderCancel } from './fee-review';
import { raiseFlag } from './flags';
import { drivenTrip, measureAhead, type MeasuredAhead } from './measure-ahead';
import { actualColumns, type DrivenTrip } from './measure-trip';
import { assertWaitedAtPickup } from './no-show';
import { flagRepeatedCancels } from './repeat-offences';
import { assertSide, findRide } from './ride-rows';
import { searchAgain } from './search-again';
import { applyTap, type TapScope, timeOfTap } from './taps';

export interface Cancellation {
  by: NonNullable<RideRow['cancelledBy']>;
  reason: CancelReason | null;
  fee: number;
  /** Whether the driver gets their share of the fee, once it is collected. */
  isShared?: boolean;
  source: Pick<RideEvent, 'actorId' | 'tapKey'>;
  /** When the driver first tapped, if the cancel waited offline. The trip is measured up to then. */
  tappedAt?: number;
  measured?: MeasuredAhead;
}

/** Flags a trip that is cut short, and says what was driven. Null before Start. */
async function cutShort(
  ctx: RidesDeps,
  tx: Tx,
  ride: RideRow,
  { tappedAt = ctx.clock.now(), measured }: Pick<Cancellation, 'tappedAt' | 'measured'>,
): Promise<DrivenTrip | null> {
  if (ride.status !== 'in_progress') return null;
  await raiseFlag(ctx, tx, ride.id, 'cancelled_after_start');
  return drivenTrip(ctx, tx.db, ride, Math.max(tappedAt, ride.startedAt ?? tappedAt), measured);
}

export async function cancel(ctx: RidesDeps, tx: Tx, ride: RideRow, how: Cancellation): Promise<RideRow> {
  const { by, reason, fee, isShared = false, source } = how;
  const at = ctx.clock.now();
  const change = afterCancel(ride, how, at);
  await closeOffer(ctx, tx, ride, by === 'rider' ? 'cancelled' : 'withdrawn');
  const driven = await cutShort(ctx, tx, ride, how);
  const patch = {
    ...change,
    unsharedFee: isShared ? 0 : fee,
    ...(driven && { ...actualColumns(driven), unbilledFare: Math.max(0, meteredFare(ride, driven) - fee) }),
  };
  const detail = reason ? `by the ${by}: ${reason}` : `by the ${by}`;
  return endRide(ctx, tx, ride, { kind: 'cancelled', fee, isShared, at }, patch, {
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
  return searchAgain(ctx, tx, ride, how, await cutShort(ctx, tx, ride, how));
}

async function cancelAsRider(
  ctx: RidesDeps,
  { tx, ride, by: source }: TapScope,
  tap: RiderCancel,
  measured: MeasuredAhead,
): Promise<RideRow> {
  const { reason, receivedAt } = tap;
  assertCancelReason('rider', reason);
  const fee = cancelCost(ride.acceptedAt, ride.cancelFee, receivedAt);
  const review = fee > 0 ? await reviewFee(ctx, tx.db, ride, tap) : { flags: [], isShared: false };
  const cancelled = await cancel(ctx, tx, ride, {
    by: 'rider',
    reason,
    fee,
    isShared: review.isShared,
    measured,
    source,
  });
  for (const flag of review.flags) await raiseFlag(ctx, tx, ride.id, flag);
  await flagRepeatedCancels(ctx, tx, ride, { by: 'rider', reason, fee });
  if (reason === 'driver_mismatch' && ride.driverId) await ctx.onDriverMismatch(tx, ride.id, ride.riderId);
  return cancelled;
}

async function cancelAsDriver(
  ctx: RidesDeps,
  { tx, ride, side, by: source }: TapScope,
  reason: CancelReason | null,
  tappedAt: number,
  measured: MeasuredAhead,
): Promise<RideRow> {
  assertSide(side, 'driver');
  assertCancelReason('driver', reason);
  if (reason === 'rider_no_show' && isActive(ride.status)) {
    await assertWaitedAtPickup(ctx, tx.db, ride, tappedAt);
    await raiseFlag(ctx, tx, ride.id, 'rider_no_show');
  }
  const dropped = await dropDriver(ctx, tx, ride, { by: 'driver', reason, source, tappedAt, measured });
  await flagRepeatedCancels(ctx, tx, ride, { by: 'driver', reason, fee: 0 });
  return dropped;
}

export const cancelRide: Handler<'cancelRide', RidesDeps> = async (ctx, tap, user) => {
  const receivedAt = ctx.clock.now();
  const reason = tap.reason ?? null;
  const tappedAt = timeOfTap(tap, receivedAt);
  const isRider = (await findRide(ctx.db, tap.rideId)).riderId === user.id;
  const measured = await measureAhead(ctx, tap.rideId, isRider ? receivedAt : tappedAt, user.id);
  return applyTap(ctx, { ...tap, asks: ['cancel', reason] }, user.id, (scope) =>
    scope.side === 'rider'
      ? cancelAsRider(ctx, scope, { reason, tapAgeMs: tap.tapAgeMs, receivedAt }, measured)
      : cancelAsDriver(ctx, scope, reason, tappedAt, measured),
  );
};

/** Free for the rider. */
export function cancelAsOperator(
  ctx: RidesDeps,
  tx: Tx,
  ride: RideRow,
  operatorId: string,
  measured: MeasuredAhead,
): Promise<RideRow> {
  return cancel(ctx, tx, ride, {
    by: 'operator',
    reason: null,
    fee: 0,
    source: { actorId: operatorId },
    measured,
  });
}
