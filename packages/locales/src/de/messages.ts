import type { messages as english } from '../en/messages';

export const messages: typeof english = {
  action: 'Nachricht',
  actionUnread: { one: 'Nachricht, 1 ungelesen', other: 'Nachricht, %{count} ungelesen' },
  from: 'Nachricht von %{name}',
  you: 'Du',
  field: 'Deine Nachricht',
  send: 'Senden',
  privacy: 'Telefonnummern werden ausgeblendet. Unser Team kann diese Nachrichten 30 Tage lang lesen.',
  moving: 'Während der Fahrt kannst du nur fertige Antworten senden.',
  noCall: 'Anruf nicht verfügbar. Sende stattdessen eine Nachricht.',
  status: { queued: 'Noch nicht gesendet', sent: 'Gesendet', seen: 'Gesehen' },
  undelivered: '„%{text}“ konnte nicht zugestellt werden.',
  phrases: {
    on_my_way: 'Ich bin unterwegs',
    at_pickup: 'Ich bin am Abholort',
    coming_out: 'Ich komme gleich',
    running_late: 'Ich brauche ein paar Minuten länger',
    cannot_see_you: 'Ich sehe dich nicht',
    where_are_you: 'Wo bist du?',
    ok: 'OK, danke',
  },
  note: {
    add: 'Hinweis',
    added: 'Mit Hinweis',
    title: 'Hinweis für deinen Fahrer',
    label: 'So findet man dich',
    example: 'Nordtor, rote Jacke',
    hint: 'Dein Fahrer sieht ihn, sobald er angenommen hat. Telefonnummern werden ausgeblendet.',
    own: 'Dein Hinweis: %{note}',
    fromRider: 'Hinweis des Fahrgasts: %{note}',
  },
};
