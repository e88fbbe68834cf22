import { sql } from 'kysely';
import type { Feature } from '../../core/feature';
import { startBackgroundJob } from '../../runtime/background-job';
import { mountAuthRoutes } from './auth-routes';
import { endSignIn, purgeExpiredSignIns } from './credentials';
import type { SignInDeps } from './deps';

const MINUTE_MS = 60_000;

/** Up to release 0.2.0, a sign-up had no user until its address was confirmed. */
async function addUnconfirmedUsers(ctx: SignInDeps): Promise<void> {
  const subjects = await ctx.db
    .selectFrom('auth_users')
    .leftJoin('users', 'users.authSubject', 'auth_users.id')
    .select('auth_users.id')
    .where('emailVerified', '=', sql.lit(false))
    .where('users.id', 'is', null)
    .execute();
  for (const { id } of subjects) await ctx.ensureUser(id);
}

export const signInFeature: Feature<SignInDeps> = {
  http: mountAuthRoutes,

  routes: {
    async signOut(ctx, _input, user) {
      await ctx.onSignedOut(user.id);
      await endSignIn(ctx.db, user.signInId);
      ctx.access.invalidate(user.id);
      return {};
    },
  },

  start(ctx) {
    if (ctx.mail.state !== 'off') {
      ctx.clock.spawn(() => addUnconfirmedUsers(ctx));
      ctx.clock.spawn(() => ctx.mail.checkConnection());
      ctx.clock.every(5 * MINUTE_MS, () => ctx.mail.checkConnection());
    }
    startBackgroundJob(ctx.clock, 60 * MINUTE_MS, () => purgeExpiredSignIns(ctx.db));
    ctx.clock.every(MINUTE_MS, () => ctx.access.closeFinished());
    // A console session can simply run out, and nothing announces that.
    ctx.clock.every(5 * MINUTE_MS, () => ctx.access.closeIfEnded(ctx.realtime.operatorPeers()));
  },
};
