import type { Feature } from '../features/feature';
import { startChore } from '../runtime/chore';
import { mountAuthRoutes } from './auth-routes';
import { endSignIn, purgeExpiredSignIns } from './credentials';

const MINUTE_MS = 60_000;

export const signInFeature: Feature = {
  http: mountAuthRoutes,

  routes: {
    async signOut(ctx, _input, user) {
      await endSignIn(ctx.db, user.signInId);
      ctx.bus.publish('access.changed', { userId: user.id });
      return {};
    },
  },

  start(ctx) {
    startChore(ctx.clock, 60 * MINUTE_MS, () => purgeExpiredSignIns(ctx.db));
    // A console session can simply run out, and nothing announces that.
    ctx.clock.every(5 * MINUTE_MS, () => ctx.access.closeIfEnded(ctx.realtime.operatorPeers()));
  },
};
