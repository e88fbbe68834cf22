import { createHash, randomUUID } from 'node:crypto';
import { oauth } from '@ride/contract';
import type { Tour } from './tour';

const PASSWORD = 'correct horse battery';
const VERIFIER = 'v'.repeat(43);

type Fields = Record<string, string>;
type Reply = { headers: Headers; body: Buffer };

const fieldsOf = ({ body }: Reply): Fields => JSON.parse(body.toString()) as Fields;

function postJson(tour: Tour, path: string, body: Fields, variant = '', headers = {}): Promise<Reply> {
  return tour.fetch(`POST ${path}${variant}`, path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

function postForm(tour: Tour, path: string, fields: Fields, variant = ''): Promise<Reply> {
  const body = new URLSearchParams({ client_id: oauth.clientId, ...fields });
  return tour.fetch(`POST ${path}${variant}`, path, { method: 'POST', body });
}

async function mailedLink(tour: Tour): Promise<URL> {
  return new URL(/^http\S+/m.exec(await tour.server.lastMail())?.[0] ?? '');
}

async function signInToApp(tour: Tour): Promise<void> {
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: oauth.clientId,
    redirect_uri: oauth.phoneRedirect,
    scope: oauth.scopes.join(' '),
    code_challenge: createHash('sha256').update(VERIFIER).digest('base64url'),
    code_challenge_method: 'S256',
  });
  const page = await tour.fetch(`GET ${oauth.authorizePath}`, `${oauth.authorizePath}?${query}`, {
    headers: { accept: 'application/json' },
  });
  const signedQuery = new URL(fieldsOf(page).url, tour.url).search.slice(1);
  const form = { email: `${randomUUID()}@example.org`, password: PASSWORD, oauth_query: signedQuery };
  await tour.fetch('GET /auth/options', '/auth/options');
  await postJson(tour, '/auth/sign-up/email', form);
  const { pathname, search } = await mailedLink(tour);
  await tour.fetch(`GET ${pathname}`, pathname + search);

  const { url } = fieldsOf(await postJson(tour, '/auth/sign-in/email', form, ': app'));
  const grant = {
    grant_type: 'authorization_code',
    code: new URL(url).searchParams.get('code') ?? '',
    code_verifier: VERIFIER,
    redirect_uri: oauth.phoneRedirect,
  };
  const { refresh_token } = fieldsOf(await postForm(tour, oauth.tokenPath, grant, ': code'));
  const refresh = { grant_type: 'refresh_token', refresh_token };
  const tokens = fieldsOf(await postForm(tour, oauth.tokenPath, refresh, ': refresh'));
  const headers = { authorization: `Bearer ${tokens.access_token}` };
  await tour.fetch('getAccount: a new token', '/v1/me', { headers });
  await postForm(tour, oauth.revokePath, { token: tokens.refresh_token });
}

async function signInToConsole(tour: Tour): Promise<void> {
  const { email } = await tour.server.addAccount('operator');
  await postJson(tour, '/auth/request-password-reset', { email });
  const token = (await mailedLink(tour)).searchParams.get('token') ?? '';
  await postJson(tour, '/auth/check-reset-link', { token });
  await postJson(tour, '/auth/reset-password', { token, newPassword: PASSWORD });
  const { headers } = await postJson(tour, '/auth/sign-in/email', { email, password: PASSWORD }, ': console');
  const cookie = headers.getSetCookie()[0].split(';')[0];
  await tour.fetch('getAccount: by cookie', '/v1/me', { headers: { cookie } });
  await postJson(tour, '/auth/sign-out', {}, '', { cookie });
}

export async function tourSignIn(tour: Tour): Promise<void> {
  await signInToApp(tour);
  await signInToConsole(tour);
}
