import type { mail as english } from '../en/mail';

export const mail: typeof english = {
  confirm: {
    subject: 'Confirma tu correo',
    text: 'Confirma tu correo y luego inicia sesión:',
  },
  reset: {
    subject: 'Restablece tu contraseña',
    text: 'Elige una contraseña nueva:',
  },
  registered: {
    subject: 'Ya tienes una cuenta',
    text: 'Alguien, quizá tú, intentó crear una cuenta con este correo. Inicia sesión, o restablece tu contraseña en la página de inicio de sesión.',
  },
  linkNote: 'El enlace funciona durante una hora. Si no lo pediste, ignora este correo.',
};
