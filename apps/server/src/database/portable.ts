import { sql } from 'kysely';
import { errorCode } from '../runtime/error-code';
import { type Db, engineOf } from './open-database';
import type { Tables } from './tables';

/**
 * Locks the selected rows until the transaction ends: `query.$call(lockRows(trx))`.
 * SQLite needs nothing, since its transactions run one at a time.
 */
export function lockRows(trx: Db): <Q extends { forNoKeyUpdate(): Q }>(query: Q) => Q {
  // The weaker lock lets other transactions insert rows that refer to these.
  return (query) => (engineOf(trx) === 'postgres' ? query.forNoKeyUpdate() : query);
}

/** The same for a whole small table, where the row to lock may not exist yet. Others can still read it. */
export async function lockTable(trx: Db, table: keyof Tables): Promise<void> {
  if (engineOf(trx) === 'postgres') await sql`lock table ${sql.table(table)} in exclusive mode`.execute(trx);
}

/** On PostgreSQL the transaction is lost by then, so catch this outside it. */
export function isUniqueViolation(error: unknown): boolean {
  return ['23505', 'SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY'].includes(errorCode(error));
}
