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
