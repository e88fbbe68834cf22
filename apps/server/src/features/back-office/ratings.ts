import type { RatingRecord, RouteArgs, RouteReply } from '@ride/contract';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Db } from '../../database/open-database';
import { pastCursor, ROWS_FOR_PAGE, toPage } from '../../database/paging';
import type { Tables } from '../../database/tables';

function selectRatings(db: Db): SelectQueryBuilder<Tables, 'ratings' | 'rides' | 'users', RatingRecord> {
  return db
    .selectFrom('ratings')
    .innerJoin('rides', 'rides.id', 'ratings.rideId')
    .innerJoin('users', 'users.id', 'fromUserId')
    .select(['rideId', 'fromUserId as authorId', 'name as authorName', 'stars', 'comment'])
    .select([
      'ratings.createdAt as at',
      sql<RatingRecord['by']>`case when "fromUserId" = "riderId" then 'rider' else 'driver' end`.as('by'),
    ]);
}

/** Oldest first. */
export function ratingsOfRides(db: Db, rideIds: string[]): Promise<RatingRecord[]> {
  return (
    selectRatings(db)
      .where('rides.id', 'in', rideIds)
      // Ratings are indexed by author.
      .where('fromUserId', 'in', sql<string>`("riderId", "driverId")`)
      .orderBy('ratings.createdAt')
      .execute()
  );
}

export async function listUserRatings(
  db: Db,
  { userId, cursor }: RouteArgs<'listUserRatings'>,
): Promise<RouteReply<'listUserRatings'>> {
  const rows = await selectRatings(db)
    .where('toUserId', '=', userId)
    .where(pastCursor(cursor, ['ratings.createdAt', 'rideId']))
    .orderBy('ratings.createdAt', 'desc')
    .orderBy('rideId', 'desc')
    .limit(ROWS_FOR_PAGE)
    .execute();
  return toPage(rows, ({ at, rideId }) => [at, rideId]);
}
