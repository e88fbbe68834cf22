import { metresBetween, shifted } from '@ride/contract';
import { expect, test } from 'vitest';
import {
  acceptNext,
  book,
  driverAt,
  fixAt,
  hospital,
  market,
  northOfStation,
  refused,
  rideIn,
  startRideServer,
  station,
  tapOn,
  wait,
} from '@ride/test-kit/ride-steps';

test('AC3 an idle car driver 2 km away gets a request that lasts 20 s', async () => {
  const server = await startRideServer();
  const biker = await driverAt(server, station, 'bike');
  const driver = await driverAt(server, northOfStation(2000));
  const ride = await book(server, await server.rider());
  const offer = await driver.next('offer');
  expect(offer).toMatchObject({
    rideId: ride.id,
    vehicleType: 'car',
    pickup: station,
    fare: ride.estimate.total,
  });
  expect(offer.expiresAt - offer.serverTime).toBe(20_000);
  expect(offer.toPickup.distanceM).toBeGreaterThan(1800);
  expect(biker.received('offer')).toEqual([]);
});

test('AC4 an offer ignored for 20 s expires and goes to the next driver', async () => {
  const server = await startRideServer();
  await server.advance(300);
  const [near, far] = [await driverAt(server, station), await driverAt(server, northOfStation(2000))];
  const ride = await book(server, await server.rider());
  const { id: offerId } = await near.next('offer');
  await server.advance(19_999);
  expect(far.received('offer')).toEqual([]);
  await server.advance(1);

  expect(near.received('offer.withdrawn')).toEqual([{ offerId, reason: 'expired' }]);
  await expect(near.api.acceptOffer({ offerId })).rejects.toMatchObject(refused('offer_gone'));
  expect(await acceptNext(far)).toMatchObject({ id: ride.id, status: 'matched' });
  const { offers } = await (await server.operator()).api.getRideRecord({ rideId: ride.id });
  expect(offers.map((offer) => offer.response)).toEqual(['expired', 'accepted']);
});

test('AC5 with no driver online the ride becomes no_driver after 120 s, and can be tried again', async () => {
  const server = await startRideServer();
  const rider = await (await server.rider()).connect();
  const ride = await book(server, rider);
  await server.advance(119_999);
  expect(rider.received('ride.status').map(({ status }) => status)).toEqual(['requested']);
  await server.advance(1);
  expect(rider.received('ride.status').at(-1)).toMatchObject({ id: ride.id, status: 'no_driver' });
  expect((await book(server, rider)).id).not.toBe(ride.id);
});

test('the shortest drive wins over the shortest straight line', async () => {
  const server = await startRideServer();
  const driveS = (point: typeof station) => server.ctx.city.route('car', point, station).durationS;
  const [acrossTheTracks, downTheRoad] = [northOfStation(220), shifted(station, -130, 300)].map((point) => ({
    ...station,
    ...point,
  }));
  expect(metresBetween(acrossTheTracks, station)).toBeLessThan(metresBetween(downTheRoad, station));
  expect(driveS(acrossTheTracks)).toBeGreaterThan(driveS(downTheRoad));
  const [nearer, quicker] = [await driverAt(server, acrossTheTracks), await driverAt(server, downTheRoad)];
  await book(server, await server.rider());
  expect([nearer.received('offer').length, quicker.received('offer').length]).toEqual([0, 1]);
});

test('the search widens to 8 km once nobody untried is within 5, and no further', async () => {
  const server = await startRideServer();
  const pickup = { address: 'Burg Stargard', lat: 53.499749, lng: 13.303131 };
  const spots = [{ lat: 53.5405, lng: 13.2965 }, station, northOfStation(1500)];
  expect(spots.map((spot) => Math.ceil(metresBetween(spot, pickup) / 1000))).toEqual([5, 8, 9]);
  const drivers = await Promise.all(spots.map((spot) => driverAt(server, spot)));
  await book(server, await server.rider(), { pickup });
  for (const driver of drivers.slice(0, 2))
    await driver.api.declineOffer({ offerId: (await driver.next('offer')).id });
  await server.advance(5000);
  expect(drivers.map((driver) => driver.received('offer').length)).toEqual([1, 1, 0]);
});

test('a ride gets five offers at most, and still searches for the full 120 s', async () => {
  const server = await startRideServer();
  const drivers = await Promise.all([1, 2, 3, 4, 5, 6].map((i) => driverAt(server, northOfStation(i * 300))));
  const rider = await server.rider();
  const { id: rideId } = await book(server, rider);
  const offered = () => drivers.filter((driver) => driver.received('offer').length > 0);
  for (let round = 0; round < 6; round++) {
    for (const driver of offered())
      await driver.api.declineOffer({ offerId: driver.received('offer')[0].id });
    await server.settle();
  }
  await wait(server, 119_000, ...drivers);
  expect(drivers.flatMap((driver) => driver.received('offer'))).toHaveLength(5);
  expect((await rider.api.getRide({ rideId })).status).toBe('requested');
  await server.advance(1000);
  expect((await rider.api.getRide({ rideId })).status).toBe('no_driver');
});

test('a driver who comes online gets a waiting request at once, but none after 100 s', async () => {
  const server = await startRideServer();
  await book(server, await server.rider());
  await server.advance(100_000);
  const inTime = await driverAt(server, station);
  await server.advance(1);
  await inTime.api.declineOffer({ offerId: (await inTime.next('offer')).id });
  expect((await driverAt(server, station)).received('offer')).toEqual([]);
});

test('an accept after a cancel or after no_driver is refused, and the hold is released', async () => {
  for (const end of ['cancelled', 'no_driver']) {
    const { server, rider, driver, ride, receipt } = await rideIn('requested', { card: true });
    const { id: offerId } = await driver.next('offer');
    if (end === 'cancelled') await rider.api.cancelRide(tapOn(ride));
    else await wait(server, 120_000, driver);
    await expect(driver.api.acceptOffer({ offerId })).rejects.toMatchObject(refused('offer_gone'));
    expect(await driver.next('offer.withdrawn')).toMatchObject({ offerId });
    expect(await driver.api.getSnapshot()).toMatchObject({ ride: null, offer: null });
    expect(await receipt()).toMatchObject({
      ride: { status: end },
      payment: { state: 'settled', charged: 0, released: ride.estimate.total },
    });
  }
});

test('one driver gets one offer and one ride, whatever is sent in parallel or toggled', async () => {
  const server = await startRideServer();
  const driver = await driverAt(server, station);
  const riders = [await server.rider(), await server.rider()];
  await Promise.all(riders.map((rider) => book(server, rider)));
  await server.settle();
  const [offer] = driver.received('offer');
  const accepted = await Promise.all([1, 2, 3].map(() => driver.api.acceptOffer({ offerId: offer.id })));
  expect(new Set(accepted.map(({ id, version }) => `${id} ${version}`)).size).toBe(1);

  await driver.api.goOffline();
  await driver.api.goOnline({ fix: fixAt(station) });
  await server.advance(3000);
  expect(driver.received('offer')).toHaveLength(1);
  const statuses = await Promise.all(riders.map(async ({ api }) => (await api.getSnapshot()).ride?.status));
  expect(statuses.sort()).toEqual(['matched', 'requested']);

  await driver.api.cancelRide({ ...tapOn(accepted[0]), reason: 'other' });
  await server.settle();
  expect(driver.received('offer').map(({ rideId }) => rideId === offer.rideId)).toEqual([true, false]);
});

test('a cancel that races an accept ends the ride free, and the driver is told', async () => {
  const server = await startRideServer();
  const [driver, rider] = [await driverAt(server, station), await server.rider()];
  for (const order of ['accept first', 'cancel first', 'together', 'together', 'together']) {
    const ride = await book(server, rider);
    const { id: offerId } = await driver.next('offer');
    const accept = () =>
      driver.api.acceptOffer({ offerId }).catch((error) => void expect(error.code).toBe('offer_gone'));
    if (order === 'accept first') await accept();
    const cancelling = rider.api.cancelRide(tapOn(ride));
    if (order === 'cancel first') await cancelling;
    await accept();
    expect(await cancelling).toMatchObject({ status: 'cancelled', cancelCharge: 0 });
    await server.settle();
    const told = driver.received('ride.status').findLast(({ id }) => id === ride.id)?.status;
    expect(told ?? driver.received('offer.withdrawn').at(-1)?.reason).toBe('cancelled');
    expect((await driver.api.getSnapshot()).ride).toBeNull();
  }
});

test('an offer that an operator cancels is not blamed on the rider', async () => {
  const server = await startRideServer();
  const [driver, rider] = [await driverAt(server, station), await server.rider()];
  const { id: rideId } = await book(server, rider);
  await driver.next('offer');
  await (await server.operator()).api.endRide({ rideId, outcome: 'cancel', reason: 'A prank' });
  expect(await driver.next('offer.withdrawn')).toMatchObject({ reason: 'cancelled', byRider: false });
});

test('a driver who is riding gets no offers, and one who is driving can’t book', async () => {
  const { server, driver } = await rideIn('matched');
  await expect(book(server, driver)).rejects.toMatchObject(refused('ride_active'));
  const riding = await driverAt(server, station);
  await book(server, await server.rider());
  await riding.next('offer');
  await book(server, riding);
  await book(server, await server.rider());
  await server.advance(2000);
  expect(riding.received('offer.withdrawn')).toHaveLength(1);
  expect(riding.received('offer')).toHaveLength(1);
});

test('going offline, or being suspended, passes the offer on at once', async () => {
  const server = await startRideServer();
  const drivers = [];
  for (const spot of [station, market, hospital]) drivers.push(await driverAt(server, spot));
  await book(server, await server.rider());
  const { id: offerId } = await drivers[0].next('offer');
  await (await server.operator()).api.suspendDriver({ userId: drivers[0].id, reason: 'Complaints' });
  await expect(drivers[0].api.acceptOffer({ offerId })).rejects.toMatchObject(refused('offer_gone'));
  await drivers[1].next('offer');
  await drivers[1].api.goOffline();
  expect((await acceptNext(drivers[2])).status).toBe('matched');
});

test('blocking a driver on the way sends the ride back to searching; blocking its rider ends it', async () => {
  const { server, rider, driver, ride, current } = await rideIn('matched');
  const { api } = await server.operator();
  await api.setUserBlocked({ userId: driver.id, blocked: true });
  await server.settle();
  expect(await current()).toMatchObject({ status: 'requested', searchedAgain: true });
  await api.setUserBlocked({ userId: rider.id, blocked: true });
  await server.settle();
  const record = await api.getRideRecord({ rideId: ride.id });
  expect(record.ride).toMatchObject({ status: 'cancelled', cancelledBy: 'operator', cancelCharge: 0 });
});

test('the database refuses a second ride or offer for a driver', async () => {
  const { server, driver } = await rideIn('matched');
  const { id } = await book(server, await server.rider());
  for (const patch of [{ offeredDriverId: driver.id }, { driverId: driver.id }]) {
    await expect(
      server.ctx.db.updateTable('rides').set(patch).where('id', '=', id).execute(),
    ).rejects.toThrow(/unique/i);
  }
});
