import { transact } from '../../database/transact';
import { eraseSubject } from '../../sign-in/credentials';
import type { Handler } from '../feature';
import { lockUser } from './users';

/** One transaction: every feature erases its part, or one of them refuses and nothing changes. */
export const deleteAccount: Handler<'deleteAccount'> = (ctx, _input, { id: userId }) =>
  transact(ctx, async (tx) => {
    const { authSubject } = await lockUser(tx.db, userId);
    for (const feature of ctx.features) await feature.erase?.(ctx, tx, userId);
    await tx.db.deleteFrom('saved_places').where('userId', '=', userId).execute();
    await tx.db
      .updateTable('users')
      .set({
        authSubject: null,
        email: null,
        name: null,
        searchName: null,
        phone: null,
        emergencyContact: null,
        isOperator: false,
        deletedAt: ctx.clock.now(),
      })
      .where('id', '=', userId)
      .execute();
    if (authSubject) await eraseSubject(tx.db, authSubject);
    tx.afterCommit(() => ctx.bus.publish('access.changed', { userId }));
    return {};
  });
