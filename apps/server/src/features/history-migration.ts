import { type Kysely, type Migration, sql } from 'kysely';
import { inBatches } from '../database/batches';
import { type Db, engineOf } from '../database/open-database';
import { notNull, primaryKey, userReference } from '../database/portable';
import { addWords } from './accounts/user-words';

const USERS_AT_ONCE = 1000;

async function createUserWords(db: Db): Promise<void> {
  // Words that begin alike must sort together, whatever the database's language.
  const bytewise = engineOf(db) === 'postgres' ? sql`text collate "C"` : sql`text`;
  await db.schema
    .createTable('user_words')
    .addColumn('userId', 'text', userReference)
    .addColumn('word', bytewise, notNull)
    .addColumn('allWords', 'text', notNull)
    .addPrimaryKeyConstraint('user_words_key', ['userId', 'word'])
    .execute();
  const users = db.selectFrom('users').select(['id', 'searchName', 'email', 'phone']).orderBy('id');
  const batches = inBatches(USERS_AT_ONCE, (last?: { id: string }) => users.where('id', '>', last?.id ?? ''));
  for await (const batch of batches) await addWords(db, batch);
  await db.schema
    .createIndex('users_by_word')
    .on('user_words')
    .columns(['word', 'userId', 'allWords'])
    .execute();
}

/** What keeps searches, exports and deletions quick however much has been stored. */
export const historyMigration: Migration = {
  async up(db: Kysely<unknown>) {
    await createUserWords(db as Db);
    await db.schema
      .createTable('erasures')
      .addColumn('userId', 'text', primaryKey)
      .addColumn('identifiers', 'text', notNull)
      .execute();
    await db.schema.createIndex('ledger_by_time').on('ledger').columns(['at', 'id']).execute();
    await db.schema
      .createIndex('auth_verifications_value_idx')
      .on('auth_verifications')
      .column('value')
      .execute();
  },
};
