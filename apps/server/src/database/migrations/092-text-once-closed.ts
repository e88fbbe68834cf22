import type { Migration } from 'kysely';

export const textOnceClosedMigration: Migration = {
  up: ({ schema }) => schema.alterTable('safety_reports').addColumn('textOnceClosed', 'text').execute(),
};
