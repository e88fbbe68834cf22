import { fareCap, shifted } from '@ride/contract';
import { findMoneyFaults } from '@ride/test-kit/money-audit';
import {
  acceptNext,
  drive,
  driverAt,
  fixAt,
  flagsOf,
  hospital,
  market,
  positionsAlong,
  refused,
  rideIn,
  tapOn,
  wait,
} from '@ride/test-kit/ride-steps';
import { describe, expect, test } from 'vitest';

const complete = ({ driver, ride }) => driver.api.completeTrip({ ...tapOn(ride), confirmed: true });
const pathOf = ({ ride }) => positionsAlong(ride.planned.polyline, 40);

async function operatorOf({ server, ride }) {
  const { api } = await server.operator();
  const record = () => server.settle().then(() => api.getRideRecord({ rideId: ride.id }));
  const correct = async (fare) => {
    await api.correctFare({
      rideId: ride.id,
      fare,
      from: (await record()).ride.finalFare,
      reason: 'Checked',
    });
    return record();
  };
  return { api, record, correct };
}

async function expectSoundBooks({ server }) {
  await server.settle();
  expect(await findMoneyFaults(server.ctx.db, { settled: true })).toEqual([]);
}

describe('after the drop-off moves by 1 m and the meter is left on for hours', () => {
  async function overcharged() {
    const scene = await rideIn('in_progress', { card: true });
    const { server, rider, driver, ride } = scene;
    const quote = await rider.api.quoteDropoff({
      rideId: ride.id,
      dropoff: { ...hospital, ...shifted(ride.dropoff, 1, 0) },
    });
    await rider.api.changeDropoff({ rideId: ride.id, quoteId: quote.id });
    await drive(server, driver, pathOf(scene));
    await server.time.jump(3 * 3_600_000);
    const [laterDriver, laterRider] = [await server.signInAgain(driver), await server.signInAgain(rider)];
    await laterDriver.api.sendPing({ fixes: [fixAt(ride.dropoff)] });
    const done = await complete({ driver: laterDriver, ride });
    await server.settle();
    const receipt = () => laterRider.api.getReceipt({ rideId: ride.id });
    return { ...scene, driver: laterDriver, done, receipt, cap: fareCap(quote.fare.total, 1) };
  }

  test('only 1.2 times the new estimate is charged, and the rest once an operator approves it', async () => {
    const scene = await overcharged();
    const { done, cap, receipt } = scene;
    expect(done.finalFare).toBe(cap);
    expect(done.heldFare).toBeGreaterThan(3000);
    expect(await receipt()).toMatchObject({
      payment: { charged: cap },
      final: { total: cap, adjustment: -done.heldFare },
    });

    const { correct } = await operatorOf(scene);
    const metered = cap + done.heldFare;
    await expect(correct(metered + 1)).rejects.toMatchObject(refused('fare_over_cap'));
    await correct(metered);
    expect(await correct(metered)).toMatchObject({
      ride: { finalFare: metered, heldFare: 0 },
      payment: { charged: metered },
    });
    await expectSoundBooks(scene);
  });

  test('clearing the flags drops the rest', async () => {
    const scene = await overcharged();
    await (await operatorOf(scene)).api.clearFlags({ rideId: scene.ride.id });
    expect(await scene.receipt()).toMatchObject({
      ride: { finalFare: scene.cap, heldFare: 0 },
      payment: { charged: scene.cap },
    });
  });
});

describe('when the GPS stops', () => {
  const cases = {
    halfway: (path) => [path.slice(0, path.length / 2), []],
    'after two fixes': (path) => [path.slice(0, 2), []],
    'before any fix': () => [[], []],
    'giving useful fixes for the last fifth': (path) => [
      path.slice(0, path.length * 0.8),
      path.slice(path.length * 0.8),
    ],
  };

  test.each(Object.keys(cases))('%s, the unseen part is routed and the ride is flagged', async (name) => {
    const scene = await rideIn('in_progress');
    const { server, driver, ride } = scene;
    const path = pathOf(scene);
    const [seen, vague] = cases[name](path);
    await drive(server, driver, seen);
    for (const point of vague) {
      await server.time.jump(3000);
      await driver.api.sendPing({ fixes: [fixAt(point, { accuracyM: 900 })] });
    }
    await wait(server, (path.length - seen.length - vague.length) * 3000, driver);
    await complete(scene);
    const { actual } = await scene.receipt();
    expect(Math.abs(actual.distanceM / ride.planned.distanceM - 1)).toBeLessThan(0.03);
    expect(await flagsOf(server, ride)).toContain('poor_track');
  });

  test('a part that there was no time to drive is not billed, and an operator can correct it within the cap', async () => {
    const scene = await rideIn('in_progress', { card: true });
    const { server, driver, ride } = scene;
    await drive(server, driver, pathOf(scene).slice(0, 2));
    await wait(server, 45_000, driver);
    expect((await complete(scene)).finalFare).toBe(ride.rates.minimum);

    const { api, record, correct } = await operatorOf(scene);
    const earned = async () => (await driver.api.getEarnings({})).balance;
    expect((await record()).correctableUpTo).toBe(ride.maxFare);
    await expect(correct(ride.maxFare + 1)).rejects.toMatchObject(refused('fare_over_cap'));
    expect(await correct(800)).toMatchObject({
      flags: [],
      final: { total: 800, adjustment: 350 },
      payment: { charged: 800 },
    });
    expect(await earned()).toBe(680);
    const stale = api.correctFare({ rideId: ride.id, fare: 700, from: 450, reason: 'From an old page' });
    await expect(stale).rejects.toMatchObject(refused('wrong_ride_state'));

    await api.refundRide({ ...tapOn(ride), amount: 100, reason: 'Goodwill' });
    expect((await correct(600)).payment).toMatchObject({ charged: 800, refunded: 200 });
    expect(await earned()).toBe(510);
    await expectSoundBooks(scene);
  });
});

test('an unflagged fare cannot be corrected, and an unpaid one that is lowered is owed at its new amount', async () => {
  const scene = await rideIn('completed');
  const { correct } = await operatorOf(scene);
  await expect(correct(500)).rejects.toMatchObject(refused('wrong_ride_state'));
  await scene.driver.api.recordCash({ rideId: scene.ride.id, amount: 0 });
  expect(await correct(500)).toMatchObject({ riderBalanceDue: 500, payment: { refunded: 0 } });
  await expectSoundBooks(scene);
});

test('the ceiling holds for both drivers’ stretches together, also when a fare is corrected', async () => {
  const scene = await rideIn('in_progress', { card: true });
  const { server, driver, ride, current } = scene;
  const half = pathOf(scene).slice(0, pathOf(scene).length / 2);
  await drive(server, driver, half);
  await wait(server, 600_000, driver);
  await driver.api.cancelRide({ ...tapOn(ride), reason: 'vehicle_problem' });
  const second = await driverAt(server, half.at(-1));
  await acceptNext(second);
  await second.api.markArrived(tapOn(ride));
  await second.api.startTrip({ ...tapOn(ride), pin: (await current()).pin });
  await drive(server, second, pathOf({ ride: await current() }));
  const { finalFare } = await complete({ driver: second, ride });

  const { api, record, correct } = await operatorOf(scene);
  expect((await record()).billable).toBe(ride.maxFare - finalFare);
  await api.billDistance({ rideId: ride.id });
  await expect(correct(finalFare + 1)).rejects.toMatchObject(refused('fare_over_cap'));
  expect((await record()).payment.charged).toBe(ride.maxFare);
  await expectSoundBooks(scene);
});

describe('a fare within the cap is flagged', () => {
  test('when the driver stood at the drop-off with the meter on, but not for the same time in a jam', async () => {
    const flags = [];
    for (const stopAtShare of [0.5, 1]) {
      const scene = await rideIn('in_progress');
      const path = pathOf(scene);
      await drive(scene.server, scene.driver, path.slice(0, path.length * stopAtShare));
      await wait(scene.server, 6 * 60_000, scene.driver);
      await drive(scene.server, scene.driver, path.slice(path.length * stopAtShare));
      await complete(scene);
      flags.push(await flagsOf(scene.server, scene.ride));
    }
    expect(flags).toEqual([[], ['meter_left_on']]);
  });

  test('when the track reaches the drop-off, steps back to stand, and returns', async () => {
    const scene = await rideIn('in_progress');
    const path = pathOf(scene);
    await drive(scene.server, scene.driver, [...path, ...path.slice(-4).toReversed()]);
    await wait(scene.server, 6 * 60_000, scene.driver);
    await drive(scene.server, scene.driver, path.slice(-4));
    await complete(scene);
    expect(await flagsOf(scene.server, scene.ride)).toEqual(['meter_left_on']);
  });

  test.each([false, true])(
    'when the track goes a long way round (drop-off changed afterwards: %s)',
    async (changes) => {
      const scene = await rideIn('in_progress');
      const { server, driver, ride } = scene;
      const via = shifted(market, -1200, 0);
      for (const [from, to] of [
        [ride.pickup, via],
        [via, ride.dropoff],
      ])
        await drive(server, driver, positionsAlong(server.ctx.city.route('car', from, to).polyline(), 50));
      if (changes) {
        const dropoff = { ...hospital, ...shifted(ride.dropoff, 30, 0) };
        const { id: quoteId } = await scene.rider.api.quoteDropoff({ rideId: ride.id, dropoff });
        await scene.rider.api.changeDropoff({ rideId: ride.id, quoteId });
      }
      await complete(scene);
      expect(await flagsOf(server, ride)).toEqual(['long_detour']);
    },
  );
});

test('a trip that comes out well short of its route is flagged only if its track has gaps', async () => {
  const flags = [];
  for (const gapMs of [0, 10_000]) {
    const scene = await rideIn('in_progress');
    const path = pathOf(scene);
    await scene.server.ctx.db
      .updateTable('rides')
      .set({ plannedDistanceM: 2 * scene.ride.planned.distanceM })
      .execute();
    await drive(scene.server, scene.driver, path.slice(0, 10));
    await scene.server.advance(gapMs);
    await drive(scene.server, scene.driver, path.slice(10));
    await complete(scene);
    flags.push(await flagsOf(scene.server, scene.ride));
  }
  expect(flags).toEqual([[], ['poor_track']]);
});

test('a trip that an operator completes while its last pings are missing can be corrected', async () => {
  const scene = await rideIn('in_progress');
  await drive(scene.server, scene.driver, pathOf(scene).slice(0, 10));
  await scene.server.advance(10_000);
  const { api } = await operatorOf(scene);
  const record = await api.endRide({ rideId: scene.ride.id, outcome: 'complete', reason: 'Both asked' });
  expect(record).toMatchObject({ flags: ['poor_track'], correctableUpTo: scene.ride.maxFare });
});

test('standing with the meter on is flagged also when it was just short of the stop and the last ping is lost', async () => {
  const scene = await rideIn('in_progress');
  await drive(scene.server, scene.driver, pathOf(scene).slice(0, -4));
  const standing = pathOf(scene).at(-5);
  await wait(scene.server, 6 * 60_000, scene.driver);
  await drive(scene.server, scene.driver, [standing]);
  await scene.server.advance(10_000);
  await complete(scene);
  expect(await flagsOf(scene.server, scene.ride)).toEqual(['meter_left_on']);
});
