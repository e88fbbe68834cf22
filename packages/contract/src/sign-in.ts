/** A link into the phone app, whose URL scheme is its id in the stores. */
export function appLink(path: string, appId = 'org.bikecarride.app'): string {
  return `${appId}:${path}`;
}

const phoneRedirectPath = '/signed-in';

/** The app as an OAuth client of the server's own sign-in. */
export const oauth = {
  clientId: 'bike-car-ride-app',
  scopes: ['openid', 'email', 'offline_access'],
  phoneRedirectPath,
  phoneRedirect: appLink(phoneRedirectPath),
  webRedirectPath: '/app/',
  authorizePath: '/auth/oauth2/authorize',
  tokenPath: '/auth/oauth2/token',
  revokePath: '/auth/oauth2/revoke',
} as const;
