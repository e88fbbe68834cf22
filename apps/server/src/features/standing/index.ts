import { Refusal } from '@ride/contract';
import type { Feature } from '../../core/feature';
import { findDriver } from '../drivers/profiles';
import { forgetSettled } from './departures';
import type { StandingDeps } from './deps';
import { findLinkedAccounts } from './linked-accounts';

const FORGET_EVERY_MS = 3_600_000;

/** Tells the operator when someone who is blocked, suspended or in debt comes back under another account. */
export const standingFeature: Feature<StandingDeps> = {
  routes: {
    async listLinkedAccounts(ctx, { userId }) {
      const found = ctx.db.selectFrom('users').select(['id', 'email', 'phone']).where('id', '=', userId);
      const user = await found.executeTakeFirstOrThrow(() => new Refusal('not_found'));
      const licenceHash = (await findDriver(ctx.db, userId))?.licenceHash;
      return { accounts: await findLinkedAccounts(ctx, ctx.db, { ...user, licenceHash }) };
    },
  },

  start(ctx) {
    ctx.clock.every(FORGET_EVERY_MS, () => forgetSettled(ctx));
  },
};
