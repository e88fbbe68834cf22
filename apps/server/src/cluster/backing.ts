import { createHmac } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import type { City } from '@ride/city';
import { sql } from 'kysely';
import type pg from 'pg';
import type { Config } from '../config/config';
import { readOrMakeSecret } from '../config/data-folder';
import { SetupError } from '../config/setup-error';
import { connect, explainFailure } from '../database/connect';
import type { Db } from '../database/open-database';
import { migrations } from '../features/migrations';
import { type Bus, createLocalBus } from '../runtime/bus';
import { Clock, systemTime } from '../runtime/clock';
import type { Logger } from '../runtime/log';
import { DatabaseSeat } from './database-seat';
import { Recovery } from './recovery';
import { createRedisBus } from './redis-bus';
import { RedisLink } from './redis-link';
import { shareSecret } from './shared-secret';

export const WATCH_MS = 500;
/** Servers that Redis has just let back in may take this long to be heard again. */
const MEETING_MS = 3000;

/** What a server stands on: SQLite, PostgreSQL alone, or PostgreSQL with Redis. */
export interface Backing {
  db: Db;
  /** The key for signatures and keyed hashes. */
  secret: string;
  bus: Bus;
  redis: RedisLink | null;
  recovery: Recovery;
  /** Timers that watch other programs. They run on the system's time, whatever time the service keeps. */
  watch: Clock;
  closeBacking(): Promise<void>;
}

async function channelPrefix(db: Db, secret: string): Promise<string> {
  const { rows } = await sql<{ name: string }>`select current_database() as name`.execute(db);
  return `ride:${createHmac('sha256', secret).update(`redis\n${rows[0].name}`).digest('hex').slice(0, 12)}`;
}

async function assertSameRedis(seat: DatabaseSeat, redis: RedisLink): Promise<void> {
  for (let waitedMs = 0; waitedMs <= MEETING_MS; waitedMs += WATCH_MS) {
    if ((await redis.countOtherServers()) > 0 || (await seat.countOtherServers()) === 0) return;
    await delay(WATCH_MS);
  }
  throw new SetupError(
    'Other servers are running on this database, but none is on this Redis. Set the same REDIS_URL on every server.',
  );
}

export async function openBacking(
  config: Config,
  city: City['info'],
  log: Logger,
  clock: Clock,
): Promise<Backing> {
  const recovery = new Recovery(log);
  const watch = new Clock(systemTime, (err) => log.warn({ err }, 'Could not catch up yet'));
  const undo: (() => unknown)[] = [];
  const closeBacking = async (): Promise<void> => {
    await watch.stop();
    for (const step of undo.toReversed()) await step();
  };
  const alone = { bus: createLocalBus(clock), redis: null, recovery, watch, closeBacking };
  if (!config.databaseUrl) {
    const secret = config.authSecret ?? readOrMakeSecret(config.dataDir);
    const db = await connect(config, log);
    undo.push(() => db.destroy());
    return { ...alone, db, secret };
  }

  const connections = new Set<pg.Client>();
  const follow = (client: pg.Client): void => {
    connections.add(client);
    client.on('end', () => connections.delete(client));
    // It may have been lost between a commit and the answer to it.
    client.on('error', () => recovery.mayHaveDropped());
  };
  try {
    // The seat comes first, so that a server that is refused has migrated nothing.
    const seat = new DatabaseSeat(config.databaseUrl, config.redisUrl ? 'shared' : 'alone');
    await seat.take().catch((error: unknown) => Promise.reject(explainFailure(config, error)));
    undo.push(() => seat.leave());
    await seat.agreeOn('migrations', Object.keys(migrations).sort().join());
    await seat.agreeOn('city', [city.name, city.currency, city.timeZone].join());
    const db = await connect(config, log, follow);
    undo.push(() => db.destroy());
    const secret = await shareSecret(db, config);
    await seat.agreeOn('secret', secret);
    watch.every(WATCH_MS, async () => {
      if ((await seat.check(recovery)) === 'held') return;
      // Queries that wait on a database that hangs fail now, and give back their connections.
      for (const client of connections) client.connection.stream.destroy();
    });
    if (!config.redisUrl) return { ...alone, db, secret };

    const redis = new RedisLink(config.redisUrl, await channelPrefix(db, secret));
    undo.push(() => redis.close());
    await redis.open(recovery);
    await assertSameRedis(seat, redis);
    watch.every(WATCH_MS, () => redis.check(recovery));
    return { ...alone, db, secret, redis, bus: createRedisBus(clock, redis) };
  } catch (error) {
    await closeBacking();
    throw error;
  }
}
