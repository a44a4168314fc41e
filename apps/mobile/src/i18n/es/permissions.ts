import type * as en from '../en/permissions';

export const permissions: typeof en.permissions = {
  microphone: 'Minuta usa el micrófono para grabar tus reuniones y tus peticiones por voz.',
  calendar: 'Minuta lee tu calendario para mostrar tus próximas reuniones, sin cambiar nada.',
};
