import { expect, test } from 'vitest';
import { dumpDatabase } from '@ride/test-kit/applications';
import { rideIn } from '@ride/test-kit/ride-steps';

const RIDES = 130;
const PINGS = 5000;

/** A real ride, and many earlier ones like it. */
async function longHistory() {
  const scene = await rideIn('completed');
  const { db } = scene.server.ctx;
  const [ride] = await db.selectFrom('rides').selectAll().execute();
  const [{ id, ...ping }] = await db.selectFrom('location_pings').selectAll().execute();
  const earlier = Array.from({ length: RIDES }, (_, n) => ({
    ...ride,
    id: `ride-${n}`,
    bookingKey: `key-${n}`,
  }));
  await db.insertInto('rides').values(earlier).execute();
  for (let stored = 0; stored < PINGS; stored += 1000) {
    const pings = Array.from({ length: 1000 }, (_, n) => ({ ...ping, rideId: `ride-${n % RIDES}` }));
    await db.insertInto('location_pings').values(pings).execute();
  }
  const pingsLeft = async () =>
    (await scene.server.ctx.db.selectFrom('location_pings').select('id').execute()).length;
  return { ...scene, pingsLeft };
}

test.each(['rider', 'driver'] as const)(
  'a %s with a long history is gone at once, and their traces follow, even across a restart',
  async (role) => {
    const scene = await longHistory();
    const { server, ride, pingsLeft } = scene;
    const person = scene[role];
    const operator = await server.operator();
    await operator.api.refundRide({
      rideId: ride.id,
      amount: 50,
      reason: 'A private matter',
      key: 'refund-key',
    });
    person.disconnect();

    await person.api.deleteAccount();
    await expect(person.api.getAccount()).rejects.toMatchObject({ code: 'signed_out' });
    expect(await pingsLeft()).toBeGreaterThan(0);

    await server.restart();
    await server.advance(10_000);
    expect(await pingsLeft()).toBe(0);
    const stored = await dumpDatabase(server);
    const trace = role === 'rider' ? ride.dropoff.address : ride.driver!.plate;
    for (const text of [...Object.values(person.details), trace, 'A private matter']) {
      expect(stored, text).not.toContain(text.toLowerCase());
    }
  },
);

test('the purge works off a backlog in small steps', async () => {
  const { server, pingsLeft } = await longHistory();
  await server.time.jump(31 * 24 * 3600_000);
  expect(await pingsLeft()).toBeGreaterThan(PINGS * 0.9);
  await server.advance(2000);
  expect(await pingsLeft()).toBe(0);
});
