import type { ColumnType } from 'kysely';

/** better-auth keeps times as ISO text in SQLite and as timestamps in PostgreSQL. Both take ISO text. */
type Moment = ColumnType<Date | string, string, string>;
type Stamped = { id: string; createdAt: Moment };
type Expiring = Stamped & { expiresAt: Moment };

type OAuthToken = Expiring & {
  /** A hash of the token. */
  token: string;
  clientId: string;
  userId: string;
  /** Shared by every token that descends from one sign-in. */
  authorizationCodeId: string;
  revoked: Moment | null;
  scopes: string;
};

/** better-auth's tables, as far as our own queries use them. Their `userId` is our `authSubject`. */
export interface SignInTables {
  auth_users: Stamped & { name: string; email: string; emailVerified: boolean; updatedAt: Moment };
  auth_sessions: Expiring & { userId: string };
  auth_accounts: Stamped & {
    accountId: string;
    providerId: string;
    userId: string;
    password: string;
    updatedAt: Moment;
  };
  auth_verifications: Expiring & { identifier: string; value: string; updatedAt: Moment };
  oauthAccessToken: OAuthToken;
  oauthRefreshToken: OAuthToken & {
    rotatedAt: Moment | null;
    /** The answer to the refresh that spent it, which is repeated until the moment below. */
    rotationReplayResponse: string | null;
    rotationReplayExpiresAt: Moment | null;
  };
}
