import { Refusal } from '@ride/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { findRide } from '../../src/features/rides/ride-rows';
import { simulate } from './simulate';

const slow = { timeout: 240_000 };

test('no rule breaks under lost messages, gateway faults, restarts, crashes and cheats', slow, async () => {
  const { broken, completed, crashes, options, ofCheats, honest, honestFlagged } = await simulate({
    seed: 1,
    rides: 150,
  });
  expect(broken).toEqual([]);
  expect(completed).toBeGreaterThan(40);
  expect(options).toBe(4);
  expect(crashes).toBeGreaterThan(0);
  expect(ofCheats).toBeGreaterThan(20);
  // Flagging everything would pass the checks of fair play too.
  expect(honest).toBeGreaterThan(3 * honestFlagged);
});

test('a seed replays the same run', slow, async () => {
  const sabotage = { database: whenRideIs('completed', 'update rides set finalFare = 0 where id = new.id') };
  const first = await simulate({ seed: 3, rides: 30, sabotage });
  expect(first.broken).not.toEqual([]);
  expect(await simulate({ seed: 3, rides: 30, sabotage })).toEqual(first);
});

function whenRideIs(status, statement) {
  const trigger = `create trigger bug after update of status on rides when new.status = '${status}'`;
  return (db) => sql.raw(`${trigger} begin ${statement}; end`).execute(db);
}

const trigger = (body) => (db) => sql.raw(`create trigger bug ${body}`).execute(db);
const whenBooked = (change) =>
  trigger(`after insert on rides begin update rides set ${change} where id = new.id; end`);

const bugs = {
  'holds two rides or offers': {
    database: whenRideIs(
      'matched',
      "update ride_offers set response = 'pending' where rideId = new.id and response = 'accepted'",
    ),
  },
  'went from completed to no_driver': {
    database: whenRideIs('completed', "update rides set status = 'no_driver' where id = new.id"),
  },
  'started without its PIN': {
    routes: ({ startTrip }) => ({
      startTrip: async (ctx, tap, user) =>
        startTrip(ctx, { ...tap, pin: (await findRide(ctx.db, tap.rideId)).pin }, user),
    }),
  },
  'on an estimate of': {
    database: whenRideIs(
      'completed',
      'update rides set finalFare = 2 * estFare where id = new.id and maxFare > 0',
    ),
  },
  'Gateway calls that we never recorded': {
    gateway: (gateway) => ({
      async authorise(request) {
        await gateway.charge({ ...request, key: `${request.key}-again` });
        return gateway.authorise(request);
      },
    }),
  },
  'has left the ledger': {
    database: whenRideIs('matched', "update balances set amount = amount + 1 where account = 'driver'"),
  },
  'A PIN reached driver': {
    routes: ({ acceptOffer }) => ({
      acceptOffer: async (...args) => ({ ...(await acceptOffer(...args)), pin: '1234' }),
    }),
  },
  'A phone number reached rider': {
    routes: ({ bookRide }) => ({
      bookRide: async (ctx, ...args) => ({
        ...(await bookRide(ctx, ...args)),
        driver: await ctx.db.selectFrom('users').select('phone').executeTakeFirst(),
      }),
    }),
  },
  'A cheat gained without a flag': {
    database: trigger('before insert on ride_flags begin select raise(ignore); end'),
  },
  'matched with their own second account': {
    // Only for riders who share a driver's phone, or the flood of requests would be reported first.
    database: whenBooked(`phoneHash = iif(exists (
      select 1 from users rider join users other using (phone) join driver_profiles on userId = other.id
      where rider.id = new.riderId), null, phoneHash)`),
  },
  'A rider was charged beyond what they were shown': {
    database: whenBooked('perKm = 3 * perKm, estFare = 3 * estFare, maxFare = 3 * maxFare'),
  },
  'An honest driver was underpaid without a flag': { database: whenBooked('perKm = perKm / 2') },
  'A ride never ended': {
    routes: () => ({ completeTrip: () => Promise.reject(new Refusal('wrong_ride_state')) }),
  },
};

test.each(Object.keys(bugs))('a bug put in on purpose is reported: %s', slow, async (report) => {
  const { broken } = await simulate({
    seed: 2,
    rides: report === 'A ride never ended' ? 2 : 100,
    sabotage: bugs[report],
  });
  expect(broken).toContainEqual(expect.stringContaining(report));
});
