import { metresBetween, timing } from '@ride/contract';
import {
  acceptNext,
  book,
  driverAt,
  northOfStation,
  refused,
  rideIn,
  startRideServer,
  station,
  tapOn,
  wait,
} from '@ride/test-kit/ride-steps';
import { expect, test } from 'vitest';

const offersOf = async (server, ride) =>
  (await (await server.operator()).api.getRideRecord({ rideId: ride.id })).offers.map(
    ({ driverId, response }) => [driverId, response],
  );

test('the only driver, who let the offer run out, is asked again within a second and can accept', async () => {
  const { server, driver, ride, current } = await rideIn('requested');
  const first = await driver.next('offer');
  await wait(server, timing.offerMs + 1000, driver);
  const second = await driver.next('offer');
  await expect(driver.api.acceptOffer({ offerId: first.id })).rejects.toMatchObject(refused('offer_gone'));
  expect((await driver.api.getSnapshot()).offer?.id).toBe(second.id);
  await driver.api.acceptOffer({ offerId: second.id });
  expect((await current()).status).toBe('matched');
  expect(await offersOf(server, ride)).toEqual([
    [driver.id, 'expired'],
    [driver.id, 'accepted'],
  ]);
});

test('everyone untried comes first, then those who let it run out in turn, and never one who declined', async () => {
  const server = await startRideServer();
  const drivers = [];
  for (const metres of [0, 600, 1800]) drivers.push(await driverAt(server, northOfStation(-metres)));
  const rider = await server.rider();
  const ride = await book(server, rider);
  // A second more, so that no two offers share a time and their order is certain.
  await wait(server, timing.offerMs + 1000, ...drivers);
  const [, [declinerId]] = await offersOf(server, ride);
  const decliner = drivers.find(({ id }) => id === declinerId);
  await decliner.api.declineOffer({ offerId: (await decliner.next('offer')).id });
  await wait(server, timing.searchMs - timing.offerMs, ...drivers);
  const asked = (await offersOf(server, ride)).map(([id]) => id);
  expect(asked.slice(0, 3).sort()).toEqual(drivers.map(({ id }) => id).sort());
  expect(asked.slice(3)).toEqual([asked[0], asked[2]]);
  expect((await rider.api.getRide({ rideId: ride.id })).status).toBe('no_driver');
});

test('a ride that the driver has not seen gets them before the one that they let run out', async () => {
  const { server, driver, ride } = await rideIn('requested');
  expect((await driver.next('offer')).rideId).toBe(ride.id);
  const later = await book(server, await server.rider());
  await wait(server, timing.offerMs + 1000, driver);
  expect((await driver.next('offer')).rideId).toBe(later.id);
});

test('an approved driver adds a colour and stays approved, and riders see it with the number of trips', async () => {
  const { server, driver, rider, ride } = await rideIn('completed');
  expect(ride.driver).toMatchObject({ trips: 0 });
  expect(await driver.api.setVehicleColour({ colour: 'red' })).toMatchObject({
    status: 'approved',
    online: true,
    colour: 'red',
  });
  const { profile } = await driver.api.getDriverProfile();
  expect(await driver.api.applyToDrive({ ...profile!, colour: 'blue' })).toEqual({
    ...profile,
    colour: 'blue',
  });
  const next = await book(server, rider);
  await acceptNext(driver);
  expect((await rider.api.getRide({ rideId: next.id })).driver).toMatchObject({ colour: 'blue', trips: 1 });
});

test('drivers see a square in which two riders lately found nobody, and never one rider', async () => {
  const server = await startRideServer();
  const [car, bike] = [await server.driver(), await server.driver({ vehicleType: 'bike' })];
  const areasFor = async (driver) => {
    await server.advance(timing.searchMs);
    return (await driver.api.listUnservedAreas()).areas;
  };
  const [first, second, third] = [await server.rider(), await server.rider(), await server.rider()];
  await book(server, first);
  await areasFor(car);
  await book(server, first);
  await third.api.cancelRide(tapOn(await book(server, third)));
  expect(await areasFor(car)).toEqual([]);

  const givenUp = await book(server, second);
  await server.advance(45_000);
  await second.api.cancelRide(tapOn(givenUp));
  const areas = await areasFor(car);
  expect(areas).toEqual([{ lat: expect.any(Number), lng: expect.any(Number), riders: 2 }]);
  expect(metresBetween(areas[0], station)).toBeLessThan(710);
  expect(await areasFor(bike)).toEqual([]);
  await server.time.jump(timing.unservedMs - 5 * 60_000);
  expect(await areasFor(car)).toEqual([]);
});
