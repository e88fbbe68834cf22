import { type ColumnDefinitionBuilder, type Kysely, type Migration, sql } from 'kysely';
import { countingKey, isPostgres, notNull, primaryKey, userReference } from './helpers';

type Schemaless = Kysely<unknown>;

const positiveAmount = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().check(sql`amount > 0`);

async function createWallet({ schema }: Schemaless): Promise<void> {
  await schema
    .createTable('cards')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', userReference)
    .addColumn('providerRef', 'text', notNull)
    .addColumn('brand', 'text', notNull)
    .addColumn('last4', 'text', notNull)
    .addColumn('isDefault', 'boolean', notNull)
    .addColumn('createdAt', 'bigint', notNull)
    .execute();
  await schema.createIndex('cards_of_user').on('cards').column('userId').execute();
  await schema
    .createTable('card_setups')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', userReference)
    .addColumn('setupRef', 'text', notNull)
    .addColumn('cardId', 'text')
    .addColumn('createdAt', 'bigint', notNull)
    .execute();
  await schema.createIndex('card_setups_of_user').on('card_setups').column('userId').execute();
}

async function createCollection(db: Schemaless): Promise<void> {
  await db.schema
    .createTable('holds')
    .addColumn('id', 'text', primaryKey)
    .addColumn('riderId', 'text', userReference)
    .addColumn('bookingKey', 'text', notNull)
    .addColumn('cardId', 'text', notNull)
    .addColumn('amount', 'bigint', positiveAmount)
    .addColumn('holdRef', 'text')
    .addColumn('rideId', 'text', (column) => column.unique())
    .addColumn('abandonAt', 'bigint')
    .addColumn('closedAt', 'bigint')
    .execute();
  await db.schema
    .createTable('payment_operations')
    .$call(countingKey(db, 'id'))
    .addColumn('key', 'text', notNull)
    .addColumn('kind', 'text', notNull)
    .addColumn('state', 'text', notNull)
    .addColumn('targetRef', 'text', notNull)
    .addColumn('amount', 'bigint', notNull)
    .addColumn('resultRef', 'text')
    .addColumn('riderId', 'text', userReference)
    .addColumn('rideId', 'text')
    .addColumn('cardId', 'text')
    .addColumn('holdId', 'text')
    .addColumn('claimId', 'bigint')
    .addColumn('adjustmentId', 'text')
    .addColumn('attempts', 'integer', notNull)
    .addColumn('retryAt', 'bigint')
    .addColumn('createdAt', 'bigint', notNull)
    .execute();
  await db.schema
    .createTable('claims')
    .$call(countingKey(db, 'id'))
    .addColumn('riderId', 'text', userReference)
    .addColumn('rideId', 'text', notNull)
    .addColumn('amount', 'bigint', positiveAmount)
    .addColumn('state', 'text', notNull)
    .addColumn('operationId', 'bigint')
    .addColumn('cashRideId', 'text')
    .addColumn('refunded', 'bigint', (column) => column.notNull().defaultTo(0))
    .addCheckConstraint('refunded_within_amount', sql`refunded between 0 and amount`)
    .execute();

  for (const index of [
    sql`create index open_holds_of_card on holds ("cardId") where "closedAt" is null`,
    sql`create index holds_to_abandon on holds ("abandonAt") where "abandonAt" is not null`,
    sql`create index operations_of_ride on payment_operations ("rideId")`,
    sql`create index operations_of_hold on payment_operations ("holdId")`,
    sql`create index operations_to_retry on payment_operations ("retryAt") where "retryAt" is not null`,
    sql`create index pending_of_card on payment_operations ("cardId") where "retryAt" is not null`,
    sql`create index claims_of_ride on claims ("rideId")`,
    sql`create index claims_of_rider on claims ("riderId", state)`,
    sql`create index claims_of_cash_ride on claims ("cashRideId") where "cashRideId" is not null`,
  ]) {
    await index.execute(db);
  }
}

async function createBooks(db: Schemaless): Promise<void> {
  await db.schema
    .createTable('adjustments')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', userReference)
    .addColumn('operatorId', 'text', userReference)
    .addColumn('note', 'text')
    .execute();
  await db.schema.createIndex('adjustments_of_user').on('adjustments').column('userId').execute();
  await db.schema
    .createTable('ledger')
    .$call(countingKey(db, 'id'))
    .addColumn('at', 'bigint', notNull)
    .addColumn('kind', 'text', notNull)
    .addColumn('debit', 'text', notNull)
    .addColumn('credit', 'text', notNull)
    .addColumn('amount', 'bigint', positiveAmount)
    .addColumn('rideId', 'text')
    .addColumn('riderId', 'text')
    .addColumn('driverId', 'text')
    .addColumn('adjustmentId', 'text')
    .execute();
  await db.schema
    .createTable('balances')
    .addColumn('account', 'text', notNull)
    .addColumn('userId', 'text', userReference)
    .addColumn('amount', 'bigint', notNull)
    .addPrimaryKeyConstraint('balances_key', ['account', 'userId'])
    .execute();
  await db.schema
    .createTable('earnings')
    .addColumn('rideId', 'text', notNull)
    .addColumn('driverId', 'text', userReference)
    .addColumn('kind', 'text', notNull)
    .addColumn('at', 'bigint', notNull)
    .addColumn('day', 'text', notNull)
    .addColumn('fare', 'bigint', notNull)
    .addColumn('commission', 'bigint', notNull)
    .addColumn('payout', 'bigint', notNull)
    .addPrimaryKeyConstraint('earnings_key', ['rideId', 'driverId'])
    .execute();
  await db.schema.createIndex('earnings_by_day').on('earnings').columns(['driverId', 'day']).execute();
  await db.schema
    .createIndex('earnings_by_time')
    .on('earnings')
    .columns(['driverId', 'at', 'rideId'])
    .execute();
}

const appendOnly = {
  sqlite: ['update', 'delete'].map(
    (change) => `create trigger ledger_no_${change} before ${change} on ledger
      begin select raise(abort, 'The ledger is append-only'); end`,
  ),
  postgres: [
    `create function refuse_ledger_change() returns trigger language plpgsql
      as 'begin raise exception ''The ledger is append-only''; end'`,
    `create trigger ledger_no_change before update or delete on ledger
      for each row execute function refuse_ledger_change()`,
  ],
};

export const paymentsMigration: Migration = {
  async up(db: Schemaless) {
    await createWallet(db);
    await createCollection(db);
    await createBooks(db);
    for (const statement of appendOnly[isPostgres(db) ? 'postgres' : 'sqlite'])
      await sql.raw(statement).execute(db);
  },
};
