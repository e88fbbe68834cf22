import { timing } from '@ride/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../database/open-database';
import { precompiled, precompiledForRows, precompiledInsert } from '../../database/precompiled';
import { startChore } from '../../runtime/chore';
import type { Erasure } from '../accounts/erasures';
import { allRidesOf } from '../rides/history';
import type { RideRow } from '../rides/tables';
import type { Sighting } from './fleet';
import type { PingRow } from './tables';

/** Each ping may lie on a page of its own, so a few hundred are already megabytes to write. */
const DELETED_AT_ONCE = 200;
const RIDES_AT_ONCE = 100;
const PURGE_EVERY_MS = 60_000;

export type StoredFix = Pick<PingRow, 'at' | 'lat' | 'lng' | 'accuracyM'>;

export const insertPings = precompiledInsert('location_pings');

const selectTrack = precompiled(
  (db, span: { rideId: string; driverId: string | null; from: number; to: number }) =>
    db
      .selectFrom('location_pings')
      .select(['at', 'lat', 'lng', 'accuracyM'])
      .where('rideId', '=', span.rideId)
      .where('driverId', '=', span.driverId)
      .where((where) => where.between('at', span.from, span.to))
      .orderBy('at')
      .orderBy('id'),
);

/** The fixes of a ride's current driver between two moments, in order. */
export function readTrack(
  db: Db,
  ride: Pick<RideRow, 'id' | 'driverId'>,
  from: number,
  to: number,
): Promise<StoredFix[]> {
  return selectTrack(db, { rideId: ride.id, driverId: ride.driverId, from, to });
}

const updateSightings = precompiledForRows((db, sightings: Sighting[]) => {
  const rows = sightings.map(({ id, lat, lng, seenAt }) => sql`(${id}, ${lat}, ${lng}, ${seenAt})`);
  const statement = sql`
    with heard (id, lat, lng, "seenAt") as (values ${sql.join(rows)})
    update driver_profiles
    set "lastLat" = cast(heard.lat as double precision),
      "lastLng" = cast(heard.lng as double precision),
      "lastSeenAt" = cast(heard."seenAt" as bigint)
    from heard
    where "userId" = heard.id and coalesce("lastSeenAt", 0) <= cast(heard."seenAt" as bigint)
  `;
  return { compile: () => statement.compile(db) };
});

/** In the order of their ids, so that two servers' batches can't deadlock. */
export function saveSightings(db: Db, sightings: Sighting[]): Promise<void> {
  return updateSightings(
    db,
    sightings.toSorted((a, b) => (a.id < b.id ? -1 : 1)),
  );
}

/** Ids rise with time, so the oldest pings are found without an index on their time. */
async function purgeChunk(ctx: Context): Promise<number> {
  const oldest = ctx.db
    .selectFrom('location_pings')
    .select(['id', 'at'])
    .orderBy('id')
    .limit(DELETED_AT_ONCE);
  const expired = ctx.db
    .selectFrom(oldest.as('oldest'))
    .select('id')
    .where('at', '<', ctx.clock.now() - timing.pingRetentionMs);
  const { numDeletedRows } = await ctx.db
    .deleteFrom('location_pings')
    .where('id', 'in', expired)
    .executeTakeFirst();
  return Number(numDeletedRows);
}

export function keepPurging(ctx: Context): void {
  startChore(ctx.clock, PURGE_EVERY_MS, async () => (await purgeChunk(ctx)) > DELETED_AT_ONCE / 2);
}

/** The user's own pings, and those of the rides that they took. */
export async function* erasePings({ db, pingLog }: Context, { userId }: Erasure): AsyncGenerator<void> {
  for await (const { role, rideIds } of allRidesOf(db, userId, RIDES_AT_ONCE)) {
    const isRider = role === 'riderId';
    pingLog.discard((ping) => (isRider ? rideIds.includes(ping.rideId) : ping.driverId === userId));
    const pings = db.selectFrom('location_pings').select('id').where('rideId', 'in', rideIds);
    const chunk = (isRider ? pings : pings.where('driverId', '=', userId)).limit(DELETED_AT_ONCE);
    const deletion = db.deleteFrom('location_pings').where('id', 'in', chunk);
    while (Number((await deletion.executeTakeFirst()).numDeletedRows) === DELETED_AT_ONCE) yield;
    yield;
  }
}
