import type { Feature } from '../../core/feature';
import { checkCardSetups, finishCardSetup, startCardSetup } from './card-setups';
import type { PaymentsDeps } from './deps';
import { listEarnings, readEarnings } from './earnings';
import { abandonHolds } from './holds';
import { serveCardAddedPage } from './pages/card-added';
import { payBalance } from './pay-balance';
import { listStatement } from './statement';
import { deleteCard, erasePayer, readWallet, setDefaultCard } from './wallet';

const SWEEP_MS = 5000;

export const paymentsFeature: Feature<PaymentsDeps> = {
  routes: {
    getWallet: (ctx, _input, user) => readWallet(ctx, user.id),
    startCardSetup: (ctx, { returnTo }, user) => startCardSetup(ctx, user.id, returnTo),
    async finishCardSetup(ctx, { setupId }, user) {
      const addedCardId = await finishCardSetup(ctx, user.id, setupId);
      return { ...(await readWallet(ctx, user.id)), addedCardId };
    },
    async setDefaultCard(ctx, { cardId }, user) {
      await setDefaultCard(ctx, user.id, cardId);
      return readWallet(ctx, user.id);
    },
    async deleteCard(ctx, { cardId }, user) {
      await deleteCard(ctx, user.id, cardId);
      return readWallet(ctx, user.id);
    },
    async payBalance(ctx, payment, user) {
      await payBalance(ctx, user.id, payment);
      return readWallet(ctx, user.id);
    },
    getEarnings: (ctx, { date }, user) => readEarnings(ctx, user.id, date),
    listEarnings: (ctx, { cursor }, user) => listEarnings(ctx, user.id, cursor),
    listStatement: (ctx, { cursor }, user) => listStatement(ctx.db, user.id, cursor),
  },

  http: serveCardAddedPage,

  start(ctx) {
    ctx.clock.every(SWEEP_MS, async () => {
      await abandonHolds(ctx);
      await ctx.gatewayCalls.retryDue();
      await checkCardSetups(ctx);
    });
    ctx.metrics.gauge(
      'ride_payments_pending',
      'Calls to the gateway whose answer is not known yet',
      async () => {
        const { count } = await ctx.db
          .selectFrom('payment_operations')
          .select(({ fn }) => fn.countAll<number>().as('count'))
          .where('retryAt', 'is not', null)
          .executeTakeFirstOrThrow();
        return count;
      },
    );
  },

  erase: erasePayer,
};
