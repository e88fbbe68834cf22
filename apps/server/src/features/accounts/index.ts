import type { Feature } from '../feature';
import { toAccount } from './users';

export const accountsFeature: Feature = {
  routes: {
    getAccount: async (ctx, _input, user) =>
      toAccount(
        await ctx.db.selectFrom('users').selectAll().where('id', '=', user.id).executeTakeFirstOrThrow(),
        false,
      ),
  },
};
