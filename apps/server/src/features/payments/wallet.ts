import { appLink, limits, Refusal, type RouteReply, type Wallet } from '@ride/contract';
import { z } from 'zod';
import type { Db } from '../../database/open-database';
import { transact, type Tx } from '../../database/transact';
import { withTimeout } from '../../runtime/with-timeout';
import { creditOf } from './credit';
import type { PaymentsDeps } from './deps';
import type { PaymentGateway } from './gateway';
import { RIDER_WAIT_MS } from './gateway-calls';
import { balanceOf, lockPayer } from './ledger';
import { callAfterCommit, isCardBusy } from './operations';
import { CARD_ADDED_PATH } from './pages/card-added';
import { isBookingPaused } from './unpaid-rides';

export const gatewayCardSchema = z.object({
  ref: z.string().min(1),
  brand: z.string().min(1).max(40),
  last4: z.string().regex(/^\d{4}$/),
});
export const gatewaySetupSchema = z.object({
  setupRef: z.string().min(1),
  url: z.url({ protocol: /^https?$/ }),
});

function cardsOf(db: Db, userId: string): Promise<Wallet['cards']> {
  return db
    .selectFrom('cards')
    .select(['id', 'brand', 'last4', 'isDefault'])
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

export async function readWallet({ db, gateway }: PaymentsDeps, userId: string): Promise<Wallet> {
  return {
    cards: gateway ? await cardsOf(db, userId) : [],
    balanceDue: await balanceOf(db, 'rider', userId),
    credit: await creditOf(db, userId),
    bookingPaused: await isBookingPaused(db, userId),
  };
}

async function callGateway<T>(
  ctx: PaymentsDeps,
  schema: z.ZodType<T>,
  call: (gateway: PaymentGateway) => Promise<T>,
): Promise<T> {
  if (!ctx.gateway) throw new Refusal('cards_unavailable');
  try {
    return schema.parse(await withTimeout(ctx.clock, RIDER_WAIT_MS, call(ctx.gateway)));
  } catch (error) {
    ctx.log.warn({ reason: error instanceof Error ? error.message : 'not an Error' }, 'A card setup failed');
    throw new Refusal('card_unconfirmed');
  }
}

export async function startCardSetup(
  ctx: PaymentsDeps,
  userId: string,
  returnTo: 'phone' | 'web',
): Promise<RouteReply<'startCardSetup'>> {
  if ((await cardsOf(ctx.db, userId)).length >= limits.cards) throw new Refusal('too_many_cards');
  const id = ctx.random.id();
  const returnUrl =
    returnTo === 'phone'
      ? appLink(CARD_ADDED_PATH, ctx.config.appId)
      : `${ctx.site.origin}${CARD_ADDED_PATH}`;
  const { setupRef, url } = await callGateway(ctx, gatewaySetupSchema, (gateway) =>
    gateway.startCardSetup({ key: id, returnUrl }),
  );
  await ctx.db
    .insertInto('card_setups')
    .values({ id, userId, setupRef, createdAt: ctx.clock.now() })
    .execute();
  return { setupId: id, url, returnUrl };
}

/** The saved card's id, or null while the gateway has none. Asking again saves nothing twice. */
export async function finishCardSetup(
  ctx: PaymentsDeps,
  userId: string,
  setupId: string,
): Promise<string | null> {
  const findSetup = (db: Db): Promise<{ setupRef: string; cardId: string | null }> =>
    db
      .selectFrom('card_setups')
      .select(['setupRef', 'cardId'])
      .where('id', '=', setupId)
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow(() => new Refusal('not_found'));

  const { setupRef, cardId: savedId } = await findSetup(ctx.db);
  if (savedId) return savedId;
  const card = await callGateway(ctx, gatewayCardSchema.nullable(), (gateway) =>
    gateway.readCardSetup(setupRef),
  );
  if (!card) return null;

  return transact(ctx, async (tx) => {
    await lockPayer(tx, userId);
    const { cardId: savedMeanwhile } = await findSetup(tx.db);
    if (savedMeanwhile) return savedMeanwhile;
    const { length: count } = await cardsOf(tx.db, userId);
    if (count >= limits.cards) throw new Refusal('too_many_cards');
    const id = ctx.random.id();
    const { ref: providerRef, brand, last4 } = card;
    await tx.db
      .insertInto('cards')
      .values({ id, userId, providerRef, brand, last4, isDefault: count === 0, createdAt: ctx.clock.now() })
      .execute();
    await tx.db.updateTable('card_setups').set({ cardId: id }).where('id', '=', setupId).execute();
    return id;
  });
}

async function lockCards(tx: Tx, userId: string, wantedId: string): Promise<Wallet['cards']> {
  await lockPayer(tx, userId);
  const cards = await cardsOf(tx.db, userId);
  if (!cards.some(({ id }) => id === wantedId)) throw new Refusal('not_found');
  return cards;
}

async function markDefault({ db }: Tx, userId: string, cardId: string): Promise<void> {
  await db
    .updateTable('cards')
    .set((eb) => ({ isDefault: eb('id', '=', cardId).$castTo<boolean>() }))
    .where('userId', '=', userId)
    .execute();
}

export function setDefaultCard(ctx: PaymentsDeps, userId: string, cardId: string): Promise<void> {
  return transact(ctx, async (tx) => {
    await lockCards(tx, userId, cardId);
    await markDefault(tx, userId, cardId);
  });
}

async function dropCard(ctx: PaymentsDeps, tx: Tx, riderId: string, cardId: string): Promise<void> {
  const { providerRef } = await tx.db
    .deleteFrom('cards')
    .where('id', '=', cardId)
    .returning('providerRef')
    .executeTakeFirstOrThrow();
  await callAfterCommit(ctx, tx, { kind: 'forget', targetRef: providerRef, amount: 0, riderId, cardId });
}

export function deleteCard(ctx: PaymentsDeps, userId: string, cardId: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const others = (await lockCards(tx, userId, cardId)).filter(({ id }) => id !== cardId);
    if (await isCardBusy(tx.db, cardId)) throw new Refusal('card_in_use');
    await dropCard(ctx, tx, userId, cardId);
    const newest = others.at(-1);
    if (newest && !others.some((card) => card.isDefault)) await markDefault(tx, userId, newest.id);
  });
}

/** Cards and operators' notes go. Amounts stay. */
export async function erasePayer(ctx: PaymentsDeps, tx: Tx, userId: string): Promise<void> {
  for (const { id } of await cardsOf(tx.db, userId)) await dropCard(ctx, tx, userId, id);
  await tx.db.deleteFrom('card_setups').where('userId', '=', userId).execute();
  await tx.db.updateTable('adjustments').set({ note: null }).where('userId', '=', userId).execute();
}
