import type { Migration } from 'kysely';
import { notNull, primaryKey } from './helpers';

export const sharedSecretMigration: Migration = {
  async up(db) {
    await db.schema
      .createTable('shared_secret')
      .addColumn('id', 'integer', primaryKey)
      .addColumn('secret', 'text', notNull)
      .execute();
  },
};
