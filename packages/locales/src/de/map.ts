import type { map as english } from '../en/map';

export const map: typeof english = {
  label: 'Karte',
  credit: '© OpenStreetMap-Mitwirkende',
  unavailable: 'Keine Karte auf diesem Gerät',
  stillWorks: 'Alles andere funktioniert wie gewohnt.',
  you: 'Du',
  nearby: { one: '1 Fahrer in der Nähe', other: '%{count} Fahrer in der Nähe' },
};
