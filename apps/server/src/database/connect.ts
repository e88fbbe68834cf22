import type pg from 'pg';
import { type Config, databasePlace } from '../config/config';
import { databaseFile, ensurePrivateFile } from '../config/data-folder';
import { SetupError } from '../config/setup-error';
import { errorCode } from '../runtime/error-code';
import type { Logger } from '../runtime/log';
import { migrate } from './migrate';
import { type Db, openPostgres, openSqlite } from './open-database';

export function explainFailure(config: Config, error: unknown): SetupError {
  if (error instanceof SetupError) return error;
  const reason = (error instanceof Error && error.message) || errorCode(error);
  return new SetupError(`The database ${databasePlace(config)} can't be used: ${reason}`, { cause: error });
}

/** Opens the configured database and brings its tables up to date. */
export async function connect(
  config: Config,
  log: Logger,
  follow?: (client: pg.Client) => void,
): Promise<Db> {
  const onConnection = (client: pg.Client): void => {
    client.on('error', (err) => log.warn({ err }, 'Lost a database connection'));
    follow?.(client);
  };
  let db: Db | undefined;
  try {
    db = config.databaseUrl
      ? openPostgres(config.databaseUrl, onConnection)
      : openSqlite(ensurePrivateFile(databaseFile(config.dataDir)));
    await migrate(db);
    return db;
  } catch (error) {
    await db?.destroy();
    throw explainFailure(config, error);
  }
}
