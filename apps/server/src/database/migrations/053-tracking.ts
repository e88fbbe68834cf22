import { type Kysely, type Migration, sql, type SqlBool } from 'kysely';
import { countingKey, notNull } from './helpers';

export const trackingMigration: Migration = {
  async up(db: Kysely<unknown>) {
    // No foreign keys and one index, because this table takes most of the writes.
    await db.schema
      .createTable('location_pings')
      .$call(countingKey(db, 'id'))
      .addColumn('rideId', 'text', notNull)
      .addColumn('driverId', 'text', notNull)
      .addColumn('at', 'bigint', notNull)
      .addColumn('lat', 'double precision', notNull)
      .addColumn('lng', 'double precision', notNull)
      .addColumn('heading', 'double precision', notNull)
      .addColumn('accuracyM', 'double precision', notNull)
      .execute();
    await db.schema.createIndex('location_pings_of_ride').on('location_pings').column('rideId').execute();
    await db.schema
      .createIndex('drivers_online')
      .on('driver_profiles')
      .column('userId')
      .where(sql<SqlBool>`online = true`)
      .execute();
  },
};
