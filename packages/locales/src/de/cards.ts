import type { cards as english } from '../en/cards';

export const cards: typeof english = {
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
  addedTitle: 'Zurück zur App',
  addedText: 'Du kannst dieses Fenster schließen.',
};
