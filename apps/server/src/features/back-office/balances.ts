import { type DriverBalance, type RouteReply } from '@ride/contract';
import type { Db } from '../../database/open-database';
import { readCursor, ROWS_FOR_PAGE, toPage } from '../../database/paging';

/** Every driver who has ever earned, by id: an order that settling one of them does not disturb. */
function readBalances(db: Db, userId: string): Promise<DriverBalance[]> {
  return db
    .selectFrom('balances')
    .innerJoin('users', 'users.id', 'balances.userId')
    .leftJoin('driver_profiles', 'driver_profiles.userId', 'balances.userId')
    .select(['balances.userId', 'name', 'plate', 'amount as balance'])
    .where('account', '=', 'driver')
    .where('balances.userId', '>', userId)
    .orderBy('balances.userId')
    .limit(ROWS_FOR_PAGE)
    .execute();
}

export async function listBalances(db: Db, cursor?: string): Promise<RouteReply<'listBalances'>> {
  return toPage(await readBalances(db, cursor ? readCursor(cursor).id : ''), ({ userId }) => [0, userId]);
}
