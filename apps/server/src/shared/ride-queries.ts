import { activeStatuses } from '@ride/contract';
import { sql, type SqlBool } from 'kysely';
import { inBatches } from '../database/batches';
import type { Db } from '../database/open-database';
import { pastCursor } from '../database/paging';
import { type Placeholders, precompiled } from '../database/precompiled';
import type { RideRow } from '../database/tables/rides';

// Reads of the rides table that features below `rides` need too.

/** Written with literals, or the databases would not match it to their partial indexes. */
export const rideIsActive = sql<SqlBool>`rides.status in (${sql.join(activeStatuses.map((status) => sql.lit(status)))})`;

/** No driver was found. A rider who cancels a search within 30 s has changed their mind, not given up. An index has these words. */
export const rideIsUnserved = sql<SqlBool>`(status = 'no_driver' or (status = 'cancelled' and "acceptedAt" is null and "cancelledAt" - "requestedAt" >= 30000))`;

const selectRideOrOffer = precompiled((db, { userId }: Placeholders<{ userId: string }>) => {
  const active = db.selectFrom('rides').selectAll().where(rideIsActive);
  return active
    .where('riderId', '=', userId)
    .unionAll(active.where(sql`coalesce("driverId", "offeredDriverId")`, '=', userId));
});

/** The active ride that a user is taking, driving or being offered. */
export async function findRideOrOffer(db: Db, userId: string): Promise<RideRow | undefined> {
  return (await selectRideOrOffer(db, { userId })).at(0);
}

export async function findActiveRide(db: Db, userId: string): Promise<RideRow | undefined> {
  const ride = await findRideOrOffer(db, userId);
  return ride?.offeredDriverId === userId ? undefined : ride;
}

/** Each has an index by time. */
export const rideRoles = ['riderId', 'driverId', 'formerDriverId'] as const;

/** Every ride that a user had a part in, newest first within each role. */
export async function* allRidesOf(
  db: Db,
  userId: string,
  ridesAtOnce: number,
): AsyncGenerator<{ role: (typeof rideRoles)[number]; rideIds: string[] }> {
  for (const role of rideRoles) {
    const batches = inBatches(ridesAtOnce, (last?: { id: string; requestedAt: number }) =>
      db
        .selectFrom('rides')
        .select(['id', 'requestedAt'])
        .where(role, '=', userId)
        .where(pastCursor(last && `${last.requestedAt}:${last.id}`, ['requestedAt', 'id']))
        .orderBy('requestedAt', 'desc')
        .orderBy('id', 'desc'),
    );
    for await (const rides of batches) yield { role, rideIds: rides.map(({ id }) => id) };
  }
}
