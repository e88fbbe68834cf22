import type { Feature } from '../../core/feature';
import { applyToDrive } from './apply-to-drive';
import type { DriversDeps } from './deps';
import { optionHandlers } from './driver-options';
import { endExpiredShifts, setLicenceExpiry } from './licences';
import { listDrivers } from './list-drivers';
import { mountPhotoRoutes } from './photo-routes';
import { findDriverProfile } from './profiles';
import { reviewHandlers } from './review-handlers';
import { setVehicleColour } from './set-colour';

const LICENCE_CHECK_MS = 60_000;

export const driversFeature: Feature<DriversDeps> = {
  routes: {
    getDriverProfile: async (ctx, _input, user) => ({ profile: await findDriverProfile(ctx.db, user.id) }),
    applyToDrive,
    setVehicleColour,
    listDrivers,
    setLicenceExpiry,
    ...reviewHandlers,
    ...optionHandlers,
  },

  http: mountPhotoRoutes,

  start: (ctx) => void ctx.clock.every(LICENCE_CHECK_MS, () => endExpiredShifts(ctx)),

  async erase(ctx, tx, userId) {
    await tx.db.deleteFrom('photos').where('userId', '=', userId).execute();
    await tx.db.deleteFrom('online_periods').where('driverId', '=', userId).execute();
    const driver = await tx.db
      .deleteFrom('driver_profiles')
      .where('userId', '=', userId)
      .returning(['status', 'licenceHash'])
      .executeTakeFirst();
    if (!driver) return;
    tx.afterCommit(() => ctx.onDriverOffline(userId));
    if (driver.status !== 'suspended') return;
    await tx.db
      .insertInto('suspended_licences')
      .values({ licenceHash: driver.licenceHash })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  },
};
