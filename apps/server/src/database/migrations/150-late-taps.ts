import type { Migration } from 'kysely';

export const lateTapsMigration: Migration = {
  async up(db) {
    await db.schema.alterTable('rides').addColumn('cashCollected', 'bigint').execute();
    await db.schema.alterTable('safety_reports').addColumn('positionAt', 'bigint').execute();
  },
};
