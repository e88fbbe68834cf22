import { sql } from 'kysely';
import { type Placeholders, precompiled } from '../../database/precompiled';
import { rideIsUnserved } from '../../shared/ride-queries';

/** After a change of driver in mid-trip, the arrival is the second driver's. */
const pickedUp = sql`"arrivedAt" >= "requestedAt" and "firstPickupLat" is null`;

/** Call it once, in the transaction that has ended the ride. */
export const countRide = precompiled((db, { rideId }: Placeholders<{ rideId: string }>) =>
  db
    .insertInto('pending_totals')
    .columns(['at', 'rides', 'completed', 'unserved', 'pickups', 'waitMs'])
    .expression(
      db
        .selectFrom('rides')
        .select([
          'requestedAt',
          sql`1`.as('rides'),
          sql`case when status = 'completed' then 1 else 0 end`.as('completed'),
          sql`case when ${rideIsUnserved} then 1 else 0 end`.as('unserved'),
          sql`case when ${pickedUp} then 1 else 0 end`.as('pickups'),
          sql`case when ${pickedUp} then "arrivedAt" - "requestedAt" else 0 end`.as('waitMs'),
        ])
        .where('id', '=', rideId),
    ),
);

export const countMoney = precompiled(
  (db, money: Placeholders<{ at: number; fares: number; commission: number }>) =>
    db.insertInto('pending_totals').values(money),
);
