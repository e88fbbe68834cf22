import type { Drive, DriverSample, DriveSample } from '@ride/city';
import type { Erasure } from '../../core/erasure';
import type { Db } from '../../database/open-database';
import { inSteps } from '../../runtime/in-steps';
import type { TrafficDeps } from './deps';

/** Of more drives than this in one turn, the latest are sample enough, and the rest cost nothing. */
const DRIVES_PER_TURN = 200;
const SAMPLES_AT_ONCE = 50;

interface EndedDrive {
  rideId: string;
  /** `driver_arrived` or `completed`. */
  event: string;
}

export async function lastEventId(db: Db): Promise<number> {
  const last = await db
    .selectFrom('ride_events')
    .select('id')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.id ?? 0;
}

async function sampleDrive(ctx: TrafficDeps, { rideId, event }: EndedDrive): Promise<void> {
  const { city, clock, db } = ctx;
  const ride = await db.selectFrom('rides').selectAll().where('id', '=', rideId).executeTakeFirstOrThrow();
  const leg: Drive['leg'] = event === 'completed' ? 'dropoff' : 'pickup';
  const [from, endedAt] =
    leg === 'pickup' ? [ride.acceptedAt, ride.arrivedAt] : [ride.startedAt, ride.completedAt];
  const { riderId, driverId } = ride;
  if (!driverId || from === null || endedAt === null) return;
  const track = await ctx.trackOf(ride, from, endedAt);
  const pings = track.map(({ at, ...fix }) => ({ ...fix, t: at / 1000 }));
  const sample = await inSteps(
    clock,
    city.sampleDrive({ vehicle: ride.vehicleType, leg, startedAt: from, pings }),
  );
  if (typeof sample === 'string') return;
  const row = { riderId, driverId, endedAt, settled: false, sample: JSON.stringify(sample) };
  const { id } = await db.insertInto('drive_samples').values(row).returning('id').executeTakeFirstOrThrow();
  // An account that was deleted meanwhile has lost its pings, and its erasure may have missed this row.
  if ((await ctx.trackOf(ride, from, track[0].at)).length === 0)
    await db.deleteFrom('drive_samples').where('id', '=', id).execute();
}

/** Samples the drives to a pickup and the trips that ended between two ride events. */
export async function sampleDrives(ctx: TrafficDeps, afterId: number, lastId: number): Promise<void> {
  const ended = await ctx.db
    .selectFrom('ride_events')
    .select(['rideId', 'event'])
    .where((where) => where.between('id', afterId + 1, lastId))
    .where('event', 'in', ['driver_arrived', 'completed'])
    .orderBy('id', 'desc')
    .limit(DRIVES_PER_TURN)
    .execute();
  for (const drive of ended.reverse()) {
    await sampleDrive(ctx, drive);
    await ctx.clock.pause(0);
  }
}

export async function readSamples({ clock, db }: TrafficDeps, ids: number[]): Promise<DriverSample[]> {
  const samples: DriverSample[] = [];
  for (let start = 0; start < ids.length; start += SAMPLES_AT_ONCE) {
    const rows = await db
      .selectFrom('drive_samples')
      .select(['driverId', 'sample'])
      .where('id', 'in', ids.slice(start, start + SAMPLES_AT_ONCE))
      .orderBy('id')
      .execute();
    for (const { driverId, sample } of rows)
      samples.push({ ...(JSON.parse(sample) as DriveSample), driver: driverId });
    await clock.pause(0);
  }
  return samples;
}

/** The table holds a few thousand rows at most, so it needs no index. */
export async function* eraseSamples({ db }: TrafficDeps, { userId }: Erasure): AsyncGenerator<void> {
  await db
    .deleteFrom('drive_samples')
    .where((where) => where.or([where('riderId', '=', userId), where('driverId', '=', userId)]))
    .execute();
  yield;
}
