import type { Tx } from '../../database/transact';
import { addClaims, splitShares } from './claims';
import type { PaymentsDeps } from './deps';
import { lockPayer, post, sumOf } from './ledger';
import type { PayableRide } from './ride-payments';

/** Turns up to `amount` of what was booked as paid on this ride back into the rider's debt. Refunded cash stays paid. */
async function reopenClaims(
  tx: Tx,
  { id: cashRideId, riderId }: PayableRide,
  amount: number,
): Promise<number> {
  const paid = await tx.db
    .deleteFrom('claims')
    .where('cashRideId', '=', cashRideId)
    .where('state', '=', 'paid_in_cash')
    .where('refunded', '=', 0)
    .returning(['id', 'rideId', 'amount'])
    .execute();
  const [unpaid, stillPaid] = splitShares(
    paid.toSorted((a, b) => a.id - b.id),
    amount,
  );
  await addClaims(tx, unpaid, { riderId, state: 'due' });
  await addClaims(tx, stillPaid, { riderId, state: 'paid_in_cash', cashRideId });
  return sumOf(unpaid);
}

/** Takes back the credit that this ride's cash gave, where it is still unused. */
async function withdrawCredit({ db }: Tx, rideId: string): Promise<number> {
  const credit = db.deleteFrom('claims').where('cashRideId', '=', rideId).where('state', '=', 'credit');
  return sumOf(await credit.returning('amount').execute());
}

export async function correctCash(
  ctx: PaymentsDeps,
  tx: Tx,
  ride: PayableRide,
  difference: number,
): Promise<void> {
  const { id: rideId, riderId, driverId } = ride;
  const facts = { at: ctx.clock.now(), rideId, riderId, driverId };
  await lockPayer(tx, riderId);
  if (difference < 0) {
    const withdrawn = await withdrawCredit(tx, rideId);
    const reopened = await reopenClaims(tx, ride, -difference - withdrawn);
    await post(tx, facts, { credit_withdrawn: withdrawn, cash_short: reopened });
  }
  if (difference > 0) {
    await addClaims(tx, [{ rideId, amount: difference }], { riderId, state: 'credit', cashRideId: rideId });
    await post(tx, facts, { cash_over: difference });
  }
}
