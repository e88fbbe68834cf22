import { timing } from '@ride/contract';
import { findMoneyFaults } from '@ride/test-kit/money-audit';
import {
  acceptNext,
  book,
  drive,
  driverAt,
  fixAt,
  flagsOf,
  northOfStation,
  positionsAlong,
  refused,
  rideIn,
  startRideServer,
  station,
  tapOn,
  wait,
} from '@ride/test-kit/ride-steps';
import { describe, expect, test } from 'vitest';

const LATE_MS = 3 * 60_000;
const farAway = { card: true, driverFrom: northOfStation(2000) };

async function driveTowardsPickup({ server, driver }, seconds, metresPerPing = 20) {
  const { route } = await driver.api.getSnapshot();
  await drive(server, driver, positionsAlong(route.polyline, metresPerPing).slice(0, seconds / 3));
}

async function cancelAndLook({ server, rider, driver, ride, receipt }) {
  await rider.api.cancelRide(tapOn(ride));
  const { payment, feeReview } = await receipt();
  const { items } = await (await server.operator()).api.listRides({ queue: 'refunds' });
  expect(await findMoneyFaults(server.ctx.db, { settled: true })).toEqual([]);
  return {
    charged: payment.charged,
    told: feeReview,
    queued: items.flatMap(({ flags }) => flags).filter((flag) => flag !== 'far_arrival'),
    shown: (await driver.api.getRide({ rideId: ride.id })).payout,
    earned: (await driver.api.getEarnings({})).balance,
  };
}

describe('a late cancel costs the fee, but earns a driver nothing and is reviewed', () => {
  const drivers = {
    'stands still': ['driver_no_progress', ({ server, driver }) => wait(server, LATE_MS, driver)],
    'creeps along': ['driver_no_progress', (scene) => driveTowardsPickup(scene, 180, 4)],
    'drives half of the way and parks': [
      'driver_no_progress',
      async (scene) => {
        await driveTowardsPickup(scene, 60, 60);
        await wait(scene.server, 150_000, scene.driver);
      },
    ],
    'goes silent': ['driver_silent', ({ server }) => server.time.jump(LATE_MS)],
    'confirms Arrived from 2 km away': [
      'driver_arrived_far',
      async ({ server, driver, ride }) => {
        await driver.api.markArrived({ ...tapOn(ride), confirmed: true });
        await wait(server, LATE_MS, driver);
      },
    ],
    'drives on through our outage of 200 s': [
      'service_down',
      async (scene) => {
        await driveTowardsPickup(scene, 15);
        await scene.server.restart({ downMs: 200_000 });
        await scene.driver.api.sendPing({ fixes: [fixAt(northOfStation(100))] });
      },
    ],
  };

  test.each(Object.keys(drivers))('when the driver %s', async (name) => {
    const [reason, act] = drivers[name];
    const scene = await rideIn('matched', farAway);
    await act(scene);
    expect(await cancelAndLook(scene)).toEqual({
      charged: 300,
      told: [reason],
      queued: [reason],
      shown: 0,
      earned: 0,
    });
  });
});

const shared = { charged: 300, told: [], queued: [], shown: 255, earned: 255 };

test('a driver who is on the way shares in the fee, also across a quick restart', async () => {
  const scene = await rideIn('matched', farAway);
  await driveTowardsPickup(scene, 60);
  await scene.server.restart({ downMs: 3000 });
  await driveTowardsPickup(scene, 120);
  expect(await cancelAndLook(scene)).toEqual(shared);
});

test('so does one who waits at the pickup, unless they have left it again', async () => {
  const waiting = await rideIn('driver_arrived', { card: true });
  await wait(waiting.server, LATE_MS, waiting.driver);
  expect(await cancelAndLook(waiting)).toEqual(shared);

  const gone = await rideIn('driver_arrived', { card: true });
  await wait(gone.server, LATE_MS, gone.driver);
  await gone.driver.api.sendPing({ fixes: [fixAt(northOfStation(900))] });
  expect(await cancelAndLook(gone)).toMatchObject({ told: ['driver_no_progress'], earned: 0 });
});

describe('“Rider didn’t come”', () => {
  const report = ({ driver, ride }) => driver.api.cancelRide({ ...tapOn(ride), reason: 'rider_no_show' });
  const tooSoon = refused('no_show_too_soon');

  test('needs five minutes at the pickup, asks the rider and warns the next driver', async () => {
    const scene = await rideIn('driver_arrived');
    const { server, rider, driver, ride, current } = scene;
    await expect(report(scene)).rejects.toMatchObject(tooSoon);
    await wait(server, timing.noShowWaitMs - 1000, driver);
    await expect(report(scene)).rejects.toMatchObject(tooSoon);
    await wait(server, 1000, driver);
    await report(scene);
    expect(await current()).toMatchObject({ status: 'requested', noShow: 'unanswered' });

    const next = await driverAt(server, northOfStation(500));
    expect((await next.api.getSnapshot()).offer.noShow).toBe('unanswered');
    await acceptNext(next);
    expect((await rider.api.keepRide({ rideId: ride.id })).noShow).toBe('still_wanted');
    await next.next('ride.status', ({ noShow }) => noShow === 'still_wanted');
  });

  test('is refused before Arrived, and after a wait that was somewhere else', async () => {
    const scene = await rideIn('matched', farAway);
    const { server, driver, ride } = scene;
    await wait(server, timing.noShowWaitMs, driver);
    await expect(report(scene)).rejects.toMatchObject(tooSoon);
    await driver.api.markArrived({ ...tapOn(ride), confirmed: true });
    await wait(server, timing.noShowWaitMs, driver);
    await expect(report(scene)).rejects.toMatchObject(tooSoon);
    await driver.api.sendPing({ fixes: [fixAt(station)] });
    await expect(report(scene)).rejects.toMatchObject(tooSoon);
  });
});

describe('one phone number', () => {
  const phone = '+4915199900001';

  test('is never both sides of a ride', async () => {
    const server = await startRideServer();
    const driver = await driverAt(server, station);
    const twin = await server.rider({ phone: driver.details.phone });
    const ride = await book(server, twin);
    await wait(server, timing.searchMs, driver);
    expect(driver.received('offer')).toEqual([]);
    expect((await twin.api.getRide({ rideId: ride.id })).status).toBe('no_driver');
  });

  test('counts once towards the surge, for as long as any of its requests is open, and is flagged', async () => {
    const server = await startRideServer();
    const accounts = [];
    for (let count = 0; count < 10; count++) accounts.push(await server.rider({ phone }));
    const rides = [];
    for (const account of accounts) rides.push(await book(server, account));
    const honest = await server.rider();
    const demand = async (rider) => {
      const { options } = await rider.api.createQuote({ pickup: station, dropoff: rides[0].dropoff });
      return options.find(({ optionId }) => optionId === 'car').openRequests;
    };

    expect([await demand(honest), await demand(accounts[4])]).toEqual([1, 0]);
    expect([await flagsOf(server, rides[1]), await flagsOf(server, rides[2])]).toEqual([
      [],
      ['shared_phone'],
    ]);
    await accounts[0].api.cancelRide(tapOn(rides[0]));
    await server.restart();
    expect(await demand(honest)).toBe(1);
    for (const [index, ride] of rides.entries())
      if (index > 0) await accounts[index].api.cancelRide(tapOn(ride));
    expect(await demand(honest)).toBe(0);
  });

  test('that cancels at 1:55 again and again reaches the operator, whichever account it uses', async () => {
    const server = await startRideServer();
    const driver = await driverAt(server, station);
    const flags = [];
    for (let round = 0; round < 3; round++) {
      const rider = await server.rider({ phone });
      const ride = await book(server, rider);
      await acceptNext(driver);
      await wait(server, 115_000, driver);
      await rider.api.cancelRide(tapOn(ride));
      flags.push(await flagsOf(server, ride));
    }
    expect(flags).toEqual([[], [], ['rider_cancels_often']]);
  });
});

test('a driver’s third cancel in a day reaches the operator, and a rider who finds nobody never does', async () => {
  const server = await startRideServer();
  const patient = await server.rider();
  const flags = [];
  for (let round = 0; round < 3; round++)
    flags.push(await flagsOf(server, await patient.api.cancelRide(tapOn(await book(server, patient)))));
  const driver = await driverAt(server, station);
  for (let round = 0; round < 3; round++) {
    await book(server, await server.rider());
    const ride = await acceptNext(driver);
    await driver.api.cancelRide({ ...tapOn(ride), reason: 'other' });
    flags.push(await flagsOf(server, ride));
  }
  expect(flags).toEqual([[], [], [], [], [], ['driver_cancels_often']]);
});
