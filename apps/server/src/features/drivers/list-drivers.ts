import type { RouteArgs } from '@ride/contract';
import { sql, type SqlBool } from 'kysely';
import type { Handler } from '../../core/feature';
import { pastCursor, readCursor, ROWS_FOR_PAGE, toPage } from '../../database/paging';
import type { DriverRow } from '../../database/tables/drivers';
import { findUsers } from '../accounts/find-users';
import type { DriversDeps } from './deps';
import { toDriverRecords } from './driver-records';
import { expiringLicences } from './licences';

type Page = { items: DriverRow[]; nextCursor: string | null };

async function search(ctx: DriversDeps, query: string, cursor?: string): Promise<Page> {
  const { items, nextCursor } = await findUsers(ctx, query, cursor, { onlyDrivers: true });
  const ids = items.map(({ id }) => id);
  if (ids.length === 0) return { items: [], nextCursor };
  const rows = await ctx.db.selectFrom('driver_profiles').selectAll().where('userId', 'in', ids).execute();
  return { items: rows.sort((a, b) => ids.indexOf(a.userId) - ids.indexOf(b.userId)), nextCursor };
}

async function soonestToExpire(ctx: DriversDeps, cursor?: string): Promise<Page> {
  const [day = '', userId = ''] = cursor ? readCursor(cursor).id.split('_') : [];
  const rows = await expiringLicences(ctx)
    .selectAll()
    .where(sql<SqlBool>`("licenceExpiresOn", "userId") > (${day}, ${userId})`)
    .orderBy('licenceExpiresOn')
    .orderBy('userId')
    .limit(ROWS_FOR_PAGE)
    .execute();
  return toPage(rows, (row) => [0, `${row.licenceExpiresOn}_${row.userId}`]);
}

async function findPage(
  ctx: DriversDeps,
  { status, query, cursor }: RouteArgs<'listDrivers'>,
): Promise<Page> {
  if (query) return search(ctx, query, cursor);
  if (status === 'expiring') return soonestToExpire(ctx, cursor);
  // Those who have waited longest come first.
  const order = status === 'pending' ? 'asc' : 'desc';
  const rows = await ctx.db
    .selectFrom('driver_profiles')
    .selectAll()
    .where('status', '=', status)
    .where(pastCursor(cursor, ['appliedAt', 'userId'], order))
    .orderBy('appliedAt', order)
    .orderBy('userId', order)
    .limit(ROWS_FOR_PAGE)
    .execute();
  return toPage(rows, (row) => [row.appliedAt, row.userId]);
}

export const listDrivers: Handler<'listDrivers', DriversDeps> = async (ctx, input) => {
  const { items, nextCursor } = await findPage(ctx, input);
  return { items: await toDriverRecords(ctx.db, items), nextCursor };
};
