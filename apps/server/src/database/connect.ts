import type { Config } from '../config/config';
import { databaseFile, ensurePrivateFile } from '../config/data-folder';
import { SetupError } from '../config/setup-error';
import type { Logger } from '../runtime/log';
import { migrate } from './migrate';
import { type Db, openPostgres, openSqlite } from './open-database';
import { errorCode } from './portable';

/** Opens the configured database and brings its tables up to date. */
export async function connect(config: Config, log: Logger): Promise<Db> {
  let db: Db | undefined;
  try {
    db = config.databaseUrl
      ? openPostgres(config.databaseUrl, (err) => log.warn({ err }, 'Lost a database connection'))
      : openSqlite(ensurePrivateFile(databaseFile(config.dataDir)));
    await migrate(db);
    return db;
  } catch (error) {
    await db?.destroy();
    const place = config.databaseUrl ? 'at DATABASE_URL' : `in ${config.dataDir}`;
    const reason = (error instanceof Error && error.message) || errorCode(error);
    throw new SetupError(`The database ${place} can't be used: ${reason}`, { cause: error });
  }
}
