import { refundFlags, type RideFlag } from '@ride/contract';
import type { Context } from '../../context';
import type { Db } from '../../database/open-database';
import type { Tx } from '../../database/transact';
import type { RideFlagRow } from '../rides/tables';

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

export async function clearFlags(
  ctx: Context,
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

export function leaveRefundQueue(ctx: Context, tx: Tx, rideIds: string[]): Promise<void> {
  return clearFlags(ctx, tx, rideIds, refundFlags);
}
