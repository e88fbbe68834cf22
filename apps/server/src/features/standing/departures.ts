import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Tables } from '../../database/tables';
import type { Tx } from '../../database/transact';
import { lockUser } from '../accounts/users';
import { findDriver } from '../drivers/profiles';
import type { StandingDeps } from './deps';
import { hashesOf, type IdentifierKind } from './identifiers';

/** A card payment that is still on its way may yet fail, so it counts as a debt until it is through. */
function isSquare(eb: ExpressionBuilder<Tables, 'departed_identifiers'>): Expression<SqlBool> {
  const userId = eb.ref('departed_identifiers.userId');
  const marks = [
    eb.selectFrom('users').select('id').where('id', '=', userId).where('blockedAt', 'is not', null),
    eb
      .selectFrom('claims')
      .select('id')
      .where('riderId', '=', userId)
      .where('state', 'in', ['due', 'collecting']),
    eb
      .selectFrom('balances')
      .select('amount')
      .where('account', '=', 'driver')
      .where('balances.userId', '=', userId)
      .where('amount', '<', 0),
  ];
  return eb.and([eb('suspended', '=', false), ...marks.map((mark) => eb.not(eb.exists(mark)))]);
}

/** In the deletion's transaction. Nothing stays of an account that is square. */
export async function rememberDeparture(ctx: StandingDeps, { db }: Tx, userId: string): Promise<void> {
  const driver = await findDriver(db, userId);
  const suspended = driver?.status === 'suspended';
  const hashes = hashesOf(ctx, { ...(await lockUser(db, userId)), licenceHash: driver?.licenceHash });
  const rows = Object.entries(hashes).flatMap(([kind, hash]) =>
    hash ? { hash, userId, kind: kind as IdentifierKind, suspended } : [],
  );
  if (rows.length === 0) return;
  await db.insertInto('departed_identifiers').values(rows).execute();
  await db
    .deleteFrom('departed_identifiers')
    .where(
      'hash',
      'in',
      rows.map(({ hash }) => hash),
    )
    .where(isSquare)
    .execute();
}

/** Forgets those whose debt has since been paid or waived. */
export async function forgetSettled({ db }: StandingDeps): Promise<void> {
  await db.deleteFrom('departed_identifiers').where(isSquare).execute();
}
