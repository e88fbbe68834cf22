import { isRefusal, oauth, Refusal } from '@ride/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { addressOf, rateCheck } from '../../http/guard';
import { parseInput } from '../../http/parse-input';
import { isCrossOrigin } from '../../http/same-origin';
import { requestRates } from '../../http/server-limits';
import { hashToken } from '../../runtime/hash-token';
import type { SignInDeps } from './deps';
import { callAuth, relay } from './relay';
import { undoUnfinishedRefresh } from './unfinished-refresh';

// Of better-auth's many endpoints, only those named in this file can be reached.

const typedEmail = z.string('required').overwrite((text) => text.replace(/[\s\p{Cf}]/gu, '').toLowerCase());
const emailForm = z.object({ email: typedEmail.max(254, 'too_long') });
const passwordForm = emailForm.extend({ password: z.string('required'), oauth_query: z.string().optional() });
const resetForm = z.object({ token: z.string('required'), newPassword: z.string('required') });

/** The calls of our own pages. */
function mountForms(app: FastifyInstance, ctx: SignInDeps): void {
  const emailOf = (request: FastifyRequest): string => parseInput(emailForm, request.body).email;
  const perAddress = rateCheck(app, 'sign-in-address', requestRates.signInPerAddress, addressOf);
  const perAccount = [
    rateCheck(
      app,
      'sign-in-both',
      requestRates.signInPerAccountAndAddress,
      (request) => `${emailOf(request)} ${addressOf(request)}`,
    ),
    rateCheck(app, 'sign-in-account', requestRates.signInPerAccount, emailOf),
  ];
  const mailsPerAccount = rateCheck(app, 'reset-mails', requestRates.resetMailsPerAccount, emailOf);

  function form(
    path: string,
    checks: typeof perAccount,
    handle: (request: FastifyRequest, reply: FastifyReply, path: string) => Promise<unknown>,
  ): void {
    app.post(path, async (request, reply) => {
      if (isCrossOrigin(request.headers, ctx.site.origin)) throw new Refusal('forbidden');
      try {
        // The address comes last, so that tries refused for one account don't use up its neighbours' share.
        if (ctx.config.rateLimits) for (const check of [...checks, perAddress]) await check(request, reply);
      } catch (error) {
        if (!isRefusal(error, 'too_many_requests')) throw error;
        const message = 'Too many attempts. Wait a minute, then try again.';
        return reply.code(429).send({ code: 'TOO_MANY_ATTEMPTS', message });
      }
      return handle(request, reply, path);
    });
  }

  const enter = async (request: FastifyRequest, reply: FastifyReply, path: string): Promise<unknown> => {
    const fields = parseInput(passwordForm, request.body);
    const forApp = Boolean(fields.oauth_query);
    const response = await callAuth(ctx, path, { json: { ...fields, name: '' }, forApp });
    const answer = (await response.clone().json()) as { url?: string; error?: string };
    if (answer.error === 'invalid_signature') {
      const message = 'This sign-in has expired. Go back to the app and start again.';
      return reply.code(400).send({ code: 'SIGN_IN_EXPIRED', message });
    }
    if (!response.ok) return relay(reply, response);
    // Only the console gets a cookie. Without one, the app's sign-in always asks who is there.
    if (!forApp) reply.header('set-cookie', response.headers.getSetCookie());
    return { url: answer.url };
  };
  form('/auth/sign-in/email', perAccount, enter);
  form('/auth/sign-up/email', perAccount, (request, reply, path) => {
    if (!parseInput(passwordForm, request.body).oauth_query) throw Refusal.ofField('oauth_query', 'required');
    return enter(request, reply, path);
  });
  form('/auth/request-password-reset', [mailsPerAccount], async (request, reply, path) =>
    relay(reply, await callAuth(ctx, path, { json: parseInput(emailForm, request.body) })),
  );
  form('/auth/reset-password', [], async (request, reply, path) =>
    relay(reply, await callAuth(ctx, path, { json: parseInput(resetForm, request.body) })),
  );
  form('/auth/sign-out', [], async (request, reply, path) => {
    const { cookie } = request.headers;
    const session = cookie ? await (await ctx.access.auth()).findSession(cookie) : undefined;
    const response = await callAuth(ctx, path, { json: {}, cookie });
    await invalidateAccess(ctx, session?.userId);
    return relay(reply.header('set-cookie', response.headers.getSetCookie()), response);
  });
}

async function invalidateAccess(ctx: SignInDeps, subject: string | undefined): Promise<void> {
  if (!subject) return;
  const user = await ctx.db
    .selectFrom('users')
    .select('id')
    .where('authSubject', '=', subject)
    .executeTakeFirst();
  if (user) ctx.access.invalidate(user.id);
}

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
  app.get('/auth/options', open, async () => ({ mail: ctx.mailer !== null }));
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
