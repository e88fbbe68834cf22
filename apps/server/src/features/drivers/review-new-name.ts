import { Refusal } from '@ride/contract';
import type { Tx } from '../../database/transact';
import { findActiveRide } from '../../shared/ride-queries';
import { announceDriver } from './availability';
import type { DriversDeps } from './deps';
import { findDriver } from './profiles';

/** The name was checked against the licence, so another one needs a new approval. `tx` has locked the user. */
export async function reviewNewName(
  ctx: DriversDeps,
  tx: Tx,
  userId: string,
  oldName: string,
): Promise<void> {
  const driver = await findDriver(tx.db, userId);
  if (!driver || driver.status === 'rejected') return;
  if (driver.status === 'suspended') throw new Refusal('driver_suspended');
  if ((await findActiveRide(tx.db, userId))?.driverId === userId) throw new Refusal('ride_active');
  const wasApproved = driver.status === 'approved';
  const changed = await tx.db
    .updateTable('driver_profiles')
    .set({
      status: 'pending',
      formerName: wasApproved ? oldName : driver.formerName,
      // An approval names the application by this time, so one given for the old name is refused.
      appliedAt: Math.max(ctx.clock.now(), driver.appliedAt + 1),
      online: false,
      offlineReason: null,
    })
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
  await announceDriver(ctx, tx, changed, { wentOffline: wasApproved });
}
