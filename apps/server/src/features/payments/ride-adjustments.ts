import type { RideRecord } from '@ride/contract';
import { sql } from 'kysely';
import type { Db } from '../../database/open-database';

type Adjustment = RideRecord['adjustments'][number];

/** Card refunds are read from their calls, since the ledger has only those that succeeded. */
const adjustmentKinds: Record<string, Adjustment['kind']> = {
  refund: 'refund',
  cash_refund: 'refund',
  waiver: 'waiver',
  balance_paid: 'payment',
  balance_paid_to_driver: 'payment',
};

export async function readAdjustments(db: Db, rideId: string): Promise<Adjustment[]> {
  const moves = db
    .selectFrom('ledger')
    .select(['at', 'kind', 'amount', 'adjustmentId', sql<Adjustment['state']>`'succeeded'`.as('state')])
    .where('rideId', '=', rideId)
    .where('adjustmentId', 'is not', null)
    .unionAll(
      db
        .selectFrom('payment_operations')
        .select(['createdAt as at', 'kind', 'amount', 'adjustmentId', 'state'])
        .where('rideId', '=', rideId),
    );
  const rows = await db
    .selectFrom(moves.as('moves'))
    .innerJoin('adjustments', 'adjustments.id', 'moves.adjustmentId')
    .innerJoin('users', 'users.id', 'adjustments.operatorId')
    .select(['moves.at', 'moves.kind', 'moves.amount', 'moves.state', 'adjustments.note as reason'])
    .select(({ fn }) => fn.coalesce('users.name', 'users.email').as('operatorName'))
    .orderBy('moves.at')
    .execute();
  return rows.flatMap((row) =>
    row.kind in adjustmentKinds ? { ...row, kind: adjustmentKinds[row.kind] } : [],
  );
}
