import { createHmac } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import type { City } from '@ride/city';
import { sql } from 'kysely';
import type pg from 'pg';
import type { Config } from '../config/config';
import { readOrMakeSecret } from '../config/data-folder';
import { SetupError } from '../config/setup-error';
import { connect, explainFailure } from '../database/connect';
import { migrations } from '../database/migrations';
import type { Db } from '../database/open-database';
import { type Bus, createNullBus } from '../runtime/bus';
import { Clock, systemTime } from '../runtime/clock';
import type { Logger } from '../runtime/log';
import { Recovery } from '../runtime/recovery';
import { AdvisoryLock } from './advisory-lock';
import { createRedisBus } from './redis-bus';
import { RedisLink } from './redis-link';
import { shareSecret } from './shared-secret';

export const CHECK_INTERVAL_MS = 500;
/** After a Redis outage, other servers may take this long to subscribe again. */
const REJOIN_MS = 3000;

/** A server's connections: to SQLite, PostgreSQL alone, or PostgreSQL with Redis. */
export interface Connections {
  db: Db;
  /** The key for signatures and keyed hashes. */
  secret: string;
  bus: Bus;
  redis: RedisLink | null;
  recovery: Recovery;
  /** For timers that check on other programs. It follows the system's time, also where `clock` is simulated. */
  systemClock: Clock;
  closeConnections(): Promise<void>;
}

async function channelPrefix(db: Db, secret: string): Promise<string> {
  const { rows } = await sql<{ name: string }>`select current_database() as name`.execute(db);
  return `ride:${createHmac('sha256', secret).update(`redis\n${rows[0].name}`).digest('hex').slice(0, 12)}`;
}

async function assertSameRedis(lock: AdvisoryLock, redis: RedisLink): Promise<void> {
  for (let waitedMs = 0; waitedMs <= REJOIN_MS; waitedMs += CHECK_INTERVAL_MS) {
    if ((await redis.countOtherServers()) > 0 || (await lock.countOtherServers()) === 0) return;
    await delay(CHECK_INTERVAL_MS);
  }
  throw new SetupError(
    'Other servers are running on this database, but none is on this Redis. Set the same REDIS_URL on every server.',
  );
}

export async function openConnections(
  config: Config,
  city: City['info'],
  log: Logger,
  clock: Clock,
): Promise<Connections> {
  const recovery = new Recovery(log);
  const systemClock = new Clock(systemTime, (err) => log.warn({ err }, 'Could not catch up yet'));
  const undo: (() => unknown)[] = [];
  const closeConnections = async (): Promise<void> => {
    await systemClock.stop();
    for (const step of undo.toReversed()) await step();
  };
  const base = { bus: createNullBus(), redis: null, recovery, systemClock, closeConnections };
  if (!config.databaseUrl) {
    const secret = config.authSecret ?? readOrMakeSecret(config.dataDir);
    const db = await connect(config, log);
    undo.push(() => db.destroy());
    return { ...base, db, secret };
  }

  const connections = new Set<pg.Client>();
  const track = (client: pg.Client): void => {
    connections.add(client);
    client.on('end', () => connections.delete(client));
    // It may have been lost between a commit and the answer to it.
    client.on('error', () => recovery.requestClusterCatchUp());
  };
  try {
    // The lock comes first, so that a server that is refused has migrated nothing.
    const lock = new AdvisoryLock(config.databaseUrl, config.redisUrl ? 'shared' : 'exclusive');
    await lock.acquire().catch((error: unknown) => Promise.reject(explainFailure(config, error)));
    undo.push(() => lock.release());
    await lock.assertSame('migrations', Object.keys(migrations).sort().join());
    await lock.assertSame('city', [city.name, city.currency, city.timeZone].join());
    const db = await connect(config, log, track);
    undo.push(() => db.destroy());
    const secret = await shareSecret(db, config);
    await lock.assertSame('secret', secret);
    systemClock.every(CHECK_INTERVAL_MS, async () => {
      if ((await lock.check(recovery)) === 'held') return;
      // Queries that wait on a database that hangs fail now, and give back their connections.
      for (const client of connections) client.connection.stream.destroy();
    });
    if (!config.redisUrl) return { ...base, db, secret };

    const redis = new RedisLink(config.redisUrl, await channelPrefix(db, secret));
    undo.push(() => redis.close());
    await redis.open(recovery);
    await assertSameRedis(lock, redis);
    systemClock.every(CHECK_INTERVAL_MS, () => redis.check(recovery));
    return { ...base, db, secret, redis, bus: createRedisBus(clock, redis) };
  } catch (error) {
    await closeConnections();
    throw error;
  }
}
