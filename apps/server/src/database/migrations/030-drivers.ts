import { type Migration, sql } from 'kysely';
import { bytesType, notNull, primaryKey, userReference } from './helpers';

export const driversMigration: Migration = {
  async up(db) {
    await db.schema
      .createTable('driver_profiles')
      .addColumn('userId', 'text', (column) => userReference(column).primaryKey())
      .addColumn('status', 'text', notNull)
      .addColumn('vehicleType', 'text', notNull)
      .addColumn('make', 'text', notNull)
      .addColumn('plate', 'text', notNull)
      .addColumn('plateKey', 'text', notNull)
      .addColumn('licenceNo', 'text', notNull)
      .addColumn('licenceHash', 'text', notNull)
      .addColumn('licencePhotoId', 'text', notNull)
      .addColumn('registrationPhotoId', 'text', notNull)
      .addColumn('selfiePhotoId', 'text', notNull)
      .addColumn('rejectReason', 'text')
      .addColumn('appliedAt', 'bigint', notNull)
      .addColumn('online', 'boolean', (column) => column.notNull().defaultTo(false))
      .addColumn('offlineReason', 'text')
      .addColumn('lastLat', 'double precision')
      .addColumn('lastLng', 'double precision')
      .addColumn('lastSeenAt', 'bigint')
      .execute();
    const index = (name: string, columns: string[]): ReturnType<typeof db.schema.createIndex> =>
      db.schema.createIndex(name).on('driver_profiles').columns(columns);
    await index('drivers_by_status', ['status', 'appliedAt', 'userId']).execute();
    await index('drivers_by_plate', ['plateKey']).execute();
    await index('drivers_by_licence', ['licenceHash']).execute();
    await index('one_approved_driver_per_plate', ['plateKey'])
      .unique()
      .where(sql.ref('status'), '=', 'approved')
      .execute();

    await db.schema
      .createTable('photos')
      .addColumn('id', 'text', primaryKey)
      .addColumn('userId', 'text', userReference)
      .addColumn('kind', 'text', notNull)
      .addColumn('createdAt', 'bigint', notNull)
      .addColumn('jpeg', bytesType(db), notNull)
      .execute();
    await db.schema.createIndex('photos_by_user').on('photos').columns(['userId', 'kind']).execute();

    await db.schema.createTable('suspended_licences').addColumn('licenceHash', 'text', primaryKey).execute();
  },
};
