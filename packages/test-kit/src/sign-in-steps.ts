import { createHash } from 'node:crypto';
import { oauth } from '@ride/contract';
import type { TestServer } from './test-server';

export const PASSWORD = 'correct horse battery';
export const VERIFIER = 'v'.repeat(43);

export const authoriseQuery = {
  response_type: 'code',
  client_id: oauth.clientId,
  redirect_uri: oauth.phoneRedirect,
  scope: oauth.scopes.join(' '),
  state: 'the-state',
  code_challenge: createHash('sha256').update(VERIFIER).digest('base64url'),
  code_challenge_method: 'S256',
};

/** The requests of the sign-in, one at a time, as the pages and the app make them. */
export function signInSteps(server: TestServer) {
  const post = (path: string, body: object, headers = {}) =>
    fetch(server.url + path, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });

  const postForm = (path: string, fields: Record<string, string>) =>
    fetch(server.url + path, {
      method: 'POST',
      body: new URLSearchParams({ client_id: oauth.clientId, ...fields }),
    });

  /** Where the browser is sent. */
  async function authorise(changes = {}, headers = {}) {
    const query = new URLSearchParams({ ...authoriseQuery, ...changes });
    const response = await fetch(`${server.url}${oauth.authorizePath}?${query}`, {
      redirect: 'manual',
      headers,
    });
    return new URL(response.headers.get('location')!, server.url);
  }

  const submit = async (form: 'sign-in' | 'sign-up', email: string, password = PASSWORD, changes = {}) =>
    post(`/auth/${form}/email`, { email, password, oauth_query: (await authorise(changes)).search.slice(1) });

  return {
    post,
    postForm,
    authorise,
    submit,
    async getCode(email: string) {
      const { url } = await (await submit('sign-in', email)).json();
      return new URL(url).searchParams.get('code')!;
    },
    exchange: (code: string, changes = {}) =>
      postForm(oauth.tokenPath, {
        grant_type: 'authorization_code',
        code,
        code_verifier: VERIFIER,
        redirect_uri: oauth.phoneRedirect,
        ...changes,
      }),
    refresh: (token: string) =>
      postForm(oauth.tokenPath, { grant_type: 'refresh_token', refresh_token: token }),
    async consoleCookie(email: string) {
      const response = await post('/auth/sign-in/email', { email, password: PASSWORD });
      return response.headers.getSetCookie()[0].split(';')[0];
    },
  };
}
