import { sql } from 'kysely';
import { type Db, engineOf } from './open-database';

/**
 * SQLite keeps the old versions of changed rows in its files until it reuses their place, which on a quiet
 * server takes days. While a backup is reading them they stay, since waiting for it would stop the server.
 */
export async function dropOldRowVersions(db: Db): Promise<void> {
  if (engineOf(db) !== 'sqlite') return;
  const { rows } = await sql<{ log: number; checkpointed: number }>`pragma wal_checkpoint(passive)`.execute(
    db,
  );
  if (rows[0].checkpointed === rows[0].log) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
