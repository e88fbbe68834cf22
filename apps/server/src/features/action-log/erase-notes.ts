import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Db } from '../../database/open-database';
import { rewriteNote } from './detail';

/** Anything shorter is as likely to be an ordinary word. */
const SHORTEST_MENTION = 4;

async function readIdentifiers(db: Db, userId: string): Promise<string[]> {
  const person = await db
    .selectFrom('users')
    .leftJoin('driver_profiles', 'driver_profiles.userId', 'users.id')
    .select(['email', 'name', 'phone', 'plate'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  return Object.values(person).flatMap((text) => (text && text.length >= SHORTEST_MENTION ? text : []));
}

/** Finds every mention, and some near misses: SQLite knows the case of ASCII letters only. */
function mayMention(column: string, identifiers: string[]): RawBuilder<SqlBool> {
  const patterns = identifiers.map((text) => `%${text.toLowerCase().replace(/[^a-z\d]/gu, '_')}%`);
  const tests = patterns.map((pattern) => sql`lower(${sql.ref(column)}) like ${pattern}`);
  return sql`(${sql.join(tests, sql` or `)})`;
}

async function rewriteLog(
  db: Db,
  where: RawBuilder<SqlBool>,
  rewrite: (note: string) => string | null,
): Promise<void> {
  const entries = await db.selectFrom('operator_actions').selectAll().where(where).execute();
  for (const { id, action, detail } of entries) {
    const kept = detail && rewriteNote(action, detail, rewrite);
    if (kept !== detail)
      await db.updateTable('operator_actions').set({ detail: kept }).where('id', '=', id).execute();
  }
}

/** A note about someone else may name this person too, in the log and in the two places that copy it. */
async function blankMentions(db: Db, identifiers: string[]): Promise<void> {
  const anyOfThem = identifiers.map((text) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')).join('|');
  const mention = new RegExp(`(?<![\\p{L}\\p{N}])(?:${anyOfThem})(?![\\p{L}\\p{N}])`, 'giu');
  const blank = (note: string | null): string | null => note && note.replace(mention, '[deleted]');

  await rewriteLog(db, mayMention('detail', identifiers), blank);
  const adjustments = db.selectFrom('adjustments').selectAll().where(mayMention('note', identifiers));
  for (const { id, note } of await adjustments.execute())
    await db
      .updateTable('adjustments')
      .set({ note: blank(note) })
      .where('id', '=', id)
      .execute();
  const barred = db
    .selectFrom('driver_profiles')
    .select(['userId', 'rejectReason'])
    .where('status', 'in', ['rejected', 'suspended'])
    .where(mayMention('rejectReason', identifiers));
  for (const { userId, rejectReason } of await barred.execute())
    await db
      .updateTable('driver_profiles')
      .set({ rejectReason: blank(rejectReason) })
      .where('userId', '=', userId)
      .execute();
}

/** What operators typed about a person or their rides goes. Who did what, and the amounts, stay. */
export async function eraseNotes(db: Db, userId: string): Promise<void> {
  const theirRides = db
    .selectFrom('rides')
    .select('id')
    .where((eb) =>
      eb.or([eb('riderId', '=', userId), eb('driverId', '=', userId), eb('formerDriverId', '=', userId)]),
    );
  const aboutRides = new Set<string>();
  await rewriteLog(db, sql`"targetId" = ${userId}`, () => null);
  await rewriteLog(db, sql`"targetId" in ${theirRides}`, (note) => {
    aboutRides.add(note);
    return null;
  });
  // The books keep a refund's or a waiver's note under the rider, though it may be about the driver.
  if (aboutRides.size > 0)
    await db
      .updateTable('adjustments')
      .set({ note: null })
      .where('userId', 'in', theirRides.clearSelect().select('riderId'))
      .where('note', 'in', [...aboutRides])
      .execute();
  const identifiers = await readIdentifiers(db, userId);
  if (identifiers.length > 0) await blankMentions(db, identifiers);
}
