import { decodeLine, metresBetween, timing } from '@ride/contract';
import { expect, test } from 'vitest';
import {
  book,
  drive,
  driverAt,
  fixAt,
  flagsOf,
  market,
  northOfStation,
  positionsAlong,
  refused,
  rideIn,
  startRideServer,
  station,
  tapOn,
  wait,
} from '@ride/test-kit/ride-steps';

test('AC6 each move of a matched driver reaches the rider at once, with a shrinking ETA', async () => {
  const { server, rider, driver, ride } = await rideIn('matched', { driverFrom: northOfStation(2000) });
  const route = await rider.next('ride.route');
  expect(await driver.next('ride.route')).toEqual(route);
  const positions = positionsAlong(route.polyline);
  await drive(server, driver, positions);

  const [, ...locations] = rider.received('driver.location');
  expect(locations).toMatchObject(positions.map(({ lat, lng }) => ({ rideId: ride.id, lat, lng })));
  const etas = locations.map(({ etaS }) => etaS!);
  expect(etas).toEqual(etas.toSorted((a, b) => b - a));
  expect(locations.at(-1)).toMatchObject({ at: server.now(), etaS: 0, remainingM: 0 });
  expect(rider.received('ride.route')).toHaveLength(1);
});

test('AC10 a driver whose application is pending is refused with "Awaiting verification"', async () => {
  const server = await startRideServer();
  const goOnline = ({ api }: Awaited<ReturnType<typeof server.rider>>) =>
    api.goOnline({ fix: fixAt(station) });
  await expect(goOnline(await server.driver({ status: 'pending' }))).rejects.toThrow('Awaiting verification');
  await expect(goOnline(await server.driver({ status: 'suspended' }))).rejects.toMatchObject(
    refused('driver_suspended'),
  );
  await expect(goOnline(await server.rider())).rejects.toMatchObject(refused('not_a_driver'));
});

test('the route is planned again when the driver leaves it, and not for each ping after', async () => {
  const { server, rider, driver } = await rideIn('matched', { driverFrom: northOfStation(2000) });
  await drive(server, driver, [market, market, market]);
  const routes = rider.received('ride.route');
  expect(routes).toHaveLength(2);
  expect(metresBetween(decodeLine(routes[1].polyline)[0], market)).toBeLessThan(150);
  expect((await rider.api.getSnapshot()).route).toEqual(routes[1]);
});

test('an old, rough or empty fix does not move the marker, and none is sent after the ride', async () => {
  const { server, rider, driver, ride } = await rideIn('matched');
  await server.advance(3000);
  const fixes = [
    fixAt(market, { ageMs: 9000 }),
    fixAt(market, { accuracyM: 900 }),
    fixAt({ lat: 0, lng: 0 }),
  ];
  await driver.link!.ping({ fixes });
  await rider.api.cancelRide(tapOn(ride));
  await drive(server, driver, [market]);
  expect(rider.received('driver.location')).toMatchObject([{ lat: station.lat, lng: station.lng }]);
});

test('a parked driver stays online, and one silent for 60 s is set offline and told why', async () => {
  const server = await startRideServer();
  const driver = await driverAt(server, station);
  await wait(server, 300_000, driver);
  await server.advance(59_000);
  expect((await driver.api.getSnapshot()).driverProfile?.online).toBe(true);
  await server.advance(1000);
  expect(driver.received('driver.profile').at(-1)).toMatchObject({ online: false, offlineReason: 'silence' });
  expect(await driver.link!.ping({ fixes: [fixAt(station)] })).toEqual({ online: false });
  await book(server, await server.rider());
  expect(driver.received('offer')).toEqual([]);
});

test('with no socket, a driver learns of an offer and a cancel from the replies to pings', async () => {
  const server = await startRideServer();
  const [{ api }, rider] = [await server.driver(), await server.rider()];
  const ping = () => api.sendPing({ fixes: [fixAt(station)] });
  await api.goOnline({ fix: fixAt(station) });
  await server.advance(16_000);
  const ride = await book(server, rider);
  expect((await api.getSnapshot()).offer).toBeNull();

  await ping();
  await server.advance(5000);
  const { offer } = await ping();
  expect(offer!.expiresAt - offer!.serverTime).toBe(15_000);
  await api.acceptOffer({ offerId: offer!.id });
  expect(await ping()).toMatchObject({ offer: null, ride: { id: ride.id, status: 'matched', pin: null } });
  await rider.api.cancelRide(tapOn(ride));
  expect(await ping()).toMatchObject({ online: true, ride: null });
});

test('silence never ends a ride: it is flagged after 5 minutes, and tracked again after', async () => {
  const { server, rider, driver, ride, current } = await rideIn('in_progress');
  await server.advance(299_000);
  expect(await flagsOf(server, ride)).toEqual([]);
  await server.advance(1000);
  expect(await flagsOf(server, ride)).toEqual(['silent_driver']);
  expect((await current()).status).toBe('in_progress');
  await server.restart();
  expect(await driver.link!.ping({ fixes: [fixAt(market)] })).toEqual({ online: false });
  await rider.next('driver.location', ({ lat }) => lat === market.lat);
});

test('pings are kept for 30 days and then purged', async () => {
  const { server } = await rideIn('completed');
  const stored = async () => (await server.ctx.db.selectFrom('location_pings').select('id').execute()).length;
  await server.advance(1000);
  const count = await stored();
  expect(count).toBeGreaterThan(40);
  await server.time.jump(timing.pingRetentionMs - 600_000);
  expect(await stored()).toBe(count);
  await server.time.jump(600_000);
  expect(await stored()).toBe(0);
});
