import { randomBytes, randomUUID } from 'node:crypto';
import { domainToASCII } from 'node:url';
import { hashPassword } from 'better-auth/crypto';
import type { Db } from '../../database/open-database';
import { hashToken } from '../../runtime/hash-token';

// better-auth stamps and checks its rows by the system's clock, so this folder does the same.

export const PASSWORD_LENGTH = { min: 8, max: 128 };
export const RESET_LINK_LIFETIME_S = 60 * 60;
export const ACCESS_TOKEN_LIFETIME_S = 60 * 60;
export const REFRESH_TOKEN_LIFETIME_S = 90 * 24 * 60 * 60;
const PURGED_AT_ONCE = 50;

export const isoNow = (offsetS = 0): string => new Date(Date.now() + offsetS * 1000).toISOString();

/** An address as typed or pasted, in the one form that is stored: `müller.de` becomes `xn--mller-kva.de`. */
export function normaliseEmail(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[\s\p{Cf}]/gu, '')
    .toLowerCase()
    .replace(/(?<=@)[^@]{1,254}$/u, (domain) => (/\P{ASCII}/u.test(domain) ? domainToASCII(domain) : domain));
}

/** Makes a sign-in for an address that is taken on trust, and returns its subject. */
export async function ensureSubject(db: Db, email: string): Promise<string> {
  const now = isoNow();
  const { id } = await db
    .insertInto('auth_users')
    .values({ id: randomUUID(), name: '', email, emailVerified: true, createdAt: now, updatedAt: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ emailVerified: true }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** With null, the account has no password until a reset link sets one. */
export async function replacePassword(db: Db, subject: string, password: string | null): Promise<void> {
  const hash = password === null ? null : await hashPassword(password);
  await db.deleteFrom('auth_accounts').where('userId', '=', subject).execute();
  if (hash === null) return;
  const now = isoNow();
  await db
    .insertInto('auth_accounts')
    .values({
      id: randomUUID(),
      accountId: subject,
      providerId: 'credential',
      userId: subject,
      password: hash,
      createdAt: now,
      updatedAt: now,
    })
    .execute();
}

export const resetLink = (origin: string, token: string): string => `${origin}/reset-password?token=${token}`;

const resetIdentifier = (token: string): string => hashToken(`reset-password:${token}`);

/** A link that sets a new password once, as the one in a reset mail does. It voids earlier ones. */
export async function issueResetLink(db: Db, origin: string, subject: string): Promise<string> {
  await voidResetLinks(db, subject);
  const token = randomBytes(24).toString('base64url');
  const now = isoNow();
  await db
    .insertInto('auth_verifications')
    .values({
      id: randomUUID(),
      identifier: resetIdentifier(token),
      value: subject,
      expiresAt: isoNow(RESET_LINK_LIFETIME_S),
      createdAt: now,
      updatedAt: now,
    })
    .execute();
  return resetLink(origin, token);
}

export async function voidResetLinks(db: Db, subject: string): Promise<void> {
  await db.deleteFrom('auth_verifications').where('value', '=', subject).execute();
}

/** For a link that better-auth has made. */
export async function voidLinksBefore(db: Db, token: string): Promise<void> {
  const link = db.selectFrom('auth_verifications').where('identifier', '=', resetIdentifier(token));
  await db
    .deleteFrom('auth_verifications')
    .where('value', '=', link.select('value'))
    .where('createdAt', '<', link.select('createdAt'))
    .execute();
}

export async function isResetLinkLive(db: Db, token: string): Promise<boolean> {
  const link = await db
    .selectFrom('auth_verifications')
    .select('id')
    .where('identifier', '=', resetIdentifier(token))
    .where('expiresAt', '>', isoNow())
    .executeTakeFirst();
  return link !== undefined;
}

/** Gives a sign-in an address that nobody has confirmed, and ends it on every device. */
export async function replaceEmail(db: Db, subject: string, email: string): Promise<void> {
  await db.updateTable('auth_users').set({ email, emailVerified: false }).where('id', '=', subject).execute();
  await endAllSignIns(db, subject);
}

export async function signOutEverywhere(db: Db, subject: string): Promise<void> {
  for (const table of ['oauthAccessToken', 'oauthRefreshToken', 'auth_sessions'] as const) {
    await db.deleteFrom(table).where('userId', '=', subject).execute();
  }
}

/** Signs the person out on every device, and voids their reset links. */
export async function endAllSignIns(db: Db, subject: string): Promise<void> {
  await signOutEverywhere(db, subject);
  await voidResetLinks(db, subject);
}

/** Signs one device out. */
export async function endSignIn(db: Db, signInId: string): Promise<void> {
  for (const table of ['oauthRefreshToken', 'oauthAccessToken'] as const) {
    await db.deleteFrom(table).where('authorizationCodeId', '=', signInId).execute();
  }
  await db.deleteFrom('auth_sessions').where('id', '=', signInId).execute();
}

export async function eraseSubject(db: Db, subject: string): Promise<void> {
  await endAllSignIns(db, subject);
  await db.deleteFrom('auth_users').where('id', '=', subject).execute();
}

/** Deletes a few, and says whether more may be left. */
export async function purgeExpiredSignIns(db: Db): Promise<boolean> {
  const tables = ['oauthAccessToken', 'oauthRefreshToken', 'auth_sessions', 'auth_verifications'] as const;
  for (const table of tables) {
    const expired = db.selectFrom(table).select('id').where('expiresAt', '<', isoNow()).limit(PURGED_AT_ONCE);
    const { numDeletedRows } = await db.deleteFrom(table).where('id', 'in', expired).executeTakeFirst();
    if (Number(numDeletedRows) === PURGED_AT_ONCE) return true;
  }
  return false;
}
