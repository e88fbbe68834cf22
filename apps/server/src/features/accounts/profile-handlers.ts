import { type Account, profileSchemaFor, Refusal } from '@ride/contract';
import type { Updateable } from 'kysely';
import type { Db } from '../../database/open-database';
import { transact } from '../../database/transact';
import { findDriver } from '../drivers/profiles';
import type { Handlers } from '../feature';
import { takeOffline } from '../tracking/presence';
import type { AccountTables } from './tables';
import { getAccountRow, lockUser, searchable, toAccount } from './users';

async function changeUser(
  db: Db,
  userId: string,
  change: Updateable<AccountTables['users']>,
): Promise<Account> {
  await db.updateTable('users').set(change).where('id', '=', userId).where('deletedAt', 'is', null).execute();
  return toAccount(await getAccountRow(db, userId));
}

export const profileHandlers: Handlers = {
  getAccount: async (ctx, _input, user) => toAccount(await getAccountRow(ctx.db, user.id)),

  saveProfile(ctx, typed, user) {
    const parsed = profileSchemaFor(ctx.city.info.country).safeParse(typed);
    if (!parsed.success) throw Refusal.ofIssues(parsed.error.issues);
    const { name, phone, emergencyContact } = parsed.data;
    return changeUser(ctx.db, user.id, { name, searchName: searchable(name), phone, emergencyContact });
  },

  setMode: (ctx, { mode }, user) =>
    transact(ctx, async (tx) => {
      await lockUser(tx.db, user.id);
      // Rider mode shows no requests, so they would only run out.
      const driver = mode === 'rider' ? await findDriver(tx.db, user.id) : undefined;
      if (driver?.online) await takeOffline(ctx, tx, driver, null);
      return changeUser(tx.db, user.id, { activeMode: mode });
    }),
};
