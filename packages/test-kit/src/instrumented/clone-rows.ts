import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../../../apps/server/src/database/open-database';

type Sql = RawBuilder<unknown>;

/** A table of `n`, from 0 up to and not including `count`. */
export function numbers(count: number): Sql {
  return sql`(with recursive counted (n) as (
    select cast(0 as bigint) union all select n + 1 from counted where n < ${sql.lit(count - 1)}
  ) select n from counted)`;
}

/** An id of the usual length that begins as `stem` does. Ids that rise keep a bulk insert quick. */
export function numberedId(stem: Sql, n: Sql): Sql {
  return sql`substr(${stem}, 1, 24) || cast(100000000000 + ${n} as text)`;
}

export interface Cloning {
  table: string;
  /** Picks the real rows, which `changes` and `fits` know as `model`. */
  models: Sql;
  /** A row, known as `c`, for each clone. */
  clones: Sql;
  fits?: Sql;
  /** New values by column. A null stays null. */
  changes: Record<string, Sql>;
}

/** Copies real rows in one statement, whatever columns their table has. */
export async function cloneRows(db: Db, { table, models, clones, fits, changes }: Cloning): Promise<void> {
  const { columns } = (await db.introspection.getTables()).filter(({ name }) => name === table)[0];
  const copied = columns
    .filter(({ name, dataType }) => name !== 'id' || dataType.toLowerCase() === 'text')
    .map(({ name }) => name);
  const values = copied.map((name) => {
    const original = sql.ref(`model.${name}`);
    return name in changes ? sql`case when ${original} is not null then ${changes[name]} end` : original;
  });
  await sql`create temp table model as select * from ${sql.table(table)} where ${models}`.execute(db);
  await sql`insert into ${sql.table(table)} (${sql.join(copied.map((name) => sql.ref(name)))})
    select ${sql.join(values)} from ${clones} c cross join model where ${fits ?? sql`true`}`.execute(db);
  await sql`drop table model`.execute(db);
}
