import { type Account, Refusal } from '@ride/contract';
import type { Db } from '../../database/open-database';
import { lockRows } from '../../database/portable';
import type { UserRow } from './tables';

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

export function toAccount(user: UserRow, hasApplied: boolean): Account {
  const roles: Account['roles'] = ['rider'];
  if (hasApplied) roles.push('driver');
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

/** Holds off the account's deletion, and every other holder of this lock, until the transaction ends. */
export async function lockUser(trx: Db, userId: string): Promise<UserRow> {
  const user = await trx
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .$call(lockRows(trx))
    .executeTakeFirst();
  if (!user || user.deletedAt !== null) throw new Refusal('not_found');
  return user;
}

export function assertProfileComplete(user: Pick<UserRow, 'name' | 'phone'>): void {
  if (user.name === null || user.phone === null) throw new Refusal('profile_incomplete');
}
