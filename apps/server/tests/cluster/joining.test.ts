import { describe, expect, onTestFinished, test } from 'vitest';
import { openBundledCity } from '@ride/city';
import { startRedis } from '@ride/test-kit/local-services';
import { type ConfigInput, loadConfig, startServer } from '../../src';
import { AdvisoryLock } from '../../src/cluster/advisory-lock';
import { readOrMakeSecret } from '../../src/config/data-folder';
import { openPostgres } from '../../src/database/open-database';
import { refused } from '@ride/test-kit/ride-steps';
import { scratchFolder } from '@ride/test-kit/scratch-folder';
import { postgresUrl, redisUrl } from '@ride/test-kit/test-database';
import { startTestServer } from '@ride/test-kit/test-server';
import { layCable } from './cable';
import { emptyDatabase, untilProblems } from './server-pair';

let city: ReturnType<typeof openBundledCity> | undefined;

async function start(settings: ConfigInput) {
  const config = loadConfig({ dataDir: scratchFolder(), port: 0, logLevel: 'silent', ...settings });
  const server = await startServer(config, { city: await (city ??= openBundledCity()) });
  onTestFinished(server.close);
  return server;
}

test('REDIS_URL is refused without DATABASE_URL, and when it is no Redis address', () => {
  expect(() => loadConfig({}, { REDIS_URL: 'redis://localhost' })).toThrow(
    'DATABASE_URL: is needed with REDIS_URL',
  );
  expect(() => loadConfig({}, { REDIS_URL: 'localhost:6379' })).toThrow(
    'REDIS_URL: must start with redis://',
  );
});

describe.runIf(postgresUrl)('PostgreSQL without Redis', () => {
  test('a second server is refused until the first has stopped, and then has the first one’s secret', async () => {
    const [databaseUrl, dataDir] = [await emptyDatabase(), scratchFolder()];
    const secret = readOrMakeSecret(dataDir);
    const first = await start({ databaseUrl, dataDir });
    await expect(start({ databaseUrl })).rejects.toThrow('Stop it, or set the same REDIS_URL');
    await first.close();
    expect([first.ctx.secret, (await start({ databaseUrl })).ctx.secret]).toEqual([secret, secret]);
  });

  test('a server that was replaced during an outage refuses until the other has gone', async () => {
    const databaseUrl = await emptyDatabase();
    const cable = await layCable(databaseUrl);
    onTestFinished(cable.remove);
    const server = await startTestServer({
      config: { databaseUrl: cable.url, redisUrl: undefined, logLevel: 'silent' },
    });
    const rider = await server.rider();
    cable.cut();
    const other = await start({ databaseUrl });
    cable.mend();
    await untilProblems(server, expect.stringContaining('has taken the database'));
    await expect(rider.api.getAccount()).rejects.toMatchObject(refused('unavailable'));
    await other.close();
    await untilProblems(server);
    expect(await rider.api.getAccount()).toMatchObject(rider.details);
  });
});

describe.runIf(redisUrl)('PostgreSQL with Redis', () => {
  test('servers that start together on an empty database all start, with one secret', async () => {
    const databaseUrl = await emptyDatabase();
    const servers = await Promise.all([1, 2, 3, 4].map(() => start({ databaseUrl, redisUrl })));
    expect(new Set(servers.map(({ ctx }) => ctx.secret)).size).toBe(1);
  });

  test('a server with another secret, another Redis or none is refused, and harms nobody', async () => {
    const [databaseUrl, otherRedis] = [await emptyDatabase(), await startRedis()];
    onTestFinished(otherRedis.stop);
    const running = await start({ databaseUrl, redisUrl });
    const authSecret = 's'.repeat(32);
    await expect(start({ databaseUrl, redisUrl, authSecret })).rejects.toThrow('has a different secret');
    await expect(start({ databaseUrl, redisUrl: otherRedis.url })).rejects.toThrow('none is on this Redis');
    await expect(start({ databaseUrl })).rejects.toThrow('set the same REDIS_URL');
    expect((await fetch(`${running.url}/health`)).status).toBe(200);

    await running.close();
    expect((await start({ databaseUrl, redisUrl, authSecret })).ctx.secret).toBe(authSecret);
  });

  test.each([
    ['city', 'serves a different city'],
    ['migrations', 'runs a release with different tables'],
  ] as const)(
    'beside a server with other %s, a start is refused before it migrates',
    async (setting, refusal) => {
      const databaseUrl = await emptyDatabase();
      const [other, db] = [
        new AdvisoryLock(databaseUrl, 'shared'),
        openPostgres(databaseUrl, () => undefined),
      ];
      onTestFinished(() => other.release().then(() => db.destroy()));
      await other.acquire();
      await other.assertSame(setting, 'something else');
      await expect(start({ databaseUrl, redisUrl })).rejects.toThrow(refusal);
      expect(await db.introspection.getTables()).toEqual([]);
    },
  );

  test('a Redis that is away stops the start by name, without its password', async () => {
    const [databaseUrl, redis] = [await emptyDatabase(), await startRedis()];
    await redis.stop();
    const starting = start({ databaseUrl, redisUrl: redis.url.replace('//', '//:hunter2@') });
    await expect(starting).rejects.toThrow(
      /^Redis at REDIS_URL can't be used: connect ECONNREFUSED [\d.:]+$/,
    );
  });
});
