import {
  type Dialect,
  Kysely,
  PostgresAdapter,
  PostgresDialect,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import pg from 'pg';
import type { Tables } from '../features/tables';
import { SqliteDriver } from './sqlite-driver';

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
export type Engine = 'sqlite' | 'postgres';

class TransactionalSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function openSqlite(file: string): Db {
  const dialect: Dialect = {
    createAdapter: () => new TransactionalSqliteAdapter(),
    createDriver: () => new SqliteDriver(file),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
  return new Kysely({ dialect });
}

export function openPostgres(url: string, onLostConnection: (error: Error) => void): Db {
  // Times, amounts, counts and sums all fit a JavaScript number.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString: url, types, max: 20, connectionTimeoutMillis: 5000 });
  // Without listeners, a dropped connection ends the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', onLostConnection));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

export function engineOf<T>(db: Kysely<T>): Engine {
  return db.getExecutor().adapter instanceof PostgresAdapter ? 'postgres' : 'sqlite';
}
