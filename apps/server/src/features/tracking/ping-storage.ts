import { setImmediate as nextTurn } from 'node:timers/promises';
import { timing } from '@ride/contract';
import type { Erasure } from '../../core/erasure';
import type { Db } from '../../database/open-database';
import { type Placeholders, precompiled, precompiledInsert } from '../../database/precompiled';
import type { RideRow } from '../../database/tables/rides';
import type { PingRow } from '../../database/tables/tracking';
import { startBackgroundJob } from '../../runtime/background-job';
import { allRidesOf } from '../../shared/ride-queries';
import type { TrackingDeps } from './deps';
import { thinner } from './thinning';

/** Each ping may lie on a page of its own, so a few hundred are already megabytes to write. */
const DELETED_AT_ONCE = 200;
const READ_AT_ONCE = 500;
const LATEST_READ = 100;
const RIDES_AT_ONCE = 100;
const PURGE_EVERY_MS = 60_000;

export type StoredFix = Pick<PingRow, 'at' | 'lat' | 'lng' | 'accuracyM'>;

export const insertPings = precompiledInsert('location_pings');

type Span = { rideId: string; driverId: string | null; from: number; to: number };
type DrivenRide = Pick<RideRow, 'id' | 'driverId'>;

function selectFixes(order: 'asc' | 'desc', limit: number): (db: Db, span: Span) => Promise<StoredFix[]> {
  return precompiled((db, span: Placeholders<Span>) =>
    db
      .selectFrom('location_pings')
      .select(['at', 'lat', 'lng', 'accuracyM'])
      .where('rideId', '=', span.rideId)
      .where('driverId', '=', span.driverId)
      .where((where) => where.between('at', span.from, span.to))
      .orderBy('at', order)
      .orderBy('id', order)
      .limit(limit),
  );
}

const selectEarliest = selectFixes('asc', READ_AT_ONCE);
const selectLatest = selectFixes('desc', LATEST_READ);

/** The fixes of a ride's current driver between two moments, in order. Thinned, as up to 0.2.0 they were not. */
export async function readTrack(db: Db, ride: DrivenRide, from: number, to: number): Promise<StoredFix[]> {
  const span = { rideId: ride.id, driverId: ride.driverId, from, to };
  const fits = thinner();
  const track: StoredFix[] = [];
  for (;;) {
    const page = await selectEarliest(db, span);
    track.push(...page.filter(fits));
    if (page.length < READ_AT_ONCE) return track;
    span.from = page[page.length - 1].at + 1;
    await nextTurn();
  }
}

/** The last minutes of the same, newest first. */
export function readLatestFixes(db: Db, ride: DrivenRide, from: number, to: number): Promise<StoredFix[]> {
  return selectLatest(db, { rideId: ride.id, driverId: ride.driverId, from, to });
}

/** Ids rise with time, so the oldest pings are found without an index on their time. */
async function purgeChunk(ctx: TrackingDeps): Promise<number> {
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

export function startPurgingPings(ctx: TrackingDeps): void {
  startBackgroundJob(ctx.clock, PURGE_EVERY_MS, async () => (await purgeChunk(ctx)) > DELETED_AT_ONCE / 2);
}

/** The user's own pings, and those of the rides that they took. */
export async function* erasePings({ db, pingLog }: TrackingDeps, { userId }: Erasure): AsyncGenerator<void> {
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
