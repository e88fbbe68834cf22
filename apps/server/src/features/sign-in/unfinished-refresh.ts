import type { Db } from '../../database/open-database';
import { hashToken } from '../../runtime/hash-token';
import { isoNow } from './credentials';

/**
 * better-auth spends a refresh token, makes its successors and stores its answer in separate commits. A crash
 * or a full disk between them would sign the phone out, so a token that was spent for no answer is given back.
 * Not once a successor has been used or revoked, and only for as long as the answer would have been repeated.
 */
export async function undoUnfinishedRefresh(db: Db, refreshToken: string | null): Promise<void> {
  if (!refreshToken) return;
  await db
    .updateTable('oauthRefreshToken')
    .set({ revoked: null, rotatedAt: null, rotationReplayExpiresAt: null })
    .where('token', '=', hashToken(refreshToken))
    .where('rotationReplayResponse', 'is', null)
    .where('rotationReplayExpiresAt', '>=', isoNow())
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('oauthRefreshToken as other')
            .select('other.id')
            .whereRef('other.authorizationCodeId', '=', 'oauthRefreshToken.authorizationCodeId')
            .whereRef('other.id', '!=', 'oauthRefreshToken.id')
            .whereRef('other.revoked', '>=', 'oauthRefreshToken.rotatedAt'),
        ),
      ),
    )
    .execute();
}
