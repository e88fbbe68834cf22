import { refundFlags, type RideFlag } from '@ride/contract';
import type { Context } from '../../context';
import { precompiled } from '../../database/precompiled';
import type { Tx } from '../../database/transact';
import type { RideFlagRow } from './tables';

const openFlag = precompiled((db, row: RideFlagRow) =>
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

/** Puts a ride before the operators. A flag that was cleared opens again. */
export async function raiseFlag(ctx: Context, tx: Tx, rideId: string, flag: RideFlag): Promise<void> {
  const queue = refundFlags.some((refundFlag) => refundFlag === flag) ? 'refunds' : 'flagged';
  await openFlag(tx.db, { rideId, flag, queue, raisedAt: ctx.clock.now(), clearedAt: null });
}
