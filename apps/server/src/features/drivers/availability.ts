import type { DriverProfile } from '@ride/contract';
import type { DriverRow } from '../../database/tables/drivers';
import type { Tx } from '../../database/transact';
import type { DriversDeps } from './deps';
import { recordOnlineTime } from './online-time';
import { toDriverProfile } from './profiles';

/** Follows every change to a driver. After the commit, tells their devices, and dispatch if they went offline. */
export async function announceDriver(
  ctx: DriversDeps,
  tx: Tx,
  driver: DriverRow,
  { wentOffline }: { wentOffline: boolean },
): Promise<void> {
  const { userId } = driver;
  await recordOnlineTime(tx.db, driver, ctx.clock.now());
  if (wentOffline) tx.afterCommit(() => ctx.onDriverOffline(userId));
  tx.afterCommit(() => ctx.realtime.toUser(userId, 'driver.profile', toDriverProfile(driver)));
}

/** Takes the user offline at once, if they are a driver. A ride under way goes on. */
export async function forceOffline(ctx: DriversDeps, tx: Tx, userId: string): Promise<void> {
  const driver = await tx.db
    .updateTable('driver_profiles')
    .set({ online: false })
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirst();
  if (driver) await announceDriver(ctx, tx, driver, { wentOffline: true });
}

type Availability = Pick<DriverRow, 'online' | 'offlineReason'> &
  Partial<Pick<DriverRow, 'lastLat' | 'lastLng' | 'lastSeenAt' | 'licenceExpiresOn'>>;

/** Changes a driver whom `tx` has locked. Going offline stops offers, and a ride under way goes on. */
export async function setAvailability(
  ctx: DriversDeps,
  tx: Tx,
  driver: DriverRow,
  patch: Availability,
): Promise<DriverProfile> {
  await tx.db.updateTable('driver_profiles').set(patch).where('userId', '=', driver.userId).execute();
  const changed = { ...driver, ...patch };
  await announceDriver(ctx, tx, changed, { wentOffline: !patch.online });
  return toDriverProfile(changed);
}

export function takeOffline(
  ctx: DriversDeps,
  tx: Tx,
  driver: DriverRow,
  offlineReason: DriverRow['offlineReason'],
): Promise<DriverProfile> {
  return setAvailability(ctx, tx, driver, { online: false, offlineReason });
}
