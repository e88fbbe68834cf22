import { type Placeholders, precompiled } from '../../database/precompiled';
import type { Claim, Hold, Operation } from '../../database/tables/payments';
import { transact, type Tx } from '../../database/transact';
import type { PaymentsDeps } from './deps';
import { shareCollectedFees } from './driver-shares';
import type { GatewayAnswer } from './gateway';
import { type EntryFacts, lockPayer, post } from './ledger';
import { callAfterCommit, intentOnHold } from './operations';

const recordAnswer = precompiled(
  (db, { id, state, resultRef }: Placeholders<Pick<Operation, 'id' | 'state' | 'resultRef'>>) =>
    db
      .updateTable('payment_operations')
      .set({ state, resultRef, retryAt: null })
      .where('id', '=', id)
      .where('state', '=', 'pending')
      .returningAll(),
);

const updateHold = precompiled(
  (db, { holdId, ...patch }: Placeholders<Pick<Operation, 'holdId'> & Partial<Hold>>) =>
    db.updateTable('holds').set(patch).where('id', '=', holdId).returningAll(),
);

const settleClaims = precompiled(
  (db, { riderId, operationId, state }: Placeholders<Pick<Claim, 'riderId' | 'operationId' | 'state'>>) =>
    db
      .updateTable('claims')
      .set({ state })
      .where('riderId', '=', riderId)
      .where('state', '=', 'collecting')
      .where('operationId', '=', operationId),
);

/** Books the gateway's answer. Only the first of several servers that got it has any effect. */
export function settleOperation(ctx: PaymentsDeps, pending: Operation, answer: GatewayAnswer): Promise<void> {
  const resultRef = answer.status === 'approved' ? answer.ref : null;
  return transact(ctx, async (tx) => {
    await lockPayer(tx, pending.riderId);
    const state = resultRef === null ? 'failed' : 'succeeded';
    const [operation] = await recordAnswer(tx.db, { id: pending.id, state, resultRef });
    if (operation) await consequences[operation.kind]?.(ctx, tx, operation);
  });
}

type Consequence = (ctx: PaymentsDeps, tx: Tx, operation: Operation) => Promise<void>;

const consequences: Partial<Record<Operation['kind'], Consequence>> = {
  async authorise(ctx, tx, { holdId, resultRef }) {
    const patch =
      resultRef === null ? { abandonAt: null, closedAt: ctx.clock.now() } : { holdRef: resultRef };
    const [hold] = await updateHold(tx.db, { holdId, ...patch });
    // The booking gave up on this hold before the gateway confirmed it.
    if (hold.closedAt !== null) await release(ctx, tx, hold);
  },

  async capture(ctx, tx, operation) {
    await bookPayment(ctx, tx, operation);
    if (operation.state === 'succeeded') return;
    const hold = tx.db.selectFrom('holds').selectAll().where('id', '=', operation.holdId);
    await release(ctx, tx, await hold.executeTakeFirstOrThrow());
  },

  charge: bookPayment,

  async refund(ctx, tx, operation) {
    const { state, amount, claimId } = operation;
    if (state === 'succeeded') return post(tx, factsOf(ctx, operation), { card_refund: amount });
    await tx.db
      .updateTable('claims')
      .set((eb) => ({ refunded: eb('refunded', '-', amount) }))
      .where('id', '=', claimId)
      .execute();
    if (operation.rideId) await ctx.onRefundFailed(tx, operation.rideId);
  },
};

/** Voids a hold, if the gateway has granted it. */
export async function release(ctx: PaymentsDeps, tx: Tx, hold: Hold): Promise<void> {
  if (hold.holdRef !== null)
    await callAfterCommit(ctx, tx, intentOnHold(hold, hold.holdRef, 'void', hold.amount));
}

async function bookPayment(ctx: PaymentsDeps, tx: Tx, operation: Operation): Promise<void> {
  const { id, state, amount, riderId } = operation;
  const paid = state === 'succeeded';
  await settleClaims(tx.db, { riderId, operationId: id, state: paid ? 'paid_by_card' : 'due' });
  await post(tx, factsOf(ctx, operation), paid ? { card_payment: amount } : { unpaid: amount });
  if (paid) await shareCollectedFees(ctx, tx, riderId);
}

function factsOf(ctx: PaymentsDeps, { rideId, riderId, adjustmentId }: Operation): EntryFacts {
  return { at: ctx.clock.now(), rideId, riderId, adjustmentId };
}
