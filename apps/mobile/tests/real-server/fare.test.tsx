import { randomUUID } from 'node:crypto';

import { metresBetween } from '@ride/contract';
import { screen } from '@testing-library/react-native';

import { syncServerTime } from '@/services/server-time';

import { launchApp, meanwhile, pass, phone, quitApp, restartApp, tap } from '../support/app';
import { enterPin, euros, matchedRide, stepMs, uncutFare, wrongFor } from './scenes';

let fare: number;
beforeEach(async () => void (fare ??= await uncutFare()));

/** A few seconds of tapping may add a cent or two. */
async function expectUncutFare(trip, flags: string[] = []) {
  await pass(12_000);
  const { ride } = await trip.receipt();
  expect(ride.status).toBe('completed');
  expect(Math.abs(ride.finalFare - fare)).toBeLessThanOrEqual(2);
  expect(await trip.flags()).toEqual(flags);
  expect(trip.findMoneyFaults()).toEqual([]);
}

async function atTheDropoff(method?: 'card' | 'cash', standingMs = 0) {
  const trip = await matchedRide('driver', method);
  await tap('Arrived');
  await enterPin(trip.ride.pin);
  await trip.stand(standingMs);
  await trip.driveUntil();
  return trip;
}

test.each(['cut', 'hanging'] as const)(
  'a Complete that expires on a %s link, and is tapped again 2 km on, bills up to the first tap',
  async (fault) => {
    const trip = await atTheDropoff();
    await trip.setLink(fault);
    await tap('Complete trip');
    await trip.driveBackFor(132_000);
    await restartApp();
    await trip.setLink('up');
    expect(
      screen.getByText(/“Complete” did not reach us. Tap it again, and it still counts from/),
    ).toBeVisible();
    await tap('Complete trip');
    await expectUncutFare(trip);
    const { ride, payment } = await trip.receipt();
    expect(payment!.charged).toBe(ride.finalFare);
  },
);

test('a Start that expires keeps its time, its PIN, and the Complete behind it', async () => {
  const trip = await matchedRide('driver');
  await tap('Arrived');
  await trip.setLink('cut');
  await enterPin(trip.ride.pin);
  await trip.driveFor(132_000);
  expect(screen.getByText(/“Start” did not reach us/)).toBeVisible();
  expect(screen.getByText(/Salvador-Allende/)).toBeVisible();
  await trip.driveUntil(600);
  await tap('Start trip');
  await trip.driveUntil();
  await tap('Complete trip');
  await trip.driveBackFor(90_000);
  await trip.setLink('up');
  expect(screen.getByText(/^Pending: Complete\./)).toBeVisible();

  await tap('Start trip');
  await expectUncutFare(trip, ['silent_driver']);
});

test('a PIN that is mistyped offline shows as unchecked, and its correction 90 s later counts from the first tap', async () => {
  const trip = await matchedRide('driver');
  const wrong = wrongFor(trip.ride.pin);
  await tap('Arrived');
  await trip.setLink('cut');
  await enterPin(wrong);
  expect(screen.getByText(`The PIN ${wrong} has not been checked yet.`, { exact: false })).toBeVisible();
  await trip.driveFor(90_000);
  await trip.setLink('up');
  await trip.driveFor(3000);
  expect(screen.getByText('Wrong PIN. 2 tries left.')).toBeVisible();
  expect(screen.getByText(/did not go through/)).toBeOnTheScreen();
  await enterPin(trip.ride.pin);
  expect(screen.queryByText(/did not go through/)).toBeNull();
  await trip.driveUntil();
  await tap('Complete trip');
  await expectUncutFare(trip);
});

test('an offline Arrived is judged by where the driver was then', async () => {
  const trip = await matchedRide('driver');
  await trip.stand(3000);
  await trip.setLink('cut');
  await tap('Arrived');
  await enterPin(trip.ride.pin);
  await trip.driveFor(132_000);
  await trip.setLink('up');
  await tap('Arrived');
  await tap('Start trip');
  await trip.driveUntil();
  await tap('Complete trip');
  await expectUncutFare(trip);
});

test('the cancel sheet heeds a pending Start, and the search goes on from where the driver cancelled', async () => {
  const trip = await matchedRide('driver');
  await tap('Arrived');
  await trip.setLink('cut');
  await enterPin(trip.ride.pin);
  await trip.driveFor(45_000);
  await tap('Cancel');
  expect(screen.queryByText('Rider didn’t come')).toBeNull();
  await tap('Problem with my vehicle');
  await tap('Cancel ride');
  const leftAt = trip.vehicle();
  await trip.driveFor(60_000);
  await trip.setLink('up');
  await pass(3000);
  const { status, pickup } = await trip.rider.api.getRide({ rideId: trip.rideId });
  expect(status).toBe('requested');
  expect(metresBetween(pickup, leftAt)).toBeLessThan(100);
});

describe('cash that is collected offline', () => {
  async function completeOffline(trip, fault) {
    await trip.setLink(fault);
    await tap('Complete trip');
    await pass(10_000);
    const named = trip.ride.estimate.total;
    expect(screen.getByTestId('offline-cash')).toHaveTextContent(euros(named));
    expect(screen.queryByText(/^Collect about/)).toBeNull();
    await restartApp();
    await trip.setLink('up');
    await pass(12_000);
    expect(screen.getByTestId('receipt-total')).toHaveTextContent(euros(named));
    return named;
  }

  test.each([
    ['cut', 'cash'],
    ['losing-replies', 'card'],
  ] as const)(
    'on a link that is %s is recorded, and the excess comes off the next ride by %s',
    async (fault, next) => {
      const trip = await atTheDropoff('cash');
      const named = await completeOffline(trip, fault);
      const { ride, payment } = await trip.receipt();
      const excess = named - ride.finalFare!;
      expect(Math.abs(ride.finalFare! - fare)).toBeLessThanOrEqual(2);
      expect(excess).toBeGreaterThan(0);
      expect(payment).toMatchObject({ paidInCash: named, due: 0 });
      expect(
        screen.getByText(`We settle the ${euros(excess)} with the rider`, { exact: false }),
      ).toBeVisible();
      expect((await trip.driver.api.getEarnings({})).balance).toBe(
        (await trip.driver.api.getRide({ rideId: ride.id })).payout! - named,
      );

      await quitApp();
      phone.storage.clear();
      await launchApp(trip.rider);
      await tap('Wallet');
      expect(screen.getByText(`You have ${euros(excess)} of credit.`, { exact: false })).toBeVisible();
      await meanwhile(async () => {
        const { id: rideId, pin } = await trip.book(
          next === 'card' ? trip.rider.addCard() : { method: next },
        );
        await trip.driver.api.markArrived({ rideId, key: randomUUID() });
        await trip.driver.api.startTrip({ rideId, key: randomUUID(), pin: pin! });
        await trip.driver.api.completeTrip({ rideId, key: randomUUID(), confirmed: true });
        const paid = (await trip.rider.api.getReceipt({ rideId })).payment!;
        expect(paid.charged + paid.paidInCash).toBe(450 - excess);
      });
      await pass(1000);
      expect(screen.getByTestId('receipt-total')).toHaveTextContent(euros(450 - excess));
      expect(await trip.rider.api.getWallet()).toMatchObject({ credit: 0, balanceDue: 0 });
      expect(trip.findMoneyFaults()).toEqual([]);
    },
  );

  test('and falls short of the fare becomes a balance due, and is flagged', async () => {
    const trip = await atTheDropoff('cash', 480_000);
    const named = await completeOffline(trip, 'cut');
    const { ride, payment } = await trip.receipt();
    expect(ride.finalFare).toBeGreaterThan(named);
    expect(payment).toMatchObject({ paidInCash: named, due: ride.finalFare! - named });
    expect(await trip.flags()).toEqual(['cash_differs']);
    expect(trip.findMoneyFaults()).toEqual([]);
  });
});

test('a Complete that the network delivers 90 s late, 1 km on, bills nothing of that', async () => {
  const trip = await atTheDropoff();
  // The last fix goes out first, or Complete would wait for it.
  await pass(stepMs);
  await trip.setLink('hanging');
  await tap('Complete trip');
  await trip.driveBackFor(90_000);
  const { input } = trip.calls.find(({ name }) => name === 'completeTrip');
  await expect(trip.driver.api.completeTrip(input)).rejects.toMatchObject({ code: 'request_delayed' });
  await trip.setLink('up');
  await expectUncutFare(trip);
});

test('a free cancel that arrives after the rider was told that it was not sent costs nothing', async () => {
  const trip = await matchedRide('rider');
  await trip.setLink('hanging');
  await tap(/^Cancel · /);
  await tap('Cancel ride for free');
  await trip.stand(150_000);
  const { input } = trip.calls.find(({ name }) => name === 'cancelRide');
  await expect(trip.rider.api.cancelRide(input)).rejects.toMatchObject({ code: 'request_delayed' });
  expect(await trip.rider.api.getRide(trip.key())).toMatchObject({ status: 'matched', cancelCharge: 0 });
});

test('a tap goes through from a phone whose idea of the time is a minute behind', async () => {
  const trip = await matchedRide('driver');
  syncServerTime(trip.now() - 60_000);
  await tap('Arrived');
  expect(trip.calls.filter(({ name }) => name === 'markArrived')).toHaveLength(2);
  expect((await trip.rider.api.getRide(trip.key())).status).toBe('driver_arrived');
});
