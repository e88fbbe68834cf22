import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { createApi, signInWithPassword } from '@ride/client';
import Sqlite from 'better-sqlite3';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { loadConfig } from '../src';
import { databaseFile } from '../src/config/data-folder';
import { restore } from '../src/database/backups';
import { connect } from '../src/database/connect';
import { createLogger } from '../src/runtime/log';
import { findDamage } from './crashes/inspect-folder';
import { readFixture, releases } from './fixtures/read-fixture';
import { draftApplication } from '@ride/test-kit/applications';
import { findMoneyFaults } from '@ride/test-kit/money-audit';
import { drive, positionsAlong, startRideServer, tapOn } from '@ride/test-kit/ride-steps';
import { scratchFolder } from '@ride/test-kit/scratch-folder';
import { signInSteps } from '@ride/test-kit/sign-in-steps';
import { postgresUrl } from '@ride/test-kit/test-database';

function readTables(file: string) {
  const database = new Sqlite(file, { readonly: true });
  const names = database
    .prepare<[], string>("select name from sqlite_master where type = 'table'")
    .pluck()
    .all();
  const tables = names.map((name) => [name, database.prepare(`select * from "${name}"`).all()] as const);
  database.close();
  return new Map(tables);
}

function unpack(release: string) {
  const { backup, facts } = readFixture(release);
  const dataDir = scratchFolder();
  if (!restore(dataDir, backup).secret) writeFileSync(path.join(dataDir, 'secret'), facts.secret);
  return { dataDir, facts };
}

/** The present server on that release's data, a second after it stopped. */
async function upgradeFrom(release: string) {
  const { dataDir, facts } = unpack(release);
  // Sign-ins expire by the system's date.
  vi.setSystemTime(facts.savedAt);
  onTestFinished(() => void vi.useRealTimers());
  const server = await startRideServer({ config: { dataDir }, startAt: facts.savedAt + 1000 });
  const phoneOf = (role: string) => {
    const { id, accessToken, ...details } = facts.people[role];
    return server.signInAgain({ id, details }, accessToken);
  };
  return { server, facts, phoneOf };
}

/** Columns that a migration gave another name, or added to. */
const renamed = {
  fare_tables: ({ vehicleType, ...row }) => ({ ...row, optionId: vehicleType }),
  user_words: (row) => ({ ...row, allWords: expect.stringContaining(row.allWords) }),
};

const connectTo = (dataDir: string) => connect(loadConfig({ dataDir }), createLogger('silent'));

test('a database that a newer release has written is refused, and left as it is', async () => {
  const { dataDir } = unpack(releases[0]);
  const database = new Sqlite(databaseFile(dataDir));
  database.exec("insert into kysely_migration values ('999-later', '2099-01-01T00:00:00.000Z')").close();
  const before = readTables(databaseFile(dataDir));
  await expect(connectTo(dataDir)).rejects.toThrow('comes from a newer release, which added "999-later"');
  expect(readTables(databaseFile(dataDir))).toEqual(before);
});

describe.skipIf(postgresUrl).each(releases)('data that release %s saved', (release) => {
  test('keeps every row and value through the migrations', async () => {
    const { dataDir } = unpack(release);
    const before = readTables(databaseFile(dataDir));
    const db = await connectTo(dataDir);
    expect(await findDamage(db).finally(() => db.destroy())).toEqual([]);
    const after = readTables(databaseFile(dataDir));
    for (const [table, rows] of before) {
      const kept = rows.map(renamed[table] ?? ((row) => row)).map((row) => expect.objectContaining(row));
      expect(after.get(table), table).toEqual(expect.arrayContaining(kept));
    }
  });

  test('lets people sign in, keeps them signed in, and shows them their past', async () => {
    const { server, facts, phoneOf } = await upgradeFrom(release);
    const { email, id, refreshToken } = facts.people.regular;
    const { credentials } = await signInWithPassword({
      baseUrl: server.url,
      email,
      password: facts.password,
    });
    const rider = createApi({ baseUrl: server.url, credentials });
    expect(await rider.getReceipt({ rideId: facts.pastRide.id })).toMatchObject({
      ride: facts.pastRide,
      rating: { stars: 4, comment: 'Schön ruhig' },
    });
    expect((await rider.listTrips()).items.map(({ status }) => status)).toEqual([
      'cancelled',
      'completed',
      'completed',
    ]);
    expect((await rider.listPlaces()).saved).toMatchObject([{ label: 'Büro' }]);
    expect((await rider.getWallet()).cards).toMatchObject([{ last4: '4242' }]);
    expect((await signInSteps(server).refresh(refreshToken)).status).toBe(200);
    const headers = { cookie: facts.consoleCookie };
    expect((await fetch(`${server.url}/v1/operator/overview`, { headers })).status).toBe(200);

    const { api: operator } = await phoneOf('operator');
    expect((await operator.listUsers({ query: 'müller' })).items).toMatchObject([{ id }]);
    expect((await operator.listRides()).items).toHaveLength(6);
    expect((await operator.listReports({ status: 'open' })).items).toMatchObject([{ text: 'A scarf' }]);
    expect((await operator.listActions()).items).toContainEqual(
      expect.objectContaining({ action: 'ride.refunded' }),
    );
    const applicant = await phoneOf('regular');
    await applicant.api.applyToDrive(
      await draftApplication(applicant, { licenceNo: facts.suspendedLicence }),
    );
    expect(await operator.getDriver({ userId: id })).toMatchObject({ licenceWasSuspended: true });
  });

  test('has its ride finished, its offer taken and its payment settled', async () => {
    const { server, facts, phoneOf } = await upgradeFrom(release);
    const [driving, offered, payer] = await Promise.all(['driving', 'offered', 'payer'].map(phoneOf));
    const pending = server.ctx.db
      .selectFrom('payment_operations')
      .select('rideId')
      .where('state', '=', 'pending');
    expect(await pending.execute()).toEqual([{ rideId: facts.unpaidRideId }]);
    const matched = await offered.api.acceptOffer({ offerId: facts.offerId });
    expect(matched.status).toBe('matched');
    await (await phoneOf('waiting')).api.cancelRide(tapOn(matched));

    const token = path.basename(facts.tripLink);
    expect(await server.stranger.getSharedTrip({ token })).toMatchObject({ status: 'in_progress' });
    const { ride } = await (await driving.connect()).next('snapshot');
    expect(ride).toMatchObject({ id: facts.rideUnderWayId, status: 'in_progress' });
    const positions = positionsAlong(ride!.planned.polyline);
    await drive(server, driving, positions.slice(positions.length / 2));
    await driving.api.completeTrip(tapOn(ride!));
    await server.advance(60_000);

    const { actual } = await (await phoneOf('passenger')).api.getReceipt({ rideId: ride!.id });
    expect(actual!.trusted).toBe(true);
    expect(actual!.distanceM).toBeGreaterThan(0.9 * ride!.planned.distanceM);
    expect((await payer.api.getWallet()).balanceDue).toBe(0);
    expect(await findMoneyFaults(server.ctx.db, { settled: true })).toEqual([]);
  });
});
