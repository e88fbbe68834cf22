import { fareCap, timing } from '@ride/contract';
import { describe, expect, test } from 'vitest';
import { fixAt, refused, station, tapOn } from '@ride/test-kit/ride-steps';
import { bookIn, worlds } from './contract-worlds';

describe.each(worlds)('%s', (_, makeWorld) => {
  const booked = (options?) => bookIn(makeWorld, options);

  test('quotes both vehicles and books once at the quoted price', async () => {
    const { rider, quote, booking, ride } = await booked();
    expect(quote.options.map(({ vehicleType, seats }) => [vehicleType, seats])).toEqual([
      ['bike', 1],
      ['car', 4],
    ]);
    expect(ride).toMatchObject({
      status: 'requested',
      estimate: quote.options[1].fare,
      maxFare: fareCap(ride.estimate.total),
    });
    expect((await rider.bookRide(booking)).id).toBe(ride.id);
    await expect(rider.bookRide({ ...booking, key: 'booking-key-2' })).rejects.toMatchObject(
      refused('ride_active'),
    );
  });

  test('carries a ride to its receipt and rating, and keeps the PIN from the driver', async () => {
    const { rider, driver, ride, current, accept } = await booked();
    expect(await accept()).toMatchObject({ status: 'matched', viewer: 'driver', pin: null });
    await expect(rider.markArrived(tapOn(ride))).rejects.toMatchObject(refused('forbidden'));
    await expect(rider.rateRide({ rideId: ride.id, stars: 5 })).rejects.toMatchObject(
      refused('wrong_ride_state'),
    );
    await driver.markArrived(tapOn(ride));
    await driver.startTrip({ ...tapOn(ride), pin: (await current()).pin });
    await expect(driver.completeTrip(tapOn(ride))).rejects.toMatchObject(refused('far_from_dropoff'));
    const { finalFare } = await driver.completeTrip({ ...tapOn(ride), confirmed: true });
    await rider.rateRide({ rideId: ride.id, stars: 4 });
    expect(await rider.getReceipt({ rideId: ride.id })).toMatchObject({
      final: { total: finalFare },
      payment: { paidInCash: finalFare },
      rating: { stars: 4 },
    });
  });

  test('locks Start at the third wrong PIN', async () => {
    const { driver, ride, current, accept } = await booked();
    await accept();
    await driver.markArrived(tapOn(ride));
    const { pin } = await current();
    const wrong = pin === '0000' ? '1111' : '0000';
    for (const [tried, code] of [
      [wrong, 'wrong_pin'],
      [wrong, 'wrong_pin'],
      [wrong, 'pin_locked'],
      [pin, 'pin_locked'],
    ]) {
      await expect(driver.startTrip({ ...tapOn(ride), pin: tried })).rejects.toMatchObject(refused(code));
    }
  });

  test('dates a late tap to when it was made, but never before the step ahead of it', async () => {
    const { world, driver, ride, current, accept } = await booked();
    const { acceptedAt } = await accept();
    await world.advance(30_000);
    const late = () => ({ ...tapOn(ride), tapAgeMs: 600_000, confirmed: true });
    expect((await driver.markArrived(late())).arrivedAt).toBe(acceptedAt);
    expect((await driver.startTrip({ ...late(), pin: (await current()).pin })).startedAt).toBe(acceptedAt);
    await world.advance(150_000);
    expect((await driver.completeTrip({ ...late(), tapAgeMs: 130_000 })).completedAt).toBe(
      acceptedAt + 50_000,
    );
  });

  test('takes a driver who switches to rider mode offline, and withdraws their offer', async () => {
    const { world, driver } = await booked();
    await driver.setMode({ mode: 'driver' });
    expect(await driver.getSnapshot()).toMatchObject({
      driverProfile: { online: true },
      offer: { surgeBp: 10_000 },
    });
    await driver.setMode({ mode: 'rider' });
    await world.advance(0);
    expect(await driver.getSnapshot()).toMatchObject({ driverProfile: { online: false }, offer: null });
  });

  test('withdraws an offer after 20 s', async () => {
    const { world, driver } = await booked();
    const { offer } = await driver.getSnapshot();
    await world.advance(timing.offerMs + 1000);
    await expect(driver.acceptOffer({ offerId: offer.id })).rejects.toMatchObject(refused('offer_gone'));
  });

  test('gives up after 120 s', async () => {
    const { world, rider, booking, current } = await booked({ withDriver: false });
    await world.advance(timing.searchMs + 1000);
    expect((await current()).status).toBe('no_driver');
    expect((await rider.bookRide(booking)).status).toBe('no_driver');
  });

  test('charges a late cancel, as a balance due on a cash ride', async () => {
    const { world, rider, ride, accept } = await booked();
    await accept();
    await world.advance(180_000);
    expect(await rider.cancelRide(tapOn(ride))).toMatchObject({
      status: 'cancelled',
      cancelledBy: 'rider',
      cancelCharge: 300,
    });
    expect((await rider.getWallet()).balanceDue).toBe(300);
  });

  test('searches again after a driver cancels with a reason', async () => {
    const { driver, ride, current, accept } = await booked();
    await accept();
    await expect(driver.cancelRide(tapOn(ride))).rejects.toMatchObject({ fields: [{ field: 'reason' }] });
    expect((await driver.cancelRide({ ...tapOn(ride), reason: 'vehicle_problem' })).status).toBe('cancelled');
    expect(await current()).toMatchObject({ status: 'requested', searchedAgain: true, driver: null });
  });

  test('refuses strangers, pending drivers and bad input', async () => {
    const { world, rider, ride } = await booked();
    await expect((await world.rider()).getRide({ rideId: ride.id })).rejects.toMatchObject(
      refused('not_found'),
    );
    await expect((await world.driver('pending')).goOnline({ fix: fixAt(station) })).rejects.toThrow(
      'Awaiting verification',
    );
    await expect(rider.saveProfile({ name: 'Mara', phone: '12345' })).rejects.toMatchObject({
      status: 400,
      fields: [{ field: 'phone', problem: 'phone_invalid' }],
    });
  });

  test('adds, renames and deletes a saved place', async () => {
    const rider = await (await makeWorld()).rider();
    const { id } = await rider.addPlace({ ...station, label: ' Gym ' });
    await rider.renamePlace({ placeId: id, label: 'Pool' });
    expect((await rider.listPlaces()).saved).toEqual([{ ...station, id, label: 'Pool' }]);
    await rider.deletePlace({ placeId: id });
    expect((await rider.listPlaces()).saved).toEqual([]);
  });
});
