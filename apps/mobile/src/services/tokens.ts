import { type Credentials, Unreachable } from '@ride/client';
import { oauth, timing } from '@ride/contract';
import { refreshAsync, TokenError } from 'expo-auth-session';
import { create } from 'zustand';

import { serverAddress } from '@/constants/server-address';

import { secretStorage } from './secret-storage';

export interface Tokens {
  accessToken: string;
  refreshToken?: string;
}

export const signInEndpoints = {
  authorizationEndpoint: serverAddress + oauth.authorizePath,
  tokenEndpoint: serverAddress + oauth.tokenPath,
};

const storageKey = 'tokens';

/** Undefined until the keychain has been read. */
export const useTokens = create<{ tokens?: Tokens | null }>(() => ({}));
let unsaved = false;
let renewal: Promise<string | null> | undefined;

export async function saveTokens(tokens: Tokens | null): Promise<void> {
  useTokens.setState({ tokens });
  const saving = tokens
    ? secretStorage.setItem(storageKey, JSON.stringify(tokens))
    : secretStorage.removeItem(storageKey);
  unsaved = await saving.then(
    () => false,
    () => true,
  );
}

/** A locked keychain throws `Unreachable`: it says nothing about the session, and the caller tries again. */
export async function readTokens(): Promise<Tokens | null> {
  if (useTokens.getState().tokens === undefined) {
    const stored = await secretStorage.getItem(storageKey).catch(() => Promise.reject(new Unreachable()));
    if (useTokens.getState().tokens === undefined)
      useTokens.setState({ tokens: stored ? JSON.parse(stored) : null });
  }
  const { tokens = null } = useTokens.getState();
  if (unsaved) await saveTokens(tokens);
  return tokens;
}

/** expo-auth-session's requests have no time limit of their own. */
export function withTimeout<Result>(work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Unreachable()), timing.requestTimeoutMs);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function renew(held: Tokens): Promise<string | null> {
  if (!held.refreshToken) return null;
  try {
    const { accessToken, refreshToken } = await refreshAsync(
      { clientId: oauth.clientId, refreshToken: held.refreshToken },
      signInEndpoints,
    );
    if (!accessToken) throw new Unreachable();
    if (useTokens.getState().tokens === held)
      await saveTokens({ accessToken, refreshToken: refreshToken ?? held.refreshToken });
    return useTokens.getState().tokens?.accessToken ?? null;
  } catch (error) {
    if (error instanceof TokenError && error.code.startsWith('invalid_')) return null;
    throw error;
  }
}

export const credentials: Credentials = {
  accessToken: async () => (await readTokens())?.accessToken ?? null,
  async refresh(staleToken) {
    const held = await readTokens();
    if (!held || held.accessToken !== staleToken) return held?.accessToken ?? null;
    // A refresh token works once, so calls that are refused together share one renewal.
    renewal ??= withTimeout(renew(held)).finally(() => (renewal = undefined));
    return renewal;
  },
};
