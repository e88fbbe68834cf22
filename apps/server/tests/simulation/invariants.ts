import { activeStatuses, fareCap, isActive, isLegalChange } from '@ride/contract';
import { sql } from 'kysely';
import { findMoneyFaults } from '@ride/test-kit/money-audit';

const hasRepeats = (values) => new Set(values).size < values.length;
const run = async (db, text) => (await sql.raw(text).execute(db)).rows;
const ACTIVE = activeStatuses.map((status) => `'${status}'`).join();

/** Triggers note each committed change, so that a check reads only what a step has touched. */
const WATCHERS = [
  'create table seen_changes (rideId text, fromStatus text, toStatus text)',
  `create trigger see_changes after update of status on rides when old.status <> new.status
    begin insert into seen_changes values (new.id, old.status, new.status); end`,
  'create table seen_riders (riderId text)',
  ...['ledger', 'claims', 'payment_operations'].flatMap((table) => [
    `create index seen_${table} on ${table} (riderId)`,
    ...['insert', 'update'].map(
      (change) => `create trigger see_${change}_${table} after ${change} on ${table}
        begin insert into seen_riders values (new.riderId); end`,
    ),
  ]),
  'create index seen_calls on local_gateway_calls (cardRef)',
  `create index seen_rides on rides (id) where status in (${ACTIVE})`,
  "create index seen_offers on ride_offers (id) where response = 'pending'",
];

/** Returns the check that follows each step. It resolves to the number of active rides. */
export async function watchRules(world) {
  for (const watcher of WATCHERS) await run(world.ctx.db, watcher);
  const expect = (holds, rule) => holds || world.broken.push(rule);
  const owedToDrivers = new Map();
  let lastEntryId = 0;

  async function checkOneAtATime(db) {
    const active = await run(db, `select riderId, driverId, optionId from rides where status in (${ACTIVE})`);
    const offers = await run(db, "select rideId, driverId from ride_offers where response = 'pending'");
    const busy = active.flatMap(({ riderId, driverId }) => (driverId ? [riderId, driverId] : [riderId]));
    expect(
      !hasRepeats([...busy, ...offers.map(({ driverId }) => driverId)]),
      'Someone holds two rides or offers',
    );
    for (const { driverId, optionId } of active)
      expect(
        !driverId || world.allowedOptions.get(driverId).includes(optionId),
        `${driverId} may not serve ${optionId}`,
      );
    expect(!hasRepeats(offers.map(({ rideId }) => rideId)), 'A ride has two pending offers');
    return active.length;
  }

  /** Returns the riders whose rides have ended. */
  async function checkChanges(db) {
    const riderIds = [];
    for (const { rideId, fromStatus, toStatus } of await run(db, 'delete from seen_changes returning *')) {
      expect(isLegalChange(fromStatus, toStatus), `${rideId} went from ${fromStatus} to ${toStatus}`);
      if (toStatus === 'in_progress') expect(world.toldPin.has(rideId), `${rideId} started without its PIN`);
      if (isActive(toStatus)) continue;
      world.witness.ended.add(rideId);
      const { finalFare, estFare, riderId } = await db
        .selectFrom('rides')
        .select(['finalFare', 'estFare', 'riderId'])
        .where('id', '=', rideId)
        .executeTakeFirstOrThrow();
      const isWithinCap = world.changedDropoff.has(rideId) || (finalFare ?? 0) <= fareCap(estFare);
      expect(isWithinCap, `${rideId} cost ${finalFare} on an estimate of ${estFare}`);
      riderIds.push(riderId);
    }
    return riderIds;
  }

  async function checkDriversBalances(db) {
    const entries = await db
      .selectFrom('ledger')
      .selectAll()
      .where('id', '>', lastEntryId)
      .orderBy('id')
      .execute();
    for (const { id, debit, credit, driverId, amount } of entries) {
      const gain = (Number(credit === 'driver') - Number(debit === 'driver')) * amount;
      owedToDrivers.set(driverId, (owedToDrivers.get(driverId) ?? 0) + gain);
      lastEntryId = id;
    }
    for (const { userId, amount } of await run(db, "select * from balances where account = 'driver'"))
      expect(
        amount === (owedToDrivers.get(userId) ?? 0),
        `The balance of driver ${userId} has left the ledger`,
      );
  }

  return async function check() {
    const { db } = world.ctx;
    const paying = (await run(db, 'delete from seen_riders returning *')).map(({ riderId }) => riderId);
    const riderIds = [...new Set([...paying, ...(await checkChanges(db))])].filter(Boolean);
    if (riderIds.length > 0) world.broken.push(...(await findMoneyFaults(db, { settled: false, riderIds })));
    await checkDriversBalances(db);
    return checkOneAtATime(db);
  };
}
