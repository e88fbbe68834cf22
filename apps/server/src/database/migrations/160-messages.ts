import { type Kysely, type Migration, sql, type SqlBool } from 'kysely';
import { isPostgres, notNull, userReference } from './helpers';

/** SQLite can't drop a constraint, so there the table is made again without it. No table refers to this one. */
async function dropNeverTwice(db: Kysely<unknown>): Promise<void> {
  if (isPostgres(db))
    return db.schema.alterTable('ride_offers').dropConstraint('ride_offers_never_twice').execute();
  const { rows } = await sql<{ sql: string }>`select sql from sqlite_master
    where tbl_name = 'ride_offers' and sql is not null order by type = 'table' desc`.execute(db);
  const [table, ...indexes] = rows.map((row) => row.sql);
  await sql`alter table ride_offers rename to old_ride_offers`.execute(db);
  await sql.raw(table.replace(/, constraint "ride_offers_never_twice" unique \([^)]*\)/, '')).execute(db);
  await sql`insert into ride_offers select * from old_ride_offers`.execute(db);
  await sql`drop table old_ride_offers`.execute(db);
  for (const index of indexes) await sql.raw(index).execute(db);
}

export const messagesMigration: Migration = {
  async up(db: Kysely<unknown>) {
    await db.schema
      .createTable('ride_messages')
      .addColumn('rideId', 'text', (column) => column.notNull().references('rides.id'))
      .addColumn('position', 'integer', notNull)
      .addColumn('driverId', 'text', userReference)
      .addColumn('sender', 'text', notNull)
      .addColumn('key', 'text', notNull)
      .addColumn('text', 'text', notNull)
      .addColumn('phrase', 'text')
      .addColumn('sentAt', 'bigint', notNull)
      .addColumn('seenAt', 'bigint')
      .addPrimaryKeyConstraint('ride_messages_in_order', ['rideId', 'position'])
      .execute();
    await db.schema.createIndex('ride_messages_by_time').on('ride_messages').column('sentAt').execute();

    const rides = db.schema.alterTable('rides');
    await rides.addColumn('note', 'text').execute();
    await rides.addColumn('messageRevision', 'integer', (column) => column.notNull().defaultTo(0)).execute();
    await rides.addColumn('driverColour', 'text').execute();
    await rides.addColumn('driverTrips', 'integer').execute();
    await db.schema
      .createIndex('rides_with_note')
      .on('rides')
      .column('requestedAt')
      .where(sql<SqlBool>`note is not null`)
      .execute();

    const drivers = db.schema.alterTable('driver_profiles');
    await drivers.addColumn('colour', 'text').execute();
    await drivers.addColumn('trips', 'integer', (column) => column.notNull().defaultTo(0)).execute();
    await sql`update driver_profiles set trips = (
      select count(*) from rides where "driverId" = driver_profiles."userId" and rides.status = 'completed')`.execute(
      db,
    );

    // A driver who let an offer run out may be asked again. One who answered it never is.
    await dropNeverTwice(db);
    await db.schema.createIndex('ride_offers_by_ride').on('ride_offers').column('rideId').execute();
    await db.schema
      .createIndex('ride_offers_answered_once')
      .on('ride_offers')
      .unique()
      .columns(['rideId', 'driverId'])
      .where(sql<SqlBool>`response <> 'expired'`)
      .execute();
  },
};
