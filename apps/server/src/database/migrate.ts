import { Migrator } from 'kysely';
import { migrations } from './migrations';
import type { Db } from './open-database';

/** Kysely's words for a migration that the database has had and this release lacks. */
const UNKNOWN_MIGRATION = /previously executed migration (\S+) is missing/;

export function fromNewerRelease(migration: string): Error {
  return new Error(
    `it comes from a newer release, which added "${migration}". Use that release or a later one`,
  );
}

/** All or nothing. On PostgreSQL, Kysely's advisory lock makes servers that start together take turns. */
export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
    allowUnorderedMigrations: true,
  });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  const unknown = UNKNOWN_MIGRATION.exec(String(error));
  throw unknown ? fromNewerRelease(unknown[1]) : error;
}
