import { Refusal } from '@ride/contract';
import type { Tx } from '../../database/transact';
import { type ByOperator, refund, waive } from './adjustments';
import type { PaymentsDeps } from './deps';
import { shareOut, takingsSoFar } from './driver-shares';
import { lockPayer, post, sumOf } from './ledger';
import { refundableOf } from './ride-money';
import type { PayableRide } from './ride-payments';

/**
 * Takes `amount` off a fare, and the driver's and the operator's shares with it. The rider is let off, or given
 * back, whatever they owe or have paid beyond `newTotal`, so an earlier refund is not given twice.
 */
export async function lowerFare(
  ctx: PaymentsDeps,
  tx: Tx,
  ride: PayableRide,
  { amount, newTotal, ...by }: ByOperator & { amount: number; newTotal: number },
): Promise<void> {
  const { id: rideId, riderId, driverId } = ride;
  const at = ctx.clock.now();
  await lockPayer(tx, riderId);
  const claims = await tx.db.selectFrom('claims').selectAll().where('rideId', '=', rideId).execute();
  if (claims.some(({ state }) => state === 'collecting')) throw new Refusal('payment_pending');

  const before = await takingsSoFar(tx, ride);
  const { payout, commission } = await shareOut(ctx, tx, ride, { kind: 'fare', amount: -amount, at, before });
  await post(
    tx,
    { at, rideId, riderId, driverId },
    { payout_reversed: -payout, commission_reversed: -commission },
  );

  const due = sumOf(claims.filter(({ state }) => state === 'due'));
  const paid = claims.reduce((sum, claim) => sum + refundableOf(claim), 0);
  const tooMuch = due + paid - newTotal;
  const waived = Math.min(due, tooMuch);
  if (waived > 0) await waive(ctx, tx, { ...by, riderId, only: { rideId, amount: waived } });
  if (tooMuch > due)
    await refund(ctx, tx, { ...by, rideId, riderId, amount: tooMuch - due, key: ctx.random.id() });
}
