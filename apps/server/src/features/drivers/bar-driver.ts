import type { Context } from '../../context';
import type { Tx } from '../../database/transact';
import { toDriverProfile } from './profiles';
import type { DriverRow } from './tables';

/** Tells the driver's devices, and dispatch on every server if they may no longer take requests. */
export function announceDriver(
  ctx: Context,
  tx: Tx,
  driver: DriverRow,
  { barred }: { barred: boolean },
): void {
  const { userId } = driver;
  if (barred) tx.afterCommit(() => ctx.bus.publish('driver.barred', { userId }));
  tx.afterCommit(() => ctx.realtime.toUser(userId, 'driver.profile', toDriverProfile(driver)));
}

/** Takes the user offline at once, if they are a driver. A ride under way goes on. */
export async function barDriver(ctx: Context, tx: Tx, userId: string): Promise<void> {
  const driver = await tx.db
    .updateTable('driver_profiles')
    .set({ online: false })
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirst();
  if (driver) announceDriver(ctx, tx, driver, { barred: true });
}
