import type { Migration } from 'kysely';
import { notNull, primaryKey, userReference } from './helpers';

export const accountsMigration: Migration = {
  async up(db) {
    await db.schema
      .createTable('users')
      .addColumn('id', 'text', primaryKey)
      .addColumn('authSubject', 'text', (column) => column.unique())
      .addColumn('email', 'text', (column) => column.unique())
      .addColumn('name', 'text')
      .addColumn('searchName', 'text')
      .addColumn('phone', 'text')
      .addColumn('emergencyContact', 'text')
      .addColumn('isOperator', 'boolean', (column) => column.notNull().defaultTo(false))
      .addColumn('activeMode', 'text', (column) => column.notNull().defaultTo('rider'))
      .addColumn('ratingSum', 'integer', (column) => column.notNull().defaultTo(0))
      .addColumn('ratingCount', 'integer', (column) => column.notNull().defaultTo(0))
      .addColumn('createdAt', 'bigint', notNull)
      .addColumn('blockedAt', 'bigint')
      .addColumn('deletedAt', 'bigint')
      .execute();
    await db.schema.createIndex('users_by_age').on('users').columns(['createdAt', 'id']).execute();
    await db.schema.createIndex('users_by_phone').on('users').column('phone').execute();

    await db.schema
      .createTable('saved_places')
      .addColumn('id', 'text', primaryKey)
      .addColumn('userId', 'text', userReference)
      .addColumn('label', 'text', notNull)
      .addColumn('address', 'text', notNull)
      .addColumn('lat', 'double precision', notNull)
      .addColumn('lng', 'double precision', notNull)
      .addColumn('createdAt', 'bigint', notNull)
      .execute();
    await db.schema.createIndex('saved_places_by_user').on('saved_places').column('userId').execute();
  },
};
