import type { Migration } from 'kysely';
import { countingKey, notNull, userReference } from './helpers';

export const actionLogMigration: Migration = {
  async up(db) {
    await db.schema
      .createTable('operator_actions')
      .$call(countingKey(db, 'id'))
      .addColumn('at', 'bigint', notNull)
      .addColumn('operatorId', 'text', userReference)
      .addColumn('action', 'text', notNull)
      .addColumn('targetId', 'text')
      .addColumn('detail', 'text')
      .execute();
    await db.schema.createIndex('actions_by_target').on('operator_actions').column('targetId').execute();
  },
};
