import type { Core } from '../../core/core';
import type { Db } from '../../database/open-database';
import type { Redactor } from '../accounts/mentions';
import { redactColumn } from '../accounts/redact-column';
import { rewriteNote } from './detail';

/** Takes what operators typed out of the entries about these users or rides, and returns it. */
export async function eraseLoggedNotes(db: Db, targetIds: string[]): Promise<string[]> {
  const notes: string[] = [];
  const entries = await db
    .selectFrom('operator_actions')
    .selectAll()
    .where('targetId', 'in', targetIds)
    .execute();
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

export function redactLoggedNotes(ctx: Pick<Core, 'clock' | 'db'>, redact: Redactor): AsyncGenerator<void> {
  const partly = { by: 'action', rewrite: rewriteNote };
  return redactColumn(
    ctx,
    { table: 'operator_actions', key: 'id', before: 0, text: 'detail', partly },
    redact,
  );
}
