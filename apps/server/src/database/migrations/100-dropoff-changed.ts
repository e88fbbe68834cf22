import { type Migration, sql } from 'kysely';

export const dropoffChangedMigration: Migration = {
  async up(db) {
    await db.schema
      .alterTable('rides')
      .addColumn('dropoffChanged', 'boolean', (column) => column.notNull().defaultTo(false))
      .execute();
    // Until now, only a change of the drop-off removed a ride's cap.
    await sql`update rides set "dropoffChanged" = true where "maxFare" is null`.execute(db);
  },
};
