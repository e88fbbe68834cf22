import { oauth } from '@ride/contract';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';

import { secretStorage } from './secret-storage';
import { signInBrowser } from './sign-in-browser';
import { signInEndpoints, type Tokens, withTimeout } from './tokens';

// Stored, because the page is left on the web, and Android may end the app while its browser is open.
const attemptKey = 'sign-in-attempt';
const { clientId } = oauth;
const { redirectUri } = signInBrowser;

let answeredState: string | undefined;

/** Resolves to the link that the browser came back with. On Android that may arrive as a deep link instead. */
export async function openSignIn(): Promise<string | null> {
  const request = new AuthRequest({ clientId, redirectUri, scopes: [...oauth.scopes] });
  const url = await request.makeAuthUrlAsync(signInEndpoints);
  await secretStorage.setItem(
    attemptKey,
    JSON.stringify({ state: request.state, verifier: request.codeVerifier }),
  );
  return signInBrowser.open(request, url);
}

/** Null for a link that is not the first answer to our own attempt. */
export async function redeemSignInLink(link: string): Promise<Tokens | null> {
  const answer = new URLSearchParams(link.split('#')[0].split('?')[1]);
  if (!answer.has('state')) return null;
  const attempt: { state: string; verifier: string } | null = JSON.parse(
    (await secretStorage.getItem(attemptKey)) ?? 'null',
  );
  if (!attempt || attempt.state !== answer.get('state') || attempt.state === answeredState) return null;
  answeredState = attempt.state;
  await secretStorage.removeItem(attemptKey);

  const code = answer.get('code');
  if (!code) throw new Error(`Sign-in was refused: ${answer.get('error')}`);
  const { accessToken, refreshToken } = await withTimeout(
    exchangeCodeAsync(
      { clientId, redirectUri, code, extraParams: { code_verifier: attempt.verifier } },
      signInEndpoints,
    ),
  );
  if (!accessToken) throw new Error('Sign-in gave no token');
  return { accessToken, refreshToken };
}
