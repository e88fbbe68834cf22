import { setImmediate } from 'node:timers/promises';
import { FakeServer } from '@ride/client/testing';
import { serverEventSchemas } from '@ride/contract';
import { ManualTime } from '@ride/server';
import { fixAt, hospital, startRideServer, station } from '@ride/test-kit/ride-steps';

// A world's people are API clients. `listen` opens one's socket, and returns the list that its events go to.

async function realWorld() {
  const server = await startRideServer();
  const people = new Map();
  const keep = (person) => people.set(person.api, person) && person.api;
  return {
    rider: async () => keep(await server.rider()),
    driver: async (status = 'approved') => keep(await server.driver({ status })),
    listen: async (api) => (await people.get(api).connect()).events,
    advance: (ms) => server.advance(ms),
  };
}

async function fakeWorld() {
  const time = new ManualTime(Date.parse('2026-03-04T10:00:00Z'));
  let timers = [];
  const server = new FakeServer({
    now: () => time.now(),
    after: (ms, run) => timers.push({ at: time.now() + ms, run }),
  });
  const tokens = new Map();
  const keep = (person) => tokens.set(person.api, person.accessToken) && person.api;
  return {
    rider: async () => keep(server.addUser()),
    driver: async (status = 'approved') => keep(server.addDriver({ status })),
    async listen(api) {
      const events = [];
      const listeners = Object.entries(serverEventSchemas).map(([name, schema]) => [
        name,
        (payload) => events.push({ name, payload: schema.parse(payload) }),
      ]);
      const credentials = { accessToken: () => tokens.get(api), refresh: async () => null };
      server.openLiveLink({ baseUrl: '', credentials }, Object.fromEntries(listeners));
      await setImmediate();
      return events;
    },
    async advance(ms) {
      await time.advance(ms);
      const due = timers.filter(({ at }) => at <= time.now());
      timers = timers.filter(({ at }) => at > time.now());
      for (const { run } of due) run();
      await setImmediate();
    },
  };
}

/** The contract tests run against both, so that the app's tests can trust the fake. */
export const worlds = [
  ['the real server', realWorld],
  ['the fake', fakeWorld],
];

/** A cash ride by car, just booked. With `listening`, both sides have had a socket from the start. */
export async function bookIn(makeWorld, { withDriver = true, listening = false } = {}) {
  const world = await makeWorld();
  const [rider, driver] = [await world.rider(), await world.driver()];
  const events = listening && { rider: await world.listen(rider), driver: await world.listen(driver) };
  if (withDriver) await driver.goOnline({ fix: fixAt(station) });
  const quote = await rider.createQuote({ pickup: station, dropoff: hospital });
  const booking = {
    quoteId: quote.id,
    vehicleType: 'car',
    payment: { method: 'cash' },
    key: 'booking-key-1',
  };
  const ride = await rider.bookRide(booking);
  await world.advance(0);
  const current = () => rider.getRide({ rideId: ride.id });
  const accept = async () => driver.acceptOffer({ offerId: (await driver.getSnapshot()).offer.id });
  return { world, rider, driver, events, quote, booking, ride, current, accept };
}
