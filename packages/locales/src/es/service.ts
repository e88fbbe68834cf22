import type { service as english } from '../en/service';

export const service: typeof english = {
  help: 'Ayuda',
  terms: 'Términos',
  privacy: 'Privacidad',
  termsTitle: 'Términos de uso',
  privacyTitle: 'Política de privacidad',
  helpIntro: 'Si tienes una duda sobre un viaje, un pago o tu cuenta, comunícate con %{service}.',
  call: 'Llamar a soporte',
  write: 'Escribir a soporte',
  contact: 'Soporte: %{contact}',
  noContact: 'El operador aún no ha publicado un teléfono ni un correo.',
  cannotOpen: 'Este dispositivo no puede abrirlo. Usa %{contact}.',
  emergency: 'En una emergencia, llama al %{number}.',
  settling: 'Cómo liquidan los conductores',
  askToSettle: 'Para liquidar, comunícate con el operador.',
  licenceExpiring:
    'Tu licencia de conducir vale hasta el %{date}. Muéstrale la nueva al operador para seguir conduciendo.',
  licenceExpired:
    'Tu licencia de conducir venció el %{date}. Podrás conectarte cuando el operador haya visto la nueva.',
  noTerms:
    'El operador no ha publicado términos propios. Antes de pedir ves cada tarifa, su tope y el cargo por cancelación.',
};
