import type { alerts as english } from '../en/alerts';

export const alerts: typeof english = {
  channels: { offers: 'Fahrtanfragen', updates: 'Fahrten und Nachrichten' },
  service: {
    driver: { title: 'Du bist online', body: 'Dein Standort wird geteilt, bis du offline gehst.' },
    rider: {
      title: 'Wir verfolgen deine Fahrt',
      body: 'Der Standort bleibt bis zum Ende an, für Hinweise und SOS.',
    },
  },
  disclosure: {
    title: 'Dein Standort, wenn du online bist',
    body: 'Diese App sendet deinen Standort im Hintergrund an den Dienst, auch wenn sie geschlossen ist oder nicht benutzt wird. So bekommst du Anfragen in der Nähe, dein Fahrgast kann dir folgen und der Fahrpreis wird gemessen. Das endet, sobald du offline bist und keine Fahrt hast.',
    accept: 'Zustimmen und online gehen',
    decline: 'Jetzt nicht',
  },
  refused: {
    driver: 'Mitteilungen sind aus. Ist die App nicht vorn, kannst du Anfragen verpassen.',
    rider: 'Mitteilungen sind aus. Lass die App offen, um zu sehen, wann dein Fahrer da ist.',
    browserHelp: 'Erlaube Mitteilungen für diese Seite in der Adressleiste deines Browsers.',
  },
  rider: {
    running:
      'Du kannst dein Handy sperren. Der Standort bleibt bis zum Ende der Fahrt an, damit wir dich benachrichtigen können. Gesendet wird er nur bei einem SOS.',
    failed:
      'Ohne Standort erfährt ein gesperrtes Handy nichts von deiner Fahrt. Es erinnert dich nur zur geschätzten Zeit.',
    browser: 'Lass diese Seite offen, um von deinem Fahrer zu hören.',
  },
  reminder: {
    driverPaused: {
      title: 'Dein Standort wird nicht gesendet',
      body: 'Dein Handy hat die App angehalten. Öffne sie, um weiterzumachen.',
    },
    riderPaused: {
      title: 'Sieh nach deiner Fahrt',
      body: 'Dein Handy hat die App angehalten. Öffne sie für den neuesten Stand.',
    },
    searchOver: {
      title: 'Deine Suche sollte jetzt vorbei sein',
      body: 'Öffne die App, um zu sehen, ob ein Fahrer kommt.',
    },
    driverDue: {
      title: 'Dein Fahrer müsste etwa jetzt da sein',
      body: 'Das ist eine Schätzung. Öffne die App, um zu sehen, wo er ist.',
    },
  },
};
