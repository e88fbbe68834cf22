import type { fairPlay as english } from '../en/fair-play';

export const fairPlay: typeof english = {
  noShow: {
    question: 'Tu conductor esperó en el punto de recogida y no te encontró. ¿Aún quieres este viaje?',
    alert: '¿Aún quieres tu viaje?',
    keep: 'Sí, aún lo quiero',
    unanswered: 'Otro conductor esperó aquí y el pasajero no llegó. No ha respondido desde entonces.',
    still_wanted: 'Otro conductor esperó aquí y el pasajero no llegó. Después confirmó que quiere el viaje.',
    wait: 'Espera %{time} más en el punto de recogida',
  },
  fee: {
    review: 'Este cargo está en revisión. Si el operador lo reembolsa o lo condona, lo verás aquí.',
    shareLater: 'Tu parte llega a tus ganancias cuando el pasajero paga el cargo.',
    noShare:
      'No recibes parte del cargo por cancelación, ya que no pudimos verte en camino ni en el punto de recogida.',
    why: {
      cancelled_offline_in_time: 'Tocaste Cancelar cuando aún era gratis.',
      driver_late: 'Tu conductor iba con retraso.',
      driver_mismatch: 'Indicaste que el conductor o el vehículo no coincidían.',
      driver_no_progress: 'Tu conductor no se estaba acercando.',
      driver_silent: 'Habíamos perdido el contacto con tu conductor.',
      driver_arrived_far: 'Tu conductor marcó su llegada lejos del punto de recogida.',
      service_down: 'Nuestro servicio no funcionaba mientras cancelar era gratis.',
    },
  },
  fare: {
    heldRider:
      'El viaje costó %{amount} más, muy por encima de la nueva estimación. Solo lo pagas si el operador lo aprueba.',
    heldDriver:
      'Otros %{amount} esperan la aprobación del operador, ya que superan mucho la nueva estimación. No los cobres.',
    heldLine: 'Pendiente de aprobación',
    correctedLine: 'Ajustado por el operador',
    overEstimate: 'Lo que supere 1,2 veces la nueva estimación necesita la aprobación del operador.',
  },
  unpaid: {
    action: 'El pasajero no pagó',
    title: '¿Reportar este viaje como no pagado?',
    body: 'El pasajero deberá %{amount} y el operador lo revisará. Tu pago se suma a tu saldo.',
    confirm: 'Reportar como no pagado',
    driver: 'Reportaste este viaje como no pagado. Tu pago está en tu saldo y no debes nada por él.',
    rider:
      'Tu conductor reportó que este viaje no se pagó, así que %{amount} pasaron a tu saldo pendiente. Si sí pagaste, reporta un problema abajo.',
  },
  balance: {
    paused: 'Debes %{amount} de viajes sin pagar. Podrás reservar de nuevo cuando lo pagues.',
    addCard: 'Agrega una tarjeta para pagar aquí o comunícate con el operador.',
    pay: 'Pagar ahora',
    payTitle: '¿Pagar %{amount} ahora?',
    payBody: 'Se cobra a tu tarjeta predeterminada: %{card}.',
    paid: 'Saldo pagado',
    open: 'Pagar saldo',
  },
  debt: {
    near: 'Le debes %{amount} al operador. Al llegar a %{limit}, dejas de recibir solicitudes en efectivo hasta que pagues.',
    reached:
      'Le debes %{amount} al operador y tu límite es %{limit}. No recibes solicitudes en efectivo hasta que pagues.',
  },
  deletion: {
    owes: 'Aún debes %{amount}, y eliminar tu cuenta no cancela esa deuda. Hasta que la pagues, guardamos tu correo, teléfono y número de licencia de forma ilegible para reconocer una cuenta nueva.',
    owed: 'El operador te debe %{amount}. Arregla las cuentas primero: después no podrá contactarte.',
  },
};
