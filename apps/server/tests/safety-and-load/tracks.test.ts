import { limits, shifted } from '@ride/contract';
import { drive, fixAt, market, positionsAlong, rideIn, station, tapOn } from '@ride/test-kit/ride-steps';
import { expect, test, vi } from 'vitest';
import { insertPings } from '../../src/features/tracking/ping-storage';

const MINUTE_MS = 60_000;

const vagueSpot = (serial) => shifted(station, 400 * Math.sin(serial * 1.7), 400 * Math.cos(serial * 2.3));
const storedCount = async ({ ctx }) =>
  (await ctx.db.selectFrom('location_pings').select('id').execute()).length;

test.each([
  ['one after another', 1],
  ['many at once', 23],
])('46,000 fixes in a minute, sent %s, leave one a second', async (_, atOnce) => {
  const { server, driver, ride } = await rideIn('in_progress');
  await server.time.jump(MINUTE_MS);
  let serial = 0;
  // Each ping goes back to another part of the minute.
  const ping = (index) => ({
    fixes: Array.from({ length: limits.fixesPerPing }, (_, place) =>
      fixAt(vagueSpot(serial++), { accuracyM: 140, ageMs: ((index * 7) % 12) * 5000 + place * 20 }),
    ),
  });
  for (let sent = 0; sent < 230; sent += atOnce)
    await Promise.all(Array.from({ length: atOnce }, (_, index) => driver.link.ping(ping(sent + index))));
  expect(await storedCount(server)).toBeGreaterThanOrEqual(60);
  expect(await storedCount(server)).toBeLessThanOrEqual(65);
  expect((await driver.api.completeTrip({ ...tapOn(ride), confirmed: true })).status).toBe('completed');
});

test('a trip with a flood that an earlier release stored can be ended', async () => {
  const { server, driver, ride } = await rideIn('in_progress');
  const flood = Array.from({ length: 68_000 }, (_, serial) => ({
    ...{ rideId: ride.id, driverId: driver.id, heading: 0, accuracyM: 140 },
    ...vagueSpot(serial),
    at: server.now() + serial,
  }));
  await server.ctx.db.transaction().execute((db) => insertPings(db, flood));
  await server.time.jump(68_000);
  const measuring = vi.spyOn(server.ctx.city, 'measureInSteps');
  expect((await driver.api.completeTrip({ ...tapOn(ride), confirmed: true })).status).toBe('completed');
  expect(measuring.mock.calls[0][1].length).toBeLessThan(80);
});

const end = (outcome) => (scene) =>
  scene.operator.api.endRide({ rideId: scene.ride.id, outcome, reason: 'Both asked' });

test.each([
  ['Complete', ({ driver, ride }) => driver.api.completeTrip({ ...tapOn(ride), confirmed: true })],
  ['the rider’s cancel', ({ rider, ride }) => rider.api.cancelRide(tapOn(ride))],
  [
    'the driver’s cancel',
    ({ driver, ride }) => driver.api.cancelRide({ ...tapOn(ride), reason: 'vehicle_problem' }),
  ],
  ['a new drop-off', ({ rider, ride, quoteId }) => rider.api.changeDropoff({ rideId: ride.id, quoteId })],
  ['an operator’s complete', end('complete')],
  ['an operator’s cancel', end('cancel')],
])('an SOS on the same ride is answered while the track is measured for %s', async (_, act) => {
  const scene = await rideIn('in_progress');
  const { server, rider, driver, ride } = scene;
  await drive(server, driver, positionsAlong(ride.planned.polyline, 60).slice(0, 10));
  const { id: quoteId } = await rider.api.quoteDropoff({ rideId: ride.id, dropoff: market });

  // The measuring goes on until the SOS is through, so a lock that it held would stop both.
  const { measureInSteps } = server.ctx.city;
  let isThrough = false;
  let sos;
  const measuring = vi.spyOn(server.ctx.city, 'measureInSteps').mockImplementation(function* (...args) {
    sos ??= rider.api.raiseSos({ ...tapOn(ride), position: null }).finally(() => (isThrough = true));
    while (!isThrough) yield;
    return yield* measureInSteps(...args);
  });
  await act({ ...scene, quoteId, operator: await server.operator() });
  expect(await sos).toHaveProperty('reportId');
  expect(measuring).toHaveBeenCalledOnce();
});

test('nobody can have the track of someone else’s ride measured', async () => {
  const { server, ride } = await rideIn('in_progress');
  const measuring = vi.spyOn(server.ctx.city, 'measureInSteps');
  await expect((await server.rider()).api.completeTrip(tapOn(ride))).rejects.toMatchObject({ status: 404 });
  expect(measuring).not.toHaveBeenCalled();
});
