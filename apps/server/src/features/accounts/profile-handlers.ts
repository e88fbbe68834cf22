import { profileSchemaFor } from '@ride/contract';
import { transact } from '../../database/transact';
import { parseInput } from '../../http/parse-input';
import { findDriver } from '../drivers/profiles';
import type { Handlers } from '../feature';
import { takeOffline } from '../tracking/presence';
import { changeDetails } from './user-words';
import { getAccountRow, lockUser, searchable, toAccount } from './users';

export const profileHandlers: Handlers = {
  getAccount: async (ctx, _input, user) => toAccount(await getAccountRow(ctx.db, user.id)),

  async saveProfile(ctx, typed, user) {
    const { name, phone, emergencyContact } = parseInput(profileSchemaFor(ctx.city.info.country), typed);
    await changeDetails(ctx.db, user.id, { name, searchName: searchable(name), phone, emergencyContact });
    return toAccount(await getAccountRow(ctx.db, user.id));
  },

  setMode: (ctx, { mode }, user) =>
    transact(ctx, async (tx) => {
      await lockUser(tx.db, user.id);
      // Rider mode shows no requests, so they would only run out.
      const driver = mode === 'rider' ? await findDriver(tx.db, user.id) : undefined;
      if (driver?.online) await takeOffline(ctx, tx, driver, null);
      await tx.db.updateTable('users').set({ activeMode: mode }).where('id', '=', user.id).execute();
      return toAccount(await getAccountRow(tx.db, user.id));
    }),
};
