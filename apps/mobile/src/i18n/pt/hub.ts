import type * as en from '../en';

export const hub: typeof en.hub = {
  details: 'Detalhes',
  lastMet: 'última reunião: {{date}}',
  openDeals: 'Negócios abertos',
  openTasks: 'Tarefas abertas',
  nextMeeting: 'Próxima reunião',
  noMeeting: 'Nenhuma',
  recentActivity: 'Atividade recente',
};
