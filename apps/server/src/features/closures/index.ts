import { assertSeen, type LatLng, limits, Refusal, revisionOf, type RouteReply } from '@ride/contract';
import type { Feature } from '../../core/feature';
import type { Db } from '../../database/open-database';
import { lockTable } from '../../database/portable';
import { transact } from '../../database/transact';
import { logAction } from '../action-log/log-action';
import type { ClosuresDeps } from './deps';

function findStretch({ city }: ClosuresDeps, points: LatLng[]): RouteReply<'findStretch'> {
  const { names, ...stretch } = city.stretchThrough(points);
  return { ...stretch, name: names.join(', ') };
}

async function assertClosureSeen(db: Db, id: string, seen: string | undefined): Promise<void> {
  await lockTable(db, 'street_closures');
  const row = await db.selectFrom('street_closures').selectAll().where('id', '=', id).executeTakeFirst();
  assertSeen(seen, revisionOf.closure(row));
}

/** Streets that an operator has closed, which quotes, stops and routes avoid. */
export const closuresFeature: Feature<ClosuresDeps> = {
  routes: {
    listClosures: ({ closures, clock }) => ({
      closures: closures.value.filter(({ endsAt }) => endsAt === null || endsAt > clock.now()),
    }),

    findStretch: (ctx, { points }) => findStretch(ctx, points),

    async closeStreet(ctx, { closureId: id, points, endsAt, seen }, user) {
      const closedAt = ctx.clock.now();
      if (endsAt !== null && endsAt <= closedAt) throw Refusal.ofField('endsAt', 'invalid');
      const closure = { ...findStretch(ctx, points), id, closedAt, endsAt };
      await transact(ctx, async ({ db }) => {
        await assertClosureSeen(db, id, seen);
        await db.deleteFrom('street_closures').where('endsAt', '<=', closedAt).execute();
        const others = await db.selectFrom('street_closures').select('id').where('id', '!=', id).execute();
        if (others.length >= limits.closures) throw new Refusal('too_many_closures');
        await db
          .insertInto('street_closures')
          .values(closure)
          .onConflict((conflict) => conflict.column('id').doUpdateSet(closure))
          .execute();
        const detail = closure.name || undefined;
        await logAction(ctx, db, { operatorId: user.id, action: 'street.closed', targetId: id, detail });
      });
      await ctx.closures.refresh();
      return closure;
    },

    async reopenStreet(ctx, { closureId: id, seen }, user) {
      await transact(ctx, async ({ db }) => {
        await assertClosureSeen(db, id, seen);
        const closure = await db
          .deleteFrom('street_closures')
          .where('id', '=', id)
          .returning('name')
          .executeTakeFirst();
        if (!closure) return;
        const detail = closure.name || undefined;
        await logAction(ctx, db, { operatorId: user.id, action: 'street.reopened', targetId: id, detail });
      });
      await ctx.closures.refresh();
      return {};
    },
  },

  start: (ctx) => ctx.closures.start(),
};
