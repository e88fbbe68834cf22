import type { CardPage } from './card-page';

const checkMs = 300;

function hasReturned(popup: Window, returnUrl: string): boolean {
  // A gateway that isolates its page makes the pop-up read as closed while it is still in use.
  if (popup.closed) return document.hasFocus();
  try {
    return popup.location.href.startsWith(returnUrl);
  } catch {
    // Another site's address can't be read.
    return false;
  }
}

/** In a pop-up, so that a booking under way in this tab is kept. */
export const cardPage: CardPage = {
  returnTo: 'web',
  async show(setup) {
    // Opened before anything is awaited, while the browser still counts the tap as a user gesture.
    const popup = window.open('', '_blank', 'popup,width=440,height=680');
    try {
      const { url, returnUrl } = await setup;
      if (!popup) throw new Error('The browser blocked the pop-up');
      popup.location.href = url;
      while (!hasReturned(popup, returnUrl)) await new Promise((resolve) => setTimeout(resolve, checkMs));
    } finally {
      popup?.close();
    }
  },
};
