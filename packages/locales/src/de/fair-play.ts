import type { fairPlay as english } from '../en/fair-play';

export const fairPlay: typeof english = {
  noShow: {
    question: 'Dein Fahrer hat am Abholort gewartet und dich nicht gefunden. Möchtest du diese Fahrt noch?',
    alert: 'Möchtest du deine Fahrt noch?',
    keep: 'Ja, ich möchte sie noch',
    unanswered:
      'Ein anderer Fahrer hat hier vergeblich gewartet. Der Fahrgast hat sich seitdem nicht gemeldet.',
    still_wanted:
      'Ein anderer Fahrer hat hier vergeblich gewartet. Der Fahrgast hat die Fahrt inzwischen bestätigt.',
    wait: 'Warte noch %{time} am Abholort',
  },
  fee: {
    review: 'Diese Gebühr wird geprüft. Wenn der Betreiber sie erstattet oder erlässt, siehst du es hier.',
    shareLater: 'Dein Anteil erscheint in deinen Einnahmen, sobald der Fahrgast die Gebühr bezahlt hat.',
    noShare:
      'Du erhältst keinen Anteil an der Stornogebühr, da wir dich weder auf dem Weg noch am Abholort sehen konnten.',
    why: {
      cancelled_offline_in_time: 'Du hast storniert, als es noch kostenlos war.',
      driver_late: 'Dein Fahrer war verspätet.',
      driver_mismatch: 'Du hast gemeldet, dass Fahrer oder Fahrzeug nicht stimmten.',
      driver_no_progress: 'Dein Fahrer kam nicht näher.',
      driver_silent: 'Wir hatten den Kontakt zu deinem Fahrer verloren.',
      driver_arrived_far: 'Dein Fahrer hat die Ankunft weit vom Abholort entfernt gemeldet.',
      service_down: 'Unser Dienst war gestört, solange das Stornieren kostenlos war.',
    },
  },
  fare: {
    heldRider:
      'Die Fahrt kostete %{amount} mehr und lag weit über der neuen Schätzung. Das zahlst du nur, wenn der Betreiber es freigibt.',
    heldDriver:
      'Weitere %{amount} warten auf die Freigabe des Betreibers, da sie weit über der neuen Schätzung liegen. Kassiere sie nicht.',
    heldLine: 'Wartet auf Freigabe',
    correctedLine: 'Vom Betreiber angepasst',
    overEstimate: 'Alles über dem 1,2-Fachen der neuen Schätzung muss der Betreiber freigeben.',
  },
  unpaid: {
    action: 'Fahrgast hat nicht bezahlt',
    title: 'Diese Fahrt als unbezahlt melden?',
    body: 'Der Fahrgast schuldet dann %{amount}, und der Betreiber prüft den Fall. Deine Auszahlung wird deinem Saldo gutgeschrieben.',
    confirm: 'Als unbezahlt melden',
    driver:
      'Du hast diese Fahrt als unbezahlt gemeldet. Deine Auszahlung steht in deinem Saldo, und du schuldest dafür nichts.',
    rider:
      'Dein Fahrer hat gemeldet, dass diese Fahrt nicht bezahlt wurde. Dir wurden %{amount} als offen gebucht. Falls du bezahlt hast, melde unten ein Problem.',
  },
  balance: {
    paused: 'Für unbezahlte Fahrten sind %{amount} offen. Sobald das beglichen ist, kannst du wieder buchen.',
    addCard: 'Füge eine Karte hinzu, um hier zu zahlen, oder wende dich an den Betreiber.',
    pay: 'Jetzt bezahlen',
    payTitle: '%{amount} jetzt bezahlen?',
    payBody: 'Der Betrag wird von deiner Standardkarte abgebucht: %{card}.',
    paid: 'Betrag bezahlt',
    open: 'Betrag begleichen',
  },
  debt: {
    near: 'Du schuldest dem Betreiber %{amount}. Ab %{limit} erhältst du keine Anfragen mit Barzahlung mehr, bis du abrechnest.',
    reached:
      'Du schuldest dem Betreiber %{amount}, dein Limit liegt bei %{limit}. Bis du abrechnest, erhältst du keine Anfragen mit Barzahlung.',
  },
  deletion: {
    owes: 'Du schuldest noch %{amount}. Das Löschen des Kontos ändert daran nichts. Bis zur Begleichung bewahren wir E-Mail, Telefon- und Führerscheinnummer in unlesbarer Form auf, um ein neues Konto zu erkennen.',
    owed: 'Der Betreiber schuldet dir %{amount}. Rechne zuerst ab, denn danach kann er dich nicht mehr erreichen.',
  },
};
