import type { Migration } from 'kysely';
import type { Config } from '../config/config';
import { newSecret, readSecret } from '../config/data-folder';
import type { Db } from '../database/open-database';
import { notNull, primaryKey } from '../database/portable';

export interface SharedSecretTables {
  /** At most one row. It stays empty on SQLite, and wherever AUTH_SECRET is set. */
  shared_secret: { id: 1; secret: string };
}

export const sharedSecretMigration: Migration = {
  async up(db) {
    await db.schema
      .createTable('shared_secret')
      .addColumn('id', 'integer', primaryKey)
      .addColumn('secret', 'text', notNull)
      .execute();
  },
};

/** The first server to ask brings its data folder's secret, or a new one, and every server then uses that. */
export async function shareSecret(db: Db, { authSecret, dataDir }: Config): Promise<string> {
  if (authSecret) return authSecret;
  const { secret } = await db
    .insertInto('shared_secret')
    .values({ id: 1, secret: readSecret(dataDir) ?? newSecret() })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ id: 1 }))
    .returning('secret')
    .executeTakeFirstOrThrow();
  return secret;
}
