import { type Migration, sql } from 'kysely';
import { notNull, primaryKey } from './helpers';

export const serviceSettingsMigration: Migration = {
  async up(db) {
    await db.schema
      .createTable('service_settings')
      .addColumn('name', 'text', primaryKey)
      .addColumn('value', 'text', notNull)
      .execute();
    // Booking now waits for confirmed fares, but a service that already has rides keeps running.
    await sql`insert into service_settings (name, value)
      select 'startingFaresKeptIn', currency from rides order by "requestedAt" desc limit 1`.execute(db);
    // Null on stored rides, whose receipts must not change.
    await db.schema.alterTable('rides').addColumn('fareStep', 'bigint').execute();
  },
};
