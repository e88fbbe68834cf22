import { appLink, isRefusal, limits, Refusal, type RouteReply } from '@ride/contract';
import { z } from 'zod';
import type { Db } from '../../database/open-database';
import type { PaymentTables } from '../../database/tables/payments';
import { transact, type Tx } from '../../database/transact';
import { withTimeout } from '../../runtime/with-timeout';
import type { PaymentsDeps } from './deps';
import type { GatewayCard, PaymentGateway } from './gateway';
import { RIDER_WAIT_MS } from './gateway-calls';
import { lockPayer } from './ledger';
import { callAfterCommit } from './operations';
import { CARD_ADDED_PATH } from './pages/card-added';

type Setup = PaymentTables['card_setups'];

const FIRST_CHECK_MS = 10_000;
/** A card that turns up later than this is no longer expected, and is dropped at the gateway. */
const EXPIRY_MS = 24 * 3_600_000;
const CHECKS_AT_ONCE = 20;

export const gatewayCardSchema = z.object({
  ref: z.string().min(1),
  brand: z.string().min(1).max(40),
  last4: z.string().regex(/^\d{4}$/),
});
export const gatewaySetupSchema = z.object({
  setupRef: z.string().min(1),
  url: z.url({ protocol: /^https?$/ }),
});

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

function savedCards(db: Db, userId: string): Promise<PaymentTables['cards'][]> {
  return db.selectFrom('cards').selectAll().where('userId', '=', userId).execute();
}

function findSetup(db: Db, id: string): Promise<Setup | undefined> {
  return db.selectFrom('card_setups').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function startCardSetup(
  ctx: PaymentsDeps,
  userId: string,
  returnTo: 'phone' | 'web',
): Promise<RouteReply<'startCardSetup'>> {
  if ((await savedCards(ctx.db, userId)).length >= limits.cards) throw new Refusal('too_many_cards');
  const id = ctx.random.id();
  const returnUrl =
    returnTo === 'phone'
      ? appLink(CARD_ADDED_PATH, ctx.config.appId)
      : `${ctx.site.origin}${CARD_ADDED_PATH}`;
  const { setupRef, url } = await callGateway(ctx, gatewaySetupSchema, (gateway) =>
    gateway.startCardSetup({ key: id, returnUrl }),
  );
  const createdAt = ctx.clock.now();
  await ctx.db
    .insertInto('card_setups')
    .values({ id, userId, setupRef, createdAt, checkAt: createdAt + FIRST_CHECK_MS })
    .execute();
  return { setupId: id, url, returnUrl };
}

/** Null if the wallet is full. A card that is there already takes the new details, as it may have been renewed. */
async function saveCard(
  ctx: PaymentsDeps,
  tx: Tx,
  userId: string,
  card: GatewayCard,
): Promise<string | null> {
  const { ref: providerRef, brand, last4 } = card;
  const cards = await savedCards(tx.db, userId);
  const same = cards.find((saved) => saved.brand === brand && saved.last4 === last4);
  if (same) {
    const { id: cardId, providerRef: targetRef } = same;
    await tx.db.updateTable('cards').set({ providerRef }).where('id', '=', cardId).execute();
    if (targetRef !== providerRef)
      await callAfterCommit(ctx, tx, { kind: 'forget', targetRef, amount: 0, riderId: userId, cardId });
    return cardId;
  }
  if (cards.length >= limits.cards) return null;
  const id = ctx.random.id();
  const isDefault = cards.length === 0;
  await tx.db
    .insertInto('cards')
    .values({ id, userId, providerRef, brand, last4, isDefault, createdAt: ctx.clock.now() })
    .execute();
  return id;
}

/** Saves the setup's card, or has the gateway drop it, once. */
async function completeSetup(
  ctx: PaymentsDeps,
  { id, userId, setupRef }: Setup,
): Promise<{ cardId: string | null; isWalletFull?: boolean }> {
  const card = await callGateway(ctx, gatewayCardSchema.nullable(), (gateway) =>
    gateway.readCardSetup(setupRef),
  );
  return transact(ctx, async (tx) => {
    await lockPayer(tx, userId);
    const setup = await findSetup(tx.db, id);
    if (!setup || setup.cardId) return { cardId: setup?.cardId ?? null };
    const isExpired = ctx.clock.now() - setup.createdAt > EXPIRY_MS;
    if (!card && !isExpired) return { cardId: null };
    const cardId = card && !isExpired ? await saveCard(ctx, tx, userId, card) : null;
    if (cardId) {
      await tx.db.updateTable('card_setups').set({ cardId, checkAt: null }).where('id', '=', id).execute();
      return { cardId };
    }
    const isKept = (await savedCards(tx.db, userId)).some(({ providerRef }) => providerRef === card?.ref);
    if (card && !isKept)
      await callAfterCommit(ctx, tx, { kind: 'forget', targetRef: card.ref, amount: 0, riderId: userId });
    await tx.db.deleteFrom('card_setups').where('id', '=', id).execute();
    return { cardId: null, isWalletFull: !isExpired };
  });
}

/** The saved card's id, or null while the gateway has none. Asking again saves nothing twice. */
export async function finishCardSetup(
  ctx: PaymentsDeps,
  userId: string,
  setupId: string,
): Promise<string | null> {
  const setup = await findSetup(ctx.db, setupId);
  if (setup?.userId !== userId) throw new Refusal('not_found');
  if (setup.cardId) return setup.cardId;
  const { cardId, isWalletFull } = await completeSetup(ctx, setup);
  if (isWalletFull) throw new Refusal('too_many_cards');
  return cardId;
}

/** Finishes the setups whose phone never came back, asking less often as they age. */
export async function checkCardSetups(ctx: PaymentsDeps): Promise<void> {
  if (!ctx.gateway) return;
  const now = ctx.clock.now();
  const due = await ctx.db
    .selectFrom('card_setups')
    .selectAll()
    .where('checkAt', '<=', now)
    .limit(CHECKS_AT_ONCE)
    .execute();
  for (const setup of due) {
    const waitMs = Math.min(Math.max((now - setup.createdAt) / 5, FIRST_CHECK_MS), EXPIRY_MS / 4);
    const { numUpdatedRows } = await ctx.db
      .updateTable('card_setups')
      .set({ checkAt: now + Math.round(waitMs) })
      .where('id', '=', setup.id)
      .where('checkAt', '<=', now)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) continue;
    ctx.clock.spawn(() =>
      completeSetup(ctx, setup).catch((error: unknown) => {
        if (!isRefusal(error, 'card_unconfirmed')) throw error;
      }),
    );
  }
}
