import { findMoneyFaults } from '@ride/test-kit/money-audit';
import {
  drive,
  flagsOf,
  northOfStation,
  positionsAlong,
  refused,
  rideIn,
  station,
  tapOn,
} from '@ride/test-kit/ride-steps';
import { describe, expect, test } from 'vitest';

const standing = (fixes: number) => Array.from({ length: fixes }, () => station);

describe('a Start that claims to be old', () => {
  /** The track is sent, and then a Start that is dated to its beginning. */
  async function startAfter(track: (road: ReturnType<typeof positionsAlong>) => (typeof station)[]) {
    const { server, driver, ride } = await rideIn('driver_arrived');
    await drive(server, driver, [station]);
    const tappedAt = server.now();
    await drive(server, driver, track(positionsAlong(ride.planned.polyline, 40)));
    const tapAgeMs = server.now() - tappedAt;
    const { startedAt } = await driver.api.startTrip({ ...tapOn(ride), pin: ride.pin!, tapAgeMs });
    return { cutS: (startedAt! - tappedAt) / 1000, flags: await flagsOf(server, ride) };
  }

  test('counts from the tap when the vehicle drove off', async () => {
    expect(await startAfter((road) => [...standing(10), ...road.slice(0, 80)])).toEqual({
      cutS: 0,
      flags: [],
    });
  });

  test('bills 2 of 10 minutes of standing, and is flagged', async () => {
    expect(await startAfter(() => standing(200))).toEqual({ cutS: 480, flags: ['doubtful_start'] });
  });

  test('is flagged when the vehicle drove about and came back to the pickup', async () => {
    const about = (road) => [...road.slice(0, 20), ...road.slice(0, 20).reverse(), station];
    expect((await startAfter(about)).flags).toEqual(['doubtful_start']);
  });
});

test('a Start far from the pickup is flagged', async () => {
  const { server, driver, ride } = await rideIn('driver_arrived');
  await drive(server, driver, [100, 200, 300, 400].map(northOfStation));
  await driver.api.startTrip({ ...tapOn(ride), pin: ride.pin! });
  expect(await flagsOf(server, ride)).toEqual(['doubtful_start']);
});

describe('cash that a driver reports', () => {
  test('is recorded once, and within reason', async () => {
    const { server, driver, rider, ride } = await rideIn('completed');
    const report = (amount) => driver.api.recordCash({ rideId: ride.id, amount });
    await expect(report(100_000)).rejects.toMatchObject(refused('invalid_input'));
    await Promise.all([report(ride.finalFare! + 91), report(ride.finalFare! + 91)]);
    await expect(report(ride.finalFare!)).rejects.toMatchObject(refused('wrong_ride_state'));
    expect(await rider.api.getWallet()).toMatchObject({ credit: 91, balanceDue: 0 });
    expect(await findMoneyFaults(server.ctx.db, { settled: true })).toEqual([]);
  });

  test.each([
    ['in_progress', false],
    ['completed', true],
  ] as const)('is refused on a ride that is %s, by card: %s', async (status, card) => {
    const { driver, ride } = await rideIn(status, { card });
    await expect(driver.api.recordCash({ rideId: ride.id, amount: 500 })).rejects.toMatchObject(
      refused('wrong_ride_state'),
    );
  });
});
