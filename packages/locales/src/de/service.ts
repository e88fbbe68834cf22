import type { service as english } from '../en/service';

export const service: typeof english = {
  help: 'Hilfe',
  terms: 'Bedingungen',
  privacy: 'Datenschutz',
  termsTitle: 'Nutzungsbedingungen',
  privacyTitle: 'Datenschutzerklärung',
  helpIntro: 'Bei Fragen zu einer Fahrt, einer Zahlung oder deinem Konto wende dich an %{service}.',
  call: 'Support anrufen',
  write: 'E-Mail an den Support',
  contact: 'Support: %{contact}',
  noContact: 'Der Betreiber hat noch keine Telefonnummer oder E-Mail angegeben.',
  cannotOpen: 'Dieses Gerät kann das nicht öffnen. Verwende %{contact}.',
  emergency: 'Ruf im Notfall die %{number} an.',
  settling: 'So rechnen Fahrer ab',
  askToSettle: 'Wende dich zum Abrechnen an den Betreiber.',
  licenceExpiring:
    'Bis %{date} gilt dein Führerschein noch. Zeig dem Betreiber deinen neuen, um weiterzufahren.',
  licenceExpired:
    'Dein Führerschein ist am %{date} abgelaufen. Du kannst wieder online gehen, sobald der Betreiber deinen neuen gesehen hat.',
  noTerms:
    'Der Betreiber hat keine eigenen Bedingungen veröffentlicht. Preis, Höchstpreis und Stornogebühr siehst du vor jeder Buchung.',
};
