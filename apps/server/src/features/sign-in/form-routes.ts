import { isRefusal, Refusal } from '@ride/contract';
import english from '@ride/locales/en';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { addressOf, rateCheck } from '../../http/guard';
import { parseInput } from '../../http/parse-input';
import { languageOf } from '../../http/reader-language';
import { isCrossOrigin } from '../../http/same-origin';
import { requestRates } from '../../http/server-limits';
import { isResetLinkLive, normaliseEmail, voidLinksBefore } from './credentials';
import type { SignInDeps } from './deps';
import { type MailReader, sendMail, withDueMail } from './mails';
import { callAuth, relay } from './relay';

const emailForm = z.object({
  email: z.string('required').overwrite(normaliseEmail).max(254, 'too_long'),
  oauth_query: z.string().optional(),
});
const passwordForm = emailForm.extend({ password: z.string('required') });
const resetForm = z.object({ token: z.string('required'), newPassword: z.string('required') });

/** In better-auth's shape. The pages translate the code. */
function refuse(
  reply: FastifyReply,
  status: number,
  code: keyof typeof english.pages.refusals,
): FastifyReply {
  return reply.code(status).send({ code, message: english.pages.refusals[code] });
}

/** Many mail servers can't deliver to other letters before the @. */
function emailProblem(email: string): 'INVALID_EMAIL' | 'EMAIL_NOT_ASCII' | undefined {
  if (z.regexes.email.test(email)) return undefined;
  return /\P{ASCII}.*@/u.test(email) ? 'EMAIL_NOT_ASCII' : 'INVALID_EMAIL';
}

function readerOf(request: FastifyRequest, signedQuery: string | undefined): MailReader {
  const redirect = new URLSearchParams(signedQuery).get('redirect_uri');
  return { language: languageOf(request), usesPhoneApp: redirect !== null && !/^https?:/.test(redirect) };
}

/** The calls of our own pages. */
export function mountForms(app: FastifyInstance, ctx: SignInDeps): void {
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
        return refuse(reply, 429, 'TOO_MANY_ATTEMPTS');
      }
      return handle(request, reply, path);
    });
  }

  const enter = async (request: FastifyRequest, reply: FastifyReply, path: string): Promise<unknown> => {
    const fields = parseInput(passwordForm, request.body);
    const forApp = Boolean(fields.oauth_query);
    const problem = emailProblem(fields.email);
    if (problem) return refuse(reply, 400, problem);
    const { response, mail } = await withDueMail(() =>
      callAuth(ctx, path, { json: { ...fields, name: '' }, forApp }),
    );
    const answer = (await response.clone().json()) as { url?: string; error?: string; user?: { id: string } };
    if (answer.error === 'invalid_signature') return refuse(reply, 400, 'SIGN_IN_EXPIRED');
    if (mail) {
      // An operator must find them under Users even if this mail never arrives.
      if (mail.kind === 'confirm' && answer.user) await ctx.ensureUser(answer.user.id);
      // A known address and a new one each get one mail, so the wait tells nothing.
      const delivery = await sendMail(ctx, mail, readerOf(request, fields.oauth_query));
      if (delivery === 'refused') return refuse(reply, 422, 'MAIL_REFUSED');
      if (delivery === 'failed') return refuse(reply, 503, 'MAIL_FAILED');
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
  form('/auth/request-password-reset', [mailsPerAccount], async (request, reply, path) => {
    const { email, oauth_query } = parseInput(emailForm, request.body);
    const problem = emailProblem(email);
    if (problem) return refuse(reply, 400, problem);
    // Only a known address gets a mail. So that no reply tells which, it rests on a check that every address gets.
    await ctx.mail.checkConnection();
    const isFailing = ctx.mail.state === 'failing';
    const { response, mail } = await withDueMail(() => callAuth(ctx, path, { json: { email } }));
    ctx.clock.spawn(async () => {
      if (!mail?.token) return;
      await voidLinksBefore(ctx.db, mail.token);
      await sendMail(ctx, mail, readerOf(request, oauth_query));
    });
    return isFailing ? refuse(reply, 503, 'MAIL_FAILED') : relay(reply, response);
  });
  form('/auth/check-reset-link', [], async (request, reply) => {
    const { token } = parseInput(resetForm.pick({ token: true }), request.body);
    return (await isResetLinkLive(ctx.db, token)) ? {} : refuse(reply, 400, 'INVALID_TOKEN');
  });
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

export async function invalidateAccess(ctx: SignInDeps, subject: string | undefined): Promise<void> {
  if (!subject) return;
  const user = await ctx.db
    .selectFrom('users')
    .select('id')
    .where('authSubject', '=', subject)
    .executeTakeFirst();
  if (user) ctx.access.invalidate(user.id);
}
