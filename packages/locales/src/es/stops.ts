import type { stops as english } from '../en/stops';

export const stops: typeof english = {
  vague: 'Solo sabemos más o menos dónde estás. Muéstranos dónde recogerte.',
  old: 'Tu última posición es de hace unos minutos. Muéstranos dónde recogerte.',
  placePin: 'Poner el marcador',
  farFromRoad: 'Nadie puede detenerse por aquí. Acerca el marcador a una calle.',
  walk: { pickup: '%{distance} a pie hasta la recogida', dropoff: '%{distance} a pie hasta el destino' },
};
