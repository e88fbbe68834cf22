import { type Kysely, type Migration, sql, type SqlBool } from 'kysely';
import { countingKey, notNull, primaryKey, userReference } from './helpers';

async function createRides(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('rides')
    .addColumn('id', 'text', primaryKey)
    .addColumn('version', 'integer', notNull)
    .addColumn('status', 'text', notNull)
    .addColumn('vehicleType', 'text', notNull)
    .addColumn('riderId', 'text', userReference)
    .addColumn('bookingKey', 'text', notNull)
    .addColumn('pickupAddress', 'text', notNull)
    .addColumn('pickupLat', 'double precision', notNull)
    .addColumn('pickupLng', 'double precision', notNull)
    .addColumn('dropoffAddress', 'text', notNull)
    .addColumn('dropoffLat', 'double precision', notNull)
    .addColumn('dropoffLng', 'double precision', notNull)
    .addColumn('plannedDistanceM', 'integer', notNull)
    .addColumn('plannedDurationS', 'integer', notNull)
    .addColumn('plannedPolyline', 'text', notNull)
    .addColumn('currency', 'text', notNull)
    .addColumn('base', 'bigint', notNull)
    .addColumn('perKm', 'bigint', notNull)
    .addColumn('perMin', 'bigint', notNull)
    .addColumn('minimum', 'bigint', notNull)
    .addColumn('cancelFee', 'bigint', notNull)
    .addColumn('surgeBp', 'integer', notNull)
    .addColumn('commissionBp', 'integer', notNull)
    .addColumn('estFare', 'bigint', notNull)
    .addColumn('maxFare', 'bigint')
    .addColumn('finalFare', 'bigint')
    .addColumn('cancelCharge', 'bigint', notNull)
    .addColumn('unbilledFare', 'bigint')
    .addColumn('balanceDue', 'bigint', notNull)
    .addColumn('paymentMethod', 'text', notNull)
    .addColumn('cardBrand', 'text')
    .addColumn('cardLast4', 'text')
    .addColumn('searchEndsAt', 'bigint')
    .addColumn('offersMade', 'integer', notNull)
    .addColumn('offeredDriverId', 'text', (column) => column.references('users.id'))
    .addColumn('dueAt', 'bigint')
    .addColumn('driverId', 'text', (column) => column.references('users.id'))
    .addColumn('driverMake', 'text')
    .addColumn('driverPlate', 'text')
    .addColumn('driverPhotoId', 'text')
    .addColumn('pin', 'text', notNull)
    .addColumn('pinAttemptsLeft', 'integer', notNull)
    .addColumn('pinLockedUntil', 'bigint')
    .addColumn('riderShareToken', 'text')
    .addColumn('driverShareToken', 'text')
    .addColumn('requestedAt', 'bigint', notNull)
    .addColumn('acceptedAt', 'bigint')
    .addColumn('promisedPickupAt', 'bigint')
    .addColumn('arrivedAt', 'bigint')
    .addColumn('startedAt', 'bigint')
    .addColumn('startLat', 'double precision')
    .addColumn('startLng', 'double precision')
    .addColumn('completedAt', 'bigint')
    .addColumn('cancelledAt', 'bigint')
    .addColumn('cancelledBy', 'text')
    .addColumn('cancelReason', 'text')
    .addColumn('actualDistanceM', 'integer')
    .addColumn('actualDurationS', 'integer')
    .addColumn('actualPolyline', 'text')
    .addColumn('actualTrusted', 'boolean')
    .addColumn('formerDriverId', 'text', (column) => column.references('users.id'))
    .addColumn('formerCancelledAt', 'bigint')
    .addColumn('formerCancelReason', 'text')
    .addColumn('formerUnbilledFare', 'bigint')
    .addColumn('formerCharge', 'bigint', notNull)
    .execute();
}

async function indexRides(db: Kysely<unknown>): Promise<void> {
  const index = (name: string): ReturnType<typeof db.schema.createIndex> =>
    db.schema.createIndex(`rides_${name}`).on('rides');
  const isSet = (column: string): ReturnType<typeof sql<SqlBool>> => sql`${sql.ref(column)} is not null`;
  const active = sql<SqlBool>`status in ('requested', 'matched', 'driver_arrived', 'in_progress')`;
  const indexes = [
    index('one_per_rider').unique().column('riderId').where(active),
    index('one_per_driver')
      .unique()
      .expression(sql`(coalesce("driverId", "offeredDriverId"))`)
      .where(active),
    index('by_booking').unique().columns(['riderId', 'bookingKey']),
    index('by_deadline').column('dueAt').where(isSet('dueAt')),
    index('by_time').columns(['requestedAt', 'id']),
    index('active_by_time').columns(['requestedAt', 'id']).where(active),
    index('of_rider').columns(['riderId', 'requestedAt', 'id']),
    index('of_driver').columns(['driverId', 'requestedAt', 'id']).where(isSet('driverId')),
    index('of_former_driver').columns(['formerDriverId', 'requestedAt', 'id']).where(isSet('formerDriverId')),
    index('by_rider_share').unique().column('riderShareToken').where(isSet('riderShareToken')),
    index('by_driver_share').unique().column('driverShareToken').where(isSet('driverShareToken')),
  ];
  for (const builder of indexes) await builder.execute();
}

export const ridesMigration: Migration = {
  async up(db: Kysely<unknown>) {
    await createRides(db);
    await indexRides(db);

    await db.schema
      .createTable('ride_events')
      .$call(countingKey(db, 'id'))
      .addColumn('rideId', 'text', (column) => column.notNull().references('rides.id'))
      .addColumn('at', 'bigint', notNull)
      .addColumn('event', 'text', notNull)
      .addColumn('detail', 'text')
      .addColumn('actorId', 'text')
      .addColumn('tapKey', 'text')
      .addUniqueConstraint('ride_events_one_per_tap', ['rideId', 'actorId', 'tapKey'])
      .execute();

    await db.schema
      .createTable('ride_flags')
      .addColumn('rideId', 'text', (column) => column.notNull().references('rides.id'))
      .addColumn('flag', 'text', notNull)
      .addColumn('queue', 'text', notNull)
      .addColumn('raisedAt', 'bigint', notNull)
      .addColumn('clearedAt', 'bigint')
      .addPrimaryKeyConstraint('ride_flags_key', ['rideId', 'flag'])
      .execute();
    await db.schema
      .createIndex('ride_flags_open')
      .on('ride_flags')
      .columns(['queue', 'raisedAt', 'rideId'])
      .where(sql<SqlBool>`"clearedAt" is null`)
      .execute();

    await db.schema
      .createTable('ratings')
      .addColumn('rideId', 'text', (column) => column.notNull().references('rides.id'))
      .addColumn('fromUserId', 'text', userReference)
      .addColumn('toUserId', 'text', userReference)
      .addColumn('stars', 'integer', (column) => column.notNull().check(sql`stars between 1 and 5`))
      .addColumn('comment', 'text')
      .addColumn('createdAt', 'bigint', notNull)
      .addPrimaryKeyConstraint('ratings_key', ['fromUserId', 'rideId'])
      .execute();
  },
};
