import { type Kysely, type Migration, sql, type SqlBool } from 'kysely';
import { notNull, primaryKey, userReference } from './helpers';

export const dispatchMigration: Migration = {
  async up(db: Kysely<unknown>) {
    await db.schema
      .createTable('ride_offers')
      .addColumn('id', 'text', primaryKey)
      .addColumn('rideId', 'text', (column) => column.notNull().references('rides.id'))
      .addColumn('driverId', 'text', userReference)
      .addColumn('sentAt', 'bigint', notNull)
      .addColumn('expiresAt', 'bigint', notNull)
      .addColumn('response', 'text', notNull)
      .addColumn('pickupDistanceM', 'integer', notNull)
      .addColumn('pickupDurationS', 'integer', notNull)
      .addColumn('pickupPolyline', 'text', notNull)
      .addUniqueConstraint('ride_offers_never_twice', ['rideId', 'driverId'])
      .execute();
    for (const holder of ['rideId', 'driverId']) {
      await db.schema
        .createIndex(`ride_offers_one_pending_by_${holder.toLowerCase()}`)
        .on('ride_offers')
        .unique()
        .column(holder)
        .where(sql<SqlBool>`response = 'pending'`)
        .execute();
    }
  },
};
