import type { Handler } from '../../core/feature';
import { transact } from '../../database/transact';
import { eraseSubject } from '../sign-in/credentials';
import type { AccountsDeps } from './deps';
import { beginErasure, openErasure } from './erasures';
import { changeDetails } from './user-words';
import { lockUser } from './users';

/**
 * One transaction ends the account, or a feature refuses and nothing changes.
 * What the user left in their rides follows in small steps, since there may be years of it.
 */
export const deleteAccount: Handler<'deleteAccount', AccountsDeps> = async (ctx, _input, { id: userId }) => {
  const erasure = await transact(ctx, async (tx) => {
    const { authSubject } = await lockUser(tx.db, userId);
    const opened = await openErasure(tx.db, userId);
    await ctx.eraseUser(tx, userId);
    await tx.db.deleteFrom('saved_places').where('userId', '=', userId).execute();
    await tx.db.deleteFrom('hidden_dropoffs').where('userId', '=', userId).execute();
    await changeDetails(tx.db, userId, {
      authSubject: null,
      email: null,
      name: null,
      searchName: null,
      phone: null,
      emergencyContact: null,
      isOperator: false,
      deletedAt: ctx.clock.now(),
    });
    if (authSubject) await eraseSubject(tx.db, authSubject);
    tx.afterCommit(() => ctx.access.invalidate(userId));
    return opened;
  });
  await beginErasure(ctx, erasure);
  return {};
};
