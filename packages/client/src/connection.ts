export interface Credentials {
  accessToken(): Promise<string | null> | string | null;
  /**
   * Gets a new token after the server refused `staleToken`. Resolves to null when the session is over,
   * and throws when it could not find out, so that a network error never signs anyone out.
   */
  refresh(staleToken: string | null): Promise<string | null>;
}

export interface ConnectionOptions {
  /** The server's origin. */
  baseUrl: string;
  /** Left out by pages that the server serves, which have a cookie. */
  credentials?: Credentials;
  onSignedOut?(isBlocked?: boolean): void;
}

export function bearerHeader(token: string | null): Record<string, string> {
  return token ? { authorization: `Bearer ${token}` } : {};
}
