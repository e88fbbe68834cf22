import { assertSameRequest, digestOf, Refusal } from '@ride/contract';
import type { Core } from '../../core/core';
import type { Db } from '../../database/open-database';
import type { Tx } from '../../database/transact';
import type { Redactor } from '../accounts/mentions';
import { redactColumn } from '../accounts/redact-column';
import { addClaims, type Share, takeDue } from './claims';
import type { PaymentsDeps } from './deps';
import { shareCollectedFees } from './driver-shares';
import { lockPayer, post, sumOf } from './ledger';
import { callAfterCommit } from './operations';
import { refundableOf } from './ride-money';

export interface ByOperator {
  operatorId: string;
  note: string | null;
  /** Runs under the payer's lock, before anything changes, unless the request is a repeat. */
  check?(): Promise<void>;
}

/** False when the same request has been carried out before. `details` are what else it must agree in. */
export async function openAdjustment(
  tx: Tx,
  id: string,
  userId: string,
  { operatorId, note, check }: ByOperator,
  ...details: unknown[]
): Promise<boolean> {
  await lockPayer(tx, userId);
  const requestDigest = digestOf(note, ...details);
  const first = await tx.db
    .selectFrom('adjustments')
    .select('requestDigest')
    .where('id', '=', id)
    .executeTakeFirst();
  if (first) {
    assertSameRequest(first.requestDigest, requestDigest);
    return false;
  }
  await check?.();
  await tx.db.insertInto('adjustments').values({ id, userId, operatorId, note, requestDigest }).execute();
  return true;
}

export const refundId = (rideId: string, key: string): string => `refund:${rideId}:${key}`;

/**
 * Gives money back the way it came, even if that was with a later ride: to the card, or by the
 * operator's own hand if it was cash. The driver keeps their payout. False for a repeated key.
 */
export async function refund(
  ctx: PaymentsDeps,
  tx: Tx,
  request: ByOperator & { rideId: string; riderId: string; amount: number; key: string },
): Promise<boolean> {
  const { rideId, riderId } = request;
  const adjustmentId = refundId(rideId, request.key);
  if (!(await openAdjustment(tx, adjustmentId, riderId, request, request.amount))) return false;
  const claims = await tx.db
    .selectFrom('claims')
    .leftJoin('payment_operations as payment', 'payment.id', 'claims.operationId')
    .selectAll('claims')
    .select('payment.resultRef as paymentRef')
    .where('claims.rideId', '=', rideId)
    .orderBy('claims.id', 'desc')
    .execute();

  let left = request.amount;
  for (const claim of claims) {
    const amount = Math.min(left, refundableOf(claim));
    if (amount === 0) continue;
    left -= amount;
    await tx.db
      .updateTable('claims')
      .set({ refunded: claim.refunded + amount })
      .where('id', '=', claim.id)
      .execute();
    const facts = { rideId, riderId, adjustmentId };
    const targetRef = claim.paymentRef;
    if (targetRef)
      await callAfterCommit(ctx, tx, { ...facts, kind: 'refund', targetRef, amount, claimId: claim.id });
    else await post(tx, { ...facts, at: ctx.clock.now() }, { cash_refund: amount });
  }
  if (left > 0) throw new Refusal('refund_too_large');
  return true;
}

/** Writes off what the rider owes: all of it, unless `only` says less. Returns how much, and for which rides. */
export async function waive(
  ctx: PaymentsDeps,
  tx: Tx,
  request: ByOperator & { riderId: string; only?: Share },
): Promise<{ amount: number; rideIds: string[] }> {
  const { riderId, only } = request;
  const adjustmentId = `waiver:${ctx.random.id()}`;
  await openAdjustment(tx, adjustmentId, riderId, request);
  const shares = await takeDue(tx, riderId, only?.amount ?? Infinity, only?.rideId);
  if (shares.length === 0) throw new Refusal('nothing_due');
  await addClaims(tx, shares, { riderId, state: 'waived' });
  for (const { rideId, amount } of shares) {
    await post(tx, { at: ctx.clock.now(), rideId, riderId, adjustmentId }, { waiver: amount });
  }
  return { amount: sumOf(shares), rideIds: [...new Set(shares.map(({ rideId }) => rideId))] };
}

/** Records that a rider paid outside the service: to the operator, or to a ride's driver. False for a repeated key. */
export async function recordPaid(
  ctx: PaymentsDeps,
  tx: Tx,
  request: ByOperator & { riderId: string; driverId: string | null; amount: number; key: string },
): Promise<boolean> {
  const { riderId, driverId } = request;
  const adjustmentId = `payment:${riderId}:${request.key}`;
  if (!(await openAdjustment(tx, adjustmentId, riderId, request, request.amount, driverId))) return false;
  const shares = await takeDue(tx, riderId, request.amount);
  if (shares.length === 0) throw new Refusal('nothing_due');
  if (sumOf(shares) < request.amount) throw Refusal.ofField('amount', 'invalid');
  for (const { rideId, amount } of shares) {
    await addClaims(tx, [{ rideId, amount }], { riderId, state: 'paid_in_cash', cashRideId: rideId });
    const amounts = driverId ? { balance_paid_to_driver: amount } : { balance_paid: amount };
    await post(tx, { at: ctx.clock.now(), rideId, riderId, driverId, adjustmentId }, amounts);
  }
  await shareCollectedFees(ctx, tx, riderId);
  return true;
}

/** The books keep a refund's or a waiver's note under the rider, though it may be about the driver. */
export async function eraseAdjustmentNotes(db: Db, rideIds: string[], notes: string[]): Promise<void> {
  if (notes.length === 0) return;
  await db
    .updateTable('adjustments')
    .set({ note: null })
    .where('userId', 'in', db.selectFrom('rides').select('riderId').where('id', 'in', rideIds))
    .where('note', 'in', notes)
    .execute();
}

export function redactAdjustmentNotes(
  ctx: Pick<Core, 'clock' | 'db'>,
  redact: Redactor,
): AsyncGenerator<void> {
  return redactColumn(ctx, { table: 'adjustments', key: 'id', before: '', text: 'note' }, redact);
}
