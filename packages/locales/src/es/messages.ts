import type { messages as english } from '../en/messages';

export const messages: typeof english = {
  action: 'Mensaje',
  actionUnread: { one: 'Mensaje, 1 sin leer', other: 'Mensaje, %{count} sin leer' },
  from: 'Mensaje de %{name}',
  you: 'Tú',
  field: 'Tu mensaje',
  send: 'Enviar',
  privacy: 'Los números de teléfono se ocultan. Nuestro equipo puede leer estos mensajes durante 30 días.',
  moving: 'Mientras conduces solo puedes enviar respuestas rápidas.',
  noCall: 'Llamada no disponible. Envía un mensaje.',
  status: { queued: 'Aún sin enviar', sent: 'Enviado', seen: 'Visto' },
  undelivered: 'No se pudo entregar «%{text}».',
  phrases: {
    on_my_way: 'Voy en camino',
    at_pickup: 'Estoy en el punto de recogida',
    coming_out: 'Ya salgo',
    running_late: 'Me demoro unos minutos',
    cannot_see_you: 'No te veo',
    where_are_you: '¿Dónde estás?',
    ok: 'Vale, gracias',
  },
  note: {
    add: 'Nota',
    added: 'Con nota',
    title: 'Nota para tu conductor',
    label: 'Cómo encontrarte',
    example: 'Puerta norte, chaqueta roja',
    hint: 'Tu conductor la verá cuando acepte. Los números de teléfono se ocultan.',
    own: 'Tu nota: %{note}',
    fromRider: 'Nota del pasajero: %{note}',
  },
};
