export const cards = {
  title: 'Add a card',
  notice: 'This is a test gateway, and no money moves. Do not enter a real card.',
  number: 'Card number',
  add: 'Add card',
  unknown: 'That is not one of the test cards. Choose one below.',
  choose: 'Or choose a test card',
  cancel: 'Cancel',
  goneTitle: 'This page is no longer valid',
  goneText: 'Go back to the app and add the card again.',
  behaviours: {
    approve: 'Always pays',
    decline: 'Is declined when you book',
    failed_capture: 'Books, then fails to pay, which leaves a balance due',
    timeout: 'Books, then times out when paying, and is still charged once',
  },
  addedTitle: 'Back to the app',
  addedText: 'You can close this window.',
};
