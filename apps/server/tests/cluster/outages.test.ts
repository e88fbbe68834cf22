import { timing } from '@ride/contract';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { CHECK_INTERVAL_MS } from '../../src/cluster/connections';
import { addCard } from '@ride/test-kit/cards';
import { findMoneyFaults } from '@ride/test-kit/money-audit';
import { acceptNext, book, driverAt, fixAt, refused, station, tapOn } from '@ride/test-kit/ride-steps';
import { signInSteps } from '@ride/test-kit/sign-in-steps';
import { redisUrl } from '@ride/test-kit/test-database';
import { eventually } from '@ride/test-kit/test-server';
import { on, startPair, untilKnown, untilProblems } from './server-pair';

const NO_REDIS = 'Redis does not answer.';
const NO_DATABASE = 'The database does not answer.';

describe.runIf(redisUrl).each(['cut', 'freeze'] as const)('an outage (%s)', (fail) => {
  test('a server without Redis refuses, and comes back knowing what it missed', async () => {
    const { a, b } = await startPair({ rateLimits: true });
    const [driver, operator, rider, leaver] = [
      await driverAt(a, station),
      await a.operator(),
      await a.rider(),
      await a.rider(),
    ];
    const [riderOnB, leaverOnB] = [
      await (await on(b, rider)).connect(),
      await (await on(b, leaver)).connect(),
    ];
    const { id: rideId } = await book(a, rider);

    b.cables.redis[fail]();
    await expect(riderOnB.api.getAccount()).rejects.toMatchObject(refused('unavailable'));
    await untilProblems(b, NO_REDIS);
    await eventually(() => expect(riderOnB.link!.connected).toBe(false));
    expect(
      (await signInSteps(b).post('/auth/sign-in/email', { email: 'a@example.org', password: 'anything' }))
        .status,
    ).toBe(503);
    await acceptNext(driver);
    await leaver.api.signOut();
    const [table] = (await operator.api.listFareTables()).tables;
    await operator.api.saveFareTable({ ...table, minimum: 99_000 });

    b.cables.redis.mend();
    await untilProblems(b);
    await expect(leaverOnB.api.getAccount()).rejects.toMatchObject(refused('signed_out'));
    expect((await (await on(b, operator)).api.listFareTables()).tables[0].minimum).toBe(99_000);
    riderOnB.link!.reconnect();
    await riderOnB.next('snapshot', ({ ride }) => ride?.status === 'matched');
    await driver.api.markArrived(tapOn({ id: rideId }));
    await riderOnB.next('ride.status', ({ status }) => status === 'driver_arrived');
    await a.time.jump(timing.tripPingMs);
    await driver.link!.ping({ fixes: [fixAt(station, { heading: 77 })] });
    await riderOnB.next('driver.location', ({ heading }) => heading === 77);
  });

  test('without the database, taps are refused, and the same taps work once it is back', async () => {
    const { a, b } = await startPair();
    const [driver, rider] = [await driverAt(a, station), await (await on(b, await a.rider())).connect()];
    await untilKnown([a, b]);
    await book(b, rider, { payment: await addCard(rider) });
    const tap = tapOn(await acceptNext(driver));
    await a.settle();

    for (const server of [a, b]) server.cables.database[fail]();
    await expect(driver.api.markArrived(tap)).rejects.toMatchObject(refused('unavailable'));
    for (const server of [a, b]) await untilProblems(server, NO_DATABASE);

    for (const server of [a, b]) server.cables.database.mend();
    for (const server of [a, b]) await untilProblems(server);
    await driver.api.markArrived(tap);
    await rider.api.cancelRide(tapOn({ id: tap.rideId }));
    await driver.next('ride.status', ({ status }) => status === 'cancelled');
    await b.settle();
    expect(await findMoneyFaults(a.ctx.db, { settled: true })).toEqual([]);
  });
});

test.runIf(redisUrl)('a break that is over before it is noticed fails no later query', async () => {
  const { a } = await startPair();
  a.cables.database.cut();
  a.cables.database.mend();
  await untilProblems(a);
  const outlastsTheWatch = sql`select 1 as one from pg_sleep(${(3 * CHECK_INTERVAL_MS) / 1000})`;
  expect((await outlastsTheWatch.execute(a.ctx.db)).rows).toEqual([{ one: 1 }]);
});

describe.runIf(redisUrl)('what nobody was told of', () => {
  test('drivers who could not ping during an outage stay online, until they have had time to', async () => {
    const { a, b } = await startPair();
    const driver = await driverAt(a, station);
    for (const server of [a, b]) server.cables.redis.cut();
    for (const server of [a, b]) await untilProblems(server, NO_REDIS);
    await a.advance(timing.autoOfflineMs + 5000);
    for (const server of [a, b]) server.cables.redis.mend();
    for (const server of [a, b]) await untilProblems(server);

    await a.advance(timing.idlePingMs);
    expect(await driver.api.getSnapshot()).toMatchObject({ driverProfile: { online: true } });
    await a.advance(timing.reachableMs);
    await b.settle();
    expect(await driver.api.getSnapshot()).toMatchObject({ driverProfile: { online: false } });
  });

  test('a server that falls silent between its commits and its messages is made up for', async () => {
    const { a, b } = await startPair();
    const [driver, rider] = [await driverAt(a, station), await (await a.rider()).connect()];
    const [leaver, applicant] = [
      await (await a.rider()).connect(),
      await (await a.driver({ status: 'pending' })).connect(),
    ];
    const [blocked, operator] = [await a.rider(), await on(b, await a.operator())];
    await book(a, rider);
    const { id: offerId } = await driver.next('offer');
    const { id: rideId } = await book(a, blocked, { vehicleType: 'bike' });

    const { publish } = b.ctx.bus;
    b.ctx.bus.publish = (topic, message) =>
      void (topic.name === 'server.heartbeat' && publish(topic, message));
    b.ctx.realtime.remote = null;
    await (await on(b, driver)).api.acceptOffer({ offerId });
    await (await on(b, leaver)).api.signOut();
    const { profile } = await applicant.api.getDriverProfile();
    await operator.api.approveDriver({ userId: applicant.id, appliedAt: profile!.appliedAt });
    await operator.api.setUserBlocked({ userId: blocked.id, blocked: true });
    await b.ctx.systemClock.stop();

    await rider.next('snapshot', ({ ride }) => ride?.status === 'matched');
    await applicant.next('snapshot', ({ driverProfile }) => driverProfile?.status === 'approved');
    await eventually(() => expect(leaver.signedOut).toBe(true));
    expect(await operator.api.getRideRecord({ rideId })).toMatchObject({ ride: { status: 'cancelled' } });
  });

  test('a commit whose answer was lost still reaches both sides', async () => {
    const { a, b } = await startPair();
    const [driver, rider] = [await driverAt(a, station), await (await on(b, await a.rider())).connect()];
    await book(a, await on(a, rider));
    const offer = await driver.next('offer');
    await a.settle();

    a.cables.database.loseReply('COMMIT');
    await expect(driver.api.acceptOffer({ offerId: offer.id })).rejects.toMatchObject(refused('unavailable'));
    for (const phone of [driver, rider])
      await phone.next('snapshot', ({ ride }) => ride?.status === 'matched');
  });
});
