const en = {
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
};

const de: typeof en = {
  title: 'Karte hinzufügen',
  notice: 'Dies ist ein Test-Zahlungsdienst, es fließt kein Geld. Gib keine echte Karte ein.',
  number: 'Kartennummer',
  add: 'Karte hinzufügen',
  unknown: 'Das ist keine der Testkarten. Wähle unten eine aus.',
  choose: 'Oder wähle eine Testkarte',
  cancel: 'Abbrechen',
  goneTitle: 'Diese Seite gilt nicht mehr',
  goneText: 'Geh zurück zur App und füge die Karte erneut hinzu.',
  behaviours: {
    approve: 'Zahlt immer',
    decline: 'Wird beim Buchen abgelehnt',
    failed_capture: 'Bucht, zahlt dann aber nicht: Es bleibt ein offener Betrag',
    timeout: 'Bucht, antwortet beim Zahlen zu spät und wird trotzdem nur einmal belastet',
  },
};

export const words = { en, de };
