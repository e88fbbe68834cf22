import { type Compilable, type CompiledQuery, type Expression, type Insertable, sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { type Db, engineOf } from './open-database';
import type { Tables } from './tables';

type Fields = Record<string, unknown>;

/**
 * What a query is built from in place of its values. Each is an SQL expression, so the type checker lets it
 * into a query, and refuses to compare it or calculate with it.
 */
export type Placeholders<Values> = { [Name in keyof Values]: Expression<Exclude<Values[Name], undefined>> };

/** Marks, among a compiled query's parameters, where a value goes. */
class Parameter {
  constructor(
    readonly row: number,
    readonly name: string,
  ) {}
}

/** As in Kysely, a field that is undefined is left out. */
const namesOf = (row: Fields): string[] => Object.keys(row).filter((name) => row[name] !== undefined);

/** Keeps the SQL that `build` makes for each engine, list of fields and number of rows. */
function compiledByShape<Result>(
  build: (db: Db, placeholders: Fields[]) => Compilable<Result>,
): (db: Db, rows: readonly object[]) => Promise<Result[]> {
  const byShape = new LRUCache<string, CompiledQuery<Result>>({ max: 200 });
  return async (db, given) => {
    const rows = given as readonly Fields[];
    const names = namesOf(rows[0]);
    const shape = `${engineOf(db)} ${rows.length} ${names.join()}`;
    let compiled = byShape.get(shape);
    if (!compiled) {
      const placeholdersOf = (row: number): Fields =>
        Object.fromEntries(names.map((name) => [name, sql.val(new Parameter(row, name))]));
      compiled = build(db, Array.from(rows.keys(), placeholdersOf)).compile();
      byShape.set(shape, compiled);
    }
    const parameters = compiled.parameters.map((value) =>
      value instanceof Parameter ? rows[value.row][value.name] : value,
    );
    const { query, queryId } = compiled;
    return (await db.executeQuery<Result>({ sql: compiled.sql, query, queryId, parameters })).rows;
  };
}

/**
 * For queries that every ride runs: building one takes Kysely longer than SQLite takes to answer it.
 * `build` runs once for each list of fields: `precompiled((db, { id }: Placeholders<{ id: string }>) => …)`.
 */
export function precompiled<Values extends object, Result>(
  build: (db: Db, values: Placeholders<Values>) => Compilable<Result>,
): (db: Db, values: Values) => Promise<Result[]> {
  const run = compiledByShape((db, [values]) => build(db, values as Placeholders<Values>));
  return (db, values) => run(db, [values]);
}

/** Batches come in few sizes, so that their statements stay prepared. */
const BATCH_SIZES = [256, 64, 16, 4, 3, 2, 1];

/** The same for a statement that writes any number of rows, which must all have the same fields. */
export function precompiledForRows<Row extends object>(
  build: (db: Db, rows: Placeholders<Row>[]) => Compilable,
): (db: Db, rows: readonly Row[]) => Promise<void> {
  const run = compiledByShape((db, rows) => build(db, rows as Placeholders<Row>[]));
  return async (db, rows) => {
    let done = 0;
    for (const size of BATCH_SIZES) {
      for (; rows.length - done >= size; done += size) await run(db, rows.slice(done, done + size));
    }
  };
}

export function precompiledInsert<Table extends keyof Tables>(
  table: Table,
): (db: Db, rows: readonly Insertable<Tables[Table]>[]) => Promise<void> {
  return precompiledForRows<Insertable<Tables[Table]>>((db, rows) =>
    db.insertInto(table).values(rows as never),
  );
}
