import { limits, metresBetween, Refusal } from '@ride/contract';
import type { Handlers } from '../../core/feature';
import { transact } from '../../database/transact';
import type { AccountsDeps } from './deps';
import { hideRecentPlaces, recentPlaces } from './recent-places';
import { lockUser } from './users';

const PLACE_FIELDS = ['id', 'label', 'address', 'lat', 'lng'] as const;
/** A ride to a saved place may have ended at the kerb nearby. */
const SAME_PLACE_M = 50;

export const placeHandlers: Handlers<AccountsDeps> = {
  listPlaces: async (ctx, _input, user) => ({
    saved: await ctx.db
      .selectFrom('saved_places')
      .select(PLACE_FIELDS)
      .where('userId', '=', user.id)
      .orderBy('createdAt')
      .execute(),
    recent: await recentPlaces(ctx.db, user.id),
  }),

  addPlace: (ctx, place, user) =>
    transact(ctx, async ({ db }) => {
      await lockUser(db, user.id);
      const saved = await db.selectFrom('saved_places').selectAll().where('userId', '=', user.id).execute();
      // The same place again is a retry after a lost reply.
      const twin = saved.find(
        ({ label, lat, lng }) => label === place.label && lat === place.lat && lng === place.lng,
      );
      if (twin) return { ...place, id: twin.id, address: twin.address };
      if (saved.length >= limits.savedPlaces) throw new Refusal('too_many_places');
      const createdAt = Math.max(ctx.clock.now(), ...saved.map((each) => each.createdAt + 1));
      return db
        .insertInto('saved_places')
        .values({ ...place, id: ctx.random.id(), userId: user.id, createdAt })
        .returning(PLACE_FIELDS)
        .executeTakeFirstOrThrow();
    }),

  renamePlace: (ctx, { placeId, label }, user) =>
    ctx.db
      .updateTable('saved_places')
      .set({ label })
      .where('id', '=', placeId)
      .where('userId', '=', user.id)
      .returning(PLACE_FIELDS)
      .executeTakeFirstOrThrow(() => new Refusal('not_found')),

  deletePlace: (ctx, { placeId }, user) =>
    transact(ctx, async ({ db }) => {
      await lockUser(db, user.id);
      const place = await db
        .deleteFrom('saved_places')
        .where('id', '=', placeId)
        .where('userId', '=', user.id)
        .returning(PLACE_FIELDS)
        .executeTakeFirst();
      if (place)
        await hideRecentPlaces(
          db,
          user.id,
          (stop) => stop.address === place.address || metresBetween(stop, place) < SAME_PLACE_M,
        );
      return {};
    }),

  removeRecentPlace: (ctx, { address }, user) =>
    transact(ctx, async ({ db }) => {
      await lockUser(db, user.id);
      await hideRecentPlaces(db, user.id, (stop) => stop.address === address);
      return {};
    }),
};
