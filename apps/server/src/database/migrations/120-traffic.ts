import type { Migration } from 'kysely';
import { bytesType, countingKey, notNull, primaryKey } from './helpers';

export const trafficMigration: Migration = {
  async up(db) {
    await db.schema
      .createTable('drive_samples')
      .$call(countingKey(db, 'id'))
      .addColumn('riderId', 'text', notNull)
      .addColumn('driverId', 'text', notNull)
      .addColumn('endedAt', 'bigint', notNull)
      .addColumn('settled', 'boolean', notNull)
      .addColumn('sample', 'text', notNull)
      .execute();

    await db.schema
      .createTable('speed_models')
      .addColumn('name', 'text', primaryKey)
      .addColumn('bytes', bytesType(db), notNull)
      .execute();

    await db.schema
      .createTable('traffic')
      .addColumn('id', 'integer', primaryKey)
      .addColumn('nextTurnAt', 'bigint', notNull)
      .addColumn('lastEventId', 'bigint', notNull)
      .addColumn('speedsVersion', 'integer', notNull)
      .addColumn('learnedAt', 'bigint', notNull)
      .addColumn('learnedBatch', 'text', notNull)
      .addColumn('folderHash', 'text', notNull)
      .addColumn('slowdown', 'double precision', notNull)
      .addColumn('slowdownAt', 'bigint', notNull)
      .execute();
  },
};
