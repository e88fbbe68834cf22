import { oauth } from '@ride/contract';
import type { Credentials } from './connection';

export interface PasswordSignIn {
  /** The server's origin. */
  baseUrl: string;
  email: string;
  password: string;
  /** Makes the account if the password opens none. */
  signUp?: boolean;
}

export interface SignedIn {
  accessToken: string;
  refreshToken: string;
  /** For `createApi` and `openLiveLink`. They refresh by themselves, after which the tokens above are spent. */
  credentials: Credentials;
}

/** The server said no. `code` is that of its sign-in, such as `INVALID_EMAIL_OR_PASSWORD`. */
export class SignInRefused extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
    this.name = 'SignInRefused';
  }
}

type Answer = Record<string, string>;

function base64Url(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

async function ask(url: string, body?: URLSearchParams | Answer): Promise<Answer> {
  const isJson = body !== undefined && !(body instanceof URLSearchParams);
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: { accept: 'application/json', ...(isJson && { 'content-type': 'application/json' }) },
    body: isJson ? JSON.stringify(body) : body,
  });
  const answer = (await response.json()) as Answer;
  if (response.ok) return answer;
  throw new SignInRefused(answer.code ?? answer.error, answer.message ?? answer.error_description);
}

const isRefused = (error: unknown, code: string): boolean =>
  error instanceof SignInRefused && error.code === code;

async function authorise(
  { baseUrl, email, password, signUp }: PasswordSignIn,
  verifier: string,
): Promise<string> {
  const challenge = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(verifier));
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: oauth.clientId,
    redirect_uri: oauth.phoneRedirect,
    scope: oauth.scopes.join(' '),
    code_challenge: base64Url(new Uint8Array(challenge)),
    code_challenge_method: 'S256',
  });
  const page = await ask(`${baseUrl}${oauth.authorizePath}?${query}`);
  const form = { email, password, oauth_query: new URL(page.url, baseUrl).search.slice(1) };
  const { url } = await ask(`${baseUrl}/auth/sign-in/email`, form).catch((error: unknown) => {
    if (!signUp || !isRefused(error, 'INVALID_EMAIL_OR_PASSWORD')) throw error;
    return ask(`${baseUrl}/auth/sign-up/email`, form);
  });
  const code = url && new URL(url, baseUrl).searchParams.get('code');
  if (!code) throw new SignInRefused('EMAIL_NOT_VERIFIED', 'Confirm the address by its mail, then sign in.');
  return code;
}

/** The app's sign-in, by code and PKCE, for programs that have no browser. */
export async function signInWithPassword(options: PasswordSignIn): Promise<SignedIn> {
  const getTokens = (grant: Answer): Promise<Answer> =>
    ask(options.baseUrl + oauth.tokenPath, new URLSearchParams({ client_id: oauth.clientId, ...grant }));

  const verifier = base64Url(crypto.getRandomValues(new Uint8Array(32)));
  let tokens = await getTokens({
    grant_type: 'authorization_code',
    code: await authorise(options, verifier),
    code_verifier: verifier,
    redirect_uri: oauth.phoneRedirect,
  });

  let renewing: Promise<string | null> | undefined;
  async function renew(): Promise<string | null> {
    try {
      tokens = await getTokens({ grant_type: 'refresh_token', refresh_token: tokens.refresh_token });
      return tokens.access_token;
    } catch (error) {
      if (isRefused(error, 'invalid_grant')) return null;
      throw error;
    } finally {
      renewing = undefined;
    }
  }

  return {
    accessToken: tokens.access_token,
    refreshToken: tokens.refresh_token,
    credentials: {
      accessToken: () => tokens.access_token,
      refresh: async (stale) =>
        stale === tokens.access_token ? (renewing ??= renew()) : tokens.access_token,
    },
  };
}
