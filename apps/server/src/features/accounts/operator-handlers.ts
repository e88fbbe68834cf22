import { Refusal, toE164, type UserRecord } from '@ride/contract';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Context } from '../../context';
import { pastCursor, ROWS_FOR_PAGE, toPage } from '../../database/paging';
import { transact } from '../../database/transact';
import { issueResetLink } from '../../sign-in/credentials';
import { logAction } from '../action-log/log-action';
import { barDriver } from '../drivers/bar-driver';
import type { Handlers } from '../feature';
import { type AccountRow, getAccountRow, lockUser, searchable, selectAccounts, toAccount } from './users';

const toUserRecord = (row: AccountRow): UserRecord => ({
  ...toAccount(row),
  blocked: row.blockedAt !== null,
});

function contains(column: string, text: string): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} like ${`%${text.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
}

/** An id, a phone number or a whole address is found by index. Anything else is part of a name or address. */
function matches(ctx: Context, query: string): RawBuilder<SqlBool> {
  if (!query) return sql`true`;
  const text = query.toLowerCase();
  if (/^[\da-f]{8}-[\da-f-]{27}$/.test(text)) return sql`id = ${text}`;
  if (/^\S+@\S+\.[a-z]{2,}$/.test(text)) return sql`email = ${text}`;
  const phone = /\p{L}/u.test(text) ? null : toE164(text, ctx.city.info.country);
  if (phone) return sql`phone = ${phone}`;
  const eachWord = searchable(text)
    .split(/\s+/)
    .map(
      (word) =>
        sql`(${sql.join(
          ['searchName', 'email', 'phone'].map((column) => contains(column, word)),
          sql` or `,
        )})`,
    );
  return sql`${sql.join(eachWord, sql` and `)}`;
}

export const operatorHandlers: Handlers = {
  async listUsers(ctx, { query = '', cursor }) {
    const rows = await selectAccounts(ctx.db)
      .where(matches(ctx, query))
      .where(pastCursor(cursor, ['createdAt', 'id']))
      .orderBy('createdAt', 'desc')
      .orderBy('id', 'desc')
      .limit(ROWS_FOR_PAGE)
      .execute();
    const { items, nextCursor } = toPage(rows, (row) => [row.createdAt, row.id]);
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
        if (blocked) await barDriver(ctx, tx, userId);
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
