import { priceTrip, shifted } from '@ride/contract';
import { expect, test } from 'vitest';
import {
  drive,
  fixAt,
  flagsOf,
  hospital,
  market,
  northOfStation,
  positionsAlong,
  refused,
  rideIn,
  station,
  tapOn,
  wait,
} from '@ride/test-kit/ride-steps';

const wrongFor = (pin: string | null) => (pin === '0000' ? '1111' : '0000');
const expectWithin3Percent = (value: number, truth: number) =>
  expect(Math.abs(value / truth - 1)).toBeLessThan(0.03);

test('AC7 three wrong PINs lock Start for 60 s, for the right PIN too', async () => {
  const { server, driver, ride } = await rideIn('driver_arrived');
  const start = (pin: string) => driver.api.startTrip({ ...tapOn(ride), pin });
  for (const code of ['wrong_pin', 'wrong_pin', 'pin_locked']) {
    await expect(start(wrongFor(ride.pin))).rejects.toMatchObject(refused(code));
  }
  await driver.next('ride.status', ({ pinLockedUntil }) => pinLockedUntil === server.now() + 60_000);
  await server.restart();
  await wait(server, 59_999, driver);
  await expect(start(ride.pin!)).rejects.toMatchObject(refused('pin_locked'));
  await server.advance(1);
  expect((await start(ride.pin!)).status).toBe('in_progress');
});

test('a wrong PIN that is sent again counts once, and guesses in parallel stop at three', async () => {
  const { driver, ride, current } = await rideIn('driver_arrived');
  const guess = (tap: ReturnType<typeof tapOn>) =>
    driver.api.startTrip({ ...tap, pin: wrongFor(ride.pin) }).catch((error) => error.code);
  const tap = tapOn(ride);
  expect(await Promise.all([tap, tap, tap, tap].map(guess))).toEqual(Array(4).fill('wrong_pin'));
  expect((await current()).pinAttemptsLeft).toBe(2);
  const codes = await Promise.all([1, 2, 3, 4].map(() => guess(tapOn(ride))));
  expect(codes.sort()).toEqual(['pin_locked', 'pin_locked', 'pin_locked', 'wrong_pin']);
});

test('AC8 Complete on a card ride gives a receipt, captures the fare and lets the rider rate', async () => {
  const { server, rider, driver, ride, receipt } = await rideIn('completed', { card: true });
  expect(rider.received('ride.status').at(-1)).toMatchObject({
    status: 'completed',
    card: { last4: '4242' },
  });
  const { final, actual, payment } = await receipt();
  expectWithin3Percent(actual!.distanceM, ride.planned.distanceM);
  expect(actual!.durationS).toBe((ride.completedAt! - ride.startedAt!) / 1000);
  expect(final).toEqual(
    priceTrip({ ...ride.rates, currency: 'EUR', fareStep: 1 }, actual!, ride.surgeBp, ride.maxFare),
  );
  expect(payment).toMatchObject({ state: 'settled', held: ride.estimate.total, charged: final!.total });
  expect(await flagsOf(server, ride)).toEqual([]);

  await rider.api.rateRide({ rideId: ride.id, stars: 4, comment: ' Smooth ' });
  expect((await receipt()).rating).toMatchObject({ stars: 4, comment: 'Smooth' });
  expect((await driver.api.getAccount()).ratingAvg).toBe(4);
});

test('each side has one rating, which can be changed for 24 h from the first', async () => {
  const { server, rider, driver, ride } = await rideIn('completed');
  const rate = (stars: number, { api } = driver) => api.rateRide({ rideId: ride.id, stars });
  await Promise.all([rate(1), rate(1), rate(5, rider)]);
  await server.time.jump(24 * 3600_000);
  await rate(3, await server.signInAgain(driver));
  await server.advance(1);
  await expect(rate(5, await server.signInAgain(driver))).rejects.toMatchObject(refused('rating_closed'));
  const seen = await (await server.signInAgain(rider)).api.getRide({ rideId: ride.id });
  expect(seen).toMatchObject({ rider: { ratingAvg: 3 }, driver: { ratingAvg: 5 } });
});

test('steps come in order, from the right side, and a repeated tap changes nothing', async () => {
  const { server, rider, driver, ride } = await rideIn('matched');
  const outOfOrder = refused('wrong_ride_state');
  await expect(driver.api.startTrip({ ...tapOn(ride), pin: ride.pin! })).rejects.toMatchObject(outOfOrder);
  await expect(driver.api.completeTrip(tapOn(ride))).rejects.toMatchObject(outOfOrder);
  await expect(rider.api.rateRide({ rideId: ride.id, stars: 5 })).rejects.toMatchObject(outOfOrder);
  await expect(rider.api.markArrived(tapOn(ride))).rejects.toMatchObject(refused('forbidden'));
  await expect((await server.driver()).api.cancelRide(tapOn(ride))).rejects.toMatchObject(
    refused('not_found'),
  );
  const tap = tapOn(ride);
  const [first, again] = await Promise.all([driver.api.markArrived(tap), driver.api.markArrived(tap)]);
  expect(again).toEqual(first);
});

test('far from a stop, the driver must confirm and the ride is flagged', async () => {
  const { server, driver, ride } = await rideIn('matched', { driverFrom: northOfStation(250) });
  const [arrive, complete] = [tapOn(ride), tapOn(ride)];
  await expect(driver.api.markArrived(arrive)).rejects.toMatchObject(refused('far_from_pickup'));
  await driver.api.markArrived({ ...arrive, confirmed: true });
  await driver.api.startTrip({ ...tapOn(ride), pin: ride.pin! });
  await expect(driver.api.completeTrip(complete)).rejects.toMatchObject(refused('far_from_dropoff'));
  expect((await driver.api.completeTrip({ ...complete, confirmed: true })).finalFare).toBe(
    ride.rates.minimum,
  );
  expect(await flagsOf(server, ride)).toEqual(expect.arrayContaining(['far_arrival', 'far_completion']));
});

test('a late Complete stops the meter, and is judged, where it was tapped', async () => {
  const { server, driver, ride, receipt } = await rideIn('in_progress');
  const positions = positionsAlong(ride.planned.polyline, 60);
  await drive(server, driver, positions);
  const tappedAt = server.now();
  await drive(server, driver, positions.toReversed().slice(0, 30));
  await driver.api.completeTrip({ ...tapOn(ride), tapAgeMs: server.now() - tappedAt });
  const { ride: completed, actual } = await receipt();
  expect(completed.completedAt).toBe(tappedAt);
  expectWithin3Percent(actual!.distanceM, ride.planned.distanceM);
});

test.each([
  ['a fix at the pickup', [fixAt(station, { ageMs: 90_000 })]],
  ['no fix until the vehicle moved', []],
])('a late Arrived and Start run the meter from the tap, with %s', async (_, atPickup) => {
  const { server, driver, ride, receipt } = await rideIn('matched');
  const positions = positionsAlong(ride.planned.polyline, 60);
  await server.time.jump(10_000);
  const tappedAt = server.now();
  await server.time.jump(90_000);
  const offline = positions.slice(0, 30).map((position, i) => fixAt(position, { ageMs: 87_000 - i * 3000 }));
  await driver.api.sendPing({ fixes: [...atPickup, ...offline] });
  await driver.api.markArrived({ ...tapOn(ride), tapAgeMs: 90_000, confirmed: true });
  await driver.api.startTrip({ ...tapOn(ride), pin: ride.pin!, tapAgeMs: 90_000 });
  await drive(server, driver, positions.slice(30));
  await driver.api.completeTrip(tapOn(ride));
  const { ride: completed, actual } = await receipt();
  expect(completed).toMatchObject({ arrivedAt: tappedAt, startedAt: tappedAt });
  expect(actual).toMatchObject({ durationS: positions.length * 3, trusted: true });
  expectWithin3Percent(actual!.distanceM, ride.planned.distanceM);
});

test('a Start that claims to be old is still locked, and bills almost none of the standing after a wrong PIN', async () => {
  const { server, driver, ride } = await rideIn('driver_arrived');
  await server.time.jump(300_000);
  const start = (pin: string) => driver.api.startTrip({ ...tapOn(ride), pin, tapAgeMs: 300_000 });
  for (let tries = 0; tries < 3; tries++) await expect(start(wrongFor(ride.pin))).rejects.toThrow();
  await expect(start(ride.pin!)).rejects.toMatchObject(refused('pin_locked'));
  await server.time.jump(60_000);
  expect((await start(ride.pin!)).startedAt).toBe(server.now() - 15_000);
  expect(await flagsOf(server, ride)).toContain('doubtful_start');
});

test('two interleaved tracks 2 km apart are billed as the routed distance, and flagged', async () => {
  const { server, driver, ride, receipt } = await rideIn('in_progress');
  const positions = positionsAlong(ride.planned.polyline, 60).flatMap((real) => [
    real,
    shifted(real, 0, -2000),
  ]);
  await drive(server, driver, positions);
  await driver.api.completeTrip({ ...tapOn(ride), confirmed: true });
  const { actual, final } = await receipt();
  expectWithin3Percent(actual!.distanceM, ride.planned.distanceM);
  expect(actual!.trusted).toBe(false);
  expect(final!.capReduction).toBe(0);
  expect(await flagsOf(server, ride)).toContain('poor_track');
});

test('a stop with jitter, a fix at (0, 0), repeats, reordering and a gap are billed within 3%', async () => {
  const { server, driver, ride, receipt } = await rideIn('in_progress');
  const positions = positionsAlong(ride.planned.polyline);
  const jitter = Array.from({ length: 100 }, (_, i) =>
    shifted(positions[19], 12 * Math.sin(i * 2.3), 12 * Math.cos(i * 1.7)),
  );
  await drive(server, driver, [
    ...positions.slice(0, 20),
    ...jitter,
    { lat: 0, lng: 0 },
    ...positions.slice(20, 40),
  ]);
  await server.time.jump(30_000);
  const batch = positions.slice(40, 50).map((position, i) => fixAt(position, { ageMs: 27_000 - i * 3000 }));
  await driver.api.sendPing({ fixes: batch.toReversed() });
  await driver.api.sendPing({ fixes: batch });
  await server.time.jump(90_000);
  await drive(server, driver, positions.slice(80));
  await driver.api.completeTrip(tapOn(ride));
  const { actual } = await receipt();
  expect(actual!.trusted).toBe(true);
  expectWithin3Percent(actual!.distanceM, ride.planned.distanceM);
});

test('a slow trip is held to 1.2 times the estimate', async () => {
  const { server, driver, ride, receipt } = await rideIn('in_progress');
  await server.time.jump(3600_000);
  await drive(server, driver, positionsAlong(ride.planned.polyline, 60));
  await driver.api.completeTrip(tapOn(ride));
  const { final } = await receipt();
  expect(final!.total).toBe(Math.floor((ride.estimate.total * 12) / 10));
  expect(final!.capReduction).toBeLessThan(0);
});

test('only the rider changes the drop-off; that lifts the cap, and a fare far over the new estimate is flagged', async () => {
  const { server, rider, driver, ride, receipt } = await rideIn('in_progress');
  await drive(server, driver, positionsAlong(ride.planned.polyline, 60));
  const asked = { rideId: ride.id, dropoff: market };
  await expect(driver.api.quoteDropoff(asked)).rejects.toMatchObject(refused('forbidden'));
  const quote = await rider.api.quoteDropoff(asked);
  expectWithin3Percent(
    quote.distanceM,
    ride.planned.distanceM + server.ctx.city.route('car', hospital, market).distanceM,
  );
  const changed = await rider.api.changeDropoff({ rideId: ride.id, quoteId: quote.id });
  expect(changed).toMatchObject({ dropoff: market, estimate: quote.fare, maxFare: null });

  await server.settle();
  await drive(server, driver, positionsAlong(driver.received('ride.route').at(-1)!.polyline, 60));
  await wait(server, 30 * 60_000, driver);
  await driver.api.completeTrip(tapOn(ride));
  const { finalFare, heldFare } = (await receipt()).ride;
  expect(finalFare! + heldFare).toBeGreaterThan(quote.fare.total * 1.2);
  expect(await flagsOf(server, ride)).toEqual(['meter_left_on', 'over_new_estimate']);
});

test('an operator who completes a silent driver’s trip bills the route, not the wait', async () => {
  const { server, ride, receipt } = await rideIn('in_progress');
  await server.time.jump(1800_000);
  await (await server.operator()).api.endRide({ rideId: ride.id, outcome: 'complete', reason: 'Phone died' });
  expect(await receipt()).toMatchObject({
    ride: { pickup: station, finalFare: ride.estimate.total },
    actual: { trusted: false },
  });
});
