import { type CreateTableBuilder, type Kysely, type Migration, sql } from 'kysely';
import { countingKey, notNull, primaryKey } from './helpers';

const USERS_AT_ONCE = 1000;
const RECENT_RATINGS_MS = 30 * 86_400_000;

type Schema = Kysely<{
  users: { id: string; name: string | null };
  user_words: Record<'userId' | 'word' | 'allWords', string>;
}>;
type Table = CreateTableBuilder<string, string>;

const unserved = sql`(status = 'no_driver' or (status = 'cancelled' and "acceptedAt" is null and "cancelledAt" - "requestedAt" >= 30000))`;

const withCounters = (table: Table): Table =>
  ['rides', 'completed', 'unserved', 'pickups', 'waitMs', 'fares', 'commission'].reduce(
    (built, name) => built.addColumn(name, 'bigint', (column) => column.notNull().defaultTo(0)),
    table,
  );

/** By the quarter of an hour, which lies within one day in every time zone: the city is not known here. */
export async function countHistory<Tables>(db: Kysely<Tables>): Promise<void> {
  const pickedUp = sql`"arrivedAt" >= "requestedAt" and "firstPickupLat" is null`;
  await sql`insert into pending_totals (at, rides, completed, unserved, pickups, "waitMs")
    select "requestedAt" / 900000 * 900000, count(*), count(*) filter (where status = 'completed'),
      count(*) filter (where ${unserved}), count(*) filter (where ${pickedUp}),
      sum(case when ${pickedUp} then "arrivedAt" - "requestedAt" else 0 end)
    from rides where status in ('completed', 'cancelled', 'no_driver') group by 1`.execute(db);
  await sql`insert into pending_totals (at, fares, commission)
    select at / 900000 * 900000,
      sum(case when kind in ('payout', 'commission', 'cancel_fee') then amount
        when credit = 'corrections' then -amount else 0 end),
      sum(case when credit = 'commission' then amount when debit = 'commission' then -amount else 0 end)
    from ledger group by 1`.execute(db);
}

// The search's other spellings as they were in this release. The live ones may change; this copy may not.
function otherSpellings(name: string): string[] {
  const text = name.normalize('NFKD').toLowerCase();
  const spelledOut = text.replace(/([aou])\u0308/g, '$1e');
  const shortened = text.replace(/([aou])e/g, '$1');
  if (spelledOut === text && shortened === text) return [];
  const plain = `${spelledOut} ${shortened}`.replace(/\p{M}/gu, '').toUpperCase().toLowerCase();
  return [...new Set(plain.match(/[\p{L}\p{N}]+/gu))];
}

const truncate = (text: string, length: number): string => [...text].slice(0, length).join('');

async function addSpellings(db: Schema, userId: string, spellings: string[]): Promise<void> {
  const known = await db
    .selectFrom('user_words')
    .select('allWords')
    .where('userId', '=', userId)
    .where('allWords', '!=', '')
    .executeTakeFirst();
  const added = spellings.filter((word) => !known?.allWords.split(' ').includes(word));
  if (!known || added.length === 0) return;
  const allWords = truncate([known.allWords, ...added].join(' '), 500);
  await db
    .updateTable('user_words')
    .set({ allWords })
    .where('userId', '=', userId)
    .where('allWords', '!=', '')
    .execute();
  await db
    .insertInto('user_words')
    .values(added.map((word) => ({ userId, word: truncate(word, 24), allWords })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

async function indexSpellings(db: Schema): Promise<void> {
  const users = db.selectFrom('users').select(['id', 'name']).orderBy('id').limit(USERS_AT_ONCE);
  for (let lastId = ''; ;) {
    const batch = await users.where('id', '>', lastId).execute();
    if (batch.length === 0) return;
    for (const { id, name } of batch) {
      const spellings = otherSpellings(name ?? '');
      if (spellings.length > 0) await addSpellings(db, id, spellings);
    }
    lastId = batch[batch.length - 1].id;
  }
}

export const daysWorkMigration: Migration = {
  async up(db: Kysely<unknown>) {
    await db.schema.alterTable('driver_profiles').addColumn('licenceExpiresOn', 'text').execute();
    await db.schema
      .createTable('pending_totals')
      .$call(countingKey(db, 'id'))
      .addColumn('at', 'bigint', notNull)
      .$call(withCounters)
      .execute();
    await db.schema
      .createTable('day_totals')
      .addColumn('day', 'text', primaryKey)
      .$call(withCounters)
      .execute();
    for (const statement of [
      sql`create index drivers_by_expiry on driver_profiles (status, "licenceExpiresOn", "userId")
        where "licenceExpiresOn" is not null`,
      sql`create index ratings_of_user on ratings ("toUserId", "createdAt", "rideId")`,
      sql`create index balances_by_amount on balances (account, amount, "userId")`,
      sql`create index rides_completed_by_time on rides ("requestedAt", id) where status = 'completed'`,
      sql`create index rides_cancelled_by_time on rides ("requestedAt", id) where status = 'cancelled'`,
      sql`create index rides_unserved_by_time on rides ("requestedAt", id) where ${unserved}`,
      sql`insert into ride_flags ("rideId", flag, queue, "raisedAt")
        select "rideId", 'low_rating', 'ratings', max("createdAt") from ratings
        where stars <= 2 and "createdAt" > (select max("createdAt") from ratings) - ${sql.lit(RECENT_RATINGS_MS)}
        group by "rideId"`,
    ]) {
      await statement.execute(db);
    }
    await countHistory(db);
    await indexSpellings(db as Schema);
  },
};
