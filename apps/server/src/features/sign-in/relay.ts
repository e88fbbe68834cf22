import { Refusal } from '@ride/contract';
import type { FastifyReply } from 'fastify';
import type { SignInDeps } from './deps';

interface AuthCall {
  json?: object;
  form?: URLSearchParams;
  cookie?: string;
  accept?: string;
  forApp?: boolean;
}

/** Marks a sign-in that ends in a code for the app. Any other is for the console. */
export const FOR_APP_HEADER = 'x-for-app';

/** Calls better-auth with nothing of the browser's request but what is passed here. */
export async function callAuth(ctx: SignInDeps, path: string, call: AuthCall): Promise<Response> {
  const { json, form, cookie, accept, forApp } = call;
  const headers = new Headers({ origin: ctx.site.origin, accept: accept ?? '*/*' });
  if (json) headers.set('content-type', 'application/json');
  if (cookie) headers.set('cookie', cookie);
  if (forApp) headers.set(FOR_APP_HEADER, 'yes');
  const body = json ? JSON.stringify(json) : form;
  const url = new URL(path, ctx.site.origin);
  for (const [name, value] of [...url.searchParams, ...(form ?? []), ...Object.entries(json ?? {})]) {
    // PostgreSQL can't hold a NUL, and nobody types one.
    if (`${name}${value}`.includes('\0')) throw Refusal.ofField(name, 'invalid');
  }
  const auth = await ctx.access.auth();
  const response = await auth.handler(new Request(url, { method: body ? 'POST' : 'GET', headers, body }));
  // It has logged the cause, which in practice is the database.
  if (response.status >= 500) throw new Refusal('unavailable');
  return response;
}

/** Passes better-auth's answer on, without its cookies. */
export async function relay(reply: FastifyReply, response: Response): Promise<FastifyReply> {
  for (const name of ['content-type', 'location']) {
    const value = response.headers.get(name);
    if (value) reply.header(name, value);
  }
  return reply.code(response.status).send(await response.text());
}
