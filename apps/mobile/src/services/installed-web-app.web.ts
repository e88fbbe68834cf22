import { oauth } from '@ride/contract';

import { type SessionState, useSession } from '@/stores/session';

import { tabsShareSession } from './device-storage.web';
import { type Tokens, useTokens } from './tokens';

function stored<Value>(key: string): Value | null {
  return JSON.parse(localStorage.getItem(key) ?? 'null');
}

/** Takes over what another tab did. A refresh token works once, so an old copy would end the sign-in. */
function followOtherTabs(): void {
  const { status, account } = useSession.getState();
  if (status === 'starting') return;
  const tokens = stored<Tokens>('tokens');
  const theirs = stored<{ state: SessionState }>('session')?.state.account;
  const isSomeoneElse = account && theirs && account.id !== theirs.id;
  if (isSomeoneElse || (status === 'signed-in') !== (tokens !== null)) location.reload();
  else if (tokens?.accessToken !== useTokens.getState().tokens?.accessToken) useTokens.setState({ tokens });
}

/** Keeps one sign-in across tabs, and a copy of the app for opening it offline. */
export function startInstalledWebApp(): void {
  if (!tabsShareSession) return;
  addEventListener('storage', followOtherTabs);
  // A page that comes back from the browser's history has missed those events.
  addEventListener('pageshow', ({ persisted }) => persisted && followOtherTabs());
  // Browsers offer service workers only over HTTPS and on localhost.
  addEventListener('load', () => {
    navigator.serviceWorker?.register(`${oauth.webRedirectPath}service-worker.js`).catch(() => undefined);
  });
}
