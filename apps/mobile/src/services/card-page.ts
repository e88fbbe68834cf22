import { openAuthSessionAsync } from 'expo-web-browser';

export interface CardPage {
  returnTo: 'phone' | 'web';
  /** Resolves when the user is back from the gateway's page, with or without a card. */
  show(setup: Promise<{ url: string; returnUrl: string }>): Promise<void>;
}

export const cardPage: CardPage = {
  returnTo: 'phone',
  async show(setup) {
    const { url, returnUrl } = await setup;
    await openAuthSessionAsync(url, returnUrl, { preferEphemeralSession: true });
  },
};
