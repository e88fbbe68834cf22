import { type Kysely, type Migration, sql } from 'kysely';
import { isPostgres, notNull, primaryKey, userReference } from './helpers';

const USERS_AT_ONCE = 1000;
const WORDS_AT_ONCE = 1000;

type User = { id: string } & Record<'searchName' | 'email' | 'phone', string | null>;
type Word = Record<'userId' | 'word' | 'allWords', string>;
type Schema = Kysely<{ users: User; user_words: Word }>;

// The tokeniser as it was in this release. The live one may change; this copy may not.

const UNSPACED =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/u;
const truncate = (text: string, length: number): string => [...text].slice(0, length).join('');
const suffixes = (word: string): string[] => [...word].map((_, start, all) => all.slice(start).join(''));
const tokenise = (text: string): string[] =>
  text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toUpperCase()
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu) ?? [];

function wordRows({ id: userId, searchName, email, phone }: User): Word[] {
  const words = [...new Set(tokenise(`${searchName ?? ''} ${email ?? ''}`))];
  const digits = tokenise(phone ?? '').join('');
  const allWords = truncate(['', digits, ...words].join(' '), 500);
  const entries = new Map<string, string>();
  for (const part of suffixes(digits)) if (part.length >= 4) entries.set(part, '');
  for (const start of words.flatMap((word) => (UNSPACED.test(word) ? suffixes(word) : word)).slice(0, 100))
    entries.set(truncate(start, 24), allWords);
  return Array.from(entries, ([word, allWords]) => ({ userId, word, allWords }));
}

async function indexUsers(db: Schema): Promise<void> {
  const users = db.selectFrom('users').select(['id', 'searchName', 'email', 'phone']).orderBy('id');
  for (let lastId = ''; ;) {
    const batch = await users.where('id', '>', lastId).limit(USERS_AT_ONCE).execute();
    if (batch.length === 0) return;
    const rows = batch.flatMap(wordRows);
    while (rows.length > 0) await db.insertInto('user_words').values(rows.splice(0, WORDS_AT_ONCE)).execute();
    lastId = batch[batch.length - 1].id;
  }
}

async function createUserWords(db: Schema): Promise<void> {
  // Words that begin alike must sort together, whatever the database's language.
  const bytewise = isPostgres(db) ? sql`text collate "C"` : sql`text`;
  await db.schema
    .createTable('user_words')
    .addColumn('userId', 'text', userReference)
    .addColumn('word', bytewise, notNull)
    .addColumn('allWords', 'text', notNull)
    .addPrimaryKeyConstraint('user_words_key', ['userId', 'word'])
    .execute();
  await indexUsers(db);
  await db.schema
    .createIndex('users_by_word')
    .on('user_words')
    .columns(['word', 'userId', 'allWords'])
    .execute();
}

/** What keeps searches, exports and deletions quick however much has been stored. */
export const historyMigration: Migration = {
  async up(db: Schema) {
    await createUserWords(db);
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
