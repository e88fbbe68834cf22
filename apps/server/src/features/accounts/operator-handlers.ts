import { Refusal, type UserRecord } from '@ride/contract';
import { transact } from '../../database/transact';
import { issueResetLink } from '../../sign-in/credentials';
import { logAction } from '../action-log/log-action';
import { barDriver } from '../drivers/bar-driver';
import type { Handlers } from '../feature';
import { takeOffRide } from '../rides/blocked-users';
import { findUsers } from './find-users';
import { type AccountRow, getAccountRow, lockUser, toAccount } from './users';

const toUserRecord = (row: AccountRow): UserRecord => ({
  ...toAccount(row),
  blocked: row.blockedAt !== null,
});

export const operatorHandlers: Handlers = {
  async listUsers(ctx, { query = '', cursor }) {
    const { items, nextCursor } = await findUsers(ctx, query, cursor);
    return { items: items.map(toUserRecord), nextCursor };
  },

  setUserBlocked: (ctx, { userId, blocked }, operator) =>
    transact(ctx, async (tx) => {
      if (userId === operator.id) throw new Refusal('forbidden', { message: 'You can’t block yourself.' });
      const { blockedAt } = await lockUser(tx.db, userId);
      if (blocked !== (blockedAt !== null)) {
        await tx.db
          .updateTable('users')
          .set({ blockedAt: blocked ? ctx.clock.now() : null })
          .where('id', '=', userId)
          .execute();
        if (blocked) {
          await barDriver(ctx, tx, userId);
          await takeOffRide(ctx, tx, userId);
        }
        const action = blocked ? 'user.blocked' : 'user.unblocked';
        await logAction(ctx, tx.db, { operatorId: operator.id, action, targetId: userId });
        tx.afterCommit(() => ctx.bus.publish('access.changed', { userId }));
      }
      return toUserRecord(await getAccountRow(tx.db, userId));
    }),

  issueResetLink: (ctx, { userId }, operator) =>
    transact(ctx, async ({ db }) => {
      const { authSubject } = await lockUser(db, userId);
      if (!authSubject) throw new Refusal('not_found');
      await logAction(ctx, db, {
        operatorId: operator.id,
        action: 'user.reset_link_issued',
        targetId: userId,
      });
      return { url: await issueResetLink(db, ctx.origin, authSubject) };
    }),
};
