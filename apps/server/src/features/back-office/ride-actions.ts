import { isActive, refundFlags, Refusal, rideFlagSchema, type RouteArgs } from '@ride/contract';
import type { RideRow } from '../../database/tables/rides';
import { transact, type Tx } from '../../database/transact';
import { findActiveRide } from '../../shared/ride-queries';
import { describeAmount } from '../action-log/detail';
import { logAction } from '../action-log/log-action';
import { recordPaid, refund, refundId, waive } from '../payments/adjustments';
import { billAfterwards } from '../payments/collect';
import { balanceOf } from '../payments/ledger';
import { markBilled } from '../rides/billable';
import { cancelAsOperator } from '../rides/cancel-ride';
import { changeEndedRide, changeRide, type RideEvent } from '../rides/change-ride';
import { completeAsOperator } from '../rides/complete-trip';
import { clearFlags, leaveRefundQueue } from '../rides/flags';
import { measureAhead } from '../rides/measure-ahead';
import { lockRide } from '../rides/ride-rows';
import type { BackOfficeDeps } from './deps';
import { assertRideSeen } from './ride-record';

async function lockSeenRide(tx: Tx, { rideId, seen }: { rideId: string; seen?: string }): Promise<RideRow> {
  const ride = await lockRide(tx, rideId);
  await assertRideSeen(tx, ride, seen);
  return ride;
}

export function refundRide(
  ctx: BackOfficeDeps,
  input: RouteArgs<'refundRide'>,
  operatorId: string,
): Promise<void> {
  const { rideId, amount, reason, key, seen } = input;
  return transact(ctx, async (tx) => {
    const ride = await lockRide(tx, rideId);
    const by = { operatorId, note: reason, check: () => assertRideSeen(tx, ride, seen) };
    if (!(await refund(ctx, tx, { ...by, rideId, riderId: ride.riderId, amount, key }))) return;
    await clearFlags(ctx, tx, [rideId], [...refundFlags, 'refund_declined']);
    const entry = { detail: describeAmount(ctx, amount, reason), adjustmentId: refundId(rideId, key) };
    await logAction(ctx, tx.db, { operatorId, action: 'ride.refunded', targetId: rideId, ...entry });
  });
}

/** The ride under way that is to collect this rider's balance. */
async function lockCarrier(tx: Tx, riderId: string): Promise<RideRow | null> {
  const active = await findActiveRide(tx.db, riderId);
  return active?.riderId === riderId ? lockRide(tx, active.id) : null;
}

/** Or its driver would still ask in cash for what is no longer owed. */
async function lowerCarried(
  ctx: BackOfficeDeps,
  tx: Tx,
  carrier: RideRow | null,
  event: RideEvent,
): Promise<void> {
  if (!carrier || !isActive(carrier.status)) return;
  const balanceDue = await balanceOf(tx.db, 'rider', carrier.riderId);
  if (balanceDue < carrier.balanceDue) await changeRide(ctx, tx, carrier, { balanceDue }, event);
}

export function recordBalancePaid(
  ctx: BackOfficeDeps,
  { rideId, amount, paidTo, reason, key, seen }: RouteArgs<'recordBalancePaid'>,
  operatorId: string,
): Promise<void> {
  return transact(ctx, async (tx) => {
    const ride = await lockRide(tx, rideId);
    const driverId = paidTo === 'driver' ? ride.driverId : null;
    if (paidTo === 'driver' && !driverId) throw Refusal.ofField('paidTo', 'invalid');
    const carrier = await lockCarrier(tx, ride.riderId);
    const by = { operatorId, note: reason, check: () => assertRideSeen(tx, ride, seen) };
    if (!(await recordPaid(ctx, tx, { ...by, riderId: ride.riderId, driverId, amount, key }))) return;
    await lowerCarried(ctx, tx, carrier, { event: 'balance_paid', actorId: operatorId });
    const detail = describeAmount(ctx, amount, reason);
    await logAction(ctx, tx.db, { operatorId, action: 'balance.paid', targetId: rideId, detail });
  });
}

export function waiveBalance(
  ctx: BackOfficeDeps,
  { rideId, reason, seen }: RouteArgs<'waiveBalance'>,
  operatorId: string,
): Promise<void> {
  return transact(ctx, async (tx) => {
    const ride = await lockRide(tx, rideId);
    const { riderId } = ride;
    const carrier = await lockCarrier(tx, riderId);
    await assertRideSeen(tx, ride, seen);
    const { amount, rideIds } = await waive(ctx, tx, { riderId, operatorId, note: reason });
    await lowerCarried(ctx, tx, carrier, { event: 'balance_waived', actorId: operatorId });
    await leaveRefundQueue(ctx, tx, rideIds);
    const detail = describeAmount(ctx, amount, reason);
    await logAction(ctx, tx.db, { operatorId, action: 'balance.waived', targetId: rideId, detail });
  });
}

export function billDistance(
  ctx: BackOfficeDeps,
  input: RouteArgs<'billDistance'>,
  operatorId: string,
): Promise<void> {
  return transact(ctx, async (tx) => {
    const { ride, driverId, amount } = await markBilled(ctx, tx, await lockSeenRide(tx, input), operatorId);
    await billAfterwards(ctx, tx, { ...ride, driverId }, amount);
    const detail = describeAmount(ctx, amount);
    await logAction(ctx, tx.db, { operatorId, action: 'ride.distance_billed', targetId: ride.id, detail });
  });
}

export async function endRide(
  ctx: BackOfficeDeps,
  { rideId, outcome, reason, seen }: RouteArgs<'endRide'>,
  operatorId: string,
): Promise<void> {
  const [end, action] =
    outcome === 'complete' ? [completeAsOperator, 'ride.completed'] : [cancelAsOperator, 'ride.cancelled'];
  const measured = await measureAhead(ctx, rideId, ctx.clock.now());
  return transact(ctx, async (tx) => {
    await end(ctx, tx, await lockSeenRide(tx, { rideId, seen }), operatorId, measured);
    await clearFlags(ctx, tx, [rideId], ['silent_driver']);
    await logAction(ctx, tx.db, { operatorId, action, targetId: rideId, detail: reason });
  });
}

export function clearAllFlags(
  ctx: BackOfficeDeps,
  { rideId, seen }: RouteArgs<'clearFlags'>,
  operatorId: string,
): Promise<void> {
  return transact(ctx, async (tx) => {
    const ride = await lockSeenRide(tx, { rideId, seen });
    // Off the queue, nobody would ever approve it.
    if (ride.heldFare > 0) await changeEndedRide(tx, ride, { heldFare: 0 });
    await clearFlags(ctx, tx, [rideId], rideFlagSchema.options);
    await logAction(ctx, tx.db, { operatorId, action: 'ride.flags_cleared', targetId: rideId });
  });
}
