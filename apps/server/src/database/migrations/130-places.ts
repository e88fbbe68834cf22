import type { Migration } from 'kysely';
import { notNull, primaryKey, userReference } from './helpers';

export const placesMigration: Migration = {
  async up(db) {
    await db.schema
      .createTable('operator_places')
      .addColumn('id', 'text', primaryKey)
      .addColumn('name', 'text', notNull)
      .addColumn('otherNames', 'text', notNull)
      .addColumn('lat', 'double precision', notNull)
      .addColumn('lng', 'double precision', notNull)
      .execute();

    await db.schema
      .createTable('hidden_dropoffs')
      .addColumn('userId', 'text', userReference)
      .addColumn('rideId', 'text', notNull)
      .addPrimaryKeyConstraint('hidden_dropoffs_key', ['userId', 'rideId'])
      .execute();
  },
};
