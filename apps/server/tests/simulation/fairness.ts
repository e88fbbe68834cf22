import { limits, metresBetween, priceTrip } from '@ride/contract';
import { sql } from 'kysely';
import { DEBT_LIMIT, somewhere } from './people';

/** GPS, a turn of the simulation and a lost tap are worth this much either way. */
const TOLERANCE = 0.1;
/** The last cash ride that a driver takes below the limit, and the balance that it collects. */
const LAST_RIDE = 2500;
const RIDES_AT_ONCE = 2000;

const run = async (db, text) => (await sql.raw(text).execute(db)).rows;

const RIDES = `select rides.rowid as position, rides.*,
    (select group_concat(flag) from ride_flags where rideId = rides.id) as flags,
    (select total(amount) from claims where rideId = rides.id and state <> 'credit')
      - (select total(amount) from ledger where rideId = rides.id and credit = 'corrections') as charged,
    (select total(amount) from claims where rideId = rides.id and state like 'paid%') as paid,
    (select total(fare) from earnings where rideId = rides.id and driverId = rides.driverId) as earnedOn,
    exists (select 1 from ride_events where rideId = rides.id
      and event in ('fare_corrected', 'distance_billed')) as wasApproved
  from rides`;

const WATCHERS = [
  'create index seen_entries on ledger (rideId)',
  'create table seen_debtors (rideId text)',
  `create trigger see_debtors after insert on rides when ${limits.unpaidRides} <=
      (select count(distinct rideId) from claims where riderId = new.riderId and state = 'due')
    begin insert into seen_debtors values (new.id); end`,
];

/** The fare of the trip as it was really driven, at the price that was shown. */
function trueFare({ witness }, ride, { untilDropoff }) {
  const { tariff, surgeBp } = witness.shown.get(ride.bookingKey);
  const { metres, atDropoffSince } = witness.driveOf(ride.id, ride.driverId);
  const endedAt = (untilDropoff && atDropoffSince) || ride.completedAt;
  const trip = { distanceM: Math.round(metres), durationS: Math.round((endedAt - ride.startedAt) / 1000) };
  return priceTrip(tariff, trip, surgeBp).total;
}

const sizeOf = (ride) =>
  `${ride.actualDistanceM} m in ${ride.actualDurationS} s billed, ${ride.plannedDistanceM} m planned${ride.dropoffChanged ? ' to a new drop-off' : ''}`;

function overcharge({ witness }, ride) {
  const { maxFare, tariff, balanceDue } = witness.shown.get(ride.bookingKey);
  if (ride.balanceDue > balanceDue) return `a balance of ${ride.balanceDue}, not ${balanceDue}`;
  if (ride.dropoffChanged && ride.wasApproved) return null;
  const ceiling = Math.max(
    maxFare,
    witness.raisedCaps.get(ride.id) ?? 0,
    ride.cancelCharge && tariff.cancelFee,
  );
  return ride.charged > ceiling ? `${ride.charged}, not ${ceiling}` : null;
}

function underpayment(world, ride) {
  const due = Math.min(trueFare(world, ride, { untilDropoff: false }), ride.maxFare ?? Infinity);
  return ride.earnedOn < due * (1 - TOLERANCE)
    ? `paid on ${ride.earnedOn}, not ${due} (${sizeOf(ride)})`
    : null;
}

function gainOfCheat(world, ride) {
  const { cheats, accomplices, leftUnpaid, stalled } = world.witness;
  const pair = accomplices.get(ride.riderId);
  if (pair?.driverId === ride.driverId) {
    if (pair.sharesPhone) return 'matched with their own second account';
    if (ride.status === 'cancelled' && ride.earnedOn > ride.paid && !ride.wasApproved)
      return 'a fee that they never paid';
  }
  if (stalled.has(ride.id) && ride.earnedOn > 0) return `a share of ${ride.earnedOn} for never coming`;
  if (ride.flags || ride.status !== 'completed') return null;
  if (leftUnpaid.has(ride.id)) return 'a ride that they never paid for';
  if (!cheats.has(ride.driverId)) return null;
  if (ride.cashCollected === 0) return 'cash that they called unpaid';
  const honest = trueFare(world, ride, { untilDropoff: true });
  return ride.earnedOn > honest * (1 + TOLERANCE)
    ? `paid on ${ride.earnedOn}, not ${honest} (${sizeOf(ride)})`
    : null;
}

/** The three checks of fair play. `step` follows each step, and `finish` goes over every ride. */
export async function watchFairness(world, observer, people) {
  for (const watcher of WATCHERS) await run(world.ctx.db, watcher);
  const { witness } = world;
  const gained = (who, gain) => gain && world.broken.push(`A cheat gained without a flag, ${who}: ${gain}`);

  async function checkFlood(active) {
    const flood = active.filter(({ riderId }) => witness.flooders.has(riderId));
    const searching = active.filter(({ status, optionId }) => status === 'requested' && optionId === 'car');
    const flooding = searching.filter((ride) => flood.includes(ride));
    if (flooding.length < 2 || !world.chance(25)) return;
    const pickup = { address: 'Beside the flood', lat: flood[0].pickupLat, lng: flood[0].pickupLng };
    const quote = await observer.call('createQuote', { pickup, dropoff: somewhere(world, pickup) });
    const counted = quote?.options.find(({ optionId }) => optionId === 'car')?.openRequests ?? 0;
    if (counted > searching.length - flooding.length + 1) gained('a flood', `a surge of ${counted} requests`);
  }

  async function step() {
    const { db } = world.ctx;
    const active = await run(
      db,
      `select id, status, optionId, riderId, driverId, pickupLat, pickupLng from rides
        where status in ('requested', 'matched', 'driver_arrived', 'in_progress')`,
    );
    for (const { id, status, driverId, pickupLat: lat, pickupLng: lng } of active) {
      const staller =
        witness.cheats.get(driverId) === 'staller' &&
        people().find(({ phone }) => phone.caller.id === driverId);
      const isAway = staller && metresBetween(staller.vehicle.position, { lat, lng }) > limits.farFromPickupM;
      if (isAway && world.faulty && status !== 'in_progress') witness.stalled.add(id);
      else witness.stalled.delete(id);
    }
    await checkFlood(active);
    const [debt] = await run(
      db,
      `select * from balances where account = 'driver' and amount < ${-DEBT_LIMIT - LAST_RIDE}`,
    );
    if (debt) gained(`driver ${debt.userId}`, `a debt of ${-debt.amount}`);
  }

  async function checkDebtors(db) {
    for (const { rideId } of await run(db, 'select * from seen_debtors'))
      gained(rideId, 'a booking with three rides unpaid');
    for (const [riderId, oldId] of witness.returned) {
      const [first] = await run(db, `${RIDES} where riderId = '${riderId}' order by requestedAt limit 1`);
      const owesStill = (await world.ctx.payments.balanceDue(oldId)) > 0;
      if (first && owesStill && !first.flags) gained(first.id, 'a new start after leaving in debt');
    }
  }

  /** Counts the rides that cheats had a part in, and the others that were completed, without a flag and with one. */
  async function finish() {
    const { db } = world.ctx;
    const tally = { honest: 0, honestFlagged: 0, ofCheats: 0 };
    await checkDebtors(db);
    for (let rides = [{ position: 0 }]; rides.length > 0;) {
      rides = await run(
        db,
        `${RIDES} where rides.rowid > ${rides.at(-1).position} order by rides.rowid limit ${RIDES_AT_ONCE}`,
      );
      for (const ride of rides) {
        const beyond = overcharge(world, ride);
        if (beyond)
          world.broken.push(`A rider was charged beyond what they were shown, ${ride.id}: ${beyond}`);
        gained(ride.id, gainOfCheat(world, ride));
        const { cheats, accomplices, flooders, debtors } = witness;
        if (
          cheats.has(ride.driverId) ||
          [accomplices, flooders, debtors].some((group) => group.has(ride.riderId))
        )
          tally.ofCheats++;
        else if (ride.status === 'completed') tally[ride.flags ? 'honestFlagged' : 'honest']++;
        const short =
          ride.status === 'completed' &&
          !ride.flags &&
          !cheats.has(ride.driverId) &&
          underpayment(world, ride);
        if (short) world.broken.push(`An honest driver was underpaid without a flag, ${ride.id}: ${short}`);
      }
    }
    return tally;
  }

  return { step, finish };
}
