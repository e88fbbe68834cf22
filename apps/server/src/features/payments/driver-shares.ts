import { type Earning, splitFare } from '@ride/contract';
import type { Insertable } from 'kysely';
import { type Placeholders, precompiled } from '../../database/precompiled';
import type { PaymentTables } from '../../database/tables/payments';
import type { Tx } from '../../database/transact';
import { dayIn } from '../../shared/city-days';
import type { PaymentsDeps } from './deps';
import { post } from './ledger';
import type { PayableRide } from './ride-payments';

interface Takings {
  kind: Earning['kind'];
  /** Negative when a fare is corrected down. */
  amount: number;
  at: number;
  /** What the driver's share has already been taken from. The commission is rounded once, on the sum. */
  before: number;
}

type SharedRide = Pick<PayableRide, 'id' | 'driverId' | 'commissionBp'>;

const addEarning = precompiled((db, earning: Placeholders<Insertable<PaymentTables['earnings']>>) =>
  db
    .insertInto('earnings')
    .values(earning)
    .onConflict((conflict) =>
      conflict.columns(['rideId', 'driverId']).doUpdateSet((eb) => ({
        // A ride has one cancel fee, so one of the two is a fare.
        kind: 'fare',
        fare: eb('earnings.fare', '+', earning.fare),
        commission: eb('earnings.commission', '+', earning.commission),
        payout: eb('earnings.payout', '+', earning.payout),
      })),
    ),
);

export async function takingsSoFar({ db }: Tx, { id, driverId }: SharedRide): Promise<number> {
  const earned = await db
    .selectFrom('earnings')
    .select('fare')
    .where('rideId', '=', id)
    .where('driverId', '=', driverId)
    .executeTakeFirst();
  return earned?.fare ?? 0;
}

/** Adds to the driver's earnings. The caller posts the two shares to the ledger. */
export async function shareOut(
  ctx: PaymentsDeps,
  tx: Tx,
  { id: rideId, driverId, commissionBp }: SharedRide,
  { kind, amount: fare, at, before }: Takings,
): Promise<{ payout: number; commission: number }> {
  if (!driverId) throw new Error(`Ride ${rideId} has a price and no driver to earn it.`);
  const commissionOn = (total: number): number => splitFare(total, commissionBp).commission;
  const commission = commissionOn(before + fare) - commissionOn(before);
  const payout = fare - commission;
  const day = dayIn(ctx.city.info.timeZone, at);
  await addEarning(tx.db, { rideId, driverId, kind, at, day, fare, commission, payout });
  return { payout, commission };
}

/** A cancel fee is the operator's until it has been collected, and for good if the driver was not coming. */
export async function bookCancelFee(
  ctx: PaymentsDeps,
  tx: Tx,
  { id: rideId, riderId, driverId, commissionBp }: PayableRide,
  { fee, isShared }: { fee: number; isShared: boolean },
): Promise<void> {
  await post(tx, { at: ctx.clock.now(), rideId, riderId, driverId }, { cancel_fee: fee });
  if (isShared && driverId && fee > 0)
    await tx.db
      .insertInto('pending_fee_shares')
      .values({ rideId, riderId, driverId, fee, commissionBp })
      .execute();
}

const takeCollectedFees = precompiled((db, { riderId }: Placeholders<{ riderId: string }>) =>
  db
    .deleteFrom('pending_fee_shares')
    .where('riderId', '=', riderId)
    .where('fee', '<=', ({ selectFrom }) =>
      selectFrom('claims')
        .select(({ fn }) => fn.sum<number>('amount').as('paid'))
        .whereRef('claims.rideId', '=', 'pending_fee_shares.rideId')
        .where('state', 'in', ['paid_by_card', 'paid_in_cash']),
    )
    .returningAll(),
);

/** Call it whenever a rider has paid something, with the payer locked. */
export async function shareCollectedFees(ctx: PaymentsDeps, tx: Tx, riderId: string): Promise<void> {
  const at = ctx.clock.now();
  for (const { rideId, driverId, fee, commissionBp } of await takeCollectedFees(tx.db, { riderId })) {
    const ride = { id: rideId, driverId, commissionBp };
    const before = await takingsSoFar(tx, ride);
    const { payout } = await shareOut(ctx, tx, ride, { kind: 'cancel_fee', amount: fee, at, before });
    await post(tx, { at, rideId, riderId, driverId }, { fee_share: payout });
  }
}
