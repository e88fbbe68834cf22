import { appLink, oauth } from '@ride/contract';
import type { FastifyInstance } from 'fastify';
import { hashToken } from '../../runtime/hash-token';
import type { SignInDeps } from './deps';
import { invalidateAccess, mountForms } from './form-routes';
import { callAuth, relay } from './relay';
import { undoUnfinishedRefresh } from './unfinished-refresh';

// Of better-auth's many endpoints, only those named here and in form-routes.ts can be reached.

/** Whose tokens a request to the token or revocation endpoint could end. */
async function ownerOf(ctx: SignInDeps, form: URLSearchParams): Promise<string | undefined> {
  const hashes = ['token', 'refresh_token', 'code']
    .flatMap((name) => form.getAll(name))
    .slice(0, 3)
    .map(hashToken);
  if (hashes.length === 0) return undefined;
  for (const table of ['oauthRefreshToken', 'oauthAccessToken'] as const) {
    const row = await ctx.db
      .selectFrom(table)
      .select('userId')
      .where((eb) => eb('token', 'in', hashes).or('authorizationCodeId', 'in', hashes))
      .limit(1)
      .executeTakeFirst();
    if (row) return row.userId;
  }
  return undefined;
}

export function mountAuthRoutes(app: FastifyInstance, ctx: SignInDeps): void {
  const open = { onRequest: app.guard('public') };
  app.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, text, done) => done(null, new URLSearchParams(text as string)),
  );

  mountForms(app, ctx);
  app.get('/auth/options', open, async () => ({
    mail: ctx.mail.state !== 'off',
    phoneApp: appLink(oauth.phoneRedirectPath, ctx.config.appId),
  }));
  for (const path of [oauth.authorizePath, '/auth/verify-email']) {
    app.get(path, open, async (request, reply) =>
      relay(reply, await callAuth(ctx, request.url, { accept: request.headers.accept })),
    );
  }
  for (const path of [oauth.tokenPath, oauth.revokePath]) {
    app.post(path, open, async ({ body }, reply) => {
      if (!(body instanceof URLSearchParams)) {
        return reply.code(400).send({ error: 'invalid_request', error_description: 'Send a form.' });
      }
      const owner = await ownerOf(ctx, body);
      await undoUnfinishedRefresh(ctx.db, body.get('refresh_token'));
      const response = await callAuth(ctx, path, { form: body });
      // A code or refresh token that is used twice ends the tokens that came from it, as a revocation does.
      if (path === oauth.revokePath || !response.ok) await invalidateAccess(ctx, owner);
      return relay(reply, response);
    });
  }
}
