import { metresBetween } from '@ride/contract';
import { expect, test } from 'vitest';
import {
  acceptNext,
  drive,
  driverAt,
  flagsOf,
  northOfStation,
  positionsAlong,
  refused,
  rideIn,
  station,
  tapOn,
  wait,
} from '@ride/test-kit/ride-steps';

test('AC9 a rider who cancels 3 min after the match pays the cancel fee', async () => {
  const { server, rider, driver, ride, receipt } = await rideIn('driver_arrived', { card: true });
  await wait(server, 180_000, driver);
  await rider.api.cancelRide(tapOn(ride));
  expect(await receipt()).toMatchObject({
    ride: { status: 'cancelled', cancelledBy: 'rider', cancelCharge: 300 },
    payment: { state: 'settled', charged: 300 },
  });
  expect(driver.received('ride.status').at(-1)).toMatchObject({ status: 'cancelled', payout: 255 });
  expect(await flagsOf(server, ride)).toEqual([]);
});

test('a cancel exactly 2 min after the match is free', async () => {
  const { server, rider, ride } = await rideIn('matched');
  await server.time.jump(120_000);
  expect((await rider.api.cancelRide(tapOn(ride))).cancelCharge).toBe(0);
  await expect(rider.api.cancelRide(tapOn(ride))).rejects.toMatchObject(refused('ride_ended'));
});

test('when the driver never moves and the rider cancels at 10 min, the fee is in the refund queue', async () => {
  const { server, rider, driver, ride } = await rideIn('matched', { driverFrom: northOfStation(1000) });
  await wait(server, 600_000, driver);
  expect((await rider.api.cancelRide(tapOn(ride))).cancelCharge).toBe(ride.rates.cancelFee);
  const { items } = await (await server.operator()).api.listRides({ queue: 'refunds' });
  expect(items).toMatchObject([{ id: ride.id, flags: ['driver_late', 'driver_no_progress'] }]);
});

test('a cancel tapped offline in time, or over the wrong driver, is charged and queued for a refund', async () => {
  const { server, rider, driver, ride } = await rideIn('matched');
  await wait(server, 150_000, driver);
  const cancelled = await rider.api.cancelRide({
    ...tapOn(ride),
    tapAgeMs: 40_000,
    reason: 'driver_mismatch',
  });
  expect(cancelled.cancelCharge).toBe(300);
  expect(await flagsOf(server, ride)).toEqual(['cancelled_offline_in_time', 'driver_mismatch']);
  const { items } = await (await server.operator()).api.listReports({ status: 'open' });
  expect(items).toMatchObject([{ rideId: ride.id, category: 'driver_mismatch' }]);
});

test('a driver’s cancel starts a fresh search at the same price, and a second one ends the ride free', async () => {
  const { server, rider, driver, ride, current, receipt } = await rideIn('driver_arrived', { card: true });
  await wait(server, 300_000, driver);
  await expect(driver.api.cancelRide(tapOn(ride))).rejects.toMatchObject({ fields: [{ field: 'reason' }] });
  const tap = { ...tapOn(ride), reason: 'rider_no_show' } as const;
  const left = { status: 'cancelled', cancelledBy: 'driver', driver: null, payout: 0 };
  expect(await driver.api.cancelRide(tap)).toMatchObject(left);
  expect(await rider.next('ride.status', (seen) => seen.searchedAgain)).toMatchObject({
    status: 'requested',
    driver: null,
    estimate: ride.estimate,
    searchEndsAt: server.now() + 120_000,
  });
  expect(await flagsOf(server, ride)).toEqual(['rider_no_show']);

  const second = await driverAt(server, northOfStation(500));
  await acceptNext(second);
  expect(await current()).toMatchObject({
    acceptedAt: server.now(),
    pin: expect.not.stringMatching(ride.pin!),
  });
  expect(await driver.api.cancelRide(tap)).toMatchObject(left);
  await expect(driver.api.markArrived(tapOn(ride))).rejects.toMatchObject(refused('ride_ended'));
  expect((await driver.api.listTrips({})).items).toMatchObject([{ id: ride.id, status: 'cancelled' }]);
  expect(driver.received('offer')).toHaveLength(1);

  await wait(server, 180_000, second);
  await second.api.cancelRide({ ...tapOn(ride), reason: 'vehicle_problem' });
  expect(await receipt()).toMatchObject({
    ride: { status: 'cancelled', cancelledBy: 'driver', cancelCharge: 0 },
    payment: { charged: 0, released: ride.estimate.total },
  });
});

test('a driver’s cancel mid-trip moves the pickup and lowers the estimate; the stretch can be billed later', async () => {
  const { server, rider, driver, ride, current } = await rideIn('in_progress');
  const driven = positionsAlong(ride.planned.polyline, 60).slice(0, 25);
  await drive(server, driver, driven);
  await driver.api.cancelRide({ ...tapOn(ride), reason: 'vehicle_problem' });
  const { pickup, estimate, maxFare } = await current();
  expect(metresBetween(pickup, driven[24])).toBeLessThan(1);
  expect(pickup.address).not.toBe(station.address);
  expect(estimate.total).toBeLessThan(ride.estimate.total);
  expect(maxFare).toBeLessThan(ride.maxFare!);
  expect(await flagsOf(server, ride)).toEqual(['cancelled_after_start']);

  await rider.api.cancelRide(tapOn(ride));
  await (await server.operator()).api.billDistance({ rideId: ride.id });
  expect((await current()).cancelCharge).toBe(450);
  expect((await driver.api.getRide({ rideId: ride.id })).payout).toBe(383);
});

test('a rider’s cancel after Start records the distance, which an operator can bill once', async () => {
  const { server, rider, driver, ride, receipt } = await rideIn('in_progress');
  await drive(server, driver, positionsAlong(ride.planned.polyline).slice(0, 100));
  await rider.api.cancelRide(tapOn(ride));
  const { actual, ride: cancelled } = await receipt();
  expect(cancelled.cancelCharge).toBe(300);
  expect(Math.abs(actual!.distanceM - 3000)).toBeLessThan(90);

  const { api } = await server.operator();
  const { billable, flags } = await api.getRideRecord({ rideId: ride.id });
  expect(flags).toEqual(['cancelled_after_start']);
  expect((await api.billDistance({ rideId: ride.id })).ride.cancelCharge).toBe(300 + billable!);
  await expect(api.billDistance({ rideId: ride.id })).rejects.toMatchObject(refused('nothing_due'));
});
