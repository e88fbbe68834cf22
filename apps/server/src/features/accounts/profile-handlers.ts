import { isSameName, profileSchemaFor } from '@ride/contract';
import type { Handlers } from '../../core/feature';
import { transact } from '../../database/transact';
import { parseInput } from '../../http/parse-input';
import type { AccountsDeps } from './deps';
import { changeDetails } from './user-words';
import { getAccountRow, lockUser, searchable, toAccount } from './users';

export const profileHandlers: Handlers<AccountsDeps> = {
  getAccount: async (ctx, _input, user) => toAccount(await getAccountRow(ctx.db, user.id)),

  async saveProfile(ctx, typed, user) {
    const { name, phone, emergencyContact } = parseInput(profileSchemaFor(ctx.city.info.country), typed);
    await transact(ctx, async (tx) => {
      const { name: oldName } = await lockUser(tx.db, user.id);
      if (oldName !== null && !isSameName(oldName, name)) await ctx.onRenamed(tx, user.id, oldName);
      await changeDetails(tx.db, user.id, { name, searchName: searchable(name), phone, emergencyContact });
    });
    return toAccount(await getAccountRow(ctx.db, user.id));
  },
};
