import { timing } from '@ride/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../database/open-database';
import type { Tx } from '../../database/transact';
import type { Sighting } from './fleet';
import type { PingRow } from './tables';

const PURGE_CHUNK = 1000;
const PURGE_PAUSE_MS = 100;
const PURGE_EVERY_MS = 60_000;

/** Batches come in few sizes, so that their statements stay prepared. */
function* inBatches<Row>(rows: Row[]): Generator<Row[]> {
  let done = 0;
  for (const size of [256, 32, 4, 1]) {
    for (; rows.length - done >= size; done += size) yield rows.slice(done, done + size);
  }
}

export async function insertPings(db: Db, pings: PingRow[]): Promise<void> {
  for (const batch of inBatches(pings)) await db.insertInto('location_pings').values(batch).execute();
}

/** In the order of their ids, so that two servers' batches can't deadlock. */
export async function saveSightings(db: Db, sightings: Sighting[]): Promise<void> {
  for (const batch of inBatches(sightings.toSorted((a, b) => (a.id < b.id ? -1 : 1)))) {
    const rows = batch.map(({ id, lat, lng, seenAt }) => sql`(${id}, ${lat}, ${lng}, ${seenAt})`);
    await sql`
      with heard (id, lat, lng, "seenAt") as (values ${sql.join(rows)})
      update driver_profiles
      set "lastLat" = cast(heard.lat as double precision),
        "lastLng" = cast(heard.lng as double precision),
        "lastSeenAt" = cast(heard."seenAt" as bigint)
      from heard
      where "userId" = heard.id and coalesce("lastSeenAt", 0) <= cast(heard."seenAt" as bigint)
    `.execute(db);
  }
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
