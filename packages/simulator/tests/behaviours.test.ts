import { fakePlaces, FakeServer } from '@ride/client/testing';
import { metresBetween, shifted, stopAt } from '@ride/contract';
import { expect, test } from 'vitest';
import { ApiPhone, SimulatedDriver, SimulatedRider, StraightMovement } from '../src';

const trip = {
  pickup: stopAt(fakePlaces.station),
  dropoff: stopAt(fakePlaces.mall),
  choose: (options) => options.at(-1),
};
const start = shifted(trip.pickup, 900, 0);

/** One booking, after a number of turns. */
async function play(turns, behaviours = {}) {
  const server = new FakeServer({ now: () => 0, after: () => undefined });
  const phoneOf = ({ api }) => new ApiPhone(api, (error) => expect.unreachable(String(error)));
  const rider = new SimulatedRider(phoneOf(server.addUser()), behaviours.rider);
  const person = server.addDriver();
  const town = { now: () => 0, hearPin: async () => rider.phone.ride.pin };
  const driver = new SimulatedDriver(
    phoneOf(person),
    town,
    new StraightMovement(start, () => 500),
    behaviours.driver,
  );
  await rider.book(trip);
  for (let turn = 0; turn < turns; turn++) {
    await driver.takeTurn();
    await rider.phone.poll();
    await rider.takeTurn();
  }
  return { ride: rider.phone.ride, seenAt: person.user.position };
}

test('by default a driver goes online and carries a ride to its end, which each side notices once', async () => {
  const ended = [];
  const note = ({ viewer, status }) => ended.push(`${viewer} ${status}`);
  const { seenAt } = await play(20, { driver: { afterTrip: note }, rider: { afterRide: note } });
  expect(ended).toEqual(['driver completed', 'rider completed']);
  expect(metresBetween(seenAt, trip.dropoff)).toBe(0);
});

test('a driver who waits keeps pinging from the same place', async () => {
  const { ride, seenAt } = await play(20, { driver: { waits: () => true } });
  expect(ride.status).toBe('matched');
  expect(metresBetween(seenAt, start)).toBe(0);
});

test('the server sees the reported position, not the real one', async () => {
  const reportedFixes = (fix) => [{ ...fix, ...shifted(fix, 300, 0) }];
  const { seenAt } = await play(20, { driver: { reportedFixes } });
  expect(metresBetween(seenAt, trip.dropoff)).toBeCloseTo(300, 0);
});

test("a rider's cancel ends the ride, and the driver hears of it with no socket", async () => {
  const { ride, seenAt } = await play(20, { rider: { cancels: ({ status }) => status === 'matched' } });
  expect(ride).toMatchObject({ status: 'cancelled', cancelledBy: 'rider' });
  expect(metresBetween(seenAt, start)).toBeCloseTo(500, 0);
});
