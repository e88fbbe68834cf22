import { assertSeen, Refusal, revisionOf, type UserRecord } from '@ride/contract';
import type { Handlers } from '../../core/feature';
import type { Db } from '../../database/open-database';
import type { UserRow } from '../../database/tables/accounts';
import { transact } from '../../database/transact';
import { findActiveRide } from '../../shared/ride-queries';
import { findUsers } from '../accounts/find-users';
import { changeDetails } from '../accounts/user-words';
import { type AccountRow, getAccountRow, lockUser, setBlockedAt, toAccount } from '../accounts/users';
import { logAction } from '../action-log/log-action';
import { forceOffline } from '../drivers/availability';
import { takeOffRide } from '../rides/blocked-users';
import { issueResetLink, replaceEmail, signOutEverywhere, voidResetLinks } from '../sign-in/credentials';
import type { BackOfficeDeps } from './deps';

const toUserRecord = (ctx: BackOfficeDeps, row: AccountRow): UserRecord => ({
  ...toAccount(row),
  emailConfirmed: Boolean(row.emailConfirmed),
  blocked: row.blockedAt !== null,
  onTrip: ctx.liveRides.of(row.id)?.status === 'in_progress',
});

async function lockSeenUser(db: Db, userId: string, seen: string | undefined): Promise<UserRow> {
  const user = await lockUser(db, userId);
  assertSeen(seen, revisionOf.user({ email: user.email, blocked: user.blockedAt !== null }));
  return user;
}

/** They outlast the block itself so that a phone can finish its trip, and be told why it is refused. */
async function endBlockedSignIns(db: Db, userId: string, subject: string): Promise<void> {
  if ((await findActiveRide(db, userId))?.status === 'in_progress') {
    throw new Refusal('ride_active', {
      message: 'Unblocking signs this account out, and it is on a trip. Try again once that has ended.',
    });
  }
  await signOutEverywhere(db, subject);
}

export const userHandlers: Handlers<BackOfficeDeps> = {
  async listUsers(ctx, { query = '', cursor }) {
    const { items, nextCursor } = await findUsers(ctx, query, cursor);
    return { items: items.map((row) => toUserRecord(ctx, row)), nextCursor };
  },

  setUserBlocked: (ctx, { userId, blocked, seen }, operator) =>
    transact(ctx, async (tx) => {
      if (userId === operator.id) throw new Refusal('forbidden', { message: 'You can’t block yourself.' });
      const { blockedAt, authSubject } = await lockSeenUser(tx.db, userId, seen);
      if (blocked !== (blockedAt !== null)) {
        await setBlockedAt(tx.db, userId, blocked ? ctx.clock.now() : null);
        if (blocked) {
          await forceOffline(ctx, tx, userId);
          await takeOffRide(ctx, tx, userId);
          if (authSubject) await voidResetLinks(tx.db, authSubject);
        } else if (authSubject) await endBlockedSignIns(tx.db, userId, authSubject);
        const action = blocked ? 'user.blocked' : 'user.unblocked';
        await logAction(ctx, tx.db, { operatorId: operator.id, action, targetId: userId });
        tx.afterCommit(() => ctx.access.invalidate(userId));
      }
      return toUserRecord(ctx, await getAccountRow(tx.db, userId));
    }),

  freeEmail: (ctx, { userId, seen }, operator) =>
    transact(ctx, async (tx) => {
      const { authSubject, isOperator } = await lockSeenUser(tx.db, userId, seen);
      if (!authSubject) throw new Refusal('not_found');
      if (isOperator) throw new Refusal('forbidden', { message: 'An operator’s address can’t be freed.' });
      if (await findActiveRide(tx.db, userId))
        throw new Refusal('ride_active', {
          message: 'This account is on a ride. Try again once it has ended.',
        });
      // The account stays usable, since whoever made it may only have mistyped their own address.
      const email = `${userId}@freed.invalid`;
      await replaceEmail(tx.db, authSubject, email);
      await changeDetails(tx.db, userId, { email });
      await forceOffline(ctx, tx, userId);
      await logAction(ctx, tx.db, { operatorId: operator.id, action: 'user.email_freed', targetId: userId });
      tx.afterCommit(() => ctx.access.invalidate(userId));
      return toUserRecord(ctx, await getAccountRow(tx.db, userId));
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
      return { url: await issueResetLink(db, ctx.site.origin, authSubject) };
    }),
};
