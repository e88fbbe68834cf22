import { type Account, profileSchemaFor, Refusal } from '@ride/contract';
import type { Updateable } from 'kysely';
import type { Context } from '../../context';
import type { Handlers } from '../feature';
import type { AccountTables } from './tables';
import { getAccountRow, searchable, toAccount } from './users';

async function changeUser(
  ctx: Context,
  userId: string,
  change: Updateable<AccountTables['users']>,
): Promise<Account> {
  await ctx.db
    .updateTable('users')
    .set(change)
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .execute();
  return toAccount(await getAccountRow(ctx.db, userId));
}

export const profileHandlers: Handlers = {
  getAccount: async (ctx, _input, user) => toAccount(await getAccountRow(ctx.db, user.id)),

  saveProfile(ctx, typed, user) {
    const parsed = profileSchemaFor(ctx.city.info.country).safeParse(typed);
    if (!parsed.success) throw Refusal.ofIssues(parsed.error.issues);
    const { name, phone, emergencyContact } = parsed.data;
    return changeUser(ctx, user.id, { name, searchName: searchable(name), phone, emergencyContact });
  },

  setMode: (ctx, { mode }, user) => changeUser(ctx, user.id, { activeMode: mode }),
};
