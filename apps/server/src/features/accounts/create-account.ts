import type { Core } from '../../core/core';
import type { UserRow } from '../../database/tables/accounts';
import { ensureSubject, replacePassword } from '../sign-in/credentials';
import { changeDetails, saveAndIndex } from './user-words';
import { searchable } from './users';

type Stores = Pick<Core, 'db' | 'clock' | 'random'>;

/** The user behind a sign-in, made the first time that it is used. */
export async function ensureUser({ db, clock, random }: Stores, subject: string): Promise<UserRow> {
  const find = db.selectFrom('users').selectAll().where('authSubject', '=', subject);
  const known = await find.executeTakeFirst();
  if (known) return known;
  const { email } = await db
    .selectFrom('auth_users')
    .select('email')
    .where('id', '=', subject)
    .executeTakeFirstOrThrow();
  await saveAndIndex(db, (trx) =>
    trx
      .insertInto('users')
      .values({ id: random.id(), authSubject: subject, email, createdAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst(),
  );
  return find.executeTakeFirstOrThrow();
}

export interface NewAccount {
  email: string;
  /** Left out, any password that the account has stays. */
  password?: string;
  /** `phone` is in E.164. */
  profile?: { name: string; phone: string };
  operator?: boolean;
}

/** Makes an account with no sign-up, or brings the one with that address in line. */
export async function createAccount(ctx: Stores, account: NewAccount): Promise<UserRow> {
  const { email, password, profile, operator } = account;
  const subject = await ensureSubject(ctx.db, email.trim().toLowerCase());
  if (password !== undefined) await replacePassword(ctx.db, subject, password);
  const user = await ensureUser(ctx, subject);
  return changeDetails(ctx.db, user.id, {
    isOperator: operator ?? user.isOperator,
    ...(profile && { ...profile, searchName: searchable(profile.name) }),
  });
}
