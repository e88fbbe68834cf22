import { inBatches } from '../../database/batches';
import type { Db } from '../../database/open-database';
import { pastCursor, ROWS_FOR_PAGE, toPage } from '../../database/paging';
import type { Handler } from '../feature';
import { sideOf } from './ride-rows';
import { tripListItem } from './ride-view';

/** Each has an index by time. */
export const rideRoles = ['riderId', 'driverId', 'formerDriverId'] as const;

/** Every ride that a user had a part in, newest first within each role. */
export async function* allRidesOf(
  db: Db,
  userId: string,
  ridesAtOnce: number,
): AsyncGenerator<{ role: (typeof rideRoles)[number]; rideIds: string[] }> {
  for (const role of rideRoles) {
    const batches = inBatches(ridesAtOnce, (last?: { id: string; requestedAt: number }) =>
      db
        .selectFrom('rides')
        .select(['id', 'requestedAt'])
        .where(role, '=', userId)
        .where(pastCursor(last && `${last.requestedAt}:${last.id}`, ['requestedAt', 'id']))
        .orderBy('requestedAt', 'desc')
        .orderBy('id', 'desc'),
    );
    for await (const rides of batches) yield { role, rideIds: rides.map(({ id }) => id) };
  }
}

/** A page from each of the three indexes, merged: one query with an OR would sort the user's whole history. */
export const listTrips: Handler<'listTrips'> = async (ctx, { cursor }, user) => {
  const [taken, driven, left] = rideRoles.map((column) => {
    const page = ctx.db
      .selectFrom('rides')
      .selectAll()
      .where(column, '=', user.id)
      .where(pastCursor(cursor, ['requestedAt', 'id']))
      .orderBy('requestedAt', 'desc')
      .orderBy('id', 'desc')
      .limit(ROWS_FOR_PAGE);
    return ctx.db.selectFrom(page.as('page')).selectAll();
  });
  const rows = await taken
    .unionAll([driven, left])
    .orderBy('requestedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(ROWS_FOR_PAGE)
    .execute();
  const { items, nextCursor } = toPage(rows, (ride) => [ride.requestedAt, ride.id]);
  return { items: items.map((ride) => tripListItem(ride, sideOf(ride, user.id))), nextCursor };
};
