import { randomBytes, randomUUID } from 'node:crypto';
import { oauth } from '@ride/contract';
import type { Core } from '../../core/core';
import { hashToken } from '../../runtime/hash-token';
import { ACCESS_TOKEN_LIFETIME_S, isoNow, REFRESH_TOKEN_LIFETIME_S } from './credentials';

/** Signs a user in with no password, for the demo's accounts and for tests. The tokens refresh as any do. */
export async function issueTokens(
  { db }: Pick<Core, 'db'>,
  userId: string,
): Promise<{ accessToken: string; refreshToken: string }> {
  const { authSubject } = await db
    .selectFrom('users')
    .select('authSubject')
    .where('id', '=', userId)
    .$narrowType<{ authSubject: string }>()
    .executeTakeFirstOrThrow();
  const authorizationCodeId = randomUUID();
  const issue = async (
    table: 'oauthAccessToken' | 'oauthRefreshToken',
    lifetimeS: number,
  ): Promise<string> => {
    const token = randomBytes(24).toString('base64url');
    await db
      .insertInto(table)
      .values({
        id: randomUUID(),
        token: hashToken(token),
        clientId: oauth.clientId,
        userId: authSubject,
        authorizationCodeId,
        scopes: JSON.stringify(oauth.scopes),
        createdAt: isoNow(),
        expiresAt: isoNow(lifetimeS),
      })
      .execute();
    return token;
  };
  return {
    accessToken: await issue('oauthAccessToken', ACCESS_TOKEN_LIFETIME_S),
    refreshToken: await issue('oauthRefreshToken', REFRESH_TOKEN_LIFETIME_S),
  };
}
