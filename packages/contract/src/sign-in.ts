/** The app as an OAuth client of the server's own sign-in. */
export const oauth = {
  clientId: 'bike-car-ride-app',
  scopes: ['openid', 'email', 'offline_access'],
  phoneRedirect: 'org.bikecarride.app:/signed-in',
  webRedirectPath: '/app/',
  authorizePath: '/auth/oauth2/authorize',
  tokenPath: '/auth/oauth2/token',
  revokePath: '/auth/oauth2/revoke',
} as const;
