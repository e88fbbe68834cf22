import type { Compilable, CompiledQuery, Insertable } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Tables } from '../features/tables';
import { type Db, engineOf } from './open-database';

type Fields = Record<string, unknown>;

/** Stands in for a value while a query is built. */
class Blank {
  constructor(
    readonly row: number,
    readonly name: string,
  ) {}
}

/** As in Kysely, a field that is undefined is left out. */
const namesOf = (row: Fields): string[] => Object.keys(row).filter((name) => row[name] !== undefined);

/** Keeps the SQL that `build` makes for each engine, list of fields and number of rows. */
function compiledByShape<Result>(
  build: (db: Db, blanks: Fields[]) => Compilable<Result>,
): (db: Db, rows: readonly object[]) => Promise<Result[]> {
  const byShape = new LRUCache<string, CompiledQuery<Result>>({ max: 200 });
  return async (db, given) => {
    const rows = given as readonly Fields[];
    const names = namesOf(rows[0]);
    const shape = `${engineOf(db)} ${rows.length} ${names.join()}`;
    let compiled = byShape.get(shape);
    if (!compiled) {
      const blanksOf = (row: number): Fields =>
        Object.fromEntries(names.map((name) => [name, new Blank(row, name)]));
      compiled = build(db, Array.from(rows.keys(), blanksOf)).compile();
      byShape.set(shape, compiled);
    }
    const parameters = compiled.parameters.map((value) =>
      value instanceof Blank ? rows[value.row][value.name] : value,
    );
    const { sql, query, queryId } = compiled;
    return (await db.executeQuery<Result>({ sql, query, queryId, parameters })).rows;
  };
}

/**
 * For queries that every ride runs: building one takes Kysely longer than SQLite takes to answer it.
 * `build` runs once, on stand-ins, so it may pass values on to the query but never read them.
 */
export function precompiled<Values extends object, Result>(
  build: (db: Db, values: Values) => Compilable<Result>,
): (db: Db, values: Values) => Promise<Result[]> {
  const run = compiledByShape((db, [values]) => build(db, values as Values));
  return (db, values) => run(db, [values]);
}

/** Batches come in few sizes, so that their statements stay prepared. */
const BATCH_SIZES = [256, 64, 16, 4, 3, 2, 1];

/** The same for a statement that writes any number of rows, which must all have the same fields. */
export function precompiledForRows<Row extends object>(
  build: (db: Db, rows: Row[]) => Compilable,
): (db: Db, rows: readonly Row[]) => Promise<void> {
  const run = compiledByShape((db, rows) => build(db, rows as Row[]));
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
  return precompiledForRows((db, rows) => db.insertInto(table).values(rows as never));
}
