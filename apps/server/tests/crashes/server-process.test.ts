import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, existsSync, openSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import path from 'node:path';
import { createApi } from '@ride/client';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import {
  removeServerBundle,
  seedPopulation,
  type ServerProcess,
  startCrowd,
  startServerProcess,
} from '@ride/test-kit/load';
import { databaseFile } from '../../src/config/data-folder';
import { fixAt, market, station } from '@ride/test-kit/ride-steps';
import { scratchFolder } from '@ride/test-kit/scratch-folder';
import { postgresUrl } from '@ride/test-kit/test-database';
import { inDatabase, inspectFolder } from './inspect-folder';
import { moreWrites, runKills, WRITE_KINDS } from './kill-run';
import { findLostWrites, lastingWrites } from './lost-writes';

afterAll(removeServerBundle);

const patiently = <T>(check: () => T | Promise<T>) => vi.waitFor(check, { timeout: 60_000, interval: 50 });
const apiOf = ({ url }: ServerProcess, { token }: { token: string }) =>
  createApi({ baseUrl: url, credentials: { accessToken: () => token, refresh: async () => null } });

async function start(options: Parameters<typeof startServerProcess>[0]) {
  const server = await startServerProcess(options);
  onTestFinished(async () => void (await server.kill()));
  return server;
}

describe.skipIf(postgresUrl)('the real process on SQLite', { timeout: 300_000 }, () => {
  test('kills under load lose no acknowledged write, and a lost one would be noticed', async () => {
    const dataDir = scratchFolder();
    const { crowd, faults } = await runKills(dataDir, 3);
    expect(faults).toEqual([]);
    expect(crowd.unanswered).toBeGreaterThan(0);

    const writes = lastingWrites(crowd.acknowledged);
    const { input, userId } = writes.find((call) => call.name === 'rateRide')!;
    const lostOne = await inDatabase(dataDir, async (db) => {
      await db.deleteFrom('ratings').where('rideId', '=', input.rideId).execute();
      return findLostWrites(db, writes);
    });
    expect(lostOne).toEqual([`Lost rateRide: rating ${input.rideId} ${userId} ${input.stars}`]);

    const emptyDir = scratchFolder();
    await seedPopulation({ dataDir: emptyDir, riders: 0, drivers: 0 });
    const lostAll = await inDatabase(emptyDir, (db) => findLostWrites(db, writes));
    expect(lostAll).toHaveLength(writes.length);
    expect([...new Set(lostAll.map((line) => /Lost (\w+)/.exec(line)![1]))].sort()).toEqual(WRITE_KINDS);
  });

  // Only Linux can change the limits of a running process.
  test.runIf(process.platform === 'linux')(
    'a full disk gives refusals and no damage, and the service carries on once there is room',
    async () => {
      const dataDir = scratchFolder();
      const people = await seedPopulation({ dataDir, riders: 6, drivers: 10 });
      const logFile = path.join(dataDir, 'log');
      const fullAtBytes = 1_000_000;
      writeFileSync(logFile, '\n'.repeat(fullAtBytes));
      const logTo = openSync(logFile, 'a');
      onTestFinished(() => closeSync(logTo));
      const server = await start({ dataDir, logTo });
      const limitFiles = (bytes: number | 'unlimited') =>
        execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);
      const health = async () => (await fetch(`${server.url}/health`)).json();
      const rider = apiOf(server, people.riders[0]);
      const crowd = startCrowd({ urls: [server.url], people, variety: true });
      onTestFinished(crowd.abandon);

      // The first limit lets part of a commit through.
      await moreWrites(crowd, 100);
      limitFiles(fullAtBytes);
      await patiently(() => expect(Object.keys(crowd.refusals).join()).toContain('unavailable'));
      limitFiles(0);
      const logBytes = statSync(logFile).size;
      await expect(rider.addPlace({ ...station, label: 'Refused' })).rejects.toMatchObject({
        code: 'unavailable',
      });
      expect((await rider.listPlaces()).saved).not.toContainEqual(
        expect.objectContaining({ label: 'Refused' }),
      );
      await patiently(async () =>
        expect(await health()).toEqual({
          status: 'failing',
          problems: [expect.stringContaining('may be full')],
        }),
      );
      expect(statSync(logFile).size).toBe(logBytes);

      limitFiles('unlimited');
      await moreWrites(crowd, 100);
      await crowd.finish();
      await patiently(async () => expect(await health()).toEqual({ status: 'ok', problems: [] }));

      // With room for the log but none for the database, the log goes on and names the cause.
      writeFileSync(logFile, '');
      limitFiles(4000);
      await expect(rider.setMode({ mode: 'driver' })).rejects.toMatchObject({ code: 'unavailable' });
      expect(readFileSync(logFile, 'utf8')).toContain('SQLITE_IOERR');

      await server.stop();
      expect(await inspectFolder(dataDir, people, crowd)).toEqual([]);
    },
  );

  test('a second server is refused, and SIGTERM finishes a request and stores the last positions', async () => {
    const dataDir = scratchFolder();
    const { riders, drivers } = await seedPopulation({ dataDir, riders: 1, drivers: 1 });
    const server = await start({ dataDir });
    await expect(start({ dataDir })).rejects.toThrow('A server is already running');

    const driver = apiOf(server, drivers[0]);
    await driver.goOnline({ fix: fixAt(station) });
    await driver.sendPing({ fixes: [fixAt(market)] });
    const saving = request(`${server.url}/v1/me/places`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${riders[0].token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(saving, 'continue');
    const exitCode = server.stop();
    await patiently(() => expect(fetch(`${server.url}/health`)).rejects.toThrow());
    saving.end(JSON.stringify({ ...station, label: 'Under way' }));
    const [response] = await once(saving, 'response');
    expect([response.resume().statusCode, await exitCode, server.output()]).toEqual([200, 0, '']);

    expect(existsSync(`${databaseFile(dataDir)}-wal`)).toBe(false);
    await inDatabase(dataDir, async (db) => {
      expect(await db.selectFrom('saved_places').select('label').execute()).toEqual([{ label: 'Under way' }]);
      expect(await db.selectFrom('driver_profiles').select('lastLat').execute()).toEqual([
        { lastLat: market.lat },
      ]);
    });
  });
});
