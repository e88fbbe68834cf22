import type { Context } from '../../context';
import type { Tx } from '../../database/transact';
import { openReport } from './reports';

/** What the rides feature needs of safety. */
export interface RideSafety {
  /** In the transaction of a cancel whose reason is that the driver or vehicle doesn't match. */
  reportMismatch(tx: Tx, rideId: string, riderId: string): Promise<void>;
}

export function createSafety(ctx: Context): RideSafety {
  return {
    async reportMismatch(tx, rideId, reporterId) {
      const text = 'The rider cancelled because the driver or the vehicle did not match.';
      await openReport(ctx, tx, {
        reporterId,
        rideId,
        category: 'driver_mismatch',
        text,
        key: `cancel:${rideId}`,
      });
    },
  };
}
