import { activeStatuses, fareCap, isActive, isLegalChange } from '@ride/contract';
import { sql } from 'kysely';

const hasRepeats = (values) => new Set(values).size < values.length;

/** Follows every change of state that the database commits, and checks the rules after each step. */
export async function watchRides(world) {
  await sql`create table simulated_changes (rideId text, fromStatus text, toStatus text)`.execute(
    world.ctx.db,
  );
  await sql`create trigger record_changes after update of status on rides when old.status <> new.status
    begin insert into simulated_changes values (new.id, old.status, new.status); end`.execute(world.ctx.db);

  return async function check() {
    const { db } = world.ctx;
    const expect = (holds, rule) => holds || world.broken.push(rule);
    const active = await db.selectFrom('rides').selectAll().where('status', 'in', activeStatuses).execute();
    const offers = await db.selectFrom('ride_offers').selectAll().where('response', '=', 'pending').execute();
    const busy = active.flatMap(({ riderId, driverId }) => (driverId ? [riderId, driverId] : [riderId]));
    expect(
      !hasRepeats([...busy, ...offers.map(({ driverId }) => driverId)]),
      'Someone holds two rides or offers',
    );
    expect(!hasRepeats(offers.map(({ rideId }) => rideId)), 'A ride has two pending offers');

    for (const { rideId, fromStatus, toStatus } of await db
      .deleteFrom('simulated_changes')
      .returningAll()
      .execute()) {
      expect(isLegalChange(fromStatus, toStatus), `${rideId} went from ${fromStatus} to ${toStatus}`);
      if (toStatus === 'in_progress') expect(world.toldPin.has(rideId), `${rideId} started without its PIN`);
      if (isActive(toStatus)) continue;
      const { finalFare, estFare } = await db
        .selectFrom('rides')
        .selectAll()
        .where('id', '=', rideId)
        .executeTakeFirstOrThrow();
      expect(
        (finalFare ?? 0) <= fareCap(estFare),
        `${rideId} cost ${finalFare} on an estimate of ${estFare}`,
      );
    }
    return active.length;
  };
}
