import { LOW_RATING_STARS, type Rating, Refusal, timing } from '@ride/contract';
import type { Handler } from '../../core/feature';
import type { Db } from '../../database/open-database';
import { type Placeholders, precompiled } from '../../database/precompiled';
import type { RatingRow } from '../../database/tables/rides';
import { transact } from '../../database/transact';
import { addToRating } from '../accounts/users';
import type { RidesDeps } from './deps';
import { raiseFlag } from './flags';
import { lockRide, sideOf } from './ride-rows';

function toRating({ stars, comment, createdAt }: Pick<RatingRow, 'stars' | 'comment' | 'createdAt'>): Rating {
  return { stars, comment, editableUntil: createdAt + timing.ratingEditMs };
}

const selectRating = precompiled(
  (db, { rideId, fromUserId }: Placeholders<Pick<RatingRow, 'rideId' | 'fromUserId'>>) =>
    db
      .selectFrom('ratings')
      .select(['stars', 'comment', 'createdAt'])
      .where('fromUserId', '=', fromUserId)
      .where('rideId', '=', rideId),
);

const saveRating = precompiled((db, rating: Placeholders<RatingRow>) =>
  db
    .insertInto('ratings')
    .values(rating)
    .onConflict((conflict) =>
      conflict
        .columns(['fromUserId', 'rideId'])
        .doUpdateSet({ stars: rating.stars, comment: rating.comment }),
    )
    .returningAll(),
);

export async function findRating(db: Db, rideId: string, fromUserId: string): Promise<Rating | null> {
  const [row] = await selectRating(db, { rideId, fromUserId });
  return row ? toRating(row) : null;
}

export const rateRide: Handler<'rateRide', RidesDeps> = (ctx, { rideId, stars, comment }, user) =>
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
    const [saved] = await saveRating(tx.db, {
      rideId,
      fromUserId: user.id,
      toUserId,
      createdAt: now,
      ...opinion,
    });
    await addToRating(tx.db, { id: toUserId, stars: stars - (earlier?.stars ?? 0), count: earlier ? 0 : 1 });
    // A rating that is raised later stays in the queue: someone may have leaned on its author.
    const isNews = earlier?.stars !== stars || earlier.comment !== opinion.comment;
    if (stars <= LOW_RATING_STARS && isNews) await raiseFlag(ctx, tx, rideId, 'low_rating');
    return toRating(saved);
  });
