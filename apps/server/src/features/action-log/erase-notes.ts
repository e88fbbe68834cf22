import { type RawBuilder, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { Context } from '../../context';
import { inBatches } from '../../database/batches';
import type { Db } from '../../database/open-database';
import { lockRows } from '../../database/portable';
import { transact } from '../../database/transact';
import type { Erasure } from '../accounts/erasures';
import { type Identity, tellingParts } from '../accounts/identity';
import { mentionBlanker } from '../accounts/mentions';
import { allRidesOf } from '../rides/history';
import type { Tables } from '../tables';
import { rewriteNote } from './detail';

const RIDES_AT_ONCE = 100;
const NOTES_AT_ONCE = 250;

/** The log, and the two places that copy what an operator typed. `before` precedes every key. */
const NOTE_PLACES = [
  { table: 'operator_actions', key: 'id', before: 0, text: 'detail', action: sql.ref('action') },
  { table: 'adjustments', key: 'id', before: '', text: 'note', action: sql.lit('') },
  { table: 'driver_profiles', key: 'userId', before: '', text: 'rejectReason', action: sql.lit('') },
] as const;

interface Note {
  key: string | number;
  action: string;
  text: string | null;
}

/** Returns the notes that it took out. */
async function eraseFromLog(db: Db, where: RawBuilder<SqlBool>): Promise<string[]> {
  const notes: string[] = [];
  const entries = await db.selectFrom('operator_actions').selectAll().where(where).execute();
  for (const { id, action, detail } of entries) {
    const kept =
      detail &&
      rewriteNote(action, detail, (note) => {
        notes.push(note);
        return null;
      });
    if (kept !== detail)
      await db.updateTable('operator_actions').set({ detail: kept }).where('id', '=', id).execute();
  }
  return notes;
}

async function eraseRideNotes(db: Db, rideIds: string[]): Promise<void> {
  const notes = await eraseFromLog(db, sql`"targetId" in (${sql.join(rideIds)})`);
  if (notes.length === 0) return;
  // The books keep a refund's or a waiver's note under the rider, though it may be about the driver.
  await db
    .updateTable('adjustments')
    .set({ note: null })
    .where('userId', 'in', db.selectFrom('rides').select('riderId').where('id', 'in', rideIds))
    .where('note', 'in', notes)
    .execute();
}

/** A note about someone else may name this person too. No index can find that, so every note is read. */
async function* blankMentions(ctx: Context, identity: Identity): AsyncGenerator<void> {
  const blank = mentionBlanker(await tellingParts(ctx.db, identity), ctx.city.info.country);
  for (const place of NOTE_PLACES) {
    const [key, text] = [sql.ref<Note['key']>(place.key), sql.ref<Note['text']>(place.text)];
    const selectNotes = (db: Db): SelectQueryBuilder<Tables, typeof place.table, Note> =>
      db
        .selectFrom(place.table)
        .select([key.as('key'), text.as('text'), place.action.$castTo<string>().as('action')]);
    const batches = inBatches(NOTES_AT_ONCE, (last?: Note) =>
      selectNotes(ctx.db)
        .where(key, '>', last?.key ?? place.before)
        .orderBy(key),
    );
    for await (const notes of batches) {
      for (const note of notes) {
        if (!note.text || blank(note.text) === note.text) continue;
        await transact(ctx, async ({ db }) => {
          // Read again under a lock: another deletion may be blanking another name in the same note.
          const current = await selectNotes(db)
            .where(key, '=', note.key)
            .$call(lockRows(db))
            .executeTakeFirst();
          if (!current?.text) return;
          await sql`update ${sql.table(place.table)} set ${text} = ${rewriteNote(current.action, current.text, blank)}
            where ${key} = ${note.key}`.execute(db);
        });
      }
      yield;
    }
  }
}

/** What operators typed about a person or their rides goes. Who did what, and the amounts, stay. */
export async function* eraseNotes(ctx: Context, { userId, identity }: Erasure): AsyncGenerator<void> {
  await transact(ctx, ({ db }) => eraseFromLog(db, sql`"targetId" = ${userId}`));
  for await (const { rideIds } of allRidesOf(ctx.db, userId, RIDES_AT_ONCE)) {
    await transact(ctx, ({ db }) => eraseRideNotes(db, rideIds));
    yield;
  }
  yield* blankMentions(ctx, identity);
}
