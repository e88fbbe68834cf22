import type { Migration } from 'kysely';
import { notNull, primaryKey } from './helpers';

export const closuresMigration: Migration = {
  async up(db) {
    await db.schema
      .createTable('street_closures')
      .addColumn('id', 'text', primaryKey)
      .addColumn('name', 'text', notNull)
      .addColumn('polyline', 'text', notNull)
      .addColumn('lengthM', 'integer', notNull)
      .addColumn('closedAt', 'bigint', notNull)
      .addColumn('endsAt', 'bigint')
      .execute();
  },
};
