import { fareCap, metresBetween, priceTrip, tariffOf, timing } from '@ride/contract';
import { fixAt, hospital, positionsAlong, refused, station, tapOn } from '@ride/test-kit/ride-steps';
import { describe, expect, test } from 'vitest';
import { bookIn, worlds } from './contract-worlds';

const payloads = (events, name) =>
  events.filter((event) => event.name === name).map(({ payload }) => payload);
const statuses = (events) => payloads(events, 'ride.status').map(({ status }) => status);

describe.each(worlds)('%s', (_, makeWorld) => {
  /** A trip that has been driven for 1,200 m of its route, in a minute. */
  async function underWay() {
    const scene = await bookIn(makeWorld, { listening: true });
    const { world, driver, ride, current, accept } = scene;
    await accept();
    await driver.markArrived(tapOn(ride));
    await driver.startTrip({ ...tapOn(ride), pin: (await current()).pin });
    const positions = positionsAlong(ride.planned.polyline, 60).slice(0, 20);
    for (const position of positions) {
      await world.advance(timing.tripPingMs);
      await driver.sendPing({ fixes: [fixAt(position)] });
    }
    await world.advance(0);
    return { ...scene, here: positions.at(-1) };
  }

  test('carries messages both ways, once each, and tells both sides when they are seen', async () => {
    const { world, rider, driver, ride, current } = await underWay();
    const typed = { ...tapOn(ride), text: 'Ring 0171 2345678' };
    await rider.sendMessage(typed);
    await rider.sendMessage(typed);
    const { position } = await driver.sendMessage({ ...tapOn(ride), phrase: 'ok' });
    await rider.markMessagesSeen({ rideId: ride.id, upTo: position });
    await world.advance(0);
    expect(await driver.listMessages({ rideId: ride.id })).toMatchObject({
      revision: 3,
      acceptedAt: (await current()).acceptedAt,
      messages: [
        { position: 1, from: 'rider', text: 'Ring •••', seenAt: null },
        { position: 2, from: 'driver', phrase: 'ok', seenAt: expect.any(Number) },
      ],
    });
    expect((await current()).messageRevision).toBe(3);
    await driver.cancelRide({ ...tapOn(ride), reason: 'vehicle_problem' });
    expect((await rider.listMessages({ rideId: ride.id })).messages).toEqual([]);
    await expect(rider.sendMessage({ ...tapOn(ride), text: 'Hello?' })).rejects.toMatchObject(
      refused('wrong_ride_state'),
    );
  });

  test('prices the rest of the trip from where its driver cancelled', async () => {
    const { driver, ride, current, here } = await underWay();
    await driver.cancelRide({ ...tapOn(ride), reason: 'vehicle_problem' });
    const rest = await current();
    expect(rest).toMatchObject({ status: 'requested', startedAt: null, dropoff: hospital });
    expect(metresBetween(rest.pickup, here)).toBeLessThan(50);
    expect((ride.planned.distanceM - rest.planned.distanceM) / 1200).toBeCloseTo(1, 1);
    expect(rest.estimate).toEqual(priceTrip(tariffOf(ride.rates, 'EUR', 1), rest.planned, ride.surgeBp));
    expect(rest.estimate.total).toBeLessThan(ride.estimate.total);
    expect(rest.maxFare).toBe(fareCap(rest.estimate.total, 1));
  });

  test('counts what was driven in the estimate for a new drop-off', async () => {
    const { world, rider, ride, here } = await underWay();
    const { options } = await rider.createQuote({ pickup: { ...station, ...here }, dropoff: station });
    const back = options.find(({ vehicleType }) => vehicleType === 'car');
    const quote = await rider.quoteDropoff({ rideId: ride.id, dropoff: station });
    expect((quote.distanceM - back.distanceM) / 1200).toBeCloseTo(1, 1);
    // A fresh trip also takes time to set off, which a vehicle under way does not.
    expect(quote.durationS - back.durationS).toBeLessThanOrEqual(60);
    await world.advance(9000);
    const later = await rider.quoteDropoff({ rideId: ride.id, dropoff: station });
    expect(later.durationS - quote.durationS).toBe(9);
    expect(await rider.changeDropoff({ rideId: ride.id, quoteId: quote.id })).toMatchObject({
      dropoff: station,
      planned: { distanceM: quote.distanceM },
      estimate: quote.fare,
      maxFare: null,
    });
  });

  test("refuses the other side's reasons to cancel, and ends the search with the ride", async () => {
    const { rider, ride } = await bookIn(makeWorld);
    await expect(rider.cancelRide({ ...tapOn(ride), reason: 'rider_no_show' })).rejects.toMatchObject(
      refused('invalid_input'),
    );
    expect(await rider.cancelRide(tapOn(ride))).toMatchObject({ status: 'cancelled', searchEndsAt: null });
  });

  test('sends both sides every status and leg, and the PIN and positions to the rider alone', async () => {
    const { world, driver, events, ride, here } = await underWay();
    await driver.completeTrip({ ...tapOn(ride), confirmed: true });
    await world.advance(0);
    const afterMatch = ['matched', 'driver_arrived', 'in_progress', 'completed'];
    expect(statuses(events.rider)).toEqual(['requested', ...afterMatch]);
    expect(statuses(events.driver)).toEqual(afterMatch);
    const withPin = (side) => payloads(side, 'ride.status').flatMap(({ pin, status }) => (pin ? status : []));
    expect([withPin(events.rider), withPin(events.driver)]).toEqual([['matched', 'driver_arrived'], []]);
    for (const side of [events.rider, events.driver])
      expect(payloads(side, 'ride.route').map(({ leg }) => leg)).toEqual(['pickup', 'dropoff']);
    expect(metresBetween(payloads(events.rider, 'driver.location').at(-1), here)).toBeLessThan(1);
    expect(payloads(events.driver, 'driver.location')).toEqual([]);
    expect(payloads(events.driver, 'driver.profile')).toMatchObject([{ online: true }]);
  });

  test('starts each socket with a snapshot of the ride', async () => {
    const { world, rider, ride } = await underWay();
    const events = await world.listen(rider);
    await world.advance(0);
    expect(payloads(events, 'snapshot').at(-1)).toMatchObject({
      ride: { id: ride.id, status: 'in_progress' },
      route: { leg: 'dropoff' },
      location: { rideId: ride.id },
    });
  });

  test.each([
    ['answered', ({ accept }) => accept()],
    ['answered', ({ driver }, offerId) => driver.declineOffer({ offerId })],
    ['cancelled', ({ rider, ride }) => rider.cancelRide(tapOn(ride))],
    ['expired', ({ world }) => world.advance(timing.offerMs + 1000)],
  ])('tells a driver of an offer, and that it was %s (%#)', async (reason, end) => {
    const scene = await bookIn(makeWorld, { listening: true });
    const [offer] = payloads(scene.events.driver, 'offer');
    expect(offer).toMatchObject({ rideId: scene.ride.id, fare: scene.ride.estimate.total });
    await end(scene, offer.id);
    await scene.world.advance(0);
    expect(payloads(scene.events.driver, 'offer.withdrawn')).toEqual([{ offerId: offer.id, reason }]);
  });

  test('tells a driver who cancelled that the ride has ended, and its rider that it searches', async () => {
    const { world, driver, events, ride, accept } = await bookIn(makeWorld, { listening: true });
    await accept();
    await driver.cancelRide({ ...tapOn(ride), reason: 'vehicle_problem' });
    await world.advance(timing.searchMs + 1000);
    expect(statuses(events.driver)).toEqual(['matched', 'cancelled']);
    expect(statuses(events.rider)).toEqual(['requested', 'matched', 'requested', 'no_driver']);
  });
});
