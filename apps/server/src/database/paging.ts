import { limits, Refusal } from '@ride/contract';
import { type RawBuilder, sql, type SqlBool } from 'kysely';

/** One more than a page, which shows whether another follows. */
export const ROWS_FOR_PAGE = limits.pageSize + 1;

export function readCursor(cursor: string): { rank: number; id: string } {
  const match = /^(-?\d{1,15}):([\w-]*)$/.exec(cursor);
  if (!match) throw Refusal.ofField('cursor', 'invalid');
  return { rank: Number(match[1]), id: match[2] };
}

/** The `where` for rows ordered by a whole number and then an id, both in `direction`. */
export function pastCursor(
  cursor: string | undefined,
  [rankColumn, idColumn]: [string, string],
  direction: 'asc' | 'desc' = 'desc',
): RawBuilder<SqlBool> {
  if (!cursor) return sql`true`;
  const { rank, id } = readCursor(cursor);
  const past = sql.raw(direction === 'desc' ? '<' : '>');
  return sql`(${sql.ref(rankColumn)}, ${sql.ref(idColumn)}) ${past} (${rank}, ${id})`;
}

export function toPage<Row>(
  rows: Row[],
  keyOf: (row: Row) => [rank: number, id: string],
): { items: Row[]; nextCursor: string | null } {
  const items = rows.slice(0, limits.pageSize);
  return { items, nextCursor: rows.length > items.length ? keyOf(items[items.length - 1]).join(':') : null };
}
