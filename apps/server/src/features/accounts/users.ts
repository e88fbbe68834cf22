import { type Account, type Mode, Refusal } from '@ride/contract';
import type { SelectQueryBuilder, SqlBool } from 'kysely';
import type { Db } from '../../database/open-database';
import { lockRows } from '../../database/portable';
import { type Placeholders, precompiled } from '../../database/precompiled';
import type { Tables } from '../../database/tables';
import type { UserRow } from '../../database/tables/accounts';

export function ratingAvg({
  ratingSum,
  ratingCount,
}: Pick<UserRow, 'ratingSum' | 'ratingCount'>): number | null {
  return ratingCount === 0 ? null : Math.round((ratingSum / ratingCount) * 100) / 100;
}

/** Without case or accents, in a way that both databases agree on. */
export function searchable(name: string): string {
  return name.normalize('NFKD').replace(/\p{M}/gu, '').toUpperCase().toLowerCase();
}

export type AccountRow = UserRow & { hasApplied: SqlBool; emailConfirmed: SqlBool };

/** Users who have not been deleted. */
export function selectAccounts(db: Db): SelectQueryBuilder<Tables, 'users', AccountRow> {
  return db
    .selectFrom('users')
    .selectAll()
    .select(({ exists, selectFrom }) =>
      exists(selectFrom('driver_profiles').select('userId').whereRef('userId', '=', 'users.id')).as(
        'hasApplied',
      ),
    )
    .select(({ exists, selectFrom }) =>
      exists(
        selectFrom('auth_users')
          .select('auth_users.id')
          .whereRef('auth_users.id', '=', 'users.authSubject')
          .where('emailVerified', '=', true),
      ).as('emailConfirmed'),
    )
    .where('deletedAt', 'is', null);
}

export function getAccountRow(db: Db, userId: string): Promise<AccountRow> {
  return selectAccounts(db)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
}

export function toAccount(user: AccountRow): Account {
  const roles: Account['roles'] = ['rider'];
  if (user.hasApplied) roles.push('driver');
  if (user.isOperator) roles.push('admin');
  return {
    id: user.id,
    email: user.email ?? '',
    name: user.name,
    phone: user.phone,
    emergencyContact: user.emergencyContact,
    roles,
    activeMode: user.activeMode,
    ratingAvg: ratingAvg(user),
    createdAt: user.createdAt,
  };
}

const selectLocked = precompiled((db, { id }: Placeholders<{ id: string }>) =>
  db.selectFrom('users').selectAll().where('id', '=', id).$call(lockRows(db)),
);

/** The lock of `lockUser`, whether or not the account has been deleted. */
export async function lockUserRow(trx: Db, userId: string): Promise<UserRow | undefined> {
  return (await selectLocked(trx, { id: userId })).at(0);
}

/** Holds off the account's deletion, and every other holder of this lock, until the transaction ends. */
export async function lockUser(trx: Db, userId: string): Promise<UserRow> {
  const user = await lockUserRow(trx, userId);
  if (!user || user.deletedAt !== null) throw new Refusal('not_found');
  return user;
}

export async function isBlocked(db: Db, userId: string): Promise<boolean> {
  const user = await db.selectFrom('users').select('blockedAt').where('id', '=', userId).executeTakeFirst();
  return Boolean(user?.blockedAt);
}

export function assertProfileComplete(user: Pick<UserRow, 'name' | 'phone'>): void {
  if (user.name === null || user.phone === null) throw new Refusal('profile_incomplete');
}

export async function setBlockedAt(db: Db, userId: string, blockedAt: number | null): Promise<void> {
  await db.updateTable('users').set({ blockedAt }).where('id', '=', userId).execute();
}

export async function setActiveMode(db: Db, userId: string, activeMode: Mode): Promise<void> {
  await db.updateTable('users').set({ activeMode }).where('id', '=', userId).execute();
}

/** `count` is 0 where an earlier rating is changed, and `stars` is then the difference. */
export const addToRating = precompiled(
  (db, { id, stars, count }: Placeholders<{ id: string; stars: number; count: number }>) =>
    db
      .updateTable('users')
      .set((column) => ({
        ratingSum: column('ratingSum', '+', stars),
        ratingCount: column('ratingCount', '+', count),
      }))
      .where('id', '=', id),
);
