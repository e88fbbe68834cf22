import type { DriverBalance, RouteArgs, RouteReply } from '@ride/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Db } from '../../database/open-database';
import { pastCursor, readCursor, ROWS_FOR_PAGE, toPage } from '../../database/paging';
import type { Tables } from '../../database/tables';
import { findUsers } from '../accounts/find-users';
import type { BackOfficeDeps } from './deps';

/** Every driver who has ever earned. */
function selectBalances(db: Db): SelectQueryBuilder<Tables, 'balances', DriverBalance> {
  return db
    .selectFrom('balances')
    .innerJoin('users', 'users.id', 'balances.userId')
    .leftJoin('driver_profiles', 'driver_profiles.userId', 'balances.userId')
    .select(['balances.userId', 'name', 'plate', 'amount as balance'])
    .where('account', '=', 'driver')
    .limit(ROWS_FOR_PAGE);
}

/** Unless sorted, by id: an order that settling one of them does not disturb. */
export async function listBalances(
  ctx: BackOfficeDeps,
  { query, sort, cursor }: RouteArgs<'listBalances'>,
): Promise<RouteReply<'listBalances'>> {
  const direction = sort === 'owed_most' ? 'desc' : 'asc';
  const all = selectBalances(ctx.db);
  const ordered = (sort ? all.orderBy('amount', direction) : all).orderBy('balances.userId', direction);
  if (query) {
    const { items, nextCursor } = await findUsers(ctx, query, cursor, { onlyDrivers: true });
    const ids = items.map(({ id }) => id);
    return {
      items: ids.length ? await ordered.where('balances.userId', 'in', ids).execute() : [],
      nextCursor,
    };
  }
  const page = sort
    ? ordered.where(pastCursor(cursor, ['amount', 'balances.userId'], direction))
    : ordered.where('balances.userId', '>', cursor ? readCursor(cursor).id : '');
  return toPage(await page.execute(), ({ balance, userId }) => [sort ? balance : 0, userId]);
}

export async function readBalanceTotals(db: Db): Promise<RouteReply<'getBalanceTotals'>> {
  const sumWhere = async (comparison: '<' | '>'): Promise<number> => {
    const { sum } = await db
      .selectFrom('balances')
      .select(({ fn }) => fn.sum<number | null>('amount').as('sum'))
      .where('account', '=', 'driver')
      .where('amount', comparison, 0)
      .executeTakeFirstOrThrow();
    return Math.abs(sum ?? 0);
  };
  return { owedToDrivers: await sumWhere('>'), owedByDrivers: await sumWhere('<') };
}
