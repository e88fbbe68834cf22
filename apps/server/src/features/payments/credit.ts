import type { Db } from '../../database/open-database';
import { type Placeholders, precompiled } from '../../database/precompiled';
import type { Tx } from '../../database/transact';
import { addClaims, type Share, splitShares } from './claims';
import { post, sumOf } from './ledger';
import type { PayableRide } from './ride-payments';

const selectCredit = precompiled((db, { riderId }: Placeholders<{ riderId: string }>) =>
  db
    .selectFrom('claims')
    .select(['id', 'rideId', 'amount'])
    .where('riderId', '=', riderId)
    .where('state', '=', 'credit')
    .orderBy('id'),
);

/** Cash that a rider paid beyond a fare, and that no later ride has used. */
export async function creditOf(db: Db, riderId: string): Promise<number> {
  return sumOf(await selectCredit(db, { riderId }));
}

/** Pays what it can of `owed` from the rider's credit, and returns the rest. The caller has locked the payer. */
export async function spendCredit(tx: Tx, ride: PayableRide, owed: Share[], at: number): Promise<Share[]> {
  const { id: rideId, riderId } = ride;
  let rest = owed;
  for (const credit of await selectCredit(tx.db, { riderId })) {
    const [covered, uncovered] = splitShares(rest, credit.amount);
    const [, left] = splitShares([credit], sumOf(covered));
    const cashRideId = credit.rideId;
    await tx.db.deleteFrom('claims').where('id', '=', credit.id).execute();
    await addClaims(tx, covered, { riderId, state: 'paid_in_cash', cashRideId });
    await addClaims(tx, left, { riderId, state: 'credit', cashRideId });
    rest = uncovered;
  }
  await post(tx, { at, rideId, riderId }, { credit_used: sumOf(owed) - sumOf(rest) });
  return rest;
}
