import type { stops as english } from '../en/stops';

export const stops: typeof english = {
  vague: 'Wir wissen nur ungefähr, wo du bist. Zeig uns, wo wir dich abholen sollen.',
  old: 'Dein letzter Standort ist einige Minuten alt. Zeig uns, wo wir dich abholen sollen.',
  placePin: 'Nadel setzen',
  farFromRoad: 'Hier kann niemand halten. Setze die Nadel näher an eine Straße.',
  walk: { pickup: '%{distance} zu Fuß zum Abholort', dropoff: '%{distance} zu Fuß zum Ziel' },
};
