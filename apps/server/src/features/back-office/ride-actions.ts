import { isActive, rideFlagSchema, type RouteArgs } from '@ride/contract';
import { transact } from '../../database/transact';
import { findActiveRide } from '../../shared/ride-queries';
import { describeAmount } from '../action-log/detail';
import { logAction } from '../action-log/log-action';
import { refund, waive } from '../payments/adjustments';
import { billAfterwards } from '../payments/collect';
import { markBilled } from '../rides/billable';
import { cancelAsOperator } from '../rides/cancel-ride';
import { changeRide } from '../rides/change-ride';
import { completeAsOperator } from '../rides/complete-trip';
import { clearFlags, leaveRefundQueue } from '../rides/flags';
import { findRide, lockRide } from '../rides/ride-rows';
import type { BackOfficeDeps } from './deps';

export function refundRide(
  ctx: BackOfficeDeps,
  input: RouteArgs<'refundRide'>,
  operatorId: string,
): Promise<void> {
  const { rideId, amount, reason, key } = input;
  return transact(ctx, async (tx) => {
    const { riderId } = await lockRide(tx, rideId);
    if (!(await refund(ctx, tx, { rideId, riderId, amount, key, operatorId, note: reason }))) return;
    await leaveRefundQueue(ctx, tx, [rideId]);
    const detail = describeAmount(ctx, amount, reason);
    await logAction(ctx, tx.db, { operatorId, action: 'ride.refunded', targetId: rideId, detail });
  });
}

export function waiveBalance(
  ctx: BackOfficeDeps,
  { rideId, reason }: RouteArgs<'waiveBalance'>,
  operatorId: string,
): Promise<void> {
  return transact(ctx, async (tx) => {
    const { riderId } = await findRide(tx.db, rideId);
    const active = await findActiveRide(tx.db, riderId);
    const carrier = active?.riderId === riderId ? await lockRide(tx, active.id) : null;
    const { amount, rideIds } = await waive(ctx, tx, { riderId, operatorId, note: reason });
    // Or the driver of the ride under way would still ask for it in cash.
    if (carrier && isActive(carrier.status) && carrier.balanceDue > 0) {
      await changeRide(ctx, tx, carrier, { balanceDue: 0 }, { event: 'balance_waived', actorId: operatorId });
    }
    await leaveRefundQueue(ctx, tx, rideIds);
    const detail = describeAmount(ctx, amount, reason);
    await logAction(ctx, tx.db, { operatorId, action: 'balance.waived', targetId: rideId, detail });
  });
}

export function billDistance(
  ctx: BackOfficeDeps,
  { rideId }: RouteArgs<'billDistance'>,
  operatorId: string,
): Promise<void> {
  return transact(ctx, async (tx) => {
    const { ride, driverId, amount } = await markBilled(ctx, tx, await lockRide(tx, rideId), operatorId);
    await billAfterwards(ctx, tx, { ...ride, driverId }, amount);
    const detail = describeAmount(ctx, amount);
    await logAction(ctx, tx.db, { operatorId, action: 'ride.distance_billed', targetId: rideId, detail });
  });
}

export function endRide(
  ctx: BackOfficeDeps,
  { rideId, outcome, reason }: RouteArgs<'endRide'>,
  operatorId: string,
): Promise<void> {
  const [end, action] =
    outcome === 'complete' ? [completeAsOperator, 'ride.completed'] : [cancelAsOperator, 'ride.cancelled'];
  return transact(ctx, async (tx) => {
    await end(ctx, tx, await lockRide(tx, rideId), operatorId);
    await clearFlags(ctx, tx, [rideId], ['silent_driver']);
    await logAction(ctx, tx.db, { operatorId, action, targetId: rideId, detail: reason });
  });
}

export function clearAllFlags(
  ctx: BackOfficeDeps,
  { rideId }: RouteArgs<'clearFlags'>,
  operatorId: string,
): Promise<void> {
  return transact(ctx, async (tx) => {
    await lockRide(tx, rideId);
    await clearFlags(ctx, tx, [rideId], rideFlagSchema.options);
    await logAction(ctx, tx.db, { operatorId, action: 'ride.flags_cleared', targetId: rideId });
  });
}
