import { type Kysely, type Migration, sql } from 'kysely';
import { countingKey, notNull, userReference } from './helpers';

export const statementsMigration: Migration = {
  async up(db: Kysely<unknown>) {
    const rides = db.schema.alterTable('rides');
    await rides.addColumn('firstPickupAddress', 'text').execute();
    await rides.addColumn('firstPickupLat', 'double precision').execute();
    await rides.addColumn('firstPickupLng', 'double precision').execute();
    await db.schema.alterTable('card_setups').addColumn('checkAt', 'bigint').execute();
    await db.schema
      .createTable('online_periods')
      .$call(countingKey(db, 'id'))
      .addColumn('driverId', 'text', userReference)
      .addColumn('startedAt', 'bigint', notNull)
      .addColumn('endedAt', 'bigint')
      .execute();
    for (const statement of [
      sql`create index periods_of_driver on online_periods ("driverId", "endedAt")`,
      sql`create index setups_to_check on card_setups ("checkAt") where "checkAt" is not null`,
      sql`create index claims_of_operation on claims ("operationId") where "operationId" is not null`,
      sql`create index ledger_of_driver on ledger ("driverId", at, id) where "driverId" is not null`,
      sql`create index adjustments_of_ride on ledger ("rideId") where "adjustmentId" is not null`,
      sql`update card_setups set "checkAt" = "createdAt" where "cardId" is null`,
      sql`insert into online_periods ("driverId", "startedAt")
        select "userId", "lastSeenAt" from driver_profiles where online and "lastSeenAt" is not null`,
    ]) {
      await statement.execute(db);
    }
  },
};
