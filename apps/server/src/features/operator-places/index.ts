import { assertSeen, limits, Refusal, revisionOf } from '@ride/contract';
import type { Feature } from '../../core/feature';
import type { Db } from '../../database/open-database';
import { lockTable } from '../../database/portable';
import { transact } from '../../database/transact';
import { logAction } from '../action-log/log-action';
import { toPlace } from './cache';
import type { OperatorPlacesDeps } from './deps';

async function assertPlaceSeen(db: Db, id: string, seen: string | undefined): Promise<void> {
  await lockTable(db, 'operator_places');
  const row = await db.selectFrom('operator_places').selectAll().where('id', '=', id).executeTakeFirst();
  assertSeen(seen, revisionOf.place(row && toPlace(row)));
}

export const operatorPlacesFeature: Feature<OperatorPlacesDeps> = {
  routes: {
    listOperatorPlaces: (ctx) => ({ places: ctx.operatorPlaces.value }),

    async saveOperatorPlace(ctx, { placeId: id, seen, ...place }, user) {
      if (!ctx.city.contains(place)) throw new Refusal('outside_city');
      if (!ctx.city.nearestStop(place)) throw new Refusal('far_from_road');
      const row = { ...place, id, otherNames: JSON.stringify(place.otherNames) };
      await transact(ctx, async ({ db }) => {
        await assertPlaceSeen(db, id, seen);
        const others = await db.selectFrom('operator_places').select('id').where('id', '!=', id).execute();
        if (others.length >= limits.operatorPlaces) throw new Refusal('too_many_places');
        await db
          .insertInto('operator_places')
          .values(row)
          .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
          .execute();
        await logAction(ctx, db, {
          operatorId: user.id,
          action: 'place.saved',
          targetId: id,
          detail: place.name,
        });
      });
      await ctx.operatorPlaces.refresh();
      return { ...place, id };
    },

    async deleteOperatorPlace(ctx, { placeId: id, seen }, user) {
      await transact(ctx, async ({ db }) => {
        await assertPlaceSeen(db, id, seen);
        const place = await db
          .deleteFrom('operator_places')
          .where('id', '=', id)
          .returning('name')
          .executeTakeFirst();
        if (place)
          await logAction(ctx, db, {
            operatorId: user.id,
            action: 'place.deleted',
            targetId: id,
            detail: place.name,
          });
      });
      await ctx.operatorPlaces.refresh();
      return {};
    },
  },

  start: (ctx) => ctx.operatorPlaces.start(),
};
