import type { Insertable } from 'kysely';
import { type Placeholders, precompiled } from '../../database/precompiled';
import type { Hold, Operation, PaymentTables } from '../../database/tables/payments';
import type { Tx } from '../../database/transact';
import type { PaymentsDeps } from './deps';

/** How long the server that is making a call has it to itself. */
export const LEASE_MS = 30_000;

export type Intent = Pick<Operation, 'kind' | 'targetRef' | 'amount' | 'riderId'> &
  Partial<Pick<Operation, 'rideId' | 'cardId' | 'holdId' | 'claimId' | 'adjustmentId'>>;

const insertOperation = precompiled(
  (db, operation: Placeholders<Insertable<PaymentTables['payment_operations']>>) =>
    db.insertInto('payment_operations').values(operation).returningAll(),
);

/** Records a call that the caller will make. Should this server die first, another makes it. */
export async function recordIntent(ctx: PaymentsDeps, { db }: Tx, intent: Intent): Promise<Operation> {
  const now = ctx.clock.now();
  const [operation] = await insertOperation(db, {
    ...intent,
    key: ctx.random.id(),
    state: 'pending',
    attempts: 1,
    retryAt: now + LEASE_MS,
    createdAt: now,
  });
  return operation;
}

/** Records a call, and makes it once the transaction has committed. */
export async function callAfterCommit(ctx: PaymentsDeps, tx: Tx, intent: Intent): Promise<Operation> {
  const operation = await recordIntent(ctx, tx, intent);
  tx.afterCommit(() => ctx.gatewayCalls.attempt(operation));
  return operation;
}

export function intentOnHold(hold: Hold, holdRef: string, kind: 'capture' | 'void', amount: number): Intent {
  const { id, riderId, rideId, cardId } = hold;
  return { kind, targetRef: holdRef, amount, riderId, rideId, cardId, holdId: id };
}

/** Whether the card has an open hold, or money on its way. */
export async function isCardBusy(db: Tx['db'], cardId: string): Promise<boolean> {
  const busy = await db
    .selectFrom('holds')
    .select('cardId')
    .where('cardId', '=', cardId)
    .where('closedAt', 'is', null)
    .unionAll(
      db
        .selectFrom('payment_operations')
        .select('cardId')
        .where('cardId', '=', cardId)
        .where('retryAt', 'is not', null)
        .where('kind', '!=', 'forget')
        .$narrowType<{ cardId: string }>(),
    )
    .execute();
  return busy.length > 0;
}
