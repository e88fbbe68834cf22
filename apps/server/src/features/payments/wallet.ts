import { Refusal, type Wallet } from '@ride/contract';
import type { Db } from '../../database/open-database';
import { transact, type Tx } from '../../database/transact';
import { creditOf } from './credit';
import type { PaymentsDeps } from './deps';
import { balanceOf, lockPayer } from './ledger';
import { callAfterCommit, isCardBusy } from './operations';
import { isBookingPaused } from './unpaid-rides';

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
  await tx.db.deleteFrom('card_setups').where('userId', '=', userId).where('checkAt', 'is', null).execute();
  // The rest may have left a card at the gateway. Expired, they are looked at once more and then deleted.
  await tx.db
    .updateTable('card_setups')
    .set({ createdAt: 0, checkAt: 0 })
    .where('userId', '=', userId)
    .execute();
  await tx.db.updateTable('adjustments').set({ note: null }).where('userId', '=', userId).execute();
}
