import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { loadConfig, ManualTime, startServer } from '../src';
import { connect } from '../src/database/connect';
import { transact } from '../src/database/transact';
import { lockUser } from '../src/features/accounts/users';
import { Clock } from '../src/runtime/clock';
import { createLogger } from '../src/runtime/log';
import { createTestDatabase, postgresUrl } from '@ride/test-kit/test-database';
import { eventually, startTestServer } from '@ride/test-kit/test-server';

function gate() {
  let open!: () => void;
  return { opened: new Promise<void>((resolve) => (open = resolve)), open };
}

describe('configuration', () => {
  test('defaults are private, and options win over the environment', () => {
    expect(loadConfig({}, { PORT: '' })).toMatchObject({ host: '127.0.0.1', port: 4000, rateLimits: true });
    const environment = { PORT: '1', PUBLIC_URL: 'https://Rides.example.org/', RATE_LIMITS: 'off' };
    expect(loadConfig({ port: '2' }, environment)).toMatchObject({
      port: 2,
      publicUrl: 'https://rides.example.org',
      rateLimits: false,
    });
  });

  test.each([
    ['PORT', 'abc'],
    ['PUBLIC_URL', 'rides.example.org'],
    ['PUBLIC_URL', 'https://example.org/rides'],
    ['DATABASE_URL', 'mysql://user:hunter2@localhost'],
    ['AUTH_SECRET', 'hunter2'],
    ['SMTP_URL', 'smtp://localhost'],
    ['TRUSTED_PROXIES', 'yes'],
    ['DEV_ORIGIN', 'https://example.org'],
  ])('%s=%s is refused by name, without its value', (name, value) => {
    expect(() => loadConfig({}, { [name]: value })).toThrow(name);
    expect(() => loadConfig({}, { [name]: value })).not.toThrow('hunter2');
  });
});

describe('server', () => {
  test('a restart keeps the secret, accounts and sign-ins, in private files', async () => {
    const server = await startTestServer();
    const { secret } = server.ctx;
    const rider = await (await server.rider()).connect();
    await server.restart({ downMs: 5000 });
    expect(server.ctx.secret).toBe(secret);
    expect(await rider.api.getAccount()).toMatchObject(rider.details);
    for (const file of readdirSync(server.dataDir))
      expect(statSync(path.join(server.dataDir, file)).mode & 0o077, file).toBe(0);
  });

  test.skipIf(postgresUrl)('a second server on one SQLite folder is refused', async () => {
    const { ctx, stranger } = await startTestServer();
    await expect(startServer(ctx.config, { city: ctx.city })).rejects.toThrow('already running');
    expect((await stranger.getCity()).name).toBe(ctx.city.info.name);
  });

  test('a shutdown lets a request under way finish', async () => {
    const [entered, release] = [gate(), gate()];
    const signOut = () => (entered.open(), release.opened.then(() => ({})));
    const server = await startTestServer({ extraFeatures: [{ routes: { signOut } }] });
    const reply = (await server.rider()).fetch('/v1/me/sign-out', { method: 'POST' });
    await entered.opened;
    const restarted = server.restart();
    await eventually(() => expect(fetch(`${server.url}/health`)).rejects.toThrow());
    release.open();
    expect((await reply).status).toBe(200);
    await restarted;
  });
});

describe('database', () => {
  test.runIf(postgresUrl)('servers that start together migrate once', async () => {
    const { url, drop } = await createTestDatabase();
    onTestFinished(drop);
    const open = () => connect(loadConfig({ databaseUrl: url }), createLogger('silent'));
    for (const db of await Promise.all([open(), open(), open(), open()])) {
      expect(await db.selectFrom('users').select('id').execute()).toEqual([]);
      await db.destroy();
    }
  });

  test('a failed transaction is never seen, runs no follow-up, and takes no other write with it', async () => {
    const server = await startTestServer();
    const [{ ctx }, rider, other] = [server, await server.rider(), await server.rider()];
    const [written, release] = [gate(), gate()];
    const followUps: string[] = [];
    const failing = transact(ctx, async (tx) => {
      await tx.db.updateTable('users').set({ name: 'Unsaved' }).where('id', '=', rider.id).execute();
      tx.afterCommit(() => followUps.push('ran'));
      written.open();
      await release.opened;
      throw new Error('Called off');
    });
    await written.opened;
    const otherWrite = ctx.db
      .updateTable('users')
      .set({ name: 'Saved' })
      .where('id', '=', other.id)
      .execute();
    expect((await rider.api.getAccount()).name).toBe(rider.details.name);
    release.open();
    await expect(failing).rejects.toThrow('Called off');
    await otherWrite;
    expect([(await rider.api.getAccount()).name, (await other.api.getAccount()).name]).toEqual([
      rider.details.name,
      'Saved',
    ]);
    expect(followUps).toEqual([]);
  });

  test('locked rows lose no update, even when taken in opposite orders', async () => {
    const server = await startTestServer();
    const ids = [(await server.rider()).id, (await server.rider()).id];
    const count = (order: string[]) =>
      transact(server.ctx, async ({ db }) => {
        for (const id of order) {
          const { ratingCount } = await lockUser(db, id);
          await db
            .updateTable('users')
            .set({ ratingCount: ratingCount + 1 })
            .where('id', '=', id)
            .execute();
        }
      });
    await Promise.all([count(ids), count(ids.toReversed())]);
    expect(await server.ctx.db.selectFrom('users').select('ratingCount').execute()).toEqual([
      { ratingCount: 2 },
      { ratingCount: 2 },
    ]);
  });
});

test('timers fire in order at their own moments, survive a failure, and end with the clock', async () => {
  const time = new ManualTime(0);
  const seen: unknown[] = [];
  const clock = new Clock(time, (error) => seen.push(error));
  clock.every(40, async () => {
    seen.push(clock.now());
    if (clock.now() === 40) throw 'failed';
  });
  clock.after(50, async () => clock.after(5, () => seen.push(clock.now())));
  clock.after(10, () => seen.push('cancelled'))();
  await time.advance(100);
  await clock.stop();
  await time.advance(100);
  expect(seen).toEqual([40, 'failed', 55, 80]);
});
