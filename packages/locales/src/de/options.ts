import type { options as english } from '../en/options';

export const options: typeof english = {
  none: { bike: 'kein Motorrad', car: 'kein Auto' },
  bookFor: '%{name} buchen · %{amount}',
  fareTitle: 'Dein Preis für %{name}',
  searching: 'Wir suchen: %{name}',
  replaced: 'Das Angebot hat sich geändert, daher ist jetzt %{name} gewählt.',
  taken: 'Anfragen, die du annimmst',
  keepOne: 'Behalte mindestens eine. Geh offline, um keine Anfragen zu bekommen.',
  noneOffered: 'Zurzeit wird keine Fahrtoption für dein Fahrzeug angeboten. Es kommen daher keine Anfragen.',
};
