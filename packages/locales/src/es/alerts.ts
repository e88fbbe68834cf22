import type { alerts as english } from '../en/alerts';

export const alerts: typeof english = {
  channels: { offers: 'Solicitudes de viaje', updates: 'Viajes y mensajes' },
  service: {
    driver: { title: 'Estás en línea', body: 'Tu ubicación se comparte hasta que te desconectes.' },
    rider: {
      title: 'Siguiendo tu viaje',
      body: 'La ubicación sigue activa hasta el final, para avisos y SOS.',
    },
  },
  disclosure: {
    title: 'Tu ubicación mientras estás en línea',
    body: 'Esta app envía tu ubicación al servicio en segundo plano, incluso cuando está cerrada o no la usas. Así recibes solicitudes cercanas, tu pasajero puede seguirte y se mide la tarifa. Se detiene cuando te desconectas y no tienes un viaje.',
    accept: 'Aceptar y conectarme',
    decline: 'Ahora no',
  },
  refused: {
    driver:
      'Las notificaciones están desactivadas. Puedes perder solicitudes si no tienes la app a la vista.',
    rider: 'Las notificaciones están desactivadas. Deja la app abierta para saber cuándo llega tu conductor.',
    browserHelp: 'Permite las notificaciones de este sitio en la barra de direcciones del navegador.',
  },
  rider: {
    running:
      'Puedes bloquear el teléfono. La ubicación sigue activa hasta el final del viaje para poder avisarte. Solo se envía con un SOS.',
    failed:
      'Sin ubicación, un teléfono bloqueado no recibe novedades del viaje, solo un recordatorio a la hora estimada.',
    browser: 'Deja esta página abierta para saber de tu conductor.',
  },
  reminder: {
    driverPaused: {
      title: 'No se está enviando tu ubicación',
      body: 'El teléfono pausó la app. Ábrela para continuar.',
    },
    riderPaused: {
      title: 'Revisa tu viaje',
      body: 'El teléfono pausó la app. Ábrela para ver las novedades.',
    },
    searchOver: {
      title: 'La búsqueda ya debería haber terminado',
      body: 'Abre la app para ver si viene un conductor.',
    },
    driverDue: {
      title: 'Tu conductor debería estar por llegar',
      body: 'Es una estimación. Abre la app para ver dónde está.',
    },
  },
};
