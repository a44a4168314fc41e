import type * as en from '../en';

export const today: typeof en.today = {
  greeting: {
    morning: 'Buenos días, {{name}}',
    afternoon: 'Buenas tardes, {{name}}',
    evening: 'Buenas noches, {{name}}',
  },
  nextMeeting: 'Próxima reunión',
  currentMeeting: 'Reunión en curso',
  now: 'Ahora',
  startsIn: 'en {{duration}}',
  startsInDays_one: 'en {{count}} día',
  startsInDays_other: 'en {{count}} días',
  noMeetings: 'Sin reuniones',
  noMeetingsHint: 'Programa la próxima o graba una ahora.',
  priorities: 'Prioridades',
  noPriorities: 'Sin prioridades',
  noPrioritiesHint: 'Aquí aparecen las tareas de prioridad alta.',
  due: 'Para hoy',
  nothingDue: 'Nada para hoy',
  nothingDueHint: 'Aquí aparecen las tareas de hoy y las vencidas.',
  seeAll: 'Ver todas',
  sinceYesterday: 'Desde ayer',
  noChanges: 'Sin novedades',
  noChangesHint: 'Aquí aparece lo que cambie en cualquiera de tus dispositivos.',
};
