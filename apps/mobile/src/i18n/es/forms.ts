import type * as en from '../en';

export const forms: typeof en.forms = {
  discardTitle: '¿Descartar los cambios?',
  discardMessage: 'Lo que escribiste aún no se ha guardado.',
  keepEditing: 'Seguir editando',
  choose: 'Elegir',
  clearField: 'Borrar {{label}}',
  date: 'Fecha',
  time: 'Hora',
  searchOrCreate: 'Busca o crea por nombre',
  createNamed: 'Crear «{{name}}»',
  removeNamed: 'Quitar {{name}}',
  noOptions: 'Aún no hay nada. Escribe un nombre para crearlo.',
};
