import { isDeepStrictEqual } from 'node:util';
import type Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import type { Db } from '../database/open-database';

const ROWS_AT_ONCE = 2000;
const PHOTOS_AT_ONCE = 20;

interface Column {
  name: string;
  type: string;
  isKey: boolean;
  isCounted: boolean;
}

export interface Table {
  name: string;
  columns: Column[];
  /** The other tables that its foreign keys point at. */
  parents: string[];
}

type Row = Record<string, unknown>;

/** Every table of a PostgreSQL database but the record of migrations, each after those that it refers to. */
export async function listTables(db: Db): Promise<Table[]> {
  const { rows } = await sql<Table>`
    select t.relname as name,
      (select json_agg(json_build_object(
          'name', attname, 'type', atttypid::regtype::text, 'isCounted', attidentity <> '',
          'isKey', exists (select from pg_index where indrelid = t.oid and indisprimary and attnum = any(indkey))
        ) order by attnum)
        from pg_attribute where attrelid = t.oid and attnum > 0 and not attisdropped) as columns,
      array(select parent.relname::text from pg_constraint join pg_class parent on parent.oid = confrelid
        where conrelid = t.oid and confrelid <> t.oid) as parents
    from pg_class t
    where t.relkind = 'r' and t.relnamespace = current_schema()::text::regnamespace
      and t.relname not like 'kysely\\_%'
    order by 1`.execute(db);
  const ordered = new Set<Table>();
  const add = (table: Table): void => {
    for (const parent of rows) if (table.parents.includes(parent.name)) add(parent);
    ordered.add(table);
  };
  rows.forEach(add);
  return [...ordered];
}

/** A value from SQLite, as PostgreSQL gives it back from a column of this type. */
function asStored(value: unknown, { type }: Column): unknown {
  if (value === null) return null;
  if (type === 'boolean') return value === 1;
  if (type === 'jsonb') return JSON.parse(String(value));
  return type.startsWith('timestamp') ? new Date(value as string) : value;
}

const batchSizeOf = ({ columns }: Table): number =>
  columns.some(({ type }) => type === 'bytea') ? PHOTOS_AT_ONCE : ROWS_AT_ONCE;

async function insertRows(target: Db, { name, columns }: Table, rows: Row[]): Promise<void> {
  const lists = columns.map((column) => {
    const values = rows.map((row) => row[column.name]);
    // JSON travels as the text that it is: the driver would read an array as one more dimension.
    const list = column.type === 'jsonb' ? values : values.map((value) => asStored(value, column));
    return sql`${list}::${sql.raw(column.type)}[]`;
  });
  const names = sql.join(columns.map((column) => sql.id(column.name)));
  await sql`insert into ${sql.id(name)} (${names}) select * from unnest(${sql.join(lists)})`.execute(target);
}

/** Returns the number of rows. */
export async function copyTable(source: Sqlite.Database, target: Db, table: Table): Promise<number> {
  let [batch, copied] = [[] as Row[], 0];
  for (const row of source.prepare<[], Row>(`select * from "${table.name}"`).iterate()) {
    copied++;
    if (batch.push(row) < batchSizeOf(table)) continue;
    await insertRows(target, table, batch);
    batch = [];
  }
  await insertRows(target, table, batch);
  for (const { name } of table.columns.filter(({ isCounted }) => isCounted)) {
    await sql`
      select setval(pg_get_serial_sequence(quote_ident(${table.name}), ${name}), coalesce(max(${sql.id(name)}), 0) + 1, false)
      from ${sql.id(table.name)}`.execute(target);
  }
  return copied;
}

/** Reads every row back, inside the caller's transaction, and throws unless it equals its original. */
export async function checkTable(source: Sqlite.Database, target: Db, table: Table): Promise<void> {
  const keys = table.columns.filter(({ isKey }) => isKey).map(({ name }) => name);
  const byKey = keys.map((key) => `"${key}" = ?`).join(' and ');
  const find = source.prepare<unknown[], Row>(`select * from "${table.name}" where ${byKey}`);
  const isCopy = (row: Row, original: Row | undefined): boolean =>
    original !== undefined &&
    Object.keys(original).length === table.columns.length &&
    table.columns.every((column) =>
      isDeepStrictEqual(row[column.name], asStored(original[column.name], column)),
    );

  let unseen = Number(source.prepare(`select count(*) from "${table.name}"`).pluck().get());
  await sql`declare copied cursor for select * from ${sql.id(table.name)}`.execute(target);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(batchSizeOf(table))} from copied`.execute(target);
    if (rows.length === 0) break;
    unseen -= rows.length;
    for (const row of rows) {
      const key = keys.map((name) => row[name]);
      if (!isCopy(row, find.get(...key))) throw new Error(`row ${key.join(' ')} differs from its original`);
    }
  }
  await sql`close copied`.execute(target);
  if (unseen !== 0) throw new Error('the number of rows differs from the original');
}
