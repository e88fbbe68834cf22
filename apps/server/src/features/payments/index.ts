import type { Feature } from '../feature';
import { listEarnings, readEarnings } from './earnings';
import { abandonHolds } from './holds';
import { loadGateway } from './load-gateway';
import { serveCardAddedPage } from './pages/card-added';
import {
  deleteCard,
  erasePayer,
  finishCardSetup,
  readWallet,
  setDefaultCard,
  startCardSetup,
} from './wallet';

const SWEEP_MS = 5000;

export const paymentsFeature: Feature = {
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
    getEarnings: (ctx, { date }, user) => readEarnings(ctx, user.id, date),
    listEarnings: (ctx, { cursor }, user) => listEarnings(ctx, user.id, cursor),
  },

  http: serveCardAddedPage,

  async start(ctx) {
    if (ctx.config.paymentGateway) ctx.gateway = await loadGateway(ctx.config.paymentGateway);
    ctx.clock.every(SWEEP_MS, async () => {
      await abandonHolds(ctx);
      await ctx.gatewayCalls.retryDue();
    });
    ctx.metrics.watch(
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
