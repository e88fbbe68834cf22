import { type ColumnDefinitionBuilder, type Kysely, type Migration, sql } from 'kysely';
import { notNull, primaryKey, userReference } from './helpers';

const zeroAtFirst = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().defaultTo(0);

async function extendRides(db: Kysely<unknown>): Promise<void> {
  const rides = db.schema.alterTable('rides');
  await rides.addColumn('phoneHash', 'text').execute();
  await rides.addColumn('heldFare', 'bigint', zeroAtFirst).execute();
  await rides.addColumn('unsharedFee', 'bigint', zeroAtFirst).execute();
  await rides.addColumn('journeyCap', 'bigint').execute();
  await rides.addColumn('stillWantedAt', 'bigint').execute();
  await sql`create index rides_of_phone on rides ("phoneHash", "requestedAt") where "phoneHash" is not null`.execute(
    db,
  );
  await db.schema
    .createTable('outages')
    .addColumn('startedAt', 'bigint', notNull)
    .addColumn('endedAt', 'bigint', primaryKey)
    .execute();
  await db.schema
    .createTable('heartbeat')
    .addColumn('id', 'bigint', primaryKey)
    .addColumn('at', 'bigint', notNull)
    .execute();
}

async function extendBooks(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('pending_fee_shares')
    .addColumn('rideId', 'text', primaryKey)
    .addColumn('riderId', 'text', userReference)
    .addColumn('driverId', 'text', userReference)
    .addColumn('fee', 'bigint', notNull)
    .addColumn('commissionBp', 'integer', notNull)
    .execute();
  await db.schema.createIndex('fee_shares_of_rider').on('pending_fee_shares').column('riderId').execute();
  // What drivers owed before there was a limit does not count towards it.
  await db.schema.alterTable('balances').addColumn('exemptDebt', 'bigint', zeroAtFirst).execute();
  await sql`update balances set "exemptDebt" = -amount where account = 'driver' and amount < 0`.execute(db);
}

export const fairPlayMigration: Migration = {
  async up(db: Kysely<unknown>) {
    await extendRides(db);
    await extendBooks(db);
    await db.schema
      .createTable('departed_identifiers')
      .addColumn('hash', 'text', notNull)
      .addColumn('userId', 'text', userReference)
      .addColumn('kind', 'text', notNull)
      .addColumn('suspended', 'boolean', notNull)
      .addPrimaryKeyConstraint('departed_identifiers_key', ['hash', 'userId'])
      .execute();
  },
};
