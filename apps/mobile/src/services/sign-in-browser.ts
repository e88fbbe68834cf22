import { appLink, type Mode, oauth } from '@ride/contract';
import type { AuthRequest } from 'expo-auth-session';
import * as Linking from 'expo-linking';

import { buildSettings } from '@/constants/build-settings';

import { signInEndpoints } from './tokens';

export interface SignInBrowser {
  redirectUri: string;
  /** Shows the server's sign-in page. Resolves to the address that it came back with, if it did. */
  open(request: AuthRequest, url: string): Promise<string | null>;
  /** The link that started the app, and the demo account that it names. */
  consumeLaunchUrl(): Promise<{ url: string | null; demoRole?: Mode }>;
  /** Returns a function that stops listening. */
  onLink(listener: (url: string) => void): () => void;
}

export const signInBrowser: SignInBrowser = {
  redirectUri: appLink(oauth.phoneRedirectPath, buildSettings.appId),
  async open(request, url) {
    const result = await request.promptAsync(signInEndpoints, { url, preferEphemeralSession: true });
    return 'url' in result ? result.url : null;
  },
  // Not `getInitialURL`: on Android it waits for a screen, and the location task may run without one.
  consumeLaunchUrl: async () => ({ url: Linking.getLinkingURL() }),
  onLink(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
