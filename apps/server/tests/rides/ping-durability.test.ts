import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { fixAt, positionsAlong, rideIn } from '../support/ride-steps';

async function tripUnderWay() {
  const scene = await rideIn('in_progress');
  const positions = positionsAlong(scene.ride.planned.polyline);
  const stored = () =>
    scene.server.ctx.db.selectFrom('location_pings').select(['lat', 'lng']).orderBy('id').execute();
  const first = (count: number) => positions.slice(0, count).map(({ lat, lng }) => ({ lat, lng }));
  await scene.server.time.jump(3000);
  return { ...scene, positions, stored, first };
}

test("a trip's fix is in the database by the time its ping is acknowledged", async () => {
  const { driver, positions, stored, first } = await tripUnderWay();
  await driver.link!.ping({ fixes: [fixAt(positions[0])] });
  expect(await stored()).toEqual(first(1));
  await driver.api.sendPing({ fixes: [fixAt(positions[1])] });
  expect(await stored()).toEqual(first(2));
});

test('a ping that cannot be stored still reaches the rider, is refused, and is stored when sent again', async () => {
  const { server, rider, driver, positions, stored, first } = await tripUnderWay();
  await driver.link!.ping({ fixes: [fixAt(positions[0])] });
  const ping = { fixes: [fixAt(positions[1])] };
  await sql`alter table location_pings rename to away`.execute(server.ctx.db);
  await expect(driver.link!.ping(ping)).rejects.toMatchObject({ code: 'server_error' });
  await rider.next('driver.location', ({ lat }) => lat === positions[1].lat);
  await expect(driver.api.sendPing(ping)).rejects.toMatchObject({ code: 'server_error' });

  await sql`alter table away rename to location_pings`.execute(server.ctx.db);
  await driver.link!.ping(ping);
  expect(await stored()).toEqual(first(2));
});

test('fixes that are sent again, at once, later or after a restart, are stored once', async () => {
  const { server, driver, positions, stored, first } = await tripUnderWay();
  const takenAt = [server.now()];
  // Each copy takes a little longer to arrive than the one before.
  let transitMs = 0;
  const unconfirmed = () => {
    transitMs += 40;
    return {
      fixes: takenAt.map((at, i) =>
        fixAt(positions[i], { ageMs: Math.max(0, server.now() - at - transitMs) }),
      ),
    };
  };
  await Promise.all([driver.link!.ping(unconfirmed()), driver.api.sendPing(unconfirmed())]);
  for (const wait of [
    () => server.time.jump(3000),
    () => server.time.jump(20_000),
    () => server.restart({ downMs: 2000 }),
  ]) {
    await wait();
    takenAt.push(server.now());
    await driver.api.sendPing(unconfirmed());
  }
  expect(await stored()).toEqual(first(4));
});
