import { join } from 'node:path';
import { openBundledCity, SpeedLearner } from '@ride/city';
import { MeasuredLine, timing } from '@ride/contract';
import {
  acceptNext,
  book,
  driverAt,
  fixAt,
  hospital,
  rideIn,
  startRideServer,
  station,
  tapOn,
} from '@ride/test-kit/ride-steps';
import { scratchFolder } from '@ride/test-kit/scratch-folder';
import { postgresUrl, redisUrl } from '@ride/test-kit/test-database';
import { expect, test } from 'vitest';
import { backUp, restore } from '../src/database/backups';
import { on, startPair, untilKnown } from './cluster/server-pair';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const PING_MS = 10_000;
const city = await openBundledCity();

/** A quote's car time, as a multiple of what a city with no history says at that moment. */
async function quoteOf(server, rider) {
  const { options } = await rider.api.createQuote({ pickup: station, dropoff: hospital });
  const car = options.find(({ vehicleType }) => vehicleType === 'car');
  return {
    ...car,
    multiple: car.durationS / city.route('car', station, hospital, { at: server.now() }).durationS,
  };
}

/** Drivers who each carry a rider from the station to the hospital, all at once, in a multiple of the usual time. */
async function fleetOf(server, size: number) {
  const crews = [];
  for (let i = 0; i < size; i++) {
    const driver = await driverAt(server, station);
    await driver.api.goOffline();
    crews.push({ driver, rider: await server.rider(), ride: null });
  }
  async function driveTrips(multiple: number) {
    for (const crew of crews) {
      const { driver, rider } = crew;
      await driver.api.goOnline({ fix: fixAt(station) });
      crew.ride = await book(server, rider);
      await acceptNext(driver);
      await driver.api.markArrived(tapOn(crew.ride));
      await driver.api.startTrip({
        ...tapOn(crew.ride),
        pin: (await rider.api.getRide({ rideId: crew.ride.id })).pin,
      });
    }
    const line = MeasuredLine.fromPolyline(crews[0].ride.planned.polyline);
    const usualS = city.route('car', station, hospital, { at: server.now() }).durationS;
    const pings = Math.round((multiple * usualS * 1000) / PING_MS);
    for (let ping = 0; ping <= pings; ping++) {
      if (ping > 0) await server.time.jump(PING_MS);
      const fixes = [fixAt(line.pointAt((line.lengthM * ping) / pings))];
      await Promise.all(crews.map(({ driver }) => driver.link.ping({ fixes })));
    }
    for (const { driver, ride } of crews) {
      await driver.api.completeTrip(tapOn(ride));
      await driver.api.goOffline();
    }
    await server.advance(MINUTE);
  }
  return { crews, driveTrips };
}

/** Access tokens don't last through these tests' waits, so each quote has a rider of its own. */
const quoteNow = async (server) => quoteOf(server, await server.rider());
const samplesIn = (server) => server.ctx.db.selectFrom('drive_samples').selectAll().execute();

test('slow trips raise a quote, which outlasts a restart, a deleted account and their pings', async () => {
  const server = await startRideServer();
  const before = await quoteNow(server);
  expect(before.multiple).toBe(1);
  const { crews, driveTrips } = await fleetOf(server, 5);
  await driveTrips(1.6);
  const after = await quoteNow(server);
  expect(after.multiple).toBeCloseTo(1.6, 0.7);
  expect(after.fare.total).toBeGreaterThan(before.fare.total + 80);
  expect(after.distanceM).toBe(before.distanceM);

  await server.restart();
  expect((await quoteNow(server)).multiple).toBeCloseTo(after.multiple, 1);

  expect(await samplesIn(server)).toHaveLength(5);
  await crews[0].rider.api.deleteAccount();
  await server.settle();
  expect(await samplesIn(server)).toHaveLength(4);

  await server.restart({ downMs: timing.pingRetentionMs - DAY / 2 });
  await server.advance(2 * MINUTE);
  expect(await samplesIn(server)).toEqual([]);
  expect((await quoteNow(server)).multiple).toBeGreaterThan(1.4);
}, 120_000);

test.skipIf(postgresUrl)('what was learned comes back from a backup', { timeout: 120_000 }, async () => {
  const server = await startRideServer();
  await (await fleetOf(server, 4)).driveTrips(1.6);
  const learned = await quoteNow(server);
  expect(learned.multiple).toBeGreaterThan(1.4);
  const [file, dataDir] = [join(scratchFolder(), 'backup.sqlite'), scratchFolder()];
  backUp(server.dataDir, file);
  restore(dataDir, file);
  const restored = await startRideServer({ startAt: server.now(), config: { dataDir } });
  expect(restored.ctx.city.route('car', station, hospital).durationS).toBe(learned.durationS);
});

test.runIf(redisUrl)(
  'two servers learn each trip once, and quote alike',
  async () => {
    const { a, b } = await startPair();
    await (await fleetOf(a, 4)).driveTrips(1.6);
    await untilKnown([a, b]);
    await Promise.all([a.settle(), b.settle()]);
    expect(await samplesIn(a)).toHaveLength(4);
    const rider = await a.rider();
    const quote = await quoteOf(a, rider);
    expect(quote.multiple).toBeGreaterThan(1.4);
    expect((await quoteOf(b, await on(b, rider))).durationS).toBe(quote.durationS);
  },
  120_000,
);

test('one driver’s absurd trips change no quote', async () => {
  const server = await startRideServer();
  const { driveTrips } = await fleetOf(server, 1);
  for (let trip = 0; trip < 3; trip++) await driveTrips(2);
  await server.advance(5 * MINUTE);
  expect(await samplesIn(server)).toHaveLength(3);
  expect((await quoteNow(server)).multiple).toBe(1);
}, 120_000);

/** The bundled city, with a folder that has learned of trips that take a multiple of the default time. */
function cityAfterTrips(multiple: number) {
  const learner = new SpeedLearner(city);
  const startedAt = Date.parse('2026-03-04T10:00:00Z');
  const route = city.route('car', station, hospital, { at: startedAt });
  const line = MeasuredLine.fromPolyline(route.polyline());
  const pings = Array.from({ length: 41 }, (_, i) => ({
    ...line.pointAt((line.lengthM * i) / 40),
    t: (multiple * route.durationS * i) / 40,
    accuracyM: 5,
  }));
  for (let trip = 0; trip < 150; trip++) learner.add({ vehicle: 'car', leg: 'dropoff', startedAt, pings });
  return { ...city, speeds: learner.learned() };
}

test('a server starts from its folder’s speeds, notices within minutes that all is slow, and forgets it again', async () => {
  const server = await startRideServer({ city: cityAfterTrips(1.1) });
  expect(await quoteNow(server)).toMatchObject({ multiple: expect.closeTo(1.1, 1), busyHour: false });
  await (await fleetOf(server, 8)).driveTrips(1.8);
  const inRain = await quoteNow(server);
  expect(inRain.multiple).toBeGreaterThan(1.55);
  expect(inRain.busyHour).toBe(true);
  await server.advance(16 * MINUTE);
  expect(await quoteNow(server)).toMatchObject({ multiple: expect.closeTo(1.1, 0.7), busyHour: false });
}, 120_000);

test('the offer, the promised pickup and the live ETA keep to the learned speeds', async () => {
  const server = await startRideServer({ city: cityAfterTrips(1.5) });
  const driver = await driverAt(server, hospital);
  const rider = await (await server.rider()).connect();
  const { id: rideId } = await book(server, rider);
  const { toPickup } = await driver.next('offer');
  const usualS = city.table('car', [hospital], station, { at: server.now() })[0].durationS;
  expect(toPickup.durationS).toBeGreaterThan(1.2 * usualS);
  await driver.api.acceptOffer({ offerId: (await driver.api.getSnapshot()).offer.id });
  expect((await rider.next('driver.location')).etaS).toBe(toPickup.durationS);
  expect((await rider.api.getRide({ rideId })).promisedPickupAt).toBe(
    server.now() + toPickup.durationS * 1000,
  );
});

test('the server says at its start what its city folder lacks', async () => {
  const server = await startRideServer({ city: { ...city, notices: ['Run "city import" again.'] } });
  expect(server.logs.filter((line) => line.includes('city import'))).toHaveLength(1);
});

test('the operator sees each ride’s estimate beside its outcome', async () => {
  const server = await startRideServer();
  const { crews, driveTrips } = await fleetOf(server, 1);
  await driveTrips(2.5);
  const [{ ride }] = crews;
  expect((await (await server.operator()).api.listRideOutcomes()).rides).toEqual([
    {
      rideId: ride.id,
      vehicleType: 'car',
      estimatedS: ride.planned.durationS,
      actualS: expect.closeTo(2.5 * ride.planned.durationS, -1.1),
      estFare: ride.estimate.total,
      finalFare: ride.maxFare,
      atCap: true,
    },
  ]);
}, 120_000);

test('a trip that ended far from its drop-off is not counted against the estimates', async () => {
  const { server, driver, ride } = await rideIn('in_progress');
  await driver.api.completeTrip({ ...tapOn(ride), confirmed: true });
  expect((await (await server.operator()).api.listRideOutcomes()).rides).toEqual([]);
});
