import type { Core } from '../../../core/core';
import type { Db } from '../../../database/open-database';
import { lockRows } from '../../../database/portable';
import { type Placeholders, precompiled, precompiledInsert } from '../../../database/precompiled';
import type { LocalCall } from '../../../database/tables/local-gateway';
import { transact } from '../../../database/transact';
import type { GatewayAnswer, PaymentGateway } from '../gateway';
import { type LocalRequest, reasonToDecline } from './decide';
import type { TestCard } from './test-cards';

export const CARD_PAGE_PATH = '/test-gateway/cards';

type LocalGatewayDeps = Pick<Core, 'db' | 'clock' | 'random' | 'site'>;

/** A card processor for the demo and tests. It has a real one's limits, and moves no money. */
export function createLocalGateway(ctx: LocalGatewayDeps): PaymentGateway {
  return {
    async startCardSetup({ key, returnUrl }) {
      const { ref } = await ctx.db
        .insertInto('local_gateway_cards')
        .values({ ref: ctx.random.token(), setupKey: key, returnUrl, forgotten: false })
        .onConflict((conflict) => conflict.column('setupKey').doUpdateSet({ setupKey: key }))
        .returning('ref')
        .executeTakeFirstOrThrow();
      return { setupRef: ref, url: `${ctx.site.origin}${CARD_PAGE_PATH}/${ref}` };
    },

    async readCardSetup(ref) {
      const card = await ctx.db
        .selectFrom('local_gateway_cards')
        .selectAll()
        .where('ref', '=', ref)
        .executeTakeFirst();
      return card?.brand && card.last4 ? { ref, brand: card.brand, last4: card.last4 } : null;
    },

    async forgetCard({ cardRef }) {
      await ctx.db
        .updateTable('local_gateway_cards')
        .set({ forgotten: true, brand: null, last4: null })
        .where('ref', '=', cardRef)
        .execute();
      return { status: 'approved', ref: cardRef };
    },

    authorise: ({ cardRef, ...rest }) => answer(ctx, { kind: 'authorise', targetRef: cardRef, ...rest }),
    charge: ({ cardRef, ...rest }) => answer(ctx, { kind: 'charge', targetRef: cardRef, ...rest }),
    capture: ({ holdRef, ...rest }) => answer(ctx, { kind: 'capture', targetRef: holdRef, ...rest }),
    refund: ({ paymentRef, ...rest }) => answer(ctx, { kind: 'refund', targetRef: paymentRef, ...rest }),
    void: ({ holdRef, key }) =>
      answer(ctx, { kind: 'void', targetRef: holdRef, key, amount: 0, currency: null }),
  };
}

/** What the card page does. The first card entered on a page stays. */
export async function enterTestCard(db: Db, ref: string, { kind, brand, number }: TestCard): Promise<void> {
  await db
    .updateTable('local_gateway_cards')
    .set({ kind, brand, last4: number.slice(-4) })
    .where('ref', '=', ref)
    .where('kind', 'is', null)
    .execute();
}

async function answer(ctx: LocalGatewayDeps, request: LocalRequest): Promise<GatewayAnswer> {
  const { call, answerIsLost } = await transact(ctx, ({ db }) => carryOut(db, request));
  if (answerIsLost) throw new Error('The gateway timed out.');
  if (call.kind !== request.kind || call.targetRef !== request.targetRef || call.amount !== request.amount) {
    throw new Error('This key was used for a different request.');
  }
  return call.declinedFor
    ? { status: 'declined', reason: call.declinedFor }
    : { status: 'approved', ref: call.key };
}

const selectCall = precompiled((db, { key }: Placeholders<{ key: string }>) =>
  db.selectFrom('local_gateway_calls').selectAll().where('key', '=', key),
);

const selectApproved = precompiled((db, { targetRef }: Placeholders<{ targetRef: string }>) =>
  db
    .selectFrom('local_gateway_calls')
    .selectAll()
    .where('declinedFor', 'is', null)
    .where('targetRef', '=', targetRef),
);

/** Calls on one card take turns. */
const lockCard = precompiled((db, { ref }: Placeholders<{ ref: string }>) =>
  db.selectFrom('local_gateway_cards').selectAll().where('ref', '=', ref).$call(lockRows(db)),
);

const insertCalls = precompiledInsert('local_gateway_calls');

async function carryOut(db: Db, request: LocalRequest): Promise<{ call: LocalCall; answerIsLost: boolean }> {
  const { key, kind, targetRef } = request;
  const targeted = (await selectCall(db, { key: targetRef })).at(0);
  const target = targeted?.declinedFor === null ? targeted : undefined;
  const card = (await lockCard(db, { ref: target?.cardRef ?? targetRef })).at(0);
  const [repeated] = await selectCall(db, { key });
  if (repeated) return { call: repeated, answerIsLost: false };

  const earlier = target ? await selectApproved(db, { targetRef }) : [];
  const declinedFor = reasonToDecline(request, { card, target, earlier });
  const call = { ...request, cardRef: card?.ref ?? null, declinedFor };
  await insertCalls(db, [call]);
  return { call, answerIsLost: card?.kind === 'timeout' && kind !== 'authorise' };
}
