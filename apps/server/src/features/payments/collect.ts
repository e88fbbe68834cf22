import { type Placeholders, precompiled } from '../../database/precompiled';
import type { Tx } from '../../database/transact';
import { addClaims, type Share, splitShares, takeDue } from './claims';
import { spendCredit } from './credit';
import type { PaymentsDeps } from './deps';
import { bookCancelFee, shareCollectedFees, shareOut, takingsSoFar } from './driver-shares';
import { lockPayer, post, sumOf } from './ledger';
import { callAfterCommit, type Intent, intentOnHold } from './operations';
import type { PayableRide, RideOutcome } from './ride-payments';
import { release } from './settle-operation';

const closeHold = precompiled(
  (db, { rideId, closedAt }: Placeholders<{ rideId: string; closedAt: number }>) =>
    db.updateTable('holds').set({ closedAt }).where('rideId', '=', rideId).returningAll(),
);

function priceOf(outcome: RideOutcome): number {
  if (outcome.kind === 'no_driver') return 0;
  return outcome.kind === 'completed' ? outcome.fare : outcome.fee;
}

export async function recordOutcome(
  ctx: PaymentsDeps,
  tx: Tx,
  ride: PayableRide,
  outcome: RideOutcome,
): Promise<{ balanceCollected: number }> {
  const { id: rideId, riderId } = ride;
  const completed = outcome.kind === 'completed';
  await lockPayer(tx, riderId);
  const hold = (await closeHold(tx.db, { rideId, closedAt: ctx.clock.now() })).at(0);

  const earlier = completed ? await takeDue(tx, riderId, ride.balanceDue) : [];
  const own = { rideId, amount: priceOf(outcome) };
  if (completed)
    await bookFare(ctx, tx, ride, { amount: own.amount, at: outcome.at, before: 0 }, sumOf(earlier));
  if (outcome.kind === 'cancelled') await bookCancelFee(ctx, tx, ride, outcome);
  const owed = completed ? await spendCredit(tx, ride, [own, ...earlier], ctx.clock.now()) : [own];

  if (hold?.holdRef) {
    const [covered, extra] = splitShares(owed, hold.amount);
    if (covered.length === 0) await release(ctx, tx, hold);
    else await collectByCard(ctx, tx, covered, intentOnHold(hold, hold.holdRef, 'capture', sumOf(covered)));
    await chargeCard(ctx, tx, ride, extra);
  } else {
    const [shares] = splitShares(owed, Infinity);
    await (completed ? collectCash : leaveDue)(ctx, tx, ride, shares);
  }
  if (sumOf(earlier) > 0) await shareCollectedFees(ctx, tx, riderId);
  return { balanceCollected: sumOf(owed) - own.amount };
}

/** Bills more for a ride that has ended: to its card if it had one, and otherwise to the rider's balance. */
export async function billAfterwards(
  ctx: PaymentsDeps,
  tx: Tx,
  ride: PayableRide,
  amount: number,
): Promise<void> {
  await lockPayer(tx, ride.riderId);
  await bookFare(ctx, tx, ride, { amount, at: ctx.clock.now(), before: await takingsSoFar(tx, ride) }, 0);
  await chargeCard(ctx, tx, ride, [{ rideId: ride.id, amount }]);
}

/** The driver earns their share of a fare at once. Whether the rider pays is the operator's risk. */
async function bookFare(
  ctx: PaymentsDeps,
  tx: Tx,
  ride: PayableRide,
  takings: { amount: number; at: number; before: number },
  earlierBalance: number,
): Promise<void> {
  const { id: rideId, riderId, driverId } = ride;
  const shares = await shareOut(ctx, tx, ride, { kind: 'fare', ...takings });
  await post(
    tx,
    { at: ctx.clock.now(), rideId, riderId, driverId },
    { ...shares, earlier_balance: earlierBalance },
  );
}

async function collectByCard(ctx: PaymentsDeps, tx: Tx, shares: Share[], intent: Intent): Promise<void> {
  const operation = await callAfterCommit(ctx, tx, intent);
  await addClaims(tx, shares, { riderId: intent.riderId, state: 'collecting', operationId: operation.id });
}

async function chargeCard(ctx: PaymentsDeps, tx: Tx, ride: PayableRide, shares: Share[]): Promise<void> {
  if (shares.length === 0) return;
  const card = await tx.db
    .selectFrom('holds')
    .innerJoin('cards', 'cards.id', 'holds.cardId')
    .select(['cards.id as cardId', 'cards.providerRef as targetRef'])
    .where('holds.rideId', '=', ride.id)
    .executeTakeFirst();
  if (!card) return leaveDue(ctx, tx, ride, shares);
  const { id: rideId, riderId } = ride;
  await collectByCard(ctx, tx, shares, { kind: 'charge', ...card, amount: sumOf(shares), riderId, rideId });
}

async function collectCash(ctx: PaymentsDeps, tx: Tx, ride: PayableRide, shares: Share[]): Promise<void> {
  const { id: rideId, riderId, driverId } = ride;
  await addClaims(tx, shares, { riderId, state: 'paid_in_cash', cashRideId: rideId });
  await post(tx, { at: ctx.clock.now(), rideId, riderId, driverId }, { cash_payment: sumOf(shares) });
}

async function leaveDue(
  ctx: PaymentsDeps,
  tx: Tx,
  { id: rideId, riderId }: PayableRide,
  shares: Share[],
): Promise<void> {
  await addClaims(tx, shares, { riderId, state: 'due' });
  await post(tx, { at: ctx.clock.now(), rideId, riderId }, { unpaid: sumOf(shares) });
}
