import type { map as english } from '../en/map';

export const map: typeof english = {
  label: 'Mapa',
  credit: '© colaboradores de OpenStreetMap',
  unavailable: 'No hay mapa en este dispositivo',
  stillWorks: 'Todo lo demás funciona como siempre.',
  you: 'Tú',
  nearby: { one: '1 conductor cerca', other: '%{count} conductores cerca' },
};
