import { appLink, oauth } from '@ride/contract';
import type { SignInDeps } from './deps';

/** The only addresses that an authorisation code is sent to. They are compared whole. */
export function appRedirects({ site: { origin }, config }: SignInDeps): string[] {
  const origins = [origin, origin.replace(/^http:\/\/localhost(?=:|$)/, 'http://127.0.0.1')];
  if (config.devOrigin) origins.push(config.devOrigin);
  return [
    oauth.phoneRedirect,
    appLink(oauth.phoneRedirectPath, config.appId),
    ...origins.map((each) => each + oauth.webRedirectPath),
  ];
}
