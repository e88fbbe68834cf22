import { activeStatuses } from '@ride/contract';
import { expect, test, vi } from 'vitest';
import {
  acceptNext,
  book,
  drive,
  driverAt,
  northOfStation,
  positionsAlong,
  rideIn,
  tapOn,
} from '@ride/test-kit/ride-steps';

test.each(activeStatuses)(
  'both sides get the same ride back in %s, on a new socket and a new server',
  async (status) => {
    const { server, rider, driver, ride } = await rideIn(status);
    const people = [rider, driver];
    const before = await Promise.all(people.map(({ api }) => api.getSnapshot()));
    expect(before[0].ride).toEqual(ride);
    expect(before[1].ride?.id ?? before[1].offer?.rideId).toBe(ride.id);

    for (const recover of [
      () => Promise.all(people.map((person) => person.connect())),
      () => server.restart(),
    ]) {
      await recover();
      await server.settle();
      expect(people.map((person) => person.received('snapshot').at(-1))).toEqual(before);
    }
  },
);

test('a restart in the middle of a trip loses none of its track', async () => {
  const { server, rider, driver, ride, receipt } = await rideIn('in_progress', { card: true });
  const positions = positionsAlong(ride.planned.polyline, 60);
  await drive(server, driver, positions.slice(0, 30));
  await server.restart({ downMs: 5000 });
  const { lat, lng } = positions[29];
  expect(rider.received('snapshot').at(-1)).toMatchObject({
    route: { leg: 'dropoff' },
    location: { lat, lng },
  });
  await drive(server, driver, positions.slice(30));
  await driver.api.completeTrip(tapOn(ride));
  await server.advance(1000);

  const { actual, final, payment } = await receipt();
  expect(Math.abs(actual!.distanceM / ride.planned.distanceM - 1)).toBeLessThan(0.03);
  expect(payment!.charged).toBe(final!.total);
  expect(await server.ctx.db.selectFrom('location_pings').select('id').execute()).toHaveLength(
    positions.length,
  );
});

test('a restarted server takes over an offer and a search that ran out while it was down', async () => {
  const { server, driver, ride } = await rideIn('requested');
  const next = await driverAt(server, northOfStation(1000));
  const biker = await server.rider();
  const { id: rideId } = await book(server, biker, { vehicleType: 'bike' });
  await server.restart({ downMs: 90_000 });
  await server.advance(1000);
  expect((await driver.api.getSnapshot()).offer).toBeNull();
  expect((await acceptNext(next)).id).toBe(ride.id);
  await server.restart({ downMs: 30_000 });
  expect((await biker.api.getRide({ rideId })).status).toBe('no_driver');
});

test('a server needs no bus to follow its own changes', async () => {
  const { server, rider, driver, ride } = await rideIn('matched');
  vi.spyOn(server.ctx.bus, 'publish').mockReturnValue();
  await rider.api.cancelRide(tapOn(ride));
  const next = await book(server, rider);
  await server.settle();
  expect(driver.received('offer').at(-1)?.rideId).toBe(next.id);
});

test('a server that misses messages catches up from the database', async () => {
  const { server, rider, driver, ride } = await rideIn('matched');
  const update = vi.spyOn(server.ctx.liveRides, 'update').mockReturnValue();
  await rider.api.cancelRide(tapOn(ride));
  const unheardOf = await book(server, rider);
  update.mockRestore();
  await server.advance(16_000);
  expect(driver.received('offer').at(-1)?.rideId).toBe(unheardOf.id);
});
