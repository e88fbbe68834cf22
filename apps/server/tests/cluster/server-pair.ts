import { expect, onTestFinished } from 'vitest';
import { type ConfigInput, seededRandom } from '../../src';
import { startRideServer } from '@ride/test-kit/ride-steps';
import { createTestDatabase, redisUrl } from '@ride/test-kit/test-database';
import { eventually, type TestPerson, type TestServer } from '@ride/test-kit/test-server';
import { layCable } from './cable';

export async function emptyDatabase() {
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);
  return url!;
}

let seed = 100;

/** A server with cables of its own to a database and to Redis. */
async function startCabled(databaseUrl: string, config: ConfigInput = {}, sharesTimeWith?: TestServer) {
  const [database, redis] = [await layCable(databaseUrl), await layCable(redisUrl!)];
  onTestFinished(() => [database, redis].forEach((cable) => cable.remove()));
  const server = await startRideServer({
    config: { databaseUrl: database.url, redisUrl: redis.url, logLevel: 'silent', ...config },
    random: seededRandom(seed++),
    time: sharesTimeWith?.time,
  });
  return Object.assign(server, { cables: { database, redis } });
}

/** Two servers of one service, on one clock. Make people on `a`, and take them to `b` with `on`. */
export async function startPair(config: ConfigInput = {}) {
  const databaseUrl = await emptyDatabase();
  const a = await startCabled(databaseUrl, config);
  const b = await startCabled(databaseUrl, config, a);
  for (const server of [a, b]) await eventually(async () => expect(await serversHeardBy(server)).toBe(1));
  return { a, b, databaseUrl };
}

async function serversHeardBy({ ctx }: TestServer) {
  return (await ctx.metrics.registry.getSingleMetric('ride_other_servers')!.get()).values[0].value;
}

/** The same sign-in, used at another server. */
export const on = (server: TestServer, person: TestPerson) => server.signInAgain(person, person.token);

async function problemsOf(server: TestServer) {
  const response = await fetch(`${server.url}/health`);
  const { problems } = await response.json();
  expect(response.status).toBe(problems.length > 0 ? 503 : 200);
  return problems;
}

export const untilProblems = (server: TestServer, ...problems: unknown[]) =>
  eventually(async () => expect(await problemsOf(server)).toEqual(problems));

/** Waits until each server has had all that any has sent so far. */
export async function untilKnown(servers: TestServer[]) {
  for (const { ctx } of servers) await ctx.redis!.commands.ping();
  for (const { ctx } of servers) await ctx.redis!.subscribed();
}
