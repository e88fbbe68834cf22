import { randomUUID } from 'node:crypto';
import { limits, standardOptions, timing } from '@ride/contract';
import {
  acceptNext,
  book,
  bookingFor,
  driverAt,
  hospital,
  northOfStation,
  refused,
  startRideServer,
  station,
  tapOn,
} from '@ride/test-kit/ride-steps';
import { expect, test } from 'vitest';

const van = {
  optionId: 'van',
  vehicleType: 'car',
  names: { en: 'Van', de: 'Großraum' },
  descriptions: { en: 'For groups' },
  seats: 6,
  drawing: 'van',
  enabled: true,
};
const vanFares = {
  optionId: 'van',
  base: 1000,
  perKm: 0,
  perMin: 0,
  minimum: 0,
  cancelFee: 400,
  surgeCap: 2,
  commissionBp: 1000,
};

/** A car beside the pickup, and a van further off that may serve both options. */
async function withVan() {
  const server = await startRideServer();
  const [operator, rider] = [await server.operator(), await server.rider()];
  await operator.api.saveRideOption(van);
  await operator.api.saveOptionFares(vanFares);
  const carDriver = await driverAt(server, station);
  const vanDriver = await driverAt(server, northOfStation(1000));
  await operator.api.allowOptions({ userId: vanDriver.id, optionIds: ['van', 'car'] });
  await server.settle();
  const quote = async () =>
    Object.fromEntries(
      (await rider.api.createQuote({ pickup: station, dropoff: hospital })).options.map((option) => [
        option.optionId,
        option,
      ]),
    );
  const offerTo = async (driver) => (await driver.api.getSnapshot()).offer;
  return { server, operator, rider, carDriver, vanDriver, quote, offerTo };
}

test('a new service has a bike of one seat and a car of four, and an added option waits for its fares', async () => {
  const server = await startRideServer();
  const operator = await server.operator();
  const offered = async () => (await operator.api.listRideOptions()).options;
  expect(await offered()).toMatchObject([
    { optionId: 'bike', seats: 1 },
    { optionId: 'car', seats: 4 },
  ]);

  await operator.api.saveRideOption(van);
  await operator.api.saveRideOption({
    ...van,
    optionId: 'a-scooter',
    vehicleType: 'bike',
    drawing: 'scooter',
  });
  expect(await offered()).toHaveLength(2);
  await operator.api.saveOptionFares(vanFares);
  await operator.api.saveOptionFares({ ...vanFares, optionId: 'a-scooter' });
  await server.restart();
  expect((await offered()).map(({ optionId }) => optionId)).toEqual(['bike', 'a-scooter', 'car', 'van']);
  expect((await operator.api.listFareTables()).tables).toHaveLength(2);
});

test('an option has its own price, ETA and drivers, and its name stays on the ride, earnings and ledger', async () => {
  const { server, operator, rider, carDriver, vanDriver, quote, offerTo } = await withVan();
  const options = await quote();
  expect(options.van).toMatchObject({ seats: 6, fare: { total: 1000 }, idleDrivers: 1 });
  expect(options.car.idleDrivers).toBe(2);
  expect(options.van.pickupEtaS).toBeGreaterThan(options.car.pickupEtaS);

  const ride = await book(server, rider, { optionId: 'van' });
  const named = { optionId: 'van', option: { names: van.names, drawing: 'van' } };
  expect(await offerTo(carDriver)).toBeNull();
  expect(await offerTo(vanDriver)).toMatchObject({ ...named, fare: 1000, payout: 900 });
  await acceptNext(vanDriver);
  await operator.api.saveRideOption({ ...van, names: { en: 'Minibus' }, enabled: false });
  await vanDriver.api.markArrived({ ...tapOn(ride), confirmed: true });
  await vanDriver.api.startTrip({ ...tapOn(ride), pin: (await rider.api.getRide({ rideId: ride.id })).pin });
  await vanDriver.api.completeTrip({ ...tapOn(ride), confirmed: true });
  await server.settle();

  expect((await rider.api.getReceipt({ rideId: ride.id })).ride).toMatchObject({ ...named, finalFare: 1000 });
  expect((await vanDriver.api.listEarnings({})).items).toMatchObject([{ ...named, payout: 900 }]);
  const headers = { authorization: `Bearer ${operator.token}` };
  expect(await (await fetch(`${server.url}/v1/operator/ledger.csv`, { headers })).text()).toContain(
    ',van,Van',
  );
});

test('surge goes by option', async () => {
  const { server, quote } = await withVan();
  for (let riders = 0; riders < 3; riders++) await book(server, await server.rider(), { optionId: 'van' });
  expect(await quote()).toMatchObject({
    van: { openRequests: 3, surgeBp: 14_000 },
    car: { openRequests: 0, surgeBp: 10_000 },
  });
});

test('a booking by vehicle type gets the first option of that type, as its client showed', async () => {
  const { server, operator, rider } = await withVan();
  expect(await book(server, rider, { vehicleType: 'car' })).toMatchObject({ optionId: 'car' });
  await operator.api.saveRideOption({ ...standardOptions.car, enabled: false });
  expect(await book(server, await server.rider(), { vehicleType: 'car' })).toMatchObject({ optionId: 'van' });
});

test('a booking must name one option of its quote that is still on', async () => {
  const { operator, rider } = await withVan();
  const { vehicleType: _, ...booking } = await bookingFor(rider);
  for (const choice of [{}, { optionId: 'boat' }, { optionId: 'van', vehicleType: 'bike' }])
    await expect(rider.api.bookRide({ ...booking, ...choice, key: randomUUID() })).rejects.toMatchObject({
      fields: [{ field: 'optionId' }],
    });
  await operator.api.saveRideOption({ ...van, enabled: false });
  await expect(rider.api.bookRide({ ...booking, optionId: 'van' })).rejects.toMatchObject(
    refused('quote_expired'),
  );
});

test('a driver is asked only for what they take, and loses an offer that is no longer theirs', async () => {
  const { server, operator, rider, vanDriver, quote, offerTo } = await withVan();
  expect(await vanDriver.api.takeOptions({ optionIds: ['car'] })).toMatchObject({
    allowedOptionIds: ['car', 'van'],
    takenOptionIds: ['car'],
  });
  await server.restart();
  expect((await quote()).van.pickupEtaS).toBeNull();
  await book(server, rider, { optionId: 'van' });
  await server.advance(timing.idlePingMs);
  expect(await offerTo(vanDriver)).toBeNull();

  await vanDriver.api.takeOptions({ optionIds: ['van'] });
  await server.settle();
  expect(await offerTo(vanDriver)).toMatchObject({ optionId: 'van' });
  expect(await operator.api.allowOptions({ userId: vanDriver.id, optionIds: ['car'] })).toMatchObject({
    takenOptionIds: ['car'],
  });
  await server.settle();
  expect(await offerTo(vanDriver)).toBeNull();
  await expect(vanDriver.api.takeOptions({ optionIds: ['van'] })).rejects.toMatchObject(
    refused('invalid_input'),
  );
});

test('an approval names the options of the vehicle, which must be of its type', async () => {
  const { server, operator } = await withVan();
  const { id: userId } = await server.driver({ status: 'pending' });
  const { appliedAt } = await operator.api.getDriver({ userId });
  await expect(operator.api.approveDriver({ userId, appliedAt, optionIds: ['bike'] })).rejects.toMatchObject(
    refused('invalid_input'),
  );
  expect(await operator.api.approveDriver({ userId, appliedAt, optionIds: ['van'] })).toMatchObject({
    status: 'approved',
    takenOptionIds: ['van'],
  });
});

test('what is near counts each vehicle once, and only for options that are on', async () => {
  const { operator, rider } = await withVan();
  const near = await rider.api.listNearby(station);
  expect(near.vehicles).toHaveLength(2);
  expect(near.pickupEtas).toEqual([
    { vehicleType: 'bike', etaS: null },
    { vehicleType: 'car', etaS: expect.any(Number) },
  ]);
  for (const option of Object.values(standardOptions))
    await operator.api.saveRideOption({ ...option, enabled: false });
  expect(await rider.api.listNearby(station)).toMatchObject({
    vehicles: [{}],
    pickupEtas: [{ vehicleType: 'car' }],
  });
  await expect(operator.api.saveRideOption({ ...van, enabled: false })).rejects.toMatchObject(
    refused('last_option'),
  );
});

test('an option keeps its vehicle type, and there is a limit to their number', async () => {
  const { operator } = await withVan();
  for (const change of [{ vehicleType: 'bike', drawing: 'scooter' }, { drawing: 'scooter' }, { names: {} }])
    await expect(operator.api.saveRideOption({ ...van, ...change })).rejects.toMatchObject(
      refused('invalid_input'),
    );
  for (let count = 3; count < limits.rideOptions; count++)
    await operator.api.saveRideOption({ ...van, optionId: `van-${count}` });
  await expect(operator.api.saveRideOption({ ...van, optionId: 'more' })).rejects.toMatchObject(
    refused('too_many_options'),
  );
});
