import type { Handler } from '../../core/feature';
import { pastCursor, ROWS_FOR_PAGE, toPage } from '../../database/paging';
import { firstPickupOf } from '../../shared/first-stretch';
import { rideRoles } from '../../shared/ride-queries';
import { readAccounts } from '../payments/ride-account';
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
  const accounts = await readAccounts(ctx.db, items);
  const trips = items.map((ride, index) => {
    const side = sideOf(ride, user.id);
    const trip = tripListItem(ride, side);
    if (side !== 'rider') return { ...trip, account: null };
    return { ...trip, pickup: firstPickupOf(ride) ?? trip.pickup, account: accounts[index] };
  });
  return { items: trips, nextCursor };
};
