import { timing } from '@ride/contract';
import Sqlite from 'better-sqlite3';
import { Kysely, type RawBuilder, sql, SqliteDialect } from 'kysely';
import { countHistory } from '../../../../apps/server/src/database/migrations/185-days-work';
import type { Tables } from '../../../../apps/server/src/database/tables';
import { type Db, engineOf } from '../../../../apps/server/src/database/open-database';
import { clonePeople, personIdIn } from './clone-people';
import { cloneRows, numberedId, numbers } from './clone-rows';

type Sql = RawBuilder<unknown>;

export interface HistoryPlan {
  rides: number;
  /** Real rides that have ended. They are cloned in turn, so one may be named several times. */
  models: string[];
  modelDriverId: string;
  /** Pings that are a week short of being purged. */
  agedPings: number;
}

export interface History {
  rides: number;
  riders: number;
  drivers: number;
  /** When the first and the last ride were requested. */
  span: [number, number];
}

const DAY_MS = 86_400_000;
/** The last days are alike at every size, so that a week's earnings and a day's ledger are the same job. */
const RECENT = { rides: 1000, everyMs: (8 * DAY_MS) / 1000, heavyEvery: 5 };
const EARLIER = { everyMs: 60_000, heavyEvery: 50 };
const PINGS = { perRide: 300, shareOfRides: 0.01, sideBySide: 50 };
const MOMENTS = `requestedAt acceptedAt promisedPickupAt arrivedAt startedAt completedAt cancelledAt at sentAt
  expiresAt raisedAt createdAt closedAt rank`.split(/\s+/);
const RIDE_TABLES = `ride_offers ride_events ride_flags holds payment_operations claims ledger earnings
  safety_reports`.split(/\s+/);

const age = (back: number): number =>
  Math.min(back, RECENT.rides) * RECENT.everyMs + Math.max(back - RECENT.rides, 0) * EARLIER.everyMs;

/** A row for each ride to be made, oldest first. Rider 0 and driver 0 are the heavy ones. */
async function planClones(db: Db, plan: HistoryPlan, history: History, now: number): Promise<void> {
  const { lit } = sql;
  const back = sql`(${lit(plan.rides)} - n)`;
  const isRecent = sql`${back} <= ${lit(RECENT.rides)}`;
  const at = sql`(${lit(now)} - case when ${isRecent} then ${back} * ${lit(RECENT.everyMs)}
    else ${lit(age(RECENT.rides))} + (${back} - ${lit(RECENT.rides)}) * ${lit(EARLIER.everyMs)} end)`;
  const heavyEvery = sql`(case when ${isRecent} then ${lit(RECENT.heavyEvery)} else ${lit(EARLIER.heavyEvery)} end)`;
  const person = (role: 'rider' | 'driver', every: Sql, count: number): Sql =>
    personIdIn(role, sql`case when n % ${every} = 0 then 0 else 1 + n * 7919 % ${lit(count - 1)} end`);
  const turns = plan.models.map((id, turn) => sql`when ${lit(turn)} then ${lit(id)}`);
  const day =
    engineOf(db) === 'sqlite'
      ? sql`date(${at} / 1000, 'unixepoch')`
      : sql`to_char(to_timestamp(${at} / 1000), 'YYYY-MM-DD')`;
  await sql`create temp table clones as
    select n, rides.id as model, ${numberedId(lit('00000002-0000-4000-8000-'), sql`n`)} as id,
      ${at} - rides."requestedAt" as shift, ${day} as day,
      ${person('rider', sql`(${heavyEvery} * 4)`, history.riders)} as "riderId",
      ${person('driver', heavyEvery, history.drivers)} as "driverId"
    from ${numbers(plan.rides)} c cross join rides
    where rides.id = case n % ${lit(plan.models.length)} ${sql.join(turns, sql` `)} end`.execute(db);
}

async function cloneRides(db: Db, models: Sql): Promise<void> {
  const [ride, rider, driver] = [sql`c.id`, sql`c."riderId"`, sql`c."driverId"`];
  const common = {
    ...Object.fromEntries(MOMENTS.map((name) => [name, sql`${sql.ref(`model.${name}`)} + c.shift`])),
    ...{ rideId: ride, cashRideId: ride, targetId: ride, bookingKey: ride, key: ride, holdId: ride },
    ...{ riderId: rider, reporterId: rider, driverId: driver },
    id: numberedId(sql`model.id`, sql`n`),
    day: sql`c.day`,
  };
  const clone = (table: string, link: string, changes = {}): Promise<void> =>
    cloneRows(db, {
      table,
      models: sql`${sql.ref(link)} in (${models})`,
      clones: sql`clones`,
      fits: sql`${sql.ref(`model.${link}`)} = c.model`,
      changes: { ...common, ...changes },
    });
  const sideOf = (column: string): Sql =>
    sql`case when ${sql.ref(`model.${column}`)} in (select "riderId" from rides where id in (${models}))
      then ${rider} else ${driver} end`;

  await clone('rides', 'id', { id: ride });
  const status = sql`case when n % 2 = 0 then 'open' else 'closed' end`;
  // Or the model's payment would seem to have paid for every clone.
  const operationId = sql`(select max(id) from payment_operations where "rideId" = c.id)`;
  for (const table of RIDE_TABLES) await clone(table, 'rideId', { status, operationId });
  await clone('ratings', 'rideId', { fromUserId: sideOf('fromUserId'), toUserId: sideOf('toUserId') });
  await clone('operator_actions', 'targetId');
}

/** Pings of rides that run side by side lie interleaved, as they arrive. */
async function clonePings(db: Db, plan: HistoryPlan, history: History, now: number): Promise<void> {
  const { lit } = sql;
  const models = sql`id = (select min(id) from location_pings)`;
  if (plan.agedPings > 0) {
    await cloneRows(db, {
      table: 'location_pings',
      models,
      clones: numbers(plan.agedPings),
      changes: {
        rideId: numberedId(sql`model."rideId"`, sql`n * 7919 % 5000`),
        at: lit(now - timing.pingRetentionMs + 7 * DAY_MS),
      },
    });
    await sql`delete from location_pings where "rideId" in (select id from rides)`.execute(db);
  }
  const first = history.rides - Math.ceil(history.rides * PINGS.shareOfRides);
  await cloneRows(db, {
    table: 'location_pings',
    models,
    clones: sql`(select id, "driverId" from clones cross join ${numbers(PINGS.perRide)} turn
      where clones.n >= ${lit(first)} order by clones.n / ${lit(PINGS.sideBySide)}, turn.n)`,
    changes: { rideId: sql`c.id`, driverId: sql`c."driverId"`, at: lit(now) },
  });
}

/** With no journal, which halves what is written. The server turns it on again. */
export function openForBulk(file: string): Db {
  const database = new Sqlite(file).unsafeMode();
  const settings = [
    'journal_mode = off',
    'synchronous = off',
    'foreign_keys = off',
    'cache_size = -500000',
    'temp_store = memory',
  ];
  for (const setting of settings) database.pragma(setting);
  return new Kysely({ dialect: new SqliteDialect({ database }) });
}

/** Grows every table in proportion to `plan.rides`, while the server is stopped. */
export async function cloneHistory(db: Db, plan: HistoryPlan, now: number): Promise<History> {
  const { rides } = plan;
  const history: History = {
    rides,
    riders: rides / 10,
    drivers: Math.ceil(rides / 32),
    span: [now - age(rides), now],
  };
  await db.transaction().execute(async (trx) => {
    await clonePeople(trx, { rider: history.riders, driver: history.drivers }, plan.modelDriverId, now);
    await planClones(trx, plan, history, now);
    await cloneRides(trx, sql.join(plan.models.map((id) => sql.lit(id))));
    await clonePings(trx, plan, history, now);
    for (const table of ['pending_totals', 'day_totals'] as const) await trx.deleteFrom(table).execute();
    await countHistory<Tables>(trx);
  });
  // Or the disk would still be catching up, and PostgreSQL would have no statistics, when the timing begins.
  const settling =
    engineOf(db) === 'postgres'
      ? ['vacuum analyze', 'checkpoint']
      : ['pragma synchronous = full', 'create table synced (n)', 'drop table synced'];
  for (const statement of settling) await sql.raw(statement).execute(db);
  return history;
}
