import type { ConnectionOptions } from '@ride/client';

/** Signed in with a token that outlasts the run, and so is never refreshed. */
export function connectionAs(baseUrl: string, token: string): ConnectionOptions {
  return { baseUrl, credentials: { accessToken: () => token, refresh: async () => null } };
}
