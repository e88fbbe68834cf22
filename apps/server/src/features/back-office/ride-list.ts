import { rideIdPrefix, type RideRow as ListedRide, type RouteArgs, type RouteReply } from '@ride/contract';
import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { Db } from '../../database/open-database';
import { pastCursor, ROWS_FOR_PAGE, toPage } from '../../database/paging';
import type { Tables } from '../../database/tables';
import type { RideFlagRow } from '../../database/tables/rides';
import { startOfDay } from '../../shared/city-days';
import { rideIsActive, rideRoles } from '../../shared/ride-queries';
import { findUsers } from '../accounts/find-users';
import { readAccounts } from '../payments/ride-account';
import { openFlags } from '../rides/flags';
import { tripListItem } from '../rides/ride-view';
import type { BackOfficeDeps } from './deps';
import { ratingsOfRides } from './ratings';
import { rideFilter } from './ride-filters';

type Queue = RouteArgs<'listRides'>['queue'];

/** A ride's place in a list: when it was requested, or when it joined the queue. */
interface ListEntry {
  id: string;
  rank: number;
}

/** Each ride once, by the first of its open flags. */
export function queuedRides(
  db: Db,
  queue: RideFlagRow['queue'],
): SelectQueryBuilder<Tables, 'ride_flags', ListEntry> {
  return db
    .selectFrom('ride_flags')
    .select(['rideId as id', 'raisedAt as rank'])
    .where('queue', '=', queue)
    .where('clearedAt', 'is', null)
    .where(
      // The concatenation keeps the planner on the ride's few flags instead of the whole queue's index.
      sql<SqlBool>`not exists (select 1 from ride_flags earlier
        where earlier."rideId" = ride_flags."rideId" and earlier.queue || '' = ride_flags.queue
        and earlier."clearedAt" is null and (earlier."raisedAt", earlier.flag) < (ride_flags."raisedAt", ride_flags.flag))`,
    );
}

function newestRides(db: Db, queue: Queue, cursor?: string): SelectQueryBuilder<Tables, 'rides', ListEntry> {
  const rides = db
    .selectFrom('rides')
    .select(['id', 'requestedAt as rank'])
    .where(pastCursor(cursor, ['requestedAt', 'id']))
    .orderBy('requestedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(ROWS_FOR_PAGE);
  if (queue === 'all') return rides;
  if (queue === 'active') {
    // Or a search would read all of someone's past before it gave up.
    const oldest = db
      .selectFrom('rides')
      .select('requestedAt')
      .where(rideIsActive)
      .orderBy('requestedAt')
      .limit(1);
    return rides.where(rideIsActive).where('requestedAt', '>=', oldest);
  }
  // The concatenation keeps the planner on each ride's few flags instead of the whole queue.
  return rides.where(
    sql<SqlBool>`exists (select 1 from ride_flags
      where "rideId" = rides.id and queue || '' = ${queue} and "clearedAt" is null)`,
  );
}

/** One short read along each index that could hold a match, merged. */
async function search(
  ctx: BackOfficeDeps,
  text: string,
  rides: SelectQueryBuilder<Tables, 'rides', ListEntry>,
): Promise<ListEntry[]> {
  const lowerCase = text.toLowerCase();
  const { items: users } = await findUsers(ctx, text);
  // A deleted account is found by nothing but its id.
  const userIds = users.length > 0 ? users.map(({ id }) => id) : [lowerCase];
  const prefix = rideIdPrefix(text);
  const numbered = prefix
    ? await ctx.db
        .selectFrom('rides')
        .select('id')
        .where('id', '>=', prefix)
        .where('id', '<=', `${prefix}-ffff-ffff-ffff-ffffffffffff`)
        .limit(ROWS_FOR_PAGE)
        .execute()
    : [];
  const reads = [
    rides.where('id', 'in', [text, lowerCase, ...numbered.map(({ id }) => id)]),
    ...userIds.flatMap((userId) => rideRoles.map((role) => rides.where(role, '=', userId))),
  ];
  const found = (await Promise.all(reads.map((read) => read.execute()))).flat();
  return [...new Map(found.map((entry) => [entry.id, entry])).values()].sort(
    (a, b) => b.rank - a.rank || (a.id < b.id ? 1 : -1),
  );
}

function findEntries(
  ctx: BackOfficeDeps,
  { query, queue, cursor, ...filters }: RouteArgs<'listRides'>,
): Promise<ListEntry[]> {
  const filter = rideFilter(ctx, filters);
  const newest = newestRides(ctx.db, queue, cursor);
  const rides = filter ? newest.where(filter) : newest;
  if (query) return search(ctx, query, rides);
  if (queue === 'all' || queue === 'active') return rides.execute();
  // No flag is older than its ride, so the rest of a long queue need not be read.
  const since = filters.from ? startOfDay(ctx.city.info.timeZone, filters.from) : 0;
  return queuedRides(ctx.db, queue)
    .where('raisedAt', '>=', since)
    .where(
      filter
        ? sql<SqlBool>`exists (select 1 from rides where rides.id = "rideId" and ${filter})`
        : sql<SqlBool>`true`,
    )
    .where(pastCursor(cursor, ['raisedAt', 'rideId']))
    .orderBy('raisedAt', 'desc')
    .orderBy('rideId', 'desc')
    .limit(ROWS_FOR_PAGE)
    .execute();
}

async function describe(db: Db, ids: string[]): Promise<ListedRide[]> {
  if (ids.length === 0) return [];
  const rides = await db
    .selectFrom('rides')
    .innerJoin('users as rider', 'rider.id', 'riderId')
    .leftJoin('users as driver', 'driver.id', 'driverId')
    .selectAll('rides')
    .select(['rider.name as riderName', 'driver.name as driverName'])
    .where('rides.id', 'in', ids)
    .execute();
  const flags = await openFlags(db, ids);
  const ratings = await ratingsOfRides(db, ids);
  rides.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  const accounts = await readAccounts(db, rides);
  return rides.map(({ riderName, driverName, ...ride }, index) => {
    const { viewer, ...item } = tripListItem(ride, 'rider');
    const own = flags.filter(({ rideId }) => rideId === ride.id).map(({ flag }) => flag);
    return {
      ...item,
      riderName,
      driverName,
      flags: own,
      ratings: ratings.filter(({ rideId }) => rideId === ride.id),
      account: accounts[index],
    };
  });
}

export async function listRides(
  ctx: BackOfficeDeps,
  input: RouteArgs<'listRides'>,
): Promise<RouteReply<'listRides'>> {
  const { items, nextCursor } = toPage(await findEntries(ctx, input), ({ rank, id }) => [rank, id]);
  const ids = items.map(({ id }) => id);
  return { items: await describe(ctx.db, ids), nextCursor };
}
