import type { Handler } from '../../core/feature';
import { pastCursor, ROWS_FOR_PAGE, toPage } from '../../database/paging';
import { rideRoles } from '../../shared/ride-queries';
import type { RidesDeps } from './deps';
import { sideOf } from './ride-rows';
import { tripListItem } from './ride-view';

/** A page from each of the three indexes, merged: one query with an OR would sort the user's whole history. */
export const listTrips: Handler<'listTrips', RidesDeps> = async (ctx, { cursor }, user) => {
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
