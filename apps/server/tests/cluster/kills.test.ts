import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import {
  type Crowd,
  removeServerBundle,
  seedPopulation,
  startCrowd,
  startServerProcess,
} from '@ride/test-kit/load';
import { startRedis } from '@ride/test-kit/local-services';
import { type Db, openPostgres } from '../../src/database/open-database';
import { findStrayRides, findUnsettledMoney, findWrongRefusals } from '../crashes/inspect-folder';
import { moreWrites } from '../crashes/kill-run';
import { findLostWrites } from '../crashes/lost-writes';
import { scratchFolder } from '@ride/test-kit/scratch-folder';
import { redisUrl } from '@ride/test-kit/test-database';
import { emptyDatabase } from './server-pair';

const RIDES = Number(process.env.CLUSTER_RIDES ?? 60);
const RIDERS = RIDES < 500 ? 12 : 40;
const FEWEST_KILLS = 3;
const BETWEEN_KILLS_MS = 2000;
const REDIS_AWAY_MS = 1500;
const LIMIT_MS = 240_000 + RIDES * 500;

/** Compares what drivers were told with what is stored, and each driver's rides with each other. */
async function findDoubleAssignments(db: Db, { acknowledged }: Crowd) {
  const rides = await db.selectFrom('rides').selectAll().orderBy('acceptedAt').execute();
  const driversOf = new Map(rides.map((ride) => [ride.id, [ride.driverId, ride.formerDriverId]]));
  const faults = acknowledged.flatMap((call) =>
    call.name === 'acceptOffer' && !driversOf.get(call.reply.id)?.includes(call.userId)
      ? `Ride ${call.reply.id} was also given to ${call.userId}`
      : [],
  );
  const freeAt = new Map<string, number>();
  for (const { id, driverId, acceptedAt, completedAt, cancelledAt } of rides) {
    if (!driverId || !acceptedAt) continue;
    if (acceptedAt < (freeAt.get(driverId) ?? 0)) faults.push(`Ride ${id} went to a driver who had another`);
    freeAt.set(driverId, completedAt ?? cancelledAt ?? Infinity);
  }
  return faults;
}

afterAll(removeServerBundle);

test.runIf(redisUrl)(
  `three servers carry ${RIDES} rides while one after another is killed and Redis restarts`,
  async () => {
    const place = { dataDir: scratchFolder(), databaseUrl: await emptyDatabase() };
    const redis = await startRedis();
    onTestFinished(redis.stop);
    const people = await seedPopulation({ ...place, riders: RIDERS, drivers: RIDERS * 1.5 });
    const launch = async (port?: number) => {
      const server = await startServerProcess({ ...place, port, env: { REDIS_URL: redis.url } });
      onTestFinished(async () => void (await server.kill()));
      return server;
    };
    const servers = await Promise.all([launch(), launch(), launch()]);
    const urls = servers.map(({ url }) => url);
    const crowd = startCrowd({ urls, people, variety: true, patient: true, limitMs: LIMIT_MS });
    onTestFinished(crowd.abandon);

    let kills = 0;
    for (
      let hasRestarted = false;
      crowd.completedRides < RIDES || kills < FEWEST_KILLS || !hasRestarted;
      kills++
    ) {
      await Promise.all([moreWrites(crowd), sleep(BETWEEN_KILLS_MS)]);
      if (!hasRestarted && crowd.completedRides >= RIDES / 2) {
        await redis.stop();
        await sleep(REDIS_AWAY_MS);
        await redis.start();
        await moreWrites(crowd, 100);
        hasRestarted = true;
      }
      for (const server of servers) expect(server.isRunning(), server.output()).toBe(true);
      if (kills % 10 === 9) console.log(`${kills} kills, ${crowd.completedRides} rides`);
      const victim = kills % servers.length;
      await servers[victim].kill();
      servers[victim] = await launch(servers[victim].port);
    }
    await crowd.finish();
    for (const server of servers) expect(await server.stop(), server.output()).toBe(0);

    const db = openPostgres(place.databaseUrl, () => undefined);
    onTestFinished(() => db.destroy());
    const endings = await db
      .selectFrom('rides')
      .select(({ fn }) => ['status', fn.countAll().as('rides')])
      .groupBy('status')
      .execute();
    console.log({ kills, endings, unanswered: crowd.unanswered, refusals: crowd.refusals });
    expect([
      ...(await findDoubleAssignments(db, crowd)),
      ...(await findStrayRides(db, crowd)),
      ...(await findLostWrites(db, crowd.acknowledged)),
      ...findWrongRefusals(crowd),
      ...(await findUnsettledMoney(place, people)),
    ]).toEqual([]);
  },
  LIMIT_MS + 120_000,
);
