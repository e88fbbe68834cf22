import type { Feature } from '../../core/feature';
import { startBackgroundJob } from '../../runtime/background-job';
import { mountAuthRoutes } from './auth-routes';
import { endSignIn, purgeExpiredSignIns } from './credentials';
import type { SignInDeps } from './deps';

const MINUTE_MS = 60_000;

export const signInFeature: Feature<SignInDeps> = {
  http: mountAuthRoutes,

  routes: {
    async signOut(ctx, _input, user) {
      await endSignIn(ctx.db, user.signInId);
      ctx.access.invalidate(user.id);
      return {};
    },
  },

  start(ctx) {
    startBackgroundJob(ctx.clock, 60 * MINUTE_MS, () => purgeExpiredSignIns(ctx.db));
    // A console session can simply run out, and nothing announces that.
    ctx.clock.every(5 * MINUTE_MS, () => ctx.access.closeIfEnded(ctx.realtime.operatorPeers()));
  },
};
