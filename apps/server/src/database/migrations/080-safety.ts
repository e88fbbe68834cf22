import type { Kysely, Migration } from 'kysely';
import { notNull, primaryKey, userReference } from './helpers';

export const safetyMigration: Migration = {
  async up({ schema }: Kysely<unknown>) {
    await schema
      .createTable('safety_reports')
      .addColumn('id', 'text', primaryKey)
      .addColumn('reporterId', 'text', userReference)
      .addColumn('key', 'text', notNull)
      .addColumn('rideId', 'text')
      .addColumn('category', 'text', notNull)
      .addColumn('text', 'text', notNull)
      .addColumn('lat', 'double precision')
      .addColumn('lng', 'double precision')
      .addColumn('status', 'text', notNull)
      .addColumn('createdAt', 'bigint', notNull)
      .addColumn('rank', 'bigint', notNull)
      .addUniqueConstraint('safety_reports_once', ['reporterId', 'key'])
      .execute();
    await schema
      .createIndex('safety_reports_by_rank')
      .on('safety_reports')
      .columns(['status', 'rank', 'id'])
      .execute();
  },
};
