import { type City, openBundledCity } from '@ride/city';
import { expect, test } from 'vitest';
import {
  book,
  bookingFor,
  driverAt,
  hospital,
  northOfStation,
  payByCard,
  refused,
  rideIn,
  startRideServer,
  station,
  tapOn,
} from '@ride/test-kit/ride-steps';

const table = {
  base: 50,
  perKm: 20,
  perMin: 5,
  minimum: 100,
  cancelFee: 40,
  surgeCap: 2,
  commissionBp: 1500,
};
const trip = { pickup: station, dropoff: hospital };

async function cityWhereTripsTake(distanceM: number, durationS: number): Promise<City> {
  const city = await openBundledCity();
  return {
    ...city,
    route: (...args) => {
      const route = city.route(...args);
      return { ...route, polyline: () => route.polyline(), distanceM, durationS };
    },
  };
}

test('AC2 a bike table of 50, 20, 5 and 100 prices 1 km and 2 min at 100', async () => {
  const server = await startRideServer({ city: await cityWhereTripsTake(1000, 120) });
  await (await server.operator()).api.saveFareTable({ vehicleType: 'bike', ...table });
  const { options } = await (await server.rider()).api.createQuote(trip);
  expect(options[0]).toMatchObject({
    vehicleType: 'bike',
    seats: 1,
    fare: { base: 50, distance: 20, time: 10, minimumTopUp: 20, total: 100 },
    maxFare: 120,
  });
  expect(options[1]).toMatchObject({ vehicleType: 'car', seats: 4, fare: { total: 450 } });
});

test('fare tables start unconfirmed, and a saved one outlasts a restart', async () => {
  const server = await startRideServer();
  const { api } = await server.operator();
  await api.saveFareTable({ vehicleType: 'car', ...table });
  await server.restart();
  expect((await api.listFareTables()).tables).toMatchObject([
    { vehicleType: 'bike', base: 100, confirmed: false },
    { vehicleType: 'car', ...table, currency: 'EUR', confirmed: true },
  ]);
});

test('the pickup ETA comes from idle drivers of that vehicle, and nearby markers name nobody', async () => {
  const server = await startRideServer();
  await driverAt(server, northOfStation(1000));
  const { api } = await server.rider();
  const [bike, car] = (await api.createQuote(trip)).options;
  expect(bike).toMatchObject({ pickupEtaS: null, idleDrivers: 0 });
  expect(car).toMatchObject({
    pickupEtaS: server.ctx.city.route('car', { lat: 53.57, lng: 13.261 }, station).durationS,
    idleDrivers: 1,
  });
  expect((await api.listNearby({ lat: station.lat, lng: station.lng })).vehicles).toEqual([
    { vehicleType: 'car', lat: 53.57, lng: 13.261, heading: 0 },
  ]);
});

test('surge counts other riders’ requests for that vehicle within 3 km', async () => {
  const server = await startRideServer();
  const riders = [await server.rider(), await server.rider(), await server.rider()];
  await book(server, riders[0]);
  await book(server, riders[1]);
  await book(server, riders[2], { pickup: { address: 'Burg Stargard', lat: 53.499749, lng: 13.303131 } });
  const quoteFor = async (rider: (typeof riders)[0]) => (await rider.api.createQuote(trip)).options;
  expect(await quoteFor(await server.rider())).toMatchObject([
    { surgeBp: 10_000, openRequests: 0 },
    { surgeBp: 15_000, openRequests: 2 },
  ]);
  expect((await quoteFor(riders[0]))[1]).toMatchObject({ surgeBp: 13_000, openRequests: 1 });
  await driverAt(server, northOfStation(300));
  await driverAt(server, northOfStation(600));
  expect((await quoteFor(await server.rider()))[1]).toMatchObject({ surgeBp: 10_000, idleDrivers: 2 });
});

test('a quote holds its price for 2 minutes, for its own rider and unaltered', async () => {
  const server = await startRideServer();
  const [rider, other] = [await server.rider(), await server.rider()];
  const [booking, lateBooking] = [await bookingFor(rider), await bookingFor(other)];
  const quoted = (await rider.api.createQuote(trip)).options[1].fare;
  await (await server.operator()).api.saveFareTable({ vehicleType: 'car', ...table, base: 9000 });

  const [body, signature] = booking.quoteId.split('.');
  const cheaper = Buffer.from(body, 'base64url').toString().replaceAll('"base":200', '"base":1');
  for (const quoteId of [
    `${Buffer.from(cheaper).toString('base64url')}.${signature}`,
    body,
    lateBooking.quoteId,
  ]) {
    await expect(rider.api.bookRide({ ...booking, quoteId })).rejects.toMatchObject(refused('quote_expired'));
  }
  await server.time.jump(120_000);
  expect((await rider.api.bookRide(booking)).estimate).toEqual(quoted);
  await server.advance(1);
  await expect(other.api.bookRide(lateBooking)).rejects.toMatchObject(refused('quote_expired'));
});

test('a trip that can’t be made, or a rider with no profile, is refused with the cause', async () => {
  const server = await startRideServer();
  const rider = await server.rider({ profile: false });
  const quote = (dropoff: typeof station) => rider.api.createQuote({ pickup: station, dropoff });
  await expect(quote({ address: 'Berlin', lat: 52.52, lng: 13.4 })).rejects.toMatchObject(
    refused('outside_city'),
  );
  await expect(quote(station)).rejects.toMatchObject(refused('trip_too_short'));
  await expect(book(server, rider)).rejects.toMatchObject(refused('profile_incomplete'));
});

test('a booking that is sent again, at once or after a restart, makes one ride and one hold', async () => {
  const server = await startRideServer();
  const rider = await server.rider();
  const booking = await bookingFor(rider, { payment: await payByCard(rider) });
  const rides = await Promise.all([1, 2, 3].map(() => rider.api.bookRide(booking)));
  await server.restart();
  rides.push(await rider.api.bookRide(booking));
  await expect(rider.api.bookRide({ ...booking, key: 'another-key' })).rejects.toMatchObject(
    refused('ride_active'),
  );
  await server.time.jump(300_000);
  rides.push(await rider.api.bookRide(booking));

  expect(new Set(rides.map((ride) => ride.id)).size).toBe(1);
  expect((await rider.api.listTrips({})).items).toHaveLength(1);
  expect(await server.ctx.db.selectFrom('holds').select('id').execute()).toHaveLength(1);
});

test('two different bookings sent at once by one rider make one ride', async () => {
  const server = await startRideServer();
  const rider = await server.rider();
  const bookings = [await bookingFor(rider), await bookingFor(rider)];
  const results = await Promise.allSettled(bookings.map((booking) => rider.api.bookRide(booking)));
  expect(results.filter((result) => result.status === 'rejected')).toMatchObject([
    { reason: refused('ride_active') },
  ]);
});

test('a fare of 999 at 20% pays out 800, whatever the rate becomes later', async () => {
  const { server, rider, driver, ride } = await rideIn('requested');
  await rider.api.cancelRide(tapOn(ride));
  await driver.next('offer');
  const { api } = await server.operator();
  const flat = { ...table, vehicleType: 'car', base: 999, perKm: 0, perMin: 0 } as const;
  await api.saveFareTable({ ...flat, commissionBp: 2000 });
  const booked = await book(server, rider);
  const offer = await driver.next('offer');
  expect(offer).toMatchObject({ fare: 999, payout: 800 });

  await api.saveFareTable({ ...flat, base: 5000, commissionBp: 5000 });
  await driver.api.acceptOffer({ offerId: offer.id });
  await driver.api.markArrived(tapOn(booked));
  await driver.api.startTrip({
    ...tapOn(booked),
    pin: (await rider.api.getRide({ rideId: booked.id })).pin!,
  });
  await driver.api.completeTrip({ ...tapOn(booked), confirmed: true });
  await api.saveFareTable({ ...flat, commissionBp: 0 });
  expect(await driver.api.getReceipt({ rideId: booked.id })).toMatchObject({
    commission: 199,
    ride: { finalFare: 999, payout: 800 },
  });
});
