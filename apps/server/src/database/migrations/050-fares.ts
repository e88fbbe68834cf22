import type { Kysely, Migration } from 'kysely';
import { notNull, primaryKey } from './helpers';

export const faresMigration: Migration = {
  async up(db: Kysely<unknown>) {
    await db.schema
      .createTable('fare_tables')
      .addColumn('vehicleType', 'text', primaryKey)
      .addColumn('currency', 'text', notNull)
      .addColumn('base', 'bigint', notNull)
      .addColumn('perKm', 'bigint', notNull)
      .addColumn('perMin', 'bigint', notNull)
      .addColumn('minimum', 'bigint', notNull)
      .addColumn('cancelFee', 'bigint', notNull)
      .addColumn('surgeCap', 'double precision', notNull)
      .addColumn('commissionBp', 'integer', notNull)
      .execute();
  },
};
