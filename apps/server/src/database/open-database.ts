import {
  type Dialect,
  Kysely,
  PostgresDialect,
  PostgresIntrospector,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import pg from 'pg';
import { SqliteDriver } from './sqlite-driver';
import type { Tables } from './tables';

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
export type Engine = 'sqlite' | 'postgres';

class TransactionalSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

const sqliteDrivers = new WeakMap<Db, SqliteDriver>();

export function openSqlite(file: string): Db {
  const driver = new SqliteDriver(file);
  const dialect: Dialect = {
    createAdapter: () => new TransactionalSqliteAdapter(),
    createDriver: () => driver,
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
  const db: Db = new Kysely({ dialect });
  sqliteDrivers.set(db, driver);
  return db;
}

/** How long ago the disk under SQLite last refused a write. Infinity if it never has. */
export function msSinceDiskFault(db: Db): number {
  return sqliteDrivers.get(db)?.msSinceDiskFault ?? Infinity;
}

/** The rows that a frozen or unplugged server has locked are free again after this long. */
const ABANDONED_TRANSACTION_MS = 15_000;

export function openPostgres(url: string, onConnection: (client: pg.Client) => void): Db {
  // Times, amounts, counts and sums all fit a JavaScript number.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString: url,
    types,
    max: 20,
    connectionTimeoutMillis: 5000,
    idle_in_transaction_session_timeout: ABANDONED_TRANSACTION_MS,
  });
  // Without listeners on the pool and on each client, a dropped connection ends the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => onConnection(client as pg.PoolClient & pg.Client));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

export function engineOf<T>(db: Kysely<T>): Engine {
  return db.introspection instanceof PostgresIntrospector ? 'postgres' : 'sqlite';
}
