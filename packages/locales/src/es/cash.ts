import type { cash as english } from '../en/cash';

export const cash: typeof english = {
  over: 'Tu conductor estaba sin conexión y cobró %{collected}. El viaje costó %{total}, así que descontaremos %{difference} de tu próximo viaje.',
  short:
    'Tu conductor estaba sin conexión y cobró %{collected}. El viaje costó %{total}, así que sumaremos %{difference} a tu próximo viaje.',
  driver:
    'Cobraste %{collected} sin conexión y el viaje costó %{total}. Ajustaremos los %{difference} con el pasajero. Tu ganancia no cambia.',
  paid: 'Pagado en efectivo',
  wallet: 'Tienes %{amount} a favor. Se descontará de tu próximo viaje.',
  checkout: 'Tus %{amount} a favor se usan en este viaje.',
  notRecorded:
    'No se pudo registrar el efectivo porque el viaje no se completó. Repórtalo desde el recibo del viaje.',
};
