import { type SelectQueryBuilder, sql } from 'kysely';
import type { Core } from '../../core/core';
import { inBatches } from '../../database/batches';
import type { Db } from '../../database/open-database';
import { lockRows } from '../../database/portable';
import type { Tables } from '../../database/tables';
import { transact } from '../../database/transact';
import type { Redactor } from './mentions';

const ROWS_AT_ONCE = 250;

/** A column of free text. `before` precedes every key. */
export interface TextColumn {
  table: keyof Tables;
  key: string;
  before: string | number;
  text: string;
  /** For a column where only part of the text was typed. `by` names the column that says which part. */
  partly?: { by: string; rewrite(kind: string, text: string, redact: Redactor): string | null };
}

interface TextRow {
  key: string | number;
  kind: string;
  text: string | null;
}

/** Redacts every row of a column, in small steps: no index can find a mention. Call it on your own table. */
export async function* redactColumn(
  ctx: Pick<Core, 'clock' | 'db'>,
  column: TextColumn,
  redact: Redactor,
): AsyncGenerator<void> {
  const { table, partly } = column;
  const [key, text] = [sql.ref<TextRow['key']>(column.key), sql.ref<TextRow['text']>(column.text)];
  const kind = partly ? sql.ref<string>(partly.by) : sql.lit('');
  const selectRows = (db: Db): SelectQueryBuilder<Tables, keyof Tables, TextRow> =>
    db.selectFrom(table).select([key.as('key'), text.as('text'), kind.as('kind')]);
  const batches = inBatches(ROWS_AT_ONCE, (last?: TextRow) =>
    selectRows(ctx.db)
      .where(key, '>', last?.key ?? column.before)
      .orderBy(key),
  );
  for await (const rows of batches) {
    for (const row of rows) {
      if (!row.text || redact(row.text) === row.text) continue;
      await transact(ctx, async ({ db }) => {
        // Read again under a lock: another deletion may be redacting another name in the same text.
        const current = await selectRows(db).where(key, '=', row.key).$call(lockRows(db)).executeTakeFirst();
        if (!current?.text) return;
        const redacted = partly ? partly.rewrite(current.kind, current.text, redact) : redact(current.text);
        await sql`update ${sql.table(table)} set ${text} = ${redacted} where ${key} = ${row.key}`.execute(db);
      });
    }
    yield;
  }
}
