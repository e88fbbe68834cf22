import { transact } from '../../database/transact';
import { eraseSubject } from '../../sign-in/credentials';
import type { Handler } from '../feature';
import { beginErasure, openErasure } from './erasures';
import { changeDetails } from './user-words';
import { lockUser } from './users';

/**
 * One transaction ends the account, or a feature refuses and nothing changes.
 * What the user left in their rides follows in small steps, since there may be years of it.
 */
export const deleteAccount: Handler<'deleteAccount'> = async (ctx, _input, { id: userId }) => {
  const erasure = await transact(ctx, async (tx) => {
    const { authSubject } = await lockUser(tx.db, userId);
    const opened = await openErasure(tx.db, userId);
    for (const feature of ctx.features) await feature.erase?.(ctx, tx, userId);
    await tx.db.deleteFrom('saved_places').where('userId', '=', userId).execute();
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
    tx.afterCommit(() => ctx.bus.publish('access.changed', { userId }));
    return opened;
  });
  await beginErasure(ctx, erasure);
  return {};
};
