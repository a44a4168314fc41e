import type * as en from '../en';

export const calendar: typeof en.calendar = {
  title: 'Calendario',
  showEvents: 'Mostrar eventos',
  readOnly: 'Minuta nunca cambia tus calendarios.',
  connect: 'Mostrar mi calendario',
  denied: 'Minuta no puede leer tus calendarios. Permite el acceso en los ajustes del teléfono.',
  failed: 'No pudimos leer tus calendarios.',
  untitled: 'Evento sin título',
  link: 'Vincular a un proyecto o negocio',
  linked: 'Guardado como reunión y vinculado.',
};
