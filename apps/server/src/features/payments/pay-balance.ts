import { Refusal, type RouteArgs } from '@ride/contract';
import { transact } from '../../database/transact';
import { findActiveRide } from '../../shared/ride-queries';
import { addClaims, takeDue } from './claims';
import type { PaymentsDeps } from './deps';
import { RIDER_WAIT_MS } from './gateway-calls';
import { lockPayer, post, sumOf } from './ledger';
import { recordIntent } from './operations';

/** A repeat finds nothing due, and charges nothing. */
export async function payBalance(
  ctx: PaymentsDeps,
  riderId: string,
  { cardId, amount: seen }: RouteArgs<'payBalance'>,
): Promise<void> {
  if (!ctx.gateway) throw new Refusal('cards_unavailable');
  const charge = await transact(ctx, async (tx) => {
    await lockPayer(tx, riderId);
    const card = await tx.db
      .selectFrom('cards')
      .select('providerRef')
      .where('id', '=', cardId)
      .where('userId', '=', riderId)
      .executeTakeFirstOrThrow(() => new Refusal('not_found'));
    // That ride collects the balance, and its driver may ask for it in cash.
    const active = await findActiveRide(tx.db, riderId);
    if (active?.riderId === riderId && active.balanceDue > 0) throw new Refusal('ride_active');
    const shares = await takeDue(tx, riderId, seen);
    const amount = sumOf(shares);
    if (amount === 0) return null;
    await post(tx, { at: ctx.clock.now(), riderId }, { earlier_balance: amount });
    const operation = await recordIntent(ctx, tx, {
      kind: 'charge',
      targetRef: card.providerRef,
      amount,
      riderId,
      cardId,
    });
    await addClaims(tx, shares, { riderId, state: 'collecting', operationId: operation.id });
    return operation;
  });
  const status = charge && (await ctx.gatewayCalls.attempt(charge, RIDER_WAIT_MS));
  if (status === 'declined') throw new Refusal('card_declined');
  if (status === 'unknown') throw new Refusal('payment_pending');
}
