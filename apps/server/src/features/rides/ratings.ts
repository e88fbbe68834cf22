import { type Rating, Refusal, timing } from '@ride/contract';
import type { Db } from '../../database/open-database';
import { transact } from '../../database/transact';
import type { Handler } from '../feature';
import { lockRide, sideOf } from './ride-rows';
import type { RatingRow } from './tables';

function toRating({ stars, comment, createdAt }: Pick<RatingRow, 'stars' | 'comment' | 'createdAt'>): Rating {
  return { stars, comment, editableUntil: createdAt + timing.ratingEditMs };
}

export async function findRating(db: Db, rideId: string, fromUserId: string): Promise<Rating | null> {
  const row = await db
    .selectFrom('ratings')
    .select(['stars', 'comment', 'createdAt'])
    .where('fromUserId', '=', fromUserId)
    .where('rideId', '=', rideId)
    .executeTakeFirst();
  return row ? toRating(row) : null;
}

export const rateRide: Handler<'rateRide'> = (ctx, { rideId, stars, comment }, user) =>
  transact(ctx, async (tx) => {
    const ride = await lockRide(tx, rideId);
    const side = sideOf(ride, user.id);
    const toUserId = side === 'rider' ? ride.driverId : ride.riderId;
    if (ride.status !== 'completed' || side === 'former_driver' || !toUserId)
      throw new Refusal('wrong_ride_state');
    const now = ctx.clock.now();
    const earlier = await findRating(tx.db, rideId, user.id);
    if (earlier && now > earlier.editableUntil) throw new Refusal('rating_closed');

    const opinion = { stars, comment: comment || null };
    const saved = await tx.db
      .insertInto('ratings')
      .values({ rideId, fromUserId: user.id, toUserId, createdAt: now, ...opinion })
      .onConflict((conflict) => conflict.columns(['fromUserId', 'rideId']).doUpdateSet(opinion))
      .returningAll()
      .executeTakeFirstOrThrow();
    await tx.db
      .updateTable('users')
      .set((column) => ({
        ratingSum: column('ratingSum', '+', stars - (earlier?.stars ?? 0)),
        ratingCount: column('ratingCount', '+', earlier ? 0 : 1),
      }))
      .where('id', '=', toUserId)
      .execute();
    return toRating(saved);
  });
