import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import type { Config } from '../config/config';
import { assertHasDatabase, databaseFile, lockDataFolder, readSecret } from '../config/data-folder';
import { assertNotDemoFolder } from '../config/demo-folder';
import { SetupError } from '../config/setup-error';
import { connect, explainFailure } from '../database/connect';
import { migrate } from '../database/migrate';
import { type Db, openPostgres } from '../database/open-database';
import { createLogger } from '../runtime/log';
import { AdvisoryLock, LockConflict } from './advisory-lock';
import { checkTable, copyTable, listTables } from './copy-tables';
import { shareSecret } from './shared-secret';

export type OnTableMoved = (table: string, rows: number) => void;

const OWN_TABLES = `select name from sqlite_master
  where type = 'table' and name not like 'sqlite%' and name not like 'kysely%'`;

/** A server that was started and never used leaves tables, but no accounts, and so nothing else. */
async function assertEmpty(target: Db, ownTables: string[]): Promise<void> {
  const names = (await listTables(target)).map(({ name }) => name);
  const hasRows = async (table: 'users' | 'auth_users'): Promise<boolean> =>
    names.includes(table) && (await target.selectFrom(table).select('id').limit(1).execute()).length > 0;
  const isForeign = names.some((name) => !ownTables.includes(name));
  if (isForeign || (await hasRows('users')) || (await hasRows('auth_users'))) {
    throw new SetupError('The database at DATABASE_URL is not empty. Name a new one. Nothing was changed.');
  }
}

async function fill(
  source: Sqlite.Database,
  target: Db,
  config: Config,
  onMoved: OnTableMoved,
): Promise<void> {
  const ownTables = source.prepare<[], string>(OWN_TABLES).pluck().all();
  await assertEmpty(target, ownTables);
  await migrate(target);
  const tables = await listTables(target);
  const strays = ownTables.filter((name) => !tables.some((table) => table.name === name));
  if (strays.length > 0) {
    throw new SetupError(
      `${config.dataDir} has tables that are not the service's: ${strays.join(', ')}. Drop them first.`,
    );
  }
  await target.transaction().execute(async (db) => {
    await sql`set local idle_in_transaction_session_timeout = 0`.execute(db);
    // Migrations bring a few rows of their own, which the source has too.
    await sql`truncate ${sql.join(tables.map(({ name }) => sql.id(name)))}`.execute(db);
    for (const table of tables) {
      try {
        const rows = await copyTable(source, db, table);
        await checkTable(source, db, table);
        onMoved(table.name, rows);
      } catch (error) {
        const reason = (error as Error).message;
        throw new SetupError(`Can't move ${table.name}: ${reason}. Nothing was moved.`, { cause: error });
      }
    }
    await shareSecret(db, config);
  });
  await sql`analyze ${sql.join(tables.map(({ name }) => sql.id(name)))}`.execute(target);
}

/** Copies a data folder into an empty PostgreSQL database, in one transaction. The folder stays usable. */
export async function moveToPostgres(config: Config, onMoved: OnTableMoved): Promise<void> {
  const { dataDir, databaseUrl, authSecret } = config;
  if (!databaseUrl) throw new SetupError('Set DATABASE_URL to the PostgreSQL database to fill.');
  assertHasDatabase(dataDir);
  assertNotDemoFolder(dataDir);
  if (!authSecret && !readSecret(dataDir)) {
    throw new SetupError(`There is no secret in ${dataDir}. Set AUTH_SECRET as the server had it.`);
  }
  const unlock = lockDataFolder(dataDir);
  const lock = new AdvisoryLock(databaseUrl, 'exclusive');
  // The query that is under way reports a connection that fails.
  const target = openPostgres(databaseUrl, (client) => client.on('error', () => undefined));
  let source: Sqlite.Database | undefined;
  try {
    await lock.acquire();
    // Brings the folder's tables to this release, as a start would.
    await (await connect({ ...config, databaseUrl: undefined }, createLogger('silent'))).destroy();
    source = new Sqlite(databaseFile(dataDir), { readonly: true }).exec('begin');
    await fill(source, target, config, onMoved);
  } catch (error) {
    if (!(error instanceof LockConflict)) throw explainFailure(config, error);
    throw new SetupError('A server is running on the database at DATABASE_URL. Stop it first.');
  } finally {
    source?.close();
    await target.destroy();
    await lock.release();
    unlock();
  }
}
