import type * as en from '../en';

export const widgets: typeof en.widgets = {
  title: 'Widget',
  preview: 'Vista previa del widget',
  addHint: 'Para añadirlo, mantén pulsada la pantalla de inicio, abre los widgets y elige Minuta.',
  name: 'Hoy',
  description: 'Tu próxima reunión y las tareas para hoy.',
  placeholder: 'Abre Minuta para ver tu día',
  nextMeeting: 'Próxima reunión',
  noMeetings: 'Sin reuniones',
  noTasksDue: 'Sin tareas hoy',
  tasksDue_one: '{{count}} tarea para hoy',
  tasksDue_other: '{{count}} tareas para hoy',
};
