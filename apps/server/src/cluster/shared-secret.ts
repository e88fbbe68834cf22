import type { Config } from '../config/config';
import { newSecret, readSecret } from '../config/data-folder';
import type { Db } from '../database/open-database';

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
