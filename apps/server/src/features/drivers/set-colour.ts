import type { DriverProfile, VehicleColour } from '@ride/contract';
import type { Handler } from '../../core/feature';
import { transact, type Tx } from '../../database/transact';
import { announceDriver } from './availability';
import type { DriversDeps } from './deps';
import { lockDriver, toDriverProfile } from './profiles';

/** The plate identifies the vehicle, so its colour needs no approval. */
export async function setColour(
  ctx: DriversDeps,
  tx: Tx,
  userId: string,
  colour: VehicleColour,
): Promise<DriverProfile> {
  const driver = { ...(await lockDriver(tx, userId)), colour };
  await tx.db.updateTable('driver_profiles').set({ colour }).where('userId', '=', userId).execute();
  await announceDriver(ctx, tx, driver, { wentOffline: false });
  return toDriverProfile(driver);
}

export const setVehicleColour: Handler<'setVehicleColour', DriversDeps> = (ctx, { colour }, user) =>
  transact(ctx, (tx) => setColour(ctx, tx, user.id, colour));
