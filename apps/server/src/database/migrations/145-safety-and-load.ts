import type { Migration } from 'kysely';

export const safetyAndLoadMigration: Migration = {
  async up({ schema }) {
    await schema.alterTable('safety_reports').addColumn('repeatedAt', 'bigint').execute();
    await schema
      .createIndex('safety_reports_of_reporter')
      .on('safety_reports')
      .columns(['reporterId', 'category', 'status', 'createdAt'])
      .execute();
    await schema.alterTable('driver_profiles').addColumn('formerName', 'text').execute();
    // So that a long track can be read a part at a time.
    await schema.dropIndex('location_pings_of_ride').execute();
    await schema
      .createIndex('location_pings_of_ride')
      .on('location_pings')
      .columns(['rideId', 'at'])
      .execute();
  },
};
