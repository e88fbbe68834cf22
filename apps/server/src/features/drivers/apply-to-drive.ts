import { isDeepStrictEqual } from 'node:util';
import { type DriverApplication, photoKinds, Refusal } from '@ride/contract';
import type { Handler } from '../../core/feature';
import type { Db } from '../../database/open-database';
import { transact } from '../../database/transact';
import { findActiveRide } from '../../shared/ride-queries';
import { assertProfileComplete, lockUser } from '../accounts/users';
import { announceDriver } from './availability';
import type { DriversDeps } from './deps';
import { enrolDriver } from './enrol-driver';
import { findDriverProfile, toDriverProfile } from './profiles';
import { setColour } from './set-colour';

async function assertOwnPhotos(db: Db, userId: string, photos: DriverApplication['photos']): Promise<void> {
  const own = await db.selectFrom('photos').select(['id', 'kind']).where('userId', '=', userId).execute();
  const missing = photoKinds.filter(
    (kind) => !own.some((photo) => photo.id === photos[kind] && photo.kind === kind),
  );
  if (missing.length > 0) {
    throw Refusal.ofIssues(missing.map((kind) => ({ path: ['photos', kind], message: 'required' })));
  }
}

/** Any change of the vehicle or of a document, but for the colour, needs a new approval. */
export const applyToDrive: Handler<'applyToDrive', DriversDeps> = (ctx, application, { id: userId }) =>
  transact(ctx, async (tx) => {
    assertProfileComplete(await lockUser(tx.db, userId));
    const earlier = await findDriverProfile(tx.db, userId);
    if (earlier?.status === 'suspended') throw new Refusal('driver_suspended');
    const { colour, ...checked } = application;
    const isUnchanged = isDeepStrictEqual(earlier, { ...earlier, ...checked });
    if (earlier && earlier.status !== 'rejected' && isUnchanged)
      return colour ? setColour(ctx, tx, userId, colour) : earlier;
    if ((await findActiveRide(tx.db, userId))?.driverId === userId) throw new Refusal('ride_active');
    await assertOwnPhotos(tx.db, userId, application.photos);

    // An approval names the application by this time, so no two may share one.
    const appliedAt = Math.max(ctx.clock.now(), (earlier?.appliedAt ?? 0) + 1);
    const driver = await enrolDriver(ctx, tx.db, userId, application, { status: 'pending', appliedAt });
    await tx.db
      .deleteFrom('photos')
      .where('userId', '=', userId)
      .where('id', 'not in', Object.values(application.photos))
      .execute();
    await announceDriver(ctx, tx, driver, { wentOffline: earlier?.status === 'approved' });
    return toDriverProfile(driver);
  });
