import { profileSchemaFor } from '@ride/contract';
import type { Handlers } from '../../core/feature';
import { parseInput } from '../../http/parse-input';
import type { AccountsDeps } from './deps';
import { changeDetails } from './user-words';
import { getAccountRow, searchable, toAccount } from './users';

export const profileHandlers: Handlers<AccountsDeps> = {
  getAccount: async (ctx, _input, user) => toAccount(await getAccountRow(ctx.db, user.id)),

  async saveProfile(ctx, typed, user) {
    const { name, phone, emergencyContact } = parseInput(profileSchemaFor(ctx.city.info.country), typed);
    await changeDetails(ctx.db, user.id, { name, searchName: searchable(name), phone, emergencyContact });
    return toAccount(await getAccountRow(ctx.db, user.id));
  },
};
