import { timing } from '@ride/contract';
import { describe, expect, test } from 'vitest';
import { seededRandom } from '../../src';
import { requestRates } from '../../src/http/server-limits';
import { addCard } from '@ride/test-kit/cards';
import { findMoneyFaults } from '@ride/test-kit/money-audit';
import {
  acceptNext,
  book,
  driverAt,
  fixAt,
  hospital,
  northOfStation,
  positionsAlong,
  refused,
  startRideServer,
  station,
  tapOn,
} from '@ride/test-kit/ride-steps';
import { signInSteps } from '@ride/test-kit/sign-in-steps';
import { redisUrl } from '@ride/test-kit/test-database';
import { eventually } from '@ride/test-kit/test-server';
import { on, startPair, untilKnown } from './server-pair';

describe.runIf(redisUrl)('two servers', () => {
  test('a rider on one books, tracks and pays a driver on the other, and hears each event once', async () => {
    const { a, b } = await startPair();
    const driver = await driverAt(a, station);
    const riderOnA = await (await a.rider()).connect();
    const rider = await (await on(b, riderOnA)).connect();
    await untilKnown([a, b]);
    const { planned } = await book(b, rider, { payment: await addCard(rider) });
    const ride = await acceptNext(driver);
    const { pin } = await rider.next('ride.status', ({ status }) => status === 'matched');
    await driver.api.markArrived(tapOn(ride));
    await driver.api.startTrip({ ...tapOn(ride), pin: pin! });
    await rider.next('ride.route', ({ leg }) => leg === 'dropoff');

    for (const position of positionsAlong(planned.polyline, 90)) {
      await a.time.jump(timing.tripPingMs);
      await driver.link!.ping({ fixes: [fixAt(position)] });
      await rider.next('driver.location', ({ lat, lng }) => lat === position.lat && lng === position.lng);
    }
    await (await on(b, driver)).api.completeTrip(tapOn(ride));
    for (const phone of [rider, riderOnA, driver])
      await phone.next('ride.status', ({ status }) => status === 'completed');
    await b.settle();

    const { actual } = await rider.api.getReceipt({ rideId: ride.id });
    expect(Math.abs(actual!.distanceM / planned.distanceM - 1)).toBeLessThan(0.02);
    expect(riderOnA.received('ride.status')).toEqual(rider.received('ride.status'));
    expect(riderOnA.received('driver.location')).toEqual(rider.received('driver.location'));
    expect(rider.received('ride.status').map(({ status }) => status)).toEqual([
      'requested',
      'matched',
      'driver_arrived',
      'in_progress',
      'completed',
    ]);
    expect(await findMoneyFaults(a.ctx.db, { settled: true })).toEqual([]);
  });

  test('positions for a rider on the driver’s own server never go through Redis', async () => {
    const { a } = await startPair();
    const [driver, rider] = [await driverAt(a, station), await (await a.rider()).connect()];
    await book(a, rider);
    await acceptNext(driver);
    await driver.link!.ping({ fixes: [fixAt(northOfStation(5))] });
    await rider.next('driver.location', ({ lat }) => lat === northOfStation(5).lat);
    await untilKnown([a]);
    expect(a.cables.redis.carried()).toContain('ride.status');
    expect(a.cables.redis.carried()).not.toContain('driver.location');
  });

  test('the nearest driver gets the offer, wherever they ping or only keep a socket open', async () => {
    const { a, b } = await startPair();
    const [moved, quiet, far] = [
      await driverAt(a, northOfStation(3000)),
      await driverAt(a, northOfStation(600)),
      await a.driver(),
    ];
    await a.advance(timing.reachableMs + 2000);
    await (await on(b, far)).api.goOnline({ fix: fixAt(northOfStation(1500)) });
    await moved.link!.ping({ fixes: [fixAt(station)] });
    await a.advance(1000);
    await untilKnown([a, b]);

    const ride = await book(b, await on(b, await a.rider()));
    await (await on(b, moved)).api.declineOffer({ offerId: (await moved.next('offer')).id });
    expect(await quiet.next('offer')).toMatchObject({ rideId: ride.id });
  });

  test('one takes over the offers and deadlines of the other', async () => {
    const { a, b } = await startPair();
    const [first, second] = [await driverAt(a, station), await driverAt(a, northOfStation(900))];
    const rider = await (await a.rider()).connect();
    await untilKnown([a, b]);
    await book(b, await on(b, rider));
    await first.next('offer');
    await b.ctx.clock.stop();

    await a.advance(timing.offerMs + 1000);
    expect(await first.next('offer.withdrawn')).toMatchObject({ reason: 'expired' });
    await second.next('offer');
    await a.advance(timing.searchMs);
    await rider.next('ride.status', ({ status }) => status === 'no_driver');
  });

  test('a sign-out, new fares and an SOS reach the other', async () => {
    const { a, b } = await startPair();
    const [rider, operator] = [await a.rider(), await (await a.operator()).connect()];
    const riderOnB = await (await on(b, rider)).connect();
    const [table] = (await operator.api.listFareTables()).tables;
    await operator.api.saveFareTable({ ...table, minimum: 99_000 });
    await eventually(async () => {
      const { options } = await riderOnB.api.createQuote({ pickup: station, dropoff: hospital });
      expect(options[0].fare.total).toBe(99_000);
    });

    const ride = await book(b, riderOnB);
    await riderOnB.api.raiseSos({ ...tapOn(ride), position: null });
    expect(await operator.next('report.raised')).toMatchObject({ rideId: ride.id });

    await rider.api.signOut();
    await eventually(() => expect(riderOnB.signedOut).toBe(true));
    await expect(riderOnB.api.getAccount()).rejects.toMatchObject(refused('signed_out'));
  });

  test('rates are counted across both, each by itself', async () => {
    const { a, b } = await startPair({ rateLimits: true });
    const rider = await a.rider();
    const phones = [rider, await on(b, rider)];
    const report = (turn: number) =>
      phones[turn % 2].api.sendReport({ category: 'other', text: 'Hello', key: `report-${turn}` });
    for (let turn = 0; turn < requestRates.byRoute.sendReport!; turn++) await report(turn);
    await expect(report(100)).rejects.toMatchObject(refused('too_many_requests'));
    await rider.api.startCardSetup({ returnTo: 'web' });

    const guess = (turn: number) =>
      signInSteps([a, b][turn % 2]).post('/auth/sign-in/email', {
        email: rider.details.email,
        password: 'a wrong guess',
      });
    for (let turn = 0; turn < requestRates.signInPerAccountAndAddress; turn++)
      expect((await guess(turn)).status).toBe(401);
    expect((await guess(0)).status).toBe(429);
  });

  test('two services on one Redis hear nothing of each other', async () => {
    const config = { authSecret: 's'.repeat(32) };
    const [one, other] = [
      await startRideServer({ config }),
      await startRideServer({ config, random: seededRandom(2) }),
    ];
    const driver = await driverAt(one, station);
    await untilKnown([one, other]);
    expect(other.ctx.fleet.get(driver.id)).toBeUndefined();
  });
});
