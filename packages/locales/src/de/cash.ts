import type { cash as english } from '../en/cash';

export const cash: typeof english = {
  over: 'Dein Fahrer war offline und hat %{collected} kassiert. Die Fahrt kostete %{total}, also ziehen wir %{difference} von deiner nächsten Fahrt ab.',
  short:
    'Dein Fahrer war offline und hat %{collected} kassiert. Die Fahrt kostete %{total}, also kommen %{difference} zu deiner nächsten Fahrt hinzu.',
  driver:
    'Du hast offline %{collected} kassiert, die Fahrt kostete %{total}. Die %{difference} rechnen wir mit dem Fahrgast ab. Deine Auszahlung bleibt gleich.',
  paid: 'Bar bezahlt',
  wallet: 'Du hast %{amount} Guthaben. Wir ziehen es von deiner nächsten Fahrt ab.',
  checkout: 'Dein Guthaben von %{amount} wird verrechnet.',
  notRecorded:
    'Das Bargeld ließ sich nicht verbuchen, weil die Fahrt nicht abgeschlossen wurde. Bitte melde es über den Beleg der Fahrt.',
};
