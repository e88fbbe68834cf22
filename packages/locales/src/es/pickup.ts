import type { pickup as english } from '../en/pickup';

export const pickup: typeof english = {
  colour: {
    label: 'Color',
    choose: 'Elige el color más parecido.',
    add: 'Agrega el color',
    why: 'Te encuentran antes. No requiere aprobación.',
    names: {
      white: 'Blanco',
      silver: 'Plateado',
      grey: 'Gris',
      black: 'Negro',
      blue: 'Azul',
      green: 'Verde',
      yellow: 'Amarillo',
      orange: 'Naranja',
      red: 'Rojo',
      brown: 'Marrón',
    },
  },
  trips: { one: '1 viaje', other: '%{count} viajes' },
  helmet: 'Usa casco y abróchalo.',
  unserved: {
    nearest:
      'En la última hora, %{count} pasajeros no encontraron conductor a unos %{distance} %{direction}.',
    here: 'En la última hora, %{count} pasajeros no encontraron conductor por esta zona.',
    directions: {
      n: 'al norte',
      ne: 'al noreste',
      e: 'al este',
      se: 'al sureste',
      s: 'al sur',
      sw: 'al suroeste',
      w: 'al oeste',
      nw: 'al noroeste',
    },
  },
};
