import { limits, Refusal, type Stop } from '@ride/contract';
import type { Handlers } from '../../core/feature';
import type { Db } from '../../database/open-database';
import { transact } from '../../database/transact';
import type { AccountsDeps } from './deps';
import { lockUser } from './users';

const PLACE_FIELDS = ['id', 'label', 'address', 'lat', 'lng'] as const;
const RECENT_PLACES = 5;
const RIDES_TO_RECALL = 30;

async function recentDropoffs(db: Db, userId: string): Promise<Stop[]> {
  const stops = await db
    .selectFrom('rides')
    .select(['dropoffAddress as address', 'dropoffLat as lat', 'dropoffLng as lng'])
    .where('riderId', '=', userId)
    .orderBy('requestedAt', 'desc')
    .limit(RIDES_TO_RECALL)
    .execute();
  return stops
    .filter((stop, index) => stops.findIndex(({ address }) => address === stop.address) === index)
    .slice(0, RECENT_PLACES);
}

export const placeHandlers: Handlers<AccountsDeps> = {
  listPlaces: async (ctx, _input, user) => ({
    saved: await ctx.db
      .selectFrom('saved_places')
      .select(PLACE_FIELDS)
      .where('userId', '=', user.id)
      .orderBy('createdAt')
      .execute(),
    recent: await recentDropoffs(ctx.db, user.id),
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

  async deletePlace(ctx, { placeId }, user) {
    await ctx.db.deleteFrom('saved_places').where('id', '=', placeId).where('userId', '=', user.id).execute();
    return {};
  },
};
