import { modeSchema, oauth } from '@ride/contract';

import type { SignInBrowser } from './sign-in-browser';

/** In the same tab, where no pop-up blocker interferes. */
export const signInBrowser: SignInBrowser = {
  redirectUri: window.location.origin + oauth.webRedirectPath,
  async open(_request, url) {
    window.location.assign(url);
    return null;
  },
  async consumeLaunchUrl() {
    const { href, searchParams } = new URL(window.location.href);
    window.history.replaceState(window.history.state, '', oauth.webRedirectPath);
    return { url: href, demoRole: modeSchema.safeParse(searchParams.get('demo')).data };
  },
  onLink: () => () => undefined,
};
