import { type Migration, sql } from 'kysely';
import { notNull, primaryKey } from './helpers';

/** The standard options' ids are the vehicle types, so what was stored by type now belongs to those. */
export const rideOptionsMigration: Migration = {
  async up(db) {
    await db.schema
      .createTable('ride_options')
      .addColumn('optionId', 'text', primaryKey)
      .addColumn('vehicleType', 'text', notNull)
      .addColumn('names', 'text', notNull)
      .addColumn('descriptions', 'text', notNull)
      .addColumn('seats', 'integer', notNull)
      .addColumn('drawing', 'text', notNull)
      .addColumn('enabled', 'boolean', notNull)
      .addColumn('createdAt', 'bigint', notNull)
      .execute();
    await db.schema.alterTable('fare_tables').renameColumn('vehicleType', 'optionId').execute();

    await db.schema.alterTable('driver_profiles').addColumn('allowedOptions', 'text').execute();
    await db.schema.alterTable('driver_profiles').addColumn('skippedOptions', 'text').execute();

    await db.schema
      .alterTable('rides')
      .addColumn('optionId', 'text', (column) => column.notNull().defaultTo('car'))
      .execute();
    await db.schema.alterTable('rides').addColumn('optionLabel', 'text').execute();
    await sql`update rides set "optionId" = 'bike' where "vehicleType" = 'bike'`.execute(db);
  },
};
