import { isActive } from '@ride/contract';
import type { Tx } from '../../database/transact';
import { findActiveRide } from '../../shared/ride-queries';
import { cancel, dropDriver } from './cancel-ride';
import { changeRide } from './change-ride';
import type { RidesDeps } from './deps';
import { lockRide } from './ride-rows';

/**
 * A blocked account can't go on with its ride, so the other side is let go, free.
 * A trip that has started goes on, and the rider may leave it without a fee.
 */
export async function takeOffRide(ctx: RidesDeps, tx: Tx, userId: string): Promise<void> {
  const active = await findActiveRide(tx.db, userId);
  const ride = active && (await lockRide(tx, active.id));
  if (!ride || !isActive(ride.status)) return;
  if (ride.status === 'in_progress') {
    if (ride.cancelFee > 0) await changeRide(ctx, tx, ride, { cancelFee: 0 }, { event: 'cancel_fee_lifted' });
    return;
  }
  const how = { by: 'operator', reason: null, source: {} } as const;
  if (ride.riderId === userId) await cancel(ctx, tx, ride, { ...how, fee: 0 });
  if (ride.driverId === userId) await dropDriver(ctx, tx, ride, how);
}
