import type { mail as english } from '../en/mail';

export const mail: typeof english = {
  confirm: {
    subject: 'Bestätige deine Adresse',
    text: 'Bestätige deine Adresse und melde dich dann an:',
  },
  reset: {
    subject: 'Setze dein Passwort zurück',
    text: 'Wähle ein neues Passwort:',
  },
  registered: {
    subject: 'Du hast schon ein Konto',
    text: 'Jemand, vielleicht du, wollte mit dieser Adresse ein Konto erstellen. Melde dich stattdessen an, oder setze dein Passwort auf der Anmeldeseite zurück.',
  },
  linkNote: 'Der Link gilt eine Stunde. Wenn du ihn nicht angefordert hast, ignoriere diese E-Mail.',
};
