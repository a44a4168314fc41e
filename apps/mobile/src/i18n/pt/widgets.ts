import type * as en from '../en';

export const widgets: typeof en.widgets = {
  title: 'Widget',
  preview: 'Prévia do widget',
  addHint: 'Para adicionar, toque e segure a tela inicial, abra os widgets e escolha o Minuta.',
  name: 'Hoje',
  description: 'Sua próxima reunião e as tarefas para hoje.',
  placeholder: 'Abra o Minuta para ver seu dia',
  nextMeeting: 'Próxima reunião',
  noMeetings: 'Nenhuma reunião',
  noTasksDue: 'Sem tarefas hoje',
  tasksDue_one: '{{count}} tarefa para hoje',
  tasksDue_other: '{{count}} tarefas para hoje',
};
