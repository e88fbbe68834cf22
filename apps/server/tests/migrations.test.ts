import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { migrate } from '../src/database/migrate';
import { openSqlite } from '../src/database/open-database';
import { readFixture } from './fixtures/read-fixture';

test('a ride of 0.2.0 counts as having a changed drop-off exactly if it had lost its cap', async () => {
  const { backup, facts } = readFixture('0.2.0');
  const released = new Sqlite(backup);
  released.prepare('update rides set "maxFare" = null where id = ?').run(facts.pastRide.id);
  released.close();
  const db = openSqlite(backup);
  onTestFinished(() => db.destroy());
  await migrate(db);
  const rides = await db.selectFrom('rides').select(['id', 'dropoffChanged']).execute();
  expect(rides.length).toBeGreaterThan(1);
  expect(rides.filter((ride) => ride.dropoffChanged)).toEqual([
    { id: facts.pastRide.id, dropoffChanged: true },
  ]);
});

test('what a driver owed under 0.2.0 does not count towards the debt limit', async () => {
  const { backup, facts } = readFixture('0.2.0');
  const released = new Sqlite(backup);
  const debt = `update balances set amount = -5000000 where account = 'driver' and "userId" = ?`;
  released.prepare(debt).run(facts.people.driving.id);
  released.close();
  const db = openSqlite(backup);
  onTestFinished(() => db.destroy());
  await migrate(db);
  const exempt = db.selectFrom('balances').select(['userId', 'exemptDebt']).where('exemptDebt', '>', 0);
  expect(await exempt.execute()).toContainEqual({ userId: facts.people.driving.id, exemptDebt: 5_000_000 });
});
