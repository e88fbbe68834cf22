import { type RefundFlag, refundFlags, type RideFlag } from '@ride/contract';
import type { Core } from '../../core/core';
import type { Db } from '../../database/open-database';
import { type Placeholders, precompiled } from '../../database/precompiled';
import type { RideFlagRow } from '../../database/tables/rides';
import type { Tx } from '../../database/transact';

const openFlag = precompiled((db, row: Placeholders<RideFlagRow>) =>
  db
    .insertInto('ride_flags')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .columns(['rideId', 'flag'])
        .doUpdateSet({ raisedAt: row.raisedAt, clearedAt: null })
        .where('ride_flags.clearedAt', 'is not', null),
    ),
);

function queueOf(flag: RideFlag): RideFlagRow['queue'] {
  if (flag === 'low_rating') return 'ratings';
  return refundFlags.some((refundFlag) => refundFlag === flag) ? 'refunds' : 'flagged';
}

/** Adds a ride to an operators' queue. A flag that was cleared opens again. */
export async function raiseFlag(
  ctx: Pick<Core, 'clock'>,
  tx: Tx,
  rideId: string,
  flag: RideFlag,
): Promise<void> {
  await openFlag(tx.db, { rideId, flag, queue: queueOf(flag), raisedAt: ctx.clock.now(), clearedAt: null });
}

export async function openFlags(db: Db, rideIds: string[]): Promise<RideFlagRow[]> {
  const flags = await db
    .selectFrom('ride_flags')
    .selectAll()
    .where('rideId', 'in', rideIds)
    .orderBy('raisedAt')
    .orderBy('flag')
    .execute();
  return flags.filter(({ clearedAt }) => clearedAt === null);
}

export async function openRefundFlags(db: Db, rideId: string): Promise<RefundFlag[]> {
  const open = await openFlags(db, [rideId]);
  return refundFlags.filter((refundFlag) => open.some(({ flag }) => flag === refundFlag));
}

export async function clearFlags(
  ctx: Pick<Core, 'clock'>,
  { db }: Tx,
  rideIds: string[],
  flags: readonly RideFlag[],
): Promise<void> {
  await db
    .updateTable('ride_flags')
    .set((eb) => ({ clearedAt: eb.fn.coalesce('clearedAt', eb.val(ctx.clock.now())) }))
    .where('rideId', 'in', rideIds)
    .where('flag', 'in', flags)
    .execute();
}

export function leaveRefundQueue(ctx: Pick<Core, 'clock'>, tx: Tx, rideIds: string[]): Promise<void> {
  return clearFlags(ctx, tx, rideIds, refundFlags);
}

/** A ride that was in the refund queue also goes back there. */
export async function flagDeclinedRefund(ctx: Pick<Core, 'clock'>, tx: Tx, rideId: string): Promise<void> {
  await raiseFlag(ctx, tx, rideId, 'refund_declined');
  await tx.db
    .updateTable('ride_flags')
    .set({ clearedAt: null })
    .where('rideId', '=', rideId)
    .where('queue', '=', 'refunds')
    .execute();
}
