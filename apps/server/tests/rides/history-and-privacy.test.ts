import { expect, test } from 'vitest';
import { dumpDatabase } from '@ride/test-kit/applications';
import {
  book,
  drive,
  hospital,
  positionsAlong,
  refused,
  rideIn,
  startRideServer,
  station,
  tapOn,
} from '@ride/test-kit/ride-steps';

const pinsIn = (text: string, pin: string) =>
  text.match(new RegExp(`(?<![\\w.-])${pin}(?![\\w.-])`, 'g')) ?? [];

test('no reply, event or log line gives away a phone number, or the PIN to the driver', async () => {
  const { server, rider, driver, ride } = await rideIn('matched');
  const seen = new Map<typeof rider, unknown[]>([
    [rider, []],
    [driver, []],
  ]);
  const rideId = ride.id;
  const steps = [
    () => driver.api.markArrived(tapOn(ride)),
    () =>
      driver.api
        .startTrip({ ...tapOn(ride), pin: ride.pin === '0000' ? '1111' : '0000' })
        .catch((error) => error.toBody()),
    () => driver.api.startTrip({ ...tapOn(ride), pin: ride.pin! }),
    () => drive(server, driver, positionsAlong(ride.planned.polyline, 60)),
    () => driver.api.completeTrip(tapOn(ride)),
  ];
  for (const step of steps) {
    seen.get(driver)!.push(await driver.api.sendPing({ fixes: [] }), await step());
    for (const [{ api }, replies] of seen) {
      replies.push(await api.getSnapshot(), await api.getReceipt({ rideId }), await api.listTrips({}));
    }
  }
  await server.settle();
  const [riderSaw, driverSaw] = [rider, driver].map((person) =>
    JSON.stringify([seen.get(person), person.events]),
  );
  const logs = server.logs.join('');
  expect(pinsIn(riderSaw, ride.pin!)).not.toEqual([]);
  expect(pinsIn(driverSaw + logs, ride.pin!)).toEqual([]);
  expect(riderSaw + logs).not.toContain(driver.details.phone.slice(3));
  expect(driverSaw + logs).not.toContain(rider.details.phone.slice(3));
});

test('an account can’t be deleted during a ride, by either side', async () => {
  const { rider, driver } = await rideIn('matched');
  for (const { api } of [rider, driver])
    await expect(api.deleteAccount()).rejects.toMatchObject(refused('ride_active'));
});

test.each(['rider', 'driver'] as const)(
  'deleting the %s removes their traces and keeps the amounts',
  async (side) => {
    const scene = await rideIn('completed');
    const { server, ride } = scene;
    await scene[side].api.rateRide({ rideId: ride.id, stars: 2, comment: 'Too chatty' });
    const own = side === 'rider' ? [station.address, hospital.address] : [ride.driver!.plate];
    const traces = [...Object.values(scene[side].details), ...own].map((text) => text.toLowerCase());
    const tracesLeft = () =>
      dumpDatabase(server).then((dump) => traces.filter((text) => dump.includes(text)));
    expect(await tracesLeft()).toEqual(traces);
    await scene[side].api.deleteAccount();
    await server.advance(2000);
    expect(await tracesLeft()).toEqual([]);

    const kept = await scene[side === 'rider' ? 'driver' : 'rider'].api.getReceipt({ rideId: ride.id });
    expect(kept.final!.total).toBe(ride.finalFare);
    expect(kept.ride[side]!.name).toBe('');
    if (side === 'rider') {
      expect(kept.ride.pickup).toEqual({ address: 'Neubrandenburg', lat: 53.56, lng: 13.26 });
      expect([kept.ride.planned.polyline, kept.actual!.polyline]).toEqual(['', '']);
    } else {
      expect(kept.ride).toMatchObject({ pickup: station, driver: { plate: '', make: '', photoId: null } });
    }
    const { db } = server.ctx;
    expect(await db.selectFrom('location_pings').select('id').execute()).toEqual([]);
    expect(await db.selectFrom('ratings').select(['stars', 'comment']).execute()).toEqual([
      { stars: 2, comment: null },
    ]);
  },
);

test('trips come in pages, newest first, each once and only to their own people', async () => {
  const server = await startRideServer();
  const rider = await server.rider();
  const ids = [];
  for (let i = 0; i < 23; i++) {
    const ride = await book(server, rider);
    await rider.api.cancelRide(tapOn(ride));
    await server.advance(1);
    ids.unshift(ride.id);
  }
  const first = await rider.api.listTrips({});
  const second = await rider.api.listTrips({ cursor: first.nextCursor! });
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ids);
  expect(second.nextCursor).toBeNull();
  expect((await rider.api.listPlaces()).recent).toEqual([hospital]);

  const { api } = await server.rider();
  expect((await api.listTrips({})).items).toEqual([]);
  await expect(api.getReceipt({ rideId: ids[0] })).rejects.toMatchObject(refused('not_found'));
});
