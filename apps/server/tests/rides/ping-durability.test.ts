import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { ManualTime } from '../../src';
import { PingLog } from '../../src/features/tracking/ping-log';
import { Clock } from '../../src/runtime/clock';
import { Metrics } from '../../src/runtime/metrics';
import { fixAt, positionsAlong, rideIn } from '@ride/test-kit/ride-steps';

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

test('a slow write is no silence of the driver, after which their track would be read again', async () => {
  const { server, driver, ride, stored, first } = await tripUnderWay();
  const time = new ManualTime(server.now());
  let statements = 0;
  const db = server.ctx.db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      // The first is as slow as reading the tracks of thousands of trips is after a restart.
      if (++statements === 1) await time.advance(5000);
      return result;
    },
  });
  const log = new PingLog({
    ...server.ctx,
    db,
    clock: new Clock(time, console.error),
    metrics: new Metrics(),
  });
  for (const position of first(3)) {
    const fix = { ...position, rideId: ride.id, driverId: driver.id, heading: 0, accuracyM: 5 };
    await log.store(server.ctx.fleet.get(driver.id)!, [{ ...fix, at: time.now() }]);
    await time.advance(3000);
  }
  expect(statements, 'one read and three writes').toBe(4);
  expect(await stored()).toEqual(first(3));
});
