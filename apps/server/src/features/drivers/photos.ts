import { type PhotoKind, Refusal } from '@ride/contract';
import { transact } from '../../database/transact';
import type { Caller } from '../../runtime/caller';
import { findActiveRide } from '../../shared/ride-queries';
import { lockUser } from '../accounts/users';
import { cleanPhoto } from './clean-photo';
import type { DriversDeps } from './deps';
import { findDriverProfile } from './profiles';

/** Of each kind, beside the one in the application. A phone's draft may name any of the latest few. */
const DRAFTS_KEPT = 3;

/** Returns the photo's id. */
export async function storePhoto(
  ctx: DriversDeps,
  userId: string,
  kind: PhotoKind,
  bytes: Buffer,
): Promise<string> {
  const jpeg = await cleanPhoto(bytes);
  return transact(ctx, async ({ db }) => {
    await lockUser(db, userId);
    const drafts = await db
      .selectFrom('photos')
      .select('id')
      .where('userId', '=', userId)
      .where('kind', '=', kind)
      .where('id', '!=', (await findDriverProfile(db, userId))?.photos[kind] ?? '')
      .orderBy('createdAt', 'desc')
      .execute();
    for (const { id } of drafts.slice(DRAFTS_KEPT - 1))
      await db.deleteFrom('photos').where('id', '=', id).execute();
    const id = ctx.random.id();
    await db.insertInto('photos').values({ id, userId, kind, jpeg, createdAt: ctx.clock.now() }).execute();
    return id;
  });
}

/** A photo that the viewer may not see is not found, like one that doesn't exist. */
export async function readPhoto(ctx: DriversDeps, photoId: string, viewer: Caller): Promise<Buffer> {
  const photo = await ctx.db
    .selectFrom('photos')
    .select(['userId', 'jpeg'])
    .where('id', '=', photoId)
    .executeTakeFirst();
  const isAllowed =
    viewer.isOperator ||
    photo?.userId === viewer.id ||
    (await findActiveRide(ctx.db, viewer.id))?.driverPhotoId === photoId;
  if (!photo || !isAllowed) throw new Refusal('not_found');
  return photo.jpeg;
}
