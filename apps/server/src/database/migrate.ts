import { Migrator } from 'kysely';
import { migrations } from '../features/migrations';
import type { Db } from './open-database';

/** All or nothing. On PostgreSQL, Kysely's advisory lock makes servers that start together take turns. */
export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
    allowUnorderedMigrations: true,
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
