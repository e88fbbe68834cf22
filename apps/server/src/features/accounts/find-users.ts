import { comparableCode, Refusal, toE164 } from '@ride/contract';
import { type RawBuilder, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { Core } from '../../core/core';
import type { Db } from '../../database/open-database';
import { pastCursor, readCursor, ROWS_FOR_PAGE, toPage } from '../../database/paging';
import type { Tables } from '../../database/tables';
import { indexed, isUnspaced, wordsIn } from './user-words';
import { type AccountRow, selectAccounts } from './users';

type Page = { items: AccountRow[]; nextCursor: string | null };

/** Of the typed words, so many are counted, and so far, to find the one that fewest people have. */
const WORDS_COMPARED = 4;
const COUNTED_UP_TO = 500;
const RARE_ENOUGH = 100;
const LAST_CHARACTER = '\u{10FFFF}';

const isNumber = (word: string): boolean => /^\d+$/.test(word);

const isDriver = (userId: string): RawBuilder<SqlBool> =>
  sql`exists (select 1 from driver_profiles where driver_profiles."userId" = ${sql.ref(userId)})`;

/** Undefined unless the text is an id, a whole address or a whole phone number. */
function exactMatch(ctx: Pick<Core, 'city'>, text: string): RawBuilder<SqlBool> | undefined {
  if (/^[\da-f]{8}-[\da-f-]{27}$/.test(text)) return sql`id = ${text}`;
  if (/^\S+@\S+\.[a-z]{2,}$/.test(text)) return sql`email = ${text}`;
  const phone = /\p{L}/u.test(text) ? null : toE164(text, ctx.city.info.country);
  return phone ? sql`phone = ${phone}` : undefined;
}

async function newestFirst(db: Db, match: RawBuilder<SqlBool>, cursor?: string): Promise<Page> {
  const rows = await selectAccounts(db)
    .where(match)
    .where(pastCursor(cursor, ['createdAt', 'id']))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(ROWS_FOR_PAGE)
    .execute();
  return toPage(rows, (row) => [row.createdAt, row.id]);
}

/** Where the walk along the index stands: at a stored word that starts with the typed one. */
interface Position {
  typed: string;
  word: string;
  userId: string;
}

const startOf = (typed: string): Position => ({ typed, word: indexed(typed), userId: '' });

function wordsPast(
  db: Db,
  { typed, word, userId }: Position,
): SelectQueryBuilder<Tables, 'user_words', { word: string; userId: string }> {
  return db
    .selectFrom('user_words')
    .select(['word', 'userId'])
    .where(sql<SqlBool>`(word, "userId") > (${word}, ${userId})`)
    .where('word', '<', indexed(typed) + LAST_CHARACTER)
    .orderBy('word')
    .orderBy('userId');
}

async function rarestOf(db: Db, words: string[]): Promise<string> {
  const compared = words.toSorted((a, b) => b.length - a.length).slice(0, WORDS_COMPARED);
  if (compared.length === 1) return compared[0];
  let rarest = { word: compared[0], count: COUNTED_UP_TO };
  for (const word of compared) {
    const { count } = await db
      .selectFrom(wordsPast(db, startOf(word)).limit(rarest.count).as('found'))
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .executeTakeFirstOrThrow();
    if (count < rarest.count) rarest = { word, count };
    if (count < RARE_ENOUGH) break;
  }
  return rarest.word;
}

function readPosition(cursor: string, leads: string[]): Position {
  const { rank, id } = readCursor(cursor);
  const [, userId = '', encoded = ''] = /^([^_]*)_(.*)$/.exec(id) ?? [];
  const word = Buffer.from(encoded, 'base64url').toString();
  const typed = leads.at(rank);
  if (!typed || !word.startsWith(indexed(typed)) || /\p{C}/u.test(word))
    throw Refusal.ofField('cursor', 'invalid');
  return { typed, word, userId };
}

/** Walks the index from the rarest typed word, so whole words come before longer ones that start with them. */
async function byWords(db: Db, words: string[], onlyDrivers: boolean, cursor?: string): Promise<Page> {
  const isPhone = words.every(isNumber);
  const leads = isPhone ? [words.join('').replace(/^0+(?=.)/, '')] : words.filter((word) => !isNumber(word));
  const position = cursor ? readPosition(cursor, leads) : startOf(await rarestOf(db, leads));
  let query = wordsPast(db, position);
  if (onlyDrivers) query = query.where(isDriver('user_words.userId'));
  for (const word of isPhone ? [] : words) {
    query = query.where('allWords', 'like', isNumber(word) || isUnspaced(word) ? `%${word}%` : `% ${word}%`);
  }
  const found = await query
    .where(
      sql<SqlBool>`not exists (select 1 from user_words earlier where earlier."userId" = user_words."userId"
        and earlier.word >= ${indexed(position.typed)} and earlier.word < user_words.word)`,
    )
    .limit(ROWS_FOR_PAGE)
    .execute();
  const { items, nextCursor } = toPage(found, ({ word, userId }) => [
    leads.indexOf(position.typed),
    `${userId}_${Buffer.from(word).toString('base64url')}`,
  ]);
  const ids = items.map(({ userId }) => userId);
  const users = ids.length === 0 ? [] : await selectAccounts(db).where('id', 'in', ids).execute();
  return { items: users.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)), nextCursor };
}

/** By id, address, phone or plate; by the starts of words in a name or address; or by part of a phone number. */
export async function findUsers(
  ctx: Pick<Core, 'city' | 'db'>,
  query: string,
  cursor?: string,
  { onlyDrivers = false } = {},
): Promise<Page> {
  const { db } = ctx;
  const matching = (match: RawBuilder<SqlBool>): Promise<Page> =>
    newestFirst(db, onlyDrivers ? sql`${match} and ${isDriver('users.id')}` : match, cursor);
  if (!query) return matching(sql`true`);
  const match = exactMatch(ctx, query.toLowerCase());
  const exact = match && (await matching(match));
  // Half a phone number or address may look like a whole one.
  if (exact?.items.length) return exact;
  const byPlate = await matching(
    sql`id in (select "userId" from driver_profiles where "plateKey" = ${comparableCode(query)})`,
  );
  // A plate of letters alone may spell a name, and must not hide those who have it.
  if (byPlate.items.length > 0 && /\d/.test(query)) return byPlate;
  const words = wordsIn(query);
  const named = words.length > 0 ? await byWords(db, words, onlyDrivers, cursor) : undefined;
  return named?.items.length ? named : byPlate;
}
