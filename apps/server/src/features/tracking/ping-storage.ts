import { timing } from '@ride/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../database/open-database';
import { precompiled, precompiledForRows, precompiledInsert } from '../../database/precompiled';
import type { Tx } from '../../database/transact';
import type { RideRow } from '../rides/tables';
import type { Sighting } from './fleet';
import type { PingRow } from './tables';

const PURGE_CHUNK = 1000;
const PURGE_PAUSE_MS = 100;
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
  const oldest = ctx.db.selectFrom('location_pings').select(['id', 'at']).orderBy('id').limit(PURGE_CHUNK);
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

/** Small chunks with pauses between them, so that live pings never wait long. */
export function keepPurging(ctx: Context, delayMs = PURGE_EVERY_MS): void {
  ctx.clock.after(delayMs, async () => {
    let purged = 0;
    try {
      purged = await purgeChunk(ctx);
    } finally {
      keepPurging(ctx, purged > PURGE_CHUNK / 2 ? PURGE_PAUSE_MS : PURGE_EVERY_MS);
    }
  });
}

/** The user's own pings, and those of the rides that they took. */
export async function erasePings(ctx: Context, { db }: Tx, userId: string): Promise<void> {
  const [taken, driven, left] = (['riderId', 'driverId', 'formerDriverId'] as const).map((column) =>
    db.selectFrom('rides').select('id').where(column, '=', userId),
  );
  const pings = db.deleteFrom('location_pings');
  await pings.where('rideId', 'in', taken).execute();
  await pings.where('rideId', 'in', driven.unionAll(left)).where('driverId', '=', userId).execute();
  const latest = await taken.orderBy('requestedAt', 'desc').limit(1).executeTakeFirst();
  ctx.pingLog.discard((ping) => ping.driverId === userId || ping.rideId === latest?.id);
}
