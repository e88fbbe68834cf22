import { Refusal } from '@ride/contract';
import { type Placeholders, precompiled, precompiledInsert } from '../../database/precompiled';
import type { Operation } from '../../database/tables/payments';
import { transact, type Tx } from '../../database/transact';
import type { PaymentsDeps } from './deps';
import { RIDER_WAIT_MS } from './gateway-calls';
import { lockPayer } from './ledger';
import { recordIntent } from './operations';
import type { CardHold, HoldRequest } from './ride-payments';
import { release } from './settle-operation';
import { assertCardOwesNothing } from './unpaid-rides';

/** Long enough for a rider to tap Book again after a lost reply. */
const ABANDON_MS = 60_000;
const ABANDONED_AT_ONCE = 100;

const selectCard = precompiled(
  (db, { cardId, riderId }: Placeholders<Pick<HoldRequest, 'cardId' | 'riderId'>>) =>
    db
      .selectFrom('cards')
      .select(['providerRef', 'brand', 'last4'])
      .where('id', '=', cardId)
      .where('userId', '=', riderId),
);

const selectOpenHold = precompiled(
  (db, { cardId, bookingKey, amount }: Placeholders<Omit<HoldRequest, 'riderId'>>) =>
    db
      .selectFrom('holds')
      .select(['id', 'rideId'])
      .where('cardId', '=', cardId)
      .where('closedAt', 'is', null)
      // One that no ride has taken serves any key, so that tapping Book again never holds the money twice.
      .where((eb) => eb.or([eb('bookingKey', '=', bookingKey), eb('rideId', 'is', null)]))
      .where('amount', '=', amount),
);

const closeUnusedHolds = precompiled(
  (db, { riderId, until, closedAt }: Placeholders<{ riderId: string; until: number; closedAt: number }>) =>
    db
      .updateTable('holds')
      .set({ abandonAt: null, closedAt })
      .where('abandonAt', '<=', until)
      .where('riderId', '=', riderId)
      .returningAll(),
);

const insertHolds = precompiledInsert('holds');

const giveHoldToRide = precompiled(
  (db, { holdId, rideId }: Placeholders<{ holdId: string; rideId: string }>) =>
    db
      .updateTable('holds')
      .set({ rideId, abandonAt: null })
      .where('id', '=', holdId)
      .where('abandonAt', 'is not', null)
      .returning('id'),
);

const giveCallsToRide = precompiled(
  (db, { holdId, rideId }: Placeholders<{ holdId: string; rideId: string }>) =>
    db.updateTable('payment_operations').set({ rideId }).where('holdId', '=', holdId),
);

export async function holdCard(ctx: PaymentsDeps, request: HoldRequest): Promise<CardHold> {
  if (!ctx.gateway) throw new Refusal('cards_unavailable');
  const { hold, authorisation } = await transact(ctx, (tx) => findOrOpenHold(ctx, tx, request));
  if (authorisation.state === 'succeeded') return hold;
  const status = await ctx.gatewayCalls.attempt(authorisation, RIDER_WAIT_MS);
  if (status === 'approved') return hold;
  throw new Refusal(status === 'declined' ? 'card_declined' : 'card_unconfirmed');
}

async function findOrOpenHold(
  ctx: PaymentsDeps,
  tx: Tx,
  { riderId, bookingKey, cardId, amount: asked }: HoldRequest,
): Promise<{ hold: CardHold; authorisation: Operation }> {
  // Gateways hold no zero amounts, and a fare table may be free.
  const amount = Math.max(asked, 1);
  await lockPayer(tx, riderId);
  const [saved] = await selectCard(tx.db, { cardId, riderId });
  if (!saved) throw new Refusal('not_found', { message: 'That card is no longer in your wallet.' });
  const { providerRef, ...card } = saved;
  const abandonAt = ctx.clock.now() + ABANDON_MS;

  const [earlier] = await selectOpenHold(tx.db, { cardId, bookingKey, amount });
  if (earlier) {
    const { id, rideId } = earlier;
    if (!rideId)
      await tx.db.updateTable('holds').set({ abandonAt, bookingKey }).where('id', '=', id).execute();
    const recorded = tx.db.selectFrom('payment_operations').selectAll().where('holdId', '=', id);
    return { hold: { id, card }, authorisation: await recorded.executeTakeFirstOrThrow() };
  }

  await assertCardOwesNothing(tx.db, riderId, card);
  await dropUnusedHolds(ctx, tx, riderId, Number.MAX_SAFE_INTEGER);
  const id = ctx.random.id();
  await insertHolds(tx.db, [{ id, riderId, bookingKey, cardId, amount, abandonAt }]);
  const intent = { kind: 'authorise', targetRef: providerRef, amount, riderId, cardId, holdId: id } as const;
  return { hold: { id, card }, authorisation: await recordIntent(ctx, tx, intent) };
}

export async function attachHold({ db }: Tx, holdId: string, rideId: string): Promise<void> {
  const attached = await giveHoldToRide(db, { holdId, rideId });
  if (attached.length === 0) throw new Refusal('card_unconfirmed');
  await giveCallsToRide(db, { holdId, rideId });
}

/** Voids the locked rider's holds that no ride has taken by `until`. One still unanswered is voided when its answer comes. */
async function dropUnusedHolds(ctx: PaymentsDeps, tx: Tx, riderId: string, until: number): Promise<void> {
  const dropped = await closeUnusedHolds(tx.db, { riderId, until, closedAt: ctx.clock.now() });
  for (const hold of dropped) await release(ctx, tx, hold);
}

/** Voids holds whose ride never appeared. */
export async function abandonHolds(ctx: PaymentsDeps): Promise<void> {
  const now = ctx.clock.now();
  const overdue = await ctx.db
    .selectFrom('holds')
    .select('riderId')
    .where('abandonAt', '<=', now)
    .limit(ABANDONED_AT_ONCE)
    .execute();
  for (const { riderId } of overdue) {
    await transact(ctx, async (tx) => {
      await lockPayer(tx, riderId);
      await dropUnusedHolds(ctx, tx, riderId, now);
    });
  }
}
