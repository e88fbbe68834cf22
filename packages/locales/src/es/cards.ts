import type { cards as english } from '../en/cards';

export const cards: typeof english = {
  title: 'Agregar tarjeta',
  notice: 'Esta es una pasarela de prueba y no se mueve dinero. No escribas una tarjeta real.',
  number: 'Número de tarjeta',
  add: 'Agregar tarjeta',
  unknown: 'Esa no es una de las tarjetas de prueba. Elige una abajo.',
  choose: 'O elige una tarjeta de prueba',
  cancel: 'Cancelar',
  goneTitle: 'Esta página ya no es válida',
  goneText: 'Vuelve a la app y agrega la tarjeta de nuevo.',
  behaviours: {
    approve: 'Siempre paga',
    decline: 'Se rechaza al pedir',
    failed_capture: 'Permite pedir, pero luego no paga y deja un saldo pendiente',
    timeout: 'Permite pedir, tarda demasiado al pagar y aun así se cobra una sola vez',
  },
  addedTitle: 'Vuelve a la app',
  addedText: 'Puedes cerrar esta ventana.',
};
