import { type Earning, splitFare } from '@ride/contract';
import type { Insertable } from 'kysely';
import { type Placeholders, precompiled } from '../../database/precompiled';
import type { PaymentTables } from '../../database/tables/payments';
import type { Tx } from '../../database/transact';
import { dayIn } from '../../shared/city-days';
import { addClaims, type Share, splitShares, takeDue } from './claims';
import { spendCredit } from './credit';
import type { PaymentsDeps } from './deps';
import { lockPayer, post, sumOf } from './ledger';
import { callAfterCommit, type Intent, intentOnHold } from './operations';
import type { PayableRide, RideOutcome } from './ride-payments';
import { release } from './settle-operation';

interface Price {
  kind: Earning['kind'];
  amount: number;
  at: number;
  /** What the driver's share has already been taken from. The commission is rounded once, on the sum. */
  billedBefore?: number;
}

const closeHold = precompiled(
  (db, { rideId, closedAt }: Placeholders<{ rideId: string; closedAt: number }>) =>
    db.updateTable('holds').set({ closedAt }).where('rideId', '=', rideId).returningAll(),
);

const addEarning = precompiled((db, earning: Placeholders<Insertable<PaymentTables['earnings']>>) =>
  db
    .insertInto('earnings')
    .values(earning)
    .onConflict((conflict) =>
      conflict.columns(['rideId', 'driverId']).doUpdateSet((eb) => ({
        kind: earning.kind,
        fare: eb('earnings.fare', '+', earning.fare),
        commission: eb('earnings.commission', '+', earning.commission),
        payout: eb('earnings.payout', '+', earning.payout),
      })),
    ),
);

function priceOf(outcome: RideOutcome): Price | null {
  if (outcome.kind === 'completed') return { kind: 'fare', amount: outcome.fare, at: outcome.at };
  if (outcome.kind === 'no_driver' || outcome.fee === 0) return null;
  return { kind: 'cancel_fee', amount: outcome.fee, at: outcome.at };
}

export async function recordOutcome(
  ctx: PaymentsDeps,
  tx: Tx,
  ride: PayableRide,
  outcome: RideOutcome,
): Promise<{ balanceCollected: number }> {
  const { id: rideId, riderId } = ride;
  const price = priceOf(outcome);
  const completed = outcome.kind === 'completed';
  await lockPayer(tx, riderId);
  const hold = (await closeHold(tx.db, { rideId, closedAt: ctx.clock.now() })).at(0);

  const earlier = completed ? await takeDue(tx, riderId, ride.balanceDue) : [];
  if (price) await bookEarning(ctx, tx, ride, price, sumOf(earlier));
  const own = { rideId, amount: price?.amount ?? 0 };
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
  const earned = await tx.db
    .selectFrom('earnings')
    .select('fare')
    .where('rideId', '=', ride.id)
    .where('driverId', '=', ride.driverId)
    .executeTakeFirst();
  const price: Price = { kind: 'fare', amount, at: ctx.clock.now(), billedBefore: earned?.fare };
  await bookEarning(ctx, tx, ride, price, 0);
  await chargeCard(ctx, tx, ride, [{ rideId: ride.id, amount }]);
}

/** The driver earns their share at once. Whether the rider pays is the operator's risk. */
async function bookEarning(
  ctx: PaymentsDeps,
  tx: Tx,
  { id: rideId, riderId, driverId, commissionBp }: PayableRide,
  { kind, amount: fare, at, billedBefore = 0 }: Price,
  earlierBalance: number,
): Promise<void> {
  if (!driverId) throw new Error(`Ride ${rideId} has a price and no driver to earn it.`);
  const commissionOn = (total: number): number => splitFare(total, commissionBp).commission;
  const commission = commissionOn(billedBefore + fare) - commissionOn(billedBefore);
  const payout = fare - commission;
  const facts = { at: ctx.clock.now(), rideId, riderId, driverId };
  await post(tx, facts, { payout, commission, earlier_balance: earlierBalance });
  const day = dayIn(ctx.city.info.timeZone, at);
  await addEarning(tx.db, { rideId, driverId, kind, at, day, fare, commission, payout });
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
