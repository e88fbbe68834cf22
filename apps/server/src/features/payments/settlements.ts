import { Refusal, type Settlement } from '@ride/contract';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Db } from '../../database/open-database';
import type { Tables } from '../../database/tables';
import type { Tx } from '../../database/transact';
import { type ByOperator, openAdjustment } from './adjustments';
import { shrinkExemptDebt } from './debt-limit';
import type { PaymentsDeps } from './deps';
import { post } from './ledger';

const LATEST = 10;
const REVERSAL = 'reversal:';

/** Records money that changed hands outside the service. False for a repeated key. */
export async function settleWithDriver(
  ctx: PaymentsDeps,
  tx: Tx,
  request: ByOperator & { driverId: string; direction: 'paid' | 'received'; amount: number; key: string },
): Promise<boolean> {
  const { driverId, direction, amount } = request;
  const adjustmentId = `settlement:${driverId}:${request.key}`;
  if (!(await openAdjustment(tx, adjustmentId, driverId, request, direction, amount))) return false;
  const amounts = direction === 'paid' ? { paid_to_driver: amount } : { received_from_driver: amount };
  await post(tx, { at: ctx.clock.now(), driverId, adjustmentId }, amounts);
  await shrinkExemptDebt(tx.db, driverId);
  return true;
}

function selectSettlements(db: Db, driverId: string): SelectQueryBuilder<Tables, 'ledger', Settlement> {
  return db
    .selectFrom('ledger')
    .select(['id', 'at', 'amount'])
    .select(
      sql<Settlement['direction']>`case kind when 'paid_to_driver' then 'paid' else 'received' end`.as(
        'direction',
      ),
    )
    .where('driverId', '=', driverId)
    .where('kind', 'in', ['paid_to_driver', 'received_from_driver']);
}

export function listSettlements(db: Db, driverId: string): Promise<Settlement[]> {
  const reversal = db
    .selectFrom('adjustments')
    .select('adjustments.id')
    .where('adjustments.id', '=', sql<string>`${sql.lit(REVERSAL)} || ledger.id`);
  return selectSettlements(db, driverId)
    .where(({ not, exists }) => not(exists(reversal)))
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .limit(LATEST)
    .execute();
}

/** Posts the opposite entry, once, and returns its amount. Null for a repeat. */
export async function reverseSettlement(
  ctx: PaymentsDeps,
  tx: Tx,
  request: Omit<ByOperator, 'note'> & { driverId: string; settlementId: number },
): Promise<number | null> {
  const { driverId, settlementId } = request;
  const { direction, amount } = await selectSettlements(tx.db, driverId)
    .where('id', '=', settlementId)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  const adjustmentId = `${REVERSAL}${settlementId}`;
  if (!(await openAdjustment(tx, adjustmentId, driverId, { ...request, note: null }))) return null;
  const amounts = direction === 'paid' ? { paid_reversed: amount } : { received_reversed: amount };
  await post(tx, { at: ctx.clock.now(), driverId, adjustmentId }, amounts);
  return amount;
}
