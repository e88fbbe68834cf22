import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { signInWithPassword } from '@ride/client';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { loadConfig } from '../../src';
import { checkTable, listTables } from '../../src/cluster/copy-tables';
import { moveToPostgres } from '../../src/cluster/move-to-postgres';
import { databaseFile, lockDataFolder } from '../../src/config/data-folder';
import { restore } from '../../src/database/backups';
import { openPostgres } from '../../src/database/open-database';
import { readFixture, releases } from '../fixtures/read-fixture';
import { findMoneyFaults } from '@ride/test-kit/money-audit';
import { fixAt, startRideServer, tapOn } from '@ride/test-kit/ride-steps';
import { scratchFolder } from '@ride/test-kit/scratch-folder';
import { signInSteps } from '@ride/test-kit/sign-in-steps';
import { postgresUrl } from '@ride/test-kit/test-database';
import { emptyDatabase } from './server-pair';

async function prepare() {
  const { backup, facts } = readFixture(releases[0]);
  const [dataDir, databaseUrl] = [scratchFolder(), await emptyDatabase()];
  restore(dataDir, backup);
  writeFileSync(path.join(dataDir, 'secret'), facts.secret);
  const [source, target] = [new Sqlite(databaseFile(dataDir)), openPostgres(databaseUrl, () => undefined)];
  onTestFinished(() => (source.close(), target.destroy()));
  const moved: Record<string, number> = {};
  const move = () =>
    moveToPostgres(loadConfig({ dataDir, databaseUrl }), (table, rows) => (moved[table] = rows));
  return { facts, dataDir, databaseUrl, source, target, move, moved };
}

describe.runIf(postgresUrl)('moving to PostgreSQL', () => {
  test('a server in a new folder carries on with the sign-ins, photos, rides and books', async () => {
    const { facts, databaseUrl, source, move, moved } = await prepare();
    await move();
    expect(moved.ledger).toBe(source.prepare('select count(*) from ledger').pluck().get());
    // Sign-ins expire by the system's date.
    vi.setSystemTime(facts.savedAt);
    onTestFinished(() => void vi.useRealTimers());
    const server = await startRideServer({ config: { databaseUrl }, startAt: facts.savedAt + 1000 });
    const phoneOf = (role: string) => {
      const { id, accessToken, ...details } = facts.people[role];
      return server.signInAgain({ id, details }, accessToken);
    };

    expect(server.ctx.secret).toBe(facts.secret);
    const { email, refreshToken } = facts.people.regular;
    await signInWithPassword({ baseUrl: server.url, email, password: facts.password });
    expect((await signInSteps(server).refresh(refreshToken)).status).toBe(200);
    const photo = source.prepare<[], { id: string; jpeg: Buffer }>('select id, jpeg from photos').get()!;
    const response = await fetch(`${server.url}/v1/photos/${photo.id}`, {
      headers: { cookie: facts.consoleCookie },
    });
    expect(Buffer.from(await response.arrayBuffer())).toEqual(photo.jpeg);
    expect(await (await phoneOf('regular')).api.getReceipt({ rideId: facts.pastRide.id })).toMatchObject({
      ride: facts.pastRide,
    });

    // Each of these steps takes the next number of some table.
    await (
      await phoneOf('waiting')
    ).api.cancelRide(tapOn(await (await phoneOf('offered')).api.acceptOffer({ offerId: facts.offerId })));
    const { api: driver } = await phoneOf('driving');
    const ride = await driver.getRide({ rideId: facts.rideUnderWayId });
    await driver.sendPing({ fixes: [fixAt(ride.dropoff)] });
    await driver.completeTrip(tapOn(ride));
    await server.advance(60_000);
    expect(await findMoneyFaults(server.ctx.db, { settled: true })).toEqual([]);
  });

  test('a folder that is being served, a missing secret and a target with accounts are refused', async () => {
    const { dataDir, move } = await prepare();
    const unlock = lockDataFolder(dataDir);
    await expect(move()).rejects.toThrow('A server is already running');
    unlock();
    await move();
    await expect(move()).rejects.toThrow('is not empty');
    rmSync(path.join(dataDir, 'secret'));
    await expect(move()).rejects.toThrow('Set AUTH_SECRET');
  });

  test('another program’s database is refused and gains no table', async () => {
    const { target, move } = await prepare();
    await sql`create table invoices (id integer)`.execute(target);
    await expect(move()).rejects.toThrow('is not empty');
    expect(await target.introspection.getTables({ withInternalKyselyTables: true })).toHaveLength(1);
  });

  test('a row that PostgreSQL can’t hold moves nothing, and the move works once it is mended', async () => {
    const { source, target, move } = await prepare();
    source.prepare('update saved_places set label = ?').run('Nul\0');
    await expect(move()).rejects.toThrow(/^Can't move saved_places: .* Nothing was moved\.$/);
    expect(await target.selectFrom('users').select('id').execute()).toEqual([]);
    source.prepare('update saved_places set label = ?').run('{"NULL", \\ \'x\'} 🚲');
    await move();
  });

  test.each([
    ['update rides set "pickupLat" = "pickupLat" + 1e-12', 'rides', 'differs from its original'],
    [
      'update auth_users set "emailVerified" = not "emailVerified"',
      'auth_users',
      'differs from its original',
    ],
    ['delete from ratings', 'ratings', 'the number of rows differs'],
  ])('the check notices: %s', async (damage, name, finding) => {
    const { source, target, move } = await prepare();
    await move();
    await sql.raw(damage).execute(target);
    const table = (await listTables(target)).find((each) => each.name === name)!;
    await expect(target.transaction().execute((db) => checkTable(source, db, table))).rejects.toThrow(
      finding,
    );
  });
});
