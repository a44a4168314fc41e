import type * as en from '../en';

export const today: typeof en.today = {
  greeting: {
    morning: 'Bom dia, {{name}}',
    afternoon: 'Boa tarde, {{name}}',
    evening: 'Boa noite, {{name}}',
  },
  nextMeeting: 'Próxima reunião',
  currentMeeting: 'Reunião atual',
  now: 'Agora',
  startsIn: 'em {{duration}}',
  startsInDays_one: 'em {{count}} dia',
  startsInDays_other: 'em {{count}} dias',
  noMeetings: 'Sem reuniões',
  noMeetingsHint: 'Agende a próxima ou grave uma agora.',
  priorities: 'Prioridades',
  noPriorities: 'Sem prioridades',
  noPrioritiesHint: 'As tarefas de prioridade alta aparecem aqui.',
  due: 'Para hoje',
  nothingDue: 'Nada para hoje',
  nothingDueHint: 'As tarefas de hoje e as atrasadas aparecem aqui.',
  seeAll: 'Ver todas',
  sinceYesterday: 'Desde ontem',
  noChanges: 'Sem novidades',
  noChangesHint: 'O que mudar em qualquer dispositivo seu aparece aqui.',
};
