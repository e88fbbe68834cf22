import type { Handler } from '../../core/feature';
import { transact } from '../../database/transact';
import { announceDriver } from './availability';
import type { DriversDeps } from './deps';
import { lockDriver, toDriverProfile } from './profiles';

/** The plate identifies the vehicle, so its colour needs no approval. */
export const setVehicleColour: Handler<'setVehicleColour', DriversDeps> = (ctx, { colour }, { id: userId }) =>
  transact(ctx, async (tx) => {
    const driver = { ...(await lockDriver(tx, userId)), colour };
    await tx.db.updateTable('driver_profiles').set({ colour }).where('userId', '=', userId).execute();
    announceDriver(ctx, tx, driver, { wentOffline: false });
    return toDriverProfile(driver);
  });
