import { oauthProvider } from '@better-auth/oauth-provider';
import { oauth } from '@ride/contract';
import { betterAuth } from 'better-auth';
import { APIError } from 'better-auth/api';
import type { BetterAuthOptions } from 'better-auth/types';
import { engineOf } from '../../database/open-database';
import { hashToken } from '../../runtime/hash-token';
import { appRedirects } from './app-redirects';
import {
  ACCESS_TOKEN_LIFETIME_S,
  endAllSignIns,
  PASSWORD_LENGTH,
  REFRESH_TOKEN_LIFETIME_S,
  RESET_LINK_LIFETIME_S,
} from './credentials';
import type { SignInDeps } from './deps';
import { noteMail } from './mails';
import { FOR_APP_HEADER } from './relay';

const HOUR_S = 60 * 60;

export interface Auth {
  handler(request: Request): Promise<Response>;
  /** The console's session, if the cookie names a live one. */
  findSession(cookie: string): Promise<{ id: string; userId: string } | undefined>;
}

export function authOptions(ctx: SignInDeps): BetterAuthOptions {
  const hasMail = ctx.mail.state !== 'off';
  const redirects = appRedirects(ctx);
  return {
    baseURL: ctx.site.origin,
    basePath: '/auth',
    secret: ctx.secret,
    database: { db: ctx.db, type: engineOf(ctx.db) },
    user: { modelName: 'auth_users' },
    account: { modelName: 'auth_accounts' },
    session: { modelName: 'auth_sessions', expiresIn: 12 * HOUR_S, disableSessionRefresh: true },
    verification: {
      modelName: 'auth_verifications',
      storeIdentifier: { hash: async (identifier) => hashToken(identifier) },
    },
    emailVerification: hasMail
      ? { sendOnSignIn: true, sendVerificationEmail: noteMail('confirm') }
      : undefined,
    emailAndPassword: {
      enabled: true,
      minPasswordLength: PASSWORD_LENGTH.min,
      maxPasswordLength: PASSWORD_LENGTH.max,
      requireEmailVerification: hasMail,
      resetPasswordTokenExpiresIn: RESET_LINK_LIFETIME_S,
      sendResetPassword: hasMail ? noteMail('reset') : undefined,
      onExistingUserSignUp: hasMail ? noteMail('registered') : undefined,
      async onPasswordReset({ user }) {
        await endAllSignIns(ctx.db, user.id);
        // Holding the link shows that the address is theirs, or that an operator vouches for them.
        await ctx.db
          .updateTable('auth_users')
          .set({ emailVerified: true })
          .where('id', '=', user.id)
          .execute();
        ctx.access.invalidate((await ctx.ensureUser(user.id)).id);
      },
    },
    databaseHooks: {
      session: {
        create: {
          async before(session, endpoint) {
            const user = await ctx.ensureUser(session.userId);
            if (user.blockedAt !== null) {
              const message = 'This account is blocked. Contact the operator of the service.';
              throw new APIError('FORBIDDEN', { code: 'ACCOUNT_BLOCKED', message });
            }
            if (!endpoint?.headers?.has(FOR_APP_HEADER) && !user.isOperator) {
              const message = 'This account is not an operator’s.';
              throw new APIError('FORBIDDEN', { code: 'NOT_AN_OPERATOR', message });
            }
          },
        },
      },
    },
    plugins: [
      oauthProvider({
        loginPage: '/sign-in',
        consentPage: '/sign-in',
        scopes: [...oauth.scopes],
        grantTypes: ['authorization_code', 'refresh_token'],
        cachedTrustedClients: new Set([oauth.clientId]),
        validateRedirectUri: (uri) => redirects.includes(uri),
        allowInsecureRedirectUri: (url) => redirects.includes(url.href),
        disableJwtPlugin: true,
        storeTokens: { hash: hashToken },
        accessTokenExpiresIn: ACCESS_TOKEN_LIFETIME_S,
        refreshTokenExpiresIn: REFRESH_TOKEN_LIFETIME_S,
        // A phone that loses the reply to a refresh asks again with the old token, maybe much later.
        refreshTokenReuseInterval: HOUR_S,
        signedQueryExpiresIn: 24 * HOUR_S,
      }),
    ],
    // Otherwise it prints unexpected errors whole, with the row that a query failed on.
    onAPIError: { errorURL: '/sign-in', throw: true },
    // Requests are limited before they get here, by account as well as by address.
    rateLimit: { enabled: false },
    telemetry: { enabled: false },
    logger: {
      level: 'error',
      log: (_level, reason, ...details) =>
        ctx.log.warn({ reason, err: details.find((detail) => detail instanceof Error) }, 'A sign-in failed'),
    },
    advanced: {
      cookiePrefix: 'ride',
      defaultCookieAttributes: { sameSite: 'strict' },
      useSecureCookies: ctx.site.origin.startsWith('https:'),
      disableOriginCheck: false,
      ipAddress: { disableIpTracking: true },
      database: { validateSchema: false },
    },
  };
}

export function createAuth(ctx: SignInDeps): Auth {
  const auth = betterAuth(authOptions(ctx));
  return {
    handler: auth.handler,
    async findSession(cookie) {
      const found = await auth.api.getSession({ headers: new Headers({ cookie }) });
      return found?.session;
    },
  };
}
