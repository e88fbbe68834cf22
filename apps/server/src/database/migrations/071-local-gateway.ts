import type { Kysely, Migration } from 'kysely';
import { notNull, primaryKey } from './helpers';

export const localGatewayMigration: Migration = {
  async up({ schema }: Kysely<unknown>) {
    await schema
      .createTable('local_gateway_cards')
      .addColumn('ref', 'text', primaryKey)
      .addColumn('setupKey', 'text', (column) => column.notNull().unique())
      .addColumn('returnUrl', 'text', notNull)
      .addColumn('kind', 'text')
      .addColumn('brand', 'text')
      .addColumn('last4', 'text')
      .addColumn('forgotten', 'boolean', notNull)
      .execute();
    await schema
      .createTable('local_gateway_calls')
      .addColumn('key', 'text', primaryKey)
      .addColumn('kind', 'text', notNull)
      .addColumn('cardRef', 'text')
      .addColumn('targetRef', 'text', notNull)
      .addColumn('amount', 'bigint', notNull)
      .addColumn('currency', 'text')
      .addColumn('declinedFor', 'text')
      .execute();
    await schema
      .createIndex('local_gateway_calls_by_target')
      .on('local_gateway_calls')
      .column('targetRef')
      .execute();
  },
};
