import { refundFlags, type RideFlag } from '@ride/contract';
import type { Context } from '../../context';
import type { Tx } from '../../database/transact';

/** Puts a ride before the operators. A flag that was cleared opens again. */
export async function raiseFlag(ctx: Context, tx: Tx, rideId: string, flag: RideFlag): Promise<void> {
  const queue = refundFlags.some((refundFlag) => refundFlag === flag) ? 'refunds' : 'flagged';
  const open = { raisedAt: ctx.clock.now(), clearedAt: null };
  await tx.db
    .insertInto('ride_flags')
    .values({ rideId, flag, queue, ...open })
    .onConflict((conflict) =>
      conflict.columns(['rideId', 'flag']).doUpdateSet(open).where('ride_flags.clearedAt', 'is not', null),
    )
    .execute();
}
